/** BLOBs cannot be bound. They are read as base64 text, with line breaks on Android. */
export type SqlValue = string | number | null;

export interface SqlExecutor {
  /**
   * Runs one statement of SQLite 3.9 syntax with at most 999 parameters, and returns its rows.
   *
   * Android binds typed values only if the first word is INSERT, UPDATE or DELETE. In any other
   * statement each parameter is text and null is '', so an expression needs `CAST(? AS REAL)`.
   * iOS binds integers as doubles and may bind '' as NULL.
   * Rejects with the AppError `storageFull` when the disk is full.
   */
  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
}

export interface SqliteConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface Sqlite {
  /** Absolute path of the file that `openAppDatabase` opens. */
  appDatabasePath: string;
  openAppDatabase(): Promise<SqliteConnection>;
  /** Creates or opens a file in an existing directory under `FileSystem.cacheDirectory`. */
  openWritableDatabase(path: string): Promise<SqliteConnection>;
  /** Opens an existing file under `FileSystem.documentDirectory`, ignoring any -wal file. */
  openReadOnlyDatabase(path: string): Promise<SqliteConnection>;
}
