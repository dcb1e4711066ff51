import {area} from '@turf/area';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import KDBush from 'kdbush';
import {
  findFeatureGeometries,
  listFeatureBoundsAfter,
  type FeatureBounds,
} from '@/database/featureRepository';
import {
  listRecordPointsAfter,
  writeFootprintLinks,
  type FootprintLink,
  type RecordPoint,
} from '@/database/footprintLinkRepository';
import {listFootprintLayerIds} from '@/database/layerRepository';
import {getPlanAreaM2, listGeometryParts} from '@/domain/geometry/polygons';
import {splitIntoBatches} from '@/domain/collections/splitIntoBatches';
import type {SqlExecutor} from '@/platform/sqlite';
import type {VectorFeature} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import {createStage, reportProgress} from '../progress';

const PAGE_SIZE = 5000;
/** The number of footprints, containment tests or links between two yields to the event loop. */
const BATCH_SIZE = 900;

interface Match extends FootprintLink {
  /** The area of the part that contains the record. */
  polygonArea: number;
}

type Matches = Map<RecordPoint, Match>;

/**
 * Links each record, deleted ones included, to the footprint that `findFootprintAt` returns for it.
 * A record outside every footprint is left unchanged, so it keeps its properties and plan area.
 * The caller must have written a new or moved record with `footprintId` null.
 */
export async function relinkRecords(
  transaction: SqlExecutor,
  projectId: string,
  operation: LongOperation = {},
): Promise<void> {
  const layerIds = await listFootprintLayerIds(transaction, projectId);
  if (layerIds.length === 0) {
    return;
  }
  const records = await listAllPages<RecordPoint>(operation, last =>
    listRecordPointsAfter(transaction, projectId, last?.id ?? '', PAGE_SIZE),
  );
  if (records.length === 0) {
    return;
  }
  const boundsByLayer: FeatureBounds[][] = [];
  for (const layerId of layerIds) {
    boundsByLayer.push(
      await listAllPages<FeatureBounds>(operation, last =>
        listFeatureBoundsAfter(transaction, layerId, last?.id ?? 0, PAGE_SIZE),
      ),
    );
  }
  const matches = await matchRecords(
    transaction,
    records,
    boundsByLayer.flat(),
    createStage(operation, 0, 0.6),
  );
  await writeChangedLinks(transaction, matches, createStage(operation, 0.6, 1));
}

async function listAllPages<Row>(
  operation: LongOperation,
  listPage: (lastRow: Row | undefined) => Promise<Row[]>,
): Promise<Row[]> {
  let page = await listPage(undefined);
  const pages = [page];
  while (page.length === PAGE_SIZE) {
    await reportProgress(operation, 0);
    page = await listPage(page.at(-1));
    pages.push(page);
  }
  return pages.flat();
}

async function matchRecords(
  transaction: SqlExecutor,
  records: readonly RecordPoint[],
  footprintBounds: readonly FeatureBounds[],
  operation: LongOperation,
): Promise<Matches> {
  const index = new KDBush(records.length);
  records.forEach(record => index.add(record.lon, record.lat));
  // Sorting the index is the longest step that cannot yield.
  await reportProgress(operation, 0);
  index.finish();

  const matches: Matches = new Map();
  const batches = splitIntoBatches(footprintBounds, BATCH_SIZE);
  let testCount = 0;
  for (const [batchIndex, batch] of batches.entries()) {
    const recordIndexesById = new Map(
      batch
        .map(
          ({id, west, south, east, north}) => [id, index.range(west, south, east, north)] as const,
        )
        .filter(([, recordIndexes]) => recordIndexes.length > 0),
    );
    for (const footprint of await findFeatureGeometries(transaction, [
      ...recordIndexesById.keys(),
    ])) {
      const matchRecord = createMatcher(footprint, matches);
      for (const recordIndex of recordIndexesById.get(footprint.id) ?? []) {
        matchRecord(records[recordIndex] as RecordPoint);
        testCount += 1;
        if (testCount % BATCH_SIZE === 0) {
          await reportProgress(operation, batchIndex / batches.length);
        }
      }
    }
    await reportProgress(operation, (batchIndex + 1) / batches.length);
  }
  return matches;
}

/** Returns a function that stores `footprint` as a record's match if it beats the current one. */
function createMatcher(
  {id, geometry}: Pick<VectorFeature, 'id' | 'geometry'>,
  matches: Matches,
): (record: RecordPoint) => void {
  const planAreaM2 = getPlanAreaM2(geometry);
  const parts = listGeometryParts(geometry)
    .filter(part => part.type === 'Polygon')
    .map(polygon => ({polygon, polygonArea: area(polygon)}));
  return record => {
    for (const {polygon, polygonArea} of parts) {
      const current = matches.get(record);
      const isPreferred =
        !current || (polygonArea - current.polygonArea || id - current.footprintId) < 0;
      if (isPreferred && booleanPointInPolygon([record.lon, record.lat], polygon)) {
        matches.set(record, {rowId: record.rowId, footprintId: id, planAreaM2, polygonArea});
      }
    }
  };
}

async function writeChangedLinks(
  transaction: SqlExecutor,
  matches: Matches,
  operation: LongOperation,
): Promise<void> {
  const links = [...matches]
    .filter(([record, match]) => record.footprintId !== match.footprintId)
    .map(([, match]) => match);
  const batches = splitIntoBatches(links, BATCH_SIZE);
  for (const [batchIndex, batch] of batches.entries()) {
    await writeFootprintLinks(transaction, batch);
    await reportProgress(operation, (batchIndex + 1) / batches.length);
  }
}
