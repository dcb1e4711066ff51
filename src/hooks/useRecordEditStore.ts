import {keepPreviousData, useQuery, type UseQueryResult} from '@tanstack/react-query';
import {useId} from 'react';
import {loadEditSession} from '@/services/unsavedEdits/loadEditSession';
import {createRecordEditStore, type RecordEditStore} from '@/stores/recordEditStore';
import type {EditorTarget} from '@/types/record';
import {useServices} from './useServices';

/** Loads the target into a new store. A refetch would reset the form, so none ever happens. */
export function useRecordEditStore(
  projectId: string,
  target: EditorTarget,
): UseQueryResult<RecordEditStore> {
  const context = useServices();
  const editorId = useId();
  return useQuery({
    queryKey: ['recordEdit', editorId, projectId, target],
    queryFn: async () =>
      createRecordEditStore(context, await loadEditSession(context, projectId, target)),
    staleTime: 'static',
    gcTime: 0,
    // Keeps a tablet's map pane mounted while the next record loads.
    placeholderData: keepPreviousData,
  });
}
