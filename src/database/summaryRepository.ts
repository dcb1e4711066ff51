import type {SqlExecutor} from '@/platform/sqlite';
import type {RecordPosition} from '@/types/summary';
import {SUBSET_EXPRESSIONS} from './recordConditions';

export interface ValueCount<Value> {
  value: Value | null;
  recordCount: number;
}

/** Counts the undeleted records by their value of `kind`, most frequent value first. */
export function listValueCounts<Value = string>(
  executor: SqlExecutor,
  projectId: string,
  kind: keyof typeof SUBSET_EXPRESSIONS,
): Promise<ValueCount<Value>[]> {
  return executor.execute<ValueCount<Value>>(
    `SELECT ${SUBSET_EXPRESSIONS[kind]} AS value, COUNT(*) AS recordCount FROM records
     WHERE project_id = ? AND deleted_at IS NULL GROUP BY value ORDER BY recordCount DESC, value`,
    [projectId],
  );
}

/** Returns up to `limit` undeleted records after `afterId`, in id order. */
export function listPositionsAfter(
  executor: SqlExecutor,
  projectId: string,
  afterId: string | null,
  limit: number,
): Promise<RecordPosition[]> {
  // The unary plus keeps the planner on the primary key. Any other index would sort on each page.
  return executor.execute<RecordPosition>(
    `SELECT id, sequence_number AS sequenceNumber, surveyor_label AS surveyorLabel, lat, lon,
       footprint_id AS footprintId
     FROM records WHERE project_id = ? AND id > COALESCE(?, '') AND +deleted_at IS NULL
     ORDER BY id LIMIT ${limit}`,
    [projectId, afterId],
  );
}
