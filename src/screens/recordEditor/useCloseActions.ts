import {useTranslation} from 'react-i18next';
import {getRecordStatus} from '@/domain/record/recordStatus';
import {FORM_FIELDS} from '@/domain/recordForm/tabs';
import {useInvalidateProject} from '@/hooks/useInvalidateProject';
import {useOverlay} from '@/hooks/useOverlay';
import {useServices} from '@/hooks/useServices';
import {setRecordsDeleted} from '@/services/records/setRecordsDeleted';
import {useEditorStores} from './editorContext';

const UNDO_DURATION_MS = 10_000;
/** Short, so that the toast does not cover the choices of the next building. */
const SAVED_TOAST_DURATION_MS = 2000;

/** Shows its own errors, and resolves to whether the editor may now leave the record. */
export type CloseAction = () => Promise<boolean>;

export type CloseActions = Record<'saveChanges' | 'discardChanges' | 'deleteRecord', CloseAction>;

export function useCloseActions(title: string): CloseActions {
  const {t} = useTranslation();
  const context = useServices();
  const {requestConfirmation, showError, showToast} = useOverlay();
  const invalidateProject = useInvalidateProject();
  const {editStore, viewStore} = useEditorStores();
  const {record, isNew} = editStore.getState().session;
  const {projectId} = record;

  async function saveChanges(): Promise<boolean> {
    const invalidField = FORM_FIELDS.find(({key}) => editStore.getState().errors.has(key));
    if (invalidField) {
      viewStore.getState().showInvalidField(invalidField);
      return false;
    }
    const savedRecord = await editStore.getState().saveChanges();
    if (savedRecord) {
      void invalidateProject(projectId);
      showToast({
        message: t(`map.saved.${getRecordStatus(savedRecord.attributes)}`, {title}),
        durationMs: SAVED_TOAST_DURATION_MS,
      });
    }
    return true;
  }

  /** The Projects screen offers an edit that could not be removed. */
  async function discardChanges(): Promise<boolean> {
    await editStore.getState().discardChanges().catch(showError);
    return true;
  }

  async function restoreRecord(): Promise<void> {
    await setRecordsDeleted(context, {projectId, recordIds: [record.id], isDeleted: false});
    await invalidateProject(projectId);
  }

  async function deleteRecord(): Promise<boolean> {
    // Undo restores the saved record, but not its unsaved changes.
    const isConfirmed =
      !editStore.getState().isDirty ||
      (await requestConfirmation({
        title: t('editor.deleteTitle', {title}),
        message: t('editor.deleteMessage'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      }));
    if (!isConfirmed) {
      return false;
    }
    if (isNew) {
      return discardChanges();
    }
    await editStore.getState().deleteRecord();
    void invalidateProject(projectId);
    showToast({
      message: t('editor.deleted', {title}),
      group: `deletion:${record.id}`,
      durationMs: UNDO_DURATION_MS,
      actions: [{label: t('common.undo'), onPress: () => restoreRecord().catch(showError)}],
    });
    return true;
  }

  /** The action ignores the second tap of a double tap. */
  function toCloseAction(action: () => Promise<boolean>): CloseAction {
    return async () => {
      try {
        return editStore.getState().phase === 'editing' && (await action());
      } catch (error) {
        showError(error);
        return false;
      }
    };
  }

  return {
    saveChanges: toCloseAction(saveChanges),
    discardChanges: toCloseAction(discardChanges),
    deleteRecord: toCloseAction(deleteRecord),
  };
}
