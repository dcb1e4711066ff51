import type {NumberBound, RecordForm} from '@/types/recordForm';
import type {Attributes, AttributeValue, FieldKey} from '@/types/taxonomy';
import {
  copyDirectionXToY,
  getQualifier,
  hasSeparateDirections,
  listChangedKeys,
  overwriteAttributes,
  setAttribute,
} from '../taxonomy/attributes';
import {FIELDS, getField} from '../taxonomy/fields';
import {getQuantity, parseMetricValue, type TypedText} from './numberText';

/** Drops the typed text of each value that changes, so that its input shows the new value. */
function replaceAttributes(form: RecordForm, attributes: Attributes): RecordForm {
  const typedTexts = {...form.typedTexts};
  for (const key of listChangedKeys(form.content.attributes, attributes)) {
    delete typedTexts[`${key}.num1`];
    delete typedTexts[`${key}.num2`];
  }
  return {...form, typedTexts, content: {...form.content, attributes}};
}

/** Clears the field if `value` is undefined. */
export function setFormAttribute(
  form: RecordForm,
  key: FieldKey,
  value: AttributeValue | undefined,
): RecordForm {
  const attributes = setAttribute(form.content.attributes, key, value);
  return replaceAttributes(
    form,
    form.areDirectionsSeparate ? attributes : copyDirectionXToY(attributes),
  );
}

/** Clears the field if `code` is null. A new qualifier keeps the numbers that it takes. */
export function chooseCode(form: RecordForm, key: FieldKey, code: string | null): RecordForm {
  if (code === null) {
    return setFormAttribute(form, key, undefined);
  }
  const previous = form.content.attributes[key];
  const qualifier = getQualifier(key, code);
  return setFormAttribute(form, key, {
    code,
    num1: qualifier ? previous?.num1 : undefined,
    num2: qualifier === 'between' ? previous?.num2 : undefined,
  });
}

function getExactCode(key: FieldKey): string {
  const codes = Object.keys(getField(key).numeric?.qualifiers ?? {});
  const exactCode = codes.find(code => getQualifier(key, code) === 'exact');
  if (!exactCode) {
    throw new Error(`field ${key} is not numeric`);
  }
  return exactCode;
}

/** A number typed without a qualifier is exact, and erasing an exact number clears the field. */
export function typeAttributeNumber(
  form: RecordForm,
  key: FieldKey,
  bound: NumberBound,
  typed: TypedText,
): RecordForm {
  const {attributes} = form.content;
  const previous = attributes[key];
  const exactCode = getExactCode(key);
  const code = previous && getQualifier(key, previous.code) ? previous.code : exactCode;
  // Correcting a number passes through an empty input, which must not clear the child values.
  const hasChildValue = FIELDS.some(field => field.parentKey === key && attributes[field.key]);
  const isCleared = typed.text.trim() === '' && code === exactCode && !hasChildValue;
  const number = parseMetricValue(typed, getQuantity(key)) ?? undefined;
  const next = setFormAttribute(
    form,
    key,
    isCleared ? undefined : {...previous, code, [bound]: number},
  );
  return {...next, typedTexts: {...form.typedTexts, [`${key}.${bound}`]: typed.text}};
}

/** Joining the directions replaces the Y values with those of X. */
export function setDirectionsSeparate(
  form: RecordForm,
  areDirectionsSeparate: boolean,
): RecordForm {
  const next = {...form, areDirectionsSeparate};
  return areDirectionsSeparate
    ? next
    : replaceAttributes(next, copyDirectionXToY(form.content.attributes));
}

export function applyFavourite(form: RecordForm, favouriteAttributes: Attributes): RecordForm {
  const attributes = overwriteAttributes(form.content.attributes, favouriteAttributes);
  return {
    ...replaceAttributes(form, attributes),
    areDirectionsSeparate: form.areDirectionsSeparate || hasSeparateDirections(attributes),
  };
}
