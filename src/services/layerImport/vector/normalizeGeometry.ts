import type {Geometry, Position} from 'geojson';
import {assertWithinLimit} from '../importErrors';
import {isLonLat, toWgs84Position, type Projection} from './projection';
import {isJsonObject} from '@/domain/isJsonObject';

type LonLat = [lon: number, lat: number];

/** Returns null if `value` is malformed. */
type Reader<Result> = (value: unknown, projection: Projection | null) => Result | null;

/**
 * Returns a two-dimensional WGS 84 geometry that turf and the native map accept. Rings are closed,
 * and lines and rings without extent are dropped. Returns null if a position is malformed or if
 * nothing remains.
 */
export function normalizeGeometry(value: unknown, projection: Projection | null): Geometry | null {
  if (!isJsonObject(value)) {
    return null;
  }
  const {type, coordinates} = value;
  switch (type) {
    case 'Point':
      return buildGeometry(type, readPosition(coordinates, projection));
    case 'MultiPoint':
      return buildGeometry(type, readPositions(coordinates, projection));
    case 'LineString':
      return buildGeometry(type, repairLine(readPositions(coordinates, projection) ?? []));
    case 'MultiLineString':
      return buildGeometry(
        type,
        readLines(coordinates, projection)?.map(repairLine).filter(hasItems),
      );
    case 'Polygon':
      return buildGeometry(type, repairPolygon(readLines(coordinates, projection) ?? []));
    case 'MultiPolygon':
      return buildGeometry(
        type,
        readPolygons(coordinates, projection)?.map(repairPolygon).filter(hasItems),
      );
    case 'GeometryCollection':
      return normalizeCollection(value, projection);
    default:
      return null;
  }
}

function hasItems(items: readonly unknown[]): boolean {
  return items.length > 0;
}

function buildGeometry<Type extends string, Item>(
  type: Type,
  coordinates: Item[] | null | undefined,
): {type: Type; coordinates: Item[]} | null {
  return coordinates && hasItems(coordinates) ? {type, coordinates} : null;
}

function readPosition(value: unknown, projection: Projection | null): Position | null {
  return Array.isArray(value) && Number.isFinite(value[0]) && Number.isFinite(value[1])
    ? toWgs84Position(value[0], value[1], projection)
    : null;
}

function createListReader<Item>(readItem: Reader<Item>): Reader<Item[]> {
  return (value, projection) => {
    if (!Array.isArray(value)) {
      return null;
    }
    const items = value.map(item => readItem(item, projection));
    return items.includes(null) ? null : (items as Item[]);
  };
}

function readPositions(value: unknown, projection: Projection | null): Position[] | null {
  // Most lists need no change, and copying their positions would dominate the time of an import.
  return !projection && Array.isArray(value) && value.every(isLonLat)
    ? value
    : convertPositions(value, projection);
}

const convertPositions = createListReader(readPosition);
const readLines = createListReader(readPositions);
const readPolygons = createListReader(readLines);

function isSamePosition(first: Position, second: Position | undefined): boolean {
  return first[0] === second?.[0] && first[1] === second?.[1];
}

function repairLine(line: Position[]): Position[] {
  return line.every(position => isSamePosition(position, line[0])) ? [] : line;
}

/** Returns false if all positions lie on one straight line. */
function hasArea(ring: Position[]): boolean {
  const origin = ring[0] as LonLat;
  for (let index = 2; index < ring.length; index += 1) {
    const from = ring[index - 1] as LonLat;
    const to = ring[index] as LonLat;
    if (
      (from[0] - origin[0]) * (to[1] - origin[1]) !==
      (to[0] - origin[0]) * (from[1] - origin[1])
    ) {
      return true;
    }
  }
  return false;
}

function closeRing(ring: Position[]): Position[] {
  const first = ring[0];
  return !first || isSamePosition(first, ring.at(-1)) ? ring : ring.concat([first]);
}

function repairPolygon(rings: Position[][]): Position[][] {
  const validRings = rings.filter(hasArea);
  // Without its outer ring, a hole would become the polygon.
  return validRings[0] === rings[0] ? validRings.map(closeRing) : [];
}

function listMembers(value: unknown): unknown[] {
  return isJsonObject(value) && Array.isArray(value.geometries) ? value.geometries : [];
}

/** Iterative, because the depth is not yet known to fit the call stack. */
function getCollectionDepth(collection: unknown): number {
  let depth = 0;
  for (let level = listMembers(collection); hasItems(level); level = level.flatMap(listMembers)) {
    depth += 1;
  }
  return depth;
}

function normalizeCollection(collection: unknown, projection: Projection | null): Geometry | null {
  assertWithinLimit('geometryDepth', getCollectionDepth(collection));
  const geometries = listMembers(collection)
    .map(member => normalizeGeometry(member, projection))
    .filter(geometry => geometry !== null);
  return hasItems(geometries) ? {type: 'GeometryCollection', geometries} : null;
}
