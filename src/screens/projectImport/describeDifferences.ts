import type {TFunction} from 'i18next';
import {getDistanceM} from '@/domain/geometry/distance';
import {formatCoordinate} from '@/domain/geometry/formatCoordinate';
import {areValuesEqual} from '@/domain/taxonomy/attributes';
import {getField} from '@/domain/taxonomy/fields';
import {convertFromMetric} from '@/domain/units';
import {createFormatters} from '@/i18n/createFormatters';
import {describeAttributeValue, getFieldLabel} from '@/i18n/describeAttribute';
import {formatNumber} from '@/i18n/formatNumber';
import type {DetailKey, MergeSide, ValueDifference} from '@/types/projectImport';
import {DAMAGE_LEVELS} from '@/types/record';
import type {Settings} from '@/types/settings';

type DisplaySettings = Pick<Settings, 'language' | 'units'>;
type AttributeDifference = Extract<ValueDifference, {kind: 'attribute'}>;

type DifferenceText = {key: string; label: string} & Record<MergeSide, string>;

function describeDetail(
  key: DetailKey,
  value: string | number,
  t: TFunction,
  {language, units}: DisplaySettings,
): string {
  if (typeof value === 'string') {
    const level = key === 'damageLevel' && DAMAGE_LEVELS.find(candidate => candidate === value);
    return level ? t(`fields.damageLevels.${level}`) : value;
  }
  switch (key) {
    case 'planAreaM2':
      return `${formatNumber(convertFromMetric(value, 'area', units), language, 2)} ${units}²`;
    case 'replacementCost':
      return `${formatNumber(convertFromMetric(value, 'costPerArea', units), language, 2)} / ${units}²`;
    default:
      return formatNumber(value, language);
  }
}

/** True if the other axis of the field differs in the same way. */
function isMirrored(
  {key, local, incoming}: AttributeDifference,
  differences: readonly ValueDifference[],
): boolean {
  return differences.some(
    other =>
      other.kind === 'attribute' &&
      other.key !== key &&
      getField(other.key).name === getField(key).name &&
      areValuesEqual(other.local, local) &&
      areValuesEqual(other.incoming, incoming),
  );
}

/** Returns both sides of each difference in words. A change to both directions is listed once. */
export function describeDifferences(
  differences: readonly ValueDifference[],
  t: TFunction,
  settings: DisplaySettings,
): DifferenceText[] {
  const {formatLength} = createFormatters(settings.language, settings.units);

  function describeSides<Value>(
    {key, local, incoming}: {key: string} & Record<MergeSide, Value>,
    label: string,
    describeValue: (value: NonNullable<Value>) => string,
  ): DifferenceText {
    const describeSide = (value: Value): string =>
      value === null || value === undefined || value === ''
        ? t('projectImport.notSet')
        : describeValue(value);
    return {key, label, local: describeSide(local), incoming: describeSide(incoming)};
  }

  return differences.flatMap(difference => {
    switch (difference.kind) {
      case 'attribute': {
        const {key} = difference;
        const isAxisShown = !isMirrored(difference, differences);
        return isAxisShown || getField(key).axis === 'x'
          ? describeSides(difference, getFieldLabel(key, t, isAxisShown), value =>
              describeAttributeValue(key, value, t, settings),
            )
          : [];
      }
      case 'detail':
        return describeSides(difference, t(`fields.details.${difference.key}`), value =>
          describeDetail(difference.key, value, t, settings),
        );
      case 'location': {
        const distance = formatLength(getDistanceM(difference.local, difference.incoming), 1);
        return describeSides(difference, t('projectImport.location', {distance}), formatCoordinate);
      }
      case 'surveyor':
        return describeSides(difference, t('projects.surveyor'), String);
      case 'caption':
        return describeSides(difference, t('projectImport.caption'), String);
      case 'gemValue':
        return describeSides(
          difference,
          t('projectImport.gemColumn', {column: difference.key}),
          String,
        );
    }
  });
}
