import type {IllustrationColor} from '@/theme/illustrationColors';

import {type Rect, repeatGrid, repeatPath, traceRect} from './paths';
import {drawBox, drawDetail, drawHatch, drawLine, drawShape, type Figure, GROUND_Y} from './shapes';

/** A grid of windows, each centred in its cell of the rectangle. */
export function drawWindows(
  [x, y, width, height]: Rect,
  columnCount: number,
  rowCount: number,
  fill: IllustrationColor = 'glass',
): Figure {
  const [stepX, stepY] = [width / columnCount, height / rowCount];
  const pane = traceRect([x + stepX * 0.22, y + stepY * 0.24, stepX * 0.56, stepY * 0.52]);
  return drawDetail(repeatGrid(pane, [columnCount, stepX], [rowCount, stepY]), fill);
}

export function drawFacade(
  rect: Rect,
  fill: IllustrationColor,
  columnCount: number,
  rowCount: number,
): Figure {
  const [x, y, width, height] = rect;
  return [drawBox(rect, fill), drawWindows([x + 1, y, width - 2, height], columnCount, rowCount)];
}

export function drawDoor(
  centreX: number,
  width = 7,
  height = 11,
  fill: IllustrationColor = 'slate',
): Figure {
  return drawBox([centreX - width / 2, GROUND_Y - height, width, height], fill);
}

/** The gable end of a building: a wall under two roof slopes of the given rise. */
export function drawGableWall(
  [x, y, width, height]: Rect,
  rise: number,
  fill: IllustrationColor,
): Figure {
  const halfWidth = width / 2;
  const eaveDrop = (2 * rise) / halfWidth;
  return [
    drawShape(`M${x} ${y}l${halfWidth} ${-rise}l${halfWidth} ${rise}v${height}h${-width}z`, fill),
    drawLine(
      `M${x - 2} ${y + eaveDrop}l${halfWidth + 2} ${-rise - eaveDrop}l${halfWidth + 2} ${rise + eaveDrop}`,
      'ink',
      2.2,
    ),
  ];
}

/** A hipped roof in elevation that fills the rectangle. */
export function drawHippedRoof(
  [x, y, width, height]: Rect,
  fill: IllustrationColor = 'brickDark',
): Figure {
  const run = height * 0.8;
  return drawShape(
    `M${x} ${y + height}l${run} ${-height}h${width - 2 * run}l${run} ${height}z`,
    fill,
  );
}

/** A glazed ground storey under an awning of `stripeCount` stripes, an odd number. */
export function drawShopfront(x: number, width: number, stripeCount: number, height = 18): Figure {
  const top = GROUND_Y - height;
  const stripeWidth = (width + 2) / stripeCount;
  const stripe = `M${x - 1} ${top}h${stripeWidth}v4.5a${stripeWidth / 2} 2.2 0 0 1 ${-stripeWidth} 0z`;
  return [
    drawBox([x, top, width, height], 'glass'),
    drawLine(`M${x + width - 7} ${top}v${height}m0-3H${x}`),
    drawDetail(repeatPath(stripe, stripeCount, stripeWidth), 'white'),
    drawDetail(repeatPath(stripe, Math.ceil(stripeCount / 2), 2 * stripeWidth), 'accent'),
  ];
}

export function drawRollerDoor(x: number, width: number, height: number): Figure {
  const top = GROUND_Y - height;
  const slats = repeatPath(`M${x} ${top + 2.5}h${width}`, Math.ceil(height / 2.5) - 1, 0, 2.5);
  return [drawBox([x, top, width, height], 'concreteLight'), drawHatch(slats)];
}

/** A workshop with a sawtooth roof above `rect` and a chimney at its right end. */
export function drawFactory([x, y, width, height]: Rect, toothCount: number): Figure {
  const teeth = `v-7l${width / toothCount} 7`.repeat(toothCount);
  return [
    drawBox([x + width - 6, y - 16, 4.5, 17], 'brickDark'),
    drawShape(`M${x} ${y}${teeth}v${height}h${-width}z`, 'steel'),
    drawWindows([x + 1, y, width - 2, Math.min(height, 11)], toothCount, 1, 'white'),
  ];
}

export function drawFlag(x: number, topY: number, poleHeight: number): Figure {
  return [
    drawShape(`M${x} ${topY}q3-1.5 5.5 0t5.5 0v6.5q-3 1.5-5.5 0t-5.5 0z`, 'navy'),
    drawLine(`M${x} ${topY}v${poleHeight}`),
  ];
}

/** Storeys of equal height divided by floor lines, with a row of windows in each. */
export function drawStoreys(
  rect: Rect,
  storeyCount: number,
  fill: IllustrationColor = 'plaster',
): Figure {
  const [x, y, width, height] = rect;
  const storeyHeight = height / storeyCount;
  return [
    drawShape(
      repeatPath(traceRect([x, y, width, storeyHeight]), storeyCount, 0, storeyHeight),
      fill,
    ),
    drawWindows([x + 1, y, width - 2, height], Math.round(width / 10), storeyCount),
  ];
}
