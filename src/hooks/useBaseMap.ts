import {useQuery} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {chooseBaseMap} from '@/domain/chooseBaseMap';
import type {MapViewProps, TileOverlay} from '@/platform/map';
import {getRasterOverlay, listDrawableRasters} from '@/services/layers/rasterFiles';
import {getStreetOverlay} from '@/services/tileCache/streetTileFiles';
import type {Viewport} from '@/types/geometry';
import type {Project} from '@/types/project';
import {getProjectKey} from './queryKeys';
import {useEnlargedOverlay} from './useEnlargedOverlay';
import {useIsOnline} from './useIsOnline';
import {useServices} from './useServices';
import {useStreetTiles} from './useStreetTiles';

interface BaseMapState {
  baseMap: MapViewProps['baseMap'];
  tileOverlay: TileOverlay | null;
  /** Must be visible whenever the overlay is. */
  attribution: string | null;
  /** True if tiles cannot be loaded and no imported raster replaces them. */
  isBaseMapMissing: boolean;
}

/** `viewport` is null while the map is not visible. The overlay then stays, and nothing is downloaded. */
export function useBaseMap(project: Project, viewport: Viewport | null): BaseMapState {
  const {t} = useTranslation();
  const context = useServices();
  const {platform} = context;
  const isOnline = useIsOnline();
  const lastViewport = useLastViewport(viewport);
  const {data: rasters = [], isPending} = useQuery({
    queryKey: getProjectKey(project.id, 'drawableRasters'),
    queryFn: () => listDrawableRasters(context, project.id),
  });

  const isStreetChosen = project.activeBaseLayerId === 'street';
  const {revision, hasMissingTiles} = useStreetTiles(isStreetChosen ? viewport : null, isOnline);
  const canLoadTiles = isOnline && !(isStreetChosen && hasMissingTiles);
  const base = chooseBaseMap(project.activeBaseLayerId, rasters, {
    canLoadTiles,
    bounds: lastViewport?.bounds,
  });

  const sourceOverlay = useMemo(() => {
    if (typeof base === 'object') {
      return getRasterOverlay(platform.fileSystem, base);
    }
    return base === 'street' ? getStreetOverlay(platform, revision) : null;
  }, [base, platform, revision]);

  const isChosenBaseBlank = base === 'none' && project.activeBaseLayerId !== null;
  return {
    baseMap: base === 'road' || base === 'aerial' ? base : 'none',
    tileOverlay: useEnlargedOverlay(sourceOverlay, lastViewport),
    attribution: base === 'street' ? t('layers.streetAttribution') : null,
    isBaseMapMissing:
      !isPending && typeof base !== 'object' && (!canLoadTiles || isChosenBaseBlank),
  };
}

function useLastViewport(viewport: Viewport | null): Viewport | null {
  const [lastViewport, setLastViewport] = useState(viewport);
  if (viewport && viewport !== lastViewport) {
    setLastViewport(viewport);
  }
  return viewport ?? lastViewport;
}
