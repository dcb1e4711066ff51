import {drawWindows} from '../kit/facades';
import {drawArrow, drawDoubleArrow, markUnknown} from '../kit/marks';
import {repeatGrid, traceRect} from '../kit/paths';
import {drawStreet} from '../kit/plans';
import {
  drawAccent,
  drawBox,
  drawFill,
  type DrawingMap,
  type Figure,
  transformFigure,
} from '../kit/shapes';
import {drawBlock} from '../kit/solids';

function drawBuildingOnStreet(): Figure {
  return [drawStreet(), drawBox([9, 7, 46, 38], 'concreteLight')];
}

function drawColumnGrid(): Figure {
  return [
    drawBox([19, 9, 40, 34], 'concreteLight'),
    drawFill(repeatGrid(traceRect([21, 11, 3, 3]), [4, 11], [3, 13.5]), 'ink'),
  ];
}

export const directionDrawings: DrawingMap = {
  // Both axes of a plan, related to the street.
  description_of_the_direction: () => [
    drawBuildingOnStreet(),
    drawArrow([18, 37], [48, 37]),
    drawArrow([18, 37], [18, 13]),
  ],
  // Two horizontal loads at right angles on a building.
  direction: () => [
    drawBlock([22, 16, 25, 28], [13, -10], 'concrete'),
    drawWindows([23, 17, 23, 26], 2, 3),
    drawArrow([2, 31], [19, 31]),
    drawArrow([16, 60], [33, 47]),
  ],
  // The two principal axes of a rotated plan.
  direction_of_the_building: () =>
    transformFigure('rotate(-22 32 32)', [
      drawBox([12, 19, 40, 26], 'concreteLight'),
      drawDoubleArrow([3, 32], [61, 32]),
      drawDoubleArrow([32, 8], [32, 56]),
    ]),
  // The first axis of a plan.
  DX: () => [
    drawColumnGrid(),
    drawArrow([9, 53], [9, 9], 'concreteDark'),
    drawArrow([9, 53], [59, 53]),
    drawAccent('M9 53h45', 3),
  ],
  // The second axis of a plan.
  DY: () => [
    drawColumnGrid(),
    drawArrow([9, 53], [59, 53], 'concreteDark'),
    drawArrow([9, 53], [9, 9]),
    drawAccent('M9 53v-39', 3),
  ],
  // Axes whose relation to the street is not recorded.
  D99: () =>
    markUnknown([
      drawBuildingOnStreet(),
      drawDoubleArrow([16, 26], [48, 26], 'muted'),
      drawDoubleArrow([32, 12], [32, 40], 'muted'),
    ]),
  // An axis along the street.
  PF: () => [drawBuildingOnStreet(), drawDoubleArrow([14, 26], [50, 26])],
  // An axis across the street.
  OF: () => [drawBuildingOnStreet(), drawDoubleArrow([32, 11], [32, 41])],
};
