import type {SqlExecutor} from '@/platform/sqlite';

export async function deleteUnsavedEdit(
  executor: SqlExecutor,
  projectId: string,
  recordId: string,
): Promise<void> {
  await executor.execute('DELETE FROM unsaved_edits WHERE project_id = ? AND record_id = ?', [
    projectId,
    recordId,
  ]);
}
