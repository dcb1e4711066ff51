import {drawGround, markOther, markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDetail,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
} from '../kit/shapes';
import {drawBlock} from '../kit/solids';
import {drawSpeckles} from '../kit/walls';

export const woodTechnologyDrawings: DrawingMap = {
  // A timber member from an undetermined kind of structure.
  W99: () =>
    markUnknown([
      drawBlock([7, 32, 22, 26], [26, -20], 'wood'),
      drawHatch('M7 50a8 8 0 0 1 8 8M7 43a15 15 0 0 1 15 15M7 36a22 22 0 0 1 22 20', 'woodDark'),
    ]),
  // Large posts and a beam with pegged knee braces.
  WHE: () => [
    drawMember('M14 33l13-14M50 33l-13-14', 'woodDark', 5),
    drawShape(repeatPath(traceRect([8, 20, 9, 36]), 2, 39), 'wood'),
    drawBox([3, 10, 58, 10], 'wood'),
    drawHatch(`M20 13.5h16m-8 3.5h16${repeatPath('M11 36v14m3-9v12', 2, 39)}`, 'woodDark'),
    drawLine(repeatGrid('M12.5 15h.1', [2, 39], [2, 15]), 'ink', 2.2),
    drawGround(),
  ],
  // Closely spaced thin studs around a window opening.
  WLI: () => [
    drawMember(
      `M6 11v43M14.7 11v43M23.3 11v43M32 11v11m0 18v14M40.7 11v43M49.3 11v43M58 11v43M24 22h16M24 40h16`,
      'wood',
      2.3,
    ),
    drawMember('M6 10h52M6 55h52', 'wood', 2.6),
  ],
  // Horizontal logs notched together at a corner.
  WS: () => [
    drawShape(repeatPath('M6 12h52q3 4.5 0 9h-52q-3-4.5 0-9z', 5, 0, 9), 'wood'),
    drawHatch(repeatPath('M26 15.5h14m-5 2.5h17', 5, 0, 9), 'woodDark'),
    drawShape(repeatPath(traceEllipse(16, 12, 4.5), 5, 0, 9), 'woodLight'),
    drawHatch(repeatPath(traceEllipse(16, 12, 2), 5, 0, 9), 'woodDark'),
  ],
  // Rods woven between stakes, half covered with mud.
  WWD: () => [
    drawBox([6, 8, 52, 48], 'woodDark'),
    drawDetail(repeatPath(traceRect([6, 10, 52, 4.2]), 8, 0, 5.6), 'woodLight'),
    drawDetail(
      repeatGrid(traceRect([26, 9, 3.5, 6.6]), [2, 21], [4, 11.2]) +
        repeatPath(traceRect([36.5, 14.6, 3.5, 6.6]), 4, 0, 11.2),
      'accent',
    ),
    drawShape('M7 9h13q7 6 3 13t5 12t3 11t6 10h-30z', 'earth'),
    drawSpeckles([10, 14, 11, 38], 12, 'earthDark'),
    drawMember(traceRect([6, 8, 52, 48]), 'wood', 3.4),
  ],
  // Culms with nodes, lashed to a cross pole.
  WBB: () => [
    drawShape(repeatPath(traceRect([10, 5, 8, 54]), 3, 18), 'bamboo'),
    drawLine(repeatPath('M9.2 12h9.6M27.2 8h9.6M45.2 13h9.6', 4, 0, 13.5), 'ink', 1.5),
    drawBox([3, 27, 58, 7], 'bamboo'),
    drawLine('M23 26.5v8M41 26.5v8', 'ink', 1.5),
    drawAccent(repeatPath('M10 26l8 9m0-9l-8 9', 3, 18), 1.6),
  ],
  // A pallet.
  WO: () =>
    markOther([
      drawShape(repeatPath(traceRect([9, 14, 6, 43]), 3, 18), 'woodDark'),
      drawShape(repeatPath(traceRect([6, 14, 48, 7]), 4, 0, 12), 'wood'),
      drawLine(repeatGrid('M12 17.5h.1', [3, 18], [4, 12]), 'ink', 1.4),
    ]),
};
