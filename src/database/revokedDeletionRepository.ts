import type {SqlExecutor} from '@/platform/sqlite';
import type {Tombstone} from '@/types/record';
import {insertRows} from './sql';

export async function writeRevokedDeletions(
  executor: SqlExecutor,
  projectId: string,
  deletions: readonly Tombstone[],
): Promise<void> {
  await insertRows(
    executor,
    {
      table: 'revoked_deletions',
      columns: ['project_id', 'kind', 'id', 'deleted_at'],
      onConflict: 'REPLACE',
    },
    deletions.map(({kind, id, deletedAt}) => [projectId, kind, id, deletedAt]),
  );
}

export function listRevokedDeletions(
  executor: SqlExecutor,
  projectId: string,
): Promise<Tombstone[]> {
  return executor.execute<Tombstone>(
    'SELECT kind, id, deleted_at AS deletedAt FROM revoked_deletions WHERE project_id = ?',
    [projectId],
  );
}
