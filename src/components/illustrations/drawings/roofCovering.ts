import type {IllustrationColor} from '@/theme/illustrationColors';

import {drawGround, markOther, markUnknown} from '../kit/marks';
import {type Rect, repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawBox,
  drawDetail,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
  type Figure,
  transformFigure,
} from '../kit/shapes';
import {drawBlock, type Material} from '../kit/solids';
import {drawAggregate, drawSpeckles, traceBond} from '../kit/walls';

const SLOPE_RECT: Rect = [0, 0, 42, 36];

/** A house whose near roof slope shows `covering`, which is drawn to fill `SLOPE_RECT`. */
function drawCoveredSlope(covering: Figure): Figure {
  return [
    drawShape('M44 57v-14l11-35l7 28v12z', 'plasterDark'),
    drawBox([6, 42, 38, 15], 'plaster'),
    transformFigure('translate(13 8) skewX(-16)', covering),
  ];
}

/** Overlapping courses, painted from the eaves up to the ridge. `course` is the top one. */
function drawCourses(course: string, courseCount: number, fill: IllustrationColor): Figure {
  const gauge = 36 / courseCount;
  return Array.from({length: courseCount}, (_, index) =>
    transformFigure(`translate(0 ${(courseCount - 1 - index) * gauge})`, drawDetail(course, fill)),
  );
}

/** A flat roof of the given material, whose top face spans y = 13 to 35. */
function drawFlatRoof(material: Material, topFill: IllustrationColor): Figure {
  return [
    drawBlock([6, 40, 38, 17], [15, -20], 'plaster'),
    drawBlock([3, 35, 42, 6], [16, -22], material, topFill),
  ];
}

