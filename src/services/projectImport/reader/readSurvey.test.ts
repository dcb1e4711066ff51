import {strToU8, zipSync} from 'fflate';
import {listFavourites} from '@/database/favouriteRepository';
import {generateJpeg} from '../../../../dev/standIns/images/generateJpeg';
import {openExport} from '../../../../tests/support/export/openExport';
import {editDatabase} from '../../../../tests/support/import/editDatabase';
import {
  buildAndroidArchive,
  buildDesktopArchive,
  buildUid,
  createEmptyGemDatabase,
  fillGemDatabase,
  listNotices,
  PROJECT_UID,
} from '../../../../tests/support/import/gemDatabases';
import {listFiles, readDeviceState} from '../../../../tests/support/import/readProjectState';
import {restoreSurvey} from '../../../../tests/support/import/testSurvey';
import {UUID_PATTERN} from './schemas';

let emptyDatabase;

const restoreRows = async rowsByTable =>
  restoreSurvey(await fillGemDatabase(emptyDatabase, rowsByTable));

beforeAll(async () => {
  emptyDatabase = await createEmptyGemDatabase();
});

describe("an archive of GEM's Android app", () => {
  let archive;
  let survey;

  beforeAll(async () => {
    archive = await buildAndroidArchive(emptyDatabase);
    survey = await restoreSurvey(archive);
  });

  test('gives numbered records with their ids, surveyor and years', async () => {
    expect(await survey.listRecords()).toMatchObject([
      {
        id: buildUid(1),
        sequenceNumber: 1,
        surveyorLabel: 'Ana',
        lon: -78.5,
        lat: -0.2,
        createdAt: Date.parse('2016-05-04T10:00'),
        taxonomyString: 'CR/LFINF/H:3/YAPP:1985',
        exposure: {dayOccupants: 4},
        damage: {damageLevel: 'complete', injured: 2, missing: null},
      },
      {id: buildUid(2), sequenceNumber: 2, taxonomyString: 'YBET:1970,1990'},
    ]);
    expect(await survey.getProject()).toMatchObject({
      gemProjectId: PROJECT_UID,
      unexportedCount: 2,
    });
  });

  test('gives a resized photo without the placeholder caption', async () => {
    expect(await survey.getPhotos(buildUid(1))).toMatchObject([
      {caption: '', width: 2560, height: 1920},
    ]);
  });

  test('gives a favourite with the attributes of the building that it references', async () => {
    const [{attributes}] = await survey.listRecords();
    expect(await listFavourites(survey.context.database)).toMatchObject([
      {name: 'Frame', attributes},
    ]);
  });

  test('reports each value without an equivalent', () => {
    expect(listNotices(survey)).toEqual([
      'adjusted DIRECT_1 12.5',
      'copiedFromInjured MISSING 2',
      'retained DAMAGE DG4',
      'retained PLAN_SHAPE PLFA',
    ]);
  });

  test('exports its retained values again', async () => {
    const {selectRows} = await openExport(await survey.exportArchive());
    expect(
      selectRows(
        'SELECT DIRECT_1, PLAN_SHAPE, DAMAGE FROM GEM_OBJECT JOIN CONSEQUENCES ON GEMOBJ_UID = OBJ_UID ORDER BY OBJ_UID',
      ),
    ).toEqual([
      {DIRECT_1: 13, PLAN_SHAPE: null, DAMAGE: 'DG4'},
      {DIRECT_1: null, PLAN_SHAPE: 'PLFA', DAMAGE: null},
    ]);
  });

  test('changes nothing when it is imported again', async () => {
    const expectedState = await readDeviceState(survey);
    expect((await survey.mergeArchive(archive)).counts).toMatchObject({unchanged: 2});
    expect(await readDeviceState(survey)).toEqual(expectedState);
  });
});

test("an archive of GEM's desktop tool describes both directions and has its images", async () => {
  const survey = await restoreSurvey(await buildDesktopArchive(emptyDatabase));

  expect(await survey.listRecords()).toMatchObject([
    {
      taxonomyString: 'MUR+ADO/LWAL/HBET:1,2/YPRE:1940',
      status: 'complete',
      updatedAt: Date.parse('2016-06-01T09:30:00.123'),
    },
  ]);
  expect(await survey.getPhotos(buildUid(1))).toMatchObject([{caption: 'Front'}, {width: 800}]);
  expect(await listFavourites(survey.context.database)).toMatchObject([{name: 'Adobe house'}]);
  expect(listNotices(survey)).toEqual(['adjusted MEDIA_TYPE SKETCH']);
});

test('exposure values are parsed from text, and invalid or ambiguous ones are reported', async () => {
  const survey = await restoreRows({
    GEM_OBJECT: [{}],
    GED: [
      {DAY_OCC: -1, PLAN_AREA: '85,5', REPLC_COST: '1,500', CURRENCY: 'VES', COMMENTS: 'Estimate'},
    ],
  });

  expect(await survey.listRecords()).toMatchObject([
    {
      exposure: {
        dayOccupants: null,
        planAreaM2: 85.5,
        isPlanAreaTyped: true,
        replacementCost: null,
        currency: 'VES',
      },
    },
  ]);
  expect(listNotices(survey)).toEqual([
    'dropped DAY_OCC -1',
    'dropped REPLC_COST 1,500',
    'retained COMMENTS Estimate',
  ]);
});

