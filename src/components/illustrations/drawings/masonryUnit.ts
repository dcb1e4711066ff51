import {drawSun, markOther, markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawBox,
  drawDetail,
  drawFill,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {drawBlock} from '../kit/solids';
import {SPECIMEN_WALL_RECT} from '../kit/specimens';
import {drawRubble, drawSpeckles, traceBond} from '../kit/walls';

function drawClayBrick(): Figure {
  return drawBlock([4, 34, 42, 14], [14, -15], 'brick');
}

function drawConcreteBlock(): Figure {
  return [
    drawBlock([4, 28, 43, 26], [13, -14], 'concrete'),
    drawSpeckles([7, 31, 37, 20], 26, 'concreteDark'),
  ];
}

export const masonryUnitDrawings: DrawingMap = {
  // Coursed units of no particular material.
  MUN99: () =>
    markUnknown([
      drawBox(SPECIMEN_WALL_RECT, 'white'),
      drawHatch(traceBond(SPECIMEN_WALL_RECT, 8), 'muted'),
    ]),
  // Moulded mud blocks with straw, drying in the sun.
  ADO: () => [
    drawSun(52, 11),
    drawBlock([3, 45, 24, 12], [9, -9], 'earth'),
    drawBlock([29, 45, 23, 12], [9, -9], 'earth'),
    drawBlock([13, 32, 25, 12], [9, -9], 'earth'),
    drawLine(
      repeatPath('M6 50l4-1.5m2 5l4 1m2-5l4 1', 2, 26) + 'M16 37l4-1.5m2 5l4 1m3-5l4 1',
      'straw',
      1.3,
    ),
    drawSpeckles([5, 47, 45, 8], 14, 'earthDark'),
    drawSpeckles([20, 25, 17, 17], 12, 'earthDark'),
  ],
  // Stonework whose dressing cannot be judged.
  ST99: () => markUnknown(drawRubble(SPECIMEN_WALL_RECT, 2, 3)),
  // Irregular field stones in thick mortar.
  STRUB: () => drawRubble([5, 9, 54, 47], 3, 5),
  // Squared ashlar with fine joints and drafted margins.
  STDRE: () => [
    drawBox([5, 10, 54, 45], 'stone'),
    drawFill(
      `${repeatGrid(traceRect([8, 13, 21, 9]), [2, 27], [2, 30])}M21.5 28h21v9h-21zM5 28h10.5v9h-10.5zM48.5 28h10.5v9h-10.5z`,
      'stoneLight',
    ),
    drawLine(traceRect([5, 10, 54, 45]) + traceBond([5, 10, 54, 45], 15)),
  ],
  // A clay unit whose interior cannot be seen.
  CL99: () => markUnknown(drawClayBrick()),
  // A brick with no perforations.
  CLBRS: drawClayBrick,
  // A brick with vertical perforations.
  CLBRH: () => [
    drawClayBrick(),
    drawDetail(
      repeatPath(repeatPath(traceEllipse(15, 30, 3, 1.9), 4, 9.2), 2, 6.4, -6.8),
      'accent',
    ),
  ],
  // A large ribbed clay block with horizontal cells.
  CLBLH: () => [
    drawBlock([6, 24, 28, 34], [24, -17], 'brick'),
    drawDetail(repeatGrid(traceRect([9, 27, 9.5, 7.6]), [2, 12.5], [3, 10.2]), 'accent'),
    drawHatch(repeatPath('M34 30l24-17', 5, 0, 5.6)),
  ],
  // A concrete block whose interior cannot be seen.
  CB99: () => markUnknown(drawConcreteBlock()),
  // A concrete block with no cells.
  CBS: drawConcreteBlock,
  // A concrete block with two cells.
  CBH: () => [
    drawConcreteBlock(),
    drawShape(repeatPath('M11.5 25l7.4-8h14.5l-7.4 8z', 2, 19), 'accent'),
  ],
  // Glass blocks in a stack bond.
  MO: () =>
    markOther([
      drawShape(repeatGrid(traceRect([7, 13, 15, 15]), [3, 15], [3, 15]), 'glass'),
      drawLine(repeatGrid('M11 23v-6h6', [3, 15], [3, 15]), 'white'),
    ]),
};
