import {findPendingCaptions} from '@/database/pendingCaptionRepository';
import {findPhotos, listPhotos} from '@/database/photoRepository';
import {findRecords} from '@/database/recordRepository';
import {listRevokedDeletions} from '@/database/revokedDeletionRepository';
import {listTombstones} from '@/database/tombstoneRepository';
import {groupByKey} from '@/domain/collections/groupByKey';
import {findLaterCaptionSide} from '@/domain/merge/compareVersions';
import type {MergeContext} from '@/domain/merge/MergeContext';
import {mergeRecord, type RecordMerge} from '@/domain/merge/mergeRecord';
import type {LocalVersion, RecordVersions} from '@/domain/merge/resolveContent';
import {TombstoneIndex} from '@/domain/merge/TombstoneIndex';
import {splitIntoBatches} from '@/domain/collections/splitIntoBatches';
import type {SqlExecutor, Sqlite} from '@/platform/sqlite';
import type {LongOperation} from '@/types/progress';
import type {IncomingPhoto, IncomingRecord} from '@/types/projectImport';
import {createStage, reportProgress} from '../progress';
import type {ImportSource} from './importSource';
import {rebaseOnLocalRecord} from './reader/applyRecordRows';
import {PAGE_SIZE} from './reader/SourceDatabase';
import {listStagedRecords, runOnStagingDatabase} from './stagedRecords';

export type MergeSettings = Pick<
  MergeContext,
  'projectId' | 'isNewProject' | 'photoDirectory' | 'choices'
>;

interface SourceMerge {
  sqlite: Sqlite;
  source: ImportSource;
  mergeContext: MergeContext;
  handleBatch: (merges: RecordMerge[], batchStage: LongOperation) => Promise<void> | void;
}

export async function loadMergeContext(
  executor: SqlExecutor,
  source: ImportSource,
  settings: MergeSettings,
): Promise<MergeContext> {
  const localRevocations = await listRevokedDeletions(executor, settings.projectId);
  return {
    ...settings,
    localTombstones: new TombstoneIndex(await listTombstones(executor, settings.projectId)),
    incomingDeletions: new TombstoneIndex(source.deletions),
    revokedDeletions: new TombstoneIndex([...localRevocations, ...source.revokedDeletions]),
    now: Date.now(),
  };
}

/**
 * Computes the merge of each record that the source holds or affects, and writes nothing. The
 * review and the import share it, so that they cannot disagree.
 */
export async function mergeSource(
  executor: SqlExecutor,
  {sqlite, source, mergeContext, handleBatch}: SourceMerge,
  operation: LongOperation,
): Promise<void> {
  const {projectId} = mergeContext;
  const {recordCount} = source;
  const remainingIds = await findDeletionRecordIds(executor, projectId, source);

  async function mergeBatch(pairs: RecordVersions[], stage: LongOperation): Promise<void> {
    const merges = pairs.map(versions => mergeRecord(versions, mergeContext));
    await handleBatch(merges, stage);
    await reportProgress(stage, 1);
  }

  await runOnStagingDatabase(sqlite, source.stagingDirectory, async staging => {
    for (let offset = 0; offset < recordCount; offset += PAGE_SIZE) {
      const page = await listStagedRecords(staging, offset, PAGE_SIZE);
      page.forEach(({record}) => remainingIds.delete(record.id));
      const pairs = await pairVersions(executor, projectId, page);
      const stage = createStage(
        operation,
        offset / recordCount,
        (offset + page.length) / recordCount,
      );
      await mergeBatch(pairs, stage);
    }
  });

  for (const recordIds of splitIntoBatches([...remainingIds], PAGE_SIZE)) {
    const localVersions = await loadLocalVersions(executor, projectId, recordIds);
    const pairs = localVersions.map(local => ({local, incoming: null}));
    await mergeBatch(pairs, createStage(operation, 1, 1));
  }
}

/** Returns the ids of the records that the source's deletions and revocations may affect. */
async function findDeletionRecordIds(
  executor: SqlExecutor,
  projectId: string,
  source: ImportSource,
): Promise<Set<string>> {
  const photoIds = source.deletions.filter(({kind}) => kind === 'photo').map(({id}) => id);
  const photos = await findPhotos(executor, projectId, photoIds);
  const recordIds = [...source.deletions, ...source.revokedDeletions]
    .filter(({kind}) => kind === 'record')
    .map(({id}) => id);
  return new Set([...recordIds, ...photos.map(photo => photo.recordId)]);
}

async function loadLocalVersions(
  executor: SqlExecutor,
  projectId: string,
  recordIds: string[],
): Promise<LocalVersion[]> {
  const records = await findRecords(executor, projectId, recordIds);
  const photos = await listPhotos(
    executor,
    projectId,
    records.map(record => record.id),
  );
  const photosByRecordId = groupByKey(photos, photo => photo.recordId);
  return records.map(record => ({record, photos: photosByRecordId.get(record.id) ?? []}));
}

async function pairVersions(
  executor: SqlExecutor,
  projectId: string,
  page: IncomingRecord[],
): Promise<RecordVersions[]> {
  const localVersions = await loadLocalVersions(
    executor,
    projectId,
    page.map(({record}) => record.id),
  );
  const localVersionsById = new Map(localVersions.map(local => [local.record.id, local]));
  const photoIds = page.flatMap(({photos}) => photos.map(photo => photo.id));
  const storedPhotos = await findPhotos(executor, projectId, photoIds);
  const recordIdsByPhotoId = new Map(storedPhotos.map(photo => [photo.id, photo.recordId]));
  const pendingCaptions = await findPendingCaptions(executor, projectId, photoIds);
  const pendingCaptionsById = new Map(pendingCaptions.map(pending => [pending.id, pending]));

  function applyPendingCaption(photo: IncomingPhoto): IncomingPhoto {
    const pending = pendingCaptionsById.get(photo.id);
    return pending && findLaterCaptionSide(pending, photo) === 'local'
      ? {...photo, ...pending}
      : photo;
  }

  return page.map(({record, photos, origin}): RecordVersions => {
    const local = localVersionsById.get(record.id);
    const incoming = {
      origin,
      record: local && origin === 'gemColumns' ? rebaseOnLocalRecord(record, local.record) : record,
      // A file must not replace the photo of another record by reusing its id.
      photos: photos
        .filter(photo => (recordIdsByPhotoId.get(photo.id) ?? record.id) === record.id)
        .map(applyPendingCaption),
    };
    return local ? {local, incoming} : {local: null, incoming};
  });
}
