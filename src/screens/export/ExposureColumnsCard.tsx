import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {ListRow} from '@/components/common/ListRow';
import {Tag} from '@/components/common/Tag';
import {EXPOSURE_COLUMNS, listExposureGaps, type ExposureGap} from '@/domain/exposureModel';
import {spacing} from '@/theme/tokens';
import type {ExportSummary} from '@/types/projectExport';
import type {RecordSubset} from '@/types/recordFilter';

interface ExposureColumnsCardProps {
  summary: ExportSummary;
  onOpenRecords: (subset: RecordSubset) => void;
}

/** Shows which columns the OpenQuake model gets, and the records that keep the others out. */
export function ExposureColumnsCard({
  summary,
  onOpenRecords,
}: ExposureColumnsCardProps): ReactElement {
  const {t} = useTranslation();

  function describeGap({subset}: ExposureGap): string {
    return subset.kind === 'missing'
      ? t(`export.missing.${subset.value}`)
      : t('export.mixedCurrency', {currency: subset.value});
  }

  return (
    <Card title={t('export.openQuakeColumns')} isPadded={false}>
      {EXPOSURE_COLUMNS.map((column, index) => {
        const gaps = listExposureGaps(column, summary);
        const tag =
          gaps.length === 0 ? (
            <Tag label={t('export.included')} tone="complete" />
          ) : (
            <Tag label={t('export.leftOut')} tone="draft" />
          );
        return (
          <View key={column.name}>
            {index > 0 && <Divider />}
            <View style={styles.heading}>
              <AppText variant="bodyBold" style={styles.name}>
                {t(`export.columns.${column.name}`)}
              </AppText>
              {tag}
            </View>
            {gaps.map(gap => (
              <ListRow
                key={gap.subset.value}
                icon="alert-outline"
                title={describeGap(gap)}
                subtitle={t('common.buildingCount', {count: gap.recordCount})}
                onPress={() => onOpenRecords(gap.subset)}
              />
            ))}
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  name: {flex: 1},
});
