import {unzipSync, zipSync} from 'fflate';
import initSqlJs from 'sql.js';

/** Returns a copy of the database after `edit`, which is SQL or a function of a sql.js database. */
export async function editDatabase(bytes: Uint8Array, edit) {
  const database = new (await initSqlJs()).Database(new Uint8Array(bytes));
  try {
    if (typeof edit === 'string') {
      database.exec(edit);
    } else {
      await edit(database);
    }
    return database.export();
  } finally {
    database.close();
  }
}

export function findDatabasePath(entries: Record<string, Uint8Array>) {
  return Object.keys(entries).find(path => path.endsWith('.db3'));
}

export function extractDatabase(archive: Uint8Array) {
  const entries = unzipSync(archive);
  return entries[findDatabasePath(entries)];
}

export async function editArchivedDatabase(archive: Uint8Array, edit) {
  const entries = unzipSync(archive);
  const path = findDatabasePath(entries);
  return zipSync({...entries, [path]: await editDatabase(entries[path], edit)}, {level: 0});
}

export function insertRow(database, table: string, row: object) {
  const columns = Object.keys(row);
  const sql = `INSERT INTO ${table} ("${columns.join('","')}") VALUES (${columns.map(() => '?')})`;
  database.run(sql, Object.values(row));
}

export function selectRows(database, sql: string) {
  const [{columns, values} = {columns: [], values: []}] = database.exec(sql);
  return values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]])));
}
