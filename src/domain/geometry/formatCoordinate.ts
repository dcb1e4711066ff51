import type {Coordinate} from '@/types/geometry';

/** About 10 cm. */
const DECIMAL_COUNT = 6;

export function formatCoordinate({lat, lon}: Coordinate): string {
  return [lat, lon].map(degrees => degrees.toFixed(DECIMAL_COUNT)).join(', ');
}
