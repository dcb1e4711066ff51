import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useId} from 'react';
import {Dimensions} from 'react-native';
import {findInitialCamera} from '@/services/map/findInitialCamera';
import type {MapCamera} from '@/types/geometry';
import {useServices} from './useServices';

/** Reads the camera once for each mounted map. Changes to the project do not refresh it. */
export function useInitialCamera(projectId: string): UseQueryResult<MapCamera | null> {
  const services = useServices();
  const mapId = useId();
  return useQuery({
    queryKey: ['initialCamera', projectId, mapId],
    queryFn: () => findInitialCamera(services, projectId, Dimensions.get('window')),
    gcTime: 0,
  });
}
