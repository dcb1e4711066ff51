import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '@/components/common/Button';
import {RecoveryLayout} from './RecoveryLayout';

interface RenderErrorScreenProps {
  error: unknown;
  onRestart: () => void;
}

export function RenderErrorScreen({error, onRestart}: RenderErrorScreenProps): ReactElement {
  const {t} = useTranslation();
  return (
    <RecoveryLayout
      icon="alert-circle-outline"
      title={t('recovery.renderErrorTitle')}
      message={t('recovery.renderErrorMessage')}
      error={error}
    >
      <Button label={t('recovery.restart')} icon="restart" onPress={onRestart} />
    </RecoveryLayout>
  );
}
