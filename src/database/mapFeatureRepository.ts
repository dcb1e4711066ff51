import type {Geometry} from 'geojson';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Viewport} from '@/types/geometry';
import type {FeatureProperties} from '@/types/layer';
import type {RecordStatus} from '@/types/record';
import {buildBoundsQuery} from './featureRepository';
import {executeForValues, fromJsonColumn} from './sql';

export interface FeatureSize {
  id: number;
  /** The length of the geometry's JSON text. */
  geometryLength: number;
}

export interface MapFeature {
  id: number;
  geometry: Geometry;
  status: RecordStatus | null;
}

/** Returns up to `limit` features of the viewport, from its centre outwards. */
export function listNearestFeatureSizes(
  executor: SqlExecutor,
  layerId: string,
  {camera, bounds}: Viewport,
  limit: number,
): Promise<FeatureSize[]> {
  const {lat, lon} = camera.center;
  const inBounds = buildBoundsQuery('id, west, south, east, north', layerId, bounds);
  // The subquery sorts index entries, so only the rows within `limit` are read from the table.
  return executor.execute<FeatureSize>(
    `SELECT id, LENGTH(geometry) AS geometryLength FROM (
       SELECT id, MAX(west - CAST(? AS REAL), CAST(? AS REAL) - east,
         south - CAST(? AS REAL), CAST(? AS REAL) - north) AS distance
       FROM (${inBounds.sql}) ORDER BY distance LIMIT ${limit}
     ) CROSS JOIN features USING (id) ORDER BY distance`,
    [lon, lon, lat, lat, ...inBounds.parameters],
  );
}

/** Returns the features in the order of `featureIds`. */
export async function findMapFeatures(
  executor: SqlExecutor,
  featureIds: readonly number[],
): Promise<MapFeature[]> {
  // MAX prefers 'draft' to 'complete'.
  const rows = await executeForValues<Omit<MapFeature, 'geometry'> & {geometry: string}>(
    executor,
    `SELECT id, geometry,
       (SELECT MAX(status) FROM records WHERE footprint_id = features.id AND deleted_at IS NULL)
         AS status
     FROM features WHERE id IN`,
    [],
    featureIds,
  );
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return featureIds
    .flatMap(id => rowsById.get(id) ?? [])
    .map(row => ({...row, geometry: JSON.parse(row.geometry) as Geometry}));
}

export async function findFeatureProperties(
  executor: SqlExecutor,
  featureId: number,
): Promise<FeatureProperties | null> {
  const [row] = await executor.execute<{properties: string}>(
    'SELECT properties FROM features WHERE id = ?',
    [featureId],
  );
  return fromJsonColumn(row?.properties ?? null);
}
