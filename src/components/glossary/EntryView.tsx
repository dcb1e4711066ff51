import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {ScrollContent} from '@/components/common/ScrollContent';
import {getEntry} from '@/domain/glossary/glossary';
import type {EntryHistory} from '@/hooks/useEntryHistory';
import {spacing} from '@/theme/tokens';
import type {Glossary} from '@/types/glossary';
import {EntryFigure} from './EntryFigure';
import {EntryRow} from './EntryRow';
import {EntrySection} from './EntrySection';

interface EntryViewProps {
  glossary: Glossary;
  history: EntryHistory;
}

/** The current entry of `history`, without its title. */
export function EntryView({glossary, history}: EntryViewProps): ReactElement {
  const {t} = useTranslation();
  const entry = getEntry(glossary, history.currentId);
  return (
    <>
      {/* The key resets the scroll position for each entry. */}
      <ScrollContent key={entry.id} contentContainerStyle={styles.content}>
        <EntryFigure entry={entry} />
        <EntrySection heading={t('glossary.definition')} text={entry.definition} />
        {entry.recognition !== undefined && (
          <EntrySection heading={t('glossary.recognition')} text={entry.recognition} />
        )}
        {entry.synonyms && (
          <EntrySection heading={t('glossary.synonyms')} text={entry.synonyms.join(', ')} />
        )}
        <Card title={t('glossary.related')} isPadded={false}>
          {entry.relatedIds.map(relatedId => (
            <Fragment key={relatedId}>
              <Divider />
              <EntryRow entry={getEntry(glossary, relatedId)} onPress={history.pushEntry} />
            </Fragment>
          ))}
        </Card>
      </ScrollContent>
      {history.previousId !== undefined && (
        <Button
          variant="secondary"
          icon="arrow-left"
          label={t('glossary.backTo', {title: getEntry(glossary, history.previousId).title})}
          onPress={history.popEntry}
          style={styles.backButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.lg},
  backButton: {flexShrink: 0, margin: spacing.lg, marginTop: spacing.sm},
});
