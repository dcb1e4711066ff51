import {markOrphanFiles} from '@/database/orphanFileRepository';
import {deleteAppliedCaptions, writePendingCaptions} from '@/database/pendingCaptionRepository';
import {deletePhotoRows, writePhotos} from '@/database/photoRepository';
import {writeRecords} from '@/database/recordRepository';
import {listRevokedDeletions, writeRevokedDeletions} from '@/database/revokedDeletionRepository';
import {deleteObsoleteTombstones, writeTombstones} from '@/database/tombstoneRepository';
import type {RecordMerge} from '@/domain/merge/mergeRecord';
import {TombstoneIndex} from '@/domain/merge/TombstoneIndex';
import type {FileSystem} from '@/platform/fileSystem';
import type {HeadlessPlatform} from '@/platform/Platform';
import type {SqlExecutor} from '@/platform/sqlite';
import type {LongOperation} from '@/types/progress';
import type {Tombstone} from '@/types/record';
import {resolveStoredPath} from '../files/paths';
import {assertNotCancelled} from '../progress';
import type {ImportSource} from './importSource';
import {loadMergeContext, mergeSource, type MergeSettings} from './mergeSource';

interface MergeJob {
  platform: HeadlessPlatform;
  source: ImportSource;
  /** `photoDirectory` is marked as an orphan. */
  settings: MergeSettings;
}

interface MergeTotals {
  changedRecordCount: number;
  /** Marked as orphans. Remove them after the commit. */
  removedPhotoPaths: string[];
}

/** Writes the merged records, photos and deletions in the caller's transaction. */
export async function writeMerge(
  transaction: SqlExecutor,
  {platform, source, settings}: MergeJob,
  operation: LongOperation,
): Promise<MergeTotals> {
  const {projectId} = settings;
  const mergeContext = await loadMergeContext(transaction, source, settings);

  // Deletions are stored even for unknown records, so that a later file cannot bring those back.
  const localRevocations = new TombstoneIndex(await listRevokedDeletions(transaction, projectId));
  await writeTombstones(
    transaction,
    projectId,
    listUncovered(source.deletions, mergeContext.localTombstones),
  );
  await writeRevokedDeletions(
    transaction,
    projectId,
    listUncovered(source.revokedDeletions, localRevocations),
  );

  let changedRecordCount = 0;
  const removedPathBatches: string[][] = [];
  async function handleBatch(merges: RecordMerge[], batchStage: LongOperation): Promise<void> {
    await copyAddedPhotos(platform.fileSystem, settings, merges, batchStage);
    const records = merges.map(merge => merge.record).filter(record => record !== null);
    await writeRecords(transaction, records);
    changedRecordCount += records.length;
    removedPathBatches.push(await writePhotoChanges(transaction, projectId, merges));
    await writeRevokedDeletions(
      transaction,
      projectId,
      merges.flatMap(merge => merge.revokedDeletions),
    );
  }
  await mergeSource(
    transaction,
    {sqlite: platform.sqlite, source, mergeContext, handleBatch},
    operation,
  );
  await deleteObsoleteTombstones(transaction, projectId);
  await deleteAppliedCaptions(transaction, projectId);
  return {changedRecordCount, removedPhotoPaths: removedPathBatches.flat()};
}

/** Returns the latest last, since a later row replaces an earlier one with the same key. */
function listUncovered(deletions: readonly Tombstone[], index: TombstoneIndex): Tombstone[] {
  return deletions
    .filter(deletion => !index.coversDeletion(deletion))
    .sort((first, second) => first.deletedAt - second.deletedAt);
}

/** Copying leaves the source intact, so that a failed or cancelled import can be repeated. */
async function copyAddedPhotos(
  fileSystem: FileSystem,
  {photoDirectory}: MergeSettings,
  merges: readonly RecordMerge[],
  operation: LongOperation,
): Promise<void> {
  const addedPhotos = merges.flatMap(merge => merge.photos.addedPhotos);
  if (addedPhotos.length > 0) {
    await fileSystem.makeDirectory(resolveStoredPath(fileSystem, photoDirectory));
  }
  for (const [index, {photo, sourcePath}] of addedPhotos.entries()) {
    operation.onProgress?.(index / addedPhotos.length);
    assertNotCancelled(operation);
    await fileSystem.copyFile(sourcePath, resolveStoredPath(fileSystem, photo.filePath));
  }
}

/** Returns the paths of the removed photos, which it has marked as orphans. */
async function writePhotoChanges(
  transaction: SqlExecutor,
  projectId: string,
  merges: readonly RecordMerge[],
): Promise<string[]> {
  const photoMerges = merges.map(merge => merge.photos);
  const writtenPhotos = photoMerges.flatMap(({addedPhotos, updatedPhotos}) => [
    ...addedPhotos.map(({photo}) => photo),
    ...updatedPhotos,
  ]);
  await writePhotos(transaction, writtenPhotos);
  await writePendingCaptions(
    transaction,
    projectId,
    photoMerges.flatMap(merge => merge.pendingCaptions),
  );

  const removedPhotos = photoMerges.flatMap(merge => merge.removedPhotos);
  const removedPaths = removedPhotos.map(photo => photo.filePath);
  await deletePhotoRows(
    transaction,
    projectId,
    removedPhotos.map(photo => photo.id),
  );
  await writeTombstones(
    transaction,
    projectId,
    photoMerges.flatMap(merge => merge.tombstones),
  );
  await markOrphanFiles(transaction, removedPaths);
  return removedPaths;
}
