import {useNavigation} from '@react-navigation/native';
import {lightFormat} from 'date-fns/lightFormat';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FigureStrip} from '@/components/common/FigureStrip';
import {useCurrentTime} from '@/hooks/useCurrentTime';
import {useFormatters} from '@/hooks/useFormatters';
import type {RecordFilter} from '@/types/recordFilter';
import {useProjectFigures} from './useProjectFigures';

const NO_VALUE = '–';

interface MapFiguresProps {
  projectId: string;
}

export function MapFigures({projectId}: MapFiguresProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatNumber, formatPercent} = useFormatters();
  const now = useCurrentTime();
  const figures = useProjectFigures(projectId, now);

  const formatCount = (count?: number): string =>
    count === undefined ? NO_VALUE : formatNumber(count);
  const openRecords = (filter?: RecordFilter): void =>
    navigation.navigate('Records', {projectId, filter});

  return (
    <FigureStrip
      figures={[
        {
          label: t('map.figures.buildings'),
          value: formatCount(figures?.recordCount),
          onPress: () => openRecords(),
        },
        {
          label: t('map.figures.today'),
          value: formatCount(figures?.todayCount),
          isAccented: true,
          onPress: () =>
            openRecords({subset: {kind: 'day', value: lightFormat(now, 'yyyy-MM-dd')}}),
        },
        {
          label: t('map.figures.drafts'),
          value: formatCount(figures?.draftCount),
          onPress: () => openRecords({isDraft: true}),
        },
        {
          label: t('map.figures.surveyed'),
          value: figures?.footprintCount
            ? formatPercent(figures.surveyedFootprintCount / figures.footprintCount)
            : NO_VALUE,
          onPress: () => openRecords({subset: {kind: 'onFootprint'}}),
        },
      ]}
    />
  );
}
