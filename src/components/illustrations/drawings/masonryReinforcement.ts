import {markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDashes,
  drawFill,
  type DrawingMap,
  drawLine,
  drawShape,
} from '../kit/shapes';
import {drawBlock} from '../kit/solids';
import {SPECIMEN_WALL_RECT} from '../kit/specimens';
import {drawMasonry, drawRubble} from '../kit/walls';

export const masonryReinforcementDrawings: DrawingMap = {
  // Reinforcement of an undetermined kind inside a wall.
  MR99: () =>
    markUnknown([
      drawMasonry(SPECIMEN_WALL_RECT, 'brick', 6),
      drawDashes('M22 14v42M42 14v42M6 29h52M6 47h52', 'accent', 1.8),
    ]),
  // Ribbed bars in the cells of hollow blocks, with steel in a bed joint.
  RS: () => [
    drawBlock([5, 30, 43, 28], [11, -11], 'concrete'),
    drawLine('M26.5 44v14'),
    drawShape(repeatPath('M12 27.5l6-6h14l-6 6z', 2, 19.5), 'concreteDark'),
    drawAccent('M22 25v-20M41.5 25v-20M2 44h46l11-11', 2.3),
    drawAccent(repeatGrid('M20 9l4-1.5', [2, 19.5], [4, 4]), 1),
  ],
  // Ladder-like timber bands laced through a stone wall.
  RW: () => [
    drawRubble([6, 8, 52, 50], 4, 6),
    drawShape(repeatPath(traceRect([3, 19, 58, 5.5]), 2, 0, 23), 'wood', 'accent'),
    drawShape(repeatGrid(traceRect([12, 14.5, 5.5, 5]), [3, 17.3], [2, 23]), 'woodLight', 'accent'),
  ],
  // Vertical canes tied with horizontal ropes in an adobe wall.
  RB: () => [
    drawMasonry(SPECIMEN_WALL_RECT, 'earth', 7),
    drawShape(repeatPath(traceRect([13, 5, 4.5, 51]), 3, 17), 'bamboo'),
    drawLine(repeatGrid('M12.5 10h5.5', [3, 17], [4, 12.5])),
    drawAccent(repeatPath(`M6 28${'q2.2-1.8 4.33 0t4.33 0'.repeat(6)}`, 2, 0, 14), 1.8),
  ],
  // A fine mesh fixed over the face of a wall.
  RCM: () => [
    drawMasonry([6, 10, 52, 46], 'brick', 6),
    drawFill(traceRect([6, 10, 35, 46]), 'plasterLight'),
    drawAccent(repeatPath('M6 10v46', 8, 4.6) + repeatPath('M6 10h35', 11, 0, 4.6), 0.9),
    drawShape('M39 8v48a3.5 2 0 0 0 7 0v-48z', 'accentMedium'),
    drawShape(traceEllipse(42.5, 8, 3.5, 2), 'accentLight'),
  ],
  // Concrete bands at plinth, lintel and roof level, with no tie-columns.
  RCB: () => [
    drawMasonry([6, 10, 52, 45]),
    drawBox([24, 28, 16, 14], 'glass'),
    drawShape('M5 8h54v4.5h-54zM5 23.5h54v4.5h-54zM5 52h54v4.5h-54z', 'concreteLight'),
    drawAccent('M6 10.25h52M6 25.75h52M6 54.25h52', 1.7),
  ],
};
