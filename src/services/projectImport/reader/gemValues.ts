import {millisecondsInDay} from 'date-fns/constants';
import {parseISO} from 'date-fns/parseISO';
import uuid from 'react-native-uuid';
import {parseTypedNumber} from '@/domain/text/parseTypedNumber';
import {truncateText} from '@/domain/text/truncateText';
import type {GemRow} from '@/services/gemFormat/gemRows';
import {CONSEQUENCES, GED, GEM_OBJECT, MEDIA_DETAIL} from '@/services/gemFormat/gemTables';
import {timeSchema, UUID_PATTERN} from './schemas';

export type GemValue = string | number;

/** A row of the imported database, without its empty columns. */
export type SourceRow = Partial<Record<string, GemValue>>;

/** The uuid library overflows the stack on a long input. */
const MAX_HASHED_LENGTH = 255;

const COLUMNS = [GEM_OBJECT, GED, CONSEQUENCES, MEDIA_DETAIL].flatMap(table => table.columns);
const NUMERIC_COLUMNS = new Set(
  COLUMNS.filter(({type}) => /^(INTEGER|REAL|DOUBLE)/.test(type)).map(({name}) => name),
);
const CODE_COLUMNS = new Set(COLUMNS.filter(column => column.dictionary).map(({name}) => name));

/** Text that is not a number, or that is ambiguous like "1,500", stays text and is reported later. */
function parseNumericText(text: string): GemValue {
  if (text !== '' && Number.isFinite(Number(text))) {
    return Number(text);
  }
  const typed = parseTypedNumber(text);
  return typed.kind === 'number' ? typed.value : text;
}

function normalizeValue(column: string, value: GemValue): GemValue {
  if (typeof value === 'number') {
    return value;
  }
  if (NUMERIC_COLUMNS.has(column)) {
    return parseNumericText(value.trim());
  }
  return CODE_COLUMNS.has(column) ? value.trim().toUpperCase() : value;
}

export function normalizeRow(row: GemRow): SourceRow {
  const result: SourceRow = {};
  for (const column in row) {
    const stored = row[column];
    if (stored !== null && stored !== undefined) {
      const value = normalizeValue(column, stored);
      if (value !== '') {
        result[column] = value;
      }
    }
  }
  return result;
}

export function toText(value: GemValue | undefined): string {
  return String(value ?? '');
}

export function toNumber(value: GemValue | undefined): number | null {
  return typeof value === 'number' && Number.isFinite(value) ? value : null;
}

/** Returns a single line of at most `maxLength` characters, or null if `value` is blank. */
export function toName(value: GemValue | undefined, maxLength: number): string | null {
  return (
    truncateText(
      toText(value)
        .replace(/[\s\0]+/g, ' ')
        .trim(),
      maxLength,
    ).trim() || null
  );
}

/** GEM's dates have no zone, so they are read as local time. Returns null for any other text. */
export function parseGemDate(value: GemValue | undefined): number | null {
  return typeof value === 'string'
    ? (timeSchema.safeParse(parseISO(value).getTime()).data ?? null)
    : null;
}

/** Returns a lowercase UUID that is the same in every import. `scope` separates ids such as "1". */
export function toUuid(value: GemValue, scope: string): string {
  const text = String(value)
    .toLowerCase()
    .replace(/^\{|\}$/g, '');
  return UUID_PATTERN.test(text) ? text : deriveUuid(`${scope}/${value}`);
}

export function deriveUuid(name: string): string {
  return String(uuid.v5(truncateText(name, MAX_HASHED_LENGTH), uuid.URL));
}

/**
 * Returns the latest valid construction year for data written at `writtenAt`. This device's clock
 * may be behind the writer's, and its time zone up to a day.
 */
export function getLatestYear(writtenAt: number): number {
  return new Date(Math.max(Date.now(), writtenAt + millisecondsInDay)).getFullYear();
}
