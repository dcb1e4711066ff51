import type {IllustrationColor} from '@/theme/illustrationColors';

import {drawGround, markOther, markUnknown} from '../kit/marks';
import {repeatPath, traceEllipse} from '../kit/paths';
import {
  drawAccent,
  drawBox,
  drawDetail,
  type DrawingMap,
  drawLine,
  drawShape,
  type Figure,
  transformFigure,
} from '../kit/shapes';
import {drawSteelBeam} from '../kit/solids';

function drawRolledSection(): Figure {
  return drawSteelBeam([6, 27, 28, 31], 5, [24, -19]);
}

function drawPipe(fill: IllustrationColor): Figure {
  return [
    drawShape('M9.8 33.8l22-22a13 13 0 0 1 18.4 18.4l-22 22z', fill),
    drawShape(traceEllipse(19, 43, 13), 'concreteLight'),
    drawShape(traceEllipse(19, 43, 9.5), 'slateDark'),
  ];
}

export const metalTechnologyDrawings: DrawingMap = {
  // A steel member of undetermined make.
  S99: () => markUnknown(drawRolledSection()),
  // A lipped channel folded from thin sheet, with service holes in its web.
  SL: () => [
    drawShape('M10 27l28-19v31l-28 19z', 'steel'),
    drawShape('M10 58l28-19h16l-28 19z', 'steelLight'),
    drawDetail(repeatPath(traceEllipse(19, 38, 2.2, 4), 2, 13, -6), 'white'),
    drawShape('M26 52l28-19v6l-28 19zM26 27l28-19v6l-28 19z', 'steelDark'),
    drawShape('M10 27l28-19h16l-28 19z', 'steelLight'),
    drawAccent('M26 33v-6h-16v31h16v-6', 1.8),
  ],
  // An I-section with thick flanges and web.
  SR: drawRolledSection,
  // A stay cable in a cast socket.
  SO: () =>
    markOther(
      transformFigure('rotate(40 32 32)', [
        drawBox([2, 32, 36, 8], 'steelLight'),
        drawLine(repeatPath('M2 40l6-8', 8, 4.3)),
        drawShape(
          `M36 30.5l14-3a8.5 8.5 0 1 1 0 17l-14-3z${traceEllipse(50, 36, 3.5)}`,
          'steelDark',
        ),
      ]),
    ),
  // A tube of undetermined metal.
  ME99: () => markUnknown(drawPipe('slateLight')),
  // Cast-iron columns with an ornamental arch.
  MEIR: () => [
    drawLine(
      `M13 30a19 17 0 0 1 38 0${repeatPath(traceEllipse(17.3, 14.8, 3), 2, 29.4)}`,
      'slateDark',
      1.8,
    ),
    drawShape(
      repeatPath('M10 11h4v17h2.5l-2.5 5v16l2.5 3v4h-9v-4l2.5-3v-16l-2.5-5h2.5z', 2, 40),
      'slateDark',
    ),
    drawBox([5, 7, 54, 4], 'slateDark'),
    drawGround(),
  ],
  // A bright aluminium tube.
  MEO: () => markOther(drawPipe('white')),
};
