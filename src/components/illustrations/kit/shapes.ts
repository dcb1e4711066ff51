import type {IllustrationColor} from '@/theme/illustrationColors';

import {type Rect, repeatPath, traceRect} from './paths';

/** Drawings use a square canvas of this many units. Buildings stand on y = `GROUND_Y`. */
export const CANVAS_SIZE = 64;
export const GROUND_Y = 56;

const OUTLINE_WIDTH = 1.1;
const HATCH_WIDTH = 0.65;

/** One painted path, which becomes one native view. */
interface Shape {
  path: string;
  fill?: IllustrationColor;
  stroke?: IllustrationColor;
  strokeWidth?: number;
  lineCap?: 'butt' | 'square';
  dashArray?: number[];
  transform?: string;
}

/** Shapes in painting order, nested to any depth. */
export type Figure = Shape | Figure[];

export type Drawing = () => Figure;

/** Drawings by glossary entry id. */
export type DrawingMap = Record<string, Drawing>;

export function flattenFigure(figure: Figure): Shape[] {
  return Array.isArray(figure) ? figure.flatMap(flattenFigure) : [figure];
}

/** A filled, outlined path. A subpath inside another one is a hole. */
export function drawShape(
  path: string,
  fill: IllustrationColor,
  stroke: IllustrationColor = 'ink',
): Shape {
  return {path, fill, stroke, strokeWidth: OUTLINE_WIDTH};
}

export function drawBox(rect: Rect, fill: IllustrationColor, stroke?: IllustrationColor): Shape {
  return drawShape(traceRect(rect), fill, stroke);
}

/** A filled path with a thin outline, for small repeated parts such as windows and tiles. */
export function drawDetail(path: string, fill: IllustrationColor): Shape {
  return {path, fill, stroke: 'ink', strokeWidth: HATCH_WIDTH};
}

export function drawFill(path: string, fill: IllustrationColor): Shape {
  return {path, fill};
}

export function drawLine(
  path: string,
  stroke: IllustrationColor = 'ink',
  strokeWidth = OUTLINE_WIDTH,
): Shape {
  return {path, stroke, strokeWidth};
}

/** Thin lines for joints, grain and other texture. */
export function drawHatch(path: string, stroke: IllustrationColor = 'ink'): Shape {
  return {path, stroke, strokeWidth: HATCH_WIDTH};
}

/** A red line for the feature that distinguishes a term from its siblings. */
export function drawAccent(path: string, strokeWidth = 2): Shape {
  return {path, stroke: 'accent', strokeWidth};
}

export function drawDashes(path: string, stroke: IllustrationColor, strokeWidth = 1.2): Shape {
  return {path, stroke, strokeWidth, lineCap: 'butt', dashArray: [2.6, 1.8]};
}

/** An outlined bar of the given thickness along the centre line `path`. */
export function drawMember(path: string, fill: IllustrationColor, thickness: number): Figure {
  return [
    {path, stroke: 'ink', strokeWidth: thickness + 0.9, lineCap: 'square'},
    {path, stroke: fill, strokeWidth: thickness - 0.9, lineCap: 'square'},
  ];
}

/** Applies an SVG transform list after any transform that the shapes already have. */
export function transformFigure(transform: string, figure: Figure): Figure {
  return flattenFigure(figure).map(shape => ({
    ...shape,
    transform: shape.transform ? `${transform} ${shape.transform}` : transform,
  }));
}

/** Repeats `figure` horizontally without adding shapes. See `repeatPath` for its constraint. */
export function repeatFigure(figure: Figure, count: number, stepX: number): Figure {
  return flattenFigure(figure).map(shape => ({
    ...shape,
    path: repeatPath(shape.path, count, stepX),
  }));
}
