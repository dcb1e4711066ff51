import {fromRecordRow} from '@/database/recordRow';

/** Returns the project's records in id order, deleted ones included. */
export async function listStoredRecords(database, projectId: string) {
  const sql = 'SELECT * FROM records WHERE project_id = ? ORDER BY id';
  return (await database.execute(sql, [projectId])).map(fromRecordRow);
}
