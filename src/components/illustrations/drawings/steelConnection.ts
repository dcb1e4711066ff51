import {markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawBox,
  drawDetail,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';

/** An I-section beam that meets a column, in elevation. */
function drawSteelJoint(): Figure {
  return [
    drawBox([22, 18, 39, 30], 'steelLight'),
    drawShape(repeatPath(traceRect([22, 16, 39, 3]), 2, 0, 31), 'steelDark'),
    drawBox([5, 4, 17, 56], 'steel'),
    drawShape(repeatPath(traceRect([4, 4, 3, 56]), 2, 15), 'steelDark'),
  ];
}

export const steelConnectionDrawings: DrawingMap = {
  // A joint whose fasteners cannot be seen.
  SC99: () => markUnknown(drawSteelJoint()),
  // A rippled weld bead, with the electrode and its arc.
  WEL: () => [
    drawSteelJoint(),
    drawShape('M22 11l6 5v34l-6 5z', 'accent'),
    drawHatch(repeatPath('M22.5 18q2.5 2.5 5 0', 9, 0, 3.6), 'accentLight'),
    drawDetail('M28 34l3-2l-1-5l4 3l3-4v5l5 1l-4 3l2 5l-5-2l-3 4v-6z', 'yellow'),
    drawLine('M35 33l20-9', 'ink', 2),
  ],
  // Close rows of domed rivet heads.
  RIV: () => [
    drawSteelJoint(),
    drawBox([22, 21, 25, 24], 'steel'),
    drawDetail(
      repeatGrid(traceEllipse(27, 25.5, 2.4), [3, 7.5], [3, 7.5]) +
        repeatPath(traceEllipse(13, 10.5, 2.4), 7, 0, 7.5),
      'accent',
    ),
    drawLine(
      repeatGrid('M26.2 24.7h.1', [3, 7.5], [3, 7.5]) + repeatPath('M12.2 9.7h.1', 7, 0, 7.5),
      'accentLight',
    ),
  ],
  // Hexagonal nuts on a connection plate.
  BOL: () => [
    drawSteelJoint(),
    drawBox([22, 21, 28, 24], 'steel'),
    drawDetail(
      repeatGrid('M24.5 27.3l2.5-4.3h5l2.5 4.3l-2.5 4.3h-5z', [2, 13], [2, 11.4]),
      'accent',
    ),
    drawDetail(repeatGrid(traceEllipse(29.5, 27.3, 2), [2, 13], [2, 11.4]), 'steelLight'),
  ],
};
