import {fireEvent, screen} from '@testing-library/react-native';
import {flushPendingWork} from '../support/advanceTime';
import {
  buildFeature,
  buildSquare,
  getHouseCenter,
  matchCoordinate,
  offsetCoordinate,
  ORIGIN,
  toPosition,
} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {testMap} from '../support/map/testMap';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {user} from '../support/user';

const HOUSES = [0, 1, 2].map(getHouseCenter);
const ZONE_LAYER = {
  role: 'zones',
  name: 'Sampling zones',
  features: [buildFeature(buildSquare(ORIGIN, 500), {name: 'North', quota: 40})],
};

const queryCard = (title: string) => screen.queryByRole('heading', {name: title});

test('acceptance check 4: surveying a footprint places the point at its centroid', async () => {
  const app = await openMap({houseCount: 3});

  await mapPage.surveyFootprint(offsetCoordinate(HOUSES[1], {eastM: 1.5, northM: -1}));
  await editorPage.save();

  expect(await app.listRecords()).toMatchObject([
    {
      ...matchCoordinate(HOUSES[1]),
      locationSource: 'footprint',
      footprintProperties: {id: 101},
      exposure: {planAreaM2: expect.closeTo(16, 0)},
    },
  ]);
});

test('footprints show whether they are draft, complete or not surveyed', async () => {
  await openMap({houseCount: 3, drafts: [HOUSES[0]], buildings: [HOUSES[1]]});

  expect(HOUSES.map(mapPage.getFootprintState)).toEqual(['draft', 'complete', 'unsurveyed']);
});

test('a tap selects a footprint inside a zone and shows its card', async () => {
  await openMap({houseCount: 3, layers: [ZONE_LAYER]});

  await testMap.pressCoordinate(HOUSES[2]);

  expect(queryCard('Footprint 102')).toBeOnTheScreen();
  expect(screen.getByText('Not surveyed')).toBeOnTheScreen();
  expect(screen.getByText('16 m²')).toBeOnTheScreen();
  expect(mapPage.getFootprintState(HOUSES[2])).toBe('selected');
});

test('a zone shows its properties and cannot be surveyed', async () => {
  await openMap({layers: [ZONE_LAYER], buildings: [HOUSES[0]]});

  await testMap.pressCoordinate(ORIGIN);

  expect(queryCard('North')).toBeOnTheScreen();
  expect(screen.getByLabelText('quota: 40')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Survey this footprint|Same as last/})).toBeNull();
});

test("a tap on a layer's point shows its properties", async () => {
  const point = {type: 'Point', coordinates: toPosition(HOUSES[0])};
  await openMap({layers: [{name: 'Schools', features: [buildFeature(point, {name: 'Liceo'})]}]});

  await mapPage.pressButton('Point of Schools');

  expect(queryCard('Liceo')).toBeOnTheScreen();
});

test('the properties of a footprint open on request', async () => {
  const properties = {block: 4, lot: 12, use: 'shop', owner: 'Peña'};
  await openMap({layers: [{features: [buildFeature(buildSquare(HOUSES[0], 8), properties)]}]});
  await testMap.pressCoordinate(HOUSES[0]);
  expect(screen.queryByLabelText('owner: Peña')).toBeNull();

  await mapPage.pressButton('Show details');

  expect(screen.getByLabelText('owner: Peña')).toBeOnTheScreen();
});

test.each([
  ['Android back', () => user.pressBack()],
  ['Close', () => mapPage.pressButton('Close')],
  ['a tap on empty ground', () => testMap.pressCoordinate(ORIGIN)],
])('%s closes the card and stays on the map', async (_description, closeCard) => {
  await openMap({houseCount: 1});
  await testMap.pressCoordinate(HOUSES[0]);

  await closeCard();

  expect(mapPage.getFootprintState(HOUSES[0])).toBe('unsurveyed');
  expect(screen.getByRole('button', {name: 'Add building here'})).toBeOnTheScreen();
});

test('the map pans when the card would cover the selection', async () => {
  const southernHouse = offsetCoordinate(ORIGIN, {northM: -60});
  await openMap({layers: [{features: [buildFeature(buildSquare(southernHouse, 8))]}]});
  await testMap.pressCoordinate(southernHouse);

  fireEvent(queryCard('Footprint'), 'layout', {nativeEvent: {layout: {height: 422}}});
  await flushPendingWork();

  // The card covers the lower half of the map.
  expect(southernHouse.lat).toBeGreaterThan(testMap.getCamera().center.lat);
  expect(mapPage.getFootprintState(southernHouse)).toBe('selected');
});

test('a tap on a surveyed footprint opens its record', async () => {
  await openMap({houseCount: 3, buildings: HOUSES});

  await testMap.pressCoordinate(offsetCoordinate(HOUSES[1], {northM: 1.5}));

  expect(editorPage.getTitle()).toBe('Building 2');
});

test('a footprint is surveyed if its record is linked to a hidden layer', async () => {
  const hiddenLayer = {isVisible: false, features: [buildFeature(buildSquare(HOUSES[0], 3))]};
  await openMap({houseCount: 3, layers: [hiddenLayer], buildings: [HOUSES[0]]});
  expect(HOUSES.map(mapPage.getFootprintState)).toEqual(['complete', 'unsurveyed', 'unsurveyed']);

  await testMap.pressCoordinate(offsetCoordinate(HOUSES[0], {northM: 1.8}));

  expect(editorPage.getTitle()).toBe('Building 1');
});

test('a footprint with two records offers both', async () => {
  await openMap({houseCount: 1, buildings: [HOUSES[0], offsetCoordinate(HOUSES[0], {eastM: 1.8})]});

  await testMap.pressCoordinate(HOUSES[0]);

  expect(screen.getAllByRole('button', {name: /^Building \d$/})).toHaveLength(2);
});

test("the tablet editor's map highlights the footprint of the open record", async () => {
  await openMap({houseCount: 3, layers: [ZONE_LAYER]}, {isTablet: true});

  await mapPage.surveyFootprint(HOUSES[1]);
  await flushPendingWork();

  expect(editorPage.isOpen()).toBe(true);
  expect(HOUSES.map(mapPage.getFootprintState)).toEqual(['unsurveyed', 'selected', 'unsurveyed']);
});
