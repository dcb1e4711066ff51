import type {TFunction} from 'i18next';
import {getQuantity, toDisplayValue} from '@/domain/recordForm/numberText';
import type {FormFieldKey} from '@/domain/recordForm/tabs';
import type {FormError} from '@/domain/recordForm/validateForm';
import type {Settings} from '@/types/settings';
import {formatNumber} from './formatNumber';

export function describeFormError(
  key: FormFieldKey,
  error: FormError,
  t: TFunction,
  {language, units}: Pick<Settings, 'language' | 'units'>,
): string {
  if (error.reason !== 'outOfRange') {
    return t(`editor.errors.${error.reason}`, {replace: error});
  }
  const formatLimit = (limit: number): string =>
    key === 'construction_year'
      ? String(limit)
      : formatNumber(Math.floor(toDisplayValue(limit, units, getQuantity(key))), language);
  return t('editor.errors.outOfRange', {min: formatLimit(error.min), max: formatLimit(error.max)});
}
