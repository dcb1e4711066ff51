import type {SqlExecutor} from '@/platform/sqlite';
import type {Photo} from '@/types/record';
import type {RecordKey, UnsavedEdit, UnsavedEditListItem} from '@/types/recordForm';
import {markOrphanFiles, unmarkOrphanFiles} from './orphanFileRepository';
import {listPhotos} from './photoRepository';
import {insertObjects} from './sql';

/*
 * Until Save, an unsaved edit holds the only reference to the photos added in it. Call the
 * functions that write inside a transaction, and remove the orphan files that they return.
 */

interface UnsavedEditListRow {
  edit: string;
  updatedAt: number;
  projectName: string;
  sequenceNumber: number | null;
  surveyorLabel: string | null;
}

export async function findUnsavedEdit(
  executor: SqlExecutor,
  {projectId, recordId}: RecordKey,
): Promise<UnsavedEdit | null> {
  const [row] = await executor.execute<{edit: string}>(
    'SELECT edit FROM unsaved_edits WHERE project_id = ? AND record_id = ?',
    [projectId, recordId],
  );
  return row ? (JSON.parse(row.edit) as UnsavedEdit) : null;
}

/** Returns the edits of all projects, newest first. */
export async function listUnsavedEdits(executor: SqlExecutor): Promise<UnsavedEditListItem[]> {
  const rows = await executor.execute<UnsavedEditListRow>(
    `SELECT edit, edits.updated_at AS updatedAt, projects.name AS projectName,
       sequence_number AS sequenceNumber, records.surveyor_label AS surveyorLabel
     FROM unsaved_edits AS edits
     JOIN projects ON projects.id = edits.project_id
     LEFT JOIN records ON records.project_id = edits.project_id AND records.id = edits.record_id
     ORDER BY edits.updated_at DESC`,
  );
  return rows.map(({edit, sequenceNumber, surveyorLabel, ...row}) => ({
    ...(JSON.parse(edit) as UnsavedEdit),
    ...row,
    savedRecord:
      sequenceNumber === null || surveyorLabel === null ? null : {sequenceNumber, surveyorLabel},
  }));
}

/** Replaces the record's previous edit. Returns the paths that it has marked as orphans. */
export async function writeUnsavedEdit(
  transaction: SqlExecutor,
  edit: UnsavedEdit,
): Promise<string[]> {
  const previousPhotos = (await findUnsavedEdit(transaction, edit))?.form.photos ?? [];
  await insertObjects(transaction, {table: 'unsaved_edits', onConflict: 'REPLACE'}, [
    {
      project_id: edit.projectId,
      record_id: edit.recordId,
      edit: JSON.stringify(edit),
      updated_at: Date.now(),
    },
  ]);
  const addedPaths = subtractPhotos(edit.form.photos, previousPhotos).map(photo => photo.filePath);
  await unmarkOrphanFiles(transaction, addedPaths);
  return markUnsavedPhotos(transaction, edit, subtractPhotos(previousPhotos, edit.form.photos));
}

/** Writes nothing if the record has no edit. Returns the paths that it has marked as orphans. */
export async function deleteUnsavedEdit(
  transaction: SqlExecutor,
  key: RecordKey,
): Promise<string[]> {
  const edit = await findUnsavedEdit(transaction, key);
  if (!edit) {
    return [];
  }
  await transaction.execute('DELETE FROM unsaved_edits WHERE project_id = ? AND record_id = ?', [
    key.projectId,
    key.recordId,
  ]);
  return markUnsavedPhotos(transaction, key, edit.form.photos);
}

function subtractPhotos(photos: Photo[], excludedPhotos: Photo[]): Photo[] {
  return photos.filter(photo => !excludedPhotos.some(excluded => excluded.id === photo.id));
}

/** Marks as orphans those of `photos` that the saved record does not reference. */
async function markUnsavedPhotos(
  transaction: SqlExecutor,
  {projectId, recordId}: RecordKey,
  photos: Photo[],
): Promise<string[]> {
  if (photos.length === 0) {
    return [];
  }
  const savedPhotos = await listPhotos(transaction, projectId, [recordId]);
  const paths = subtractPhotos(photos, savedPhotos).map(photo => photo.filePath);
  await markOrphanFiles(transaction, paths);
  return paths;
}
