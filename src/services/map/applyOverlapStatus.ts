import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import KDBush from 'kdbush';
import {MAX_FEATURE_PART_COUNT} from '@/constants/map';
import {listLinkedRecords} from '@/database/mapRecordRepository';
import {getGeometryBounds} from '@/domain/geometry/geometryBounds';
import {isFootprint, type FootprintPart} from '@/domain/map/hitTest';
import type {SqlExecutor} from '@/platform/sqlite';
import type {FeaturePart} from '@/types/map';

/** Bounds the work where the drawn footprints are scattered over a whole project. */
const MAX_RECORD_COUNT = 3 * MAX_FEATURE_PART_COUNT;

function isUnlinkedFootprint(part: FeaturePart): part is FootprintPart {
  return part.status === null && isFootprint(part);
}

/**
 * A record links to one footprint, even where two layers outline its building. This gives its
 * status to the other layer's footprint, which would otherwise be offered for a second survey.
 */
export async function applyOverlapStatus(
  executor: SqlExecutor,
  projectId: string,
  parts: FeaturePart[],
): Promise<FeaturePart[]> {
  const coordinates = parts.filter(isUnlinkedFootprint).map(part => part.geometry.coordinates);
  if (coordinates.length === 0) {
    return parts;
  }
  const bounds = getGeometryBounds({type: 'MultiPolygon', coordinates});
  const records = await listLinkedRecords(executor, projectId, bounds, MAX_RECORD_COUNT);
  const index = new KDBush(records.length);
  records.forEach(record => index.add(record.lon, record.lat));
  index.finish();

  return parts.map(part => {
    if (!isUnlinkedFootprint(part)) {
      return part;
    }
    const record = index
      .range(...getGeometryBounds(part.geometry))
      .flatMap(recordIndex => records[recordIndex] ?? [])
      .find(
        ({layerId, lat, lon}) =>
          layerId !== part.layer.id && booleanPointInPolygon([lon, lat], part.geometry),
      );
    return record
      ? {...part, status: record.status, overlappingFootprintId: record.footprintId}
      : part;
  });
}
