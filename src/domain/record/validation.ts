import {MAX_COMMENT_LENGTH} from '@/constants/limits';
import type {RecordContent} from '@/types/record';
import type {Attributes, FieldKey, NumberRange} from '@/types/taxonomy';
import {getKeys} from '../collections/getKeys';
import type {NumericDefinition} from '../taxonomy/fieldDefinitions';
import {FIELDS, type Field} from '../taxonomy/fields';
import {isCodeAllowed} from '../taxonomy/options';

const COUNT_RANGE: NumberRange = {min: 0, max: 1_000_000, isInteger: true};

/** The numbers of the Exposure and Damage tabs. */
export const DETAIL_NUMBER_RANGES = {
  replacementCost: {min: 0, max: 1e12, isInteger: false},
  planAreaM2: {min: 0, max: 1e9, isInteger: false},
  dwellingCount: COUNT_RANGE,
  dayOccupants: COUNT_RANGE,
  nightOccupants: COUNT_RANGE,
  transitOccupants: COUNT_RANGE,
  fatalities: COUNT_RANGE,
  injured: COUNT_RANGE,
  missing: COUNT_RANGE,
} satisfies Record<string, NumberRange>;

export type DetailNumberKey = keyof typeof DETAIL_NUMBER_RANGES;

export type ValidatedKey = FieldKey | DetailNumberKey | 'currency' | 'notes' | 'comment';

export type ValidationError =
  | {reason: 'notAllowed' | 'numberRequired' | 'notInteger' | 'rangeOrder' | 'currencyCode'}
  | {reason: 'outOfRange'; min: number; max: number}
  | {reason: 'tooLong'; max: number};

export type ValidationErrors = Map<ValidatedKey, ValidationError>;

function getNumberRange(
  {min, max, isInteger}: NumericDefinition,
  currentYear: number,
): NumberRange {
  return {min, max: max === 'currentYear' ? currentYear : max, isInteger};
}

export function validateNumber(
  value: number,
  {min, max, isInteger}: NumberRange,
): ValidationError | null {
  if (!(value >= min && value <= max)) {
    return {reason: 'outOfRange', min, max};
  }
  return isInteger && !Number.isInteger(value) ? {reason: 'notInteger'} : null;
}

export function validateAttribute(
  attributes: Attributes,
  {key, numeric}: Field,
  currentYear: number,
): ValidationError | null {
  const value = attributes[key];
  if (!value) {
    return null;
  }
  const {code, num1, num2} = value;
  const qualifier = numeric?.qualifiers[code];
  const hasExtraNumber =
    (num1 !== undefined && !qualifier) || (num2 !== undefined && qualifier !== 'between');
  if (hasExtraNumber || !isCodeAllowed(attributes, key, code)) {
    return {reason: 'notAllowed'};
  }
  if (!numeric || !qualifier) {
    return null;
  }
  if (num1 === undefined || (qualifier === 'between' && num2 === undefined)) {
    return {reason: 'numberRequired'};
  }
  const range = getNumberRange(numeric, currentYear);
  if (num2 === undefined) {
    return validateNumber(num1, range);
  }
  const boundError = validateNumber(num1, range) ?? validateNumber(num2, range);
  return boundError ?? (num1 < num2 ? null : {reason: 'rangeOrder'});
}

/** Returns the error of each invalid field. An empty map means that the content can be saved. */
export function validateContent(
  {attributes, exposure, damage, comment}: RecordContent,
  currentYear = getLatestValidYear(),
): ValidationErrors {
  const errors: ValidationErrors = new Map();
  const addError = (key: ValidatedKey, error: ValidationError | null): void => {
    if (error) {
      errors.set(key, error);
    }
  };

  for (const field of FIELDS) {
    addError(field.key, validateAttribute(attributes, field, currentYear));
  }
  // The surveyor cannot correct a derived area, so it must never block a save.
  const planAreaM2 = exposure.isPlanAreaTyped ? exposure.planAreaM2 : null;
  const numbers = {...exposure, ...damage, planAreaM2};
  for (const key of getKeys(DETAIL_NUMBER_RANGES)) {
    const value = numbers[key];
    addError(key, value === null ? null : validateNumber(value, DETAIL_NUMBER_RANGES[key]));
  }
  addError('currency', validateCurrency(exposure.currency));
  addError('notes', validateTextLength(damage.notes));
  addError('comment', validateTextLength(comment));
  return errors;
}

export function validateCurrency(currency: string | null): ValidationError | null {
  return currency === null || /^[A-Z]{3}$/.test(currency) ? null : {reason: 'currencyCode'};
}

function validateTextLength(text: string): ValidationError | null {
  return text.length > MAX_COMMENT_LENGTH ? {reason: 'tooLong', max: MAX_COMMENT_LENGTH} : null;
}

/** A saved year stays valid, although it may come from a device whose clock is ahead of this one. */
export function getLatestValidYear({construction_year: savedYear}: Attributes = {}): number {
  return Math.max(new Date().getFullYear(), savedYear?.num2 ?? savedYear?.num1 ?? 0);
}
