import {screen} from '@testing-library/react-native';
import {matchCoordinate, offsetCoordinate, ORIGIN} from '../support/map/mapFixtures';
import {testMap} from '../support/map/testMap';
import {editorPage} from '../support/pages/editorPage';
import {projectsPage} from '../support/pages/projectsPage';
import {recordsPage} from '../support/pages/recordsPage';
import {summaryPage} from '../support/pages/summaryPage';
import {CONCRETE_FIELDS, seedRecords} from '../support/records/seedRecords';
import {renderApp} from '../support/renderApp';
import {user} from '../support/user';

const SAMPLES = [
  {fields: CONCRETE_FIELDS, damage: {damageLevel: 'slight'}},
  {fields: {...CONCRETE_FIELDS, storeys_above_ground: {code: 'HBET', num1: 3, num2: 4}}},
  {fields: {material_type: 'W', storeys_above_ground: {code: 'HEX', num1: 6}}},
  {},
];
const DUPLICATE_COORDINATE = offsetCoordinate(ORIGIN, {northM: 900});
const DUPLICATE_SAMPLES = [DUPLICATE_COORDINATE, {}, DUPLICATE_COORDINATE];

async function openSummary(samples, {language = 'en', isTablet = false} = {}) {
  await renderApp({language, isTablet, seed: context => seedRecords(context, samples)});
  await projectsPage.chooseMenuAction('Ward 4', language === 'en' ? 'Summary' : 'Resumen');
}

test('an empty project has no charts', async () => {
  await openSummary([]);

  expect(screen.getByText('No buildings surveyed yet.')).toBeOnTheScreen();
});

test('bars show counts and shares, with the unset value last', async () => {
  await openSummary(SAMPLES);

  expect(summaryPage.listBars('Material')).toEqual([
    'Concrete, reinforced, 2 buildings, 50%',
    'Wood, 1 building, 25%',
    'Not entered, 1 building, 25%',
  ]);
});

test('a range of storeys counts in a class of whole storeys', async () => {
  await openSummary(SAMPLES);

  expect(summaryPage.listBars('Storeys').map(bar => bar.split(',')[0])).toEqual([
    '3',
    '4',
    '5 to 7',
    'Not entered or unknown',
  ]);
});

test('a share under one percent does not read 0%', async () => {
  await openSummary([...Array(299).fill({}), SAMPLES[2]]);

  expect(summaryPage.listBars('Material')).toContain('Wood, 1 building, <1%');
});

test.each([
  ['en', 'Wood'],
  ['es', 'Madera'],
])('a bar opens its records under a removable filter (%s)', async (language, label) => {
  await openSummary(SAMPLES, {language});

  await summaryPage.openBar('Material', label);
  expect(recordsPage.listNumbers()).toEqual([3]);

  await recordsPage.removeFilter(`Material: ${label}`);
  expect(recordsPage.listNumbers()).toEqual([4, 3, 2, 1]);
});

test('a figure opens its records', async () => {
  await openSummary(SAMPLES);

  await summaryPage.openFigure('Damaged: 1');

  expect(recordsPage.listNumbers()).toEqual([1]);
});

test('the charts show an edit on return', async () => {
  await openSummary(SAMPLES);

  await summaryPage.openBar('Material', 'Not entered');
  await recordsPage.openRecord(4);
  await editorPage.fillEssentials();
  await editorPage.save();
  await user.pressBack();

  expect(summaryPage.listBars('Material')).toEqual([
    'Concrete, reinforced, 3 buildings, 75%',
    'Wood, 1 building, 25%',
  ]);
});

test('a long chart is collapsed until it is expanded', async () => {
  await openSummary(Array.from({length: 9}, (_, index) => ({surveyorLabel: `Team ${index}`})));
  expect(summaryPage.listBars('Surveyor')).toHaveLength(5);

  await summaryPage.toggleChart('Surveyor');

  expect(summaryPage.listBars('Surveyor')).toHaveLength(9);
});

describe('possible duplicates', () => {
  test('a group opens its records, and is gone once one of the two is deleted', async () => {
    await openSummary(DUPLICATE_SAMPLES);
    await summaryPage.openDuplicates();

    await summaryPage.openGroup('Building 1, Building 3');
    expect(recordsPage.listNumbers()).toEqual([3, 1]);

    await recordsPage.openRecord(3);
    await editorPage.deleteRecord();
    await user.pressBack();
    expect(await screen.findByText('No possible duplicates')).toBeOnTheScreen();
  });

  test('"Show on map" opens the map on the group, and Back returns to the list', async () => {
    await openSummary(DUPLICATE_SAMPLES);
    await summaryPage.openDuplicates();

    await summaryPage.showGroupOnMap('Building 1, Building 3');
    expect(testMap.getCamera().center).toEqual(matchCoordinate(DUPLICATE_COORDINATE));

    await user.pressBack();
    expect(screen.getByText('1 group to check')).toBeOnTheScreen();
  });

  test('on a tablet, the map beside the records of a group shows that group', async () => {
    await openSummary(DUPLICATE_SAMPLES, {isTablet: true});
    await summaryPage.openDuplicates();

    await summaryPage.openGroup('Building 1, Building 3');

    expect(testMap.getCamera().center).toEqual(matchCoordinate(DUPLICATE_COORDINATE));
  });

  test('a group over the list limit says that it is truncated', async () => {
    await openSummary(Array(1000).fill(ORIGIN));
    await summaryPage.openDuplicates();

    await summaryPage.openGroup('Building 1, Building 2, Building 3, and 997 more');

    expect(screen.getByText('First 700 possible duplicates')).toBeOnTheScreen();
    expect(screen.getByText('700 of 1,000 buildings')).toBeOnTheScreen();
  });
});
