import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {ListRow} from '@/components/common/ListRow';
import {Tag} from '@/components/common/Tag';
import {Sheet} from '@/components/overlay/Sheet';
import type {RecordChoice} from '@/hooks/useRecordChoice';
import {useRecordTitle} from '@/hooks/useRecordTitle';

interface RecordChoiceSheetProps {
  projectId: string;
  choice: RecordChoice;
}

/** Lists the records that share a position or a footprint. */
export function RecordChoiceSheet({
  projectId,
  choice,
}: RecordChoiceSheetProps): ReactElement | null {
  const {candidates, chooseRecord, cancelChoice} = choice;
  const {t} = useTranslation();
  const getRecordTitle = useRecordTitle(projectId);
  if (candidates.length === 0) {
    return null;
  }
  return (
    <Sheet
      title={t('map.buildingsHere', {recordCount: candidates.length})}
      onClose={cancelChoice}
      isScrollable={false}
    >
      <FlatList
        style={styles.list}
        data={candidates}
        keyExtractor={record => record.id}
        renderItem={({item: record}) => (
          <ListRow
            icon="office-building-outline"
            title={getRecordTitle(record)}
            subtitle={record.taxonomyString || undefined}
            isSubtitleCode
            right={<Tag label={t(`fields.statuses.${record.status}`)} tone={record.status} />}
            onPress={() => chooseRecord(record.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: {flexGrow: 0},
});
