import {screen, within} from '@testing-library/react-native';
import {Image} from 'react-native';
import {seedProject} from '../support/export/createExportFixture';
import {
  getHouseCenter,
  matchCoordinate,
  offsetCoordinate,
  ORIGIN,
} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {testMap} from '../support/map/testMap';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {recordsPage} from '../support/pages/recordsPage';
import {renderRecords} from '../support/records/renderRecords';
import {CONCRETE_FIELDS} from '../support/records/seedRecords';
import {renderApp} from '../support/renderApp';
import {user} from '../support/user';

const DISTANT_COORDINATE = offsetCoordinate(ORIGIN, {northM: 900});
const SAMPLES = [
  {fields: {material_type: 'W'}, damage: {damageLevel: 'moderate'}},
  {comment: 'Balcón agrietado'},
  {fields: CONCRETE_FIELDS},
];

test('an empty project says so and leads back to the map', async () => {
  await renderRecords([]);
  expect(screen.getByText('No buildings surveyed yet.')).toBeOnTheScreen();

  await mapPage.pressButton('Go to the map');

  expect(mapPage.isVisible()).toBe(true);
});

test('rows show the taxonomy string, status and damage, newest first', async () => {
  await renderRecords(SAMPLES);

  expect(recordsPage.listNumbers()).toEqual([3, 2, 1]);
  expect(screen.getByText('3 buildings')).toBeOnTheScreen();
  expect(recordsPage.getRow(3)).toHaveTextContent(/CR\/LFINF\/H:3\/RES.*Complete/);
  expect(recordsPage.getRow(1)).toHaveTextContent(/Draft.*Damage: Moderate/);
});

test('the thumbnail is the first photo, decoded at a small size', async () => {
  const {seedResult} = await renderApp({
    seed: (context, simulator) =>
      seedProject({context, simulator}, [{photoCaptions: ['Front', 'Side']}]),
  });
  await mapPage.openProject('Ward 4');
  await mapPage.openTool('Records');

  expect(within(recordsPage.getRow(1)).UNSAFE_getByType(Image).props).toMatchObject({
    source: {uri: expect.stringContaining(seedResult.records[0].photos[0].filePath)},
    resizeMethod: 'resize',
  });
});

test('a search narrows the list and its count', async () => {
  await renderRecords(SAMPLES);

  await recordsPage.search('BALCON');

  expect(recordsPage.listNumbers()).toEqual([2]);
  expect(screen.getByText('1 of 3 buildings')).toBeOnTheScreen();
});

test('without matches, one tap clears the search and the filters', async () => {
  await renderRecords(SAMPLES);
  await recordsPage.toggleFilter('Damaged');
  await recordsPage.search('concrete');
  expect(screen.getByText('No buildings match')).toBeOnTheScreen();

  await recordsPage.showAll();

  expect(recordsPage.listNumbers()).toEqual([3, 2, 1]);
});

test('the incomplete and damaged filters combine', async () => {
  await renderRecords(SAMPLES);

  await recordsPage.toggleFilter('Incomplete');
  expect(recordsPage.listNumbers()).toEqual([2, 1]);

  await recordsPage.toggleFilter('Damaged');
  expect(recordsPage.listNumbers()).toEqual([1]);
});

test('the sort menu changes the order', async () => {
  await renderRecords(SAMPLES);

  await recordsPage.sortBy('Taxonomy, A to Z');

  expect(recordsPage.listNumbers()).toEqual([2, 3, 1]);
});

test('after an edit the list shows the change and keeps its loaded pages', async () => {
  await renderRecords(Array(100).fill({}));
  await recordsPage.scrollToEnd();
  const row = recordsPage.getRow(99);

  await recordsPage.openRecord(99);
  await editorPage.fillEssentials();
  await editorPage.save();

  expect(row).toBeOnTheScreen();
  expect(row).toHaveTextContent(/CR\/LFINF\/H:3\/RES.*Complete/);
  expect(recordsPage.getLoadedCount()).toBe(80);
});

test('a deleted record leaves the list, and Undo restores it', async () => {
  await renderRecords(SAMPLES);

  await recordsPage.openRecord(2);
  await editorPage.deleteRecord();
  expect(recordsPage.listNumbers()).toEqual([3, 1]);

  await mapPage.pressButton('Undo');
  expect(recordsPage.listNumbers()).toEqual([3, 2, 1]);
});

test('a covered list refetches only when it is in front again', async () => {
  const {context} = await renderRecords(SAMPLES);
  await recordsPage.openRecord(2);
  await editorPage.deleteRecord();
  await recordsPage.openRecord(1);
  const execute = jest.spyOn(Object.getPrototypeOf(context.database), 'execute');
  const countListStatements = () =>
    execute.mock.calls.filter(([sql]) => sql.includes('sortValue')).length;

  await mapPage.pressButton('Undo');
  const coveredStatementCount = countListStatements();
  await editorPage.goBack();

  expect([coveredStatementCount, countListStatements()]).toEqual([0, 1]);
  expect(recordsPage.listNumbers()).toEqual([3, 2, 1]);
  execute.mockRestore();
});

test('a figure of the map opens its records under a removable filter', async () => {
  await openMap({houseCount: 2, buildings: [getHouseCenter(0), ORIGIN]});

  await mapPage.pressFigure('Surveyed');
  expect(recordsPage.listNumbers()).toEqual([1]);

  await recordsPage.removeFilter('On a footprint');
  expect(recordsPage.listNumbers()).toEqual([2, 1]);
});

test('"Show on map" returns to the open map, centred on the building', async () => {
  await renderRecords([{}, DISTANT_COORDINATE]);

  await recordsPage.showOnMap(2);
  expect(mapPage.isVisible()).toBe(true);
  expect(testMap.getCamera().center).toEqual(matchCoordinate(DISTANT_COORDINATE));

  await user.pressBack();
  expect(screen.getByRole('button', {name: 'New project'})).toBeOnTheScreen();
});

test('in Spanish, an English label still finds its records', async () => {
  await renderRecords(SAMPLES, {language: 'es'});

  await recordsPage.search('wood');

  expect(recordsPage.getRow(1)).toHaveTextContent(/Edificio 1.*Borrador.*Daño: Moderado/);
  expect(screen.getByText('1 de 3 edificios')).toBeOnTheScreen();
});

describe('on a tablet', () => {
  test('"Show on map" centres the pane beside the list, also after a pan', async () => {
    await renderRecords([{}, DISTANT_COORDINATE], {isTablet: true});

    await recordsPage.showOnMap(2);
    await testMap.panTo(ORIGIN);
    await recordsPage.showOnMap(2);

    expect(recordsPage.getRow(2)).toBeSelected();
    expect(testMap.getCamera().center).toEqual(matchCoordinate(DISTANT_COORDINATE));
  });

  test('a point in the pane opens its record', async () => {
    await renderRecords(SAMPLES, {isTablet: true});

    await mapPage.openRecord(2);

    expect(editorPage.getTitle()).toBe('Building 2');
  });

  test('a search does not render the pane', async () => {
    await renderRecords(SAMPLES, {isTablet: true});
    const renderCount = testMap.getRenderCount();

    await recordsPage.search('wood');

    expect(testMap.getRenderCount()).toBe(renderCount);
  });
});
