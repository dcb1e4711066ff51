import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '@/components/common/AppText';
import {FigureStrip} from '@/components/common/FigureStrip';
import {SwitchRow} from '@/components/common/SwitchRow';
import {useFormatters} from '@/hooks/useFormatters';
import {spacing} from '@/theme/tokens';
import {RECORD_OUTCOMES, type ImportPlan} from '@/types/projectImport';

interface PlanSummaryProps {
  plan: ImportPlan;
  includesSetup: boolean;
  onIncludesSetupChange: (includesSetup: boolean) => void;
}

export function PlanSummary({
  plan,
  includesSetup,
  onIncludesSetupChange,
}: PlanSummaryProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const setupParts = [
    plan.newLayerCount > 0 && t('projectImport.layerCount', {count: plan.newLayerCount}),
    plan.newFavouriteCount > 0 &&
      t('projectImport.favouriteCount', {count: plan.newFavouriteCount}),
  ].filter(Boolean);
  const hasRecords =
    RECORD_OUTCOMES.some(outcome => plan.counts[outcome] > 0) || plan.deletions.length > 0;

  return (
    <>
      {hasRecords && (
        <>
          <Divider />
          <View style={styles.counts}>
            <FigureStrip
              figures={RECORD_OUTCOMES.map(outcome => ({
                label: t(`projectImport.outcomes.${outcome}`),
                value: formatNumber(plan.counts[outcome]),
              }))}
            />
            {plan.newPhotoCount > 0 && (
              <AppText variant="label" color="textSecondary" isCentered>
                {t('projectImport.newPhotos', {count: plan.newPhotoCount})}
              </AppText>
            )}
            {plan.deletions.length > 0 && (
              <AppText variant="labelMedium" color="accent" isCentered>
                {t('projectImport.deletionsBelow', {count: plan.deletions.length})}
              </AppText>
            )}
          </View>
        </>
      )}
      {setupParts.length > 0 && (
        <>
          <Divider />
          <SwitchRow
            label={t('projectImport.includeSetup')}
            description={setupParts.join(' · ')}
            value={includesSetup}
            onChange={onIncludesSetupChange}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  counts: {gap: spacing.sm, paddingVertical: spacing.md, paddingHorizontal: spacing.xs},
});
