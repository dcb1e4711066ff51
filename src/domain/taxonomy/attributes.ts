import type {Attributes, AttributeValue, FieldKey, Qualifier} from '@/types/taxonomy';
import {getKeys} from '../collections/getKeys';
import {DIRECTIONAL_FIELDS} from './fieldDefinitions';
import {FIELDS, getField} from './fields';
import {isCodeAllowed} from './options';

/** Returns undefined for a code that takes no number. */
export function getQualifier(key: FieldKey, code: string): Qualifier | undefined {
  return getField(key).numeric?.qualifiers[code];
}

export function areValuesEqual(first?: AttributeValue, second?: AttributeValue): boolean {
  return (
    first?.code === second?.code && first?.num1 === second?.num1 && first?.num2 === second?.num2
  );
}

export function listChangedKeys(before: Attributes, after: Attributes): FieldKey[] {
  return FIELDS.map(field => field.key).filter(key => !areValuesEqual(before[key], after[key]));
}

/** Sets a value, or clears it if `value` is undefined. A new code clears children recursively. */
export function setAttribute(
  attributes: Attributes,
  key: FieldKey,
  value: AttributeValue | undefined,
): Attributes {
  let result: Attributes = {...attributes, [key]: value};
  if (!value) {
    delete result[key];
  }
  if (attributes[key]?.code === value?.code) {
    return result;
  }
  for (const child of FIELDS.filter(field => field.parentKey === key)) {
    const childCode = result[child.key]?.code;
    if (childCode && !(child.isKeptWhileAllowed && isCodeAllowed(result, child.key, childCode))) {
      result = setAttribute(result, child.key, undefined);
    }
  }
  return result;
}

/**
 * Overwrites the fields that `overrides` holds, as when a favourite is applied. An existing
 * parent value that disallows an override is cleared.
 */
export function overwriteAttributes(attributes: Attributes, overrides: Attributes): Attributes {
  let result = attributes;
  for (const {key, parentKey} of FIELDS) {
    const value = overrides[key];
    if (!value) {
      continue;
    }
    if (parentKey && !isCodeAllowed(result, key, value.code)) {
      result = setAttribute(result, parentKey, undefined);
    }
    result = setAttribute(result, key, value);
  }
  return result;
}

export function hasSeparateDirections(attributes: Attributes): boolean {
  return getKeys(DIRECTIONAL_FIELDS).some(
    name => !areValuesEqual(attributes[`${name}_x`], attributes[`${name}_y`]),
  );
}

export function copyDirectionXToY(attributes: Attributes): Attributes {
  return getKeys(DIRECTIONAL_FIELDS).reduce(
    (result, name) => setAttribute(result, `${name}_y`, attributes[`${name}_x`]),
    attributes,
  );
}

/** Returns the storeys above ground, or the midpoint of their range. */
export function getStoreyCount(attributes: Attributes): number | null {
  const storeys = attributes.storeys_above_ground;
  if (storeys?.num1 === undefined) {
    return null;
  }
  return (storeys.num1 + (storeys.num2 ?? storeys.num1)) / 2;
}
