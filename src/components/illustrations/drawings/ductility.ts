import {drawFacade} from '../kit/facades';
import {drawArrow, drawDoubleArrow, markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawDashes,
  drawDetail,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';

function drawAxes(): Figure {
  return [drawArrow([8, 56], [8, 6], 'ink'), drawArrow([8, 56], [60, 56], 'ink')];
}

export const ductilityDrawings: DrawingMap = {
  // Force-displacement curves: a long yield plateau against a sudden drop.
  system_ductility: () => [
    drawAxes(),
    drawDashes('M19 26l6 26', 'slate', 2),
    drawAccent('M8 56l11-30q3-8 12-8h18q6 0 9 4', 2.6),
  ],
  // A force-displacement curve that could continue either way.
  DU99: () =>
    markUnknown([
      drawAxes(),
      drawLine('M8 56l11-26', 'slate', 2.4),
      drawDashes('M19 30q4-4 12-4h24M19 30l7 22', 'muted', 2),
    ]),
  // A column with closely spaced hoops that sways without breaking.
  DUC: () => [
    drawShape('M17 54c0-18 14-24 14-42h17c0 18-14 24-14 42z', 'concreteLight'),
    drawLine('M20.5 54c0-18 14-24 14-42M30.5 54c0-18 14-24 14-42'),
    drawAccent(
      'M33 15h13M32.4 18.5h13M31.5 22h13M30 25.5h13M26 33h13M22 40.5h13M20.5 44h13M19.6 47.5h13M19 51h13',
      1.5,
    ),
    drawShape(traceRect([21, 5, 37, 7]) + traceRect([7, 54, 37, 6]), 'concreteDark'),
    drawArrow([5, 8.5], [17, 8.5]),
  ],
  // A column with sparse ties that has sheared through.
  DNO: () => [
    drawShape('M20 54v-27l5 2l2 5l5 2l5 7v11z', 'concreteLight'),
    drawShape('M26 12h17v27l-5-7l-5-2l-2-5l-5-2z', 'concreteLight'),
    drawHatch('M23.5 54v-25l6-5v-12M33.5 54v-16l6-4v-22'),
    drawLine('M28 17h13M22 49h13'),
    drawAccent(repeatPath('M20 27l5 2l2 5l5 2l5 7', 2, 6, -4), 1.6),
    drawDetail('M44 45l4 1l-1 4l-4-1zM13 33l3-2l1 4z', 'concrete'),
    drawShape(traceRect([19, 5, 35, 7]) + traceRect([10, 54, 37, 6]), 'concreteDark'),
    drawArrow([3, 8.5], [15, 8.5]),
  ],
  // A building that moves as a whole on laminated rubber bearings.
  DBD: () => [
    drawFacade([12, 4, 40, 32], 'concreteLight', 3, 2),
    drawShape(repeatPath(traceRect([10, 41, 11, 12]), 2, 33), 'accent'),
    drawLine(repeatGrid('M11 44h9', [2, 33], [3, 3]), 'white', 0.9),
    drawLine(repeatGrid('M8.5 41h14', [2, 33], [2, 12]), 'ink', 2),
    drawShape(traceRect([6, 36, 52, 4]) + traceRect([3, 54, 58, 5]), 'concrete'),
    drawDoubleArrow([25, 47], [39, 47], 'ink'),
  ],
};
