import {drawFrame, FRAME_RECT, traceFrame} from '../kit/frames';
import {drawArrow, drawGround, markOther, markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDashes,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {drawMasonry} from '../kit/walls';

function drawFlatSlabFrame(): Figure {
  return [
    drawLine(repeatPath('M12 13v43', 3, 20), 'ink', 2.4),
    drawShape(repeatGrid('M7.5 14h9l-4.5 5z', [3, 20], [2, 22]), 'ink'),
    drawAccent('M4 12.5h56M4 34.5h56', 2.8),
    drawGround(56.7),
  ];
}

export const lateralSystemDrawings: DrawingMap = {
  // Storey forces on a frame, resisted by the base shear.
  lateral_load_resisting_system: () => [
    drawFrame([26, 8, 30, 48], 2, 3),
    drawArrow([4, 8], [22, 8]),
    drawArrow([9, 24], [22, 24]),
    drawArrow([14, 40], [22, 40]),
    drawArrow([54, 61], [28, 61]),
  ],
  // A frame, a braced bay and a wall side by side.
  type_of_lateral_load_resisting_system: () => [
    drawAccent(repeatPath('M25 14l14 14m0-14l-14 14', 3, 0, 14), 1.6),
    drawLine(traceFrame([5, 14, 14, 42], 1, 3) + traceFrame([25, 14, 14, 42], 1, 3), 'ink', 2),
    drawShape(repeatPath(traceRect([45, 14, 15, 14]), 3, 0, 14), 'concreteDark'),
    drawGround(56.5),
  ],
  // A facade that hides the structure.
  L99: () =>
    markUnknown([
      drawBox(FRAME_RECT, 'concreteLight'),
      drawDashes('M32 12v44M10 34h44', 'muted', 2),
      drawGround(),
    ]),
  // Pinned posts that topple as a mechanism under a side load.
  LN: () => [
    drawDashes('M12 56V16h32v40', 'muted'),
    drawLine('M12 55l15-35h32l-15 35', 'ink', 1.8),
    drawShape(repeatPath(traceEllipse(12, 54, 2.2) + traceEllipse(27, 20, 2.2), 2, 32), 'white'),
    drawArrow([4, 22], [21, 22]),
    drawGround(56.7),
  ],
  // An open frame with rigid beam-column joints.
  LFM: () => [
    drawFrame(),
    drawAccent(
      'M10 17v-5h5M27 12h10m-5 0v5M49 12h5v5M10 29v10m0-5h5M27 34h10m-5-5v10M54 29v10m0-5h-5',
      3.4,
    ),
  ],
  // Stout columns and beams, with brickwork built up to their straight edges.
  LFINF: () => [
    drawMasonry(FRAME_RECT, 'brick', 4.4),
    drawShape(
      traceRect([8, 10, 48, 46]) + repeatPath('M12 14h18v18h-18zM12 36h18v20h-18z', 2, 22),
      'slateDark',
    ),
    drawGround(),
  ],
  // Cross-bracing in one bay.
  LFBR: () => [drawAccent(repeatPath('M10 12l22 22m0-22l-22 22', 2, 0, 22), 2.2), drawFrame()],
  // Timber beams that rest on posts through pinned joints.
  LPB: () => [
    drawShape(repeatPath(traceRect([10, 14, 4, 42]), 3, 20), 'wood'),
    drawShape(repeatPath(traceRect([5, 10, 54, 4.5]), 2, 0, 22), 'wood'),
    {...drawAccent(repeatGrid(traceEllipse(12, 15.5, 2.4), [3, 20], [2, 22]), 1.6), fill: 'white'},
    drawGround(),
  ],
  // A solid wall with small openings.
  LWAL: () => [
    drawBox(FRAME_RECT, 'concreteDark'),
    drawShape(repeatGrid(traceRect([18, 19, 7, 8]), [2, 21], [2, 22]), 'white'),
    drawLine('M9 12h46M9 34h46', 'ink', 1.8),
    drawGround(),
  ],
  // An open frame tied to a full-height shear wall.
  LDUAL: () => [drawBox([32, 12, 22, 44], 'concreteDark'), drawFrame()],
  // Slabs that bear on column heads with no beams.
  LFLS: drawFlatSlabFrame,
  // Beamless slabs with brickwork between the columns.
  LFLSINF: () => [drawMasonry([12, 12, 40, 44], 'brick', 5.5), drawFlatSlabFrame()],
  // A braced frame above a storey of masonry walls.
  LH: () => [
    drawMasonry([9, 34, 46, 22], 'stone', 5.5),
    drawShape('M27 56v-10a5 5 0 0 1 10 0v10z', 'white'),
    drawAccent('M10 33l11-21l11 21l11-21l11 21'),
    drawLine(`${traceFrame([10, 12, 44, 22], 2, 1)}M9 34h46`, 'ink', 2.4),
    drawGround(),
  ],
  // Floors hung from a central core.
  LO: () =>
    markOther([
      drawLine('M9 44V22L29 9l20 13v22'),
      drawLine(repeatPath('M9 22h40', 3, 0, 11), 'ink', 2.4),
      drawBox([25, 8, 8, 48], 'concrete'),
      drawGround(),
    ]),
};
