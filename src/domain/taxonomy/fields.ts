import type {Axis, FieldKey, FieldName} from '@/types/taxonomy';
import {getKeys} from '../collections/getKeys';
import {DIRECTIONAL_FIELDS, PLAIN_FIELDS, type FieldDefinition} from './fieldDefinitions';

/** A field definition bound to its key. A directional definition gives one field per axis. */
export interface Field extends FieldDefinition {
  key: FieldKey;
  name: FieldName;
  axis?: Axis;
  parentKey?: FieldKey;
}

function listDirectionalFields(axis: Axis): Field[] {
  return getKeys(DIRECTIONAL_FIELDS).map(name => {
    const definition = DIRECTIONAL_FIELDS[name];
    return {
      ...definition,
      key: `${name}_${axis}`,
      name,
      axis,
      parentKey: definition.parent && `${definition.parent}_${axis}`,
    };
  });
}

function listPlainFields(): Field[] {
  return getKeys(PLAIN_FIELDS).map(name => {
    const definition = PLAIN_FIELDS[name];
    return {...definition, key: name, name, parentKey: definition.parent};
  });
}

/** Each parent precedes its children. */
export const FIELDS: Field[] = [
  ...listDirectionalFields('x'),
  ...listDirectionalFields('y'),
  ...listPlainFields(),
];

const FIELDS_BY_KEY = Object.fromEntries(FIELDS.map(field => [field.key, field])) as Record<
  FieldKey,
  Field
>;

export function getField(key: FieldKey): Field {
  return FIELDS_BY_KEY[key];
}

/** Returns the keys of both axes for a directional field, and the single key otherwise. */
export function getFieldKeys(name: FieldName): FieldKey[] {
  return FIELDS.filter(field => field.name === name).map(field => field.key);
}
