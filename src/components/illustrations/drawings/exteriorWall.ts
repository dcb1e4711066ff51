import {drawFacade, drawHippedRoof} from '../kit/facades';
import {traceFrame} from '../kit/frames';
import {drawGround, markOther, markUnknown} from '../kit/marks';
import {
  type Rect,
  repeatGrid,
  repeatPath,
  traceEllipse,
  traceRect,
  traceScatter,
} from '../kit/paths';
import {
  drawBox,
  drawDashes,
  drawDetail,
  drawFill,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {drawMasonry, drawSpeckles} from '../kit/walls';

const WALL_RECT: Rect = [6, 16, 52, 40];

/** Adds eaves and a window to a cladding that fills `WALL_RECT`. */
function drawCladWall(cladding: Figure): Figure {
  return [
    cladding,
    drawBox([37, 26, 13, 15], 'glass'),
    drawHatch('M43.5 26v15M37 33.5h13'),
    drawHippedRoof([2, 8, 60, 8], 'slate'),
    drawGround(),
  ];
}

export const exteriorWallDrawings: DrawingMap = {
  // A wall panel lifted away from the frame behind it.
  exterior_walls: () => [
    drawLine(traceFrame([23, 7, 36, 38], 2, 2), 'ink', 2.2),
    drawDashes('M5 20l18-13M41 20l18-13M41 58l18-13', 'muted'),
    drawFacade([5, 20, 36, 38], 'accentMedium', 2, 2),
  ],
  // A wall with no identifiable finish.
  EW99: () => markUnknown(drawCladWall(drawBox(WALL_RECT, 'white'))),
  // Concrete with formwork joints and tie holes.
  EWC: () =>
    drawCladWall([
      drawBox(WALL_RECT, 'concrete'),
      drawHatch('M32 16v40M6 36h52'),
      drawLine(repeatGrid('M12.5 21h.1', [4, 13], [4, 10]), 'slate', 2),
    ]),
  // A glazed curtain wall with reflections.
  EWG: () => [
    drawFill(traceRect([8, 8, 48, 48]), 'glass'),
    drawFill('M8 38l30-30h11l-41 41zM24 56l32-32v5l-27 27z', 'white'),
    drawLine(traceFrame([8, 8, 48, 48], 4, 3)),
    drawGround(),
  ],
  // Mud render that has fallen away from adobe blocks.
  EWE: () =>
    drawCladWall([
      drawShape('M8 16h48q0 22 3 40h-54q3-18 3-40z', 'earth'),
      drawHatch(traceScatter([10, 20, 42, 34], 22, 'l2.4-.8'), 'earthDark'),
      drawDetail('M11 40l7-4l10 2l4 8l-5 7h-15z', 'earthDark'),
      drawLine(
        'M12 42h17M12.5 47.5h17.5M20 37.5v4.5M16 42v5.5M26 42v5.5M21 47.5v5',
        'earthLight',
        0.9,
      ),
    ]),
  // Exposed brickwork.
  EWMA: () => drawCladWall(drawMasonry(WALL_RECT)),
  // Corrugated metal sheets.
  EWME: () =>
    drawCladWall([
      drawBox(WALL_RECT, 'steelLight'),
      drawLine(repeatPath('M9 17v38', 12, 4.2), 'steelDark', 1.6),
    ]),
  // Overlapping layers of reed or palm leaf.
  EWV: () =>
    drawCladWall([
      [40, 28, 16].map(y => drawShape(`M6 ${y}h52v13${'l-2 3l-2-3'.repeat(13)}z`, 'straw')),
      drawHatch(repeatGrid('M10 19l-.4 8', [12, 4], [3, 13]), 'foliage'),
    ]),
  // Timber boards with grain and knots.
  EWW: () =>
    drawCladWall([
      drawShape(repeatPath(traceRect([6, 16, 52, 8]), 5, 0, 8), 'wood'),
      drawHatch(
        repeatPath(`M9 20h6m7 0h13${traceEllipse(18.5, 20, 2.4, 1.4)}`, 3, 3, 16) +
          repeatPath('M12 28q6-2 11 0t10 0', 2, -2, 16),
        'woodDark',
      ),
    ]),
  // Stucco cut away to show the mesh and studs behind it.
  EWSL: () =>
    drawCladWall([
      drawBox(WALL_RECT, 'white'),
      drawShape(repeatPath(traceRect([6, 16, 3, 40]), 3, 9), 'wood'),
      drawHatch(repeatPath('M13 19h23', 12, 0, 3.2) + repeatPath('M13.5 16v40', 7, 3.2), 'accent'),
      drawShape('M22 16h36v40h-24l-4-9l2-8l-6-7l1-8z', 'plaster'),
      drawSpeckles([34, 19, 22, 35], 26, 'plasterDark'),
    ]),
  // Thin glossy siding with one strip peeling away.
  EWPL: () =>
    drawCladWall([
      drawBox(WALL_RECT, 'glass'),
      drawFill('M7 40l20-23h7l-27 31z', 'white'),
      drawHatch(repeatPath('M6 21h52', 7, 0, 5), 'navy'),
      drawFill(traceRect([6.5, 46, 22, 5]), 'slate'),
      drawShape('M34 46q-20 1-30-8v5q10 9 30 8z', 'white', 'navy'),
    ]),
  // Large flat boards screwed along their edges, one of them chipped.
  EWCB: () =>
    drawCladWall([
      drawShape(repeatPath(traceRect([6, 16, 17.33, 40]), 3, 17.33), 'concreteLight'),
      drawLine(repeatGrid('M9 20h.1m11.2 0h.1', [3, 17.33], [5, 8]), 'ink', 1.3),
      drawShape('M6 44l6 3l2 5l4 4h-12z', 'slateDark'),
      drawDetail('M6 44l3.5 1.8v10.2h-3.5z', 'wood'),
    ]),
  // Ceramic tiles.
  EWO: () =>
    markOther(
      drawCladWall([
        drawBox(WALL_RECT, 'white'),
        drawFill(repeatGrid('M6 21l5.2-5l5.2 5l-5.2 5z', [5, 10.4], [4, 10]), 'steel'),
      ]),
    ),
};
