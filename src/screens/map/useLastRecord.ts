import {useQuery} from '@tanstack/react-query';
import {findLastLocalRecord} from '@/database/recordRepository';
import {getProjectKey} from '@/hooks/queryKeys';
import {useIsScreenFocused} from '@/hooks/useIsScreenFocused';
import {useServices} from '@/hooks/useServices';
import type {StoredRecord} from '@/types/record';

/** Returns the record that "Same as last" repeats. */
export function useLastRecord(projectId: string): StoredRecord | null {
  const {database} = useServices();
  const {data = null} = useQuery({
    queryKey: getProjectKey(projectId, 'lastRecord'),
    queryFn: () => findLastLocalRecord(database, projectId),
    enabled: useIsScreenFocused(),
  });
  return data;
}
