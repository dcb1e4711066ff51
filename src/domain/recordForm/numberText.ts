import type {Units} from '@/types/settings';
import {getField} from '../taxonomy/fields';
import {parseTypedNumber} from '../text/parseTypedNumber';
import {convertFromMetric, convertToMetric, roundToDecimals, type Quantity} from '../units';
import {isAttributeKey, type FormFieldKey} from './tabs';

/** Three decimals would look like a thousands separator, which the parser refuses as ambiguous. */
const DISPLAYED_DECIMAL_COUNT = 2;
/** Enough for a value typed in feet to be displayed again as it was typed. */
const STORED_DECIMAL_COUNT = 4;

const DETAIL_QUANTITIES: Partial<Record<FormFieldKey, Quantity>> = {
  planAreaM2: 'area',
  replacementCost: 'costPerArea',
};

export interface TypedText {
  text: string;
  units: Units;
}

/** Returns undefined for a count, a year or an angle: an integer that needs no conversion. */
export function getQuantity(key: FormFieldKey): Quantity | undefined {
  return isAttributeKey(key) ? getField(key).numeric?.quantity : DETAIL_QUANTITIES[key];
}

/** Returns null unless the text is an unambiguous number. */
export function parseMetricValue({text, units}: TypedText, quantity?: Quantity): number | null {
  const parsed = parseTypedNumber(text);
  if (parsed.kind !== 'number') {
    return null;
  }
  return quantity
    ? roundToDecimals(convertToMetric(parsed.value, quantity, units), STORED_DECIMAL_COUNT)
    : parsed.value;
}

export function toDisplayValue(metricValue: number, units: Units, quantity?: Quantity): number {
  return quantity
    ? roundToDecimals(convertFromMetric(metricValue, quantity, units), DISPLAYED_DECIMAL_COUNT)
    : metricValue;
}
