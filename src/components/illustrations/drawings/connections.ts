import {drawArrow, drawGround, markUnknown} from '../kit/marks';
import {repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
  type Figure,
  transformFigure,
} from '../kit/shapes';
import {drawMasonry} from '../kit/walls';

/** A section through a wall that continues above and below a floor. */
function drawThroughWall(): Figure {
  return drawMasonry([10, 4, 16, 56], 'brick', 4.7);
}

/** A section through the top of a wall, with a low parapet above the roof. */
function drawParapetWall(): Figure {
  return [drawMasonry([10, 13, 16, 47], 'brick', 4.7), drawBox([8, 9, 20, 4], 'concrete')];
}

function drawFloorJoist(x: number): Figure {
  return [
    drawBox([x, 29, 61 - x, 11], 'wood'),
    drawShape(repeatPath(traceRect([29, 25.5, 8, 3.5]), 4, 8), 'woodLight'),
  ];
}

function drawRoofJoist(x: number): Figure {
  return transformFigure('skewY(-12)', [
    drawBox([x, 31, 61 - x, 10], 'wood'),
    drawBox([28, 27.5, 33, 3.5], 'slate'),
  ]);
}

/** A wall anchor: an outer plate, a rod through the wall and a strap bolted to the joist. */
function drawAnchor(y: number): Figure {
  return [
    drawAccent(`M8 ${y - 7}v14M4 ${y}h28`, 2.6),
    drawAccent(`M32 ${y}h17`, 4.6),
    drawLine(repeatPath(`M34 ${y}h.1`, 3, 6.5), 'white', 1.8),
  ];
}

/** A rafter on the wall plate at the eaves, lifted off it by `uplift`. */
function drawEaves(uplift: number): Figure {
  return [
    drawMasonry([18, 41, 18, 20], 'brick', 4.5),
    drawBox([18, 36, 18, 5], 'woodDark'),
    transformFigure(`translate(0 ${-uplift})`, [
      drawShape('M4 34l56-22v9l-56 22z', 'wood'),
      drawShape('M2 31.8l58-22.8v3l-58 22.8z', 'slate'),
    ]),
  ];
}

export const connectionDrawings: DrawingMap = {
  // The two joints between a roof and its walls, circled.
  roof_connections: () => [
    drawShape(repeatPath(traceRect([10, 31, 6, 25]), 2, 38), 'brick'),
    drawMember('M8 30l24-19l24 19zM32 13v16', 'wood', 3),
    drawAccent(repeatPath(traceEllipse(13, 31, 9), 2, 38)),
    drawGround(),
  ],
  // A roof joist whose anchorage cannot be seen.
  RWC99: () => markUnknown([drawParapetWall(), drawRoofJoist(20)]),
  // A wall that leans away from an unanchored roof.
  RWCN: () => [
    transformFigure('rotate(-7 10 60)', drawParapetWall()),
    drawRoofJoist(28),
    drawArrow([45, 47], [29, 47]),
  ],
  // A roof joist anchored through the wall.
  RWCP: () => [drawParapetWall(), drawRoofJoist(20), transformFigure('skewY(-12)', drawAnchor(36))],
  // Eaves whose fixings cannot be seen.
  RTD99: () => markUnknown(drawEaves(0)),
  // A rafter that wind lifts off the wall plate.
  RTDN: () => [drawEaves(7), drawArrow([44, 47], [44, 26]), drawArrow([55, 43], [55, 22])],
  // A strap that holds the rafter down to the wall.
  RTDP: () => [
    drawEaves(0),
    drawShape('M24 26l6-2.3v32h-6z', 'accent'),
    drawLine(repeatPath('M27 30h.1', 4, 0, 7.3), 'white', 1.9),
  ],
  // The two joints between a floor and its walls, circled.
  floor_connections: () => [
    drawShape(repeatPath(traceRect([10, 7, 6, 49]), 2, 38), 'brick'),
    drawBox([13, 28, 38, 6], 'wood'),
    drawAccent(repeatPath(traceEllipse(13, 31, 9), 2, 38)),
    drawGround(),
  ],
  // A floor joist whose anchorage cannot be seen.
  FWC99: () => markUnknown([drawThroughWall(), drawFloorJoist(19)]),
  // A joist that slides out of its pocket in the wall.
  FWCN: () => [
    drawThroughWall(),
    drawBox([17, 29, 9, 11], 'slateDark'),
    drawFloorJoist(29),
    drawArrow([31, 48], [52, 48]),
  ],
  // A floor joist anchored through the wall.
  FWCP: () => [drawThroughWall(), drawFloorJoist(19), drawAnchor(34.5)],
};
