import {screen} from '@testing-library/react-native';
import {flushPendingWork} from '../support/advanceTime';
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

const HOUSES = [0, 1, 2].map(getHouseCenter);

/** Building 1 is saved. Building 2 is open on the second house, with an unsaved material. */
async function startSecondBuilding() {
  const app = await openMap({houseCount: 3, buildings: [HOUSES[0]]}, {isTablet: true});
  await mapPage.surveyFootprint(HOUSES[1]);
  await editorPage.chooseEssential('Wood');
  return app;
}

test('a tap on a footprint beside the editor starts the next building', async () => {
  const app = await startSecondBuilding();

  await testMap.pressCoordinate(HOUSES[2]);
  await editorPage.pressButton('Save');
  await editorPage.chooseEssential('Steel');
  await editorPage.save();

  expect((await app.listRecords()).slice(1)).toMatchObject([
    {...matchCoordinate(HOUSES[1]), taxonomyString: 'W'},
    {...matchCoordinate(HOUSES[2]), taxonomyString: 'S', locationSource: 'footprint'},
  ]);
  expect(testMap.getCamera().center).toMatchObject(matchCoordinate(HOUSES[2]));
});

test('the crosshair beside the editor starts the next building', async () => {
  const app = await startSecondBuilding();

  await mapPage.addBuilding(ORIGIN);
  await editorPage.pressButton('Save');
  await editorPage.save();

  expect((await app.listRecords())[2]).toMatchObject({
    ...ORIGIN,
    locationSource: 'crosshair',
    deviceAccuracyM: 5,
  });
});

test('the open building cannot be started a second time', async () => {
  await startSecondBuilding();
  const corner = offsetCoordinate(HOUSES[1], {eastM: 1.5, northM: 1.5});

  await testMap.panTo(corner);
  await testMap.pressCoordinate(corner);

  expect(editorPage.getTaxonomyString()).toBe('W');
  expect(screen.queryByRole('button', {name: 'Add building here'})).toBeNull();
});

test('a row of the records list returns to the open editor and asks about its changes', async () => {
  const app = await startSecondBuilding();
  await mapPage.openTool('Records');

  await recordsPage.openRecord(1);
  await editorPage.pressButton('Save');

  expect(editorPage.getTitle()).toBe('Building 1');
  expect((await app.listRecords())[1].taxonomyString).toBe('W');
});

test('the map keeps its GPS fix after the editor closes', async () => {
  await startSecondBuilding();

  await editorPage.save();
  await flushPendingWork();

  expect(screen.getByText('GPS ±5 m')).toBeOnTheScreen();
});