test('outside an Android file, as many missing as injured people are kept', async () => {
  const survey = await restoreRows({GEM_OBJECT: [{}], CONSEQUENCES: [{INJURED: 2, MISSING: 2}]});

  expect(await survey.listRecords()).toMatchObject([{damage: {injured: 2, missing: 2}}]);
});

test('an overlong comment is shortened and reported', async () => {
  const survey = await restoreRows({GEM_OBJECT: [{COMMENTS: 'x'.repeat(2500)}]});

  expect((await survey.listRecords())[0].comment).toHaveLength(2000);
  expect(survey.source.notices).toMatchObject([
    {reason: 'adjusted', column: 'COMMENTS', record: {sequenceNumber: 1}},
  ]);
});

test('buildings without a valid location, orphan rows and repeated rows are reported', async () => {
  const survey = await restoreRows({
    SETTINGS: [{KEY: 'FAV_Lost', VALUE: 'absent'}],
    GEM_OBJECT: [{}, {X: 780_000, Y: 9_975_000}, {X: null}],
    GED: [{DAY_OCC: 1}, {DAY_OCC: 2, DATE_CHNG: '2017-01-01 00:00:00'}, {GEMOBJ_UID: 'absent'}],
  });

  expect(await survey.listRecords()).toMatchObject([
    {exposure: {dayOccupants: 2}, updatedAt: Date.parse('2017-01-01T00:00')},
  ]);
  expect(listNotices(survey)).toEqual([
    `recordSkipped OBJ_UID ${buildUid(2)}`,
    `recordSkipped OBJ_UID ${buildUid(3)}`,
    `unusedRow GED ${buildUid(101)}`,
    'unusedRow GED absent',
    'unusedRow SETTINGS Lost',
  ]);
});

test('the projects of one file are combined, and each surveyor has their own numbers', async () => {
  const survey = await restoreRows({
    GEM_PROJECT: [
      {PROJ_UID: PROJECT_UID, PROJ_NAME: 'North', PROJ_SUMRY: 'Pilot'},
      {PROJ_UID: buildUid(901), PROJ_NAME: 'South'},
    ],
    GEM_OBJECT: [{}, {PROJ_UID: buildUid(901), USER_MADE: 'Luis'}],
  });

  expect(await survey.listRecords()).toMatchObject([
    {surveyorLabel: 'Ana', sequenceNumber: 1},
    {surveyorLabel: 'Luis', sequenceNumber: 1},
  ]);
  expect(listNotices(survey)).toEqual([
    'dropped PROJ_SUMRY Pilot',
    'projectCombined PROJ_NAME South',
  ]);
});

test('a database with only ids and locations is imported under its file name', async () => {
  const survey = await restoreSurvey(
    await editDatabase(
      new Uint8Array(),
      "CREATE TABLE GEM_OBJECT (OBJ_UID, X, Y); INSERT INTO GEM_OBJECT VALUES (7, '1.0E-4', '2')",
    ),
  );

  expect(survey.source.name).toBe('survey');
  expect(await survey.listRecords()).toMatchObject([{lon: 0.0001, lat: 2, surveyorLabel: 'GEM'}]);
});

test('other ids become lowercase UUIDs that are the same on every device', async () => {
  const rowsByTable = {
    GEM_OBJECT: [{OBJ_UID: `{${buildUid(1).toUpperCase()}}`}, {OBJ_UID: '../17'}],
  };

  const records = await (await restoreRows(rowsByTable)).listRecords();
  const otherRecords = await (await restoreRows(rowsByTable)).listRecords();

  expect(records.map(record => record.id)).toEqual([
    buildUid(1),
    expect.stringMatching(UUID_PATTERN),
  ]);
  expect(otherRecords[1].id).toBe(records[1].id);
});

test('media that cannot be stored is reported, and no name from the file becomes a path', async () => {
  const database = await fillGemDatabase(emptyDatabase, {
    GEM_OBJECT: [{}],
    MEDIA_DETAIL: [
      {MEDIA_UID: '../../x', FILENAME: 'C:\\photos\\a.jpg'},
      {FILENAME: 'b.jpg'},
      {MEDIA_TYPE: 'AUDIO', FILENAME: 'c.wav'},
      {FILENAME: '../survey.db3', MEDIA_NUMB: 12},
    ],
  });

  const survey = await restoreSurvey(
    zipSync({
      'survey.db3': database,
      'gemmedia/a.jpg': generateJpeg({width: 8, height: 8}),
      'gemmedia/b.jpg': strToU8('not an image'),
    }),
  );

  expect(listFiles(survey)).toEqual([
    expect.stringMatching(/\/photos\/[\da-f-]{36}\/[\da-f-]{36}\.jpg$/),
  ]);
  expect(listNotices(survey)).toEqual([
    'dropped MEDIA_NUMB 12',
    'mediaUnreadable FILENAME b.jpg',
    'mediaUnreadable FILENAME c.wav',
    'mediaMissing FILENAME ../survey.db3',
  ]);
});
