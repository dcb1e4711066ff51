import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet, View} from 'react-native';
import {CARD_LIST_PROPS} from '@/components/common/cardListProps';
import {CardSegment} from '@/components/common/CardSegment';
import {CountBar} from '@/components/common/CountBar';
import {EmptyState} from '@/components/common/EmptyState';
import {ProgressBar} from '@/components/common/ProgressBar';
import {QueryState} from '@/components/common/QueryState';
import {DUPLICATE_DISTANCE_M} from '@/constants/limits';
import {useFormatters} from '@/hooks/useFormatters';
import type {RecordFilter} from '@/types/recordFilter';
import {DuplicateRow} from './DuplicateRow';
import {useDuplicateGroups} from './useSummaryQueries';

interface DuplicateListProps {
  projectId: string;
  onOpenRecords: (filter: RecordFilter) => void;
}

export function DuplicateList({projectId, onOpenRecords}: DuplicateListProps): ReactElement {
  const {t} = useTranslation();
  const {formatLength} = useFormatters();
  const [progress, setProgress] = useState(0);
  const groupsQuery = useDuplicateGroups(projectId, setProgress);
  const groupCount = groupsQuery.data?.length ?? 0;

  return (
    <>
      {groupsQuery.isFetching ? (
        <CountBar
          label={t('summary.searching')}
          right={
            <View style={styles.progress}>
              <ProgressBar fraction={progress} label={t('summary.searching')} />
            </View>
          }
        />
      ) : (
        groupCount > 0 && <CountBar label={t('summary.groupCount', {count: groupCount})} />
      )}
      <QueryState query={groupsQuery}>
        {groups => (
          <FlatList
            {...CARD_LIST_PROPS}
            data={groups}
            keyExtractor={(_group, index) => String(index)}
            renderItem={({item, index}) => (
              <CardSegment isFirst={index === 0} isLast={index === groups.length - 1}>
                <DuplicateRow projectId={projectId} group={item} onOpenRecords={onOpenRecords} />
              </CardSegment>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="check"
                message={t('summary.noDuplicates')}
                description={t('summary.noDuplicatesDescription', {
                  distance: formatLength(DUPLICATE_DISTANCE_M),
                })}
              />
            }
          />
        )}
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({
  progress: {width: '30%'},
});
