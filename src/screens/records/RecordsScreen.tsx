import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '@/components/common/EmptyState';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {SearchField} from '@/components/common/SearchField';
import {SplitLayout} from '@/components/common/SplitLayout';
import {ProjectMap} from '@/components/map/ProjectMap';
import {useDebouncedValue} from '@/hooks/useDebouncedValue';
import type {ScreenProps} from '@/navigation/routes';
import {spacing} from '@/theme/tokens';
import type {RecordOrder} from '@/types/recordList';
import {NoRecordsState} from './NoRecordsState';
import {RecordCountBar} from './RecordCountBar';
import {RecordFilterBar} from './RecordFilterBar';
import {RecordList} from './RecordList';
import {SortMenu} from './SortMenu';
import {useRecordActions} from './useRecordActions';
import {useRecordList} from './useRecordList';

/** A running statement cannot be cancelled, so a search for each keystroke would queue up. */
const SEARCH_DEBOUNCE_MS = 200;

export function RecordsScreen({route}: ScreenProps<'Records'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const [filter, setFilter] = useState(route.params.filter ?? {});
  const [order, setOrder] = useState<RecordOrder>('newest');
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DEBOUNCE_MS);
  const query = useMemo(() => ({filter, searchText, order}), [filter, searchText, order]);
  const {recordsQuery, countsQuery} = useRecordList(projectId, query);
  const actions = useRecordActions(projectId, recordsQuery.data);

  function clearCriteria(): void {
    setFilter({});
    setTypedText('');
  }

  const emptyState = (
    <QueryState query={countsQuery}>
      {({totalCount}) =>
        totalCount === 0 ? (
          <NoRecordsState projectId={projectId} />
        ) : (
          <EmptyState
            icon="magnify"
            message={t('records.noMatches')}
            description={t('records.noMatchesDescription')}
            action={{label: t('records.showAll'), onPress: clearCriteria}}
          />
        )
      }
    </QueryState>
  );

  return (
    <SplitLayout
      aside={
        <Screen layout="full" background="surface">
          <ProjectMap
            projectId={projectId}
            highlight={actions.highlight}
            onRecordPress={actions.openRecord}
          />
        </Screen>
      }
    >
      <Screen
        title={t('records.title')}
        headerRight={<SortMenu order={order} onChange={setOrder} />}
        headerContent={
          <View style={styles.criteria}>
            <SearchField
              value={typedText}
              onChangeText={setTypedText}
              placeholder={t('records.search')}
            />
            <RecordFilterBar filter={filter} onChange={setFilter} />
          </View>
        }
      >
        <RecordCountBar counts={countsQuery.data} order={order} />
        <RecordList
          projectId={projectId}
          query={query}
          recordsQuery={recordsQuery}
          actions={actions}
          emptyState={emptyState}
        />
      </Screen>
    </SplitLayout>
  );
}

const styles = StyleSheet.create({
  criteria: {gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs},
});
