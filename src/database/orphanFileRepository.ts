import type {SqlExecutor} from '@/platform/sqlite';
import {executeForValues, insertObjects} from './sql';

/*
 * Files cannot take part in a transaction, so this table lists the files and directories that no
 * row references. Start-up removes them, which keeps rows and files consistent after a crash.
 *
 * - To add a file: mark it, write it, then unmark it in the transaction that references it.
 * - To delete a file: mark it in the transaction that drops the reference, then remove it.
 */

export async function markOrphanFiles(
  executor: SqlExecutor,
  paths: readonly string[],
): Promise<void> {
  await insertObjects(
    executor,
    {table: 'orphan_files', onConflict: 'IGNORE'},
    paths.map(path => ({path})),
  );
}

export async function unmarkOrphanFiles(
  executor: SqlExecutor,
  paths: readonly string[],
): Promise<void> {
  await executeForValues(executor, 'DELETE FROM orphan_files WHERE path IN', [], paths);
}

export async function listOrphanFiles(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.execute<{path: string}>('SELECT path FROM orphan_files');
  return rows.map(row => row.path);
}
