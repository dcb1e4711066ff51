import type {IllustrationColor} from '@/theme/illustrationColors';

import {drawGround, markUnknown} from '../kit/marks';
import {repeatGrid, traceRect} from '../kit/paths';
import {
  drawBox,
  drawDetail,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {drawTrowel} from '../kit/specimens';
import {traceRubble} from '../kit/walls';

/** Three courses of units with exaggerated joints. The binder is drawn above them. */
function drawJoints(mortar: IllustrationColor): Figure {
  const units = `${repeatGrid(traceRect([5, 32, 25, 6.5]), [2, 29], [2, 21])}M5 42.5h10v6.5h-10zM19 42.5h26v6.5h-26zM49 42.5h10v6.5h-10z`;
  return [drawBox([5, 32, 54, 27.5], mortar), drawDetail(units, 'brick')];
}

function drawCementSack(x: number): Figure {
  return [
    drawShape(`M${x - 10} 5q10 2 20 0l-1 3q3 9 0 18l1 3q-10-2-20 0l1-3q-3-9 0-18z`, 'concreteDark'),
    drawBox([x - 10.3, 13, 20.6, 8], 'slateDark'),
  ];
}

function drawLimeBucket(x: number): Figure {
  return [
    drawShape(`M${x - 10} 15q2-6 6-6q4-6 8 0q4 0 6 6z`, 'white'),
    drawShape(`M${x - 11} 15h22l-3 14h-16z`, 'plaster'),
    drawLine(`M${x - 11} 15q11 15 22 0`),
  ];
}

export const masonryMortarDrawings: DrawingMap = {
  // Joints of an undetermined mortar.
  MO99: () => markUnknown([drawJoints('concreteLight'), drawTrowel(5, 27)]),
  // Stones stacked dry, with open gaps between them.
  MON: () => [
    drawShape(traceRubble([4, 34, 56, 22], 3, 2) + traceRubble([11, 13, 42, 21], 2, 2), 'stone'),
    drawGround(),
  ],
  // Brown joints, made from soil and water.
  MOM: () => [
    drawJoints('earthDark'),
    drawShape('M8 29c6-3 8-18 16-18s10 15 17 18z', 'earthDark'),
    drawShape('M49 7c3 6 6 9 6 13a6 6 0 0 1-12 0c0-4 3-7 6-13z', 'glass'),
  ],
  // White joints, made from lime putty.
  MOL: () => [drawJoints('white'), drawLimeBucket(32)],
  // Dark grey joints, made from bagged cement.
  MOC: () => [drawJoints('slate'), drawCementSack(32)],
  // Light grey joints, made from both cement and lime.
  MOCL: () => [drawJoints('concrete'), drawCementSack(18), drawLimeBucket(46)],
};
