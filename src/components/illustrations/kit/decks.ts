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
import {type Depth, drawBlock, drawSteelBeam, type Material} from './solids';
import {drawSpeckles} from './walls';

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
    drawBlock([6, y, width, 14], DECK_DEPTH, 'wood'),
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
    drawShape('M53 32l8-11v20l-8 11z', 'stoneDark'),
    drawShape('M3 32l8-11h50l-8 11z', 'stoneLight'),
    drawShape('M3 32h50v20h-2v-7h-46v7h-2z', 'stone'),
    drawShape(repeatPath('M5 44q11.5-11 23 0v8q-11.5-11-23 0z', 2, 23), 'brick'),
    drawHatch(repeatPath('M8.5 41.2l2 6.8M14 38.8l.5 7.8M19 38.8l-.5 7.8M24.5 41.2l-2 6.8', 2, 23)),
    drawAccent(repeatPath('M2 37h6m-3 0v16m-3 0h6', 3, 23)),
  ];
}

/** Hollow clay blocks between reinforced concrete ribs. */
export function drawRibbedBlockSlab(): Figure {
  const cells = `M10 43v-1l2.6-3h1v4zM15 39h3.5v4h-3.5zM23.5 43v-1l-2.6-3h-1v4z${repeatPath(traceRect([10, 44.6, 3.6, 3.8]), 3, 4.95)}`;
  return [
    drawLayer(32, 18, 'concrete'),
    drawShape(repeatPath('M8.3 50v-8.5l3.7-4.3h9.5l3.7 4.3v8.5z', 2, 22.5), 'brick'),
    drawFill(repeatPath(cells, 2, 22.5), 'slateDark'),
    drawAccent(repeatPath('M5.7 46.5h.1', 3, 22.25), 3),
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
    repeatFigure(drawBlock([8, 37, 10, 15], DECK_DEPTH, 'concrete'), 2, 30),
    drawLayer(32, 5, 'concrete'),
    drawShape('M3 32h50v5h-5v15h-10v-15h-20v15h-10v-15h-5z', 'concrete'),
    drawAccent(repeatPath(traceRect([10.5, 35, 5, 14.5]), 2, 30), 1),
    drawAccent(repeatGrid('M11.3 35.8h.1m3.2 0h.1', [2, 30], [2, 12.9]), 2.2),
  ];
}

function drawPlankEnds(y: number): Figure {
  return [
    drawShape(repeatPath(traceRect([3, y, 25, 16]), 2, 25), 'concrete'),
    drawDetail(
      repeatPath(repeatPath(traceEllipse(8.5, y + 8, 2.4, 4.8), 3, 7), 2, 25),
      'slateDark',
    ),
  ];
}

/** Hollow-core planks with an open joint between them. */
export function drawUntoppedPlanks(): Figure {
  return [drawLayer(32, 16, 'concrete'), drawPlankEnds(32), drawAccent('M28 48v-16l8-11', 1.8)];
}

/** Hollow-core planks under a continuous reinforced topping. */
export function drawToppedPlanks(): Figure {
  return [
    drawLayer(37, 16, 'concrete'),
    drawPlankEnds(37),
    drawLayer(32, 5, 'concrete', 'accentLight'),
    drawBox([3, 32, 50, 5], 'accentMedium'),
    drawHatch(`${traceTopJoints(8)}M5.7 28.3h50M8.3 24.7h50`, 'accent'),
  ];
}

/** Separate precast slabs that bear on steel beams. */
export function drawSlabsOnSteel(): Figure {
  return [
    repeatFigure(drawSteelBeam([4, 40, 14, 18], 3.4, DECK_DEPTH), 2, 34),
    drawLayer(32, 8, 'concrete'),
    drawAccent(repeatPath('M5.7 28.3h50v8', 2, 2.65, -3.65), 1.2),
  ];
}

/** Thin plate on steel joists. */
export function drawPlateOnSteel(): Figure {
  return [
    repeatFigure(drawSteelBeam([4, 34, 14, 20], 3.4, DECK_DEPTH), 2, 34),
    drawLayer(32, 2, 'steel'),
    drawHatch(repeatPath(repeatPath('M9 30l2.5-1.5m1.5 0l1.5 1.5', 5, 9), 3, 2.4, -3), 'steelDark'),
  ];
}

/** Concrete on profiled steel sheet, fixed to a beam by shear studs. */
export function drawCompositeDeck(): Figure {
  const profile = `M3 44${'h4l2.5-6h5l2.5 6h1.33'.repeat(3)}h4`;
  return [
    drawLayer(32, 12, 'concrete'),
    drawFill(`${profile}z`, 'white'),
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
    drawDetail(traceScatter([5, 36, 42, 4.5], 7, 'l1.5-2l2.5 .6l.2 2l-2.4 1z'), 'stone'),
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

/** Prefabricated panels with a foam core between two wood skins, joined by a spline. */
export function drawSandwichPanels(): Figure {
  return [
    drawLayer(32, 16, 'wood'),
    drawBox([3, 35.2, 50, 9.6], 'white'),
    drawSpeckles([5, 37, 46, 6], 30, 'concrete', 1.5),
    drawBox([25, 35.2, 6, 9.6], 'accent'),
    drawLine('M28 48v-3.2m0-9.6V32l8-11'),
  ];
}
