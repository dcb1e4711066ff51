import type {BoundingBox} from '@/types/geometry';
import {ONLINE_BASE_IDS, type OnlineBaseId, type RasterLayer} from '@/types/layer';
import {doBoundsIntersect} from './map/bounds';

interface MapConditions {
  /** False when the device is offline or the tile server fails. */
  canLoadTiles: boolean;
  bounds: BoundingBox | undefined;
}

/** Returns what the map draws. An imported raster replaces an online base that cannot be loaded. */
export function chooseBaseMap(
  activeBaseLayerId: string | null,
  rasters: readonly RasterLayer[],
  {canLoadTiles, bounds}: MapConditions,
): RasterLayer | OnlineBaseId | 'none' {
  const onlineBaseId = ONLINE_BASE_IDS.find(id => id === activeBaseLayerId);
  if (!onlineBaseId) {
    return rasters.find(raster => raster.id === activeBaseLayerId) ?? 'none';
  }
  if (canLoadTiles) {
    return onlineBaseId;
  }
  const visibleRaster = rasters
    .filter(raster => !bounds || doBoundsIntersect(raster.bbox, bounds))
    .at(-1);
  // Outside every raster, cached street tiles are better than a blank map.
  return visibleRaster ?? (onlineBaseId === 'street' ? 'street' : (rasters.at(-1) ?? 'none'));
}
