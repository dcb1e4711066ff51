import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {AppText} from '@/components/common/AppText';
import {BottomBar} from '@/components/common/BottomBar';
import {Button} from '@/components/common/Button';
import {Card} from '@/components/common/Card';
import {QueryState} from '@/components/common/QueryState';
import {Screen} from '@/components/common/Screen';
import {ScrollContent} from '@/components/common/ScrollContent';
import {ProgressDialog} from '@/components/overlay/ProgressDialog';
import {DEFAULT_EXPORT_OPTIONS} from '@/domain/defaultExportOptions';
import {useExportSummary} from '@/hooks/useExportQueries';
import type {ScreenProps} from '@/navigation/routes';
import {ContentsCard} from './ContentsCard';
import {DayRangeCard} from './DayRangeCard';
import {ExposureColumnsCard} from './ExposureColumnsCard';
import {TotalsCard} from './TotalsCard';
import {useProjectExport} from './useProjectExport';

export function ExportScreen({route, navigation}: ScreenProps<'Export'>): ReactElement {
  const {projectId} = route.params;
  const {t} = useTranslation();
  const [options, setOptions] = useState(DEFAULT_EXPORT_OPTIONS);
  const summaryQuery = useExportSummary(projectId, options.dayRange);
  const {startExport, isBusy, operation} = useProjectExport(projectId, options);

  const footer = (
    <BottomBar>
      <Button
        label={t('export.saveTo')}
        icon="content-save-outline"
        variant="secondary"
        onPress={() => startExport('pickedLocation')}
        style={styles.button}
      />
      <Button
        label={t('common.share')}
        icon="share-variant-outline"
        onPress={() => startExport('shareSheet')}
        style={styles.button}
      />
    </BottomBar>
  );

  return (
    <Screen title={t('common.export')} footer={footer}>
      <QueryState query={summaryQuery}>
        {summary => (
          <ScrollContent>
            <TotalsCard projectId={projectId} summary={summary} options={options} />
            <DayRangeCard
              projectId={projectId}
              dayRange={options.dayRange}
              onChange={dayRange => setOptions({...options, dayRange})}
            />
            <ContentsCard summary={summary} options={options} onChange={setOptions} />
            {options.includesOpenQuake && summary.recordCount > 0 && (
              <ExposureColumnsCard
                summary={summary}
                onOpenRecords={subset =>
                  navigation.push('Records', {
                    projectId,
                    filter: {subset, editedOn: options.dayRange},
                  })
                }
              />
            )}
            <Card title={t('export.contributeTitle')}>
              <AppText color="textSecondary">{t('export.contributeText')}</AppText>
            </Card>
          </ScrollContent>
        )}
      </QueryState>
      {/* Modal until the records are marked, so that none can change after it was written. */}
      {isBusy && (
        <ProgressDialog
          title={t('export.inProgress')}
          fraction={operation.isRunning ? operation.progress : null}
          onCancel={operation.isRunning ? operation.cancel : undefined}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1},
});
