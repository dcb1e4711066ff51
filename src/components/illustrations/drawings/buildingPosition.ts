import {markUnknown} from '../kit/marks';
import {type Rect, traceEllipse, traceRect} from '../kit/paths';
import {drawRoofPlan, drawStreet} from '../kit/plans';
import {
  drawDashes,
  drawFill,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';

const LEFT_NEIGHBOUR: Rect = [6, 21, 17, 26];
const RIGHT_NEIGHBOUR: Rect = [41, 21, 17, 26];
const REAR_NEIGHBOUR: Rect = [17, 3, 30, 15];

/** The surveyed building in red, seen from above with the buildings that touch it. */
function drawPosition(neighbours: Rect[]): Figure {
  return [
    drawStreet(),
    neighbours.map(rect => drawRoofPlan(rect, 'concrete')),
    drawRoofPlan([23, 18, 18, 29], 'accentMedium'),
  ];
}

export const buildingPositionDrawings: DrawingMap = {
  // One building picked out of a block with streets all round.
  building_position_within_a_block: () => [
    drawLine('M5 7h54M5 57h54M7 5v54M57 5v54', 'slate', 6),
    drawDashes('M11 7h42M11 57h42M7 11v42M57 11v42', 'white', 0.8),
    drawFill(traceRect([13, 13, 38, 38]), 'bamboo'),
    drawRoofPlan([13, 13, 26, 12], 'concrete'),
    drawRoofPlan([39, 13, 12, 38], 'concrete'),
    drawRoofPlan([13, 25, 12, 26], 'concrete'),
    drawRoofPlan([25, 33, 14, 18], 'accentMedium'),
  ],
  // Neighbours that may or may not exist.
  BP99: () =>
    markUnknown([
      drawDashes(traceRect(LEFT_NEIGHBOUR) + traceRect(RIGHT_NEIGHBOUR), 'muted'),
      drawPosition([]),
    ]),
  // Open ground on every side.
  BPD: () => [
    drawPosition([]),
    drawShape(
      traceEllipse(10, 35, 5) + traceEllipse(54, 32, 5) + traceEllipse(29, 9, 5),
      'foliage',
    ),
  ],
  // One shared side.
  BP1: () => drawPosition([LEFT_NEIGHBOUR]),
  // Two shared sides.
  BP2: () => drawPosition([LEFT_NEIGHBOUR, RIGHT_NEIGHBOUR]),
  // Three shared sides.
  BP3: () => drawPosition([LEFT_NEIGHBOUR, RIGHT_NEIGHBOUR, REAR_NEIGHBOUR]),
};
