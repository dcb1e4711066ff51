import type {IllustrationColor} from '@/theme/illustrationColors';

import {formatPoint, type Rect, repeatPath, traceRect, traceScatter, traceSeries} from './paths';
import {drawBox, drawDetail, drawFill, drawHatch, drawLine, drawShape, type Figure} from './shapes';
import type {Material} from './solids';

const STONE_VERTEX_COUNT = 7;
const VOUSSOIR_COUNT = 11;

/** The joints of a running bond whose units are about twice as long as `courseHeight`. */
export function traceBond([x, y, width, height]: Rect, courseHeight: number): string {
  const courseCount = Math.round(height / courseHeight);
  const unitCount = Math.round(width / (2 * courseHeight));
  const [stepX, stepY] = [width / unitCount, height / courseCount];
  const headJoints = traceSeries(courseCount, courseIndex => {
    const stagger = courseIndex % 2;
    const start = formatPoint(x + stepX * (1 - stagger / 2), y + courseIndex * stepY);
    return repeatPath(`M${start}v${stepY}`, unitCount - 1 + stagger, stepX);
  });
  return repeatPath(`M${x} ${y + stepY}h${width}`, courseCount - 1, 0, stepY) + headJoints;
}

export function drawMasonry(rect: Rect, material: Material = 'brick', courseHeight = 5): Figure {
  return [
    drawFill(traceRect(rect), material),
    drawHatch(traceBond(rect, courseHeight), `${material}Dark`),
    drawLine(traceRect(rect)),
  ];
}

/** A repeatable pseudo-random value from -1 to 1. */
function getJitter(seed: number): number {
  return Math.sin(seed * seed * 12.9898 + seed);
}

function traceStone([x, y, width, height]: Rect, seed: number): string {
  const outline = traceSeries(STONE_VERTEX_COUNT, index => {
    const angle =
      ((index + 0.25 * getJitter(seed + index)) / STONE_VERTEX_COUNT) * 2 * Math.PI + seed;
    // An oversized ellipse clamped to the cell gives a stone flat beds and blunt corners.
    const fractionX = Math.max(0.04, Math.min(0.96, 0.5 + 0.56 * Math.cos(angle)));
    const fractionY = Math.max(0.04, Math.min(0.96, 0.5 + 0.56 * Math.sin(angle)));
    return (index === 0 ? 'M' : 'L') + formatPoint(x + fractionX * width, y + fractionY * height);
  });
  return `${outline}z`;
}

/** Irregular stones of varied length in rough courses. */
export function traceRubble(
  [x, y, width, height]: Rect,
  columnCount: number,
  rowCount: number,
): string {
  const rowHeight = height / rowCount;
  return traceSeries(rowCount, rowIndex => {
    const stoneCount = columnCount + (rowIndex % 2);
    const getJointX = (index: number): number => {
      const jitter = index % stoneCount === 0 ? 0 : 0.22 * getJitter(index + 5 * rowIndex);
      return x + ((index + jitter) * width) / stoneCount;
    };
    return traceSeries(stoneCount, index => {
      const [left, right] = [getJointX(index), getJointX(index + 1)];
      return traceStone(
        [left, y + rowIndex * rowHeight, right - left, rowHeight],
        index + 9 * rowIndex,
      );
    });
  });
}

export function drawRubble(rect: Rect, columnCount: number, rowCount: number): Figure {
  return [
    drawBox(rect, 'stoneDark'),
    drawDetail(traceRubble(rect, columnCount, rowCount), 'stone'),
  ];
}

export function drawSpeckles(
  rect: Rect,
  count: number,
  color: IllustrationColor,
  diameter = 1.1,
): Figure {
  return drawLine(traceScatter(rect, count), color, diameter);
}

/** The drafting hatch for concrete: triangles of gravel among dots of sand. */
export function drawAggregate([x, y, width, height]: Rect, count: number): Figure {
  const motif = 'l2.4 .4l-1.4-2.3zm4 2h.3';
  return drawHatch(
    traceScatter([x + 1.5, y + 3.5, width - 7, height - 7], count, motif),
    'slateDark',
  );
}

/** The end of a semicircular vault: a ring of voussoirs around a dark opening. */
export function drawVaultRing(
  centreX: number,
  springingY: number,
  radius: number,
  material: Material,
): Figure {
  const traceArch = (archRadius: number): string =>
    `M${centreX - archRadius} ${springingY}a${archRadius} ${archRadius} 0 0 1 ${2 * archRadius} 0z`;
  const joints = traceSeries(VOUSSOIR_COUNT, index => {
    const angle = (index * Math.PI) / VOUSSOIR_COUNT;
    return `M${centreX} ${springingY}l${formatPoint(radius * Math.cos(angle), -radius * Math.sin(angle))}`;
  });
  return [
    drawShape(traceArch(radius), material),
    drawHatch(joints),
    drawShape(traceArch(radius - 6.5), 'slate'),
  ];
}
