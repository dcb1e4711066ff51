import type {IllustrationColor} from '@/theme/illustrationColors';

import {repeatGrid, repeatPath, traceEllipse, traceRect, traceScatter} from './paths';
import {
  drawAccent,
  drawBox,
  drawDetail,
  drawFill,
  drawHatch,
  drawLine,
  drawShape,
  type Figure,
  repeatFigure,
} from './shapes';
import {type Depth, drawBlock, drawPrism, drawSteelBeam, type Material} from './solids';

/**
 * Cutaways of the spanning systems that floors and roofs share. Each is cut at x = 3 to 53, and its
 * top face runs from y = 32 at the cut to y = 21 at the back.
 */

export const DECK_DEPTH: Depth = [8, -11];

function drawLayer(
  y: number,
  thickness: number,
  material: Material,
  topFill?: IllustrationColor,
): Figure {
  return drawBlock([3, y, 50, thickness], DECK_DEPTH, material, topFill);
}

/** Joints that divide the top face into strips along the span. */
function traceTopJoints(stripCount: number): string {
  return repeatPath(`M${3 + 50 / stripCount} 32l8-11`, stripCount - 1, 50 / stripCount);
}

function drawJoists(y: number, width: number, count: number): Figure {
  return repeatFigure(
    drawBlock([6, y, width, 11], DECK_DEPTH, 'wood'),
    count,
    (44 - width) / (count - 1),
  );
}

/** A steel beam along the cut, seen from the side. */
function drawSteelGirder(y: number): Figure {
  return [
    drawBox([3, y, 50, 11], 'steel'),
    drawShape(repeatPath(traceRect([2, y, 52, 2.2]), 2, 0, 9), 'steelDark'),
    drawLine(repeatGrid(`M7 ${y + 4}h.1`, [2, 42], [2, 3]), 'ink', 1.5),
  ];
}

/** Shallow brick arches that spring from the bottom flanges of steel beams. */
export function drawJackArches(): Figure {
  return [
    drawPrism('3,32 53,32 53,48 51,48 51,39 5,39 5,48 3,48', DECK_DEPTH, 'stone'),
    drawFill(repeatPath('M5 38h23v10q-11.5-9-23 0z', 2, 23), 'stone'),
    drawShape(repeatPath('M5 42q11.5-11 23 0v6q-11.5-10-23 0z', 2, 23), 'brick'),
    drawHatch(repeatPath('M8.5 39.2l2 5M14 36.8l.5 6.3M19 36.8l-.5 6.3M24.5 39.2l-2 5', 2, 23)),
    drawAccent(repeatPath('M2 36h6m-3 0v13m-3 0h6', 3, 23)),
  ];
}

/** Hollow clay blocks between reinforced concrete ribs. */
export function drawRibbedBlockSlab(): Figure {
  return [
    drawLayer(32, 16, 'concrete'),
    drawShape(repeatPath(traceRect([8.5, 37, 16.5, 11]), 2, 22.5), 'brick'),
    drawFill(
      repeatPath(repeatGrid(traceRect([10.3, 38.8, 3.4, 3]), [3, 4.7], [2, 4.4]), 2, 22.5),
      'accent',
    ),
    drawLine(repeatPath('M5.7 45h.1', 3, 22.25), 'ink', 2.2),
  ];
}

/** A slab that bears directly on flared column heads. */
export function drawFlatSlab(): Figure {
  return [
    drawShape(repeatPath('M6 38h15l-5 6v16h-5v-16z', 2, 29), 'concrete'),
    drawLayer(32, 6.5, 'concrete'),
    drawAccent('M6 35.3h44', 1.4),
  ];
}

/** A slab cast in one piece with its downstand beams. */
export function drawBeamAndSlab(): Figure {
  return [
    drawPrism(
      '3,32 53,32 53,37 47,37 47,52 37,52 37,37 19,37 19,52 9,52 9,37 3,37',
      DECK_DEPTH,
      'concrete',
    ),
    drawAccent(repeatPath(traceRect([11.5, 35, 5, 14.5]), 2, 28), 1.3),
  ];
}

