import {setProjectUpdatedAt} from '@/database/projectRepository';
import {findRecords, writeRecords} from '@/database/recordRepository';
import {markDeleted, markRestored} from '@/domain/record/markEdited';
import type {ServiceContext} from '../ServiceContext';

interface DeletionChange {
  projectId: string;
  recordIds: readonly string[];
  isDeleted: boolean;
}

/** Soft-deletes or restores records. Their rows and photos stay until the project is deleted. */
export async function setRecordsDeleted(
  {database}: ServiceContext,
  {projectId, recordIds, isDeleted}: DeletionChange,
): Promise<void> {
  const now = Date.now();
  await database.runTransaction(async transaction => {
    const records = await findRecords(transaction, projectId, recordIds);
    const nextVersions = records.map(record =>
      isDeleted ? markDeleted(record, now) : markRestored(record, now),
    );
    await writeRecords(transaction, nextVersions);
    await setProjectUpdatedAt(transaction, projectId, now);
  });
}
