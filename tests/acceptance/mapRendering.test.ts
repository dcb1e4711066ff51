import {QueryClientProvider} from '@tanstack/react-query';
import {act, screen} from '@testing-library/react-native';
import {MAX_FEATURE_PART_COUNT} from '@/constants/map';
import {flushPendingWork} from '../support/advanceTime';
import {getHouseCenter, offsetCoordinate, ORIGIN} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {testMap} from '../support/map/testMap';
import {TestMapView} from '../support/map/TestMapView';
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

test('a pan never renders an empty map while the next viewport loads', async () => {
  const app = await openMap({houseCount: 5});
  const MapView = jest.fn(TestMapView);
  app.platform.MapView = MapView;
  await app.restartApp();
  await mapPage.openProject('Ward 4');
  MapView.mockClear();

  await testMap.panTo(offsetCoordinate(ORIGIN, {eastM: 10}));

  const shapeCounts = MapView.mock.calls.map(([props]) => props.shapes.length);
  expect(new Set(shapeCounts)).toEqual(new Set([5]));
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
