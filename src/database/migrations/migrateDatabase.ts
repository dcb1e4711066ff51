import {AppError} from '@/domain/errors/AppError';
import type {Database} from '../Database';
import {INITIAL_SCHEMA} from './001InitialSchema';

/** The statements at index n take the schema from version n to n + 1. Never edit a released entry. */
export const MIGRATIONS: string[][] = [INITIAL_SCHEMA];

/** Applies all pending migrations in one transaction. */
export async function migrateDatabase(database: Database, migrations: string[][]): Promise<void> {
  const [row] = await database.execute<{user_version: number}>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new AppError(
      'databaseTooNew',
      `user_version ${version} exceeds the supported version ${migrations.length}`,
    );
  }
  if (version === migrations.length) {
    return;
  }
  await database.runTransaction(async transaction => {
    for (const statement of migrations.slice(version).flat()) {
      await transaction.execute(statement);
    }
    await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
