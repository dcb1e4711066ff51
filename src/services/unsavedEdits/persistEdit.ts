import {deleteUnsavedEdit, writeUnsavedEdit} from '@/database/unsavedEditRepository';
import type {RecordKey, UnsavedEdit} from '@/types/recordForm';
import {removeOrphanFiles} from '../files/removeOrphanFiles';
import type {ServiceContext} from '../ServiceContext';

/** Stores the edit apart from the saved record, and removes the unsaved photos that it drops. */
export async function persistEdit(context: ServiceContext, edit: UnsavedEdit): Promise<void> {
  const orphanPaths = await context.database.runTransaction(transaction =>
    writeUnsavedEdit(transaction, edit),
  );
  await removeOrphanFiles(context, orphanPaths);
}

/** Removes the record's unsaved edit and the photos that were added in it. */
export async function discardEdit(context: ServiceContext, key: RecordKey): Promise<void> {
  const orphanPaths = await context.database.runTransaction(transaction =>
    deleteUnsavedEdit(transaction, key),
  );
  await removeOrphanFiles(context, orphanPaths);
}
