import {screen, waitFor} from '@testing-library/react-native';
import {writeRecords} from '@/database/recordRepository';
import {buildAttributes} from '../support/buildAttributes';
import {createPackagedSurvey} from '../support/import/createPackagedSurvey';
import {buildAndroidArchive, createEmptyGemDatabase} from '../support/import/gemDatabases';
import {listTemporaryFiles} from '../support/import/readProjectState';
import {bindSurvey, createSurvey, importBytes} from '../support/import/testSurvey';
import {getHouseCenter} from '../support/map/mapFixtures';
import {testMap} from '../support/map/testMap';
import {importPage} from '../support/pages/importPage';
import {projectsPage} from '../support/pages/projectsPage';
import {renderApp} from '../support/renderApp';

let firstArchive;
let secondArchive;
let unrelatedArchive;

beforeAll(async () => {
  const team = await createSurvey([
    {attributes: buildAttributes({material_type: 'CR'})},
    {comment: 'Shop'},
    {comment: 'Shed'},
    {photoCaptions: ['Blurred']},
    {},
  ]);
  const [first, second, third, fourth] = team.recordIds;
  firstArchive = await team.exportArchive();
  await team.editRecord(first, {attributes: buildAttributes({material_type: 'W'})});
  await team.editRecord(second, {comment: 'Bakery'});
  await team.deleteRecord(third);
  await team.editRecord(fourth, {photos: []});
  await team.addRecord();
  secondArchive = await team.exportArchive();
  unrelatedArchive = await (await createSurvey([{}])).exportArchive();
});

async function reviewOnEmptyDevice(bytes, options = {}) {
  const app = await renderApp(options);
  await projectsPage.openImport();
  await importPage.chooseFile(app.simulator, bytes);
  return app;
}

/** Opens the team's second export on a device that holds the first as "Restored". */
async function reviewSecondExport(options = {}) {
  const app = await reviewOnEmptyDevice(secondArchive, {
    ...options,
    seed: (context, simulator) => importBytes({context, simulator}, firstArchive),
  });
  await importPage.findTarget('Restored');
  return bindSurvey(app, app.seedResult.projectId);
}

async function mergeAndListRecords(survey) {
  await importPage.merge();
  await importPage.findResult('Restored');
  return survey.listRecords();
}

test("a package is restored under this device's surveyor label and opens on its data", async () => {
  const lead = await createPackagedSurvey();
  await lead.addRecord({coordinate: {lat: -0.2, lon: -78.5}});
  await reviewOnEmptyDevice(await lead.exportArchive({includesSetup: true}));
  expect(await screen.findByText('3 layers · 1 favourite')).toBeOnTheScreen();

  await importPage.restoreAs('North', 'Team B');
  await importPage.openProject();

  await waitFor(() =>
    expect(testMap.getCamera().center).toEqual({
      lat: expect.closeTo(-0.2),
      lon: expect.closeTo(-78.5),
    }),
  );
  await importPage.goBack();
  expect(await projectsPage.findCard('North')).toHaveTextContent(/Team B/);
});

test("a new project is offered the file's name but not its surveyor label", async () => {
  await reviewOnEmptyDevice(firstArchive);

  await importPage.openNamingSheet();

  expect(projectsPage.getNameField()).toHaveDisplayValue('Ward 4');
  expect(projectsPage.getSurveyorField()).toHaveDisplayValue('');
});

