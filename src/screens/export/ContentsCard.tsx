import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Divider} from 'react-native-paper';
import {Card} from '@/components/common/Card';
import {SwitchRow} from '@/components/common/SwitchRow';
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

  return (
    <Card title={t('export.contents')} isPadded={false}>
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
        description={t('export.openQuakeDescription')}
        value={options.includesOpenQuake}
        onChange={includesOpenQuake => onChange({...options, includesOpenQuake})}
      />
    </Card>
  );
}
