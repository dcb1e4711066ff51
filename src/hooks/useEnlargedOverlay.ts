import {keepPreviousData, skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {MAX_MAP_ZOOM, type TileOverlay} from '@/platform/map';
import {listVisibleTiles} from '@/services/tileCache/listVisibleTiles';
import {TileEnlarger} from '@/services/tileCache/TileEnlarger';
import type {Viewport} from '@/types/geometry';
import {usePlatform} from './usePlatform';

/** Returns `source`, or enlarged tiles where the map cannot zoom past the source's last level. */
export function useEnlargedOverlay(
  source: TileOverlay | null,
  viewport: Viewport | null,
): TileOverlay | null {
  const platform = usePlatform();
  const [enlarger] = useState(() => new TileEnlarger(platform));
  useEffect(() => () => void enlarger.removeTiles(), [enlarger]);

  const isEnlarged =
    !platform.tileSupport.hasNativeOverzoom &&
    source !== null &&
    viewport !== null &&
    viewport.camera.zoom > source.maxNativeZoom;
  const tiles = isEnlarged ? listVisibleTiles(viewport, platform.tileSupport, MAX_MAP_ZOOM) : [];
  const {data} = useQuery({
    queryKey: ['enlargedTiles', enlarger.id, isEnlarged && source.key, tiles],
    queryFn: isEnlarged ? ({signal}) => enlarger.enlargeTiles(source, tiles, signal) : skipToken,
    placeholderData: keepPreviousData,
    // The tiles of an earlier visit may have been evicted.
    gcTime: 0,
    staleTime: 0,
  });
  return isEnlarged && data ? data : source;
}
