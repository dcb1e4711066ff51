import type {ReactElement} from 'react';
import {isAttributeKey, type FormFieldKey} from '@/domain/recordForm/tabs';
import {getField} from '@/domain/taxonomy/fields';
import {ChoiceField} from './ChoiceField';
import {DamageLevelField} from './DamageLevelField';
import {DetailNumberField} from './DetailNumberField';
import {DetailTextField} from './DetailTextField';
import {NumericField} from './NumericField';

interface FormFieldControlProps {
  fieldKey: FormFieldKey;
}

export function FormFieldControl({fieldKey}: FormFieldControlProps): ReactElement {
  if (isAttributeKey(fieldKey)) {
    const AttributeField = getField(fieldKey).numeric ? NumericField : ChoiceField;
    return <AttributeField fieldKey={fieldKey} />;
  }
  switch (fieldKey) {
    case 'damageLevel':
      return <DamageLevelField />;
    case 'currency':
    case 'notes':
    case 'comment':
      return <DetailTextField fieldKey={fieldKey} />;
    default:
      return <DetailNumberField fieldKey={fieldKey} />;
  }
}
