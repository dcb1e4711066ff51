import {useTranslation} from 'react-i18next';
import {chooseCode} from '@/domain/recordForm/attributeEdits';
import {getField} from '@/domain/taxonomy/fields';
import {getOptions} from '@/domain/taxonomy/options';
import {getTerm} from '@/domain/taxonomy/terms';
import {getFieldLabel} from '@/i18n/describeAttribute';
import {useSettingsStore} from '@/stores/settingsStore';
import type {AttributeValue, FieldKey} from '@/types/taxonomy';
import {useEditState} from '../editorContext';

export interface FieldOption {
  code: string;
  label: string;
}

/** The options of a numeric field are its qualifiers. */
export interface AttributeField {
  label: string;
  value: AttributeValue | undefined;
  options: FieldOption[];
  selectedOption: FieldOption | undefined;
  /** Null clears the field. */
  setCode: (code: string | null) => void;
}

export function useAttributeField(fieldKey: FieldKey): AttributeField {
  const {t} = useTranslation();
  const language = useSettingsStore(state => state.settings.language);
  const value = useEditState(state => state.form.content.attributes[fieldKey]);
  const terms = useEditState(state => getOptions(state.form.content.attributes, fieldKey));
  const isAxisShown = useEditState(state => state.form.areDirectionsSeparate);
  const updateForm = useEditState(state => state.updateForm);
  const {numeric} = getField(fieldKey);

  function toOption({code}: {code: string}): FieldOption {
    const label = numeric
      ? t(`editor.qualifiers.${numeric.qualifiers[code] ?? 'unknown'}`)
      : getTerm(code).label[language];
    return {code, label};
  }

  return {
    label: getFieldLabel(fieldKey, t, isAxisShown),
    value,
    options: terms.map(toOption),
    selectedOption: value && toOption(value),
    setCode: code => updateForm(form => chooseCode(form, fieldKey, code)),
  };
}
