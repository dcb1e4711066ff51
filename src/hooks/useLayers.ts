import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {listLayers} from '@/database/layerRepository';
import type {Layer} from '@/types/layer';
import {getProjectKey} from './queryKeys';
import {useServices} from './useServices';

/** Returns the project's layers, oldest first. */
export function useLayers(projectId: string): UseQueryResult<Layer[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: getProjectKey(projectId, 'layers'),
    queryFn: () => listLayers(database, projectId),
  });
}
