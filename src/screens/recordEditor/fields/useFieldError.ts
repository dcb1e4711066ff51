import {useTranslation} from 'react-i18next';
import type {FormFieldKey} from '@/domain/recordForm/tabs';
import {describeFormError} from '@/i18n/describeFormError';
import {useSettingsStore} from '@/stores/settingsStore';
import {useEditState, useViewState} from '../editorContext';

/**
 * Returns the message to show beside a field. Until a save has been refused, a value that is still
 * being typed, or whose number is yet to be typed, shows no error.
 */
export function useFieldError(fieldKey: FormFieldKey, isFocused = false): string | null {
  const {t} = useTranslation();
  const settings = useSettingsStore(state => state.settings);
  const wasSaveRefused = useViewState(state => state.invalidField !== null);
  return useEditState(({errors}) => {
    const error = errors.get(fieldKey);
    const isUnfinished = isFocused || error?.reason === 'numberRequired';
    return error && (wasSaveRefused || !isUnfinished)
      ? describeFormError(fieldKey, error, t, settings)
      : null;
  });
}
