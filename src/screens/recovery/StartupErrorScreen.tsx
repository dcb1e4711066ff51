import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '@/components/common/Banner';
import {Button} from '@/components/common/Button';
import {hasErrorCode} from '@/domain/errors/AppError';
import {useLongOperation} from '@/hooks/useLongOperation';
import {useOverlay} from '@/hooks/useOverlay';
import {usePlatform} from '@/hooks/usePlatform';
import {shareDatabaseFiles} from '@/services/shareDatabaseFiles';
import {RecoveryLayout} from './RecoveryLayout';

const SPECIFIC_CAUSES = ['databaseTooNew', 'storageFull'] as const;

interface StartupErrorScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function StartupErrorScreen({error, onRetry}: StartupErrorScreenProps): ReactElement {
  const {t} = useTranslation();
  const platform = usePlatform();
  const {showError} = useOverlay();
  const sharing = useLongOperation();
  const cause = SPECIFIC_CAUSES.find(code => hasErrorCode(error, code)) ?? 'databaseUnreadable';

  return (
    <RecoveryLayout
      icon="database-alert-outline"
      title={t(`recovery.${cause}.title`)}
      message={t(`recovery.${cause}.message`)}
      error={error}
    >
      <Banner tone="warning" message={t('recovery.uninstallWarning')} />
      <Button
        label={t('common.retry')}
        icon="refresh"
        isDisabled={sharing.isRunning}
        onPress={onRetry}
      />
      <Button
        label={t('recovery.shareDatabase')}
        variant="secondary"
        icon="share-variant-outline"
        isLoading={sharing.isRunning}
        onPress={() => sharing.run(() => shareDatabaseFiles(platform)).catch(showError)}
      />
    </RecoveryLayout>
  );
}
