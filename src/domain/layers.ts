import type {BoundingBox} from '@/types/geometry';
import type {Layer, OnlineBaseId} from '@/types/layer';
import {getVisibleBounds, TILE_SIZE_DP} from './geometry/webMercator';

export const DEFAULT_BASE_LAYER_ID: OnlineBaseId = 'road';

export function isFootprintLayer(layer: Layer): boolean {
  return layer.kind === 'vector' && layer.role === 'footprints' && layer.polygonCount > 0;
}

/**
 * Returns the area to fit on screen to show the layer. A raster is blank below its first zoom
 * level, so its area is limited to one tile of that level.
 */
export function getLayerFocusBounds(layer: Layer): BoundingBox {
  if (layer.kind === 'vector') {
    return layer.bbox;
  }
  const [west, south, east, north] = layer.bbox;
  const [tileWest, tileSouth, tileEast, tileNorth] = getVisibleBounds(
    {center: {lat: (south + north) / 2, lon: (west + east) / 2}, zoom: layer.minZoom},
    {width: TILE_SIZE_DP, height: TILE_SIZE_DP},
  );
  return [
    Math.max(west, tileWest),
    Math.max(south, tileSouth),
    Math.min(east, tileEast),
    Math.min(north, tileNorth),
  ];
}
