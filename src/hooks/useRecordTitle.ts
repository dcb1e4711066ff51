import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {hasSeveralSurveyors} from '@/database/recordRepository';
import type {SurveyRecord} from '@/types/record';
import {getProjectKey} from './queryKeys';
import {useServices} from './useServices';

type RecordTitleGetter = (record: Pick<SurveyRecord, 'sequenceNumber' | 'surveyorLabel'>) => string;

/** Each device numbers its own records, so a title names the surveyor if a project has several. */
export function useRecordTitle(projectId: string): RecordTitleGetter {
  const {t} = useTranslation();
  const {database} = useServices();
  const {data: isSurveyorShown = false} = useQuery({
    queryKey: getProjectKey(projectId, 'hasSeveralSurveyors'),
    queryFn: () => hasSeveralSurveyors(database, projectId),
  });
  return useCallback(
    ({sequenceNumber, surveyorLabel}) =>
      t(isSurveyorShown ? 'fields.recordTitleWithSurveyor' : 'fields.recordTitle', {
        sequenceNumber,
        surveyorLabel,
      }),
    [t, isSurveyorShown],
  );
}
