import {drawArrow, drawGround, markOther, markUnknown} from '../kit/marks';
import {repeatGrid, repeatPath, traceEllipse, traceRect, traceScatter} from '../kit/paths';
import {
  drawBox,
  drawDetail,
  drawFill,
  drawHatch,
  type DrawingMap,
  drawLine,
  drawMember,
  drawShape,
} from '../kit/shapes';
import {drawEarthWall} from '../kit/specimens';
import {drawSpeckles} from '../kit/walls';

export const earthTechnologyDrawings: DrawingMap = {
  // An earth wall that shows no sign of how it was built.
  ET99: () => markUnknown(drawEarthWall()),
  // Lift lines and tie holes below the formwork and rammer.
  ETR: () => [
    drawFill(traceRect([5, 26, 54, 32]), 'earth'),
    drawFill(repeatPath('M5 31q13-2 27 0t27 0v5.7h-54z', 3, 0, 10.65), 'earthLight'),
    drawSpeckles([7, 28, 50, 28], 46, 'earthDark', 0.9),
    drawHatch('M5 36.7h54M5 47.4h54'),
    drawLine(traceRect([5, 26, 54, 32])),
    drawDetail(repeatGrid(traceEllipse(13, 36.7, 1.9), [3, 19], [2, 10.7]), 'accent'),
    drawMember('M43 4v8', 'wood', 2.2),
    drawBox([39, 11, 8, 8], 'slate'),
    drawShape(repeatPath(traceRect([27, 19, 33, 5]), 2, 0, 5), 'wood'),
    drawMember('M31 16v15M56 16v15', 'woodDark', 2.2),
  ],
  // Wet lumps of mud and straw piled up with no formwork.
  ETC: () => [
    drawShape('M5 57q0-12 2-19h50q2 7 2 19z', 'earth'),
    drawShape(repeatPath(traceEllipse(13, 38, 6.3, 5.2), 4, 12.7), 'earth'),
    drawShape(repeatPath(traceEllipse(18, 30, 6.3, 5), 3, 12.7), 'earthLight'),
    drawShape(traceEllipse(26, 13, 6.5, 5.3), 'earthLight'),
    drawHatch(
      `${traceScatter([8, 46, 45, 9], 11, 'l3-1')}${repeatPath('M15 31l5-2', 3, 12.7)}${repeatPath('M11 38l4 2', 4, 12.7)}M23 14l5-2`,
      'earthDark',
    ),
    drawArrow([39, 7], [39, 21]),
    drawGround(57),
  ],
  // A dome of earthbags.
  ETO: () =>
    markOther([
      drawShape(
        [48, 46, 40, 30, 14]
          .map(
            (width, index) =>
              `M${32 - width / 2} ${56 - index * 8}a4 4 0 0 1 0-8h${width}a4 4 0 0 1 0 8z`,
          )
          .join(''),
        'earth',
      ),
      drawShape('M26 56v-11a6 6 0 0 1 12 0v11z', 'slateDark'),
    ]),
};
