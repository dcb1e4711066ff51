import type {BoundingBox, Coordinate, MapCamera} from '@/types/geometry';

/** The width of the world at zoom 0, in dp. */
export const TILE_SIZE_DP = 256;

const MAX_LATITUDE = 85.0511287798;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** A position in tile units: the integer parts are the XYZ column and row. */
export interface TilePoint {
  x: number;
  y: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export function projectCoordinate({lat, lon}: Coordinate, zoom: number): TilePoint {
  const latRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: (lon / 360 + 0.5) * 2 ** zoom,
    y: (0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI)) * 2 ** zoom,
  };
}

export function unprojectPoint({x, y}: TilePoint, zoom: number): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y / 2 ** zoom) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lon: (x / 2 ** zoom - 0.5) * 360,
  };
}

export function getVisibleBounds({center, zoom}: MapCamera, size: MapSize): BoundingBox {
  const {x, y} = projectCoordinate(center, zoom);
  const halfWidth = size.width / TILE_SIZE_DP / 2;
  const halfHeight = size.height / TILE_SIZE_DP / 2;
  const southWest = unprojectPoint({x: x - halfWidth, y: y + halfHeight}, zoom);
  const northEast = unprojectPoint({x: x + halfWidth, y: y - halfHeight}, zoom);
  return [southWest.lon, southWest.lat, northEast.lon, northEast.lat];
}

/** Returns the closest camera, up to `maxZoom`, that shows all of the bounding box. */
export function fitCameraToBounds(
  [west, south, east, north]: BoundingBox,
  size: MapSize,
  maxZoom: number,
): MapCamera {
  const topLeft = projectCoordinate({lat: north, lon: west}, 0);
  const bottomRight = projectCoordinate({lat: south, lon: east}, 0);
  const worldSize = Math.min(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  const center = {x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2};
  return {
    center: unprojectPoint(center, 0),
    zoom: Math.min(maxZoom, Math.log2(worldSize / TILE_SIZE_DP)),
  };
}
