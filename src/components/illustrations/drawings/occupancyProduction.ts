import {drawGear, drawWheat} from '../kit/emblems';
import {drawFacade, drawGableWall, drawRollerDoor} from '../kit/facades';
import {drawGround} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawDetail,
  drawFill,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
} from '../kit/shapes';

export const productionDrawings: DrawingMap = {
  // A plant with smoking stacks, a pressure tank and pipework.
  IND1: () => [
    drawShape('M12 13c-4-6 3-10 7-7c3-5 11-4 13 0c8-2 10 7 2 7z', 'concreteLight', 'muted'),
    drawShape(repeatPath('M9 16h5l1.5 26h-8z', 2, 12), 'concrete'),
    drawDetail(repeatPath('M8.8 20h5.4l.3 5h-6z', 2, 12), 'accent'),
    drawMember('M31 40v-15h17v5', 'steel', 2.6),
    drawLine('M40 46v10M56 46v10', 'ink', 1.8),
    drawShape(traceEllipse(48, 41, 11), 'steelLight'),
    drawHatch('M37 41q11 5 22 0'),
    drawFacade([4, 40, 30, 16], 'slate', 3, 1),
    drawGround(),
  ],
  // A small workshop with a gear on its front.
  IND2: () => [
    drawGableWall([6, 28, 52, 28], 8, 'steelLight'),
    drawRollerDoor(34, 19, 21),
    drawGear(20, 41),
    drawGround(),
  ],
  // Grain silos.
  AGR1: () => [
    drawShape(repeatPath(traceRect([6, 21, 24, 35]), 2, 28), 'steelLight'),
    drawHatch(repeatGrid('M6 28h24', [2, 28], [4, 7]), 'steelDark'),
    drawShape(repeatPath('M5 21l13-11l13 11z', 2, 28), 'accentMedium'),
    drawHatch(`M48 21v35m5 0v-35${repeatPath('M48 25h5', 8, 0, 4)}`),
    drawWheat(18, 39),
    drawGround(),
  ],
  // A cow in an open shed.
  AGR2: () => [
    drawMember('M7 21v34M57 21v34', 'wood', 3),
    drawShape('M2 22l30-14l30 14z', 'accentMedium'),
    drawShape('M16 56v-19q0-4 4-4h21v23h-3.5v-8h-18v8z', 'white'),
    drawFill('M21 33h9q0 7-5 7t-4-7zM31 48q-1-7 4-6t2 6z', 'ink'),
    drawLine('M16 36q-4 3-3 10M41 30l-2-4M48 30l2-4'),
    drawShape('M36 31l4-1.5h9l4 1.5l-4 2l-1 8h-7l-1-8z', 'white'),
    drawDetail(traceEllipse(44.5, 40, 4, 2.6), 'accentLight'),
    drawLine('M42.5 34h.1m4 0h.1', 'ink', 1.4),
    drawGround(56.5),
  ],
  // A mill with a gear, fed with grain by a conveyor.
  AGR3: () => [
    drawMember('M6 38l24-17', 'slate', 3.4),
    drawGableWall([28, 19, 30, 37], 10, 'plaster'),
    drawGear(43, 29),
    drawRollerDoor(36, 14, 13),
    drawWheat(18, 44),
    drawLine('M7 39v17'),
    drawGround(),
  ],
};
