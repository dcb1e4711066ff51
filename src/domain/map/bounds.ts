import type {Position} from 'geojson';
import type {BoundingBox, Coordinate} from '@/types/geometry';
import type {GeometryPart} from '../geometry/polygons';

export function doBoundsIntersect(
  [west, south, east, north]: BoundingBox,
  [otherWest, otherSouth, otherEast, otherNorth]: BoundingBox,
): boolean {
  return west <= otherEast && east >= otherWest && south <= otherNorth && north >= otherSouth;
}

export function isInBounds({lat, lon}: Coordinate, bounds: BoundingBox): boolean {
  return doBoundsIntersect([lon, lat, lon, lat], bounds);
}

/** Bounds that cross the antimeridian become their whole latitude band, which covers both sides. */
export function normalizeBounds(bounds: BoundingBox): BoundingBox {
  const [west, south, east, north] = bounds;
  return west < -180 || east > 180 ? [-180, south, 180, north] : bounds;
}

/** Returns the outer ring of a polygon, and all positions of a point or a line. */
export function listOutlinePositions(part: GeometryPart): Position[] {
  if (part.type === 'Polygon') {
    return part.coordinates[0] ?? [];
  }
  return part.type === 'Point' ? [part.coordinates] : part.coordinates;
}

export function getPartBounds(part: GeometryPart): BoundingBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon = NaN, lat = NaN] of listOutlinePositions(part)) {
    west = Math.min(west, lon);
    south = Math.min(south, lat);
    east = Math.max(east, lon);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}
