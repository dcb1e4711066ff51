import {executeForValues, getOnlyRow} from '@/database/sql';
import {AppError} from '@/domain/errors/AppError';
import type {SqlExecutor} from '@/platform/sqlite';
import type {GemRow} from '@/services/gemFormat/gemRows';
import {createStage, reportProgress} from '@/services/progress';
import type {LongOperation} from '@/types/progress';
import {normalizeRow, type SourceRow} from './gemValues';

/** The number of records that are converted or merged between two yields to the event loop. */
export const PAGE_SIZE = 250;

const REQUIRED_OBJECT_COLUMNS = ['OBJ_UID', 'X', 'Y'];
const OBSOLETE_COLUMN_NAME = /^(STEEL_CON|LLRS_DUCT)_/;
const OBSOLETE_COLUMN_COUNT = 58;

interface TableScan {
  table: string;
  columns?: string;
  pageSize?: number;
}

/** Reads an untrusted survey database. A table that it lacks reads as empty. */
export class SourceDatabase {
  private readonly executor: SqlExecutor;
  private readonly tableNames: ReadonlySet<string>;

  private constructor(executor: SqlExecutor, tableNames: ReadonlySet<string>) {
    this.executor = executor;
    this.tableNames = tableNames;
  }

  /** Throws unless the database is intact and has GEM's current schema. */
  static async open(executor: SqlExecutor): Promise<SourceDatabase> {
    const [check] = await executor.execute<GemRow>('PRAGMA quick_check(1)');
    // The name of the result column depends on the SQLite version.
    const [result] = Object.values(check ?? {});
    if (result !== 'ok') {
      throw new AppError('projectFileDamaged', `quick_check returned ${result}`);
    }
    // Views and virtual tables have no root page. Reading one could run any query, for any time.
    const tables = await executor.execute<{name: string}>(
      "SELECT UPPER(name) AS name FROM sqlite_master WHERE type = 'table' AND rootpage > 0",
    );
    const database = new SourceDatabase(executor, new Set(tables.map(table => table.name)));
    await database.assertCurrentSchema();
    return database;
  }

  hasTable(table: string): boolean {
    return this.tableNames.has(table.toUpperCase());
  }

  /** Passes each page to `handlePage` in rowid order, and yields to the event loop after it. */
  async scanTable(
    {table, columns = '*', pageSize = PAGE_SIZE}: TableScan,
    operation: LongOperation,
    handlePage: (rows: SourceRow[], pageStage: LongOperation) => Promise<void> | void,
  ): Promise<void> {
    const rowCount = await this.countRows(table);
    let condition = '';
    for (let offset = 0; offset < rowCount; offset += pageSize) {
      const rows = await this.executor.execute<GemRow>(
        `SELECT ${columns}, _rowid_ AS ROW_ID FROM ${table} ${condition} ORDER BY _rowid_ LIMIT ${pageSize}`,
      );
      condition = `WHERE _rowid_ > ${Number(rows.at(-1)?.ROW_ID)}`;
      const pageStage = createStage(
        operation,
        offset / rowCount,
        (offset + rows.length) / rowCount,
      );
      await handlePage(rows.map(normalizeRow), pageStage);
      await reportProgress(pageStage, 1);
    }
  }

  async listRows(table: string, {signal}: LongOperation): Promise<SourceRow[]> {
    const pages: SourceRow[][] = [];
    await this.scanTable({table}, {signal}, rows => void pages.push(rows));
    return pages.flat();
  }

  async findRows(table: string, rowIds: readonly number[]): Promise<SourceRow[]> {
    const rows = await executeForValues<GemRow>(
      this.executor,
      `SELECT * FROM ${table} WHERE _rowid_ IN`,
      [],
      rowIds,
    );
    return rows.map(normalizeRow);
  }

  private async countRows(table: string): Promise<number> {
    if (!this.hasTable(table)) {
      return 0;
    }
    const rows = await this.executor.execute<{rowCount: number}>(
      `SELECT COUNT(*) AS rowCount FROM ${table}`,
    );
    return getOnlyRow(rows).rowCount;
  }

  private async assertCurrentSchema(): Promise<void> {
    if (!this.hasTable('GEM_OBJECT')) {
      throw new AppError('projectFileUnknown', 'the database has no table GEM_OBJECT');
    }
    const columns = await this.executor.execute<{name: string}>('PRAGMA table_info(GEM_OBJECT)');
    const names = columns.map(column => column.name);
    if (
      names.length === OBSOLETE_COLUMN_COUNT ||
      names.some(name => OBSOLETE_COLUMN_NAME.test(name))
    ) {
      throw new AppError(
        'projectSchemaObsolete',
        `GEM_OBJECT has the 2012 columns ${names.join()}`,
      );
    }
    if (!REQUIRED_OBJECT_COLUMNS.every(name => names.includes(name))) {
      throw new AppError(
        'projectFileDamaged',
        `GEM_OBJECT lacks one of ${REQUIRED_OBJECT_COLUMNS.join()}`,
      );
    }
  }
}
