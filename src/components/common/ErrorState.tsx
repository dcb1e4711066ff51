import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import {EmptyState} from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry?: () => void;
}

export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      message={t('common.loadFailed')}
      description={getErrorMessage(error, t)}
      action={onRetry && {label: t('common.retry'), onPress: onRetry}}
    />
  );
}
