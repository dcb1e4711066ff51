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
