import {useQueryClient} from '@tanstack/react-query';
import {useCallback} from 'react';
import {getProjectKey, PROJECT_LIST_KEY} from './queryKeys';

/** Returns the function to call after any change to a project's data. */
export function useInvalidateProject(): (projectId: string) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    async projectId => {
      await Promise.all([
        queryClient.invalidateQueries({queryKey: getProjectKey(projectId)}),
        queryClient.invalidateQueries({queryKey: PROJECT_LIST_KEY}),
      ]);
    },
    [queryClient],
  );
}
