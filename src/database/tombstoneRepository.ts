import type {SqlExecutor} from '@/platform/sqlite';
import type {Tombstone} from '@/types/record';
import {insertObjects} from './sql';

export async function writeTombstones(
  executor: SqlExecutor,
  projectId: string,
  tombstones: readonly Tombstone[],
): Promise<void> {
  const rows = tombstones.map(({kind, id, deletedAt}) => ({
    project_id: projectId,
    kind,
    id,
    deleted_at: deletedAt,
  }));
  await insertObjects(executor, {table: 'tombstones', onConflict: 'REPLACE'}, rows);
}

export function listTombstones(executor: SqlExecutor, projectId: string): Promise<Tombstone[]> {
  return executor.execute<Tombstone>(
    'SELECT kind, id, deleted_at AS deletedAt FROM tombstones WHERE project_id = ?',
    [projectId],
  );
}

/** Removes each tombstone that is revoked, or whose record has a row to hold its `deleted_at`. */
export async function deleteObsoleteTombstones(
  executor: SqlExecutor,
  projectId: string,
): Promise<void> {
  await executor.execute(
    `DELETE FROM tombstones WHERE project_id = ? AND (
       EXISTS (SELECT 1 FROM revoked_deletions AS revoked
         WHERE revoked.project_id = tombstones.project_id AND revoked.kind = tombstones.kind
           AND revoked.id = tombstones.id AND revoked.deleted_at >= tombstones.deleted_at)
       OR (kind = 'record' AND EXISTS (SELECT 1 FROM records
         WHERE records.project_id = tombstones.project_id AND records.id = tombstones.id)))`,
    [projectId],
  );
}
