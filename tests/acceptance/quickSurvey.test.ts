import {screen} from '@testing-library/react-native';
import {advanceTime} from '../support/advanceTime';
import {buildAttributes} from '../support/buildAttributes';
import {
  buildFeature,
  buildSquare,
  getHouseCenter,
  matchCoordinate,
  offsetCoordinate,
  ORIGIN,
} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {pressTwice} from '../support/map/pressTwice';
import {testMap} from '../support/map/testMap';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';
import {recordsPage} from '../support/pages/recordsPage';

const HOUSES = [0, 1, 2, 3].map(getHouseCenter);
const STREET = {houseCount: 4, buildings: [HOUSES[0]]};
const FAVOURITES = {
  Adobe: buildAttributes({material_type: 'MUR'}),
  Timber: buildAttributes({material_type: 'W'}),
};

const queryButton = (name: string) => screen.queryByRole('button', {name});

describe('Same as last', () => {
  test('is not offered before the first building', async () => {
    await openMap();

    expect(queryButton('Same as last')).toBeNull();
  });

  test('saves at the crosshair and links the footprint under it', async () => {
    const app = await openMap(STREET);
    const crosshair = offsetCoordinate(HOUSES[2], {eastM: 1});

    await mapPage.repeatLastBuilding(crosshair);

    expect((await app.listRecords())[1]).toMatchObject({
      ...crosshair,
      locationSource: 'crosshair',
      taxonomyString: 'CR/LFINF/H:3',
    });
    expect(mapPage.getFootprintState(HOUSES[2])).toBe('complete');
    expect(screen.getByText('Building 2 saved')).toBeOnTheScreen();
  });

  test("saves at a footprint's centroid, closes the card and updates the figures", async () => {
    const app = await openMap(STREET);

    await testMap.pressCoordinate(offsetCoordinate(HOUSES[1], {eastM: 1}));
    await mapPage.repeatLastBuilding();

    expect((await app.listRecords())[1]).toMatchObject({
      ...matchCoordinate(HOUSES[1]),
      locationSource: 'footprint',
    });
    expect(queryButton('Survey this footprint')).toBeNull();
    expect(mapPage.getFigure('Surveyed')).toBe('50%');
  });

  test('Undo removes the record', async () => {
    await openMap(STREET);
    await mapPage.repeatLastBuilding(HOUSES[1]);

    await advanceTime(9000);
    await mapPage.pressButton('Undo');

    expect(mapPage.getFigure('Buildings')).toBe('1');
    expect(mapPage.getFootprintState(HOUSES[1])).toBe('unsurveyed');
  });

  test('Edit opens the record', async () => {
    await openMap(STREET);
    await mapPage.repeatLastBuilding();

    await mapPage.pressButton('Edit');

    expect(editorPage.getTitle()).toBe('Building 2');
  });

  test('Undo works from the records list', async () => {
    await openMap(STREET);
    await mapPage.repeatLastBuilding();
    await mapPage.openTool('Records');

    await mapPage.pressButton('Undo');

    expect(recordsPage.listNumbers()).toEqual([1]);
  });

  test('Edit works from the records list', async () => {
    await openMap(STREET);
    await mapPage.repeatLastBuilding();
    await mapPage.openTool('Records');

    await mapPage.pressButton('Edit');

    expect(editorPage.getTitle()).toBe('Building 2');
  });

  test('Undo and Edit do not stay over an open editor', async () => {
    await openMap(STREET);
    await mapPage.repeatLastBuilding();

    await mapPage.openRecord(1);

    expect(queryButton('Undo')).toBeNull();
  });

  test.each([0, 250])('two taps %i ms apart at the crosshair make one record', async intervalMs => {
    await openMap(STREET);

    await pressTwice('Same as last', intervalMs);

    expect(mapPage.getFigure('Buildings')).toBe('2');
  });

  test.each([0, 250])('two taps %i ms apart on the card make one record', async intervalMs => {
    await openMap(STREET);
    await testMap.pressCoordinate(HOUSES[1]);

    await pressTwice('Same as last', intervalMs);

    expect(mapPage.getFigure('Buildings')).toBe('2');
  });

  test.each([
    ['Cancel', '1'],
    ['Add another building', '2'],
  ])('within 3 m of a building, "%s" leaves a count of %s', async (choice, expectedCount) => {
    await openMap({buildings: [ORIGIN]});

    await mapPage.repeatLastBuilding(offsetCoordinate(ORIGIN, {eastM: 2.9}));
    await mapPage.pressButton(choice);

    expect(mapPage.getFigure('Buildings')).toBe(expectedCount);
  });
});

