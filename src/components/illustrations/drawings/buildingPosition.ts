import {markUnknown} from '../kit/marks';
import {type Rect, repeatGrid, traceEllipse, traceRect} from '../kit/paths';
import {drawRoofPlan, drawStreet} from '../kit/plans';
import {
  drawBox,
  drawDashes,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';

const LEFT_NEIGHBOUR: Rect = [3, 26, 19, 19];
const RIGHT_NEIGHBOUR: Rect = [42, 26, 19, 19];
const REAR_NEIGHBOUR: Rect = [22, 6, 20, 19];

/** The surveyed building in red, seen from above with the buildings that touch it. */
function drawPosition(neighbours: Rect[]): Figure {
  return [
    drawStreet(),
    neighbours.map(rect => drawRoofPlan(rect, 'concrete')),
    drawRoofPlan([22, 25, 20, 20], 'accentMedium'),
  ];
}

export const buildingPositionDrawings: DrawingMap = {
  // One building picked out of a block with streets all round.
  building_position_within_a_block: () => [
    drawLine(traceRect([5.5, 5.5, 53, 53]), 'slate', 7),
    drawDashes(traceRect([5.5, 5.5, 53, 53]), 'white', 0.8),
    drawShape(repeatGrid(traceRect([12.5, 12.5, 13, 13]), [3, 13], [3, 13]), 'concrete'),
    drawBox([25.5, 25.5, 13, 13], 'bamboo'),
    drawBox([25.5, 38.5, 13, 13], 'accentMedium'),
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
      traceEllipse(10, 35, 5) + traceEllipse(54, 32, 5) + traceEllipse(29, 13, 5),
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
