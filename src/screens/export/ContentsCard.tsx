import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Divider} from 'react-native-paper';
import {AppText} from '@/components/common/AppText';
import {Card} from '@/components/common/Card';
import {SwitchRow} from '@/components/common/SwitchRow';
import {EXPOSURE_COLUMNS, listExposureGaps} from '@/domain/exposureModel';
import {spacing} from '@/theme/tokens';
import type {ExportOptions, ExportSummary} from '@/types/projectExport';

interface ContentsCardProps {
  summary: ExportSummary;
  options: ExportOptions;
  onChange: (options: ExportOptions) => void;
}

export function ContentsCard({summary, options, onChange}: ContentsCardProps): ReactElement {
  const {t} = useTranslation();
  const photoDescription = options.includesPhotos
    ? t('export.photoTotal', {count: summary.photoCount, size: summary.photoBytes})
    : t('export.withoutPhotos');
  const omittedColumnCount = EXPOSURE_COLUMNS.filter(
    column => listExposureGaps(column, summary).length > 0,
  ).length;
  const openQuakeDescription =
    options.includesOpenQuake && omittedColumnCount > 0
      ? t('export.omittedColumns', {count: omittedColumnCount})
      : t('export.openQuakeDescription');

  return (
    <Card title={t('export.contents')} isPadded={false}>
      <AppText variant="label" color="textSecondary" style={styles.formats}>
        {t('export.formats')}
      </AppText>
      <Divider />
      <SwitchRow
        label={t('export.includePhotos')}
        description={summary.photoCount > 0 ? photoDescription : t('export.noPhotos')}
        value={options.includesPhotos}
        onChange={includesPhotos => onChange({...options, includesPhotos})}
      />
      <Divider />
      <SwitchRow
        label={t('export.includeSetup')}
        description={t('export.setupDescription')}
        value={options.includesSetup}
        onChange={includesSetup => onChange({...options, includesSetup})}
      />
      <Divider />
      <SwitchRow
        label={t('export.includeOpenQuake')}
        description={openQuakeDescription}
        value={options.includesOpenQuake}
        onChange={includesOpenQuake => onChange({...options, includesOpenQuake})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  formats: {paddingHorizontal: spacing.lg, paddingBottom: spacing.md},
});
