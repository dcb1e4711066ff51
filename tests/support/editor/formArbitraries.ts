import fc from 'fast-check';
import {getKeys} from '@/domain/collections/getKeys';
import {DETAIL_NUMBER_RANGES} from '@/domain/record/validation';
import {
  applyFavourite,
  chooseCode,
  setDirectionsSeparate,
  typeAttributeNumber,
} from '@/domain/recordForm/attributeEdits';
import {typeDetailNumber, typeDetailText, updateDamage} from '@/domain/recordForm/detailEdits';
import {isAttributeKey, isFieldVisible} from '@/domain/recordForm/tabs';
import {validateForm} from '@/domain/recordForm/validateForm';
import {getQualifier} from '@/domain/taxonomy/attributes';
import {FIELDS} from '@/domain/taxonomy/fields';
import {getOptions} from '@/domain/taxonomy/options';
import {DAMAGE_LEVELS} from '@/types/record';
import type {RecordForm} from '@/types/recordForm';
import {buildForm} from './buildForm';

type FormEdit = (form: RecordForm) => RecordForm;

const indexArbitrary = fc.noBias(fc.nat(9999));

const typedNumberArbitrary = fc.record({
  text: fc.oneof(
    fc.integer({min: 0, max: 12}).map(String),
    fc.integer({min: 1900, max: 2020}).map(String),
    fc.constantFrom('', '0,75', '2.5', '1,500', '-1', 'abc', '201', '0.0000001'),
  ),
  units: fc.constantFrom('m', 'ft'),
});

function selectItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length];
}

function listVisibleFields({content, areDirectionsSeparate}: RecordForm) {
  return FIELDS.filter(
    ({key, axis}) =>
      isFieldVisible(content.attributes, key) && (areDirectionsSeparate || axis !== 'y'),
  );
}

/** Chooses one of the offered terms of a visible field, or clears the field. */
const choiceEditArbitrary = fc
  .tuple(indexArbitrary, indexArbitrary)
  .map(([fieldIndex, optionIndex]): FormEdit => form => {
    const {key} = selectItem(listVisibleFields(form), fieldIndex);
    const codes = getOptions(form.content.attributes, key).map(term => term.code);
    return chooseCode(form, key, selectItem([null, ...codes], optionIndex));
  });

const numberEditArbitrary = fc
  .tuple(indexArbitrary, typedNumberArbitrary, typedNumberArbitrary)
  .map(([fieldIndex, first, second]): FormEdit => form => {
    const {key} = selectItem(
      listVisibleFields(form).filter(field => field.numeric),
      fieldIndex,
    );
    const isRange = getQualifier(key, form.content.attributes[key]?.code) === 'between';
    const next = typeAttributeNumber(form, key, 'num1', first);
    return isRange ? typeAttributeNumber(next, key, 'num2', second) : next;
  });

const detailEditArbitrary = fc.oneof(
  fc.tuple(fc.constantFrom(...getKeys(DETAIL_NUMBER_RANGES)), typedNumberArbitrary).map(
    ([key, typed]): FormEdit =>
      form =>
        typeDetailNumber(form, key, typed),
  ),
  fc
    .tuple(
      fc.constantFrom('currency', 'notes', 'comment'),
      fc.constantFrom('', 'usd', 'eu', '=1+1', `<b>"O'Neil" 100% 🏠</b>\n`),
    )
    .map(
      ([key, text]): FormEdit =>
        form =>
          typeDetailText(form, key, text),
    ),
  fc.constantFrom(null, ...DAMAGE_LEVELS).map(
    (damageLevel): FormEdit =>
      form =>
        updateDamage(form, {damageLevel}),
  ),
);

const fieldEditArbitrary = fc.oneof(
  {weight: 12, arbitrary: choiceEditArbitrary},
  {weight: 4, arbitrary: numberEditArbitrary},
  {weight: 3, arbitrary: detailEditArbitrary},
  fc.boolean().map(
    (isSeparate): FormEdit =>
      form =>
        setDirectionsSeparate(form, isSeparate),
  ),
);

/** Clears what the user mistyped. A disallowed combination is left, since the form must prevent it. */
function clearTypingErrors(form: RecordForm): RecordForm {
  return [...validateForm(form)]
    .filter(([, {reason}]) => reason !== 'notAllowed')
    .reduce((result, [key]) => {
      if (isAttributeKey(key)) {
        return chooseCode(result, key, null);
      }
      return key in DETAIL_NUMBER_RANGES
        ? typeDetailNumber(result, key, {text: '', units: 'm'})
        : typeDetailText(result, key, '');
    }, form);
}

function buildFormArbitrary(editArbitrary: fc.Arbitrary<FormEdit>) {
  return fc
    .array(editArbitrary, {maxLength: 80, size: 'max'})
    .map(edits => clearTypingErrors(edits.reduce((form, edit) => edit(form), buildForm())));
}

const favouriteEditArbitrary = buildFormArbitrary(fieldEditArbitrary).map(
  ({content}): FormEdit =>
    form =>
      applyFavourite(form, content.attributes),
);

/** The form after any sequence of edits and favourites, once its typing errors are cleared. */
export const editedFormArbitrary = buildFormArbitrary(
  fc.oneof({weight: 15, arbitrary: fieldEditArbitrary}, favouriteEditArbitrary),
);
