import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {EmptyState} from '@/components/common/EmptyState';
import {SafeAreaScope} from '@/components/common/SafeAreaScope';
import {GlossaryEntrySheet} from '@/components/glossary/GlossaryEntrySheet';
import {useIsWideLayout} from '@/hooks/useIsWideLayout';
import {colors} from '@/theme/tokens';
import type {Glossary} from '@/types/glossary';
import {EntryPane} from './EntryPane';
import {ListPane} from './ListPane';

interface GlossaryBrowserProps {
  glossary: Glossary;
}

/**
 * The list, with the selected entry beside it in the wide layout and over it otherwise.
 * `SplitLayout` does not fit: here the left pane is the one that must survive a layout change.
 */
export function GlossaryBrowser({glossary}: GlossaryBrowserProps): ReactElement {
  const {t} = useTranslation();
  const isWideLayout = useIsWideLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  // Keys the entry pane, so that pressing the selected row again returns from its related entries.
  const [selectionCount, setSelectionCount] = useState(0);

  const selectEntry = useCallback((entryId: string) => {
    Keyboard.dismiss();
    setSelectedId(entryId);
    setSelectionCount(count => count + 1);
  }, []);

  return (
    <View style={styles.panes}>
      <View style={styles.listPane}>
        <SafeAreaScope right={isWideLayout ? 0 : undefined}>
          <ListPane glossary={glossary} selectedId={selectedId} onSelect={selectEntry} />
        </SafeAreaScope>
      </View>
      {isWideLayout ? (
        <View style={styles.entryPane}>
          {selectedId === null ? (
            <EmptyState
              icon="book-open-page-variant-outline"
              message={t('glossary.noSelection')}
              description={t('glossary.noSelectionHint')}
            />
          ) : (
            <SafeAreaScope left={0}>
              <EntryPane key={selectionCount} glossary={glossary} entryId={selectedId} />
            </SafeAreaScope>
          )}
        </View>
      ) : (
        selectedId !== null && (
          <GlossaryEntrySheet entryId={selectedId} onClose={() => setSelectedId(null)} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  listPane: {flex: 4},
  entryPane: {
    flex: 5,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
