interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the offset of the image's centre from the frame's centre. */
export interface ZoomTransform {
  scale: number;
  x: number;
  y: number;
}

/** The whole image fits in the frame. */
export const FITTED_TRANSFORM: ZoomTransform = {scale: 1, x: 0, y: 0};

/** On a phone, a pixel of a stored photo is then about 1 dp. */
const MAX_SCALE = 8;

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Multiplies the scale by `factor`, and keeps the image still at `focus`, a point of the frame. */
export function scaleTransform(
  {scale, x, y}: ZoomTransform,
  factor: number,
  focus: {x: number; y: number},
  frame: Size,
): ZoomTransform {
  'worklet';
  const nextScale = clampValue(scale * factor, 1, MAX_SCALE);
  const focusX = focus.x - frame.width / 2;
  const focusY = focus.y - frame.height / 2;
  return {
    scale: nextScale,
    x: focusX + ((x - focusX) * nextScale) / scale,
    y: focusY + ((y - focusY) * nextScale) / scale,
  };
}

/** Limits the offset on each axis to the part of the image that overflows the frame. */
export function clampTransform(
  {scale, x, y}: ZoomTransform,
  image: Size,
  frame: Size,
): ZoomTransform {
  'worklet';
  const imageScale = scale * Math.min(frame.width / image.width, frame.height / image.height);
  const maxX = Math.max(0, (image.width * imageScale - frame.width) / 2);
  const maxY = Math.max(0, (image.height * imageScale - frame.height) / 2);
  return {scale, x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY)};
}
