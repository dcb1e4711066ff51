import {getHouseCenter, offsetCoordinate, ORIGIN} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {user} from '../support/user';

// Positioning the crosshair counts as one tap.
const NEXT_BUILDING = offsetCoordinate(ORIGIN, {eastM: 15});

test('a new complete building with occupancy takes at most 7 taps', async () => {
  const app = await openMap();

  await mapPage.addBuilding(NEXT_BUILDING);
  await editorPage.fillEssentials();
  await editorPage.save();

  expect(await app.listRecords()).toMatchObject([
    {...NEXT_BUILDING, status: 'complete', taxonomyString: 'CR/LFINF/H:3/RES'},
  ]);
  expect(mapPage.isVisible()).toBe(true);
  expect(user.getTapCount()).toBeLessThanOrEqual(7);
});

test('a repeat of the last building takes at most 2 taps', async () => {
  const app = await openMap({buildings: [ORIGIN]});

  await mapPage.repeatLastBuilding(NEXT_BUILDING);

  const [original, repeat] = await app.listRecords();
  expect(repeat).toMatchObject({...NEXT_BUILDING, attributes: original.attributes});
  expect(user.getTapCount()).toBeLessThanOrEqual(2);
});

test('a row of 10 footprints like the last building takes at most 12 taps', async () => {
  const app = await openMap({houseCount: 10, buildings: [ORIGIN]});

  await mapPage.selectFootprints(Array.from({length: 10}, (_, index) => getHouseCenter(index)));
  await mapPage.repeatLastBuilding();

  const records = await app.listRecords();
  expect(records.map(record => record.taxonomyString)).toEqual(Array(11).fill('CR/LFINF/H:3'));
  expect(mapPage.getFigure('Surveyed')).toBe('100%');
  expect(user.getTapCount()).toBeLessThanOrEqual(12);
});
