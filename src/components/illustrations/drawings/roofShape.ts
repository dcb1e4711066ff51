import {drawDoor} from '../kit/facades';
import {markOther, markUnknown} from '../kit/marks';
import {repeatPath, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDashes,
  drawDetail,
  drawHatch,
  type DrawingMap,
  drawShape,
  type Figure,
  repeatFigure,
} from '../kit/shapes';
import {type Depth, drawBlock, drawPrism} from '../kit/solids';

const HOUSE_DEPTH: Depth = [22, -12];

/** The long front wall and the short side wall of a house, up to the eaves. */
function drawLongWalls(): Figure {
  return drawBlock([6, 38, 40, 18], [13, -8], 'plaster');
}

export const roofShapeDrawings: DrawingMap = {
  // The profiles of four roofs.
  roof_shape: () => [
    drawShape(
      'M6 28v-11l11-10l11 10v11zM36 28v-15h22v15zM6 57v-11l22-9v20zM36 57v-10a11 10 0 0 1 22 0v10z',
      'plaster',
    ),
    drawAccent('M5 18l12-11l12 11M35 13h24M5 46.4l24-9.8M36 47a11 10 0 0 1 22 0', 2.8),
  ],
  // Walls under a roof that cannot be seen.
  RSH99: () =>
    markUnknown([
      drawBlock([5, 38, 32, 19], HOUSE_DEPTH, 'plaster'),
      drawDashes('M5 38l16-15l16 15M21 23l22-12l16 15', 'muted', 1.4),
    ]),
  // One level plane behind a parapet.
  RSH1: () => [
    drawBlock([5, 32, 42, 24], [12, -11], 'plaster'),
    drawShape('M10.5 30l7.6-7h35.4l-7.6 7z', 'accentMedium'),
    drawDoor(26),
  ],
  // Two slopes that end at a triangular wall.
  RSH2: () => [
    drawPrism('5,39 21,21 37,39 37,56 5,56', HOUSE_DEPTH, 'plaster', 'accentMedium'),
    drawDoor(21),
  ],
  // Slopes on all four sides.
  RSH3: () => [
    drawLongWalls(),
    drawShape('M3 39l18-22h20l6 22z', 'accentMedium'),
    drawShape('M41 17l21 13l-15 9z', 'accent'),
    drawDoor(26),
  ],
  // Windows that project from a roof slope.
  RSH4: () => [
    drawLongWalls(),
    drawShape('M46 56v-18l7-26l6 18v18z', 'plasterDark'),
    drawShape('M4 39l8-27h41l-7 27z', 'accentMedium'),
    repeatFigure(
      [
        drawShape('M18 20l5-3l4 6l-3 3z', 'accent'),
        drawShape('M12 35v-9l6-6l6 6v9z', 'plasterLight'),
        drawDetail(traceRect([15, 27, 6, 6]), 'glass'),
      ],
      2,
      18,
    ),
    drawDoor(26),
  ],
  // A single slope.
  RSH5: () => [
    drawPrism('6,18 46,39 46,56 6,56', [12, -6], 'plaster'),
    drawShape('M4 17l12-6l45 23.6l-12 6z', 'accentMedium'),
    drawDoor(21),
  ],
  // Repeated slopes with steep glazed faces.
  RSH6: () => [
    drawBlock([3, 39, 45, 17], [13, -15], 'plaster'),
    [3, 18, 33].map(x => [
      drawShape(`M${x} 39l15-10l13-15l-15 10z`, 'accentMedium'),
      drawShape(`M${x + 15} 29l13-15v10l-13 15z`, 'glass'),
    ]),
    drawShape(`M3 39${'l15-10v10'.repeat(3)}v17H3z`, 'plaster'),
    drawDoor(25),
  ],
  // A barrel roof.
  RSH7: () => [
    drawBlock([5, 40, 32, 16], HOUSE_DEPTH, 'plaster'),
    drawShape('M13.3 26l22-12a16 16 0 0 1 23.7 14l-22 12z', 'accentMedium'),
    drawHatch(repeatPath('M20.6 22a16 16 0 0 1 23.7 14', 2, 7.3, -4)),
    drawShape('M5 56v-16a16 16 0 0 1 32 0v16z', 'plaster'),
    drawDoor(21),
  ],
  // Tiers of hipped roofs, symmetric about the centre.
  RSH8: () => [
    drawShape('M11 56v-14h42v14zM20 34v-9h24v9z', 'plaster'),
    drawShape('M3 43q10-3 14-11h30q4 8 14 11zM12 26q14-5 20-19q6 14 20 19z', 'accentMedium'),
    drawHatch('M32 7l-6 19M32 7l6 19M25 32l-5 11M39 32l5 11'),
    drawDoor(32, 7, 9),
  ],
  // Unrelated slopes at different heights.
  RSH9: () => [
    drawPrism('4,36 12,19 23,32 23,56 4,56', [12, -9], 'plaster', 'accentMedium'),
    drawPrism('23,41 33,39 33,56 23,56', [12, -9], 'plaster', 'accentMedium'),
    drawPrism('33,30 50,44 50,56 33,56', [11, -8], 'plaster', 'accentMedium'),
    drawDoor(14),
  ],
  // An onion dome.
  RSHO: () =>
    markOther([
      drawBox([13, 38, 30, 18], 'plaster'),
      drawShape('M15 38c-13-16 9-20 13-31c4 11 26 15 13 31z', 'accentMedium'),
      drawDoor(28),
    ]),
};
