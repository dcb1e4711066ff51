import type {Attributes, FieldKey, TaxonomyTerm} from '@/types/taxonomy';
import {FIELDS, getField, type Field} from './fields';
import {TERMS_BY_FIELD} from './terms';

const UNSET = '';
const NO_OPTIONS: TaxonomyTerm[] = [];

function groupOptionsByParentCode(field: Field): Map<string, TaxonomyTerm[]> {
  const terms = TERMS_BY_FIELD[field.name];
  const listTermsUnder = (parentCode: string): TaxonomyTerm[] =>
    terms.filter(term => term.parentCodes.includes(parentCode));

  if (!field.parent) {
    // Only the direction of the X axis is chosen. That of Y follows from it.
    return new Map([[UNSET, field.name === 'direction' ? listTermsUnder('DX') : terms]]);
  }
  const options = new Map<string, TaxonomyTerm[]>();
  for (const parentTerm of TERMS_BY_FIELD[field.parent]) {
    options.set(parentTerm.code, listTermsUnder(parentTerm.code));
    if (parentTerm.isUnknown) {
      options.set(UNSET, listTermsUnder(parentTerm.code));
    }
  }
  return options;
}

const OPTIONS_BY_KEY = new Map(FIELDS.map(field => [field.key, groupOptionsByParentCode(field)]));

/** Returns the terms that the parent's value allows. A field without options does not apply. */
export function getOptions(attributes: Attributes, key: FieldKey): readonly TaxonomyTerm[] {
  const {parentKey} = getField(key);
  const parentCode = (parentKey && attributes[parentKey]?.code) ?? UNSET;
  return OPTIONS_BY_KEY.get(key)?.get(parentCode) ?? NO_OPTIONS;
}

export function isCodeAllowed(attributes: Attributes, key: FieldKey, code: string): boolean {
  return getOptions(attributes, key).some(term => term.code === code);
}
