import {drawFacade, drawWindows} from '../kit/facades';
import {drawSoil} from '../kit/ground';
import {drawArrow, markOther, markUnknown} from '../kit/marks';
import {repeatPath, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDashes,
  type DrawingMap,
  drawShape,
  type Figure,
} from '../kit/shapes';

/** The lowest storey of a building on a section through the soil. */
function drawSite(gradeY: number): Figure {
  return [
    drawSoil(gradeY),
    drawFacade([13, 4, 38, gradeY - 4], 'plaster', 3, Math.round(gradeY / 16)),
  ];
}

export const foundationDrawings: DrawingMap = {
  // A spread footing and a piled footing under one building.
  foundation_system: () => [
    drawSite(28),
    drawShape(
      'M15 28h6v8h5v6h-16v-6h5zM43 28h6v5h5v5h-1v20h-4v-20h-6v20h-4v-20h-1v-5h5z',
      'accentMedium',
    ),
  ],
  // A foundation that cannot be seen.
  FOS99: () => markUnknown([drawSite(32), drawDashes('M13 32v18h38v-18', 'slate', 1.5)]),
  // Embedded footings joined by a tie-beam, which resist a side load.
  FOSSL: () => [
    drawSite(34),
    drawShape('M13 34h38v12h6v6h-19v-6h6v-5h-24v5h6v6h-19v-6h6z', 'concrete'),
    drawAccent('M11 49h5.5v-19M53 49h-5.5v-19M16.5 37.5h31', 1.7),
    drawArrow([2, 22], [10, 22]),
  ],
  // Posts that rest on surface stones and slide off them.
  FOSN: () => [
    drawSoil(48),
    drawShape(repeatPath('M8 48l2-5h8l2 5z', 3, 16), 'stone'),
    drawShape(repeatPath(traceRect([17, 33, 3.5, 10]), 3, 16), 'wood'),
    drawFacade([16, 6, 38, 27], 'plaster', 3, 2),
    drawArrow([2, 22], [13, 22]),
    drawArrow([20, 55], [46, 55]),
  ],
  // Vertical and raked piles tied into one cap.
  FOSDL: () => [
    drawSite(21),
    drawShape('M16 27h5l-10 32l-5-1zM43 27h5l10 31l-5 1z', 'accentMedium'),
    drawBox([29.5, 27, 5, 32], 'concrete'),
    drawBox([10, 21, 44, 7], 'concrete'),
    drawArrow([2, 13], [10, 13]),
  ],
  // Slender vertical piles with no cap, which carry only gravity load.
  FOSDN: () => [
    drawSite(21),
    drawShape(repeatPath('M14 21h3.4v35l-1.7 4l-1.7-4z', 3, 16.3), 'concrete'),
    drawArrow([24, 30], [24, 48]),
    drawArrow([40, 30], [40, 48]),
  ],
  // A buoyant raft.
  FOSO: () =>
    markOther([
      drawSite(32),
      drawBox([8, 32, 48, 15], 'concrete'),
      drawWindows([9, 32, 46, 15], 4, 1, 'white'),
    ]),
};