export const roofCoveringDrawings: DrawingMap = {
  // A covering laid over half of the battens.
  roof_covering: () =>
    drawCoveredSlope([
      drawBox(SLOPE_RECT, 'white'),
      drawLine(repeatPath('M21 4h21', 5, 0, 7) + repeatPath('M28 1v34', 2, 8), 'woodDark', 1.5),
      drawBox([0, 0, 22, 36], 'accentMedium'),
      drawHatch(traceBond([0, 0, 22, 36], 4.5)),
    ]),
  // A roof slope with no identifiable covering.
  RMT99: () => markUnknown(drawCoveredSlope(drawBox(SLOPE_RECT, 'concreteLight'))),
  // A bare concrete slab.
  RMN: () => [
    drawFlatRoof('concrete', 'concrete'),
    transformFigure('translate(19 13) skewX(-36)', drawAggregate([0, 0, 42, 22], 10)),
  ],
  // Rows of barrel tiles.
  RMT1: () =>
    drawCoveredSlope([
      drawBox(SLOPE_RECT, 'brickDark'),
      drawCourses(repeatPath('M1 0h5l1 8a3.5 3 0 0 1-7 0z', 6, 7), 4, 'brick'),
    ]),
  // Thin panels pressed into a tile profile.
  RMT2: () =>
    drawCoveredSlope([
      drawCourses(`M0 0h42v9${'q-3 4-6 0h-2.4'.repeat(5)}z`, 4, 'steel'),
      drawLine(repeatGrid('M5.4 3.5v4.5', [5, 8.4], [4, 9]), 'steelLight', 1.8),
    ]),
  // A bituminous sheet being unrolled over a roof deck.
  RMT3: () =>
    drawCoveredSlope([
      drawBox(SLOPE_RECT, 'concreteLight'),
      drawShape('M0 0h24v12h18v24h-42z', 'slateDark'),
      drawLine('M1 12h23M1 24h40', 'slateLight'),
      drawShape('M21-1a4.5 4 0 0 1 9 0v13h-9z', 'slate'),
      drawShape(traceEllipse(25.5, 12, 4.5, 4), 'concrete'),
      drawLine(traceEllipse(25.5, 12, 1.8, 1.5)),
    ]),
  // Thin dark rectangles in regular staggered courses.
  RMT4: () =>
    drawCoveredSlope([
      drawBox(SLOPE_RECT, 'slateDark'),
      drawHatch(
        repeatPath('M0 7.2h42', 4, 0, 7.2) +
          repeatGrid('M7 0v7.2', [5, 7], [3, 14.4]) +
          repeatGrid('M3.5 7.2v7.2', [6, 7], [2, 14.4]),
        'concrete',
      ),
    ]),
  // Thick, irregular, overlapping slabs of stone.
  RMT5: () =>
    drawCoveredSlope([
      drawBox(SLOPE_RECT, 'slateDark'),
      [
        'M0 22h12l1 12l-7 2l-7-2zM13 22h17l-1 13l-9-1l-6 1zM31 22h11l1 12l-12 2z',
        'M0 10h19l-1 12l-10 2l-9-2zM20 10h12l1 11l-6 3l-8-2zM33 10h9l1 13l-9-1z',
        'M0-1h10l1 10l-5 2l-7-1zM11-2l16 1l-1 12l-8-1l-6 1zM28-1h14l1 10l-8 2l-8-2z',
      ].map(course => [
        transformFigure('translate(.6 2.4)', drawShape(course, 'stoneDark')),
        drawShape(course, 'stone'),
      ]),
    ]),
  // Long corrugated sheets.
  RMT6: () =>
    drawCoveredSlope([
      drawShape(`M0 0h42v36${'q-1.5 3-3 0t-3 0'.repeat(7)}z`, 'steelLight'),
      drawLine(repeatPath('M4.5 1v35', 7, 6), 'steelDark', 1.8),
    ]),
  // Small split shingles of uneven width.
  RMT7: () =>
    drawCoveredSlope([
      drawBox(SLOPE_RECT, 'woodDark'),
      drawDetail(
        repeatGrid(
          'M0 0h4v6h-4zM4 0h6v5h-6zM10 0h4v5.6h-4zM0 6h2v5.5h-2zM2 6h5v6h-5zM7 6h7v5h-7z',
          [3, 14],
          [3, 12],
        ),
        'wood',
      ),
    ]),
  // Layers of thatch with ragged edges.
  RMT8: () =>
    drawCoveredSlope([
      drawCourses(`M0-1h42l1 13${'l-2 4l-2-4'.repeat(11)}z`, 3, 'straw'),
      drawHatch(repeatGrid('M3 4v6m2-4v5', [8, 5], [3, 12.5]), 'woodDark'),
      drawMember('M1 0h40', 'straw', 3.5),
    ]),
  // A thick layer of earth on projecting poles.
  RMT9: () => [
    drawFlatRoof('earth', 'earth'),
    transformFigure(
      'translate(19 13) skewX(-36)',
      drawSpeckles([2, 2, 38, 18], 28, 'earthDark', 1.3),
    ),
    drawShape(repeatPath(traceEllipse(10, 44, 2.6), 5, 7.5), 'woodDark'),
    drawLine(repeatPath('M22 26l-2-4m2 4v-5m0 5l2-4', 2, 20, -7), 'foliage', 1.3),
  ],
  // An array of photovoltaic panels.
  RMT10: () =>
    drawCoveredSlope([
      drawBox(SLOPE_RECT, 'concreteLight'),
      drawDetail(repeatGrid(traceRect([2.5, 2.5, 17.5, 14.5]), [2, 19.5], [2, 16.5]), 'navy'),
      drawHatch(repeatGrid('M8.3 3v13.5m5.9 0v-13.5M3 9.7h16.5', [2, 19.5], [2, 16.5]), 'glass'),
    ]),
  // Fabric stretched from a mast to guyed corners.
  RMT11: () => [
    drawLine('M32 4v52M9 38l2 18M55 38l-2 18', 'ink', 1.8),
    drawHatch('M9 38l-6 18M55 38l6 18'),
    drawShape('M32 9q5 21 24 29q-10-2-15 5q-9-6-18 0q-5-7-15-5q19-8 24-29z', 'white'),
    drawHatch('M32 9q-1 20-9 34M32 9q1 20 9 34'),
    drawGround(),
  ],
  // A glazed roof.
  RMTO: () =>
    markOther(
      drawCoveredSlope(drawShape(repeatGrid(traceRect([0, 0, 14, 18]), [3, 14], [2, 18]), 'glass')),
    ),
};
