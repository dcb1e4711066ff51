import type {Feature, Polygon, Position} from 'geojson';
import {DEFAULT_GPS_FIX} from '../standIns/geolocation';
import {createRandom, type Random} from './random';

export const DISTRICT_CENTER = DEFAULT_GPS_FIX.coordinate;

const METRES_PER_DEGREE = 111_320;
const GRID_ROTATION_RADIANS = 0.24;
const LOTS_PER_ROW = 8;
const LOTS_PER_BLOCK = 2 * LOTS_PER_ROW;
const LOT_WIDTH_M = 11;
const LOT_DEPTH_M = 22;
const STREET_WIDTH_M = 11;
const BLOCK_PITCH_X_M = LOTS_PER_ROW * LOT_WIDTH_M + STREET_WIDTH_M;
const BLOCK_PITCH_Y_M = 2 * LOT_DEPTH_M + STREET_WIDTH_M;
const L_SHAPE_PROBABILITY = 0.25;

type Point = [x: number, y: number];

export type Footprint = Feature<Polygon, {parcel: string; street: string; number: number}>;

/** Converts metres from the district's centre, along the street grid, to a GeoJSON position. */
function toPosition([x, y]: Point): Position {
  const {lat, lon} = DISTRICT_CENTER;
  const eastM = x * Math.cos(GRID_ROTATION_RADIANS) - y * Math.sin(GRID_ROTATION_RADIANS);
  const northM = x * Math.sin(GRID_ROTATION_RADIANS) + y * Math.cos(GRID_ROTATION_RADIANS);
  return [
    lon + eastM / (METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
    lat + northM / METRES_PER_DEGREE,
  ].map(degrees => Number(degrees.toFixed(7)));
}

/** Returns a closed ring in metres from the lot's street corner: a rectangle or an L shape. */
function generateOutline(random: Random): Point[] {
  const left = random.getNumber(0.1, 1.2);
  const right = LOT_WIDTH_M - random.getNumber(0.1, 1.2);
  const front = random.getNumber(0, 1.5);
  const back = random.getNumber(12, LOT_DEPTH_M - 0.5);
  const ring: Point[] = [
    [left, front],
    [right, front],
  ];
  if (random.getBoolean(L_SHAPE_PROBABILITY)) {
    const notchX = right - random.getNumber(3, 4);
    const notchY = back * random.getNumber(0.6, 0.75);
    ring.push([right, notchY], [notchX, notchY], [notchX, back]);
  } else {
    ring.push([right, back]);
  }
  return [...ring, [left, back], [left, front]];
}

/** Returns street blocks of non-overlapping footprints in a square around `DISTRICT_CENTER`. */
export function generateFootprints(count: number, seed = 1): Footprint[] {
  const random = createRandom(seed);
  const blockCount = Math.ceil(count / LOTS_PER_BLOCK);
  const columnCount = Math.ceil(Math.sqrt((blockCount * BLOCK_PITCH_Y_M) / BLOCK_PITCH_X_M));
  const rowCount = Math.ceil(blockCount / columnCount);

  return Array.from({length: count}, (_, index) => {
    const blockIndex = Math.floor(index / LOTS_PER_BLOCK);
    const columnIndex = blockIndex % columnCount;
    const rowIndex = Math.floor(blockIndex / columnCount);
    const lotIndex = index % LOTS_PER_ROW;
    const sideIndex = Math.floor(index / LOTS_PER_ROW) % 2;
    // The north row is the south row rotated by 180° around the block's centre.
    const direction = sideIndex === 0 ? 1 : -1;
    const blockX = (columnIndex - (columnCount - 1) / 2) * BLOCK_PITCH_X_M;
    const blockY = (rowIndex - (rowCount - 1) / 2) * BLOCK_PITCH_Y_M;
    const lotX = (lotIndex - LOTS_PER_ROW / 2) * LOT_WIDTH_M;
    const ring = generateOutline(random).map(([x, y]) =>
      toPosition([blockX + direction * (lotX + x), blockY + direction * (y - LOT_DEPTH_M)]),
    );
    return {
      type: 'Feature',
      geometry: {type: 'Polygon', coordinates: [ring]},
      properties: {
        parcel: `${blockIndex + 1}-${(index % LOTS_PER_BLOCK) + 1}`,
        street: `Calle ${rowIndex + sideIndex + 1}`,
        number: 100 * (columnIndex + 1) + 2 * lotIndex + sideIndex,
      },
    };
  });
}
