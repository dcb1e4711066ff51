import {type Rect, traceEllipse, traceScatter} from './paths';
import {drawBox, drawHatch, drawLine, drawMember, drawShape, type Figure} from './shapes';
import {drawBlock, drawPrism} from './solids';
import {drawAggregate} from './walls';

/** Samples of materials that several fields draw. */

export const SPECIMEN_WALL_RECT: Rect = [6, 14, 52, 42];

/** A stub of concrete column. Its top face spans x = 12 to 52 and y = 22 to 32. */
export function drawConcreteColumn(): Figure {
  return [drawBlock([12, 32, 27, 27], [13, -10], 'concrete'), drawAggregate([12, 32, 27, 27], 7)];
}

/** A thick, battered earth wall seen from its cut end. */
export function drawEarthWall(): Figure {
  return [
    drawPrism('5,22 45,22 48,57 3,57', [12, -8], 'earth'),
    drawHatch(traceScatter([7, 26, 34, 28], 16, 'l2.4-.8'), 'earthDark'),
  ];
}

/** The end of a log with one growth ring. */
export function drawLogEnd(x: number, y: number, radius: number): Figure {
  return [
    drawShape(traceEllipse(x, y, radius), 'woodLight'),
    drawHatch(`${traceEllipse(x, y, radius * 0.55)}M${x} ${y}h.3`, 'woodDark'),
  ];
}

/** A bricklayer's trowel whose tip is at the given point. */
export function drawTrowel(x: number, y: number): Figure {
  return [
    drawShape(`M${x} ${y}l17-11l7 8z`, 'steelLight'),
    drawLine(`M${x + 19} ${y - 6}l3-6l4-1.5`, 'ink', 1.6),
    drawMember(`M${x + 27} ${y - 14}l8-3`, 'accent', 3.6),
  ];
}

export function drawCraneHook(x: number, y: number): Figure {
  return [
    drawLine(`M${x} ${y - 12}v6a3.2 3.2 0 1 1-3.2 3.2`, 'ink', 1.6),
    drawBox([x - 2.5, y - 13, 5, 5], 'yellow'),
  ];
}
