import type {Coordinate} from '@/types/geometry';
import type {Damage, Exposure, RecordContent} from '@/types/record';
import type {RecordForm} from '@/types/recordForm';
import type {DetailNumberKey} from '../record/validation';
import {getQuantity, parseMetricValue, type TypedText} from './numberText';

export type DetailTextKey = 'currency' | 'notes' | 'comment';

function updateContent(form: RecordForm, change: Partial<RecordContent>): RecordForm {
  return {...form, content: {...form.content, ...change}};
}

function updateExposure(form: RecordForm, change: Partial<Exposure>): RecordForm {
  return updateContent(form, {exposure: {...form.content.exposure, ...change}});
}

export function updateDamage(form: RecordForm, change: Partial<Damage>): RecordForm {
  return updateContent(form, {damage: {...form.content.damage, ...change}});
}

/** Returns every value that is not a taxonomy attribute, by its key. */
export function getDetails({content}: RecordForm): Exposure & Damage & {comment: string} {
  return {...content.exposure, ...content.damage, comment: content.comment};
}

/** Erasing the plan area restores that of the footprint. */
export function typeDetailNumber(
  form: RecordForm,
  key: DetailNumberKey,
  typed: TypedText,
): RecordForm {
  const next = {...form, typedTexts: {...form.typedTexts, [key]: typed.text}};
  const value = parseMetricValue(typed, getQuantity(key));
  if (key === 'planAreaM2') {
    return updateExposure(next, {
      planAreaM2: value ?? form.footprintAreaM2,
      isPlanAreaTyped: value !== null,
    });
  }
  return key in form.content.exposure
    ? updateExposure(next, {[key]: value})
    : updateDamage(next, {[key]: value});
}

export function typeDetailText(form: RecordForm, key: DetailTextKey, text: string): RecordForm {
  switch (key) {
    case 'currency':
      return updateExposure(form, {currency: text.trim().toUpperCase() || null});
    case 'notes':
      return updateDamage(form, {notes: text});
    case 'comment':
      return updateContent(form, {comment: text});
  }
}

/** A typed plan area is never overwritten. */
export function setFootprintArea(form: RecordForm, footprintAreaM2: number | null): RecordForm {
  const next = {...form, footprintAreaM2};
  return form.content.exposure.isPlanAreaTyped
    ? next
    : updateExposure(next, {planAreaM2: footprintAreaM2});
}

export function movePoint(
  form: RecordForm,
  {lat, lon}: Coordinate,
  footprintAreaM2: number | null,
): RecordForm {
  return {
    ...setFootprintArea(form, footprintAreaM2),
    location: {...form.location, lat, lon, locationSource: 'moved'},
  };
}
