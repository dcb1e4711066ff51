import type {SqlExecutor} from '@/platform/sqlite';
import type {Photo} from '@/types/record';
import {executeForValues, insertObjects} from './sql';

const PHOTO_COLUMNS = `project_id AS projectId, id, record_id AS recordId, file_path AS filePath,
  COALESCE(caption, '') AS caption, taken_at AS takenAt, caption_updated_at AS updatedAt,
  width, height, byte_length AS byteLength`;

/** Returns the photos of the records, oldest first. */
export async function listPhotos(
  executor: SqlExecutor,
  projectId: string,
  recordIds: readonly string[],
): Promise<Photo[]> {
  const photos = await executeForValues<Photo>(
    executor,
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE project_id = ? AND record_id IN`,
    [projectId],
    recordIds,
  );
  return photos.sort((first, second) => first.takenAt - second.takenAt);
}

export function findPhotos(
  executor: SqlExecutor,
  projectId: string,
  photoIds: readonly string[],
): Promise<Photo[]> {
  return executeForValues<Photo>(
    executor,
    `SELECT ${PHOTO_COLUMNS} FROM photos WHERE project_id = ? AND id IN`,
    [projectId],
    photoIds,
  );
}

/** Inserts the photos, replacing those that exist. */
export async function writePhotos(executor: SqlExecutor, photos: readonly Photo[]): Promise<void> {
  const rows = photos.map(photo => ({
    project_id: photo.projectId,
    id: photo.id,
    record_id: photo.recordId,
    file_path: photo.filePath,
    caption: photo.caption || null,
    taken_at: photo.takenAt,
    caption_updated_at: photo.updatedAt,
    width: photo.width,
    height: photo.height,
    byte_length: photo.byteLength,
  }));
  await insertObjects(executor, {table: 'photos', onConflict: 'REPLACE'}, rows);
}

export async function deletePhotoRows(
  executor: SqlExecutor,
  projectId: string,
  photoIds: readonly string[],
): Promise<void> {
  await executeForValues(
    executor,
    'DELETE FROM photos WHERE project_id = ? AND id IN',
    [projectId],
    photoIds,
  );
}
