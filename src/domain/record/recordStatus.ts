import type {RecordStatus} from '@/types/record';
import type {Attributes, FieldKey} from '@/types/taxonomy';
import {getQualifier} from '../taxonomy/attributes';

const REQUIRED_KEYS: FieldKey[] = [
  'material_type_x',
  'material_type_y',
  'lateral_system_x',
  'lateral_system_y',
  'storeys_above_ground',
];

/** A chosen "unknown" is a value. A qualifier whose number is not yet typed is not. */
function hasValue(attributes: Attributes, key: FieldKey): boolean {
  const value = attributes[key];
  return value !== undefined && (value.num1 !== undefined || !getQualifier(key, value.code));
}

export function getRecordStatus(attributes: Attributes): RecordStatus {
  return REQUIRED_KEYS.every(key => hasValue(attributes, key)) ? 'complete' : 'draft';
}
