import type {Geometry} from 'geojson';
import {findSmallestPolygonAt} from '@/domain/geometry/polygons';
import type {SqlExecutor} from '@/platform/sqlite';
import type {BoundingBox, Coordinate} from '@/types/geometry';
import type {FeatureProperties, VectorFeature} from '@/types/layer';
import {listFootprintLayerIds} from './layerRepository';
import {insertRows} from './sql';

/**
 * Android's SQLite has no R-Tree. A feature up to this height (about 220 m) starts at most this far
 * south of a viewport that it touches, so a range scan of `south` finds it. Larger ones are few.
 */
const MAX_SMALL_HEIGHT_DEGREES = 0.002;

const FEATURE_TABLE = {
  table: 'features',
  columns: ['layer_id', 'is_large', 'west', 'south', 'east', 'north', 'geometry', 'properties'],
};

/** A feature with its geometry and properties as JSON text. */
export interface SerializedFeature {
  bbox: BoundingBox;
  geometry: string;
  properties: string;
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
  const rows = features.map(({bbox: [west, south, east, north], geometry, properties}) => {
    const isLarge = north - south > MAX_SMALL_HEIGHT_DEGREES;
    return [layerId, Number(isLarge), west, south, east, north, geometry, properties];
  });
  await insertRows(executor, FEATURE_TABLE, rows);
}

/** Returns the features whose bounding box touches the bounds, large ones first. */
export async function listFeaturesInBounds(
  executor: SqlExecutor,
  layerId: string,
  [west, south, east, north]: BoundingBox,
  limit?: number,
): Promise<VectorFeature[]> {
  const select = `SELECT id, geometry, properties FROM features
    WHERE layer_id = ? AND south <= ? AND north >= ? AND west <= ? AND east >= ?`;
  const parameters = [layerId, north, south, east, west];
  const rows = await executor.execute<FeatureRow>(
    `${select} AND is_large = 1 UNION ALL ${select} AND is_large = 0 AND south >= ?
     ${limit === undefined ? '' : `LIMIT ${limit}`}`,
    [...parameters, ...parameters, south - MAX_SMALL_HEIGHT_DEGREES],
  );
  return rows.map(row => fromFeatureRow(row, layerId));
}

/** Returns the smallest footprint that contains the coordinate. Zones are ignored. */
export async function findFootprintAt(
  executor: SqlExecutor,
  projectId: string,
  {lat, lon}: Coordinate,
): Promise<VectorFeature | null> {
  const candidates: VectorFeature[][] = [];
  for (const layerId of await listFootprintLayerIds(executor, projectId)) {
    candidates.push(await listFeaturesInBounds(executor, layerId, [lon, lat, lon, lat]));
  }
  return findSmallestPolygonAt(candidates.flat(), {lat, lon})?.feature ?? null;
}
