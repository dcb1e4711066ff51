import type {SqlExecutor} from '@/platform/sqlite';
import type {StoredRecord, SurveyRecord} from '@/types/record';
import type {Attributes} from '@/types/taxonomy';
import {fromRecordRow, toRecordRow, type RecordRow} from './recordRow';
import {executeForValues, insertObjects} from './sql';

/** Inserts the records, replacing those that exist. */
export async function writeRecords(
  executor: SqlExecutor,
  records: readonly SurveyRecord[],
): Promise<void> {
  await insertObjects(
    executor,
    {table: 'records', onConflict: 'REPLACE'},
    records.map(toRecordRow),
  );
}

/** Returns deleted records too, in no particular order. */
export async function findRecords(
  executor: SqlExecutor,
  projectId: string,
  recordIds: readonly string[],
): Promise<StoredRecord[]> {
  const rows = await executeForValues<RecordRow>(
    executor,
    'SELECT * FROM records WHERE project_id = ? AND id IN',
    [projectId],
    recordIds,
  );
  return rows.map(fromRecordRow);
}

/** Returns a deleted record too. */
export async function findRecord(
  executor: SqlExecutor,
  projectId: string,
  recordId: string,
): Promise<StoredRecord | null> {
  const [record] = await findRecords(executor, projectId, [recordId]);
  return record ?? null;
}

/** Returns the newest undeleted record that was created on this device. */
export async function findLastLocalRecord(
  executor: SqlExecutor,
  projectId: string,
): Promise<StoredRecord | null> {
  const [row] = await executor.execute<RecordRow>(
    `SELECT * FROM records INDEXED BY records_by_sequence
     WHERE project_id = ? AND is_local = 1 AND deleted_at IS NULL
     ORDER BY sequence_number DESC LIMIT 1`,
    [projectId],
  );
  return row ? fromRecordRow(row) : null;
}

/** Deleted and imported records count, so a number is never reused on this device. */
export async function getNextSequenceNumber(
  executor: SqlExecutor,
  projectId: string,
): Promise<number> {
  // One subquery for each value of is_local reads only the ends of records_by_sequence.
  const lastNumberSql =
    'SELECT COALESCE(MAX(sequence_number), 0) FROM records WHERE project_id = ?';
  const [row] = await executor.execute<{lastNumber: number}>(
    `SELECT MAX((${lastNumberSql} AND is_local = 0), (${lastNumberSql} AND is_local = 1)) AS lastNumber`,
    [projectId, projectId],
  );
  return (row?.lastNumber ?? 0) + 1;
}

export async function hasSeveralSurveyors(
  executor: SqlExecutor,
  projectId: string,
): Promise<boolean> {
  // Separate subqueries read only the two ends of records_by_surveyor.
  const source = 'FROM records WHERE project_id = ? AND deleted_at IS NULL';
  const [row] = await executor.execute<{hasSeveral: number | null}>(
    `SELECT (SELECT MIN(surveyor_label) ${source}) < (SELECT MAX(surveyor_label) ${source})
       AS hasSeveral`,
    [projectId, projectId],
  );
  return row?.hasSeveral === 1;
}

/** Returns the attributes of the newest `limit` undeleted records. */
export async function listLatestAttributes(
  executor: SqlExecutor,
  projectId: string,
  limit: number,
): Promise<Attributes[]> {
  const rows = await executor.execute<Pick<RecordRow, 'attributes'>>(
    `SELECT attributes FROM records INDEXED BY records_by_creation
     WHERE project_id = ? AND deleted_at IS NULL ORDER BY created_at DESC LIMIT ${limit}`,
    [projectId],
  );
  return rows.map(row => JSON.parse(row.attributes) as Attributes);
}
