import {insertRows} from '@/database/sql';
import type {SqlExecutor, Sqlite} from '@/platform/sqlite';
import type {IncomingRecord} from '@/types/projectImport';

/*
 * The validated records of an import are staged in a temporary database. The review and the merge
 * page through it, so the file is converted once and is never whole in memory.
 */

export async function runOnStagingDatabase<Result>(
  sqlite: Sqlite,
  stagingDirectory: string,
  action: (staging: SqlExecutor) => Promise<Result>,
): Promise<Result> {
  const connection = await sqlite.openWritableDatabase(`${stagingDirectory}/staging.db`);
  try {
    return await action(connection);
  } finally {
    await Promise.allSettled([connection.close()]);
  }
}

export async function createStagingTable(staging: SqlExecutor): Promise<void> {
  // The file does not outlive the process, so its writes need not be durable.
  await staging.execute('PRAGMA synchronous = OFF');
  await staging.execute('CREATE TABLE records (number INTEGER PRIMARY KEY, content TEXT NOT NULL)');
}

export async function insertStagedRecords(
  staging: SqlExecutor,
  records: readonly IncomingRecord[],
): Promise<void> {
  await insertRows(
    staging,
    {table: 'records', columns: ['content']},
    records.map(record => [JSON.stringify(record)]),
  );
}

export async function listStagedRecords(
  staging: SqlExecutor,
  offset: number,
  limit: number,
): Promise<IncomingRecord[]> {
  const rows = await staging.execute<{content: string}>(
    `SELECT content FROM records WHERE number > ${offset} ORDER BY number LIMIT ${limit}`,
  );
  return rows.map(row => JSON.parse(row.content) as IncomingRecord);
}
