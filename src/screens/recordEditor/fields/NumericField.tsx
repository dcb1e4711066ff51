import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {typeAttributeNumber} from '@/domain/recordForm/attributeEdits';
import {getQualifier} from '@/domain/taxonomy/attributes';
import {spacing} from '@/theme/tokens';
import type {NumberBound} from '@/types/recordForm';
import type {FieldKey} from '@/types/taxonomy';
import {AttributeFrame} from './AttributeFrame';
import {Dropdown} from './Dropdown';
import {NumberInput} from './NumberInput';
import {useAttributeField} from './useAttributeField';
import {useFieldError} from './useFieldError';
import {useInputFocus} from './useInputFocus';

/** Fits the range qualifier at the default font size. */
const MIN_QUALIFIER_WIDTH = 110;

interface NumericFieldProps {
  fieldKey: FieldKey;
  /** True if the field is alone in a sheet, where it takes the focus. */
  isStandalone?: boolean;
}

/** A qualifier with one number, or with two for a range. */
export function NumericField({fieldKey, isStandalone = false}: NumericFieldProps): ReactElement {
  const {t} = useTranslation();
  const {fontScale} = useWindowDimensions();
  const field = useAttributeField(fieldKey);
  const focus = {num1: useInputFocus(fieldKey), num2: useInputFocus()};
  const error = useFieldError(fieldKey, focus.num1.isFocused || focus.num2.isFocused);
  const {label, value} = field;
  const isRange = value !== undefined && getQualifier(fieldKey, value.code) === 'between';
  const bounds: NumberBound[] = isRange ? ['num1', 'num2'] : ['num1'];
  const areChildFieldsHidden = fieldKey === 'storeys_above_ground' && !value && !isStandalone;

  return (
    <AttributeFrame
      fieldKey={fieldKey}
      label={label}
      error={error}
      hint={areChildFieldsHidden ? t('editor.hints.storeys') : undefined}
    >
      <View style={styles.row}>
        <View style={[styles.qualifier, {minWidth: MIN_QUALIFIER_WIDTH * fontScale}]}>
          <Dropdown
            field={field}
            placeholder={t('editor.qualifiers.exact')}
            accessibilityLabel={t('editor.qualifierFor', {field: label})}
          />
        </View>
        {bounds.map(bound => (
          <View key={bound} style={styles.number}>
            <NumberInput
              {...focus[bound].focusProps}
              fieldKey={fieldKey}
              inputKey={`${fieldKey}.${bound}`}
              metricValue={value?.[bound] ?? null}
              applyText={(form, typed) => typeAttributeNumber(form, fieldKey, bound, typed)}
              label={isRange ? t(`editor.boundFor.${bound}`, {field: label}) : label}
              placeholder={isRange ? t(`editor.bounds.${bound}`) : undefined}
              isLabelHidden
              isInvalid={error !== null}
              autoFocus={isStandalone && bound === 'num1'}
            />
          </View>
        ))}
      </View>
    </AttributeFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  qualifier: {flex: 4},
  number: {flex: 3, minWidth: 72},
});
