import {clampTransform, FITTED_TRANSFORM, scaleTransform} from './zoomTransform';

const FRAME = {width: 400, height: 800};
const IMAGE = {width: 2000, height: 1500};
const FRAME_CENTER = {x: 200, y: 400};

test('scaling keeps the image still at the focus', () => {
  const focus = {x: 300, y: 350};

  const doubled = scaleTransform(FITTED_TRANSFORM, 2, focus, FRAME);

  expect(scaleTransform(doubled, 2, focus, FRAME)).toEqual({scale: 4, x: -300, y: 150});
});

test.each([
  [0.5, 1],
  [100, 8],
])('a factor of %d gives a scale of %d', (factor, expectedScale) => {
  expect(scaleTransform(FITTED_TRANSFORM, factor, FRAME_CENTER, FRAME).scale).toBe(expectedScale);
});

test('the image cannot be dragged past its edges', () => {
  expect(clampTransform({scale: 4, x: 900, y: -900}, IMAGE, FRAME)).toEqual({
    scale: 4,
    x: 600,
    y: -200,
  });
});

test('the image stays centred on an axis where it does not overflow', () => {
  expect(clampTransform({scale: 2, x: 50, y: 50}, IMAGE, FRAME)).toEqual({scale: 2, x: 50, y: 0});
});
