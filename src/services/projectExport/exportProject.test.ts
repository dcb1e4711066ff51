import {DOMParser} from '@xmldom/xmldom';
import {markRecordsExported} from '@/database/exportRepository';
import {listProjects, setProjectCamera} from '@/database/projectRepository';
import {writeRecords} from '@/database/recordRepository';
import {DEFAULT_EXPORT_OPTIONS} from '@/domain/defaultExportOptions';
import {generateFootprints} from '../../../dev/sampleData/generateFootprints';
import {generateRecords} from '../../../dev/sampleData/generateRecords';
import {
  createExportFixture,
  exportSamples,
} from '../../../tests/support/export/createExportFixture';
import {setRecordsDeleted} from '../records/setRecordsDeleted';
import {exportProject} from './exportProject';

test('the zip holds the files of the desktop tool, with the media directory even when empty', async () => {
  const {entryPaths, packageName} = await exportSamples([{}]);

  const expectedSuffixes = ['.csv', '.db3', '.gemprj', '.geojson', '_gemmedia/'];
  expect(entryPaths.sort()).toEqual(expectedSuffixes.map(suffix => packageName + suffix));
});

test('an export without photos has neither files nor MEDIA_DETAIL rows', async () => {
  const exported = await exportSamples([{photoCaptions: ['Front']}], {includesPhotos: false});

  expect(exported.photoPaths).toEqual([]);
  expect(exported.selectRows('SELECT * FROM MEDIA_DETAIL')).toEqual([]);
});

test('the day range includes the whole of its first and last local day', async () => {
  const {context, records, runExport} = await createExportFixture([{}, {}, {}, {}]);
  const times = ['03-01T23:59:59.999', '03-02T00:00', '03-03T23:59:59.999', '03-04T00:00'];
  await writeRecords(
    context.database,
    records.map((record, index) => ({...record, updatedAt: Date.parse(`2026-${times[index]}`)})),
  );

  const exported = await runExport({dayRange: {firstDay: '2026-03-02', lastDay: '2026-03-03'}});

  expect(exported.readCsv().map(row => row.number)).toEqual(['2', '3']);
});

test('a project of several batches has every record in every format', async () => {
  const {context, project, runExport} = await createExportFixture([]);
  await writeRecords(context.database, generateRecords(project, generateFootprints(1100)));

  const exported = await runExport();

  expect(exported.selectRows('SELECT OBJ_UID FROM GEM_OBJECT')).toHaveLength(1100);
  expect(exported.readCsv()).toHaveLength(1100);
  expect(JSON.parse(exported.readText('.geojson')).features).toHaveLength(1100);
});

test('the last position of the map is not exported', async () => {
  const {context, project, runExport} = await createExportFixture([{}]);
  await setProjectCamera(context.database, project.id, {
    center: {lat: 12.345678, lon: 3},
    zoom: 18,
  });

  expect((await runExport()).readText('.db3')).not.toContain('12.345678');
});

test.each([0.3, 0.5, 1])('cancelling at the fraction %d leaves no file', async cancelFraction => {
  const {simulator, runExport} = await createExportFixture([{photoCaptions: ['Front']}]);
  const controller = new AbortController();
  const onProgress = fraction => fraction >= cancelFraction && controller.abort();

  await expect(runExport({}, {signal: controller.signal, onProgress})).rejects.toMatchObject({
    code: 'cancelled',
  });

  expect(simulator.disk.listFilesRecursively('/app/cache')).toEqual([]);
});

describe('text with quotes, slashes, markup and emoji', () => {
  const TEXT = `Peña's "../a\\b"; <b>&amp; 100% 🏠`;

  async function exportText() {
    const names = {name: TEXT, surveyorLabel: TEXT};
    const {runExport} = await createExportFixture([{comment: TEXT}], {names});
    return runExport({includesOpenQuake: true});
  }

  test('gives a plain ASCII file name', async () => {
    expect((await exportText()).packageName).toMatch(/^lintel_pena-s-a-b[a-z0-9_-]+$/);
  });

  test('stays text in the database', async () => {
    expect((await exportText()).selectRows('SELECT COMMENTS, USER_MADE FROM GEM_OBJECT')).toEqual([
      {COMMENTS: TEXT, USER_MADE: TEXT},
    ]);
  });

  test('stays text in the CSV', async () => {
    expect((await exportText()).readCsv()).toMatchObject([{comment: TEXT, surveyor: TEXT}]);
  });

  test('stays text in the XML', async () => {
    const document = new DOMParser().parseFromString(
      (await exportText()).readText('exposure.xml'),
      'text/xml',
    );

    expect(document.getElementsByTagName('description')[0].textContent).toBe(TEXT);
  });
});

describe('the count of unexported records', () => {
  const getUnexportedCount = async ({database}) =>
    (await listProjects(database))[0].unexportedCount;

  test('keeps a record whose photos were left out', async () => {
    const {context, project} = await createExportFixture([{}, {photoCaptions: ['Front']}]);

    await markRecordsExported(context.database, project.id, {
      ...DEFAULT_EXPORT_OPTIONS,
      includesPhotos: false,
    });

    expect(await getUnexportedCount(context)).toBe(1);
  });

  test('keeps a record outside the day range', async () => {
    const {context, project} = await createExportFixture([{}]);
    const dayRange = {firstDay: null, lastDay: '2020-01-01'};

    await markRecordsExported(context.database, project.id, {...DEFAULT_EXPORT_OPTIONS, dayRange});

    expect(await getUnexportedCount(context)).toBe(1);
  });

  test('includes the deletion of an exported record', async () => {
    const {context, project, records} = await createExportFixture([{}]);
    await markRecordsExported(context.database, project.id, DEFAULT_EXPORT_OPTIONS);

    await setRecordsDeleted(context, {
      projectId: project.id,
      recordIds: [records[0].id],
      isDeleted: true,
    });

    expect(await getUnexportedCount(context)).toBe(1);
  });
});

test.each([
  ['keeps a recent archive, which another app may still be reading', 59, 1e9, true],
  ['removes an archive after an hour', 61, 1e9, false],
  ['removes a recent archive if storage is low', 1, 1e7, false],
])('a later export %s', async (_description, elapsedMinutes, freeBytes, isKept) => {
  const {context, simulator, project} = await createExportFixture([{}]);
  const {archivePath} = await exportProject(context, project.id, DEFAULT_EXPORT_OPTIONS);
  const clock = jest
    .spyOn(Date, 'now')
    .mockReturnValue(new Date().getTime() + elapsedMinutes * 60_000);
  simulator.setFreeSpace(freeBytes);

  await exportProject(context, project.id, DEFAULT_EXPORT_OPTIONS).finally(() =>
    clock.mockRestore(),
  );

  expect(await context.platform.fileSystem.pathExists(archivePath)).toBe(isKept);
});

test('a missing photo file is reported with its building', async () => {
  const {platform, simulator, runExport} = await createExportFixture([{}, {photoCaptions: ['']}]);
  const [photoPath] = simulator.disk.listFilesRecursively(platform.fileSystem.documentDirectory);
  simulator.disk.removePath(photoPath);

  await expect(runExport()).rejects.toMatchObject({
    code: 'photoMissing',
    parameters: {sequenceNumber: 2, surveyorLabel: 'Team A'},
  });
});
