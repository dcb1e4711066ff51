import {Database} from '../Database';
import {FAULT_KINDS} from '../../../dev/standIns/core/NativeBridge';
import {createHeadlessPlatform} from '../../../dev/standIns/createHeadlessPlatform';
import {migrateDatabase, MIGRATIONS} from './migrateDatabase';

const NEXT_MIGRATIONS = [
  ...MIGRATIONS,
  ['CREATE TABLE first_added (id)', 'CREATE TABLE second_added (id)'],
];

async function openDatabaseAt(migrations: string[][]) {
  const {platform, simulator} = createHeadlessPlatform();
  const reopenDatabase = async () => new Database(await platform.sqlite.openAppDatabase());
  const database = await reopenDatabase();
  await migrateDatabase(database, migrations);
  return {database, simulator, reopenDatabase};
}

async function readSchema(database: Database) {
  return {
    version: await database.execute('PRAGMA user_version'),
    objects: await database.execute('SELECT sql FROM sqlite_master ORDER BY name'),
    integrity: await database.execute('PRAGMA integrity_check'),
  };
}

const readSchemaAt = async migrations => readSchema((await openDatabaseAt(migrations)).database);

test('an upgrade gives the same schema as a new installation', async () => {
  const {database} = await openDatabaseAt(MIGRATIONS);

  await migrateDatabase(database, NEXT_MIGRATIONS);

  expect(await readSchema(database)).toEqual(await readSchemaAt(NEXT_MIGRATIONS));
});

test('a database from a newer version is refused', async () => {
  const {database} = await openDatabaseAt(NEXT_MIGRATIONS);

  await expect(migrateDatabase(database, MIGRATIONS)).rejects.toMatchObject({
    code: 'databaseTooNew',
  });
});

test.each(
  FAULT_KINDS.flatMap(kind => [
    [kind, 'the first launch', []],
    [kind, 'an upgrade', MIGRATIONS],
  ]),
)(
  '%s at each storage call of %s leaves the old or the new schema',
  async (kind, _description, oldMigrations) => {
    const expectedSchemas = [
      await readSchemaAt(oldMigrations),
      await readSchemaAt(NEXT_MIGRATIONS),
    ];

    for (let callIndex = 0, hasFailed = true; hasFailed; callIndex += 1) {
      const {database, simulator, reopenDatabase} = await openDatabaseAt(oldMigrations);
      simulator.scheduleFault(kind, callIndex);
      const [result] = await Promise.allSettled([migrateDatabase(database, NEXT_MIGRATIONS)]);
      hasFailed = result.status === 'rejected';
      simulator.setStorageFull(false);
      simulator.restartApp();

      expect(expectedSchemas).toContainEqual(await readSchema(await reopenDatabase()));
    }
  },
);
