import {QueryClientProvider} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {MAX_FEATURE_PART_COUNT} from '@/constants/map';
import {flushPendingWork} from '../support/advanceTime';
import {getHouseCenter, offsetCoordinate, ORIGIN} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {testMap} from '../support/map/testMap';
import {mapPage} from '../support/pages/mapPage';

const getShapeKeys = () => testMap.getShapes().map(shape => shape.key);
const getQueryClient = () => screen.UNSAFE_getByType(QueryClientProvider).props.client;

function listViewportQueries() {
  return getQueryClient()
    .getQueryCache()
    .findAll({predicate: query => query.queryKey.includes('mapContent')});
}

test('a GPS fix rebuilds no shape and reads no storage', async () => {
  const {simulator} = await openMap({houseCount: 5});
  const shapes = testMap.getShapes();
  const {callCount} = simulator.bridge;

  simulator.setGpsFix(offsetCoordinate(ORIGIN, {eastM: 4}), 60);
  await flushPendingWork();

  expect(shapes).toHaveLength(5);
  expect(testMap.getShapes()).toBe(shapes);
  expect(simulator.bridge.callCount).toBe(callCount);
});

test('a pan keeps the keys of the shapes that stay in view', async () => {
  await openMap({houseCount: 40});
  const previousKeys = getShapeKeys();

  await testMap.panTo(offsetCoordinate(ORIGIN, {eastM: 20}));

  expect(getShapeKeys()).toEqual(expect.arrayContaining(previousKeys));
  expect(getShapeKeys()).toHaveLength(previousKeys.length + 4);
});

test('a pan keeps the previous content until the next has loaded', async () => {
  const {context} = await openMap({houseCount: 5, buildings: [ORIGIN]});
  const shapes = testMap.getShapes();
  let releaseDatabase;
  void context.database.runTransaction(() => new Promise(resolve => (releaseDatabase = resolve)));

  await testMap.panTo(offsetCoordinate(ORIGIN, {eastM: 500}));
  expect(testMap.getShapes()).toBe(shapes);
  expect(mapPage.getRecordMarker(1)).toBeDefined();

  releaseDatabase();
  await flushPendingWork();
  expect(testMap.getShapes()).toEqual([]);
});

test('a selection replaces only the selected shape', async () => {
  await openMap({houseCount: 5});
  const previousKeys = getShapeKeys();

  await testMap.pressCoordinate(getHouseCenter(2));

  expect(getShapeKeys().filter(key => !previousKeys.includes(key))).toHaveLength(1);
});

test('earlier viewports leave the query cache', async () => {
  await openMap({houseCount: 5});

  for (const eastM of [10, 20, 30]) {
    await testMap.panTo(offsetCoordinate(ORIGIN, {eastM}));
  }

  expect(listViewportQueries()).toHaveLength(1);
});

test('a covered map reloads only on return', async () => {
  await openMap({houseCount: 5});
  await mapPage.openTool('Favourites');
  const [query] = listViewportQueries();
  const {dataUpdateCount} = query.state;
  const renderCount = testMap.getRenderCount();

  act(() => void getQueryClient().invalidateQueries({queryKey: ['project']}));
  await flushPendingWork();
  expect(query.state.dataUpdateCount).toBe(dataUpdateCount);
  expect(testMap.getRenderCount()).toBe(renderCount);

  await mapPage.goBack();
  expect(query.state.dataUpdateCount).toBe(dataUpdateCount + 1);
});

test('past the cap on shapes, the map asks the user to zoom in', async () => {
  await openMap({houseCount: MAX_FEATURE_PART_COUNT + 1});
  expect(screen.queryByText('Zoom in to see all features')).toBeNull();

  await testMap.zoomTo(12);

  expect(testMap.getShapes()).toHaveLength(MAX_FEATURE_PART_COUNT);
  expect(screen.getByText('Zoom in to see all features')).toBeOnTheScreen();
});
