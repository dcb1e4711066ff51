import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Icon} from '@/components/common/Icon';
import {Touchable} from '@/components/common/Touchable';
import {useFormatters} from '@/hooks/useFormatters';
import {useLocalization} from '@/hooks/useLocalization';
import {describeSubset, describeSubsetValue} from '@/i18n/describeRecordFilter';
import {colors, radii, sizes, spacing} from '@/theme/tokens';
import type {SummaryBar} from '@/types/summary';

const BAR_HEIGHT = 8;

interface ChartBarProps {
  bar: SummaryBar;
  totalCount: number;
  onPress: () => void;
}

export function ChartBar({bar, totalCount, onPress}: ChartBarProps): ReactElement {
  const {subset, recordCount} = bar;
  const localization = useLocalization();
  const {t} = localization;
  const {formatNumber, formatPercent} = useFormatters();
  const isUnset = subset.value === null;
  const fraction = recordCount / totalCount;
  const share = formatPercent(fraction);
  const buildingCount = t('common.buildingCount', {count: recordCount});

  return (
    <Touchable
      aria-label={[describeSubset(subset, localization), buildingCount, share].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText color={isUnset ? 'textSecondary' : 'text'} style={styles.label}>
            {describeSubsetValue(subset, localization)}
          </AppText>
          <AppText variant="bodyBold">{formatNumber(recordCount)}</AppText>
          <AppText color="textSecondary" style={styles.share}>
            {share}
          </AppText>
        </View>
        <View style={styles.track}>
          <View style={[styles.bar, isUnset && styles.unsetBar, {width: `${fraction * 100}%`}]} />
        </View>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  content: {flex: 1, gap: spacing.xs},
  texts: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  label: {flex: 1},
  share: {minWidth: 40, textAlign: 'right'},
  track: {borderRadius: radii.tag, backgroundColor: colors.secondary},
  bar: {
    height: BAR_HEIGHT,
    minWidth: BAR_HEIGHT / 2,
    borderRadius: radii.tag,
    backgroundColor: colors.accent,
  },
  unsetBar: {backgroundColor: colors.textSecondary},
});
