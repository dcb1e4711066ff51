import {getKeys} from '@/domain/collections/getKeys';
import {RETAINED_COLUMNS} from '@/services/gemFormat/gemRows';
import type {PortableRecord} from '@/types/projectExport';
import type {ValueNotice} from '@/types/projectImport';
import {toText, type GemValue} from './gemValues';
import {FIELD_MAPPINGS} from './parseAttributes';
import {removeNoDamageNote} from './parseDetails';
import {listValueColumns, mapToRecordRows, type RecordRows, type RecordTable} from './recordRows';

const MAPPINGS_BY_COLUMN = new Map(
  FIELD_MAPPINGS.flatMap(mapping => mapping.columns.map(column => [column, mapping])),
);

/** True for a value that the record holds although an export writes it differently. */
function isHeldByRecord(
  record: PortableRecord,
  table: RecordTable,
  column: string,
  value: GemValue,
): boolean {
  switch (`${table}.${column}`) {
    case 'CONSEQUENCES.COMMENTS':
      return removeNoDamageNote(toText(value)) === record.damage.notes;
    case 'GED.CURRENCY':
      return value === record.exposure.currency;
    default:
      return false;
  }
}

function isRetained(
  {retainedGemValues}: PortableRecord,
  table: RecordTable,
  column: string,
): boolean {
  return (
    retainedGemValues?.[column] !== undefined &&
    RETAINED_COLUMNS.some(retained => retained.table === table && retained.column === column)
  );
}

/** Maps `record` back to GEM's columns, and reports each value of `rows` that does not reappear. */
export function listValueNotices(rows: RecordRows, record: PortableRecord): ValueNotice[] {
  const mappedRows = mapToRecordRows(record);
  return getKeys(rows).flatMap(table =>
    listValueColumns(rows[table]).flatMap((column): ValueNotice[] => {
      const value = rows[table][column] ?? '';
      const importedValue = mappedRows[table][column];
      const mapping = MAPPINGS_BY_COLUMN.get(column);
      const notice = {column, value, fieldKey: mapping?.field.key};
      if (value === importedValue) {
        return isRetained(record, table, column) ? [{...notice, reason: 'retained'}] : [];
      }
      // GEM's programs disagree on the order of a field's two numbers.
      const candidateColumns = mapping?.numberColumns.includes(column)
        ? mapping.numberColumns
        : [column];
      const candidates = candidateColumns.map(name => mappedRows[table][name]);
      if (candidates.includes(value) || isHeldByRecord(record, table, column, value)) {
        return [];
      }
      const replacement =
        typeof value === 'number'
          ? candidates.find(candidate => candidate === Math.round(value))
          : importedValue;
      return [
        replacement === undefined
          ? {...notice, reason: 'dropped'}
          : {...notice, reason: 'adjusted', importedValue: replacement},
      ];
    }),
  );
}
