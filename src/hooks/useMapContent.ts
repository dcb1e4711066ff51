import {keepPreviousData, skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {loadMapContent} from '@/services/map/loadMapContent';
import type {Viewport} from '@/types/geometry';
import type {MapContent} from '@/types/map';
import {getProjectKey} from './queryKeys';
import {useIsScreenFocused} from './useIsScreenFocused';
import {useServices} from './useServices';

/** Keeps the previous viewport's content until the next has loaded, and then drops it. */
export function useMapContent(
  projectId: string,
  viewport: Viewport | null,
): UseQueryResult<MapContent> {
  const services = useServices();
  const isFocused = useIsScreenFocused();
  return useQuery({
    queryKey: getProjectKey(projectId, 'mapContent', viewport),
    queryFn: viewport ? () => loadMapContent(services, projectId, viewport) : skipToken,
    enabled: isFocused,
    placeholderData: keepPreviousData,
    gcTime: 0,
    // The map compares shapes by key, so comparing every vertex would be wasted work.
    structuralSharing: false,
  });
}
