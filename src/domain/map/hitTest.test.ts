import {
  buildSquare,
  buildSquareRing,
  offsetCoordinate,
  ORIGIN,
  toPosition,
} from '../../../tests/support/map/mapFixtures';
import {resolveMapPress} from './hitTest';

const buildPart = (geometry, role = 'footprints') => ({geometry, layer: {role}});
const offsetOrigin = (eastM, northM = 0) => offsetCoordinate(ORIGIN, {eastM, northM});

const ZONE = buildPart(buildSquare(ORIGIN, 400), 'zones');
const BLOCK = buildPart({
  type: 'Polygon',
  coordinates: [buildSquareRing(ORIGIN, 40), buildSquareRing(offsetOrigin(-10), 6)],
});
const KIOSK = buildPart(buildSquare(ORIGIN, 4));
const ROAD = buildPart({
  type: 'LineString',
  coordinates: [offsetOrigin(22, -90), offsetOrigin(22, 90)].map(toPosition),
});
const WELL = buildPart({type: 'Point', coordinates: toPosition(offsetOrigin(26, 50))});
const CLUSTER = {coordinate: offsetOrigin(-22)};
const CONTENT = {parts: [ZONE, BLOCK, KIOSK, ROAD, WELL], clusters: [CLUSTER]};

// At zoom 19, the tolerance of a tap is about 7 m.
test.each([
  ['the smallest of nested polygons', ORIGIN, KIOSK],
  ["the zone through a footprint's hole", offsetOrigin(-10), ZONE],
  ['a footprint beside a line', offsetOrigin(19), BLOCK],
  ["a footprint beside a neighbour's record", offsetOrigin(-19), BLOCK],
  ['a nearby line inside a zone', offsetOrigin(27), ROAD],
  ['a point beside a line', offsetOrigin(23, 50), WELL],
  ['the zone beyond the end of a line', offsetOrigin(22, 100), ZONE],
  ['nothing outside every feature', offsetOrigin(300), undefined],
])('selects %s', (_description, coordinate, expectedPart) => {
  expect(resolveMapPress(CONTENT, coordinate, 19).part).toBe(expectedPart);
});

test('a near miss of a record counts as a tap on it', () => {
  expect(resolveMapPress(CONTENT, offsetOrigin(-27), 19).cluster).toBe(CLUSTER);
});

test('the tolerance shrinks on the ground as the map zooms in', () => {
  expect(resolveMapPress(CONTENT, offsetOrigin(27), 21).part).toBe(ZONE);
});
