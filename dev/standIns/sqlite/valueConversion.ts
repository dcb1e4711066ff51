import {toBase64} from '@exodus/bytes/base64.js';
import {strToU8} from 'fflate';
import type {SqlValue} from '@/platform/sqlite';
import type {OperatingSystem} from '../device';
import type {EngineRow} from './SqliteEngine';

const MAX_ROW_BYTE_LENGTH = 2 * 1024 * 1024;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const NUMBER_BYTE_LENGTH = 8;

/** Returns the values that react-native-sqlite-storage binds on `operatingSystem`. */
export function convertParameters(
  sql: string,
  parameters: readonly SqlValue[],
  operatingSystem: OperatingSystem,
): readonly SqlValue[] {
  parameters.forEach((value, index) => {
    if (value !== null && typeof value !== 'string' && !Number.isFinite(value)) {
      throw new Error(`parameters[${index}] is not a SqlValue (${value}): ${sql.slice(0, 300)}`);
    }
  });
  if (operatingSystem === 'ios') {
    return parameters.map(value => (value === '' ? null : value));
  }
  const hasTypedBinding = /^\s*(INSERT|UPDATE|DELETE)\s/i.test(sql);
  return hasTypedBinding ? parameters : parameters.map(value => String(value ?? ''));
}

/** Counts one byte for each UTF-16 code unit of a string. */
export function estimateByteLength(values: readonly EngineRow[string][]): number {
  return values.reduce<number>(
    (sum, value) => sum + (typeof value === 'number' ? NUMBER_BYTE_LENGTH : (value?.length ?? 0)),
    0,
  );
}

function assertRowFitsCursorWindow(row: EngineRow): void {
  const values = Object.values(row);
  if (estimateByteLength(values) * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_ROW_BYTE_LENGTH) {
    return;
  }
  const byteLength = estimateByteLength(
    values.map(value => (typeof value === 'string' ? strToU8(value) : value)),
  );
  if (byteLength > MAX_ROW_BYTE_LENGTH) {
    throw new Error(`Row too big to fit into CursorWindow: ${byteLength} bytes`);
  }
}

/** Applies Android's row size limit, and replaces each BLOB with base64 in lines of 76. */
export function convertRowInPlace(row: EngineRow): void {
  assertRowFitsCursorWindow(row);
  for (const column in row) {
    const value = row[column];
    if (typeof value === 'object' && value !== null) {
      row[column] = toBase64(value).replace(/.{1,76}/g, '$&\n');
    }
  }
}
