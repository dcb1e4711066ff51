import {AppError, getTechnicalMessage} from '@/domain/errors/AppError';
import type {Sqlite} from '@/platform/sqlite';
import {Database} from './Database';
import {migrateDatabase, MIGRATIONS} from './migrations/migrateDatabase';

/** Opens and migrates the app's database. A failure leaves the file as it was. */
export async function openAppDatabase(sqlite: Sqlite): Promise<Database> {
  let database: Database | undefined;
  try {
    database = new Database(await sqlite.openAppDatabase());
    await database.execute('PRAGMA foreign_keys = ON');
    // In WAL mode, the systems' default lets a power loss undo the last commits.
    await database.execute('PRAGMA synchronous = FULL');
    await migrateDatabase(database, MIGRATIONS);
    return database;
  } catch (error) {
    await Promise.allSettled([database?.close()]);
    if (error instanceof AppError) {
      throw error;
    }
    throw new AppError(
      'databaseUnreadable',
      `cannot open ${sqlite.appDatabasePath}: ${getTechnicalMessage(error)}`,
      {cause: error},
    );
  }
}
