import {useNavigation, useNavigationState} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getRecordStatus} from '@/domain/record/recordStatus';
import {useInvalidateProject} from '@/hooks/useInvalidateProject';
import {useOverlay} from '@/hooks/useOverlay';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import {useServices} from '@/hooks/useServices';
import {setRecordsDeleted} from '@/services/records/setRecordsDeleted';
import type {SurveyRecord} from '@/types/record';

/** Undo and Edit must not change a record that is being edited or exported. */
const CONFLICTING_ROUTE_NAMES = ['RecordEditor', 'Export'];

/** Returns the function that reports a quick survey, with Undo and, for one record, Edit. */
export function useSavedToast(
  projectId: string,
): (records: SurveyRecord[], skippedCount: number) => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const {showToast} = useOverlay();
  const invalidateProject = useInvalidateProject();
  const getRecordTitle = useRecordTitle(projectId);
  const dismissToast = useRef<() => void>(null);

  // The toast stays over every other screen of the project.
  const hasConflictingRoute = useNavigationState(({routes}) =>
    routes.some(route => CONFLICTING_ROUTE_NAMES.includes(route.name)),
  );
  useEffect(() => () => dismissToast.current?.(), [hasConflictingRoute]);

  const {mutate: deleteRecords} = useMutation({
    mutationFn: (recordIds: string[]) =>
      setRecordsDeleted(services, {projectId, recordIds, isDeleted: true}),
    onSuccess: () => invalidateProject(projectId),
  });

  function summarizeRecords(records: readonly SurveyRecord[]): string {
    const [record] = records;
    if (!record || records.length > 1) {
      return t('map.saved.multiple', {recordCount: records.length});
    }
    return t(`map.saved.${getRecordStatus(record.attributes)}`, {title: getRecordTitle(record)});
  }

  return (records, skippedCount) => {
    const summary = summarizeRecords(records);
    const message =
      skippedCount > 0 ? t('map.saved.withSkipped', {summary, count: skippedCount}) : summary;
    const recordIds = records.map(record => record.id);
    const [recordId] = recordIds;
    if (recordId === undefined || !navigation.isFocused()) {
      showToast({message});
      return;
    }
    const undoAction = {label: t('common.undo'), onPress: () => deleteRecords(recordIds)};
    const editAction = {
      label: t('common.edit'),
      onPress: () =>
        navigation.navigate('RecordEditor', {projectId, target: {kind: 'saved', recordId}}),
    };
    const actions = records.length === 1 ? [undoAction, editAction] : [undoAction];
    dismissToast.current = showToast({message, actions});
  };
}
