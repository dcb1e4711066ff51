import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {BYTES_PER_MB} from '@/constants/limits';
import {listVisibleTiles} from '@/services/tileCache/listVisibleTiles';
import {loadStreetTiles, type StreetTileStatus} from '@/services/tileCache/streetTileCache';
import {MAX_STREET_ZOOM} from '@/services/tileCache/streetTileFiles';
import {useSettingsStore} from '@/stores/settingsStore';
import type {Viewport} from '@/types/geometry';
import {useServices} from './useServices';

/** Keeps the street tiles of the viewport on disk. With a null viewport it keeps its last status. */
export function useStreetTiles(viewport: Viewport | null, isOnline: boolean): StreetTileStatus {
  const context = useServices();
  const maxByteLength = useSettingsStore(state => state.settings.tileCacheMB) * BYTES_PER_MB;
  const tiles = viewport
    ? listVisibleTiles(viewport, context.platform.tileSupport, MAX_STREET_ZOOM)
    : [];
  const {data, isError} = useQuery({
    queryKey: ['streetTiles', tiles, isOnline],
    queryFn: ({signal}) => loadStreetTiles(context, tiles, {maxByteLength, isOnline, signal}),
    enabled: tiles.length > 0,
    placeholderData: keepPreviousData,
    // Each visit of a viewport must check the disk again and update the tiles' last view.
    gcTime: 0,
    staleTime: 0,
  });
  return data ?? {revision: 0, hasMissingTiles: isError};
}
