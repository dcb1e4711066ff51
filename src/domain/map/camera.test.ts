import {getVisibleBounds, projectCoordinate, TILE_SIZE_DP} from '../geometry/webMercator';
import {isInBounds} from './bounds';
import {findRevealingCamera, getClusterCamera, getTargetCamera, hasCameraMoved} from './camera';

const SIZE = {width: 400, height: 600};
const CAMERA = {center: {lat: 45, lon: 9}, zoom: 19};
const HEIGHTS = {mapHeight: 600, cardHeight: 320};

test('a bounds target is wholly visible', () => {
  const visibleBounds = getVisibleBounds(getTargetCamera({bounds: [9, 45, 9.3, 45.1]}, SIZE), SIZE);

  expect(isInBounds({lat: 45, lon: 9}, visibleBounds)).toBe(true);
  expect(isInBounds({lat: 45.1, lon: 9.3}, visibleBounds)).toBe(true);
});

test('the bounds of a single point give street zoom', () => {
  expect(getTargetCamera({bounds: [9, 45, 9, 45]}, SIZE).zoom).toBe(19);
});

test('a tap on a cluster always zooms in', () => {
  expect(getClusterCamera([9, 45, 9.00002, 45], 19.5, SIZE).zoom).toBe(20.5);
});

test('a covered coordinate moves above the card', () => {
  const coordinate = {lat: 44.9996, lon: 9.0003};

  const {center, zoom} = findRevealingCamera(CAMERA, coordinate, HEIGHTS);

  const offsetY = projectCoordinate(coordinate, zoom).y - projectCoordinate(center, zoom).y;
  expect(300 + offsetY * TILE_SIZE_DP).toBeCloseTo(184);
});

test('a coordinate above the card leaves the camera', () => {
  expect(findRevealingCamera(CAMERA, {lat: 45.0004, lon: 9}, HEIGHTS)).toBeNull();
});

test.each([
  [{center: {lat: 45.0000002, lon: 9}, zoom: 19.000001}, false],
  [{center: {lat: 45.00001, lon: 9}, zoom: 19}, true],
  [{...CAMERA, zoom: 18.5}, true],
])('hasCameraMoved to %j is %s', (camera, expectedResult) => {
  expect(hasCameraMoved(CAMERA, camera)).toBe(expectedResult);
});
