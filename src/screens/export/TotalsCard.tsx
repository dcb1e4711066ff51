import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/common/AppText';
import {Banner} from '@/components/common/Banner';
import {Card} from '@/components/common/Card';
import {FigureStrip} from '@/components/common/FigureStrip';
import {useFormatters} from '@/hooks/useFormatters';
import {useProject} from '@/hooks/useProject';
import type {ExportOptions, ExportSummary} from '@/types/projectExport';

/** Measured compressed sizes of GEM's empty database, and of one record in all formats. */
const EMPTY_EXPORT_BYTES = 30_000;
const BYTES_PER_RECORD = 720;

interface TotalsCardProps {
  projectId: string;
  summary: ExportSummary;
  options: ExportOptions;
}

export function TotalsCard({projectId, summary, options}: TotalsCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  const project = useProject(projectId).data;
  const {recordCount, draftCount, photoCount, photoBytes} = summary;
  const estimatedBytes =
    EMPTY_EXPORT_BYTES + recordCount * BYTES_PER_RECORD + (options.includesPhotos ? photoBytes : 0);
  const size = Number(estimatedBytes.toPrecision(2));

  return (
    <Card title={project?.name}>
      <FigureStrip
        figures={[
          {label: t('export.buildings'), value: formatNumber(recordCount)},
          {label: t('export.drafts'), value: formatNumber(draftCount)},
          {label: t('export.photos'), value: formatNumber(options.includesPhotos ? photoCount : 0)},
        ]}
      />
      <AppText variant="label" color="textSecondary" isCentered>
        {t(options.includesSetup ? 'export.sizeWithLayers' : 'export.size', {size})}
      </AppText>
      {recordCount === 0 && !options.includesSetup && (
        <Banner tone="warning" message={t('export.noBuildings')} />
      )}
    </Card>
  );
}
