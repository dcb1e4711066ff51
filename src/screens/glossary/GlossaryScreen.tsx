import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorState} from '@/components/common/ErrorState';
import {LoadingState} from '@/components/common/LoadingState';
import {Screen} from '@/components/common/Screen';
import {useGlossary} from '@/hooks/useGlossary';
import {GlossaryBrowser} from './GlossaryBrowser';

export function GlossaryScreen(): ReactElement {
  const {t} = useTranslation();
  const {data: glossary, error, refetch} = useGlossary();
  if (glossary) {
    return <GlossaryBrowser glossary={glossary} />;
  }
  return (
    <Screen title={t('glossary.title')}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
