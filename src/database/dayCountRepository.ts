import {lightFormat} from 'date-fns/lightFormat';
import type {SqlExecutor} from '@/platform/sqlite';

/** Every time zone's offset is a multiple of 15 minutes, so no interval spans two local days. */
const INTERVAL_MS = 15 * 60 * 1000;

export interface DayCount {
  /** A local day as yyyy-MM-dd. */
  day: string;
  recordCount: number;
}

/** Counts the undeleted records by the local day of `timeColumn`, latest day first. */
export async function listDayCounts(
  executor: SqlExecutor,
  projectId: string,
  timeColumn: 'created_at' | 'updated_at',
): Promise<DayCount[]> {
  const rows = await executor.execute<{intervalIndex: number; recordCount: number}>(
    `SELECT ${timeColumn} / ${INTERVAL_MS} AS intervalIndex, COUNT(*) AS recordCount FROM records
     WHERE project_id = ? AND deleted_at IS NULL GROUP BY intervalIndex ORDER BY intervalIndex DESC`,
    [projectId],
  );
  const countsByDay = new Map<string, number>();
  for (const {intervalIndex, recordCount} of rows) {
    const day = lightFormat(intervalIndex * INTERVAL_MS, 'yyyy-MM-dd');
    countsByDay.set(day, (countsByDay.get(day) ?? 0) + recordCount);
  }
  return [...countsByDay].map(([day, recordCount]) => ({day, recordCount}));
}
