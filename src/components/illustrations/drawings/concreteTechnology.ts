import {drawGround, markUnknown} from '../kit/marks';
import {repeatPath, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
  type Figure,
} from '../kit/shapes';
import {drawCraneHook} from '../kit/specimens';
import {drawAggregate} from '../kit/walls';

/** A beam and two columns cast as one piece. */
function drawMonolithicPortal(): Figure {
  return [drawShape('M9 18h46v38h-8v-23h-30v23h-8z', 'concrete'), drawGround()];
}

export const concreteTechnologyDrawings: DrawingMap = {
  // A concrete frame that shows no sign of how it was cast.
  CT99: () => markUnknown(drawMonolithicPortal()),
  // Concrete poured from a chute into propped formwork.
  CIP: () => [
    drawShape('M21 56v-22q6 0 8-3q-1-12 8-19l3 4q-6 5-5 15q2 3 8 3v22z', 'concrete'),
    drawAggregate([21, 34, 22, 22], 5),
    drawShape('M35 11l21-8l3 7l-21 8z', 'steel'),
    drawMember('M6 54l10-20M58 54l-10-20', 'wood', 2.4),
    drawShape(repeatPath(traceRect([17, 24, 4, 32]), 2, 26), 'accentMedium'),
    drawGround(),
  ],
  // A finished wall panel lowered into place by crane.
  PC: () => [
    drawShape(repeatPath(traceRect([4, 48, 27, 12]), 2, 29), 'concrete'),
    drawAccent('M21 25l11-10l11 10', 1.6),
    drawCraneHook(32, 15),
    drawBox([16, 25, 32, 19], 'concrete'),
    drawBox([26, 30, 12, 9], 'white'),
  ],
  // A draped post-tensioning tendon anchored at the ends of a monolithic beam.
  CIPPS: () => [
    drawMonolithicPortal(),
    drawAccent('M2 21.5l7 1.5q23 13 46 0l7-1.5'),
    drawShape(repeatPath(traceRect([6, 19, 3, 8]), 2, 49), 'accent'),
  ],
  // A lifted girder with straight pretensioned strands.
  PCPS: () => [
    drawLine('M15 34l17-16l17 16', 'ink', 1.3),
    drawCraneHook(32, 18),
    drawBox([7, 34, 50, 19], 'concrete'),
    drawBox([7, 37.5, 50, 6], 'concreteDark'),
    drawAccent('M2 46.5h60M2 50h60', 1.7),
  ],
};
