import {parseISO} from 'date-fns/parseISO';
import type {TFunction} from 'i18next';
import {MAX_LISTED_DUPLICATE_COUNT} from '@/constants/limits';
import {getTerm} from '@/domain/taxonomy/terms';
import type {DayRange, RecordSubset, StoreyClass} from '@/types/recordFilter';
import type {Language} from '@/types/settings';
import type {Formatters} from './createFormatters';

export interface Localization extends Pick<Formatters, 'formatDate'> {
  t: TFunction;
  language: Language;
}

type ValueSubset = Exclude<RecordSubset, {kind: 'missing' | 'onFootprint' | 'duplicates'}>;

function describeStoreyClass({min, max}: StoreyClass, t: TFunction): string {
  if (max === null) {
    return t('records.storeysOrMore', {min});
  }
  return min === max ? String(min) : t('fields.numericValues.between', {first: min, second: max});
}

/** Returns the label of a bar, such as "Wood", "5 to 7" or "Not entered". */
export function describeSubsetValue(
  subset: ValueSubset,
  {t, language, formatDate}: Localization,
): string {
  if (subset.value === null) {
    return t(subset.kind === 'storeys' ? 'records.unknownStoreys' : 'records.notEntered');
  }
  switch (subset.kind) {
    case 'material':
    case 'occupancy':
      return getTerm(subset.value).label[language];
    case 'storeys':
      return describeStoreyClass(subset.value, t);
    case 'damage':
      return t(`fields.damageLevels.${subset.value}`);
    case 'day':
      return formatDate(parseISO(subset.value));
    case 'surveyor':
    case 'currency':
      return subset.value;
  }
}

/** Returns the label of a filter, such as "Material: Wood" or "Plan area is missing". */
export function describeSubset(subset: RecordSubset, localization: Localization): string {
  const {t} = localization;
  switch (subset.kind) {
    case 'missing':
      return t(`export.missing.${subset.value}`);
    case 'onFootprint':
      return t('records.onFootprint');
    case 'duplicates':
      return subset.recordIds.length > MAX_LISTED_DUPLICATE_COUNT
        ? t('records.firstDuplicates', {limit: MAX_LISTED_DUPLICATE_COUNT})
        : t('records.duplicates');
    default:
      return `${t(`records.subsetKinds.${subset.kind}`)}: ${describeSubsetValue(subset, localization)}`;
  }
}

/** Returns null for a range with two open ends, which excludes no record. */
export function describeEditDays(range: DayRange, {t, formatDate}: Localization): string | null {
  const firstDay = range.firstDay && formatDate(parseISO(range.firstDay));
  const lastDay = range.lastDay && formatDate(parseISO(range.lastDay));
  if (firstDay && lastDay) {
    return firstDay === lastDay
      ? t('records.editedOn', {firstDay})
      : t('records.editedBetween', {firstDay, lastDay});
  }
  if (firstDay) {
    return t('records.editedFrom', {firstDay});
  }
  return lastDay ? t('records.editedUntil', {lastDay}) : null;
}
