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
  const pathsByOpenFile = new Map<DatabaseFile, string>();

  function closeFile(file: DatabaseFile): void {
    file.close();
    pathsByOpenFile.delete(file);
  }

  async function openConnection(path: string, isReadOnly: boolean): Promise<SqliteConnection> {
    if (!isReadOnly && disk.getPathKind(path) === 'missing') {
      disk.writeFile(path, new Uint8Array());
    }
    const file = new DatabaseFile(await engine.openDatabase(disk.readFile(path)), disk, path);
    pathsByOpenFile.set(file, path);
    file.runStatement(`PRAGMA query_only = ${Number(isReadOnly)}`, []);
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
      listOpenDatabases: () => [...pathsByOpenFile.values()],
      hasOpenTransaction: path =>
        [...pathsByOpenFile].some(([file, openPath]) => openPath === path && file.isInTransaction),
      closeAllDatabases: () => [...pathsByOpenFile.keys()].forEach(closeFile),
    },
  ];
}
