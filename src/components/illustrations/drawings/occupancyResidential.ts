import {drawDoor, drawGableWall, drawHippedRoof, drawWindows} from '../kit/facades';
import {drawGround, markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawBox,
  drawDetail,
  drawFill,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
  type Figure,
  repeatFigure,
} from '../kit/shapes';

/** A block with one window for each dwelling, above an entrance storey. */
function drawApartments(
  width: number,
  height: number,
  columnCount: number,
  rowCount: number,
): Figure {
  const [x, y] = [32 - width / 2, 56 - height];
  return [
    drawBox([x, y, width, height], 'plaster'),
    drawWindows([x + 1, y + 1, width - 2, height - 9], columnCount, rowCount),
    drawLine(`M${x - 1} ${y}h${width + 2}`, 'ink', 2.2),
    drawDoor(32, 7, 8, 'accent'),
    drawGround(),
  ];
}

export const residentialDrawings: DrawingMap = {
  // One house with one door.
  RES1: () => [
    drawBox([40, 14, 5, 12], 'brickDark'),
    drawGableWall([12, 32, 40, 24], 18, 'plaster'),
    drawDetail(repeatPath(traceRect([16.5, 38, 7, 8]), 2, 24), 'glass'),
    drawDoor(32, 9, 18, 'accent'),
    drawGround(),
  ],
  // A block with an undetermined number of dwellings.
  RES2: () => markUnknown(drawApartments(40, 42, 3, 3)),
  // Two mirrored dwellings with a party wall.
  RES2A: () => [
    drawGableWall([6, 29, 26, 27], 12, 'plaster'),
    drawGableWall([32, 29, 26, 27], 12, 'brickLight'),
    drawWindows([6, 28, 52, 12], 4, 1),
    repeatFigure(drawDoor(19, 8, 13, 'accent'), 2, 26),
    drawGround(),
  ],
  // Four dwellings.
  RES2B: () => [drawHippedRoof([14, 16, 36, 8]), drawApartments(30, 32, 2, 2)],
  // Nine dwellings.
  RES2C: () => drawApartments(34, 37, 3, 3),
  // Sixteen dwellings.
  RES2D: () => drawApartments(40, 43, 4, 4),
  // Thirty dwellings.
  RES2E: () => drawApartments(48, 48, 6, 5),
  // Sixty-three dwellings.
  RES2F: () => drawApartments(56, 53, 9, 7),
  // A hotel with a bed on its sign.
  RES3: () => [
    drawApartments(42, 30, 4, 2),
    drawBox([17, 6, 30, 18], 'accent'),
    drawLine('M21 10v11m0-3h22v3', 'white', 1.8),
    drawFill(`${traceEllipse(26, 14, 2.2)}M30 12h10q4 0 4 4.5h-14z`, 'white'),
  ],
  // A dormitory with rows of bunk beds.
  RES4: () => [
    drawBox([5, 21, 54, 35], 'plaster'),
    drawHippedRoof([2, 10, 60, 11], 'slate'),
    drawFill(
      repeatGrid(`${traceEllipse(14, 33, 2.2)}M17.5 31h8q3 0 3 4.5h-11z`, [2, 25], [2, 14]),
      'accent',
    ),
    drawLine(repeatPath('M10 27v29m19 0v-29M10 36.5h19M10 50.5h19', 2, 25), 'ink', 1.6),
    drawGround(),
  ],
  // A long cabin on wheels with a tow bar.
  RES5: () => [
    drawShape('M4 49v-23q0-4 4-4h42q4 0 4 4v23z', 'white'),
    drawFill(traceRect([4.5, 39, 49, 4]), 'steel'),
    drawWindows([6, 24, 32, 14], 2, 1),
    drawBox([41, 28, 8, 21], 'accent'),
    drawLine('M54 48h7m-2 0v8', 'ink', 1.6),
    drawShape(
      repeatPath(traceEllipse(18, 51, 4.5) + traceEllipse(18, 51, 1.6), 2, 10.5),
      'slateDark',
    ),
    drawGround(),
  ],
  // Shacks patched together from sheets and boards.
  RES6: () => [
    drawShape('M33 56v-36l24 4l1 32z', 'wood'),
    drawHatch(repeatPath('M33 29l24 1', 5, 0, 5.5), 'woodDark'),
    drawShape('M6 56l1-23l29-4v27z', 'steelLight'),
    drawHatch(repeatPath('M10 33v23', 8, 3.3), 'steelDark'),
    drawShape('M7 46l9-1l1 11h-11zM45 43l12 1v9l-13-1z', 'brickDark'),
    drawBox([42, 29, 8, 7], 'slateDark'),
    drawMember('M4 33l33-5M31 19l29 5', 'slateLight', 2.4),
    drawDetail('M12 30l1-4l5-1l2 4zM44 19.5l2-3.5l4 1v3.5z', 'stone'),
    drawDoor(26, 8, 17, 'accent'),
    drawGround(),
  ],
};
