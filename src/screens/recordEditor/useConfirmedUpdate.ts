import {useTranslation} from 'react-i18next';
import {listOverwrittenValues, type OverwrittenValue} from '@/domain/recordForm/overwrittenValues';
import {useOverlay, type ConfirmRequest} from '@/hooks/useOverlay';
import {describeAttributeValue, getFieldLabel} from '@/i18n/describeAttribute';
import {useSettingsStore} from '@/stores/settingsStore';
import type {RecordForm} from '@/types/recordForm';
import {useEditorStores} from './editorContext';

/** Resolves to whether the update was applied. */
type ConfirmedUpdate = (
  update: (form: RecordForm) => RecordForm,
  request: Pick<ConfirmRequest, 'title' | 'confirmLabel'>,
) => Promise<boolean>;

/** If an update overwrites attribute values, the returned function first names them and asks. */
export function useConfirmedUpdate(): ConfirmedUpdate {
  const {t} = useTranslation();
  const {requestConfirmation} = useOverlay();
  const settings = useSettingsStore(state => state.settings);
  const {editStore} = useEditorStores();

  function describeChange({key, isAxisShown, previous, next}: OverwrittenValue): string {
    return t(next ? 'editor.valueReplaced' : 'editor.valueCleared', {
      field: getFieldLabel(key, t, isAxisShown),
      previous: describeAttributeValue(key, previous, t, settings),
      next: next && describeAttributeValue(key, next, t, settings),
    });
  }

  return async (update, request) => {
    const {form, updateForm} = editStore.getState();
    const changes = listOverwrittenValues(form, update(form)).map(describeChange);
    const isConfirmed =
      changes.length === 0 ||
      (await requestConfirmation({...request, message: changes.join('\n')}));
    if (isConfirmed) {
      updateForm(update);
    }
    return isConfirmed;
  };
}
