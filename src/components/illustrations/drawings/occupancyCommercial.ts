import {drawCar} from '../kit/emblems';
import {drawDoor, drawFacade, drawGableWall, drawShopfront, drawWindows} from '../kit/facades';
import {drawGround} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDetail,
  drawFill,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
  repeatFigure,
  transformFigure,
} from '../kit/shapes';

export const commercialDrawings: DrawingMap = {
  // A shop with an awning and a trolley on its sign.
  COM1: () => [
    drawBox([8, 11, 48, 21], 'plaster'),
    drawLine('M21 15h4l3 10h11l2.5-7.5h-15.5M29.5 28.3h.3m7.5 0h.3', 'ink', 1.8),
    drawShopfront(8, 48, 7, 24),
    drawGround(),
  ],
  // A wide shed with stacked crates.
  COM2: () => [
    drawGableWall([5, 24, 54, 32], 11, 'steelLight'),
    drawBox([12, 28, 40, 28], 'slateDark'),
    drawShape(
      repeatPath(traceRect([16, 46, 10.6, 10]), 3, 10.6) +
        repeatPath(traceRect([21, 36, 10.6, 10]), 2, 10.6),
      'wood',
    ),
    drawAccent(repeatPath('M21.3 47v2.5', 3, 10.6) + repeatPath('M26.3 37v2.5', 2, 10.6), 1.6),
    drawGround(),
  ],
  // A block with ribbon windows and a briefcase.
  COM3: () => [
    drawBox([9, 6, 34, 50], 'concreteLight'),
    drawDetail(repeatGrid(traceRect([12, 10, 7, 5]), [4, 7], [5, 9]), 'glass'),
    drawLine('M42 39v-4h9v4', 'ink', 1.8),
    drawBox([34, 39, 25, 17], 'brickDark'),
    drawLine('M34 45q12.5 5 25 0'),
    drawBox([44.5, 45.5, 4, 4], 'yellow'),
    drawGround(),
  ],
  // A hospital with a white cross on a blue sign.
  COM4: () => [
    drawFacade([4, 30, 56, 26], 'white', 6, 2),
    drawBox([19, 9, 26, 47], 'white'),
    drawBox([23, 13, 18, 18], 'navy'),
    drawFill('M30 15.5h4v4.5h4.5v4h-4.5v4.5h-4v-4.5h-4.5v-4h4.5z', 'white'),
    drawDoor(32, 12, 13, 'glass'),
    drawAccent('M21 38h6l2-4l4 7l2-3h8', 1.4),
    drawGround(),
  ],
  // A venue with cutlery and a cocktail glass.
  COM5: () => [
    drawBox([7, 11, 50, 45], 'slateDark'),
    drawLine('M15 16v6q0 3 3.5 3t3.5-3v-6M18.5 16v20M28 36v-20q4 5 3 12h-3', 'white', 1.5),
    drawShape('M36 18h16l-8 9z', 'accentMedium', 'white'),
    drawLine('M44 27v9m-4 0h8', 'white', 1.5),
    drawWindows([8, 40, 48, 14], 3, 1, 'yellow'),
    drawDoor(32, 10, 14, 'accentMedium'),
    drawGround(),
  ],
  // A museum portico with an exhibit.
  COM6: () => [
    drawBox([9, 26, 46, 24], 'plaster'),
    drawShape(
      `M5 22l27-14l27 14zM7 22h50v4h-50z${repeatPath('M9 26h4v24h-4zM17 26h4v24h-4z', 2, 34)}M6 50h52v3h-52zM3 53h58v3h-58z`,
      'stoneLight',
    ),
    drawShape('M28 31h8l-2 4c7 3 4 10 0 13l1 2h-6l1-2c-4-3-7-10 0-13z', 'accentMedium'),
  ],
  // Cars on open decks.
  COM7: () => [
    drawShape(repeatPath(traceRect([6, 10, 3, 46]), 3, 24.5), 'concreteDark'),
    drawShape(repeatPath(traceRect([4, 8, 56, 3.5]), 3, 0, 16), 'concrete'),
    drawCar(20, 19, 'accent'),
    drawCar(44, 35, 'navy'),
    repeatFigure(drawCar(20, 51, 'accent'), 2, 24),
    drawGround(),
  ],
  // A bus under a canopy.
  COM8: () => [
    drawMember('M6 17v38', 'concrete', 3),
    drawShape('M3 13l58-3v4l-58 4z', 'slate'),
    drawShape('M12 51v-22q0-3 3-3h40q4 0 5 12v13z', 'yellow'),
    drawDetail(`${repeatPath(traceRect([15, 30, 8, 9]), 4, 8)}M50 30h6v19h-6z`, 'glass'),
    drawShape(repeatPath(traceEllipse(22, 51.5, 4.2), 2, 21), 'slateDark'),
    drawGround(),
  ],
  // A train on its track under an arched shed.
  COM9: () => [
    drawShape('M5 52v-20a27 27 0 0 1 54 0v20h-5v-20a22 22 0 0 0-44 0v20z', 'steel'),
    drawLine('M26 47l-9 14M38 47l9 14M21 52h22M16 58h32', 'ink', 1.6),
    drawShape('M20 43v-18q0-7 7-7h10q7 0 7 7v18q0 4-4 4h-16q-4 0-4-4z', 'accent'),
    drawDetail(traceRect([23.5, 24, 17, 10]), 'glass'),
    drawLine('M26 41h.1m12 0h.1', 'white', 3.6),
  ],
  // A terminal, a control tower and an aircraft.
  COM10: () => [
    drawBox([10, 26, 7, 30], 'concreteLight'),
    drawShape('M5 18h17l-3 8h-11z', 'glass'),
    drawLine('M4.5 18h18M13.5 18v-6', 'ink', 1.8),
    drawFacade([17, 43, 43, 13], 'concreteLight', 5, 1),
    transformFigure(
      'translate(43 21) rotate(55)',
      drawFill(
        'M0-16q2.3 1 2.3 6v4l13 8v3.5l-13-4v8l4 3v2.5l-6.3-1.5l-6.3 1.5v-2.5l4-3v-8l-13 4v-3.5l13-8v-4q0-5 2.3-6z',
        'accent',
      ),
    ),
    drawGround(),
  ],
  // A swimmer in a covered pool.
  COM11: () => [
    drawShape('M5 56v-34q27-20 54 0v34z', 'plasterLight'),
    drawLine('M3 23q29-22 58 0', 'ink', 2.4),
    drawAccent('M18 42l15-5l-5-8l-10 2', 3.2),
    drawFill(traceEllipse(41, 35, 4), 'accent'),
    drawShape(`M5 42${'q4.5 4 9 0'.repeat(6)}v14H5z`, 'glass'),
    drawLine(`M14 49${'q4.5 4 9 0'.repeat(4)}`, 'navy'),
  ],
};
