import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInputProps} from 'react-native';
import {TextField} from '@/components/common/TextField';
import {MAX_COMMENT_LENGTH} from '@/constants/limits';
import {getDetails, typeDetailText, type DetailTextKey} from '@/domain/recordForm/detailEdits';
import {useEditState} from '../editorContext';
import {useFieldError} from './useFieldError';
import {useInputFocus} from './useInputFocus';

/**
 * Above the valid length, so that an overlong paste gets an error instead of a silent truncation,
 * but low enough for the unsaved edit to fit Android's limit on a database row.
 */
const MAX_INPUT_LENGTH = 10 * MAX_COMMENT_LENGTH;

const INPUT_PROPS: Record<DetailTextKey, TextInputProps> = {
  currency: {autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off'},
  notes: {multiline: true},
  comment: {multiline: true},
};

interface DetailTextFieldProps {
  fieldKey: DetailTextKey;
}

export function DetailTextField({fieldKey}: DetailTextFieldProps): ReactElement {
  const {t} = useTranslation();
  const value = useEditState(state => getDetails(state.form)[fieldKey] ?? '');
  const updateForm = useEditState(state => state.updateForm);
  const {isFocused, focusProps} = useInputFocus(fieldKey);
  const isCurrency = fieldKey === 'currency';
  const error = useFieldError(fieldKey, isCurrency && isFocused);
  return (
    <TextField
      {...focusProps}
      {...INPUT_PROPS[fieldKey]}
      label={t(`fields.details.${fieldKey}`)}
      value={value}
      maxLength={MAX_INPUT_LENGTH}
      hint={isCurrency ? t('editor.hints.currency') : undefined}
      error={error}
      onChangeText={text => updateForm(form => typeDetailText(form, fieldKey, text))}
    />
  );
}
