import type {Polygon} from 'geojson';
import type {Coordinate} from '@/types/geometry';
import type {FeaturePart, MapContent, MapPress} from '@/types/map';
import {findSmallestPolygonAt, toCoordinate} from '../geometry/polygons';
import {projectCoordinate, TILE_SIZE_DP, type TilePoint} from '../geometry/webMercator';

const TAP_TOLERANCE_DP = 24;

export type FootprintPart = FeaturePart & {geometry: Polygon};

export function isFootprint(part: FeaturePart): part is FootprintPart {
  return part.layer.role === 'footprints' && part.geometry.type === 'Polygon';
}

function getSegmentDistance(point: TilePoint, start: TilePoint, end: TilePoint): number {
  const [segmentX, segmentY] = [end.x - start.x, end.y - start.y];
  const [pointX, pointY] = [point.x - start.x, point.y - start.y];
  const squaredLength = segmentX ** 2 + segmentY ** 2;
  const projection = squaredLength && (pointX * segmentX + pointY * segmentY) / squaredLength;
  const fraction = Math.max(0, Math.min(1, projection));
  return Math.hypot(pointX - fraction * segmentX, pointY - fraction * segmentY);
}

function getPathDistanceDp(
  path: readonly Coordinate[],
  coordinate: Coordinate,
  zoom: number,
): number {
  const point = projectCoordinate(coordinate, zoom);
  const vertices = path.map(vertex => projectCoordinate(vertex, zoom));
  const distance = vertices.reduce(
    (minimum, vertex, index) =>
      Math.min(minimum, getSegmentDistance(point, vertex, vertices[index + 1] ?? vertex)),
    Infinity,
  );
  return distance * TILE_SIZE_DP;
}

/** Returns the item that is nearest to a tap, if that is within a fingertip's radius. */
function findNearest<Item>(
  items: readonly Item[],
  measureDistanceDp: (item: Item) => number,
): Item | undefined {
  return items
    .map(item => ({item, distanceDp: measureDistanceDp(item)}))
    .filter(({distanceDp}) => distanceDp <= TAP_TOLERANCE_DP)
    .sort((first, second) => first.distanceDp - second.distanceDp)[0]?.item;
}

/**
 * Resolves a tap to the smallest polygon under it. Records, points and lines are too small to hit
 * exactly, so a nearby one takes precedence, unless that polygon is a footprint.
 */
export function resolveMapPress(
  {parts, clusters}: MapContent,
  coordinate: Coordinate,
  zoom: number,
): MapPress {
  const polygon = findSmallestPolygonAt(parts, coordinate)?.feature;
  if (polygon?.layer.role === 'footprints') {
    return {coordinate, part: polygon};
  }
  const measurePath = (path: Coordinate[]): number => getPathDistanceDp(path, coordinate, zoom);
  const cluster = findNearest(clusters, item => measurePath([item.coordinate]));
  if (cluster) {
    return {coordinate, cluster};
  }
  const point = findNearest(parts, ({geometry}) =>
    geometry.type === 'Point' ? measurePath([toCoordinate(geometry.coordinates)]) : Infinity,
  );
  const line = findNearest(parts, ({geometry}) =>
    geometry.type === 'LineString' ? measurePath(geometry.coordinates.map(toCoordinate)) : Infinity,
  );
  return {coordinate, part: point ?? line ?? polygon};
}
