import type {SqlValue} from '@/platform/sqlite';
import type {FileContent, MemoryDisk} from '../core/MemoryDisk';
import type {EngineDatabase, EngineRow} from './SqliteEngine';
import {estimateByteLength} from './valueConversion';

const WRITE_STATEMENT =
  /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER|VACUUM|ANALYZE|REINDEX|PRAGMA\s+(user_version|application_id)\s*=|PRAGMA\s+incremental_vacuum|WITH\b[\s\S]*\)\s*(INSERT|UPDATE|DELETE)\b)/i;

/** An open database, whose committed state is the content of the file at `path`. */
export class DatabaseFile {
  readonly path: string;
  isInTransaction = false;
  private isClosed = false;
  private hasUncommittedWrite = false;
  private content: FileContent;
  private readonly database: EngineDatabase;
  private readonly disk: MemoryDisk;

  constructor(database: EngineDatabase, disk: MemoryDisk, path: string) {
    this.database = database;
    this.disk = disk;
    this.path = path;
    this.content = disk.getFile(path);
  }

  runStatement(sql: string, parameters: readonly SqlValue[]): EngineRow[] {
    if (this.isClosed) {
      throw new Error(`Database ${this.path} is closed`);
    }
    const isWrite = WRITE_STATEMENT.test(sql);
    const keyword = /^\s*(BEGIN|COMMIT|END|ROLLBACK)\b/i.exec(sql)?.[1]?.toUpperCase();
    if (isWrite) {
      this.disk.assertFreeSpace(estimateByteLength(parameters), this.path);
    } else if (keyword === 'COMMIT' && this.hasUncommittedWrite) {
      this.assertCommitFits();
    }
    const rows = this.database.runStatement(sql, parameters);
    if (keyword) {
      this.isInTransaction = keyword === 'BEGIN';
    }
    this.hasUncommittedWrite = this.isInTransaction && (this.hasUncommittedWrite || isWrite);
    if (isWrite || keyword === 'ROLLBACK') {
      this.updateFile();
    }
    return rows;
  }

  /** Discards an uncommitted transaction. */
  close(): void {
    if (this.isInTransaction) {
      this.runStatement('ROLLBACK', []);
    }
    // The lazy content must be serialized while the engine is still open.
    this.content.readBytes();
    this.database.close();
    this.isClosed = true;
  }

  /** SQLite rolls the transaction back by itself when a COMMIT meets a full disk. */
  private assertCommitFits(): void {
    try {
      this.disk.assertFreeSpace(0, this.path);
    } catch (error) {
      this.runStatement('ROLLBACK', []);
      throw error;
    }
  }

  private updateFile(): void {
    const isUnlinked =
      this.disk.getPathKind(this.path) !== 'file' || this.disk.getFile(this.path) !== this.content;
    if (isUnlinked) {
      return;
    }
    let bytes: Uint8Array | undefined;
    this.content = {
      byteLength: this.readPragma('page_count') * this.readPragma('page_size'),
      readBytes: () => (bytes ??= this.serialize()),
    };
    this.disk.setFileContent(this.path, this.content);
  }

  private serialize(): Uint8Array {
    if (this.isInTransaction) {
      throw new Error(`Cannot read ${this.path} as a file during a write transaction`);
    }
    return this.database.serialize();
  }

  private readPragma(name: string): number {
    return Number(this.database.runStatement(`PRAGMA ${name}`, [])[0]?.[name]);
  }
}
