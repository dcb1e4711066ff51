/**
 * Builders of SVG path data. A `trace` function returns geometry only; the `draw` functions of the
 * other kit files add paint. Paths are merged by string concatenation, so that a whole wall of
 * joints costs one native view.
 */

export type Rect = readonly [x: number, y: number, width: number, height: number];

const MOVE_COMMAND = /M(-?[\d.]+) (-?[\d.]+)/g;

/** Multiples of this fraction, modulo 1, spread evenly without repeating. */
const GOLDEN_RATIO_FRACTION = 0.618034;

export function formatPoint(x: number, y: number): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

export function traceSeries(count: number, traceItem: (index: number) => string): string {
  return Array.from({length: count}, (_, index) => traceItem(index)).join('');
}

/** Repeats `path` at a fixed step. Every command of `path` other than `M` must be relative. */
export function repeatPath(path: string, count: number, stepX: number, stepY = 0): string {
  return traceSeries(count, index =>
    path.replace(
      MOVE_COMMAND,
      (_, x: string, y: string) =>
        `M${formatPoint(Number(x) + index * stepX, Number(y) + index * stepY)}`,
    ),
  );
}

export function repeatGrid(
  path: string,
  [columnCount, stepX]: readonly [columnCount: number, stepX: number],
  [rowCount, stepY]: readonly [rowCount: number, stepY: number],
): string {
  return repeatPath(repeatPath(path, columnCount, stepX), rowCount, 0, stepY);
}

export function traceRect([x, y, width, height]: Rect): string {
  return `M${formatPoint(x, y)}h${width}v${height}h${-width}z`;
}

export function traceEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0 `;
  return `M${formatPoint(x - radiusX, y)}${arc}${2 * radiusX} 0${arc}${-2 * radiusX} 0z`;
}

/** Spreads copies of the relative path `motif` over a rectangle. The default motif is a dot. */
export function traceScatter([x, y, width, height]: Rect, count: number, motif = 'h.1'): string {
  return traceSeries(count, index => {
    const fractionX = (index + 0.5) / count;
    const fractionY = (0.5 + index * GOLDEN_RATIO_FRACTION) % 1;
    return `M${formatPoint(x + fractionX * width, y + fractionY * height)}${motif}`;
  });
}
