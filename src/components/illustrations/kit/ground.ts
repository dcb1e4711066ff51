import {drawGround} from './marks';
import {traceRect} from './paths';
import {drawFill, type Figure} from './shapes';
import {drawSpeckles} from './walls';

/** A section through the soil, from the ground line at `gradeY` to the bottom of the canvas. */
export function drawSoil(gradeY: number): Figure {
  const depth = 62 - gradeY;
  return [
    drawFill(traceRect([2, gradeY, 60, depth]), 'earthLight'),
    drawSpeckles([4, gradeY + 2, 56, depth - 4], depth, 'earth'),
    drawGround(gradeY),
  ];
}
