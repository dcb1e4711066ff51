import {distance} from '@turf/distance';
import type {BoundingBox, Coordinate} from '@/types/geometry';

/** Slightly below the true length, so that a derived bounding box is never too small. */
const METRES_PER_LATITUDE_DEGREE = 110_000;

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return distance([from.lon, from.lat], [to.lon, to.lat], {units: 'meters'});
}

/** Returns a bounding box that contains every point within `radiusM` of the coordinate. */
export function getBoundsAround({lat, lon}: Coordinate, radiusM: number): BoundingBox {
  const latRadius = radiusM / METRES_PER_LATITUDE_DEGREE;
  const lonRadius = latRadius / Math.cos((lat * Math.PI) / 180);
  return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius];
}
