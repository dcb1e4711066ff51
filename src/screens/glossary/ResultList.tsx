import {useEffect, useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList} from 'react-native';
import {CARD_LIST_PROPS} from '@/components/common/cardListProps';
import {CardSegment} from '@/components/common/CardSegment';
import {EmptyState} from '@/components/common/EmptyState';
import {EntryRow} from '@/components/glossary/EntryRow';
import type {GlossaryEntry} from '@/types/glossary';

interface ResultListProps {
  entries: GlossaryEntry[];
  selectedId: string | null;
  onSelect: (entryId: string) => void;
  onClearSearch: () => void;
}

export function ResultList({
  entries,
  selectedId,
  onSelect,
  onClearSearch,
}: ResultListProps): ReactElement {
  const {t} = useTranslation();
  const list = useRef<FlatList<GlossaryEntry>>(null);

  // The best matches of a new search are at the top.
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [entries]);

  return (
    <FlatList
      {...CARD_LIST_PROPS}
      ref={list}
      data={entries}
      renderItem={({item, index}) => (
        <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
          <EntryRow entry={item} isSelected={item.id === selectedId} onPress={onSelect} />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="magnify"
          message={t('glossary.noResults')}
          description={t('glossary.noResultsHint')}
          action={{label: t('glossary.showAll'), onPress: onClearSearch}}
        />
      }
    />
  );
}
