import {getKeys} from '@/domain/collections/getKeys';
import {buildGemRecordRows, type GemRecordRows} from '@/services/gemFormat/gemRows';
import type {PortableRecord} from '@/types/projectExport';
import {normalizeRow, type SourceRow} from './gemValues';

export type RecordTable = keyof GemRecordRows;

/** The one row of each table that describes a building. An absent row is empty. */
export type RecordRows = Record<RecordTable, SourceRow>;

/** An exact version of a record, whose values stand wherever they still map to GEM's. */
export interface BaseVersion {
  record: PortableRecord;
  rows: RecordRows;
}

const METADATA_COLUMNS = new Set([
  'ROW_ID',
  'OBJ_UID',
  'PROJ_UID',
  'GED_UID',
  'CONSEQ_UID',
  'GEMOBJ_UID',
  'DATE_MADE',
  'USER_MADE',
  'DATE_CHNG',
  'USER_CHNG',
]);

/** Returns the columns of `row` that hold a surveyed value. */
export function listValueColumns(row: SourceRow): string[] {
  return Object.keys(row).filter(column => !METADATA_COLUMNS.has(column));
}

/** Returns the rows that an export of `record` would be read back as. */
export function mapToRecordRows(record: PortableRecord): RecordRows {
  const {GEM_OBJECT, GED, CONSEQUENCES} = buildGemRecordRows(record, '');
  return {
    GEM_OBJECT: normalizeRow(GEM_OBJECT),
    GED: normalizeRow(GED),
    CONSEQUENCES: normalizeRow(CONSEQUENCES),
  };
}

export function createBaseVersion(record: PortableRecord): BaseVersion {
  return {record, rows: mapToRecordRows(record)};
}

export function haveEqualValues(first: RecordRows, second: RecordRows): boolean {
  return getKeys(first).every(table =>
    listValueColumns({...first[table], ...second[table]}).every(
      column => first[table][column] === second[table][column],
    ),
  );
}

/** Returns the record of `base` if it maps to the values that `rows` has in all of `columns`. */
export function findMatchingBase(
  rows: RecordRows,
  base: BaseVersion | null,
  table: RecordTable,
  columns: readonly string[],
): PortableRecord | null {
  return base && columns.every(column => base.rows[table][column] === rows[table][column])
    ? base.record
    : null;
}
