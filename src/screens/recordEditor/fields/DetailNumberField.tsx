import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {DetailNumberKey} from '@/domain/record/validation';
import {getDetails, typeDetailNumber} from '@/domain/recordForm/detailEdits';
import {useSettingsStore} from '@/stores/settingsStore';
import {useEditState} from '../editorContext';
import {NumberInput} from './NumberInput';
import {useFieldError} from './useFieldError';
import {useInputFocus} from './useInputFocus';

interface DetailNumberFieldProps {
  fieldKey: DetailNumberKey;
}

export function DetailNumberField({fieldKey}: DetailNumberFieldProps): ReactElement {
  const {t} = useTranslation();
  const units = useSettingsStore(state => state.settings.units);
  const value = useEditState(state => getDetails(state.form)[fieldKey]);
  const isPlanAreaTyped = useEditState(state => state.form.content.exposure.isPlanAreaTyped);
  const {isFocused, focusProps} = useInputFocus(fieldKey);
  const error = useFieldError(fieldKey, isFocused);
  const isFootprintArea = fieldKey === 'planAreaM2' && value !== null && !isPlanAreaTyped;
  return (
    <NumberInput
      {...focusProps}
      fieldKey={fieldKey}
      inputKey={fieldKey}
      metricValue={value}
      applyText={(form, typed) => typeDetailNumber(form, fieldKey, typed)}
      label={
        fieldKey === 'replacementCost'
          ? t('editor.costLabel', {units})
          : t(`fields.details.${fieldKey}`)
      }
      hint={isFootprintArea ? t('editor.hints.footprintArea') : undefined}
      error={error}
    />
  );
}