describe('favourites on the card', () => {
  test('a favourite saves at once and says that the record is a draft', async () => {
    const app = await openMap({houseCount: 1, favourites: FAVOURITES});

    await testMap.pressCoordinate(HOUSES[0]);
    await mapPage.applyFavourite('Timber');

    expect(await app.listRecords()).toMatchObject([{attributes: FAVOURITES.Timber}]);
    expect(screen.getByText('Building 1 saved as a draft')).toBeOnTheScreen();
  });

  test('using a favourite does not reorder the buttons', async () => {
    await openMap({...STREET, favourites: FAVOURITES});
    await testMap.pressCoordinate(HOUSES[1]);
    await mapPage.applyFavourite('Timber');

    await testMap.pressCoordinate(HOUSES[2]);

    expect(screen.getAllByRole('button', {name: /^Save as/})[0]).toHaveAccessibleName(
      'Save as Adobe',
    );
  });
});

describe('several footprints', () => {
  test('one Undo removes all of them', async () => {
    await openMap({...STREET, favourites: FAVOURITES});
    await mapPage.selectFootprints(HOUSES.slice(1));
    await mapPage.applyFavourite('Adobe');
    expect(screen.getByText('3 buildings saved')).toBeOnTheScreen();

    await mapPage.pressButton('Undo');

    expect(mapPage.getFigure('Buildings')).toBe('1');
  });

  test('a second tap deselects a footprint', async () => {
    await openMap(STREET);

    await mapPage.selectFootprints([HOUSES[1], HOUSES[2], HOUSES[3], HOUSES[2]]);

    expect(HOUSES.map(mapPage.getFootprintState)).toEqual([
      'complete',
      'selected',
      'unsurveyed',
      'selected',
    ]);
  });

  test('a surveyed footprint is skipped', async () => {
    await openMap(STREET);

    await mapPage.selectFootprints([HOUSES[1], HOUSES[0]]);

    expect(screen.getByText('1 footprint selected')).toBeOnTheScreen();
    expect(screen.getByText('This building is already surveyed.')).toBeOnTheScreen();
  });

  test('a tap on a zone or on empty ground leaves the selection', async () => {
    await openMap({
      ...STREET,
      layers: [{role: 'zones', features: [buildFeature(buildSquare(ORIGIN, 10))]}],
    });

    await mapPage.selectFootprints([HOUSES[1], ORIGIN, offsetCoordinate(ORIGIN, {northM: -30})]);

    expect(screen.getByText('1 footprint selected')).toBeOnTheScreen();
  });

  test('footprints panned out of view stay selected', async () => {
    await openMap(STREET);
    await mapPage.selectFootprints(HOUSES.slice(1));

    await mapPage.repeatLastBuilding(offsetCoordinate(ORIGIN, {eastM: 500}));

    expect(mapPage.getFigure('Surveyed')).toBe('100%');
  });

  test('a failed save is shown and keeps the selection for a retry', async () => {
    const {simulator} = await openMap(STREET);
    await mapPage.selectFootprints(HOUSES.slice(1));
    simulator.setStorageFull(true);

    await mapPage.repeatLastBuilding();
    expect(screen.getByText(/Not enough storage space/)).toBeOnTheScreen();
    await mapPage.pressButton('OK');
    simulator.setStorageFull(false);
    await mapPage.repeatLastBuilding();

    expect(mapPage.getFigure('Buildings')).toBe('4');
  });
});
