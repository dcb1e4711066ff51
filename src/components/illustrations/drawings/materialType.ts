import {traceFrame} from '../kit/frames';
import {drawGround, markOther, markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDashes,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
} from '../kit/shapes';
import {drawBlock} from '../kit/solids';
import {drawConcreteColumn, drawEarthWall, drawLogEnd, SPECIMEN_WALL_RECT} from '../kit/specimens';
import {drawAggregate, drawMasonry} from '../kit/walls';

const COLUMN_BARS = 'M19 30v-18M37 30v-18M27 24v-19M45 24v-19';

export const materialTypeDrawings: DrawingMap = {
  // A rendered wall that hides its material.
  MAT99: () => markUnknown(drawBlock([6, 20, 42, 37], [9, -7], 'plaster')),
  // A concrete column that may or may not hold bars.
  C99: () => markUnknown([drawConcreteColumn(), drawDashes(COLUMN_BARS, 'muted', 1.8)]),
  // Plain concrete split by a crack that no bar crosses.
  CU: () => [
    drawBlock([12, 16, 27, 43], [13, -10], 'concrete'),
    drawAggregate([12, 16, 27, 43], 11),
    drawAccent('M12 41l6-4l4 3l6-5l5 2l6-3l5-7l3 1l5-6', 1.8),
  ],
  // A cage of bars and ties projecting from a column.
  CR: () => [
    drawConcreteColumn(),
    drawAccent(repeatPath('M19 16h18l8-6h-18z', 2, 0, 8), 1),
    drawAccent(COLUMN_BARS, 2.2),
  ],
  // A steel I-section encased in a reinforced concrete member.
  SRC: () => [
    drawBlock([6, 19, 39, 39], [14, -12], 'concrete'),
    drawShape('M15 27h21v5h-8v13h8v5h-21v-5h8v-13h-8z', 'accent'),
    drawHatch(traceRect([9.5, 22.5, 32, 32])),
    drawLine(repeatGrid('M11 24h.1', [2, 29], [2, 29]), 'ink', 3),
  ],
  // A skeleton of slender steel members behind their I-section.
  S: () => [
    drawMember(`${traceFrame([6, 8, 40, 47], 2, 3)}M7 54l18-14l-18-16l18-15`, 'steelLight', 2.4),
    drawGround(56.5),
    drawShape(traceEllipse(45, 43, 17), 'white'),
    drawShape('M36 32h18v4h-7v14h7v4h-18v-4h7v-14h-7z', 'steelDark'),
  ],
  // A dark iron pipe and a light aluminium box section.
  ME: () => [
    drawShape('M8.2 35.2l22-22a11 11 0 0 1 15.6 15.6l-22 22z', 'slateDark'),
    drawShape(traceEllipse(16, 43, 11), 'slateLight'),
    drawShape(traceEllipse(16, 43, 7), 'ink'),
    drawShape('M30 41l15-15h16v16l-15 15z', 'concreteLight'),
    drawLine('M46 41l15-15'),
    drawBox([30, 41, 16, 16], 'white'),
    drawBox([33, 44, 10, 10], 'concreteDark'),
  ],
  // A brick wall that may or may not hold bars.
  M99: () =>
    markUnknown([
      drawMasonry(SPECIMEN_WALL_RECT, 'brick', 6),
      drawDashes(repeatPath('M15 6v50', 3, 17), 'slateDark', 1.6),
    ]),
  // A wall of bricks and mortar alone, with a stepped crack.
  MUR: () => [
    drawMasonry(SPECIMEN_WALL_RECT, 'brick', 6),
    drawAccent(`M45 14${'v6h-6.5'.repeat(5)}v6`, 1.8),
    drawGround(),
  ],
  // Slender tie-columns cast against toothed brickwork, joined by a tie-beam.
  MCF: () => [
    drawMasonry([6, 16, 52, 40]),
    drawShape(
      `M5 11h54v45h-8v-5h4v-5${'h-4v-5h4v-5'.repeat(3)}H9${'v5h4v5h-4'.repeat(4)}H5z`,
      'concrete',
      'accent',
    ),
    drawAccent('M6 11v-6m2.5 6v-6M55.5 11v-6m2.5 6v-6', 1.1),
    drawGround(),
  ],
  // Vertical and horizontal bars inside a masonry wall.
  MR: () => [
    drawMasonry(SPECIMEN_WALL_RECT, 'brick', 6),
    drawAccent(repeatPath('M15 6v50', 3, 17) + repeatPath('M6 26h52', 2, 0, 18)),
    drawGround(),
  ],
  // An earth wall that may or may not hold canes.
  E99: () =>
    markUnknown([drawEarthWall(), drawDashes(repeatPath('M14 22v35', 3, 12), 'slateDark', 1.6)]),
  // A plain earth wall with a vertical crack.
  EU: () => [drawEarthWall(), drawAccent('M36 14l-4 5l-6 3l3 7l-5 6l3 6l-2 7', 1.8)],
  // An earth wall with a grid of canes.
  ER: () => [
    drawEarthWall(),
    drawAccent(`${repeatPath('M14 8v49', 3, 12)}M5 33h41l12-8M4 46h43l12-8`),
  ],
  // A log and a sawn beam.
  W: () => [
    drawShape('M7.2 35.2l22-22a11 11 0 0 1 15.6 15.6l-22 22z', 'woodDark'),
    drawLogEnd(15, 43, 11),
    drawBlock([30, 39, 14, 18], [17, -17], 'wood'),
    drawHatch(
      'M30 51a6 6 0 0 1 6 6M30 46a11 11 0 0 1 11 11M32 41q9 2 12 10M38 36l10-10M44 34l9-9',
      'woodDark',
    ),
  ],
  // A wall of stacked tyres.
  MATO: () =>
    markOther([
      drawShape(
        repeatGrid('M8 47h12q3 0 3 4.5t-3 4.5h-12q-3 0-3-4.5t3-4.5z', [3, 18], [2, -18]) +
          repeatGrid('M17 38h12q3 0 3 4.5t-3 4.5h-12q-3 0-3-4.5t3-4.5z', [2, 18], [2, -18]),
        'slate',
      ),
      drawHatch(
        repeatGrid('M8 49l2 2.5l-2 2.5', [11, 4.5], [2, -18]) +
          repeatGrid('M17 40l2 2.5l-2 2.5', [7, 4.5], [2, -18]),
      ),
      drawGround(),
    ]),
};
