import {EMPTY_CONTENT} from '@/domain/record/emptyContent';
import {createId} from '@/services/createId';
import {saveRecord} from '@/services/records/saveRecord';
import type {Coordinate} from '@/types/geometry';
import {DEFAULT_GPS_FIX} from '../../../dev/standIns/geolocation';
import {buildAttributes} from '../buildAttributes';
import {listStoredRecords} from '../listStoredRecords';

const METRES_PER_DEGREE = 111_195;
const HOUSE_SIZE_M = 4;
const HOUSE_SPACING_M = 5;

export const ORIGIN = DEFAULT_GPS_FIX.coordinate;

/** CR/LFINF/H:3 */
export const COMPLETE_ATTRIBUTES = buildAttributes({
  material_type: 'CR',
  lateral_system: 'LFINF',
  storeys_above_ground: {code: 'HEX', num1: 3},
});

export function offsetCoordinate({lat, lon}: Coordinate, {eastM = 0, northM = 0}): Coordinate {
  return {
    lat: lat + northM / METRES_PER_DEGREE,
    lon: lon + eastM / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}

export const toPosition = ({lat, lon}: Coordinate) => [lon, lat];

/** Matches a coordinate to about 1 cm. */
export const matchCoordinate = ({lat, lon}: Coordinate) => ({
  lat: expect.closeTo(lat, 6.7),
  lon: expect.closeTo(lon, 6.7),
});

export function buildSquareRing(center: Coordinate, sizeM: number) {
  const corners = [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
    [-1, -1],
  ];
  return corners.map(([x, y]) =>
    toPosition(offsetCoordinate(center, {eastM: (x * sizeM) / 2, northM: (y * sizeM) / 2})),
  );
}

export const buildSquare = (center: Coordinate, sizeM: number) => ({
  type: 'Polygon',
  coordinates: [buildSquareRing(center, sizeM)],
});

export const buildFeature = (geometry, properties = {}) => ({
  type: 'Feature',
  geometry,
  properties,
});

/** The houses stand in a row north of ORIGIN. The first 15 are in a phone's view at street zoom. */
export const getHouseCenter = (index: number) =>
  offsetCoordinate(ORIGIN, {eastM: (index - 5) * HOUSE_SPACING_M, northM: 20});

export function buildHouses(houseCount: number) {
  return Array.from({length: houseCount}, (_, index) =>
    buildFeature(buildSquare(getHouseCenter(index), HOUSE_SIZE_M), {id: 100 + index, roof: 'zinc'}),
  );
}

/** Saves a complete record, unless `content` overrides its attributes. */
export function saveBuilding(context, projectId: string, coordinate: Coordinate, content = {}) {
  return saveRecord(context, {
    projectId,
    recordId: createId(),
    location: {...coordinate, locationSource: 'crosshair', deviceAccuracyM: null},
    content: {...EMPTY_CONTENT, attributes: COMPLETE_ATTRIBUTES, ...content},
    photos: [],
  });
}

/** Returns the undeleted records in sequence order. */
export async function listBuildings({database}, projectId: string) {
  const records = await listStoredRecords(database, projectId);
  return records
    .filter(record => record.deletedAt === null)
    .sort((first, second) => first.sequenceNumber - second.sequenceNumber);
}
