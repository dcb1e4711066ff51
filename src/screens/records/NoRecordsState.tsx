import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '@/components/common/EmptyState';
import {useOpenMap} from '@/hooks/useOpenMap';

interface NoRecordsStateProps {
  projectId: string;
}

export function NoRecordsState({projectId}: NoRecordsStateProps): ReactElement {
  const {t} = useTranslation();
  const openMap = useOpenMap(projectId);
  return (
    <EmptyState
      icon="office-building-outline"
      message={t('records.empty')}
      description={t('records.emptyDescription')}
      action={{label: t('records.openMap'), onPress: openMap}}
    />
  );
}
