import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PillTabs} from '@/components/common/PillTabs';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {ScrollContent} from '@/components/common/ScrollContent';
import {getKeys} from '@/domain/collections/getKeys';
import type {ScreenProps} from '@/navigation/routes';
import {NoRecordsState} from '@/screens/records/NoRecordsState';
import type {RecordFilter} from '@/types/recordFilter';
import type {ProjectSummary} from '@/types/summary';
import {ChartCard} from './ChartCard';
import {DuplicateList} from './DuplicateList';
import {SummaryFigures} from './SummaryFigures';
import {useProjectSummary} from './useSummaryQueries';

export function SummaryScreen({navigation, route}: ScreenProps<'Summary'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const summaryQuery = useProjectSummary(projectId);
  const [tab, setTab] = useState<'charts' | 'duplicates'>('charts');
  const summary = summaryQuery.data;
  const openRecords = (filter: RecordFilter): void =>
    navigation.navigate('Records', {projectId, filter});

  function renderContent({recordCount, charts}: ProjectSummary): ReactElement {
    if (recordCount === 0) {
      return <NoRecordsState projectId={projectId} />;
    }
    if (tab === 'duplicates') {
      return <DuplicateList projectId={projectId} onOpenRecords={openRecords} />;
    }
    return (
      <ScrollContent>
        {getKeys(charts).map(kind => (
          <ChartCard
            key={kind}
            kind={kind}
            bars={charts[kind]}
            totalCount={recordCount}
            onOpenRecords={openRecords}
          />
        ))}
      </ScrollContent>
    );
  }

  const headerContent = summary && summary.recordCount > 0 && (
    <>
      <SummaryFigures summary={summary} onOpenRecords={openRecords} />
      <PillTabs
        options={[
          {value: 'charts', label: t('summary.charts')},
          {value: 'duplicates', label: t('records.duplicates')},
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen title={t('summary.title')} headerContent={headerContent}>
      <QueryState query={summaryQuery}>{renderContent}</QueryState>
    </Screen>
  );
}
