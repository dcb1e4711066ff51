import {traceFrame} from '../kit/frames';
import {drawArrow, markUnknown} from '../kit/marks';
import {repeatPath, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawDashes,
  drawDetail,
  type DrawingMap,
  drawLine,
  drawMember,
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
    drawShape('M22 54v-30l5 3l2 5l5 3l5 8v11zM27 12h17v28l-5-8l-5-3l-2-5l-5-3z', 'concreteLight'),
    drawLine('M25.5 54v-27l5-4v-11M35.5 54v-16l5-3v-23M29 16h13M24 49h13'),
    drawAccent('M22 22l7 3l2 5.5l5 3l6 9', 2.6),
    drawDetail('M47 45l4 1l-1 4l-4-1zM15 31l3-2l1 4z', 'concrete'),
    drawShape(traceRect([19, 5, 35, 7]) + traceRect([12, 54, 37, 6]), 'concreteDark'),
    drawArrow([3, 8.5], [15, 8.5]),
  ],
  // A frame on laminated bearings, with a damper in its brace.
  DBD: () => [
    drawLine(traceFrame([13, 6, 38, 36], 2, 2), 'ink', 2.2),
    drawLine('M13 41l19-17', 'ink', 1.4),
    drawMember('M20.5 34.3l4-3.6', 'accent', 4.6),
    drawShape(repeatPath('M9 45h10l-2 9h-10z', 3, 19), 'accent'),
    drawLine(repeatPath('M9.3 48h8m-.6 3h-8', 3, 19), 'white'),
    drawShape(traceRect([6, 41, 54, 4]) + traceRect([3, 54, 57, 5]), 'concrete'),
  ],
};
