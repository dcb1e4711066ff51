import type {RecordForm} from '@/types/recordForm';
import {getLatestValidYear, validateContent, type ValidationError} from '../record/validation';
import {parseTypedNumber} from '../text/parseTypedNumber';
import type {FormFieldKey} from './tabs';

export type FormError = ValidationError | {reason: 'ambiguous' | 'invalid'};

export type FormErrors = Map<FormFieldKey, FormError>;

/** Adds to the errors of the content those of typed text that is not a number. */
export function validateForm(
  {content, typedTexts}: RecordForm,
  savedForm?: RecordForm,
): FormErrors {
  const errors: FormErrors = new Map(
    validateContent(content, getLatestValidYear(savedForm?.content.attributes)),
  );
  for (const [inputKey, text] of Object.entries(typedTexts)) {
    const {kind} = parseTypedNumber(text);
    if (kind === 'ambiguous' || kind === 'invalid') {
      const [fieldKey] = inputKey.split('.');
      errors.set(fieldKey as FormFieldKey, {reason: kind});
    }
  }
  return errors;
}
