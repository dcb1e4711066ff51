import type {Attributes, AttributeValue, FieldName} from '@/types/taxonomy';
import {getFieldKeys} from '../taxonomy/fields';

export const ESSENTIAL_FIELD_NAMES = [
  'material_type',
  'lateral_system',
  'storeys_above_ground',
  'occupancy_type',
] as const;

export type EssentialFieldName = (typeof ESSENTIAL_FIELD_NAMES)[number];

export interface RankedChoices {
  preferred: AttributeValue[];
  /** In order of use. Each replaces a preferred value that the parent's value disallows. */
  fallbacks: AttributeValue[];
}

export type EssentialChoices = Record<EssentialFieldName, RankedChoices>;

const EXACT_STOREYS_CODE = 'HEX';
const CHOICE_COUNT = 5;
/** Fewer fit, since these choices are illustrated. */
const LATERAL_SYSTEM_CHOICE_COUNT = 3;

const DEFAULT_MATERIALS = ['CR', 'MCF', 'MUR', 'W', 'S'];
/** Includes three systems that earth allows. */
const DEFAULT_LATERAL_SYSTEMS = ['LFINF', 'LFM', 'LWAL', 'LPB', 'L99', 'LN'];
const DEFAULT_STOREY_COUNTS = [1, 2, 3, 4, 5];
const DEFAULT_OCCUPANCIES = ['RES', 'COM', 'MIX', 'IND', 'EDU'];

/** Returns the distinct items, most used first. Ties keep the order of `defaultItems`. */
function rankByUse<Item>(usedItems: Item[], defaultItems: Item[]): Item[] {
  const useCounts = new Map(defaultItems.map(item => [item, 0]));
  for (const item of usedItems) {
    useCounts.set(item, (useCounts.get(item) ?? 0) + 1);
  }
  return [...useCounts].sort(([, first], [, second]) => second - first).map(([item]) => item);
}

function listUsedValues(records: Attributes[], name: FieldName): AttributeValue[] {
  return getFieldKeys(name).flatMap(key => records.flatMap(attributes => attributes[key] ?? []));
}

function rankCodes(
  usedValues: AttributeValue[],
  defaultCodes: string[],
  choiceCount = CHOICE_COUNT,
): RankedChoices {
  const usedCodes = usedValues.map(value => value.code);
  const values = rankByUse(usedCodes, defaultCodes).map(code => ({code}));
  return {preferred: values.slice(0, choiceCount), fallbacks: values.slice(choiceCount)};
}

/** Offers the most used exact counts, in ascending order. */
function rankStoreyCounts(usedValues: AttributeValue[]): RankedChoices {
  const usedCounts = usedValues
    .filter(value => value.code === EXACT_STOREYS_CODE)
    .flatMap(value => value.num1 ?? []);
  const preferred = rankByUse(usedCounts, DEFAULT_STOREY_COUNTS)
    .slice(0, CHOICE_COUNT)
    .sort((first, second) => first - second)
    .map(num1 => ({code: EXACT_STOREYS_CODE, num1}));
  return {preferred, fallbacks: []};
}

export function rankEssentialChoices(records: Attributes[]): EssentialChoices {
  return {
    material_type: rankCodes(listUsedValues(records, 'material_type'), DEFAULT_MATERIALS),
    lateral_system: rankCodes(
      listUsedValues(records, 'lateral_system'),
      DEFAULT_LATERAL_SYSTEMS,
      LATERAL_SYSTEM_CHOICE_COUNT,
    ),
    storeys_above_ground: rankStoreyCounts(listUsedValues(records, 'storeys_above_ground')),
    occupancy_type: rankCodes(listUsedValues(records, 'occupancy_type'), DEFAULT_OCCUPANCIES),
  };
}

/** A disallowed choice is replaced at its index, so that the valid choices do not move. */
export function listAllowedChoices(
  {preferred, fallbacks}: RankedChoices,
  options: readonly {code: string}[],
): AttributeValue[] {
  const isAllowed = ({code}: AttributeValue): boolean =>
    options.some(option => option.code === code);
  const replacements = fallbacks.filter(isAllowed);
  return preferred.flatMap(value => (isAllowed(value) ? value : (replacements.shift() ?? [])));
}
