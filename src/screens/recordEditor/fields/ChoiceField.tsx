import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldKey} from '@/types/taxonomy';
import {AttributeFrame} from './AttributeFrame';
import {Dropdown} from './Dropdown';
import {useAttributeField} from './useAttributeField';
import {useFieldError} from './useFieldError';

interface ChoiceFieldProps {
  fieldKey: FieldKey;
}

export function ChoiceField({fieldKey}: ChoiceFieldProps): ReactElement {
  const {t} = useTranslation();
  const field = useAttributeField(fieldKey);
  const error = useFieldError(fieldKey);
  return (
    <AttributeFrame fieldKey={fieldKey} label={field.label} error={error}>
      <Dropdown field={field} placeholder={t('editor.choose')} isCodeShown />
    </AttributeFrame>
  );
}
