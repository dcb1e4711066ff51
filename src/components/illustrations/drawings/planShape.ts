import {drawWindows} from '../kit/facades';
import {markUnknown} from '../kit/marks';
import {traceEllipse, traceRect} from '../kit/paths';
import {drawPlan} from '../kit/plans';
import {drawDashes, drawFill, type DrawingMap, drawShape} from '../kit/shapes';
import {drawBlock} from '../kit/solids';

const SQUARE = 'M10 10h44v44h-44z';
const RECTANGLE = 'M4 17h56v30h-56z';
const TRIANGLE = 'M32 7l28 48h-56z';
const PENTAGON = 'M32 6l27 20l-10 31h-34l-10-31z';

export const planShapeDrawings: DrawingMap = {
  // A building projected down to its footprint.
  shape_of_the_building_plan: () => [
    drawShape('M8 58h34l14-11h-34z', 'accentMedium', 'accent'),
    drawDashes('M8 37v21M42 37v21M56 26v21', 'muted'),
    drawBlock([8, 16, 34, 21], [14, -11], 'concrete'),
    drawWindows([9, 17, 32, 19], 3, 2),
  ],
  // An outline that is not established.
  PLF99: () => markUnknown([drawFill(SQUARE, 'concreteLight'), drawDashes(SQUARE, 'slate', 2)]),
  // A square.
  PLFSQ: () => drawPlan(SQUARE),
  // A square around a courtyard.
  PLFSQO: () => drawPlan(SQUARE + traceRect([23, 23, 18, 18])),
  // A rectangle.
  PLFR: () => drawPlan(RECTANGLE),
  // A rectangle around a courtyard.
  PLFRO: () => drawPlan(RECTANGLE + traceRect([17, 26, 30, 12])),
  // Two wings at a right angle.
  PLFL: () => drawPlan('M11 9h18v28h26v18h-44z'),
  // A circle.
  PLFC: () => drawPlan(traceEllipse(32, 32, 25)),
  // A ring.
  PLFCO: () => drawPlan(traceEllipse(32, 32, 25) + traceEllipse(32, 32, 11)),
  // A triangle.
  PLFD: () => drawPlan(TRIANGLE),
  // A triangle around a courtyard.
  PLFDO: () => drawPlan(`${TRIANGLE}M32 27l11 19h-22z`),
  // Three wings on one side of a spine.
  PLFE: () => drawPlan('M11 7h42v11h-27v8.5h27v11h-27v8.5h27v11h-42z'),
  // Two parallel wings joined at the middle.
  PLFH: () => drawPlan('M9 9h14v16h18v-16h14v46h-14v-16h-18v16h-14z'),
  // Three wings joined at alternate ends.
  PLFS: () => drawPlan('M11 7h42v11h-29v8.5h29v30.5h-42v-11h29v-8.5h-29z'),
  // A wing from the middle of another.
  PLFT: () => drawPlan('M7 9h50v17h-16.5v30h-17v-30h-16.5z'),
  // Three wings around an open court.
  PLFU: () => drawPlan('M8 10h15v29h18v-29h15v44h-48z'),
  // Four wings from one centre.
  PLFX: () =>
    drawPlan('M18 7l14 14l14-14l11 11l-14 14l14 14l-11 11l-14-14l-14 14l-11-11l14-14l-14-14z'),
  // Three wings from one centre.
  PLFY: () => drawPlan('M14 8l18 13l18-13l9 12l-19 15v22h-16v-22l-19-15z'),
  // A pentagon.
  PLFP: () => drawPlan(PENTAGON),
  // A pentagon around a courtyard.
  PLFPO: () => drawPlan(`${PENTAGON}M32 22l12 9l-4.5 14h-15l-4.5-14z`),
  // Unequal wings at odd angles.
  PLFI: () => drawPlan('M6 17l17-9l6 13l12-2v-9h13l5 27l-13 3l2 16h-21v-12l-17 5l5-19z'),
};
