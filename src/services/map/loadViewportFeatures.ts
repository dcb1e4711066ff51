import {
  MAX_FEATURE_MARKER_COUNT,
  MAX_FEATURE_PART_COUNT,
  MAX_LAYER_GEOMETRY_LENGTH,
} from '@/constants/map';
import {listLayers} from '@/database/layerRepository';
import {
  findMapFeatures,
  listNearestFeatureSizes,
  type FeatureSize,
  type MapFeature,
} from '@/database/mapFeatureRepository';
import {getGeometryBounds} from '@/domain/geometry/geometryBounds';
import {listGeometryParts} from '@/domain/geometry/polygons';
import {doBoundsIntersect} from '@/domain/map/bounds';
import type {SqlExecutor} from '@/platform/sqlite';
import type {BoundingBox, Viewport} from '@/types/geometry';
import type {VectorLayer} from '@/types/layer';
import type {FeaturePart, ViewportFeatures} from '@/types/map';
import {applyOverlapStatus} from './applyOverlapStatus';

/** Reads the visible layers in the viewport. Past a cap, the features nearest its centre remain. */
export async function loadViewportFeatures(
  executor: SqlExecutor,
  projectId: string,
  viewport: Viewport,
): Promise<ViewportFeatures> {
  const vectorLayers = (await listLayers(executor, projectId)).filter(
    layer => layer.kind === 'vector',
  );
  // Layers get equal shares of the cap. Small ones go first and leave what they do not use.
  const layers = vectorLayers
    .filter(layer => layer.isVisible && doBoundsIntersect(layer.bbox, viewport.bounds))
    .sort((first, second) => first.featureCount - second.featureCount);

  let parts: FeaturePart[] = [];
  let isTruncated = false;
  for (const [index, layer] of layers.entries()) {
    const maxPartCount = Math.floor(
      (MAX_FEATURE_PART_COUNT - parts.length) / (layers.length - index),
    );
    const features = await loadLayerFeatures(executor, layer, viewport, maxPartCount);
    const drawnParts = dropExcessPoints(parts.concat(features.parts));
    isTruncated ||=
      features.isTruncated || drawnParts.length < parts.length + features.parts.length;
    parts = drawnParts;
  }
  if (
    vectorLayers.filter(layer => layer.role === 'footprints' && layer.polygonCount > 0).length > 1
  ) {
    parts = await applyOverlapStatus(executor, projectId, parts);
  }
  const zoneParts = parts.filter(part => part.layer.role === 'zones');
  const otherParts = parts.filter(part => part.layer.role !== 'zones');
  return {parts: zoneParts.concat(otherParts), isTruncated};
}

async function loadLayerFeatures(
  executor: SqlExecutor,
  layer: VectorLayer,
  viewport: Viewport,
  maxPartCount: number,
): Promise<ViewportFeatures> {
  const sizes = await listNearestFeatureSizes(executor, layer.id, viewport, maxPartCount + 1);
  const featureIds = selectFeatureIds(sizes.slice(0, maxPartCount));
  const features = await findMapFeatures(executor, featureIds);
  const parts = features.flatMap(feature => listVisibleParts(feature, layer, viewport.bounds));
  return {
    parts: parts.slice(0, maxPartCount),
    isTruncated: featureIds.length < sizes.length || parts.length > maxPartCount,
  };
}

/** Takes features until MAX_LAYER_GEOMETRY_LENGTH is reached: one boundary can be 1 MB. */
function selectFeatureIds(sizes: readonly FeatureSize[]): number[] {
  const featureIds: number[] = [];
  let totalLength = 0;
  for (const {id, geometryLength} of sizes) {
    totalLength += geometryLength;
    if (totalLength > MAX_LAYER_GEOMETRY_LENGTH) {
      break;
    }
    featureIds.push(id);
  }
  return featureIds;
}

function listVisibleParts(
  feature: MapFeature,
  layer: VectorLayer,
  bounds: BoundingBox,
): FeaturePart[] {
  const {id: featureId, status} = feature;
  const parts = listGeometryParts(feature.geometry).map((geometry, partIndex) => ({
    featureId,
    partIndex,
    layer,
    geometry,
    status,
  }));
  // The query has already tested the bounding box of a feature with one part.
  return parts.length === 1
    ? parts
    : parts.filter(part => doBoundsIntersect(getGeometryBounds(part.geometry), bounds));
}

function dropExcessPoints(parts: readonly FeaturePart[]): FeaturePart[] {
  const points = parts.filter(part => part.geometry.type === 'Point');
  const excessPoints = new Set(points.slice(MAX_FEATURE_MARKER_COUNT));
  return parts.filter(part => !excessPoints.has(part));
}
