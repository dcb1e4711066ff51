import {createHeadlessPlatform} from './createHeadlessPlatform';

async function openDatabase(options?) {
  const {platform, simulator} = createHeadlessPlatform(options);
  const connection = await platform.sqlite.openAppDatabase();
  await connection.execute('CREATE TABLE item (id INTEGER PRIMARY KEY, value)');
  return {...platform, simulator, connection};
}

test('binds typed values in an INSERT', async () => {
  const {connection} = await openDatabase();
  await connection.execute('INSERT INTO item (value) VALUES (?), (?)', [1.5, null]);
  expect(await connection.execute('SELECT value FROM item')).toEqual([{value: 1.5}, {value: null}]);
});

test('binds every parameter of a SELECT as text on Android', async () => {
  const {connection} = await openDatabase();
  expect(await connection.execute('SELECT ? AS a, ? AS b', [1, null])).toEqual([{a: '1', b: ''}]);
});

test('binds an empty string as NULL on iOS', async () => {
  const {connection} = await openDatabase({operatingSystem: 'ios'});
  expect(await connection.execute('SELECT ? AS a, ? AS b', [1, ''])).toEqual([{a: 1, b: null}]);
});

test('rejects an undefined parameter', async () => {
  const {connection} = await openDatabase();
  await expect(connection.execute('SELECT ?', [undefined])).rejects.toThrow('parameters[0]');
});

test('accepts 999 variables and rejects 1,000', async () => {
  const {connection} = await openDatabase();
  const selectByIds = count => {
    const ids = Array.from({length: count}, (_, index) => index);
    return connection.execute(`SELECT id FROM item WHERE id IN (${ids.map(() => '?')})`, ids);
  };
  await expect(selectByIds(999)).resolves.toEqual([]);
  await expect(selectByIds(1000)).rejects.toThrow('1000 variables');
});

test('writes a row over 2 MB of UTF-8 but cannot read it', async () => {
  const {connection} = await openDatabase();
  await connection.execute('INSERT INTO item (value) VALUES (?)', ['ñ'.repeat(1_100_000)]);
  await expect(connection.execute('SELECT value FROM item')).rejects.toThrow('CursorWindow');
});

test('reads a BLOB as base64 with line breaks', async () => {
  const {connection} = await openDatabase();
  expect(await connection.execute('SELECT zeroblob(60) AS data')).toEqual([
    {data: `${'A'.repeat(76)}\nAAAA\n`},
  ]);
});

test.each([
  'SELECT 1; SELECT 2',
  'SAVEPOINT step',
  'INSERT INTO item (id) VALUES (1) ON CONFLICT (id) DO NOTHING',
  'DELETE FROM item RETURNING id',
  'SELECT row_number() OVER (ORDER BY id) FROM item',
  'SELECT id FROM item WHERE (id, value) > (1, 2)',
  'SELECT TRUE',
  'SELECT id FROM item ORDER BY value NULLS LAST',
  'SELECT iif(1, 2, 3)',
  'SELECT floor(1.5)',
  "SELECT json_extract(value, '$.a') FROM item",
  "SELECT name FROM pragma_table_info('item')",
  'SELECT name FROM sqlite_schema',
  'ALTER TABLE item DROP COLUMN value',
  'ALTER TABLE item RENAME COLUMN value TO amount',
  'CREATE TABLE other (id INTEGER) STRICT',
  'UPDATE item SET value = 1 FROM item AS other',
])('rejects %s', async sql => {
  const {connection} = await openDatabase();
  await expect(connection.execute(sql)).rejects.toThrow('SQLite on Android 7 does not support');
});

test.each([
  "SELECT 'true; RETURNING' AS text;",
  'SELECT id FROM item WHERE coalesce(value, 0) = 1 AND id IN (1, 2)',
  'UPDATE item SET value = (SELECT max(id) FROM item)',
  'ALTER TABLE item RENAME TO other',
  'CREATE TRIGGER clear AFTER INSERT ON item BEGIN DELETE FROM item; SELECT 1; END',
])('accepts %s', async sql => {
  const {connection} = await openDatabase();
  await expect(connection.execute(sql)).resolves.toBeDefined();
});

test('a full disk rejects writes and allows reads', async () => {
  const {connection, simulator} = await openDatabase();
  simulator.setStorageFull(true);
  await expect(connection.execute('INSERT INTO item (id) VALUES (1)')).rejects.toMatchObject({
    code: 'storageFull',
  });
  expect(await connection.execute('SELECT id FROM item')).toEqual([]);
});

test('a full disk fails a COMMIT and ends its transaction', async () => {
  const {connection, simulator} = await openDatabase();
  await connection.execute('BEGIN');
  await connection.execute('INSERT INTO item (id) VALUES (1)');
  simulator.setStorageFull(true);
  await expect(connection.execute('COMMIT')).rejects.toMatchObject({code: 'storageFull'});
  await expect(connection.execute('ROLLBACK')).rejects.toThrow('no transaction is active');
  expect(await connection.execute('SELECT id FROM item')).toEqual([]);
});

test('a restart keeps committed rows, loses an open transaction and closes the connection', async () => {
  const {connection, simulator, sqlite} = await openDatabase();
  await connection.execute('INSERT INTO item (id) VALUES (1)');
  await connection.execute('BEGIN');
  await connection.execute('INSERT INTO item (id) VALUES (2)');
  simulator.restartApp();
  const newConnection = await sqlite.openAppDatabase();
  expect(await newConnection.execute('SELECT id FROM item')).toEqual([{id: 1}]);
  await expect(connection.execute('COMMIT')).rejects.toThrow('closed');
});

test('reading the database file keeps the PRAGMAs of its connection', async () => {
  const {connection, fileSystem, sqlite} = await openDatabase();
  await connection.execute('PRAGMA foreign_keys = ON');
  const header = await fileSystem.readBase64(sqlite.appDatabasePath, {position: 0, length: 6});
  expect(atob(header)).toBe('SQLite');
  expect(await connection.execute('PRAGMA foreign_keys')).toEqual([{foreign_keys: 1}]);
});

test('a read-only database rejects writes', async () => {
  const {fileSystem, sqlite} = await openDatabase();
  const path = `${fileSystem.documentDirectory}/copy.db`;
  await fileSystem.copyFile(sqlite.appDatabasePath, path);
  const copy = await sqlite.openReadOnlyDatabase(path);
  expect(await copy.execute('SELECT id FROM item')).toEqual([]);
  await expect(copy.execute('DELETE FROM item')).rejects.toThrow('readonly');
});

test('a file that is not a database fails at the first query and stays unchanged', async () => {
  const {fileSystem, sqlite} = await openDatabase();
  const path = `${fileSystem.documentDirectory}/text.db`;
  await fileSystem.writeText(path, 'text'.repeat(100));
  const connection = await sqlite.openReadOnlyDatabase(path);
  await expect(connection.execute('SELECT 1 FROM sqlite_master')).rejects.toThrow('not a database');
  await connection.close();
  expect(await fileSystem.getFileSize(path)).toBe(400);
});

test.each([
  ['openWritableDatabase', '/app/documents/a.db', 'must be under'],
  ['openWritableDatabase', '/app/cache/missing/a.db', 'ENOENT'],
  ['openReadOnlyDatabase', '/app/cache/a.db', 'must be under'],
  ['openReadOnlyDatabase', '/app/documents/missing.db', 'ENOENT'],
])('%s rejects %s', async (method, path, expectedMessage) => {
  const {sqlite} = createHeadlessPlatform().platform;
  await expect(sqlite[method](path)).rejects.toThrow(expectedMessage);
});
