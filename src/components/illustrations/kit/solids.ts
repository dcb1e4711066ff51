import type {IllustrationColor} from '@/theme/illustrationColors';

import type {Point} from './marks';
import type {Rect} from './paths';
import {drawShape, type Figure} from './shapes';

/** The palette colours that have a `Light` and a `Dark` tone. */
export type Material =
  'brick' | 'concrete' | 'earth' | 'plaster' | 'slate' | 'steel' | 'stone' | 'wood';

/** Offset from the front face of a solid to its back face: rightwards and upwards. */
export type Depth = readonly [offsetX: number, offsetY: number];

function parsePoints(points: string): Point[] {
  return points.split(' ').map(point => {
    const [x, y] = point.split(',');
    return [Number(x), Number(y)];
  });
}

/** Extrudes a polygon in oblique projection. `points` lists its vertices clockwise: "x,y x,y". */
export function drawPrism(
  points: string,
  [offsetX, offsetY]: Depth,
  material: Material,
  topFill: IllustrationColor = `${material}Light`,
): Figure {
  const vertices = parsePoints(points);
  const edges = vertices.map(([x, y], index) => {
    const [nextX, nextY] = vertices[(index + 1) % vertices.length] ?? [x, y];
    return {x, y, runX: nextX - x, runY: nextY - y, paintOrder: x + nextX - y - nextY};
  });
  // Back-face culling, then the painter's algorithm from the lower left to the upper right.
  const faces = edges
    .filter(({runX, runY}) => runY * offsetX > runX * offsetY)
    .sort((first, second) => first.paintOrder - second.paintOrder)
    .map(({x, y, runX, runY}) =>
      drawShape(
        `M${x} ${y}l${runX} ${runY}l${offsetX} ${offsetY}l${-runX} ${-runY}z`,
        runX > Math.abs(runY) / 4 ? topFill : `${material}Dark`,
      ),
    );
  const frontEdges = edges.map(({x, y, runX, runY}, index) =>
    index === 0 ? `M${x} ${y}l${runX} ${runY}` : `l${runX} ${runY}`,
  );
  return [faces, drawShape(`${frontEdges.join('')}z`, material)];
}

/** A cuboid whose front face is the given rectangle. */
export function drawBlock(
  [x, y, width, height]: Rect,
  depth: Depth,
  material: Material,
  topFill?: IllustrationColor,
): Figure {
  const points = `${x},${y} ${x + width},${y} ${x + width},${y + height} ${x},${y + height}`;
  return drawPrism(points, depth, material, topFill);
}

/** A steel I-section whose flanges and web have the given thickness. */
export function drawSteelBeam(
  [x, y, width, height]: Rect,
  thickness: number,
  depth: Depth,
): Figure {
  const [right, bottom] = [x + width, y + height];
  const [webLeft, webRight] = [x + (width - thickness) / 2, x + (width + thickness) / 2];
  const [webTop, webBottom] = [y + thickness, bottom - thickness];
  const points = [
    `${x},${y} ${right},${y} ${right},${webTop} ${webRight},${webTop}`,
    `${webRight},${webBottom} ${right},${webBottom} ${right},${bottom} ${x},${bottom}`,
    `${x},${webBottom} ${webLeft},${webBottom} ${webLeft},${webTop} ${x},${webTop}`,
  ];
  return drawPrism(points.join(' '), depth, 'steel');
}
