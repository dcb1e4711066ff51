import type {SqlExecutor} from '@/platform/sqlite';
import type {CaptionVersion} from '@/types/projectImport';
import {executeForValues, insertObjects} from './sql';

export function findPendingCaptions(
  executor: SqlExecutor,
  projectId: string,
  photoIds: readonly string[],
): Promise<CaptionVersion[]> {
  return executeForValues<CaptionVersion>(
    executor,
    `SELECT photo_id AS id, COALESCE(caption, '') AS caption, updated_at AS updatedAt
     FROM pending_captions WHERE project_id = ? AND photo_id IN`,
    [projectId],
    photoIds,
  );
}

export async function writePendingCaptions(
  executor: SqlExecutor,
  projectId: string,
  captions: readonly CaptionVersion[],
): Promise<void> {
  const rows = captions.map(({id, caption, updatedAt}) => ({
    project_id: projectId,
    photo_id: id,
    caption: caption || null,
    updated_at: updatedAt,
  }));
  await insertObjects(executor, {table: 'pending_captions', onConflict: 'REPLACE'}, rows);
}

/** Removes the captions whose photo is stored. */
export async function deleteAppliedCaptions(
  executor: SqlExecutor,
  projectId: string,
): Promise<void> {
  await executor.execute(
    `DELETE FROM pending_captions WHERE project_id = ? AND EXISTS
       (SELECT 1 FROM photos WHERE photos.project_id = pending_captions.project_id AND id = photo_id)`,
    [projectId],
  );
}
