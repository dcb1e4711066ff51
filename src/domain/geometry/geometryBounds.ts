import type {Geometry, Position} from 'geojson';
import type {BoundingBox} from '@/types/geometry';

export const WORLD_BOUNDS: BoundingBox = [-180, -90, 180, 90];

export function addMargin([west, south, east, north]: BoundingBox, degrees: number): BoundingBox {
  return [west - degrees, south - degrees, east + degrees, north + degrees];
}

/** Returns bounds that contain nothing, to be filled by `mergeBounds`. */
export function createEmptyBounds(): BoundingBox {
  return [Infinity, Infinity, -Infinity, -Infinity];
}

/** Modifies and returns `bounds`. */
export function mergeBounds(bounds: BoundingBox, other: BoundingBox): BoundingBox {
  bounds[0] = Math.min(bounds[0], other[0]);
  bounds[1] = Math.min(bounds[1], other[1]);
  bounds[2] = Math.max(bounds[2], other[2]);
  bounds[3] = Math.max(bounds[3], other[3]);
  return bounds;
}

/** Neither calls nor destructures in its loop: without a JIT, both take longer than the work. */
function getPositionBounds(positions: readonly Position[]): BoundingBox {
  let west = Infinity;
  let south = Infinity;
  let east = -Infinity;
  let north = -Infinity;
  for (let index = 0; index < positions.length; index += 1) {
    const position = positions[index] as [lon: number, lat: number];
    const lon = position[0];
    const lat = position[1];
    west = lon < west ? lon : west;
    south = lat < south ? lat : south;
    east = lon > east ? lon : east;
    north = lat > north ? lat : north;
  }
  return [west, south, east, north];
}

function getLineBounds(lines: readonly Position[][]): BoundingBox {
  return lines.map(getPositionBounds).reduce(mergeBounds);
}

/** `geometry` must not be empty. */
export function getGeometryBounds(geometry: Geometry): BoundingBox {
  switch (geometry.type) {
    case 'Point':
      return getPositionBounds([geometry.coordinates]);
    case 'MultiPoint':
    case 'LineString':
      return getPositionBounds(geometry.coordinates);
    case 'MultiLineString':
    case 'Polygon':
      return getLineBounds(geometry.coordinates);
    case 'MultiPolygon':
      return geometry.coordinates.map(getLineBounds).reduce(mergeBounds);
    case 'GeometryCollection':
      return geometry.geometries.map(getGeometryBounds).reduce(mergeBounds);
  }
}
