import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {listProjects} from '@/database/projectRepository';
import type {ProjectListItem} from '@/types/project';
import {PROJECT_LIST_KEY} from './queryKeys';
import {useIsScreenFocused} from './useIsScreenFocused';
import {useServices} from './useServices';

/** While the screen is covered, a save only marks the list stale; it is refetched on focus. */
export function useProjectList(): UseQueryResult<ProjectListItem[]> {
  const {database} = useServices();
  return useQuery({
    queryKey: PROJECT_LIST_KEY,
    queryFn: () => listProjects(database),
    enabled: useIsScreenFocused(),
  });
}
