import type {IllustrationColor} from '@/theme/illustrationColors';

import {type Rect, repeatPath, traceRect} from './paths';
import {drawBox, drawFill, drawHatch, drawLine, type Figure} from './shapes';

/** A building outline seen from above. A second subpath is an opening in the plan. */
export function drawPlan(path: string): Figure {
  return {path, fill: 'concrete', stroke: 'ink', strokeWidth: 2};
}

/** A street along the bottom edge of a plan view. */
export function drawStreet(): Figure {
  return [
    drawFill(traceRect([2, 50, 60, 11]), 'slate'),
    drawLine(repeatPath('M6 55.5h7', 4, 15), 'white', 1.3),
  ];
}

/** A hipped roof seen from above, with its ridge along the longer side of the rectangle. */
export function drawRoofPlan(rect: Rect, fill: IllustrationColor): Figure {
  const [x, y, width, height] = rect;
  const run = Math.min(width, height) / 2;
  const hips = `M${x} ${y}l${run} ${run}M${x + width} ${y}l${-run} ${run}M${x} ${y + height}l${run} ${-run}M${x + width} ${y + height}l${-run} ${-run}`;
  const ridge = `M${x + run} ${y + run}L${x + width - run} ${y + height - run}`;
  return [drawBox(rect, fill), drawHatch(hips + ridge)];
}
