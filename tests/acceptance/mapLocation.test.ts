import {act, screen} from '@testing-library/react-native';
import {STREET_ZOOM} from '@/constants/map';
import {showOnMap} from '@/stores/mapTargetStore';
import {flushPendingWork} from '../support/advanceTime';
import {matchCoordinate, offsetCoordinate, ORIGIN} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {seedMapProject} from '../support/map/seedMapProject';
import {testMap} from '../support/map/testMap';
import {mapPage} from '../support/pages/mapPage';
import {projectsPage} from '../support/pages/projectsPage';
import {renderApp} from '../support/renderApp';

const DISTANT_COORDINATE = offsetCoordinate(ORIGIN, {eastM: 5000});

const findPositionDot = () =>
  testMap.getMarkers().find(marker => marker.accessibilityLabel === 'Your position');

async function createProjectWithoutFix() {
  const app = await renderApp({
    seed: (_context, simulator) => simulator.setLocationState({status: 'searching'}),
  });
  await projectsPage.createProject('Ward 4');
  await flushPendingWork();
  return app;
}

describe('the camera', () => {
  test('a new project centres on the first fix, and on no later one', async () => {
    const {simulator} = await createProjectWithoutFix();

    simulator.setGpsFix(ORIGIN);
    await flushPendingWork();
    simulator.setGpsFix(DISTANT_COORDINATE);

    expect(testMap.getCamera()).toEqual({center: ORIGIN, zoom: STREET_ZOOM});
  });

  test('the first fix leaves a map that the user has moved', async () => {
    const {simulator} = await createProjectWithoutFix();
    await testMap.panTo(DISTANT_COORDINATE);

    simulator.setGpsFix(ORIGIN);

    expect(testMap.getCamera().center).toEqual(DISTANT_COORDINATE);
  });

  test('a project with records and no camera opens on its records', async () => {
    await renderApp({
      seed: (context, simulator) =>
        seedMapProject(context, simulator, {buildings: [DISTANT_COORDINATE]}),
    });

    await mapPage.openProject('Ward 4');

    expect(testMap.getCamera().center).toEqual(matchCoordinate(DISTANT_COORDINATE));
  });

  test.each([
    ['leaving it', () => mapPage.goBack()],
    ['a restart', app => app.restartApp()],
  ])('a project reopens at its last camera after %s', async (_description, leaveProject) => {
    const app = await openMap();
    await testMap.panTo(DISTANT_COORDINATE);
    await testMap.zoomTo(16.5);

    await leaveProject(app);
    await mapPage.openProject('Ward 4');

    expect(testMap.getCamera()).toEqual({center: DISTANT_COORDINATE, zoom: 16.5});
  });

  test('recentring keeps a close zoom', async () => {
    await openMap();
    await testMap.panTo(DISTANT_COORDINATE);
    await testMap.zoomTo(20);

    await mapPage.recenterMap();

    expect(testMap.getCamera()).toEqual({center: ORIGIN, zoom: 20});
  });

  test('recentring without a fix waits for the next one', async () => {
    const {simulator} = await openMap();
    simulator.setLocationState({status: 'searching'});

    await mapPage.recenterMap();
    expect(screen.getByText(/^Waiting for GPS/)).toBeOnTheScreen();
    simulator.setGpsFix(DISTANT_COORDINATE);

    expect(testMap.getCamera().center).toEqual(DISTANT_COORDINATE);
  });

  test('a target requested by another screen is shown on return, once', async () => {
    const {project} = await openMap();
    await mapPage.openTool('Favourites');

    act(() => showOnMap(project.id, {coordinate: DISTANT_COORDINATE}));
    await mapPage.goBack();
    expect(testMap.getCamera().center).toEqual(DISTANT_COORDINATE);

    await testMap.panTo(ORIGIN);
    await mapPage.openTool('Favourites');
    await mapPage.goBack();
    expect(testMap.getCamera().center).toEqual(ORIGIN);
  });
});

describe('the GPS', () => {
  test('the dot and the tag follow the fix', async () => {
    const {simulator} = await openMap();

    simulator.setGpsFix(DISTANT_COORDINATE, 8);

    expect(findPositionDot().coordinate).toEqual(DISTANT_COORDINATE);
    expect(screen.getByText('GPS ±8 m')).toBeOnTheScreen();
  });

  test('warns only when the accuracy is worse than the threshold', async () => {
    const {simulator} = await openMap();

    simulator.setGpsFix(ORIGIN, 30);
    expect(screen.queryByText(/accuracy is low/)).toBeNull();

    simulator.setGpsFix(ORIGIN, 30.2);
    expect(screen.getByText(/accuracy is low/)).toBeOnTheScreen();
    expect(screen.getByText('GPS ±31 m')).toBeOnTheScreen();
  });

  test('low accuracy does not block saving', async () => {
    const app = await openMap({buildings: [DISTANT_COORDINATE]});
    app.simulator.setGpsFix(ORIGIN, 120);

    await mapPage.repeatLastBuilding();

    expect((await app.listRecords())[1].deviceAccuracyM).toBe(120);
  });

  test('a denied permission is explained, with a button to the settings', async () => {
    const {simulator} = await openMap();
    simulator.setLocationState({status: 'denied'});

    await mapPage.pressButton('Open settings');

    expect(screen.getByText(/^Location is not allowed/)).toBeOnTheScreen();
    expect(simulator.getSettingsOpenCount()).toBe(1);
  });

  test('switched-off location services are explained', async () => {
    const {simulator} = await openMap();

    simulator.setLocationState({status: 'unavailable'});

    expect(screen.getByText(/^Location is switched off/)).toBeOnTheScreen();
    expect(findPositionDot()).toBeUndefined();
  });

  test.each([
    [
      'in the background',
      simulator => simulator.setForeground(false),
      simulator => simulator.setForeground(true),
    ],
    ['under another screen', () => mapPage.openTool('Favourites'), () => mapPage.goBack()],
  ])('is released %s and restarted on return', async (_description, hideMap, showMap) => {
    const {simulator} = await openMap();

    await hideMap(simulator);
    simulator.setGpsFix(DISTANT_COORDINATE);
    expect(findPositionDot()).toBeUndefined();

    await showMap(simulator);
    expect(findPositionDot().coordinate).toEqual(DISTANT_COORDINATE);
  });
});
