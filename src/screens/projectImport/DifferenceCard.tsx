import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {SegmentedChoice} from '@/components/common/SegmentedChoice';
import {Tag} from '@/components/common/Tag';
import {useFormatters} from '@/hooks/useFormatters';
import {useSettingsStore} from '@/stores/settingsStore';
import {colors, spacing} from '@/theme/tokens';
import type {DifferenceItem, MergeChoice, MergeSide} from '@/types/projectImport';
import {describeDifferences} from './describeDifferences';

const SIDES: MergeSide[] = ['local', 'incoming'];

interface DifferenceCardProps {
  item: DifferenceItem;
  choice: MergeChoice;
  onChoose: (key: string, choice: MergeChoice) => void;
}

export const DifferenceCard = memo(function DifferenceCard({
  item,
  choice,
  onChoose,
}: DifferenceCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  const settings = useSettingsStore(state => state.settings);
  const title = t('fields.recordTitleWithSurveyor', item.record);
  const isTie = item.updatedAt.local === item.updatedAt.incoming;

  return (
    <Card title={title} accessibilityLabel={title}>
      <View style={styles.columns}>
        {SIDES.map(side => (
          <View key={side} style={styles.heading}>
            <AppText variant="labelBold">{t(`projectImport.sides.${side}`)}</AppText>
            <AppText variant="label" color="textSecondary">
              {formatDateTime(item.updatedAt[side])}
            </AppText>
            {side === item.defaultChoice && !isTie && (
              <Tag label={t('projectImport.laterEdit')} tone="info" />
            )}
          </View>
        ))}
      </View>
      {describeDifferences(item.differences, t, settings).map(({key, ...text}) => (
        <View
          key={key}
          accessible
          aria-label={t('projectImport.differenceLabel', text)}
          style={styles.difference}
        >
          <AppText variant="labelMedium" color="textSecondary">
            {text.label}
          </AppText>
          <View style={styles.columns}>
            {SIDES.map(side => (
              <AppText
                key={side}
                color={side === choice ? 'text' : 'textSecondary'}
                style={styles.value}
              >
                {text[side]}
              </AppText>
            ))}
          </View>
        </View>
      ))}
      <SegmentedChoice<MergeChoice>
        options={SIDES.map(side => ({value: side, label: t(`projectImport.choices.${side}`)}))}
        value={choice}
        onChange={value => onChoose(item.key, value)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  columns: {flexDirection: 'row', gap: spacing.lg},
  heading: {flex: 1, alignItems: 'flex-start', gap: spacing.xs},
  value: {flex: 1},
  difference: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
