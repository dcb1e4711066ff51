import {screen} from '@testing-library/react-native';
import {listFavourites} from '@/database/favouriteRepository';
import {createFavourite} from '@/services/favourites';
import {buildAttributes} from '../support/buildAttributes';
import {TEST_LOCATION} from '../support/editor/buildForm';
import {renderEditor} from '../support/editor/renderEditor';
import {offsetCoordinate} from '../support/map/mapFixtures';
import {editorPage} from '../support/pages/editorPage';
import {mapPage} from '../support/pages/mapPage';

function renderWithFavourite(fields) {
  return renderEditor({
    records: [{attributes: buildAttributes(fields)}],
    seed: ({context}) => createFavourite(context, 'Timber', buildAttributes({material_type: 'W'})),
  });
}

test('acceptance check 7: a saved favourite gives a new record the same values and string', async () => {
  const app = await renderEditor();
  await editorPage.fillEssentials();
  await editorPage.chooseEssential('4');
  await editorPage.openTab('Damage');
  await editorPage.typeInto('Fatalities', '1');
  await editorPage.saveFavourite('RC frame 4st');
  await editorPage.save();

  await mapPage.addBuilding(offsetCoordinate(TEST_LOCATION, {eastM: 30, northM: 0}));
  await editorPage.applyFavourite('RC frame 4st');

  expect(editorPage.getTaxonomyString()).toBe('CR/LFINF/H:4/RES');
  expect(screen.getAllByRole('radio', {checked: true})).toHaveLength(4);
  await editorPage.save();
  const [first, second] = (await app.readStoredState()).records;
  expect(second.attributes).toEqual(first.attributes);
  expect(second.damage.fatalities).toBeNull();
});

test('the confirmation names the values that a favourite replaces and clears', async () => {
  await renderWithFavourite({material_type: 'CR', lateral_system: 'LFINF', occupancy_type: 'RES'});

  await editorPage.applyFavourite('Timber');

  expect(
    screen.getByText(
      '• Material type: “Concrete, reinforced” becomes “Wood”\n• Lateral system: “Infilled frame” is cleared',
    ),
  ).toBeOnTheScreen();
  await editorPage.pressButton('Apply');
  expect(editorPage.getTaxonomyString()).toBe('W/RES');
});

test('cancelling the confirmation changes nothing', async () => {
  await renderWithFavourite({material_type: 'CR'});
  await editorPage.applyFavourite('Timber');

  await editorPage.pressButton('Cancel');
  await editorPage.pressButton('Close');

  expect(editorPage.getTaxonomyString()).toBe('CR');
});

test('a favourite that overwrites nothing applies at once, and is marked as used', async () => {
  const app = await renderWithFavourite({occupancy_type: 'RES'});

  await editorPage.applyFavourite('Timber');

  const [favourite] = await listFavourites(app.context.database);
  expect(editorPage.getTaxonomyString()).toBe('W/RES');
  expect(favourite.usedAt).toBeGreaterThan(favourite.createdAt);
});

test('an empty form cannot become a favourite', async () => {
  await renderEditor();

  await editorPage.chooseMenuAction('Save as favourite');

  expect(
    screen.getByText('Choose at least one value before saving a favourite.'),
  ).toBeOnTheScreen();
});

test('an invalid value cannot become a favourite', async () => {
  await renderEditor();
  await editorPage.openTab('Height and age');
  await editorPage.typeInto('Storeys above ground', '0');
  await editorPage.openTab('Roof');

  await editorPage.chooseMenuAction('Save as favourite');

  expect(editorPage.getActiveTab()).toBe('Height and age');
});
