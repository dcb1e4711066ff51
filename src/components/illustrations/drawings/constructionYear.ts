import {drawFrame} from '../kit/frames';
import {drawApproximationMark, drawArrow, drawDoubleArrow, markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDashes,
  drawFill,
  type DrawingMap,
  drawLine,
  drawMember,
  type Figure,
  transformFigure,
} from '../kit/shapes';

function drawCalendar(): Figure {
  return [
    drawBox([15, 7, 34, 29], 'white'),
    drawBox([15, 7, 34, 7], 'slate'),
    drawLine('M23 4v5M41 4v5', 'ink', 2),
    drawFill(repeatGrid(traceRect([19, 17.5, 5, 3.6]), [4, 7], [3, 5.7]), 'concrete'),
  ];
}

function drawTimeline(): Figure {
  return [
    drawCalendar(),
    drawArrow([3, 56], [61, 56], 'ink'),
    drawLine(repeatPath('M10 53.5v5', 5, 11)),
  ];
}

export const constructionYearDrawings: DrawingMap = {
  // A calendar beside a building under a tower crane.
  date_of_construction_or_retrofit: () => [
    drawMember('M9 55v-48M4 11h38', 'yellow', 3),
    drawLine('M9 4l28 6M26 13v9'),
    drawBox([20, 22, 12, 4], 'accent'),
    drawFrame([16, 34, 20, 22], 2, 2),
    transformFigure('translate(24 23) scale(.76)', drawCalendar()),
  ],
  // A timeline with no date marked.
  Y99: () => markUnknown(drawTimeline()),
  // One point on the timeline.
  YEX: () => [
    drawTimeline(),
    drawFill(traceRect([25.5, 22.5, 6, 5]), 'accent'),
    drawArrow([32, 40], [32, 50]),
    drawAccent('M32 56h.1', 6),
  ],
  // An interval closed at both ends.
  YBET: () => [
    drawTimeline(),
    drawFill(traceRect([19, 22.5, 26, 5]), 'accent'),
    drawAccent('M15 41v15h34v-15', 2.4),
    drawDoubleArrow([18, 46], [46, 46]),
  ],
  // An interval closed at its later end only.
  YPRE: () => [
    drawTimeline(),
    drawFill('M19 17h26v4.6h-26zM19 22.7h12v4.6h-12z', 'accent'),
    drawAccent('M3 56h40v-15', 2.4),
    drawArrow([43, 46], [6, 46]),
  ],
  // A loose span around one point.
  YAPP: () => [
    drawFill(traceEllipse(32, 56, 15, 5), 'accentLight'),
    drawTimeline(),
    drawDashes(traceEllipse(32, 25, 10, 7), 'accent', 1.5),
    drawApproximationMark(32, 44),
  ],
};
