import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {listUnsavedEdits} from '@/database/unsavedEditRepository';
import {discardEdit} from '@/services/unsavedEdits/persistEdit';
import type {RecordKey, UnsavedEditListItem} from '@/types/recordForm';
import {PROJECT_LIST_KEY} from './queryKeys';
import {useServices} from './useServices';

/** Under the project list's key, so that renaming or deleting a project refreshes it too. */
export const UNSAVED_EDITS_KEY = [...PROJECT_LIST_KEY, 'unsavedEdits'] as const;

export function useUnsavedEdits(): UseQueryResult<UnsavedEditListItem[]> {
  const {database} = useServices();
  return useQuery({queryKey: UNSAVED_EDITS_KEY, queryFn: () => listUnsavedEdits(database)});
}

export function useDiscardEdit(): UseMutationResult<void, Error, RecordKey> {
  const context = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: key => discardEdit(context, key),
    onSuccess: () => queryClient.invalidateQueries({queryKey: UNSAVED_EDITS_KEY}),
  });
}
