import type {RecordForm} from '@/types/recordForm';
import type {AttributeValue, FieldKey} from '@/types/taxonomy';
import {listChangedKeys} from '../taxonomy/attributes';
import {getField} from '../taxonomy/fields';

export interface OverwrittenValue {
  key: FieldKey;
  /** False if the change to the X axis stands for both axes. */
  isAxisShown: boolean;
  previous: AttributeValue;
  /** Undefined if the value is cleared. */
  next: AttributeValue | undefined;
}

/** Lists the attribute values of `before` that `after` replaces or clears. */
export function listOverwrittenValues(before: RecordForm, after: RecordForm): OverwrittenValue[] {
  const isAxisShown = before.areDirectionsSeparate || after.areDirectionsSeparate;
  return listChangedKeys(before.content.attributes, after.content.attributes)
    .filter(key => isAxisShown || getField(key).axis !== 'y')
    .flatMap(key => {
      const previous = before.content.attributes[key];
      return previous ? {key, isAxisShown, previous, next: after.content.attributes[key]} : [];
    });
}
