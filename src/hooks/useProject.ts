import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getProject} from '@/database/projectRepository';
import type {Project} from '@/types/project';
import {getProjectKey} from './queryKeys';
import {useServices} from './useServices';

export function useProject(projectId: string): UseQueryResult<Project> {
  const {database} = useServices();
  return useQuery({
    queryKey: getProjectKey(projectId, 'details'),
    queryFn: () => getProject(database, projectId),
  });
}
