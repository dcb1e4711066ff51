import {getKeys} from '@/domain/collections/getKeys';
import {groupByKey} from '@/domain/collections/groupByKey';
import type {LongOperation} from '@/types/progress';
import {toText, type SourceRow} from './gemValues';
import type {SourceDatabase} from './SourceDatabase';

const INDEX_PAGE_SIZE = 5000;

/** The column by which each table references GEM_OBJECT. */
const REFERENCE_COLUMNS = {
  GED: 'GEMOBJ_UID',
  CONSEQUENCES: 'GEMOBJ_UID',
  MEDIA_DETAIL: 'GEMOBJ_UID',
  LINTEL_RECORD: 'OBJ_UID',
  LINTEL_PHOTO: 'OBJ_UID',
};

export type ChildTable = keyof typeof REFERENCE_COLUMNS;

export type BuildingRows = {GEM_OBJECT: SourceRow} & Record<ChildTable, SourceRow[]>;

/**
 * Joins GEM_OBJECT rows to their child rows. GEM's schema lacks indexes for that join and the file
 * is read-only, so the row ids are indexed in memory; otherwise each page would scan whole tables.
 */
export class BuildingRowReader {
  private readonly database: SourceDatabase;
  private readonly indexes = new Map<ChildTable, Map<string, number[]>>();

  private constructor(database: SourceDatabase) {
    this.database = database;
  }

  static async create(
    database: SourceDatabase,
    {signal}: LongOperation,
  ): Promise<BuildingRowReader> {
    const reader = new BuildingRowReader(database);
    for (const table of getKeys(REFERENCE_COLUMNS)) {
      const column = REFERENCE_COLUMNS[table];
      const rowIdsByObjectId = new Map<string, number[]>();
      await database.scanTable(
        {table, columns: column, pageSize: INDEX_PAGE_SIZE},
        {signal},
        rows => {
          for (const row of rows) {
            const objectId = toText(row[column]);
            const rowIds = rowIdsByObjectId.get(objectId);
            if (rowIds) {
              rowIds.push(Number(row.ROW_ID));
            } else {
              rowIdsByObjectId.set(objectId, [Number(row.ROW_ID)]);
            }
          }
        },
      );
      reader.indexes.set(table, rowIdsByObjectId);
    }
    return reader;
  }

  /** Each child row is returned once, so the rows that remain at the end are orphans. */
  async joinChildRows(objectRows: readonly SourceRow[]): Promise<BuildingRows[]> {
    const buildings = objectRows.map((row): BuildingRows => ({
      GEM_OBJECT: row,
      GED: [],
      CONSEQUENCES: [],
      MEDIA_DETAIL: [],
      LINTEL_RECORD: [],
      LINTEL_PHOTO: [],
    }));
    const objectIds = objectRows.map(row => toText(row.OBJ_UID));
    for (const table of getKeys(REFERENCE_COLUMNS)) {
      const rows = await this.takeRows(table, objectIds);
      const rowsByObjectId = groupByKey(rows, row => toText(row[REFERENCE_COLUMNS[table]]));
      for (const building of buildings) {
        building[table] = rowsByObjectId.get(toText(building.GEM_OBJECT.OBJ_UID)) ?? [];
      }
    }
    return buildings;
  }

  /** Returns the ids of the absent buildings that rows of `table` reference. */
  listOrphanObjectIds(table: ChildTable): string[] {
    return [...(this.indexes.get(table)?.keys() ?? [])];
  }

  takeRows(table: ChildTable, objectIds: readonly string[]): Promise<SourceRow[]> {
    const index = this.indexes.get(table);
    const rowIds = objectIds.flatMap(objectId => index?.get(objectId) ?? []);
    objectIds.forEach(objectId => index?.delete(objectId));
    return this.database.findRows(table, rowIds);
  }
}
