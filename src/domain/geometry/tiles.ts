import type {BoundingBox} from '@/types/geometry';
import {projectCoordinate, unprojectPoint} from './webMercator';

/** Beyond the resolution of any imagery: about 2 mm per pixel. */
const MAX_TILE_ZOOM = 26;

export interface Tile {
  z: number;
  x: number;
  y: number;
}

/** Both ends are included. */
export interface TileRange {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

/** Rows count from the north in XYZ and from the south in TMS. */
export type TileScheme = 'xyz' | 'tms';

export function getTileKey({z, x, y}: Tile): string {
  return `${z}/${x}/${y}`;
}

export function isTileInGrid({z, x, y}: Tile): boolean {
  const hasValidIndexes = [z, x, y].every(index => Number.isInteger(index) && index >= 0);
  return hasValidIndexes && z <= MAX_TILE_ZOOM && Math.max(x, y) < 2 ** z;
}

export function toXyzTile({z, x, y}: Tile, scheme: TileScheme): Tile {
  return {z, x, y: scheme === 'tms' ? 2 ** z - 1 - y : y};
}

/** Returns the range at the highest zoom level that contains `tile` and the tiles of `range`. */
export function extendTileRange(range: TileRange | null, {z, x, y}: Tile): TileRange {
  if (!range || z > range.z) {
    return {z, minX: x, maxX: x, minY: y, maxY: y};
  }
  if (z < range.z) {
    return range;
  }
  return {
    z,
    minX: Math.min(range.minX, x),
    maxX: Math.max(range.maxX, x),
    minY: Math.min(range.minY, y),
    maxY: Math.max(range.maxY, y),
  };
}

export function getTileRangeBounds({z, minX, maxX, minY, maxY}: TileRange): BoundingBox {
  const northWest = unprojectPoint({x: minX, y: minY}, z);
  const southEast = unprojectPoint({x: maxX + 1, y: maxY + 1}, z);
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

/** Returns where the same tiles lie under the other `TileScheme`: mirrored at the equator. */
export function mirrorBounds([west, south, east, north]: BoundingBox): BoundingBox {
  return [west, -north, east, -south];
}

/** `bounds` may cross the antimeridian. */
export function listTilesInBounds([west, south, east, north]: BoundingBox, z: number): Tile[] {
  const gridSize = 2 ** z;
  const topLeft = projectCoordinate({lat: north, lon: west}, z);
  const bottomRight = projectCoordinate({lat: south, lon: east < west ? east + 360 : east}, z);
  const minX = Math.floor(topLeft.x);
  const maxX = Math.min(bottomRight.x, minX + gridSize - 1);
  const minY = Math.max(Math.floor(topLeft.y), 0);
  const maxY = Math.min(bottomRight.y, gridSize - 1);
  const tiles: Tile[] = [];
  for (let x = minX; x <= maxX; x += 1) {
    for (let y = minY; y <= maxY; y += 1) {
      tiles.push({z, x: ((x % gridSize) + gridSize) % gridSize, y});
    }
  }
  return tiles;
}
