import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import {countRecords, listRecordPage} from '@/database/recordListRepository';
import {getProjectKey} from '@/hooks/queryKeys';
import {useIsScreenFocused} from '@/hooks/useIsScreenFocused';
import {useServices} from '@/hooks/useServices';
import type {
  RecordCounts,
  RecordCursor,
  RecordListItem,
  RecordListQuery,
  RecordPage,
} from '@/types/recordList';

export interface RecordListResult {
  recordsQuery: UseInfiniteQueryResult<RecordListItem[]>;
  countsQuery: UseQueryResult<RecordCounts>;
}

function flattenPages({pages}: InfiniteData<RecordPage>): RecordListItem[] {
  return pages.flatMap(page => page.records);
}

/** A covered list keeps its pages, and with them its scroll position. It refetches on return. */
export function useRecordList(projectId: string, query: RecordListQuery): RecordListResult {
  const {database} = useServices();
  const isFocused = useIsScreenFocused();
  const recordsQuery = useInfiniteQuery({
    queryKey: getProjectKey(projectId, 'recordPages', query),
    queryFn: ({pageParam}) => listRecordPage(database, projectId, query, pageParam),
    initialPageParam: null as RecordCursor | null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
    enabled: isFocused,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const countsQuery = useQuery({
    queryKey: getProjectKey(projectId, 'recordCounts', query.filter, query.searchText),
    queryFn: () => countRecords(database, projectId, query),
    // A count may scan the whole project, and would delay the first page on the one connection.
    enabled: isFocused && recordsQuery.isFetched,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {recordsQuery, countsQuery};
}
