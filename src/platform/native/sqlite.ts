import {
  DocumentDirectoryPath,
  LibraryDirectoryPath,
  read,
  write,
} from '@dr.pogodin/react-native-fs';
import {Mutex} from 'async-mutex';
import {Platform} from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import type {DatabaseParams, ResultSet, SQLiteDatabase} from 'react-native-sqlite-storage';
import {getTechnicalMessage} from '@/domain/errors/AppError';
import type {Sqlite, SqliteConnection, SqlValue} from '../sqlite';
import {rethrowWriteError} from './storageErrors';

const APP_DATABASE_NAME = 'lintel.db';
/** The messages of SQLITE_FULL, SQLITE_IOERR and SQLITE_CANTOPEN, which a full disk can cause. */
const DISK_ERROR_MESSAGE = /disk is full|disk I\/O error|unable to open database file/;
/** The header's write and read format versions are both 2 in WAL mode, and otherwise both 1. */
const FORMAT_VERSIONS_OFFSET = 18;
const WAL_FORMAT_VERSIONS = '\x02\x02';
const ROLLBACK_FORMAT_VERSIONS = '\x01\x01';

function getRelativePath(path: string, directory: string | undefined): string {
  const prefix = `${directory}/`;
  if (!path.startsWith(prefix)) {
    throw new Error(`Database path "${path}" is outside the directory "${directory}"`);
  }
  return path.slice(prefix.length);
}

function executeStatement<Row>(
  database: SQLiteDatabase,
  sql: string,
  parameters: readonly SqlValue[],
): Promise<Row[]> {
  return new Promise((resolve, reject) => {
    // The typings declare a transaction as the first argument of both callbacks. There is none.
    database.executeSql(
      sql,
      [...parameters],
      (result: unknown) => resolve((result as ResultSet).rows.raw()),
      (error: unknown) => reject(new Error(getTechnicalMessage(error))),
    );
  });
}

/**
 * Exposes only `executeSql`: the library's `transaction` commits at the first `await`, and its
 * `sqlBatch` keeps running after a failed statement.
 */
function createConnection(database: SQLiteDatabase, name: string): SqliteConnection {
  // The library refuses to close during a statement, and never settles a statement after closing.
  const mutex = new Mutex();
  let isOpen = true;

  return {
    execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      mutex.runExclusive(async () => {
        if (!isOpen) {
          throw new Error(`Database "${name}" is closed`);
        }
        try {
          return await executeStatement<Row>(database, sql, parameters);
        } catch (error) {
          if (DISK_ERROR_MESSAGE.test(getTechnicalMessage(error))) {
            await rethrowWriteError(error);
          }
          throw error;
        }
      }),

    close: () =>
      mutex.runExclusive(async () => {
        if (!isOpen) {
          return;
        }
        isOpen = false;
        await new Promise<void>((resolve, reject) => {
          database.close(resolve, () => reject(new Error(`Cannot close database "${name}"`)));
        });
      }),
  };
}

/** Uses callbacks, because in promise mode `openDatabase` resolves even if the open fails. */
async function openConnection(parameters: DatabaseParams): Promise<SqliteConnection> {
  const database = await new Promise<SQLiteDatabase>((resolve, reject) => {
    SQLite.openDatabase(parameters, resolve, () =>
      reject(new Error(`Cannot open database "${parameters.name}"`)),
    );
  }).catch(rethrowWriteError);
  return createConnection(database, parameters.name);
}

/** A read-only connection cannot rely on creating the -wal and -shm files that WAL mode needs. */
async function clearWalMode(path: string): Promise<void> {
  const versions = await read(path, WAL_FORMAT_VERSIONS.length, FORMAT_VERSIONS_OFFSET, 'ascii');
  if (versions === WAL_FORMAT_VERSIONS) {
    await write(path, ROLLBACK_FORMAT_VERSIONS, FORMAT_VERSIONS_OFFSET, 'ascii').catch(
      rethrowWriteError,
    );
  }
}

export function createSqlite(): Sqlite {
  const isIos = Platform.OS === 'ios';
  // Android's `getDatabasePath` directory is a sibling of the document directory.
  const databaseDirectory = isIos
    ? LibraryDirectoryPath
    : DocumentDirectoryPath.replace(/[^/]+$/, 'databases');
  let readOnlyConnectionCount = 0;

  return {
    appDatabasePath: `${databaseDirectory}/${APP_DATABASE_NAME}`,

    // The library excludes its default iOS location from backups.
    openAppDatabase: () => openConnection({name: APP_DATABASE_NAME, location: 'Library'}),

    async openWritableDatabase(path) {
      // Android accepts an absolute name. iOS always appends the name to the location.
      const name = isIos ? getRelativePath(path, LibraryDirectoryPath) : path;
      return openConnection({name, location: 'Library'});
    },

    async openReadOnlyDatabase(path) {
      const relativePath = getRelativePath(path, DocumentDirectoryPath);
      await clearWalMode(path);
      readOnlyConnectionCount += 1;
      return openConnection({
        // Here the name is only the key by which the library shares connections.
        name: `${path}#${readOnlyConnectionCount}`,
        location: 'Library',
        // `readOnly` has no effect without `createFromLocation`.
        readOnly: true,
        createFromLocation: relativePath,
      });
    },
  };
}
