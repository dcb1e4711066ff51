import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FigureStrip} from '@/components/common/FigureStrip';
import {useFormatters} from '@/hooks/useFormatters';
import type {RecordFilter} from '@/types/recordFilter';
import type {ProjectSummary} from '@/types/summary';

interface SummaryFiguresProps {
  summary: ProjectSummary;
  onOpenRecords: (filter: RecordFilter) => void;
}

export function SummaryFigures({summary, onOpenRecords}: SummaryFiguresProps): ReactElement {
  const {t} = useTranslation();
  const {formatNumber} = useFormatters();
  return (
    <FigureStrip
      figures={[
        {
          label: t('summary.figures.buildings'),
          value: formatNumber(summary.recordCount),
          onPress: () => onOpenRecords({}),
        },
        {
          label: t('summary.figures.drafts'),
          value: formatNumber(summary.draftCount),
          onPress: () => onOpenRecords({isDraft: true}),
        },
        {
          label: t('summary.figures.damaged'),
          value: formatNumber(summary.damagedCount),
          isAccented: summary.damagedCount > 0,
          onPress: () => onOpenRecords({isDamaged: true}),
        },
        {label: t('summary.figures.days'), value: formatNumber(summary.charts.day.length)},
      ]}
    />
  );
}
