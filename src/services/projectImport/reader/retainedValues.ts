import {formatISO9075} from 'date-fns/formatISO9075';
import {buildDictionaries} from '@/services/gemFormat/gemLookupRows';
import {RETAINED_COLUMNS} from '@/services/gemFormat/gemRows';
import {CONSEQUENCES, GED, GEM_OBJECT} from '@/services/gemFormat/gemTables';
import type {PortableRecord} from '@/types/projectExport';
import {parseGemDate, toNumber, type GemValue} from './gemValues';
import {parseComment} from './parseDetails';
import type {RecordRows} from './recordRows';

type RetainedValues = PortableRecord['retainedGemValues'];

/** Every retained INTEGER column is a year or a bearing. */
const MAX_RETAINED_INTEGER = 9999;

const TABLES = {GEM_OBJECT, GED, CONSEQUENCES};
const DICTIONARIES = buildDictionaries();
const COLUMN_DEFINITIONS = new Map(
  RETAINED_COLUMNS.map(({table, column}) => [
    column,
    TABLES[table].columns.find(({name}) => name === column),
  ]),
);

/** Returns the value in the form that GEM's column accepts, or null if there is none. */
function toExportableValue(column: string, value: GemValue): GemValue | null {
  const definition = COLUMN_DEFINITIONS.get(column);
  if (definition?.dictionary) {
    return Object.hasOwn(DICTIONARIES[definition.dictionary] ?? {}, value) ? value : null;
  }
  switch (definition?.type) {
    case 'INTEGER': {
      const number = toNumber(value);
      return number !== null && Math.abs(number) <= MAX_RETAINED_INTEGER
        ? Math.round(number)
        : null;
    }
    case 'DATETIME': {
      const time = parseGemDate(value);
      return time === null ? null : formatISO9075(time);
    }
    case 'TEXT':
      return parseComment(value) || null;
    default:
      return null;
  }
}

export function areRetainedValuesValid(values: RetainedValues): boolean {
  return Object.entries(values ?? {}).every(
    ([column, value]) => toExportableValue(column, value) === value,
  );
}

/** Returns the values of `rows` that are absent from `mappedRows` and that an export can restore. */
export function parseRetainedValues(rows: RecordRows, mappedRows: RecordRows): RetainedValues {
  const values: Record<string, GemValue> = {};
  for (const {table, column, mappedValue} of RETAINED_COLUMNS) {
    const stored = rows[table][column];
    const isRestorable = (mappedRows[table][column] ?? null) === mappedValue;
    const value = stored !== undefined && isRestorable ? toExportableValue(column, stored) : null;
    if (value !== null && value !== mappedValue) {
      values[column] = value;
    }
  }
  return Object.keys(values).length > 0 ? values : null;
}
