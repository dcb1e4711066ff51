import {useDeferredValue, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CountBar} from '@/components/common/CountBar';
import {Screen} from '@/components/common/Screen';
import {SearchField} from '@/components/common/SearchField';
import {buildSearchIndex, searchEntries} from '@/domain/glossary/search';
import {spacing} from '@/theme/tokens';
import type {Glossary} from '@/types/glossary';
import {GroupList, type GroupExpansion} from './GroupList';
import {ResultList} from './ResultList';

interface ListPaneProps {
  glossary: Glossary;
  selectedId: string | null;
  onSelect: (entryId: string) => void;
}

/** The search field over the attribute groups, or over the results while there is a search. */
export function ListPane({glossary, selectedId, onSelect}: ListPaneProps): ReactElement {
  const {t} = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [expansion, setExpansion] = useState<GroupExpansion>({});
  // Rendering the illustrations of new results must not delay typing.
  const deferredSearchText = useDeferredValue(searchText.trim());
  const searchIndex = useMemo(() => buildSearchIndex(glossary), [glossary]);
  const results = useMemo(
    () => (deferredSearchText === '' ? null : searchEntries(searchIndex, deferredSearchText)),
    [searchIndex, deferredSearchText],
  );

  return (
    <Screen
      title={t('glossary.title')}
      headerContent={
        <View style={styles.search}>
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('glossary.search')}
          />
        </View>
      }
    >
      <CountBar
        label={t('glossary.termCount', {count: results?.length ?? glossary.entriesById.size})}
      />
      {results ? (
        <ResultList
          entries={results}
          selectedId={selectedId}
          onSelect={onSelect}
          onClearSearch={() => setSearchText('')}
        />
      ) : (
        <GroupList
          groups={glossary.groups}
          expansion={expansion}
          selectedId={selectedId}
          onExpansionChange={setExpansion}
          onSelect={onSelect}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
