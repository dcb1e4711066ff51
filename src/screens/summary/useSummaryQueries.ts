import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {getProjectKey} from '@/hooks/queryKeys';
import {useIsScreenFocused} from '@/hooks/useIsScreenFocused';
import {useServices} from '@/hooks/useServices';
import {findDuplicateGroups} from '@/services/summary/findDuplicateGroups';
import {getProjectSummary} from '@/services/summary/getProjectSummary';
import type {DuplicateGroup, ProjectSummary} from '@/types/summary';

export function useProjectSummary(projectId: string): UseQueryResult<ProjectSummary> {
  const context = useServices();
  return useQuery({
    queryKey: getProjectKey(projectId, 'summary'),
    queryFn: () => getProjectSummary(context, projectId),
    enabled: useIsScreenFocused(),
  });
}

/** Unmounting or covering the screen cancels the search, so it never misses an edit. */
export function useDuplicateGroups(
  projectId: string,
  onProgress: (fraction: number) => void,
): UseQueryResult<DuplicateGroup[]> {
  const context = useServices();
  return useQuery({
    queryKey: getProjectKey(projectId, 'duplicateGroups'),
    queryFn: ({signal}) => findDuplicateGroups(context, projectId, {signal, onProgress}),
    subscribed: useIsScreenFocused(),
    // Comparing thousands of groups would cost more than rendering the visible ones.
    structuralSharing: false,
  });
}
