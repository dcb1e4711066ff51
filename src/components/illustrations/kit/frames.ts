import {drawGround} from './marks';
import {type Rect, repeatPath} from './paths';
import {drawLine, type Figure} from './shapes';

/** Bounds of the two-bay, two-storey elevation that the lateral systems share. */
export const FRAME_RECT: Rect = [10, 12, 44, 44];

/** Centre lines of the columns and beams of a frame. */
export function traceFrame(
  [x, y, width, height]: Rect,
  bayCount: number,
  storeyCount: number,
): string {
  return (
    repeatPath(`M${x} ${y}v${height}`, bayCount + 1, width / bayCount) +
    repeatPath(`M${x} ${y}h${width}`, storeyCount, 0, height / storeyCount)
  );
}

export function drawFrame(rect = FRAME_RECT, bayCount = 2, storeyCount = 2): Figure {
  return [drawLine(traceFrame(rect, bayCount, storeyCount), 'ink', 2.4), drawGround(56.7)];
}
