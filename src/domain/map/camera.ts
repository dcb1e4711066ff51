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

export const WORLD_CAMERA: MapCamera = {center: {lat: 0, lon: 0}, zoom: 2};

/** The share of the map that fitted bounds fill. The rest lies under the controls. */
const FITTED_FRACTION = 0.75;
/** About the height of a house at street zoom. */
const REVEAL_MARGIN_DP = 56;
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
  const {x, y} = projectCoordinate(center, zoom);
  const coordinateY = mapHeight / 2 + (projectCoordinate(coordinate, zoom).y - y) * TILE_SIZE_DP;
  const panDistance = coordinateY - maxY;
  return panDistance < 1
    ? null
    : {center: unprojectPoint({x, y: y + panDistance / TILE_SIZE_DP}, zoom), zoom};
}

/** Ignores a shift of less than 1 dp. */
export function hasCameraMoved(from: MapCamera, to: MapCamera): boolean {
  const start = projectCoordinate(from.center, to.zoom);
  const end = projectCoordinate(to.center, to.zoom);
  const distanceDp = Math.hypot(end.x - start.x, end.y - start.y) * TILE_SIZE_DP;
  return distanceDp >= 1 || Math.abs(to.zoom - from.zoom) > ZOOM_TOLERANCE;
}