test('the review suggests the same survey, and shows counts and both sides in words', async () => {
  await reviewSecondExport();

  for (const label of [
    'New: 1',
    'Updated: 3',
    'Unchanged: 1',
    'Older: 0',
    'Material type. This device: Concrete, reinforced. File: Wood.',
    'Comments. This device: Shop. File: Bakery.',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a further file from a separate project carries a warning', async () => {
  const {simulator} = await reviewOnEmptyDevice(firstArchive);
  await importPage.restoreAs('North', 'Lead');

  await importPage.chooseAnotherFile(simulator, unrelatedArchive);

  expect(await screen.findByText(/comes from a separate project.*“North”/)).toBeOnTheScreen();
});

test('the review is in Spanish on a Spanish device', async () => {
  await reviewSecondExport({language: 'es'});

  expect(screen.getByLabelText(/Este dispositivo: Concreto.*Archivo: Madera/)).toBeOnTheScreen();
});

test('the lead overrides one difference and one deletion, and the rest take their defaults', async () => {
  const survey = await reviewSecondExport();

  await importPage.chooseForItem('Building 2 · Team A', 'Keep this device’s');
  await importPage.openTab('Deletions (2)');
  await importPage.chooseForItem('Photo of Building 4 · Team A', 'Keep');
  const records = await mergeAndListRecords(survey);

  expect(records.map(record => record.sequenceNumber)).toEqual([1, 2, 4, 5, 6]);
  expect(records.slice(0, 2)).toMatchObject([{taxonomyString: 'W'}, {comment: 'Shop'}]);
  expect(await survey.getPhotos(records[2].id)).toHaveLength(1);
});

test.each([
  ['Keep and continue', ['Rebuilt']],
  ['Delete and continue', []],
])(
  'a deletion of a building that was edited later needs the answer "%s"',
  async (answer, expectedComments) => {
    const app = await reviewOnEmptyDevice(secondArchive, {
      async seed(context, simulator) {
        const {projectId} = await importBytes({context, simulator}, firstArchive);
        const survey = bindSurvey({context, simulator}, projectId);
        const shed = (await survey.listRecords())[2];
        await writeRecords(context.database, [
          {...shed, comment: 'Rebuilt', updatedAt: Date.UTC(2100, 0)},
        ]);
        return projectId;
      },
    });
    await importPage.merge();
    await screen.findByText('1 building was edited after it was deleted');

    await importPage.answerDialog(answer);

    await importPage.findResult('Restored');
    const records = await bindSurvey(app, app.seedResult).listRecords();
    expect(
      records.filter(record => record.sequenceNumber === 3).map(record => record.comment),
    ).toEqual(expectedComments);
  },
);

test('"Set all" applies to every item of the open tab only', async () => {
  const survey = await reviewSecondExport();

  await importPage.setAll('Keep every version on this device');
  const records = await mergeAndListRecords(survey);

  expect(records.slice(0, 3)).toMatchObject([
    {taxonomyString: 'CR'},
    {comment: 'Shop'},
    {sequenceNumber: 4},
  ]);
});

test('choosing a new project instead recounts every record as new', async () => {
  await reviewSecondExport();

  await importPage.changeTarget('Restored', 'New project');

  expect(await screen.findByLabelText('New: 5')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('"Merge into this project" and "Import another" add files of other surveys to one project', async () => {
  const archives = [
    await (await createSurvey([{}])).exportArchive(),
    await (await createSurvey([{coordinate: getHouseCenter(0)}])).exportArchive(),
  ];
  const app = await renderApp({
    seed: (context, simulator) => importBytes({context, simulator}, firstArchive),
  });

  await importPage.openForProject('Restored');
  await importPage.chooseFile(app.simulator, archives[0]);
  await importPage.merge();
  await importPage.chooseAnotherFile(app.simulator, archives[1]);
  await importPage.merge();

  expect(await screen.findByText('The project now has 7 buildings.')).toBeOnTheScreen();
  await importPage.goBack();
  expect(await projectsPage.findCard('Restored')).toHaveTextContent(/2 not exported/);
  expect(listTemporaryFiles(app)).toEqual([]);
});

test('leaving the review asks about the choices, then changes nothing and removes its files', async () => {
  const survey = await reviewSecondExport();
  const expectedState = await survey.readState();
  await importPage.chooseForItem('Building 2 · Team A', 'Keep this device’s');

  await importPage.goBack();
  await importPage.answerDialog('Leave');

  await projectsPage.findCard('Restored');
  expect(listTemporaryFiles(survey)).toEqual([]);
  expect(await survey.readState()).toEqual(expectedState);
});

test('Cancel stops a merge and returns to the review', async () => {
  const survey = await reviewSecondExport();
  const expectedState = await survey.readState();
  let resumeStorage;
  const pause = new Promise(resolve => (resumeStorage = resolve));
  survey.simulator.bridge.onCallEnd = () => pause;

  await importPage.merge();
  await importPage.answerDialog('Cancel');
  resumeStorage();

  expect(await importPage.findTarget('Restored')).toBeOnTheScreen();
  expect(await survey.readState()).toEqual(expectedState);
});

test('a merge that fills the storage says so, and succeeds once there is space', async () => {
  const survey = await reviewSecondExport();

  survey.simulator.setStorageFull(true);
  await importPage.merge();
  expect(await screen.findByText('Not enough storage space')).toBeOnTheScreen();
  await importPage.answerDialog('OK');
  survey.simulator.setStorageFull(false);

  expect((await mergeAndListRecords(survey))[1]).toMatchObject({comment: 'Bakery'});
});

test("the values of GEM's Android app that have no equivalent are listed", async () => {
  await reviewOnEmptyDevice(await buildAndroidArchive(await createEmptyGemDatabase()));

  expect(await screen.findByRole('tab', {name: 'No equivalent (4)'})).toBeSelected();
  expect(screen.getByText('PLAN_SHAPE: PLFA')).toBeOnTheScreen();
});

test('a file that is not a survey is refused with the files that are accepted', async () => {
  await reviewOnEmptyDevice('{"type":"FeatureCollection","features":[]}');

  expect(await screen.findByText(/^This file is not a survey\. Choose a zip/)).toBeOnTheScreen();
});
