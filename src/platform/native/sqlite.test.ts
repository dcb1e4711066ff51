import {describeEachSystem} from '../../../tests/support/nativeModules/describeEachSystem';
import {
  CACHE_DIRECTORY,
  disk,
  DOCUMENT_DIRECTORY,
} from '../../../tests/support/nativeModules/fakeFileSystemModule';
import '../../../tests/support/nativeModules/fakeSqliteModule';
import {createSqlite} from './sqlite';

const TILES_PATH = `${DOCUMENT_DIRECTORY}/imports/tiles.mbtiles`;

describeEachSystem(() => {
  let sqlite;
  let connection;

  beforeEach(async () => {
    sqlite = createSqlite();
    connection = await sqlite.openAppDatabase();
    await connection.execute('CREATE TABLE point (name TEXT UNIQUE, lat REAL)');
  });

  afterEach(() => connection.close());

  async function copyAppDatabase(targetPath) {
    await connection.close();
    disk.entries.set(targetPath, disk.entries.get(sqlite.appDatabasePath));
  }

  test('reads back bound values', async () => {
    await connection.execute('INSERT INTO point VALUES (?, ?), (?, ?)', [
      'Peña',
      18.47351234567,
      "O'Neil",
      null,
    ]);

    expect(await connection.execute('SELECT * FROM point')).toEqual([
      {name: 'Peña', lat: 18.47351234567},
      {name: "O'Neil", lat: null},
    ]);
  });

  test('keeps a transaction open across awaited statements', async () => {
    await connection.execute('BEGIN IMMEDIATE');
    await connection.execute("INSERT INTO point VALUES ('a', 1)");
    await connection.execute("INSERT INTO point VALUES ('b', 2)");
    await connection.execute('ROLLBACK');

    expect(await connection.execute('SELECT * FROM point')).toEqual([]);
  });

  test('stays usable after a failed statement', async () => {
    await expect(connection.execute('SELECT * FROM missing')).rejects.toThrow('no such table');

    expect(await connection.execute('SELECT 2 AS value')).toEqual([{value: 2}]);
  });

  test('reports a full disk as storageFull', async () => {
    await connection.execute('PRAGMA max_page_count = 3');

    await expect(
      connection.execute('INSERT INTO point VALUES (?, 1)', ['x'.repeat(50_000)]),
    ).rejects.toMatchObject({code: 'storageFull'});
  });

  test('keeps the message of a constraint violation when free space is low', async () => {
    disk.freeSpace = 1000;

    await expect(connection.execute("INSERT INTO point VALUES ('a', 1), ('a', 2)")).rejects.toThrow(
      'UNIQUE',
    );
  });

  test('finishes a pending statement before it closes', async () => {
    const [rows] = await Promise.all([connection.execute('SELECT 2 AS value'), connection.close()]);

    expect(rows).toEqual([{value: 2}]);
  });

  test('rejects a statement on a closed connection', async () => {
    await connection.close();

    await expect(connection.execute('SELECT 1')).rejects.toThrow('is closed');
  });

  test('stores the app database at appDatabasePath', async () => {
    await connection.close();

    expect(disk.entries.has(sqlite.appDatabasePath)).toBe(true);
  });

  test('creates a writable database at the given path', async () => {
    const exportPath = `${CACHE_DIRECTORY}/export/survey.db3`;

    await (await sqlite.openWritableDatabase(exportPath)).close();

    expect(disk.entries.has(exportPath)).toBe(true);
  });

  test('refuses writes on a read-only connection', async () => {
    await copyAppDatabase(TILES_PATH);
    connection = await sqlite.openReadOnlyDatabase(TILES_PATH);

    await expect(connection.execute('DELETE FROM point')).rejects.toThrow('readonly');
  });

  test('gives two readers of one file separate connections', async () => {
    await copyAppDatabase(TILES_PATH);
    connection = await sqlite.openReadOnlyDatabase(TILES_PATH);

    await (await sqlite.openReadOnlyDatabase(TILES_PATH)).close();

    expect(await connection.execute('SELECT * FROM point')).toEqual([]);
  });

  test('takes a file out of WAL mode before it opens it read-only', async () => {
    await copyAppDatabase(TILES_PATH);
    disk.entries.get(TILES_PATH).set([2, 2], 18);

    connection = await sqlite.openReadOnlyDatabase(TILES_PATH);

    expect(await connection.execute('PRAGMA journal_mode')).toEqual([{journal_mode: 'delete'}]);
  });

  test('rejects a failed open', async () => {
    disk.entries.set(TILES_PATH, Buffer.from('This file is not a database.'));

    await expect(sqlite.openReadOnlyDatabase(TILES_PATH)).rejects.toThrow('Cannot open database');
  });

  test('rejects a read-only path outside the document directory', async () => {
    await expect(sqlite.openReadOnlyDatabase(`${CACHE_DIRECTORY}/a.db`)).rejects.toThrow(
      'is outside',
    );
  });
});
