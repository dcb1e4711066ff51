import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '@/components/common/IconButton';
import {ListRow} from '@/components/common/ListRow';
import {useIsWideLayout} from '@/hooks/useIsWideLayout';
import {useOpenMap} from '@/hooks/useOpenMap';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import {showOnMap} from '@/stores/mapTargetStore';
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
  const isWideLayout = useIsWideLayout();
  const titleLines = records.slice(0, MAX_TITLE_COUNT).map(getRecordTitle);
  if (records.length > MAX_TITLE_COUNT) {
    titleLines.push(t('summary.moreRecords', {recordCount: records.length - MAX_TITLE_COUNT}));
  }
  const accessibilityLabel = titleLines.join(', ');

  function openRecords(): void {
    if (isWideLayout) {
      showOnMap(projectId, {bounds});
    }
    onOpenRecords({subset: {kind: 'duplicates', recordIds: records.map(({id}) => id)}});
  }

  return (
    <ListRow
      icon="content-copy"
      title={titleLines.join('\n')}
      accessibilityLabel={accessibilityLabel}
      subtitle={t(isOnOneFootprint ? 'summary.onOneFootprint' : 'summary.closeTogether')}
      onPress={openRecords}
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