function drawPlankEnds(y: number): Figure {
  return [
    drawShape(repeatPath(traceRect([3, y, 25, 11]), 2, 25), 'concrete'),
    drawDetail(
      repeatPath(repeatPath(traceEllipse(8.5, y + 5.5, 2.5, 3.2), 3, 7), 2, 25),
      'slateDark',
    ),
  ];
}

/** Hollow-core planks with an open joint between them. */
export function drawUntoppedPlanks(): Figure {
  return [drawLayer(32, 11, 'concrete'), drawPlankEnds(32), drawAccent('M28 43v-11l8-11', 1.8)];
}

/** Hollow-core planks under a continuous reinforced topping. */
export function drawToppedPlanks(): Figure {
  return [
    drawLayer(37, 11, 'concrete'),
    drawPlankEnds(37),
    drawLayer(32, 5, 'concrete', 'accentLight'),
    drawBox([3, 32, 50, 5], 'accentMedium'),
    drawHatch(`${traceTopJoints(8)}M5.7 28.3h50M8.3 24.7h50`, 'accent'),
  ];
}

/** Separate precast slabs that bear on steel beams. */
export function drawSlabsOnSteel(): Figure {
  return [
    repeatFigure(drawSteelBeam([3, 39, 10, 14], 2.4, DECK_DEPTH), 3, 20),
    drawLayer(32, 7, 'concrete'),
    drawAccent('M28 39v-7l8-11M7 26.5h50v7', 1.5),
  ];
}

/** Thin plate on steel joists. */
export function drawPlateOnSteel(): Figure {
  return [
    repeatFigure(drawSteelBeam([3, 34, 10, 16], 2.4, DECK_DEPTH), 3, 20),
    drawLayer(32, 2, 'steel'),
    drawHatch(repeatPath(repeatPath('M9 30l2.5-1.5m1.5 0l1.5 1.5', 5, 9), 3, 2.4, -3), 'steelDark'),
  ];
}

/** Concrete on profiled steel sheet, fixed to a beam by shear studs. */
export function drawCompositeDeck(): Figure {
  const profile = `M3 44${'h4l2.5-6h5l2.5 6h1.33'.repeat(3)}h4`;
  return [
    drawLayer(32, 12, 'concrete'),
    drawFill(`${profile}z`, 'slateDark'),
    drawSteelGirder(45),
    drawLine(repeatPath('M19.7 44v-8m-1.5 0h3', 2, 15.33), 'ink', 1.3),
    drawAccent(profile),
  ];
}

/** Narrow boards on timber joists. */
export function drawBoardsOnJoists(): Figure {
  return [
    drawJoists(34.5, 5, 3),
    drawLayer(32, 2.5, 'wood'),
    drawHatch(
      `${repeatPath('M5 29.25h50', 3, 2, -2.75)}M22 32l2-2.75M42 29.25l2-2.75M26 26.5l2-2.75`,
    ),
  ];
}

/** A thick layer of earth and stones on boards and large timber beams. */
export function drawFillOnJoists(): Figure {
  return [
    drawJoists(46, 8, 3),
    drawLayer(43, 3, 'wood'),
    drawLayer(32, 11, 'earth'),
    drawDetail(traceScatter([5, 36, 42, 4.5], 10, 'l1.5-2l2.5 .6l.2 2l-2.4 1z'), 'stone'),
  ];
}

/** Large nailed sheets on slender joists. */
export function drawSheetsOnJoists(): Figure {
  return [
    drawJoists(34.5, 3, 5),
    drawLayer(32, 2.5, 'wood'),
    drawLine(traceTopJoints(2)),
    drawAccent(repeatPath('M7.5 30h.1M26.5 30h.1M32.5 30h.1M51.5 30h.1', 3, 2.5, -3.5), 1.9),
  ];
}

/** Prefabricated panels with a light core between two wood skins. */
export function drawSandwichPanels(): Figure {
  return [
    drawLayer(32, 12, 'wood'),
    drawBox([3, 34.7, 50, 6.6], 'white'),
    drawAccent(`M3 40.5${'l3.125-5l3.125 5'.repeat(8)}`, 1),
    drawLine('M28 44v-12l8-11', 'ink', 1.5),
  ];
}
