import {listTilesInBounds, type Tile} from '@/domain/geometry/tiles';
import type {TileSupport} from '@/platform/map';
import type {Viewport} from '@/types/geometry';

/** Returns the tiles that the map may request for the viewport, at levels up to `maxZoom`. */
export function listVisibleTiles(
  {camera: {zoom}, bounds}: Viewport,
  {hasNativeOverzoom}: TileSupport,
  maxZoom: number,
): Tile[] {
  // Android rounds a fractional zoom down. The iOS SDK does not document its rounding.
  const levels = hasNativeOverzoom ? [Math.floor(zoom)] : [Math.floor(zoom), Math.ceil(zoom)];
  const distinctLevels = new Set(levels.map(level => Math.min(level, maxZoom)));
  return [...distinctLevels].flatMap(level => listTilesInBounds(bounds, level));
}
