import type {IllustrationColor} from '@/theme/illustrationColors';

import {formatPoint, repeatPath, traceEllipse} from './paths';
import {drawAccent, drawDetail, drawLine, drawShape, type Figure, GROUND_Y} from './shapes';

export type Point = readonly [x: number, y: number];

const ARROWHEAD_LENGTH = 4;
const ARROWHEAD_HALF_ANGLE = 0.5;

function traceArrow([startX, startY]: Point, [tipX, tipY]: Point): string {
  const angle = Math.atan2(tipY - startY, tipX - startX);
  const corners = [angle - ARROWHEAD_HALF_ANGLE, angle + ARROWHEAD_HALF_ANGLE].map(cornerAngle =>
    formatPoint(
      tipX - ARROWHEAD_LENGTH * Math.cos(cornerAngle),
      tipY - ARROWHEAD_LENGTH * Math.sin(cornerAngle),
    ),
  );
  return `M${startX} ${startY}L${tipX} ${tipY}M${tipX} ${tipY}L${corners.join('L')}z`;
}

export function drawArrow(start: Point, tip: Point, color: IllustrationColor = 'accent'): Figure {
  return {path: traceArrow(start, tip), fill: color, stroke: color, strokeWidth: 1.8};
}

export function drawDoubleArrow(
  start: Point,
  end: Point,
  color: IllustrationColor = 'accent',
): Figure {
  const path = traceArrow(start, end) + traceArrow(end, start);
  return {path, fill: color, stroke: color, strokeWidth: 1.8};
}

/** A vertical dimension line with a tick at each end. */
export function drawDimension(x: number, topY: number, bottomY: number): Figure {
  return drawAccent(`M${x - 3} ${topY}h6M${x} ${topY}V${bottomY}m-3 0h6`, 1.8);
}

export function drawGround(y = GROUND_Y): Figure {
  return drawLine(`M2 ${y}h60`, 'ink', 1.3);
}

/** A cross centred where a part is absent. */
export function drawCross(x: number, y: number): Figure {
  return drawAccent(`M${x - 3.5} ${y - 3.5}l7 7m0-7l-7 7`, 2.2);
}

export function drawCheckMark(x: number, y: number): Figure {
  return drawAccent(`M${x - 5} ${y}l3.5 4l7-9`, 2.6);
}

/** The two waves that mark an approximate value. */
export function drawApproximationMark(x: number, y: number): Figure {
  return drawAccent(repeatPath(`M${x - 6} ${y - 2.5}q3-4 6 0t6 0`, 2, 0, 5));
}

/** A magnifying glass of radius 13 around `content`. */
export function drawMagnifier(x: number, y: number, content: Figure): Figure {
  const lens = traceEllipse(x, y, 13);
  return [
    drawLine(`M${x + 10} ${y + 10}l7 7`, 'ink', 4),
    drawShape(lens, 'white'),
    content,
    drawAccent(lens, 2.4),
  ];
}

function drawBadge(symbol: Figure): Figure {
  return [drawShape(traceEllipse(53, 11, 9.5), 'ink', 'white'), symbol];
}

/** Adds the question mark badge of an "unknown" entry to its family's motif. */
export function markUnknown(motif: Figure): Figure {
  return [
    motif,
    drawBadge(drawLine('M49.8 8.4c0-4 6.4-4 6.4 0c0 2.3-3.2 2-3.2 4.4M53 16.4h.1', 'white', 2)),
  ];
}

/** Adds the ellipsis badge of an "other" entry to its family's motif. */
export function markOther(motif: Figure): Figure {
  return [motif, drawBadge(drawLine(repeatPath('M48.4 11h.1', 3, 4.5), 'white', 2.8))];
}

export function drawSun(x: number, y: number): Figure {
  const rays = `M${x - 8} ${y}h16M${x} ${y - 8}v16M${x - 5.7} ${y - 5.7}l11.4 11.4m0-11.4l-11.4 11.4`;
  return [drawLine(rays, 'yellow', 1.5), drawDetail(traceEllipse(x, y, 4.4), 'yellow')];
}
