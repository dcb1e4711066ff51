import type {IllustrationColor} from '@/theme/illustrationColors';

import {repeatGrid, repeatPath, traceEllipse} from './paths';
import {drawAccent, drawDetail, drawFill, drawLine, drawShape, type Figure} from './shapes';

/** Small symbols that show what a building is used for, each centred on the given point. */

/** A row of people, the first of whom is centred on the point. */
export function drawPeople(
  x: number,
  y: number,
  count: number,
  fill: IllustrationColor = 'accent',
): Figure {
  const person = `${traceEllipse(x, y - 5, 2.6)}M${x - 4} ${y + 7}v-4.5a4 4 0 0 1 8 0v4.5z`;
  return drawFill(repeatPath(person, count, 10), fill);
}

export function drawBook(x: number, y: number): Figure {
  return [
    drawShape(
      `M${x} ${y - 5}q5-3 12-1.5v13q-7-1.5-12 1.5q-5-3-12-1.5v-13q7-1.5 12 1.5z`,
      'white',
      'accent',
    ),
    drawAccent(`M${x} ${y - 5}v13${repeatGrid(`M${x - 9} ${y - 2.5}h6`, [2, 12], [2, 4])}`, 1.1),
  ];
}

export function drawGear(x: number, y: number): Figure {
  const teeth = `M${x - 7.5} ${y}h15M${x} ${y - 7.5}v15M${x - 5.3} ${y - 5.3}l10.6 10.6m0-10.6l-10.6 10.6`;
  return [
    {...drawAccent(teeth, 3.2), lineCap: 'butt'},
    {...drawAccent(traceEllipse(x, y, 4), 3), fill: 'white'},
  ];
}

export function drawWheat(x: number, y: number): Figure {
  const grains = repeatPath(`M${x} ${y - 3}q-5 0-5-5q5 0 5 5q0-5 5-5q0 5-5 5z`, 3, 0, 5);
  return [drawLine(`M${x} ${y - 10}v22`), drawDetail(grains, 'yellow')];
}

export function drawClock(x: number, y: number): Figure {
  return [drawShape(traceEllipse(x, y, 4.6), 'white'), drawAccent(`M${x} ${y - 2.8}v2.8h2.4`, 1.2)];
}

/** A car seen from the side. */
export function drawCar(x: number, y: number, fill: IllustrationColor): Figure {
  return [
    drawDetail(`M${x - 9} ${y + 3}v-3.5l3-.5l2.5-3.5h6l3 3.5l3.5 1v3z`, fill),
    drawFill(`M${x - 4.5} ${y - 1}l1.7-2.4h4.7l2 2.4z`, 'white'),
    drawLine(`M${x - 5} ${y + 3}h.1m10 0h.1`, 'ink', 3.6),
  ];
}
