import {findFootprintAt} from '@/database/featureRepository';
import {markOrphanFiles, unmarkOrphanFiles} from '@/database/orphanFileRepository';
import {deletePhotoRows, listPhotos, writePhotos} from '@/database/photoRepository';
import {getProject, setProjectUpdatedAt} from '@/database/projectRepository';
import {findRecord, getNextSequenceNumber, writeRecords} from '@/database/recordRepository';
import {writeTombstones} from '@/database/tombstoneRepository';
import {deleteUnsavedEdit} from '@/database/unsavedEditRepository';
import {AppError} from '@/domain/errors/AppError';
import {linkFootprint} from '@/domain/record/footprintLink';
import {markEdited} from '@/domain/record/markEdited';
import {getLatestValidYear, validateContent} from '@/domain/record/validation';
import type {SqlExecutor} from '@/platform/sqlite';
import type {Photo, RecordContent, RecordLocation, SurveyRecord} from '@/types/record';
import {removeOrphanFiles} from '../files/removeOrphanFiles';
import type {ServiceContext} from '../ServiceContext';
import {buildRecord} from './buildRecord';

export interface RecordInput {
  projectId: string;
  recordId: string;
  location: RecordLocation;
  content: RecordContent;
  /** All photos of the record. Their files exist. A stored photo that is absent here is deleted. */
  photos: readonly Photo[];
}

/**
 * Creates or updates a record with its photos, and drops its unsaved edit, in one transaction.
 * Saving a deleted record restores it.
 */
export async function saveRecord(
  context: ServiceContext,
  input: RecordInput,
): Promise<SurveyRecord> {
  const {record, orphanPaths} = await context.database.runTransaction(async transaction => {
    const nextVersion = await buildNextVersion(transaction, input);
    await writeRecords(transaction, [nextVersion]);
    const deletedPhotoPaths = await replacePhotos(transaction, input, nextVersion.updatedAt);
    const unsavedPhotoPaths = await deleteUnsavedEdit(transaction, input);
    await setProjectUpdatedAt(transaction, input.projectId, Date.now());
    return {record: nextVersion, orphanPaths: [...deletedPhotoPaths, ...unsavedPhotoPaths]};
  });
  await removeOrphanFiles(context, orphanPaths);
  return record;
}

async function buildNextVersion(
  transaction: SqlExecutor,
  {projectId, recordId, location, content}: RecordInput,
): Promise<SurveyRecord> {
  const stored = await findRecord(transaction, projectId, recordId);
  const errors = validateContent(content, getLatestValidYear(stored?.attributes));
  if (errors.size > 0) {
    throw new AppError(
      'invalidRecord',
      `recordId ${recordId} is invalid: ${JSON.stringify([...errors])}`,
    );
  }
  const base = stored
    ? markEdited(stored, Date.now())
    : buildRecord(
        await getProject(transaction, projectId),
        await getNextSequenceNumber(transaction, projectId),
        location,
      );
  const record = {...base, ...location, ...content, id: recordId, deletedAt: null};

  const footprint = await findFootprintAt(transaction, projectId, location);
  const hasMoved = stored?.lat !== location.lat || stored.lon !== location.lon;
  // An unmoved record keeps the area and the properties of a footprint whose layer was removed.
  return footprint || hasMoved ? linkFootprint(record, footprint) : record;
}

/** Returns the paths of the deleted photos, which it has marked as orphans. */
async function replacePhotos(
  transaction: SqlExecutor,
  {projectId, recordId, photos}: RecordInput,
  updatedAt: number,
): Promise<string[]> {
  const photoIds = new Set(photos.map(photo => photo.id));
  const storedPhotos = await listPhotos(transaction, projectId, [recordId]);
  const deletedPhotos = storedPhotos.filter(photo => !photoIds.has(photo.id));
  const deletedIds = deletedPhotos.map(photo => photo.id);
  const deletedPaths = deletedPhotos.map(photo => photo.filePath);

  await deletePhotoRows(transaction, projectId, deletedIds);
  await writeTombstones(
    transaction,
    projectId,
    deletedIds.map(id => ({kind: 'photo', id, deletedAt: updatedAt})),
  );
  await markOrphanFiles(transaction, deletedPaths);

  await writePhotos(
    transaction,
    photos.map(photo => ({...photo, updatedAt})),
  );
  await unmarkOrphanFiles(
    transaction,
    photos.map(photo => photo.filePath),
  );
  return deletedPaths;
}
