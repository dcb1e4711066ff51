import {normalizeGeometry} from './normalizeGeometry';

/** Parses positions written as in WKT: "x y, x y". */
const parsePositions = text => text.split(', ').map(position => position.split(' ').map(Number));

const RING = parsePositions('0 0, 4 0, 4 4, 0 0');
const HOLE = parsePositions('2 1, 3 1, 3 2, 2 1');
const COLLINEAR_RING = parsePositions('0 0, 1 1, 2 2, 0 0');

it.each([
  {type: 'MultiPoint', coordinates: RING},
  {type: 'MultiLineString', coordinates: [RING, HOLE]},
  {type: 'Polygon', coordinates: [RING, HOLE]},
  {type: 'MultiPolygon', coordinates: [[RING, HOLE], [RING]]},
  {
    type: 'GeometryCollection',
    geometries: [
      {type: 'Point', coordinates: [180.00000000000006, 90]},
      {type: 'LineString', coordinates: RING},
    ],
  },
])('keeps a valid $type', geometry => {
  expect(normalizeGeometry(geometry, null)).toEqual(geometry);
});

it.each([
  ['closes a ring', [RING.slice(0, -1)]],
  ['removes altitudes', [parsePositions('0 0 9, 4 0 9, 4 4 9, 0 0 7')]],
  ['drops holes without area', [RING, COLLINEAR_RING, []]],
])('%s', (_, coordinates) => {
  expect(normalizeGeometry({type: 'Polygon', coordinates}, null)).toEqual({
    type: 'Polygon',
    coordinates: [RING],
  });
});

it('drops the parts of a MultiPolygon that have no area', () => {
  const geometry = normalizeGeometry(
    {type: 'MultiPolygon', coordinates: [[], [COLLINEAR_RING], [RING]]},
    null,
  );
  expect(geometry).toEqual({type: 'MultiPolygon', coordinates: [[RING]]});
});

it.each([
  ['text for a number', {type: 'Point', coordinates: ['1', 2]}],
  ['a position with one value', {type: 'Point', coordinates: [1]}],
  ['an infinite value', {type: 'Point', coordinates: [Infinity, 0]}],
  ['a null in a hole', {type: 'Polygon', coordinates: [RING, [...HOLE, [null, 1]]]}],
  ['a missing level of nesting', {type: 'Polygon', coordinates: RING}],
  ['an outer ring without area', {type: 'Polygon', coordinates: [COLLINEAR_RING, HOLE]}],
  ['a line without length', {type: 'LineString', coordinates: parsePositions('1 1, 1 1')}],
  ['empty coordinates', {type: 'Polygon', coordinates: []}],
  ['an empty collection', {type: 'GeometryCollection', geometries: [null]}],
  ['an unknown type', {type: 'Circle', coordinates: [1, 2]}],
])('returns null for %s', (_, geometry) => {
  expect(normalizeGeometry(geometry, null)).toBeNull();
});
