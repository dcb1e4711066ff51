import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/common/Button';
import {CountBar} from '@/components/common/CountBar';
import type {IconName} from '@/components/common/Icon';
import {PillTabs} from '@/components/common/PillTabs';
import {ActionSheet} from '@/components/overlay/ActionSheet';
import {spacing} from '@/theme/tokens';
import type {MergeChoice} from '@/types/projectImport';

export type ReviewTab = 'differences' | 'deletions' | 'notices';

interface BulkChoice {
  choice: MergeChoice | null;
  icon: IconName;
}

const RESET_CHOICE: BulkChoice = {choice: null, icon: 'restore'};

const BULK_CHOICES: Record<ReviewTab, BulkChoice[]> = {
  differences: [
    {choice: 'local', icon: 'cellphone'},
    {choice: 'incoming', icon: 'file-outline'},
    RESET_CHOICE,
  ],
  deletions: [
    {choice: 'keep', icon: 'check'},
    {choice: 'delete', icon: 'trash-can-outline'},
    RESET_CHOICE,
  ],
  notices: [],
};

interface ReviewTabsProps {
  tabs: {tab: ReviewTab; count: number}[];
  activeTab: ReviewTab;
  onTabChange: (tab: ReviewTab) => void;
  onSetAll: (choice: MergeChoice | null) => void;
}

export function ReviewTabs({
  tabs,
  activeTab,
  onTabChange,
  onSetAll,
}: ReviewTabsProps): ReactElement {
  const {t} = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const actions = BULK_CHOICES[activeTab].map(({choice, icon}) => ({
    label: t(`projectImport.setAllChoices.${choice ?? 'suggested'}`),
    icon,
    onPress: () => onSetAll(choice),
  }));

  return (
    <View style={styles.container}>
      <PillTabs
        options={tabs.map(({tab, count}) => ({
          value: tab,
          label: t(`projectImport.tabs.${tab}`, {count}),
        }))}
        value={activeTab}
        onChange={onTabChange}
      />
      <CountBar
        label={t(`projectImport.tabHints.${activeTab}`)}
        right={
          actions.length > 0 && (
            <Button
              label={t('projectImport.setAll')}
              variant="plain"
              onPress={() => setIsMenuOpen(true)}
              style={styles.button}
            />
          )
        }
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('projectImport.setAll')}
          actions={actions}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Both bars have their own side padding, and the tabs scroll to the edge of the screen.
  container: {marginHorizontal: -spacing.lg},
  button: {flexShrink: 0},
});
