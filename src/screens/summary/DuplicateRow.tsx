import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/common/IconButton';
import {ListRow} from '@/components/common/ListRow';
import {useOpenMap} from '@/hooks/useOpenMap';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import type {RecordFilter} from '@/types/recordFilter';
import type {DuplicateGroup} from '@/types/summary';

const MAX_TITLE_COUNT = 3;

interface DuplicateRowProps {
  projectId: string;
  group: DuplicateGroup;
  onOpenRecords: (filter: RecordFilter) => void;
}

export function DuplicateRow({projectId, group, onOpenRecords}: DuplicateRowProps): ReactElement {
  const {records, bounds, isOnOneFootprint} = group;
  const {t} = useTranslation();
  const getRecordTitle = useRecordTitle(projectId);
  const openMap = useOpenMap(projectId);
  const titleLines = records.slice(0, MAX_TITLE_COUNT).map(getRecordTitle);
  if (records.length > MAX_TITLE_COUNT) {
    titleLines.push(t('summary.moreRecords', {recordCount: records.length - MAX_TITLE_COUNT}));
  }
  const accessibilityLabel = titleLines.join(', ');

  return (
    <ListRow
      icon="content-copy"
      title={titleLines.join('\n')}
      accessibilityLabel={accessibilityLabel}
      subtitle={t(isOnOneFootprint ? 'summary.onOneFootprint' : 'summary.closeTogether')}
      onPress={() =>
        onOpenRecords({subset: {kind: 'duplicates', recordIds: records.map(({id}) => id)}})
      }
      action={
        <IconButton
          icon="map-marker-outline"
          label={t('records.showOnMap', {title: accessibilityLabel})}
          onPress={() => openMap({bounds})}
        />
      }
    />
  );
}
