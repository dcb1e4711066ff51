import {strToU8, unzipSync, zipSync} from 'fflate';
import {MAX_ARCHIVE_ENTRY_COUNT, STORAGE_RESERVE_BYTES} from '@/constants/limits';
import {createTestContext} from '../../../tests/support/createTestContext';
import {
  editArchivedDatabase,
  editDatabase,
  extractDatabase,
} from '../../../tests/support/import/editDatabase';
import {listFiles} from '../../../tests/support/import/readProjectState';
import {createSurvey, openBytes, restoreSurvey} from '../../../tests/support/import/testSurvey';
import {setDeclaredSize} from '../../../tests/support/layers/vectorFiles';
import {closeImportSource, openImportSource} from './importSource';

let team;
let archive;

const createDatabase = (sql: string) => editDatabase(new Uint8Array(), sql);
const addEntry = (path: string, bytes = strToU8('x')) =>
  zipSync({...unzipSync(archive), [path]: bytes});
const editManifest = (path: string, json: string) =>
  editArchivedDatabase(
    archive,
    `UPDATE LINTEL_EXPORT SET CONTENT = json_set(CONTENT, '${path}', json('${json}'))`,
  );

beforeAll(async () => {
  team = await createSurvey([{photoCaptions: ['Front']}]);
  archive = await team.exportArchive();
});

test.each([
  ['a text file', 'projectFileUnknown', () => strToU8('{"type":"FeatureCollection"}')],
  ['a zip without a database', 'projectFileUnknown', () => zipSync({'doc.kml': strToU8('<kml/>')})],
  [
    'another SQLite database',
    'projectFileUnknown',
    () => createDatabase('CREATE TABLE tiles (tile_data)'),
  ],
  [
    'a view in place of the buildings',
    'projectFileUnknown',
    () => createDatabase('CREATE VIEW GEM_OBJECT AS SELECT 1 AS OBJ_UID, 1 AS X, 1 AS Y'),
  ],
  ['an empty file', 'projectFileDamaged', () => new Uint8Array()],
  [
    'an entry that understates its size',
    'projectFileDamaged',
    () => setDeclaredSize(addEntry('gemmedia/x.jpg', new Uint8Array(2_000_000)), 100),
  ],
  ['a truncated zip', 'projectFileDamaged', () => archive.slice(0, archive.length / 2)],
  ['a truncated database', 'projectFileDamaged', () => extractDatabase(archive).slice(0, 50_000)],
  [
    'a manifest that is not JSON',
    'projectFileDamaged',
    () => editArchivedDatabase(archive, "UPDATE LINTEL_EXPORT SET CONTENT = '{'"),
  ],
  [
    'a layer id that is a path',
    'projectFileDamaged',
    () =>
      editManifest(
        '$.layers',
        '[{"id":"../x","kind":"raster","name":"x","bbox":[0,0,1,1],"skippedCount":0,"tileCount":1}]',
      ),
  ],
  [
    'a favourite with an unknown code',
    'projectFileDamaged',
    () =>
      editManifest(
        '$.favourites',
        `[{"id":"${team.projectId}","name":"x","attributes":{"plan_shape":{"code":"X"}},"createdAt":1,"usedAt":1}]`,
      ),
  ],
  [
    'a photo id that is a path',
    'projectFileDamaged',
    () => editArchivedDatabase(archive, "UPDATE LINTEL_PHOTO SET MEDIA_UID = '../x'"),
  ],
  [
    'a newer format',
    'projectFormatTooNew',
    () =>
      editArchivedDatabase(archive, "UPDATE LINTEL_EXPORT SET FORMAT_VERSION = 2, CONTENT = '?'"),
  ],
  [
    'the earliest 2012 schema',
    'projectSchemaObsolete',
    () => createDatabase('CREATE TABLE GEM_OBJECT (OBJ_UID, X, Y, STEEL_CON_L)'),
  ],
  [
    'a zipped .gemdb with 58 columns',
    'projectSchemaObsolete',
    async () =>
      zipSync({
        'old.gemdb': await createDatabase(
          `CREATE TABLE GEM_OBJECT (OBJ_UID, X, Y, ${Array.from({length: 55}, (_, index) => `C${index}`)})`,
        ),
      }),
  ],
  [
    'an entry in the parent directory',
    'projectArchiveUnsafe',
    () => addEntry('gemmedia/../../x.jpg'),
  ],
  [
    'an entry with backslashes to the parent directory',
    'projectArchiveUnsafe',
    () => addEntry('..\\x.jpg'),
  ],
  ['an entry with an absolute path', 'projectArchiveUnsafe', () => addEntry('/gemmedia/x.jpg')],
  ['two databases', 'projectArchiveAmbiguous', () => addEntry('other.db3')],
])(
  '%s is refused with %s and leaves no file or connection',
  async (_description, code, buildBytes) => {
    const device = await createTestContext();

    await expect(openBytes(device, await buildBytes())).rejects.toMatchObject({code});

    expect(listFiles(device)).toEqual([]);
    expect(device.simulator.listOpenDatabases()).toHaveLength(1);
  },
);

test('a small zip that expands beyond the free storage is refused before extraction', async () => {
  const device = await createTestContext();
  device.simulator.setFreeSpace(STORAGE_RESERVE_BYTES + 2_000_000);
  const extractArchive = jest.spyOn(device.platform.zipArchive, 'extractArchive');

  await expect(
    openBytes(device, addEntry('gemmedia/x.jpg', new Uint8Array(3_000_000))),
  ).rejects.toMatchObject({code: 'layerExceedsStorage'});

  expect(extractArchive).not.toHaveBeenCalled();
});

test('a zip with too many entries is refused with the limit and the count', async () => {
  const device = await createTestContext();
  const actual = MAX_ARCHIVE_ENTRY_COUNT + 1;
  jest
    .spyOn(device.platform.zipArchive, 'listEntries')
    .mockResolvedValue(Array(actual).fill({path: 'x', isDirectory: false, byteLength: 0}));

  await expect(openBytes(device, archive)).rejects.toMatchObject({
    code: 'projectTooManyEntries',
    parameters: {actual, limit: MAX_ARCHIVE_ENTRY_COUNT},
  });
});

test('an export that macOS zipped again inside a directory is restored whole', async () => {
  const entries = Object.entries(unzipSync(archive)).flatMap(([path, bytes]) => [
    [`Survey copy/${path}`, bytes],
    [`__MACOSX/Survey copy/._${path}`, new Uint8Array()],
  ]);

  const lead = await restoreSurvey(zipSync(Object.fromEntries(entries)));

  expect(await lead.readState()).toEqual(await team.readState());
});

test('closing a source removes its files', async () => {
  const device = await createTestContext();

  await closeImportSource(device.context, await openBytes(device, archive));

  expect(listFiles(device)).toEqual([]);
});

test('cancelling while the records are read leaves no file', async () => {
  const device = await createTestContext();
  const controller = new AbortController();
  const operation = {
    signal: controller.signal,
    onProgress: fraction => fraction > 0.5 && controller.abort(),
  };

  await expect(openBytes(device, archive, operation)).rejects.toMatchObject({code: 'cancelled'});

  expect(listFiles(device)).toEqual([]);
});

test('a document that cannot be copied is reported as unavailable', async () => {
  const {context} = await createTestContext();
  const document = {
    name: 'ward.zip',
    byteLength: 10,
    copyTo: () => Promise.reject(new Error('provider is offline')),
  };

  await expect(openImportSource(context, document)).rejects.toMatchObject({
    code: 'fileUnavailable',
  });
});
