import {splitIntoBatches} from '@/domain/collections/splitIntoBatches';
import type {SqlExecutor, SqlValue} from '@/platform/sqlite';

/** The limit of SQLite before 3.32. */
const MAX_VARIABLE_COUNT = 999;

export function buildPlaceholders(count: number): string {
  return `(${Array(count).fill('?').join(',')})`;
}

export interface InsertTarget {
  table: string;
  columns: readonly string[];
  onConflict?: 'ABORT' | 'REPLACE' | 'IGNORE';
}

/** Inserts `rows` with as few statements as the variable limit allows. */
export async function insertRows(
  executor: SqlExecutor,
  {table, columns, onConflict = 'ABORT'}: InsertTarget,
  rows: readonly SqlValue[][],
): Promise<void> {
  const rowPlaceholders = buildPlaceholders(columns.length);
  for (const batch of splitIntoBatches(rows, Math.floor(MAX_VARIABLE_COUNT / columns.length))) {
    await executor.execute(
      `INSERT OR ${onConflict} INTO ${table} (${columns.join(',')})
       VALUES ${Array(batch.length).fill(rowPlaceholders).join(',')}`,
      // Without a JIT, `flat` is many times slower.
      ([] as SqlValue[]).concat(...batch),
    );
  }
}

/** Inserts objects whose keys are column names. All objects have the same keys in the same order. */
export async function insertObjects<Row extends Record<keyof Row, SqlValue>>(
  executor: SqlExecutor,
  target: Omit<InsertTarget, 'columns'>,
  rows: readonly Row[],
): Promise<void> {
  if (rows[0]) {
    const values = rows.map(row => Object.values<SqlValue>(row));
    await insertRows(executor, {...target, columns: Object.keys(rows[0])}, values);
  }
}

/** Runs `sqlPrefix`, which ends in `IN`, for any number of `values`, and returns all rows. */
export async function executeForValues<Row = never>(
  executor: SqlExecutor,
  sqlPrefix: string,
  parameters: readonly SqlValue[],
  values: readonly SqlValue[],
): Promise<Row[]> {
  const results: Row[][] = [];
  for (const batch of splitIntoBatches(values, MAX_VARIABLE_COUNT - parameters.length)) {
    const sql = `${sqlPrefix} ${buildPlaceholders(batch.length)}`;
    results.push(await executor.execute<Row>(sql, [...parameters, ...batch]));
  }
  return results.flat();
}

export function toJsonColumn(value: object | null): string | null {
  return value && JSON.stringify(value);
}

export function fromJsonColumn<Value>(json: string | null): Value | null {
  return json === null ? null : (JSON.parse(json) as Value);
}

/** For a query that always gives one row, such as an aggregate without GROUP BY. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`rowCount is ${rows.length}, expected 1`);
  }
  return row;
}
