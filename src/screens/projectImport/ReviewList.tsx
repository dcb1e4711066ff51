import {useState, type ReactElement, type ReactNode} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {getKeys} from '@/domain/collections/getKeys';
import {spacing} from '@/theme/tokens';
import type {ImportNotice, ReviewItem} from '@/types/projectImport';
import {DeletionCard} from './DeletionCard';
import {DifferenceCard} from './DifferenceCard';
import {NoticeCard} from './NoticeCard';
import {ReviewTabs, type ReviewTab} from './ReviewTabs';
import type {MergeChoiceControl} from './useMergeChoices';
import type {Review} from './useProjectImport';

interface ReviewListProps extends MergeChoiceControl {
  review: Review;
  /** Shown above the tabs. */
  children: ReactNode;
}

export function ReviewList({
  review: {source, plan},
  choices,
  setChoice,
  setAllChoices,
  children,
}: ReviewListProps): ReactElement {
  const rowsByTab = {
    differences: plan.differences,
    deletions: plan.deletions,
    notices: source.notices,
  };
  const tabs = getKeys(rowsByTab)
    .map(tab => ({tab, count: rowsByTab[tab].length}))
    .filter(({count}) => count > 0);
  const [activeTab, setActiveTab] = useState<ReviewTab>(tabs[0]?.tab ?? 'notices');

  function renderRow(row: ReviewItem | ImportNotice): ReactElement {
    if ('reason' in row) {
      return <NoticeCard notice={row} />;
    }
    const choice = choices.get(row.key) ?? row.defaultChoice;
    return row.kind === 'difference' ? (
      <DifferenceCard item={row} choice={choice} onChoose={setChoice} />
    ) : (
      <DeletionCard item={row} choice={choice} onChoose={setChoice} />
    );
  }

  return (
    <FlatList<ReviewItem | ImportNotice>
      data={rowsByTab[activeTab]}
      keyExtractor={(_row, index) => `${activeTab}:${index}`}
      renderItem={({item}) => renderRow(item)}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {tabs.length > 0 && (
            <ReviewTabs
              tabs={tabs}
              activeTab={activeTab}
              onTabChange={setActiveTab}
              onSetAll={choice =>
                setAllChoices(activeTab === 'notices' ? [] : rowsByTab[activeTab], choice)
              }
            />
          )}
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {padding: spacing.lg, gap: spacing.md},
  header: {gap: spacing.md},
});
