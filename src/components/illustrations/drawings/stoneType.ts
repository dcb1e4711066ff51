import {markOther, markUnknown} from '../kit/marks';
import {type Rect, traceScatter} from '../kit/paths';
import {
  drawDetail,
  drawFill,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {type Depth, drawBlock} from '../kit/solids';
import {drawSpeckles} from '../kit/walls';

const SAMPLE_RECT: Rect = [5, 22, 43, 34];
const SAMPLE_DEPTH: Depth = [11, -11];

function drawBoulder(): Figure {
  return [
    drawShape('M5 47l5-20l17-11l19 6l11 20l-7 14h-36z', 'stone'),
    drawShape('M10 27l17-11l19 6l-10 12z', 'stoneLight'),
    drawShape('M46 22l11 20l-7 14h-10l-4-22z', 'stoneDark'),
  ];
}

/** One hexagonal column of basalt whose top face is centred on the point. */
function drawBasaltColumn(x: number, y: number, height: number): Figure {
  return [
    drawShape(`M${x - 9} ${y}v${height}l4.5 4h9l4.5-4v${-height}z`, 'slateDark'),
    drawLine(`M${x - 4.5} ${y + 4}v${height}m9 0v${-height}`),
    drawShape(`M${x - 9} ${y}l4.5-4h9l4.5 4l-4.5 4h-9z`, 'slateLight'),
  ];
}

export const stoneTypeDrawings: DrawingMap = {
  // A boulder of undetermined rock.
  SP99: () => markUnknown(drawBoulder()),
  // A pale block with fossil shells.
  SPLI: () => [
    drawBlock(SAMPLE_RECT, SAMPLE_DEPTH, 'plaster'),
    drawLine(
      'M19 38a1.5 1.5 0 0 1 3 0a3.3 3.3 0 0 1-6.6 0a5.2 5.2 0 0 1 10.4 0a7.3 7.3 0 0 1-14.6 0h4',
      'stoneDark',
      1.4,
    ),
    drawLine('M38 52l-6-7q6-6 12 0zl-2-9m2 9l2-9M33 30q3-3 6 0M11 51h4', 'stoneDark'),
  ],
  // A warm block with sand grains and cross-bedding.
  SPSA: () => [
    drawBlock(SAMPLE_RECT, SAMPLE_DEPTH, 'earth'),
    drawFill(
      'M5.6 29q11-3 21 0t21 0v5q-11 3-21 0t-21 1zM5.6 45q11-4 21-1t21-1v6q-11 3-21 0t-21 0z',
      'brickDark',
    ),
    drawHatch('M48 29l11-11M48 34l11-11M48 43l11-11M48 49l11-11'),
    drawSpeckles([7, 24, 39, 30], 50, 'earthLight', 0.9),
  ],
  // A porous block in front of the volcano whose ash formed it.
  SPTU: () => [
    drawShape('M38 13c-7-1-6-8 0-7c2-5 10-4 11 0c7-1 7 7 0 7z', 'concreteLight'),
    drawShape('M24 40l15-25h9l14 25z', 'slateLight'),
    drawFill('M39 15.5h9l3 6l-4-1l-3 4l-3-4l-5 1z', 'accent'),
    drawBlock([4, 35, 38, 24], [8, -7], 'stone'),
    drawDetail(
      traceScatter([7, 39, 29, 17], 11, 'a1.7 1.3 0 1 0 3.4 0a1.7 1.3 0 1 0-3.4 0'),
      'stoneDark',
    ),
  ],
  // Dark sheets split along their cleavage.
  SPSL: () =>
    [6, 3, 8, 4, 7].map((x, index) => drawBlock([x, 49 - index * 5, 37, 3], [16, -15], 'slate')),
  // A block of coarse black, white and pink crystals.
  SPGR: () => [
    drawBlock(SAMPLE_RECT, SAMPLE_DEPTH, 'concrete'),
    drawFill(traceScatter([7, 25, 36, 27], 26, 'l3-1l1 3l-3 1z'), 'accentLight'),
    drawFill(traceScatter([9, 24, 34, 29], 19, 'l-2 1l1 2l2-1z'), 'white'),
    drawFill(traceScatter([6, 24, 39, 29], 34, 'l2 .4l-.6 1.8l-1.6-.6z'), 'ink'),
  ],
  // Dark hexagonal columns.
  SPBA: () => [
    drawBasaltColumn(32, 9, 38),
    drawBasaltColumn(16, 22, 29),
    drawBasaltColumn(48, 27, 24),
    drawBasaltColumn(31, 39, 17),
  ],
  // A veined boulder.
  SPO: () => markOther([drawBoulder(), drawLine('M10 44l8-5l5 5l9-3M17 52l6-8', 'white', 1.4)]),
};
