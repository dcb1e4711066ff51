import {validateAttribute} from '@/domain/record/validation';
import type {NumericDefinition} from '@/domain/taxonomy/fieldDefinitions';
import {TERMS_BY_FIELD} from '@/domain/taxonomy/terms';
import {GEM_FIELD_COLUMNS, type GemFieldColumns} from '@/services/gemFormat/gemFieldColumns';
import type {Attributes, AttributeValue, Qualifier, TaxonomyTerm} from '@/types/taxonomy';
import {toNumber, toText, type SourceRow} from './gemValues';
import {findMatchingBase, type BaseVersion, type RecordRows} from './recordRows';

interface FieldMapping extends GemFieldColumns {
  numberColumns: string[];
  columns: string[];
  termsByGemCode: ReadonlyMap<string | null, TaxonomyTerm>;
}

export const FIELD_MAPPINGS = GEM_FIELD_COLUMNS.map((fieldColumns): FieldMapping => {
  const {field, codeColumn, num1Column, num2Column} = fieldColumns;
  const numberColumns = [num1Column, num2Column].filter(column => column !== undefined);
  return {
    ...fieldColumns,
    numberColumns,
    columns: codeColumn ? [codeColumn, ...numberColumns] : numberColumns,
    termsByGemCode: new Map(TERMS_BY_FIELD[field.name].map(term => [term.gemCode, term])),
  };
});

const CHILD_MAPPINGS = new Map(
  FIELD_MAPPINGS.map(({field}) => [
    field.key,
    FIELD_MAPPINGS.filter(child => child.field.parentKey === field.key),
  ]),
);

function findTerm(
  row: SourceRow,
  {codeColumn, termsByGemCode}: FieldMapping,
): TaxonomyTerm | undefined {
  return codeColumn ? termsByGemCode.get(toText(row[codeColumn])) : undefined;
}

/** GEM's forms accept a child without its parent, such as an irregularity without "irregular". */
function inferParentCode(row: SourceRow, {field}: FieldMapping): string | undefined {
  for (const child of CHILD_MAPPINGS.get(field.key) ?? []) {
    const term = findTerm(row, child);
    if (term?.parentCodes.length === 1 && term.code !== child.field.defaultCode) {
      return term.parentCodes[0];
    }
  }
  return undefined;
}

function findQualifierCode({qualifiers}: NumericDefinition, qualifier: Qualifier): string {
  return Object.keys(qualifiers).find(code => qualifiers[code] === qualifier) ?? '';
}

/** Accepts a single number in either column, bounds in either order, and a missing qualifier. */
function parseNumericValue(
  row: SourceRow,
  mapping: FieldMapping,
  numeric: NumericDefinition,
): AttributeValue | undefined {
  const code = findTerm(row, mapping)?.code;
  const qualifier = code && numeric.qualifiers[code];
  if (code && !qualifier) {
    return {code};
  }
  const [first, second] = mapping.numberColumns
    .map(column => toNumber(row[column]))
    .filter(number => number !== null)
    .map(number => Math.round(number) / mapping.scale);
  if (first === undefined) {
    return undefined;
  }
  if (code && qualifier !== 'between') {
    return {code, num1: first};
  }
  if (second !== undefined && second !== first) {
    return {
      code: findQualifierCode(numeric, 'between'),
      num1: Math.min(first, second),
      num2: Math.max(first, second),
    };
  }
  const isBoundMissing = qualifier === 'between' && second === undefined;
  return {code: findQualifierCode(numeric, isBoundMissing ? 'approx' : 'exact'), num1: first};
}

function parseValue(row: SourceRow, mapping: FieldMapping): AttributeValue | undefined {
  if (mapping.field.numeric) {
    return parseNumericValue(row, mapping, mapping.field.numeric);
  }
  const code = findTerm(row, mapping)?.code ?? inferParentCode(row, mapping);
  return code === undefined ? undefined : {code};
}

/** Leaves out each value that the taxonomy does not allow. */
export function parseAttributes(
  rows: RecordRows,
  base: BaseVersion | null,
  latestYear: number,
): Attributes {
  const attributes: Attributes = {};
  for (const mapping of FIELD_MAPPINGS) {
    const {field} = mapping;
    const baseRecord = findMatchingBase(rows, base, 'GEM_OBJECT', mapping.columns);
    const value = baseRecord
      ? baseRecord.attributes[field.key]
      : parseValue(rows.GEM_OBJECT, mapping);
    if (value) {
      attributes[field.key] = value;
      if (validateAttribute(attributes, field, latestYear)) {
        delete attributes[field.key];
      }
    }
  }
  return attributes;
}
