import termsByField from '@/assets/taxonomy/terms.json';
import type {FieldName, TaxonomyTerm} from '@/types/taxonomy';

/** In option order. The `direction_axis` terms are markers in the string, not choices. */
export const TERMS_BY_FIELD: Record<FieldName | 'direction_axis', TaxonomyTerm[]> = termsByField;

export const TERMS: TaxonomyTerm[] = Object.values(TERMS_BY_FIELD).flat();

const TERMS_BY_CODE = new Map(TERMS.map(term => [term.code, term]));

export function getTerm(code: string): TaxonomyTerm {
  const term = TERMS_BY_CODE.get(code);
  if (!term) {
    throw new Error(`code ${code} is not in the taxonomy`);
  }
  return term;
}
