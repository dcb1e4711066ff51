import type {BoundingBox, Coordinate} from '@/types/geometry';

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
