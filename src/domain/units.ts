import type {Units} from '@/types/settings';

export type Quantity = 'length' | 'area' | 'costPerArea';

const METRES_PER_FOOT = 0.3048;

/** The metric value of one imperial unit. */
const IMPERIAL_FACTORS: Record<Quantity, number> = {
  length: METRES_PER_FOOT,
  area: METRES_PER_FOOT ** 2,
  costPerArea: 1 / METRES_PER_FOOT ** 2,
};

export function convertFromMetric(value: number, quantity: Quantity, units: Units): number {
  return units === 'ft' ? value / IMPERIAL_FACTORS[quantity] : value;
}

export function convertToMetric(value: number, quantity: Quantity, units: Units): number {
  return units === 'ft' ? value * IMPERIAL_FACTORS[quantity] : value;
}

export function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
