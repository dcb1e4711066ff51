import {screen} from '@testing-library/react-native';
import {STREET_ZOOM} from '@/constants/map';
import {
  matchCoordinate,
  offsetCoordinate,
  ORIGIN,
  getHouseCenter,
} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {testMap} from '../support/map/testMap';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {advanceTime} from '../support/advanceTime';
import {pressTwice} from '../support/map/pressTwice';

const OFFLINE_MESSAGE = 'No offline base map: points still record, background is blank.';
const DAY_MS = 24 * 60 * 60 * 1000;

describe('adding a building at the crosshair', () => {
  test('acceptance check 2: a building added offline persists after a restart', async () => {
    const app = await openMap();
    app.simulator.setOnline(false);
    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await mapPage.addBuilding();
    await editorPage.save();
    await app.restartApp();
    await mapPage.openProject('Ward 4');

    expect(mapPage.getFigure('Buildings')).toBe('1');
    expect(mapPage.getRecordMarker(1).coordinate).toEqual(matchCoordinate(ORIGIN));
  });

  test('acceptance check 3: the stored point is the crosshair, not the GPS fix', async () => {
    const app = await openMap();
    app.simulator.setGpsFix(ORIGIN, 7.5);
    const crosshair = offsetCoordinate(ORIGIN, {eastM: 80});

    await mapPage.addBuilding(crosshair);
    await editorPage.save();

    expect(await app.listRecords()).toMatchObject([
      {...crosshair, locationSource: 'crosshair', deviceAccuracyM: 7.5},
    ]);
  });

  test('saves without a GPS fix', async () => {
    const app = await openMap();
    app.simulator.setLocationState({status: 'searching'});

    await mapPage.addBuilding();
    await editorPage.save();

    expect(await app.listRecords()).toMatchObject([{deviceAccuracyM: null}]);
  });

  test('a double tap opens one editor', async () => {
    await openMap();

    await pressTwice('Add building here');
    await editorPage.save();

    expect(mapPage.getFigure('Buildings')).toBe('1');
  });

  test('offers to zoom in when the map is far out', async () => {
    await openMap();
    await testMap.zoomTo(11);

    await mapPage.addBuilding();
    await mapPage.pressButton('Zoom in');

    expect(editorPage.isOpen()).toBe(false);
    expect(testMap.getCamera()).toEqual({center: ORIGIN, zoom: STREET_ZOOM});
  });

  test('adds from far out after a confirmation', async () => {
    await openMap();
    await testMap.zoomTo(11);

    await mapPage.addBuilding();
    await mapPage.pressButton('Add here anyway');

    expect(editorPage.isOpen()).toBe(true);
  });

  test.each([
    ['Add another building', 'Building 2'],
    ['Open Building 1', 'Building 1'],
  ])('within 3 m of a building, "%s" opens %s', async (choice, expectedTitle) => {
    await openMap({buildings: [ORIGIN]});

    await mapPage.addBuilding(offsetCoordinate(ORIGIN, {northM: 2}));
    expect(screen.getByText('Building 1 is within 3 m of this point.')).toBeOnTheScreen();
    await mapPage.pressButton(choice);

    expect(editorPage.getTitle()).toBe(expectedTitle);
  });
});

describe('record points', () => {
  const neighbour = offsetCoordinate(ORIGIN, {eastM: 20});

  test('complete records are filled and drafts are hollow', async () => {
    await openMap({drafts: [ORIGIN], buildings: [neighbour]});

    expect([1, 2].map(mapPage.isRecordHollow)).toEqual([true, false]);
  });

  test('a tap on a point opens its record', async () => {
    await openMap({buildings: [ORIGIN, neighbour]});

    await mapPage.openRecord(2);

    expect(editorPage.getTitle()).toBe('Building 2');
  });

  test('the position dot passes a tap to the record under it', async () => {
    await openMap({buildings: [ORIGIN]});

    await mapPage.pressButton('Your position');

    expect(editorPage.getTitle()).toBe('Building 1');
  });

  test('a tap on a cluster zooms in on its records', async () => {
    await openMap({buildings: [ORIGIN, neighbour]});
    await testMap.zoomTo(12);
    expect(mapPage.getRecordMarker(1)).toBeUndefined();

    await mapPage.pressButton('2 buildings');

    expect([1, 2].map(mapPage.getRecordMarker)).not.toContain(undefined);
  });

  test('records at one position are offered in a list', async () => {
    await openMap({buildings: [neighbour, neighbour]});

    await mapPage.pressButton('2 buildings');
    await mapPage.pressButton('Building 2');

    expect(editorPage.getTitle()).toBe('Building 2');
  });
});

describe('the header', () => {
  const scenario = {houseCount: 4, drafts: [ORIGIN], buildings: [getHouseCenter(0)]};

  /** Buildings 1 and 2 are from yesterday, and building 3 is from today. */
  async function openMapOnSecondDay() {
    await openMap(scenario);
    jest.setSystemTime(Date.now() + DAY_MS);
    await advanceTime(60_000);
    await mapPage.repeatLastBuilding(offsetCoordinate(ORIGIN, {eastM: 20}));
  }

  test('shows buildings, today, drafts and the share of footprints surveyed', async () => {
    await openMapOnSecondDay();

    expect(['Buildings', 'Today', 'Drafts', 'Surveyed'].map(mapPage.getFigure)).toEqual([
      '3',
      '1',
      '1',
      '25%',
    ]);
  });

  test('shows no share for a project without footprints', async () => {
    await openMap({buildings: [ORIGIN]});

    expect(mapPage.getFigure('Surveyed')).toBe('–');
  });

  test.each([
    ['Buildings', [1, 2, 3]],
    ['Today', [3]],
    ['Drafts', [1]],
    ['Surveyed', [2]],
  ])('the figure %s opens the matching records', async (figure, expectedNumbers) => {
    await openMapOnSecondDay();

    await mapPage.pressFigure(figure);

    const listedNumbers = [1, 2, 3].filter(number => screen.queryByText(`Building ${number}`));
    expect(listedNumbers).toEqual(expectedNumbers);
  });

  test.each(['Summary', 'Export', 'Settings'])('the menu opens %s', async item => {
    await openMap();

    await mapPage.openMenuItem(item);

    expect(await screen.findByRole('heading', {name: item})).toBeOnTheScreen();
  });
});

test.each(['Layers', 'Records', 'Favourites', 'Glossary'])('the toolbar opens %s', async tool => {
  await openMap();

  await mapPage.openTool(tool);

  expect(await screen.findByRole('heading', {name: tool})).toBeOnTheScreen();
});

test('a build without a Maps key explains the missing map', async () => {
  const app = await openMap();
  app.platform.MapView = null;

  await app.restartApp();
  await mapPage.openProject('Ward 4');

  expect(screen.getByText(/without a Google Maps key/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Add building here'})).toBeNull();
});

test('the offline banner can be dismissed', async () => {
  const {simulator} = await openMap();
  simulator.setOnline(false);

  await mapPage.pressButton('Dismiss');

  expect(screen.queryByText(/^No offline base map/)).toBeNull();
});
