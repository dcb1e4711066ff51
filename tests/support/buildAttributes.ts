import {FIELDS} from '@/domain/taxonomy/fields';
import type {Attributes} from '@/types/taxonomy';

/** Takes codes or values by field key. A directional field's bare name sets both axes. */
export function buildAttributes(fields): Attributes {
  const entries = FIELDS.map(({key, name}) => [key, fields[key] ?? fields[name]])
    .filter(([, value]) => value)
    .map(([key, value]) => [key, typeof value === 'string' ? {code: value} : value]);
  return Object.fromEntries(entries);
}
