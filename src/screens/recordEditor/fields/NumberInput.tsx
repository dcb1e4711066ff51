import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {TextField} from '@/components/common/TextField';
import {getQuantity, toDisplayValue, type TypedText} from '@/domain/recordForm/numberText';
import type {FormFieldKey} from '@/domain/recordForm/tabs';
import {useSettingsStore} from '@/stores/settingsStore';
import type {NumberInputKey, RecordForm} from '@/types/recordForm';
import {useEditState} from '../editorContext';

const MAX_TEXT_LENGTH = 20;

interface NumberInputProps extends Omit<ComponentProps<typeof TextField>, 'value'> {
  fieldKey: FormFieldKey;
  inputKey: NumberInputKey;
  /** Displayed until the user edits the text. */
  metricValue: number | null;
  applyText: (form: RecordForm, typed: TypedText) => RecordForm;
}

export function NumberInput({
  fieldKey,
  inputKey,
  metricValue,
  applyText,
  ...fieldProps
}: NumberInputProps): ReactElement {
  const {t} = useTranslation();
  const units = useSettingsStore(state => state.settings.units);
  const typedText = useEditState(state => state.form.typedTexts[inputKey]);
  const updateForm = useEditState(state => state.updateForm);
  const quantity = getQuantity(fieldKey);
  const valueText =
    metricValue === null
      ? ''
      : String(toDisplayValue(metricValue, units, quantity)).replace('.', t('editor.decimalMark'));
  return (
    <TextField
      value={typedText ?? valueText}
      // An erased plan area still has a value: that of the footprint.
      placeholder={valueText}
      suffix={
        fieldKey === 'ground_slope' ? '°' : quantity && t(`editor.suffixes.${quantity}`, {units})
      }
      inputMode={quantity ? 'decimal' : 'numeric'}
      maxLength={MAX_TEXT_LENGTH}
      selectTextOnFocus
      onChangeText={text => updateForm(form => applyText(form, {text, units}))}
      {...fieldProps}
    />
  );
}
