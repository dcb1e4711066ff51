import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {spacing} from '@/theme/tokens';
import type {RecordFilter} from '@/types/recordFilter';
import type {ChartKind, SummaryBar} from '@/types/summary';
import {ChartBar} from './ChartBar';

/** The storey classes and the damage levels always fit. */
const MAX_UNCOLLAPSED_BAR_COUNT = 7;
const COLLAPSED_BAR_COUNT = 5;

interface ChartCardProps {
  kind: ChartKind;
  bars: SummaryBar[];
  totalCount: number;
  onOpenRecords: (filter: RecordFilter) => void;
}

/** The bar of the unset value comes last, and stays visible while the chart is collapsed. */
export function ChartCard({kind, bars, totalCount, onOpenRecords}: ChartCardProps): ReactElement {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const title = t(`records.subsetKinds.${kind}`);
  const valueBars = bars.filter(bar => bar.subset.value !== null);
  const unsetBars = bars.filter(bar => bar.subset.value === null);
  const isCollapsible = valueBars.length > MAX_UNCOLLAPSED_BAR_COUNT;
  const shownBars =
    isCollapsible && !isExpanded ? valueBars.slice(0, COLLAPSED_BAR_COUNT) : valueBars;
  const toggleLabel = isExpanded
    ? t('summary.showFewer')
    : t('summary.showAll', {barCount: bars.length});

  return (
    <Card title={title} isPadded={false} style={styles.card}>
      {[...shownBars, ...unsetBars].map(bar => (
        <ChartBar
          key={JSON.stringify(bar.subset.value)}
          bar={bar}
          totalCount={totalCount}
          onPress={() => onOpenRecords({subset: bar.subset})}
        />
      ))}
      {kind === 'storeys' && (
        <AppText variant="label" color="textSecondary" style={styles.note}>
          {t('summary.storeysNote')}
        </AppText>
      )}
      {isCollapsible && (
        <Button
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${title}`}
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="plain"
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingBottom: spacing.sm},
  note: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xs},
});
