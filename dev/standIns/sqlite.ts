import type {Sqlite, SqliteConnection, SqlValue} from '@/platform/sqlite';
import {CACHE_DIRECTORY, DATABASE_DIRECTORY, DOCUMENT_DIRECTORY} from './core/MemoryDisk';
import type {StandInStorage} from './core/NativeBridge';
import type {OperatingSystem} from './device';
import {assertSupportedStatement} from './sqlite/assertSupportedStatement';
import {DatabaseFile} from './sqlite/DatabaseFile';
import type {SqliteEngine} from './sqlite/SqliteEngine';
import {convertParameters, convertRowInPlace} from './sqlite/valueConversion';

const APP_DATABASE_PATH = `${DATABASE_DIRECTORY}/lintel.db`;

export interface SqliteControls {
  /** Returns the path of each open connection. */
  listOpenDatabases(): string[];
  hasOpenTransaction(path: string): boolean;
  closeAllDatabases(): void;
}

function assertPathIsUnder(path: string, directory: string): void {
  if (!path.startsWith(`${directory}/`)) {
    throw new Error(`Database path ${path} must be under ${directory}`);
  }
}

export function createSqlite(
  {disk, bridge}: StandInStorage,
  engine: SqliteEngine,
  operatingSystem: OperatingSystem,
): [Sqlite, SqliteControls] {
  const openFiles = new Map<string, DatabaseFile>();

  function closeFile(file: DatabaseFile): void {
    if (openFiles.get(file.path) === file) {
      file.close();
      openFiles.delete(file.path);
    }
  }

  async function openFile(path: string, isReadOnly: boolean): Promise<DatabaseFile> {
    if (!isReadOnly && disk.getPathKind(path) === 'missing') {
      disk.writeFile(path, new Uint8Array());
    }
    const file = new DatabaseFile(await engine.openDatabase(disk.readFile(path)), disk, path);
    file.runStatement(`PRAGMA query_only = ${Number(isReadOnly)}`, []);
    openFiles.set(path, file);
    return file;
  }

  /** Like the native library, returns the existing connection if `path` is already open. */
  async function openConnection(path: string, isReadOnly: boolean): Promise<SqliteConnection> {
    const file = openFiles.get(path) ?? (await openFile(path, isReadOnly));
    return {
      execute: <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
        bridge.runCall(() => {
          assertSupportedStatement(sql, parameters.length);
          const rows = file.runStatement(sql, convertParameters(sql, parameters, operatingSystem));
          rows.forEach(convertRowInPlace);
          return rows as Row[];
        }),
      close: () => bridge.runCall(() => closeFile(file)),
    };
  }

  return [
    {
      appDatabasePath: APP_DATABASE_PATH,
      openAppDatabase: () => bridge.runCall(() => openConnection(APP_DATABASE_PATH, false)),
      openWritableDatabase: path =>
        bridge.runCall(() => {
          assertPathIsUnder(path, CACHE_DIRECTORY);
          return openConnection(path, false);
        }),
      openReadOnlyDatabase: path =>
        bridge.runCall(() => {
          assertPathIsUnder(path, DOCUMENT_DIRECTORY);
          return openConnection(path, true);
        }),
    },
    {
      listOpenDatabases: () => [...openFiles.keys()],
      hasOpenTransaction: path => openFiles.get(path)?.isInTransaction ?? false,
      closeAllDatabases: () => openFiles.forEach(closeFile),
    },
  ];
}
