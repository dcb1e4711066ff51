import {Mutex} from 'async-mutex';
import type {SqlExecutor, SqliteConnection, SqlValue} from '@/platform/sqlite';

/**
 * Serializes access to one connection, so that no statement runs inside another caller's
 * transaction. The SQLite library's own `transaction()` commits at the first `await`.
 */
export class Database implements SqlExecutor {
  private readonly mutex = new Mutex();
  private readonly connection: SqliteConnection;

  constructor(connection: SqliteConnection) {
    this.connection = connection;
  }

  execute<Row = never>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.mutex.runExclusive(() => this.connection.execute<Row>(sql, parameters));
  }

  /** `action` must use only the executor that it receives. A call to `execute` would deadlock. */
  runTransaction<Result>(action: (transaction: SqlExecutor) => Promise<Result>): Promise<Result> {
    return this.mutex.runExclusive(async () => {
      try {
        await this.connection.execute('BEGIN');
        const result = await action(this.connection);
        await this.connection.execute('COMMIT');
        return result;
      } catch (error) {
        // ROLLBACK fails if SQLite has already rolled back, as it does on a full disk.
        await Promise.allSettled([this.connection.execute('ROLLBACK')]);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }
}
