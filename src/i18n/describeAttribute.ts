import type {TFunction} from 'i18next';
import {getField} from '@/domain/taxonomy/fields';
import {getTerm} from '@/domain/taxonomy/terms';
import {convertFromMetric} from '@/domain/units';
import type {Settings} from '@/types/settings';
import type {AttributeValue, FieldKey} from '@/types/taxonomy';
import {formatNumber} from './formatNumber';

type DisplaySettings = Pick<Settings, 'language' | 'units'>;

/** Returns "Material type", or "Material type (X)" if `isAxisShown`. */
export function getFieldLabel(key: FieldKey, t: TFunction, isAxisShown: boolean): string {
  const {name, axis} = getField(key);
  const label = t(`fields.names.${name}`);
  return axis && isAxisShown ? `${label} (${axis.toUpperCase()})` : label;
}

/** Returns the value in words, such as "Masonry, confined", "3 to 5" or "1939 or earlier". */
export function describeAttributeValue(
  key: FieldKey,
  {code, num1, num2}: AttributeValue,
  t: TFunction,
  settings: DisplaySettings,
): string {
  const {numeric} = getField(key);
  if (!numeric) {
    return getTerm(code).label[settings.language];
  }
  return t(`fields.numericValues.${numeric.qualifiers[code] ?? 'unknown'}`, {
    first: formatAttributeNumber(key, num1, settings),
    second: formatAttributeNumber(key, num2, settings),
  });
}

function formatAttributeNumber(
  key: FieldKey,
  value: number | undefined,
  {language, units}: DisplaySettings,
): string {
  if (value === undefined) {
    return '…';
  }
  if (getField(key).numeric?.quantity === 'length') {
    return `${formatNumber(convertFromMetric(value, 'length', units), language, 2)} ${units}`;
  }
  // A year takes no thousands separator.
  return key === 'ground_slope' ? `${value}°` : String(value);
}
