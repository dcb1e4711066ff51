import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import type {Geometry} from 'geojson';
import {isJsonObject} from '@/domain/isJsonObject';
import {MAX_FEATURE_BYTES} from '@/constants/limits';
import type {Database} from '@/database/Database';
import {insertFeatures, type SerializedFeature} from '@/database/featureRepository';
import {AppError} from '@/domain/errors/AppError';
import {createEmptyBounds, getGeometryBounds, mergeBounds} from '@/domain/geometry/geometryBounds';
import {reportProgress} from '@/services/progress';
import type {VectorLayer} from '@/types/layer';
import type {LongOperation} from '@/types/progress';
import {assertWithinLimit, createDamagedFileError} from '../importErrors';
import {normalizeGeometry} from './normalizeGeometry';
import type {Projection} from './projection';
import type {VectorSource} from './VectorSource';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
/** Characters of JSON for each transaction. Every commit waits for the disk. */
const TRANSACTION_LENGTH = 2_000_000;

export type VectorContent = Pick<
  VectorLayer,
  'kind' | 'bbox' | 'geometryTypes' | 'featureCount' | 'polygonCount' | 'skippedCount'
>;

interface ConvertedFeature extends SerializedFeature {
  geometryType: Geometry['type'];
  hasPolygon: boolean;
}

/** Validates and stores the features of a staged layer, in several transactions. */
export async function writeFeatures(
  database: Database,
  layerId: string,
  source: VectorSource,
  operation: LongOperation,
): Promise<VectorContent> {
  assertWithinLimit('featureCount', source.featureCount);
  // Parsing the source has just blocked the thread.
  await reportProgress(operation, 0);
  const content: VectorContent = {
    kind: 'vector',
    bbox: createEmptyBounds(),
    geometryTypes: [],
    featureCount: 0,
    polygonCount: 0,
    skippedCount: 0,
  };
  let pendingFeatures: SerializedFeature[] = [];
  let pendingLength = 0;
  for (let start = 0; start < source.featureCount; start += source.batchSize) {
    const end = Math.min(start + source.batchSize, source.featureCount);
    const features = source
      .readFeatures(start, end)
      .map((feature, index) => convertFeature(feature, start + index + 1, source.projection))
      .filter(feature => feature !== null);
    for (const feature of features) {
      countFeature(content, feature);
      pendingFeatures.push(feature);
      pendingLength += feature.geometry.length + feature.properties.length;
    }
    if (pendingLength >= TRANSACTION_LENGTH || end === source.featureCount) {
      await database.runTransaction(transaction =>
        insertFeatures(transaction, layerId, pendingFeatures),
      );
      pendingFeatures = [];
      pendingLength = 0;
    }
    await reportProgress(operation, end / source.featureCount);
  }
  if (content.featureCount === 0) {
    throw new AppError(
      source.featureCount === 0 ? 'layerHasNoFeatures' : 'layerHasNoGeometry',
      `none of ${source.featureCount} features has a valid geometry`,
    );
  }
  return {...content, skippedCount: source.featureCount - content.featureCount};
}

function convertFeature(
  feature: unknown,
  featureNumber: number,
  projection: Projection | null,
): ConvertedFeature | null {
  if (!isJsonObject(feature)) {
    return null;
  }
  const geometry = normalizeGeometry(feature.geometry, projection);
  if (!geometry) {
    return null;
  }
  const converted = {
    bbox: getGeometryBounds(geometry),
    geometry: JSON.stringify(geometry),
    properties: serializeProperties(feature),
    geometryType: geometry.type,
    hasPolygon: hasPolygon(geometry),
  };
  assertFeatureSize(converted, featureNumber);
  return converted;
}

/** Keeps a feature's own `id` as a property, because exports join records to footprints by it. */
function serializeProperties({id, properties}: Record<string, unknown>): string {
  const values = isJsonObject(properties) ? properties : {};
  try {
    return JSON.stringify(id === undefined || id === null ? values : {id, ...values});
  } catch (error) {
    // JSON.parse accepts deeper nesting than the call stack of JSON.stringify does.
    throw createDamagedFileError('GeoJSON', error);
  }
}

function hasPolygon(geometry: Geometry): boolean {
  return geometry.type === 'GeometryCollection'
    ? geometry.geometries.some(hasPolygon)
    : geometry.type === 'Polygon' || geometry.type === 'MultiPolygon';
}

function assertFeatureSize({geometry, properties}: SerializedFeature, featureNumber: number): void {
  if (geometry.length + properties.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_FEATURE_BYTES) {
    const byteLength = geometry.length + utf8fromStringLoose(properties).length;
    assertWithinLimit('featureByteLength', byteLength, {featureNumber});
  }
}

function countFeature(content: VectorContent, feature: ConvertedFeature): void {
  const {bbox, geometryType} = feature;
  mergeBounds(content.bbox, bbox);
  content.featureCount += 1;
  content.polygonCount += Number(feature.hasPolygon);
  if (!content.geometryTypes.includes(geometryType)) {
    content.geometryTypes.push(geometryType);
  }
}
