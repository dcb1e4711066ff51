import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useMutation} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getRecordStatus} from '@/domain/record/recordStatus';
import {useInvalidateProject} from '@/hooks/useInvalidateProject';
import {useOpenEditor} from '@/hooks/useOpenEditor';
import {useOverlay} from '@/hooks/useOverlay';
import {useRecordTitle} from '@/hooks/useRecordTitle';
import {useServices} from '@/hooks/useServices';
import {setRecordsDeleted} from '@/services/records/setRecordsDeleted';
import type {SurveyRecord} from '@/types/record';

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
  const openEditor = useOpenEditor(projectId);
  const dismissToast = useRef<() => void>(null);

  // Over an open editor, Undo would delete its record and Edit would replace it.
  useFocusEffect(useCallback(() => () => dismissToast.current?.(), []));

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
      onPress: () => openEditor({kind: 'saved', recordId}),
    };
    const actions = records.length === 1 ? [undoAction, editAction] : [undoAction];
    dismissToast.current = showToast({message, actions});
  };
}
