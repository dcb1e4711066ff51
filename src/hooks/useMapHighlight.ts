import {useEffect, useEffectEvent, useMemo} from 'react';
import {MIN_UNCLUSTERED_ZOOM} from '@/constants/map';
import {findSmallestPolygonAt} from '@/domain/geometry/polygons';
import {isInBounds} from '@/domain/map/bounds';
import {isFootprint} from '@/domain/map/hitTest';
import type {Coordinate} from '@/types/geometry';
import {useMapContent} from './useMapContent';
import type {MapController} from './useMapController';

interface HighlightedFootprint {
  /** Holds the footprint under the highlight, if there is one. */
  selectedFeatureIds: ReadonlySet<number>;
  /** Searches only the footprints that the map draws. */
  findFootprintId: (coordinate: Coordinate) => number | null;
}

/** Brings `coordinate` into view whenever it changes. */
export function useMapHighlight(
  projectId: string,
  {viewport, camera, showTarget}: MapController,
  coordinate: Coordinate | undefined,
): HighlightedFootprint {
  const revealCoordinate = useEffectEvent((next: Coordinate) => {
    if (viewport && (camera.zoom < MIN_UNCLUSTERED_ZOOM || !isInBounds(next, viewport.bounds))) {
      showTarget({coordinate: next});
    }
  });
  const {lat, lon} = coordinate ?? {};
  useEffect(() => {
    if (lat !== undefined && lon !== undefined) {
      revealCoordinate({lat, lon});
    }
  }, [lat, lon]);

  const footprints = useMapContent(projectId, viewport).data?.parts.filter(isFootprint) ?? [];
  const findFootprintId = (point: Coordinate): number | null =>
    findSmallestPolygonAt(footprints, point)?.feature.featureId ?? null;
  const footprintId = coordinate ? findFootprintId(coordinate) : null;
  const selectedFeatureIds = useMemo(
    () => new Set(footprintId === null ? [] : [footprintId]),
    [footprintId],
  );
  return {selectedFeatureIds, findFootprintId};
}
