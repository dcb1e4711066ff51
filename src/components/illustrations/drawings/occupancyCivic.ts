import {drawClock, drawPeople} from '../kit/emblems';
import {drawDoor, drawFacade, drawFlag, drawGableWall, drawHippedRoof} from '../kit/facades';
import {drawGround, markOther} from '../kit/marks';
import {repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDetail,
  drawFill,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawShape,
} from '../kit/shapes';

export const civicDrawings: DrawingMap = {
  // A domed sanctuary beside a church with a steeple.
  ASS1: () => [
    drawShape('M7 35c-4-12 8-13 11-19c3 6 15 7 11 19z', 'yellow'),
    drawBox([4, 35, 28, 21], 'plaster'),
    drawShape('M36 56v-15l6-5v-11h12v11l6 5v15z', 'stoneLight'),
    drawShape('M41 25l7-13l7 13z', 'slate'),
    drawShape(repeatPath('M14 56v-8q0-4 4-7q4 3 4 7v8z', 2, 30), 'accent'),
    drawDetail(traceEllipse(48, 32, 3), 'glass'),
    drawLine('M48 12v-9m-3 3h6M18 16v-3', 'ink', 1.5),
    drawFill('M22 10.5a4.3 4.3 0 1 1-5-5.5a3.9 3.9 0 0 0 5 5.5z', 'ink'),
    drawGround(),
  ],
  // A stadium bowl with floodlights.
  ASS2: () => [
    drawLine('M9 28v-16M55 28v-16', 'ink', 1.4),
    drawShape(repeatPath(traceRect([4.5, 8, 9, 5]), 2, 46), 'yellow'),
    drawShape('M3 33l3 14c6 13 46 13 52 0l3-14z', 'concrete'),
    drawHatch('M13 42v10M25 45v11M39 45v11M51 42v10'),
    drawShape(traceEllipse(32, 33, 29, 13), 'accentMedium'),
    drawShape(traceEllipse(32, 36, 19, 7.5), 'foliage'),
    drawLine(`M32 29.5v13${traceEllipse(32, 36, 5, 2.6)}`, 'white', 0.9),
  ],
  // Rows of seats that face a curtained screen.
  ASS3: () => [
    drawBox([5, 8, 54, 48], 'slateDark'),
    drawBox([13, 14, 38, 22], 'white'),
    drawFill('M28 19l10 6l-10 6z', 'slate'),
    drawShape('M5 8h15q-1 14-10 20l2 11h-7zM59 8h-15q1 14 10 20l-2 11h7z', 'accent'),
    drawDetail(
      repeatPath('M13 49v-5q0-3 4-3t4 3v5z', 4, 10) + repeatPath('M8 56v-4q0-3 4-3t4 3v4z', 5, 10),
      'accentMedium',
    ),
  ],
  // People who meet in a community hall.
  ASS4: () =>
    markOther([
      drawGableWall([7, 30, 50, 26], 15, 'plaster'),
      drawDetail(repeatPath('M12 32h8l-4 5z', 5, 8), 'yellow'),
      drawPeople(22, 48.5, 3),
      drawGround(),
    ]),
  // An office building with a flag.
  GOV1: () => [
    drawFlag(32, 5, 14),
    drawFacade([5, 27, 54, 29], 'stoneLight', 6, 2),
    drawGableWall([23, 25, 18, 31], 7, 'stone'),
    drawDetail('M28 28h8v5q0 4-4 5q-4-1-4-5z', 'navy'),
    drawDoor(32, 8, 13),
    drawGround(),
  ],
  // A fire engine with a ladder, in its bay under a warning light.
  GOV2: () => [
    drawAccent('M21 7l3 2M43 7l-3 2M32 2.5v2', 1.6),
    drawShape('M27 17v-5a5 5 0 0 1 10 0v5z', 'accent'),
    drawBox([3, 17, 58, 39], 'brick'),
    drawBox([7, 22, 50, 34], 'white'),
    drawShape('M10 51v-13h29v-5h10l5 9v9z', 'accent'),
    drawDetail('M42 35.5h5.5l3.3 6h-8.8z', 'glass'),
    drawLine(`M11 36l28-7m-1-3.5l-28 7${repeatPath('M13 31.8l1 3.4', 6, 4.5, -1.12)}M15 35v3`),
    drawLine('M12 44h25', 'white', 1.5),
    drawShape(repeatPath(traceEllipse(19, 51.5, 4), 2, 26), 'slateDark'),
    drawGround(),
  ],
  // A small house with a slide and a balloon.
  EDU1: () => [
    drawGableWall([5, 30, 27, 26], 13, 'yellow'),
    drawDetail(traceEllipse(18.5, 31, 4), 'glass'),
    drawDoor(18.5, 9, 14, 'navy'),
    drawLine(`M37 56v-22m6 0v22${repeatPath('M37 39h6', 4, 0, 4.3)}`),
    drawAccent('M43 38c8 0 7 16 17 16', 3),
    drawHatch('M52 21q-3 5 0 10'),
    drawShape(traceEllipse(52, 15, 5, 6), 'accentMedium'),
    drawGround(),
  ],
  // A schoolhouse with a clock and pupils.
  EDU2: () => [
    drawFacade([4, 28, 56, 28], 'brickLight', 6, 2),
    drawHippedRoof([2, 21, 60, 7], 'slate'),
    drawGableWall([20, 18, 24, 38], 10, 'plaster'),
    drawClock(32, 23),
    drawPeople(27, 48.5, 2),
    drawGround(),
  ],
  // A faculty building under a mortarboard.
  EDU3: () => [
    drawFacade([6, 31, 52, 25], 'brickLight', 5, 2),
    drawDoor(32, 9, 12),
    drawShape('M21 16v8q11 6 22 0v-8z', 'slate'),
    drawShape('M11 13l21-8l21 8l-21 8z', 'slateDark'),
    drawAccent('M32 13l17 3v9', 1.7),
    drawGround(),
  ],
  // A building with extract flues and a laboratory flask.
  EDU4: () => [
    drawShape(repeatPath(traceRect([9, 11, 3.5, 9]), 3, 7), 'steel'),
    drawFacade([5, 20, 34, 36], 'brickLight', 3, 3),
    drawShape('M40 22h10v2h-1.5v11l11 18q1 3-2 3h-25q-3 0-2-3l11-18v-11h-1.5z', 'white'),
    drawShape('M37.2 42h15.6l6.7 11q1 3-2 3h-25q-3 0-2-3z', 'accentMedium'),
    drawLine('M42 50h.1M48 47h.1', 'white', 2.6),
    drawGround(),
  ],
};
