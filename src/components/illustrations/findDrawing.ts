import {lateralSystemDrawings} from './drawings/lateralSystem';
import type {Drawing, DrawingMap} from './kit/shapes';

const DRAWING_MAPS: readonly DrawingMap[] = [lateralSystemDrawings];

export function findDrawing(entryId: string): Drawing | undefined {
  return DRAWING_MAPS.find(drawings => entryId in drawings)?.[entryId];
}
