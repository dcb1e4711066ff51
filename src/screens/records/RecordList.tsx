import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {CARD_LIST_PROPS} from '@/components/common/cardListProps';
import {CardSegment} from '@/components/common/CardSegment';
import {QueryState} from '@/components/common/QueryState';
import {useCurrentTime} from '@/hooks/useCurrentTime';
import {useFormatters} from '@/hooks/useFormatters';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import type {RecordListItem, RecordListQuery} from '@/types/recordList';
import {RecordListRow} from './RecordListRow';
import type {RecordActions} from './useRecordActions';
import type {RecordListResult} from './useRecordList';

interface RecordListProps {
  projectId: string;
  /** The list scrolls to its start when this object changes. */
  query: RecordListQuery;
  recordsQuery: RecordListResult['recordsQuery'];
  actions: RecordActions;
  emptyState: ReactElement;
}

export function RecordList({
  projectId,
  query,
  recordsQuery,
  actions,
  emptyState,
}: RecordListProps): ReactElement {
  const {formatRelativeTime} = useFormatters();
  const getRecordTitle = useRecordTitle(projectId);
  const now = useCurrentTime();
  const list = useRef<FlatList<RecordListItem>>(null);
  const timeField = query.order === 'lastEdited' ? 'updatedAt' : 'createdAt';
  const {hasNextPage, isFetching, fetchNextPage} = recordsQuery;

  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <QueryState query={recordsQuery}>
      {records => (
        <FlatList
          {...CARD_LIST_PROPS}
          ref={list}
          data={records}
          // The list reports each end once, so the handler is absent while it could not act.
          onEndReached={hasNextPage && !isFetching ? () => fetchNextPage() : undefined}
          ListEmptyComponent={emptyState}
          renderItem={({item: record, index}) => (
            <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
              <RecordListRow
                record={record}
                title={getRecordTitle(record)}
                timeLabel={formatRelativeTime(record[timeField], now)}
                isSelected={record.id === actions.highlight?.recordId}
                onOpen={actions.openRecord}
                onShowOnMap={actions.showRecordOnMap}
              />
            </CardSegment>
          )}
        />
      )}
    </QueryState>
  );
}
