import type {Geometry} from 'geojson';
import {findSmallestPolygonAt} from '@/domain/geometry/polygons';
import type {SqlExecutor, SqlValue} from '@/platform/sqlite';
import type {BoundingBox, Coordinate} from '@/types/geometry';
import type {FeatureProperties, VectorFeature} from '@/types/layer';
import {listFootprintLayerIds} from './layerRepository';
import {executeForValues, getOnlyRow, insertRows} from './sql';

/**
 * Android's SQLite has no R-Tree. A feature up to this height (about 220 m) starts at most this far
 * south of a viewport that it touches, so a range scan of `south` finds it. Larger ones are few.
 */
const MAX_SMALL_HEIGHT_DEGREES = 0.002;

const FEATURE_TABLE = {
  table: 'features',
  columns: ['layer_number', 'is_large', 'west', 'south', 'east', 'north', 'geometry', 'properties'],
};

/** A condition on the features table, whose parameter is a layer id. */
export const IS_IN_LAYER = 'layer_number = (SELECT number FROM layers WHERE layers.id = ?)';

/** NOT INDEXED selects the rowid. With the position index, each page would sort the whole layer. */
const FEATURE_PAGE = `FROM features NOT INDEXED WHERE ${IS_IN_LAYER} AND id > ? ORDER BY id`;

/** A feature with its geometry and properties as JSON text. */
export interface SerializedFeature {
  bbox: BoundingBox;
  geometry: string;
  properties: string;
}

export interface FeatureBounds {
  id: number;
  west: number;
  south: number;
  east: number;
  north: number;
}

interface FeatureRow {
  id: number;
  geometry: string;
  properties: string;
}

function fromFeatureRow(row: FeatureRow, layerId: string): VectorFeature {
  return {
    id: row.id,
    layerId,
    geometry: JSON.parse(row.geometry) as Geometry,
    properties: JSON.parse(row.properties) as FeatureProperties,
  };
}

export async function insertFeatures(
  executor: SqlExecutor,
  layerId: string,
  features: readonly SerializedFeature[],
): Promise<void> {
  const layer = getOnlyRow(
    await executor.execute<{number: number}>('SELECT number FROM layers WHERE id = ?', [layerId]),
  );
  const rows = features.map(({bbox, geometry, properties}) => {
    // Array destructuring would run an iterator for each feature.
    const {0: west, 1: south, 2: east, 3: north} = bbox;
    const isLarge = north - south > MAX_SMALL_HEIGHT_DEGREES;
    return [layer.number, Number(isLarge), west, south, east, north, geometry, properties];
  });
  await insertRows(executor, FEATURE_TABLE, rows);
}

/** Returns up to `limit` features after `afterId`, in import order. Ids start at 1. */
export async function listFeaturesAfter(
  executor: SqlExecutor,
  layerId: string,
  afterId: number,
  limit: number,
): Promise<VectorFeature[]> {
  const rows = await executor.execute<FeatureRow>(
    `SELECT id, geometry, properties ${FEATURE_PAGE} LIMIT ${limit}`,
    [layerId, afterId],
  );
  return rows.map(row => fromFeatureRow(row, layerId));
}

export function listFeatureBoundsAfter(
  executor: SqlExecutor,
  layerId: string,
  afterId: number,
  limit: number,
): Promise<FeatureBounds[]> {
  return executor.execute<FeatureBounds>(
    `SELECT id, west, south, east, north ${FEATURE_PAGE} LIMIT ${limit}`,
    [layerId, afterId],
  );
}

export async function findFeatureGeometries(
  executor: SqlExecutor,
  featureIds: readonly number[],
): Promise<Pick<VectorFeature, 'id' | 'geometry'>[]> {
  const rows = await executeForValues<Omit<FeatureRow, 'properties'>>(
    executor,
    'SELECT id, geometry FROM features WHERE id IN',
    [],
    featureIds,
  );
  return rows.map(({id, geometry}) => ({id, geometry: JSON.parse(geometry) as Geometry}));
}

/** Selects `columns` of the features whose bounding box touches the bounds, large ones first. */
export function buildBoundsQuery(
  columns: string,
  layerId: string,
  [west, south, east, north]: BoundingBox,
): {sql: string; parameters: SqlValue[]} {
  const select = `SELECT ${columns} FROM features
    WHERE ${IS_IN_LAYER} AND south <= ? AND north >= ? AND west <= ? AND east >= ?`;
  const parameters = [layerId, north, south, east, west];
  return {
    sql: `${select} AND is_large = 1 UNION ALL ${select} AND is_large = 0 AND south >= ?`,
    parameters: [...parameters, ...parameters, south - MAX_SMALL_HEIGHT_DEGREES],
  };
}

export async function listFeaturesInBounds(
  executor: SqlExecutor,
  layerId: string,
  bounds: BoundingBox,
  limit?: number,
): Promise<VectorFeature[]> {
  const {sql, parameters} = buildBoundsQuery('id, geometry, properties', layerId, bounds);
  const limitSql = limit === undefined ? '' : `LIMIT ${limit}`;
  const rows = await executor.execute<FeatureRow>(`${sql} ${limitSql}`, parameters);
  return rows.map(row => fromFeatureRow(row, layerId));
}

/**
 * Returns the smallest footprint that contains the coordinate; of equal ones, the first imported.
 * Zones are ignored.
 */
export async function findFootprintAt(
  executor: SqlExecutor,
  projectId: string,
  {lat, lon}: Coordinate,
): Promise<VectorFeature | null> {
  const candidates: VectorFeature[][] = [];
  for (const layerId of await listFootprintLayerIds(executor, projectId)) {
    candidates.push(await listFeaturesInBounds(executor, layerId, [lon, lat, lon, lat]));
  }
  const features = candidates.flat().sort((first, second) => first.id - second.id);
  return findSmallestPolygonAt(features, {lat, lon})?.feature ?? null;
}
