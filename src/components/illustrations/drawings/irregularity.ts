import {drawFacade, drawGableWall, drawStoreys, drawWindows} from '../kit/facades';
import {drawArrow, drawCheckMark, drawGround, markOther, markUnknown} from '../kit/marks';
import {repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {drawPlan} from '../kit/plans';
import {
  drawAccent,
  drawBox,
  drawDashes,
  drawFill,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
  transformFigure,
} from '../kit/shapes';
import {drawBlock} from '../kit/solids';
import {drawMasonry} from '../kit/walls';

/** A plan with a large notch at its upper right and a small one at its lower left. */
function drawNotchedPlan(): Figure {
  return drawPlan('M8 8h21v25h27v23h-36v-11h-12z');
}

/** An elevation with an open ground storey and a small setback at the top. */
function drawIrregularElevation(): Figure {
  return [
    drawFacade([14, 7, 25, 11], 'concreteLight', 2, 1),
    drawFacade([14, 18, 36, 21], 'concreteLight', 3, 2),
    drawLine(repeatPath('M15 39v17', 3, 17), 'ink', 2),
    drawGround(),
  ];
}

export const irregularityDrawings: DrawingMap = {
  // An irregular plan beside an irregular elevation.
  plan_irregularity_or_vertical_irregularity: () => [
    drawPlan('M5 6h11v13h13v11h-24z'),
    drawAccent('M10 54L52 8', 1.4),
    drawShape('M33 58v-16h13v-18h13v34z', 'concreteLight'),
    drawWindows([46, 25, 13, 17], 1, 2),
    drawWindows([33, 42, 26, 15], 2, 2),
    drawLine('M29 58h33'),
  ],
  // The larger of two notches in a plan.
  IRPP: () => [
    drawFill(traceRect([29, 8, 27, 25]), 'accentLight'),
    drawNotchedPlan(),
    drawAccent('M29 8v25h27', 3.2),
  ],
  // The smaller of two notches in a plan.
  IRPS: () => [
    drawFill(traceRect([8, 45, 12, 11]), 'accentLight'),
    drawNotchedPlan(),
    drawAccent('M8 45h12v11', 3.2),
  ],
  // A uniform building beside a stepped one.
  regular_or_irregular: () => [
    drawFacade([5, 14, 21, 42], 'concreteLight', 2, 4),
    drawShape('M38 56v-11h-5v-20h9v-11h11v21h7v21z', 'accentLight', 'accent'),
    drawWindows([42, 14, 11, 42], 1, 4),
    drawGround(),
  ],
  // A tower at one end of a podium, uneven in both plan and height.
  structural_irregularity: () => [
    drawBlock([5, 14, 20, 42], [10, -8], 'concrete'),
    drawBlock([25, 39, 26, 17], [10, -8], 'concrete'),
    drawWindows([6, 15, 18, 40], 2, 4),
    drawAccent('M25 14v25h26M25 39l10-8', 2.4),
  ],
  // Four kinds of irregularity: notch, torsion, soft storey and setback.
  type_of_irregularity: () => [
    drawShape(
      'M6 6h10v12h12v10h-22zM36 6h22v22h-22zM6 35h22v13h-22zM36 58v-11h6v-12h10v12h6v11z',
      'concrete',
    ),
    drawAccent(
      'M16 6v12h12M7 49v9m10 0v-9m10 0v9M36 47h6v-12m10 0v12h6M47 23a6 6 0 1 1 6-6l-3-2m3 2l2-3',
    ),
  ],
  // The more severe of two irregularities in elevation: the open ground storey.
  IRVP: () => [
    drawFill(traceRect([14, 39, 36, 17]), 'accentLight'),
    drawIrregularElevation(),
    drawAccent(repeatPath('M15 40v15', 3, 17), 3),
  ],
  // The less severe of two irregularities in elevation: the small setback.
  IRVS: () => [
    drawFill(traceRect([39, 7, 11, 11]), 'accentLight'),
    drawIrregularElevation(),
    drawAccent('M39 7v11h11', 3.2),
  ],
  // A building whose regularity is not established.
  IR99: () =>
    markUnknown([
      drawFacade([9, 12, 26, 44], 'concreteLight', 2, 4),
      drawDashes('M35 34h19v22', 'muted', 1.5),
      drawGround(),
    ]),
  // Equal storeys, symmetric about an axis.
  IRRE: () => [
    drawFacade([13, 10, 38, 46], 'concreteLight', 4, 4),
    drawGround(),
    drawDashes('M32 3v59', 'accent', 1.5),
  ],
  // Storeys that are offset from one another.
  IRIR: () => [
    drawFacade([18, 40, 28, 16], 'concreteLight', 3, 1),
    drawFacade([8, 25, 48, 15], 'concreteLight', 5, 1),
    drawFacade([8, 9, 20, 16], 'concreteLight', 2, 1),
    drawGround(),
    drawAccent('M18 56v-16h-10v-31h20v16h28v15h-10v16'),
  ],
  // A building that is uniform in plan and height, checked.
  IRN: () => [
    drawBlock([7, 16, 32, 41], [13, -10], 'concrete'),
    drawWindows([8, 17, 30, 39], 3, 4),
    drawShape(traceEllipse(49, 48, 11), 'white'),
    drawCheckMark(49, 48.5),
  ],
  // A plan that twists about stiff walls at one corner.
  TOR: () => [
    transformFigure('rotate(-15 10 48)', drawDashes(traceRect([10, 22, 46, 28]), 'muted')),
    drawPlan(traceRect([10, 22, 46, 28])),
    drawLine('M22 23H11v26h11', 'ink', 4.5),
    drawAccent('M33 42.5a8.5 8.5 0 1 0 1.5-14', 2.2),
    drawArrow([34.5, 28.5], [30.5, 32]),
  ],
  // The inside corner between two wings, where stress concentrates.
  REC: () => [
    drawPlan('M8 8h20v28h28v20h-48z'),
    drawAccent(`${traceEllipse(28, 36, 8)}M28 36l-4 1l-1 4`),
    drawArrow([51, 13], [37, 27]),
  ],
  // A floor with skewed sides and a large cut-out.
  IRHO: () =>
    markOther([
      drawPlan('M6 14h34l18 42h-52zM15 25h19l9 21h-28z'),
      drawAccent('M15 25h19l9 21h-28z'),
    ]),
  // Stiff upper storeys over an open ground storey that sways.
  SOS: () => [
    drawFacade([18, 6, 38, 33], 'concreteLight', 3, 3),
    drawAccent(repeatPath('M19.5 40c0 7-8 8-8 15', 3, 17.5), 2.6),
    drawGround(),
  ],
  // Short studs that rack between the foundation and the floor.
  CRW: () => [
    drawGableWall([13, 21, 42, 20], 14, 'woodLight'),
    drawWindows([15, 22, 38, 16], 3, 1),
    drawAccent(repeatPath('M14.5 43l-4 9', 7, 6.5)),
    drawBox([12, 40, 44, 3], 'wood'),
    drawBox([7, 52, 47, 6], 'concrete'),
  ],
  // Columns restrained by part-height infill, cracked in their free length.
  SHC: () => [
    drawBox([4, 16, 56, 14], 'glass'),
    drawMasonry([4, 30, 56, 26]),
    drawShape(repeatPath(traceRect([11, 16, 10, 40]), 2, 32), 'concreteLight'),
    drawBox([3, 9, 58, 7], 'concrete'),
    drawAccent(repeatPath('M12 17.5l8 12m0-12l-8 12', 2, 32), 2.2),
    drawGround(),
  ],
  // Adjacent buildings with floors at different levels that collide.
  POP: () => [
    drawStoreys([6, 8, 24, 48], 4, 'concreteLight'),
    drawStoreys([32.5, 26, 25, 30], 2),
    drawShape('M31 17l2 6l6-3l-3 6l5 3l-7 1l-1 7l-4-6l-6 2l3-6l-4-5l7 1z', 'accent', 'white'),
    drawArrow([54, 18], [42, 18]),
    drawGround(),
  ],
  // Upper storeys that step back from the lower ones.
  SET: () => [
    drawFacade([7, 35, 50, 21], 'concreteLight', 5, 2),
    drawFacade([22, 6, 20, 29], 'concreteLight', 2, 3),
    drawAccent('M7 35h15v-29M57 35h-15v-29', 2.4),
    drawGround(),
  ],
  // Upper storeys that overhang a narrow base.
  CHV: () => [
    drawFacade([10, 35, 22, 21], 'concreteLight', 2, 2),
    drawFacade([10, 10, 47, 25], 'concreteLight', 4, 2),
    drawAccent('M32 55v-20h25', 2.6),
    drawArrow([50, 40], [50, 51]),
    drawGround(),
  ],
  // Columns of unequal length on a hillside.
  IRVO: () =>
    markOther([
      drawAccent('M11 34v22M27 34v15M43 34v8', 2.4),
      drawFacade([9, 12, 36, 22], 'concreteLight', 3, 2),
      drawShape('M3 59l58-25v25z', 'earthLight'),
    ]),
};
