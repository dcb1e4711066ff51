import {drawFrame} from '../kit/frames';
import {drawArrow, drawGround, drawMagnifier} from '../kit/marks';
import {repeatPath, traceScatter} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDetail,
  drawFill,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
  transformFigure,
} from '../kit/shapes';
import {drawBlock} from '../kit/solids';
import {drawCraneHook, drawLogEnd, drawTrowel} from '../kit/specimens';
import {drawAggregate, drawMasonry, drawRubble, drawSpeckles} from '../kit/walls';

export const materialConceptDrawings: DrawingMap = {
  // A cube cut to show gravel in cement paste.
  concrete: () => [
    drawBlock([7, 20, 38, 38], [13, -12], 'concrete'),
    drawDetail(traceScatter([8, 26, 31, 27], 12, 'l2-2.5l3.5 .8l.3 3l-3.3 1.7z'), 'stoneDark'),
    drawSpeckles([10, 23, 33, 33], 34, 'slate'),
  ],
  // A stack of hollow and solid blocks.
  concrete_blocks: () => [
    drawBlock([3, 41, 25, 15], [8, -8], 'concrete'),
    drawBlock([28, 41, 25, 15], [8, -8], 'concrete'),
    drawBlock([15, 26, 26, 15], [8, -8], 'concrete'),
    drawDetail(repeatPath('M20.5 24l4-4h8l-4 4z', 2, 11), 'slateDark'),
  ],
  // A spade in a heap of soil.
  earth: () => [
    drawMember('M41 28l6-17', 'wood', 2.6),
    drawLine('M47 11l-2-6.5l8 2.8z', 'ink', 1.6),
    drawShape('M35 24l13 4.5l-5 15l-13-4.5z', 'steel'),
    drawShape('M4 56c7-4 11-25 22-25s18 19 34 25z', 'earth'),
    drawSpeckles([17, 39, 22, 15], 16, 'earthDark', 1.5),
    drawGround(),
  ],
  // A brick over the flames of a kiln.
  fired_clay: () => [
    drawBlock([8, 17, 38, 14], [11, -9], 'brick'),
    drawShape(
      repeatPath('M16 58c-9 0-9-9-5-14l2 3c0-5 1-8 5-11c0 7 6 9 6 15c0 4-3 7-8 7z', 3, 16),
      'accentMedium',
    ),
    drawFill(repeatPath('M16 57c-5-1-3-6 .5-9c3 3 4.5 8-.5 9z', 3, 16), 'yellow'),
  ],
  // A magnified sample of the wall that resists a side load.
  material_of_the_lateral_load_resisting_system: () => [
    drawBox([17, 10, 18, 46], 'brick'),
    drawFrame([17, 10, 36, 46], 2, 3),
    drawArrow([2, 10], [14, 10]),
    drawArrow([6, 25], [14, 25]),
    drawMagnifier(39, 34, drawMasonry([30, 25, 18, 18], 'brick', 4.5)),
  ],
  // A magnified mortar joint and bolt: the details of a material.
  material_properties: () => [
    drawMasonry([4, 8, 30, 40]),
    drawBox([34, 8, 14, 40], 'steel'),
    drawLine(repeatPath('M41 13h.1', 5, 0, 7), 'ink', 3),
    drawMagnifier(36, 37, [
      drawDetail(repeatPath('M26.5 30h8v6h-8z', 2, 0, 8), 'brick'),
      drawShape('M37 37l2.5-4.3h5l2.5 4.3l-2.5 4.3h-5z', 'steel'),
    ]),
  ],
  // Two ways to build a wall: lifting a panel and laying bricks.
  material_technology: () => [
    drawAccent('M8 28l8-11l8 11', 1.4),
    drawCraneHook(16, 17),
    drawBox([4, 28, 24, 22], 'concrete'),
    drawMasonry([33, 41, 27, 15]),
    transformFigure('translate(33 38) scale(.75)', drawTrowel(0, 0)),
    drawGround(),
  ],
  // Swatches of concrete, masonry, steel and wood.
  material_type: () => [
    drawBox([6, 6, 24, 24], 'concrete'),
    drawAggregate([6, 6, 24, 24], 6),
    drawMasonry([34, 6, 24, 24], 'brick', 6),
    drawShape('M7 34h22v5h-8.5v14h8.5v5h-22v-5h8.5v-14h-8.5z', 'steel'),
    drawLogEnd(46, 46, 12),
  ],
  // A trowel spreading a mortar bed.
  mortar: () => [
    drawBox([6, 36, 52, 21], 'concreteLight'),
    drawShape(
      'M6 37h25v8.5h-25zM34 37h24v8.5h-24zM6 48.5h11v8.5h-11zM20 48.5h24v8.5h-24zM47 48.5h11v8.5h-11z',
      'brick',
    ),
    drawShape('M6 37q-1-6 6-5q4-4 9-1q6-3 10 0q8-2 12 6z', 'concreteLight'),
    drawTrowel(21, 26),
  ],
  // A stone wall with an arched doorway.
  stone_masonry: () => [
    drawRubble([5, 10, 54, 46], 4, 6),
    drawShape('M18 56v-18a14 14 0 0 1 28 0v18z', 'stoneLight'),
    drawLine('M18 47h28M18 38h28M32 38l-11.3-8.2M32 38l-4.3-13.3M32 38l4.3-13.3M32 38l11.3-8.2'),
    drawShape('M24 56v-18a8 8 0 0 1 16 0v18z', 'slateDark'),
  ],
};
