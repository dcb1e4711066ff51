import {drawDoor, drawFacade, drawGableWall, drawStoreys, drawWindows} from '../kit/facades';
import {drawSoil} from '../kit/ground';
import {
  drawApproximationMark,
  drawArrow,
  drawCheckMark,
  drawDimension,
  drawDoubleArrow,
  drawGround,
  markUnknown,
} from '../kit/marks';
import {repeatPath, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDashes,
  drawFill,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';

function drawStoreysAboveGround(storeyCount: number): Figure {
  return [drawSoil(56), drawStoreys([7, 56 - 12 * storeyCount, 31, 12 * storeyCount], storeyCount)];
}

function drawBasements(storeyCount: number): Figure {
  return [
    drawSoil(22),
    drawStoreys([7, 9, 31, 13], 1),
    drawShape(repeatPath(traceRect([7, 22, 31, 12]), storeyCount, 0, 12), 'accentLight'),
    drawLine(repeatPath(`M12 34${'v-3h4'.repeat(4)}`, storeyCount, 0, 12)),
  ];
}

/** An entrance on a plinth. The floor level is y = 36 and the grade is y = 54. */
function drawRaisedFloor(): Figure {
  return [
    drawSoil(54),
    drawBox([4, 6, 24, 30], 'plaster'),
    drawBox([12, 16, 10, 20], 'slate'),
    drawShape(`M4 36h24${'v4.5h4'.repeat(3)}v4.5H4z`, 'concrete'),
    drawAccent('M4 36h24', 2.4),
  ];
}

function drawSlope(): Figure {
  return drawShape('M3 58l58-30v30z', 'earthLight');
}

function drawHillsideHouse(): Figure {
  return [
    drawGableWall([22, 21, 20, 29], 9, 'plaster'),
    drawWindows([23, 21, 18, 12], 2, 1),
    drawSlope(),
  ];
}

/** A dimension from `baseY` that is certain up to `minimumY` and possible up to `maximumY`. */
function drawRange(baseY: number, minimumY: number, maximumY: number): Figure {
  return [
    drawLine(`M50 ${baseY}V${minimumY}`, 'muted'),
    drawAccent(`M44 ${minimumY}h12M44 ${maximumY}h12`, 1.8),
    drawDoubleArrow([50, Math.min(minimumY, maximumY) + 2], [50, Math.max(minimumY, maximumY) - 2]),
  ];
}

export const heightDrawings: DrawingMap = {
  // The storey at street level, highlighted.
  ground_floor: () => [
    drawSoil(56),
    drawStoreys([14, 10, 36, 30], 2),
    drawBox([14, 40, 36, 16], 'accentMedium'),
    drawDoor(32, 8, 11, 'white'),
  ],
  // The overall dimension of a tall building beside a low one.
  height: () => [
    drawFacade([4, 36, 18, 20], 'concreteLight', 2, 2),
    drawFacade([22, 6, 24, 50], 'plaster', 3, 5),
    drawGround(),
    drawAccent('M50 6h10', 1.8),
    drawDoubleArrow([55, 8], [55, 54]),
  ],
  // The distance between the grade and the floor of a house on piers.
  HF: () => [
    drawSoil(54),
    drawShape(repeatPath(traceRect([8, 36, 4, 18]), 3, 13), 'concrete'),
    drawGableWall([7, 18, 32, 18], 11, 'plaster'),
    drawWindows([9, 19, 28, 14], 2, 1),
    drawAccent('M6 36h51'),
    drawDoubleArrow([50, 38], [50, 52]),
  ],
  // Every storey, above and below the grade, with a mark beside each.
  number_of_storeys: () => [
    drawSoil(44),
    drawStoreys([10, 5, 31, 39], 3),
    drawBox([10, 44, 31, 13], 'concrete'),
    drawAccent(repeatPath('M50 11.5h.1', 4, 0, 13), 5.5),
  ],
  // The storeys above the grade, highlighted.
  H: () => [
    drawSoil(44),
    drawStoreys([10, 5, 31, 39], 3, 'accentLight'),
    drawBox([10, 44, 31, 13], 'concrete'),
    drawArrow([51, 41], [51, 6]),
  ],
  // The storeys below the grade, highlighted.
  HB: () => [drawBasements(3), drawArrow([50, 26], [50, 57])],
  // A building on a hillside, with the fall of the ground.
  slope_of_the_ground_general: () => [drawHillsideHouse(), drawArrow([56, 39], [28, 53.5])],
  // A building whose upper storeys are not counted.
  H99: () =>
    markUnknown([drawDashes('M7 32v-24h31v24M7 20h31', 'muted'), drawStoreysAboveGround(2)]),
  // A lowest and a highest possible roof level.
  HBET: () => [
    drawDashes('M7 32v-24h31v24M7 20h31', 'accent'),
    drawStoreysAboveGround(2),
    drawRange(56, 32, 8),
  ],
  // A scale with one tick for each floor.
  HEX: () => [
    drawStoreysAboveGround(4),
    drawAccent(`M45 8v48${repeatPath('M42 8h3', 5, 0, 12)}`, 1.8),
    drawCheckMark(55, 32),
  ],
  // An estimated count of storeys.
  HAPP: () => [
    drawStoreysAboveGround(4),
    drawDashes('M50 8v16m0 16v16', 'accent', 1.8),
    drawApproximationMark(50, 32),
  ],
  // Basements that may or may not exist.
  HB99: () =>
    markUnknown([
      drawSoil(22),
      drawStoreys([7, 9, 31, 13], 1),
      drawDashes('M7 22v24h31v-24M7 34h31', 'slate'),
    ]),
  // A shallowest and a deepest possible basement.
  HBBET: () => [
    drawBasements(1),
    drawDashes('M7 34v24h31v-24M7 46h31', 'accent'),
    drawRange(22, 34, 58),
  ],
  // A scale with one tick for each basement floor.
  HBEX: () => [
    drawBasements(3),
    drawAccent(`M45 22v36${repeatPath('M42 22h3', 4, 0, 12)}`, 1.8),
    drawCheckMark(54, 41),
  ],
  // An estimated count of basements.
  HBAPP: () => [
    drawBasements(3),
    drawDashes('M50 23v10m0 15v10', 'accent', 1.8),
    drawApproximationMark(50, 40),
  ],
  // A raised floor with no measurement.
  HF99: () => markUnknown([drawRaisedFloor(), drawDashes('M30 36h26M50 36v18', 'muted', 1.6)]),
  // A lowest and a highest possible floor level.
  HFBET: () => [drawRaisedFloor(), drawRange(54, 45, 27)],
  // A measured floor level.
  HFEX: () => [
    drawRaisedFloor(),
    drawHatch('M28 36h20'),
    drawDimension(50, 36, 54),
    drawCheckMark(50, 25),
  ],
  // An estimated floor level.
  HFAPP: () => [
    drawRaisedFloor(),
    drawDashes('M30 36h26M50 36v18', 'accent', 1.6),
    drawApproximationMark(50, 25),
  ],
  // A hillside with no measured angle.
  HD99: () => markUnknown(drawHillsideHouse()),
  // The angle between the ground and the horizontal.
  HD: () => [
    drawHillsideHouse(),
    drawFill('M3 58h36a36 36 0 0 0-4-16.5z', 'accentLight'),
    drawAccent('M61 28L3 58h58M39 58a36 36 0 0 0-4-16.5'),
  ],
};
