import type {SqlValue} from '@/platform/sqlite';

export type EngineRow = Record<string, SqlValue | Uint8Array>;

export interface EngineDatabase {
  runStatement(sql: string, parameters: readonly SqlValue[]): EngineRow[];
  /** Returns the database file. Never called inside a transaction. */
  serialize(): Uint8Array;
  close(): void;
}

/** An in-memory SQLite implementation. The stand-in adds the phone's limits on top of it. */
export interface SqliteEngine {
  /** Empty `bytes` create a new database. The engine must not modify `bytes`. */
  openDatabase(bytes: Uint8Array): Promise<EngineDatabase>;
}
