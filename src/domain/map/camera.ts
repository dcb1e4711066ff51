import {STREET_ZOOM} from '@/constants/map';
import type {BoundingBox, Coordinate, MapCamera} from '@/types/geometry';
import type {MapTarget} from '@/types/map';
import {
  fitCameraToBounds,
  projectCoordinate,
  TILE_SIZE_DP,
  unprojectPoint,
  type MapSize,
} from '../geometry/webMercator';

/** At zoom 3 the world is taller than any screen, so the map does not adjust this camera. */
export const WORLD_CAMERA: MapCamera = {center: {lat: 0, lon: 0}, zoom: 3};

/** The share of the map that fitted bounds fill. The rest lies under the controls. */
const FITTED_FRACTION = 0.75;
/** The height of a toast above the card, and of a house at street zoom. */
const REVEAL_MARGIN_DP = 96;
/** A native map reports an unchanged zoom with a rounding error. */
const ZOOM_TOLERANCE = 0.01;

function fitCameraWithMargin(bounds: BoundingBox, size: MapSize, maxZoom: number): MapCamera {
  const innerSize = {width: size.width * FITTED_FRACTION, height: size.height * FITTED_FRACTION};
  return fitCameraToBounds(bounds, innerSize, maxZoom);
}

export function getTargetCamera(target: MapTarget, size: MapSize): MapCamera {
  return 'bounds' in target
    ? fitCameraWithMargin(target.bounds, size, STREET_ZOOM)
    : {center: target.coordinate, zoom: STREET_ZOOM};
}

/** Returns a camera on the records of a cluster, at least one zoom level closer than `zoom`. */
export function getClusterCamera(bounds: BoundingBox, zoom: number, size: MapSize): MapCamera {
  const camera = fitCameraWithMargin(bounds, size, STREET_ZOOM);
  return {...camera, zoom: Math.max(camera.zoom, zoom + 1)};
}

/** Returns the camera that shows `coordinate` above a bottom card, or null if `camera` does. */
export function findRevealingCamera(
  {center, zoom}: MapCamera,
  coordinate: Coordinate,
  {mapHeight, cardHeight}: {mapHeight: number; cardHeight: number},
): MapCamera | null {
  const uncoveredHeight = mapHeight - cardHeight;
  const maxY = uncoveredHeight - Math.min(REVEAL_MARGIN_DP, uncoveredHeight / 2);
  const centerY = projectCoordinate(center, zoom).y;
  const {x, y} = projectCoordinate(coordinate, zoom);
  const panDistance = mapHeight / 2 + (y - centerY) * TILE_SIZE_DP - maxY;
  if (panDistance < 1) {
    return null;
  }
  // Centring it horizontally keeps the coordinate from moving under the tools.
  return {center: unprojectPoint({x, y: centerY + panDistance / TILE_SIZE_DP}, zoom), zoom};
}

/** Ignores a shift of less than 1 dp. */
export function hasCameraMoved(from: MapCamera, to: MapCamera): boolean {
  const start = projectCoordinate(from.center, to.zoom);
  const end = projectCoordinate(to.center, to.zoom);
  const distanceDp = Math.hypot(end.x - start.x, end.y - start.y) * TILE_SIZE_DP;
  return distanceDp >= 1 || Math.abs(to.zoom - from.zoom) > ZOOM_TOLERANCE;
}
