import {findSmallestPolygonAt, getFootprintPoint} from './polygons';

const UNIT_DEGREES = 0.0001;

function buildPolygon(...corners: number[][]) {
  const ring = [...corners, corners[0]].map(corner => corner.map(value => value * UNIT_DEGREES));
  return {type: 'Polygon', coordinates: [ring]};
}

const buildSquare = (size: number) => buildPolygon([0, 0], [size, 0], [size, size], [0, size]);

test('the point of a convex footprint is its centroid', () => {
  expect(getFootprintPoint(buildSquare(2))).toEqual({lat: UNIT_DEGREES, lon: UNIT_DEGREES});
});

test('the point of an L-shaped footprint is on the building', () => {
  const geometry = buildPolygon([0, 0], [9, 0], [9, 1], [1, 1], [1, 9], [0, 9]);

  expect(findSmallestPolygonAt([{geometry}], getFootprintPoint(geometry))).not.toBeNull();
});

test('the smallest of two nested polygons is found', () => {
  const features = [{geometry: buildSquare(50)}, {geometry: buildSquare(2)}];

  expect(findSmallestPolygonAt(features, {lat: UNIT_DEGREES, lon: UNIT_DEGREES}).feature).toBe(
    features[1],
  );
});
