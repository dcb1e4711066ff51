import {screen} from '@testing-library/react-native';
import {listFavourites} from '@/database/favouriteRepository';
import {buildAttributes} from '../support/buildAttributes';
import {COMPLETE_ATTRIBUTES} from '../support/map/mapFixtures';
import {openMap} from '../support/map/openMap';
import {favouritesPage} from '../support/pages/favouritesPage';
import {mapPage} from '../support/pages/mapPage';

async function openFavourites(favourites = {'RC frame': COMPLETE_ATTRIBUTES}, options = {}) {
  const app = await openMap({favourites}, options);
  await mapPage.openTool('Favourites');
  const listStoredNames = async () =>
    (await listFavourites(app.context.database)).map(({name}) => name);
  return {...app, listStoredNames};
}

test('the list is empty at first, and says how to make a favourite', async () => {
  await openFavourites({});

  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  expect(screen.getByText(/“Save as favourite”/)).toBeOnTheScreen();
});

test('a row shows the taxonomy string and opens the values in words', async () => {
  await openFavourites();
  expect(favouritesPage.queryRow('RC frame')).toHaveTextContent(/CR\/LFINF\/H:3/);

  await favouritesPage.openValues('RC frame');

  expect(screen.getByLabelText('Material type: Concrete, reinforced')).toBeOnTheScreen();
  expect(screen.getByLabelText('Storeys above ground: 3')).toBeOnTheScreen();
});

test('separate directions are listed by axis, in the chosen language', async () => {
  const attributes = buildAttributes({material_type_x: 'S', material_type_y: 'W'});
  await openFavourites({Mixto: attributes}, {language: 'es'});

  await favouritesPage.openValues('Mixto');

  expect(screen.getByLabelText('Tipo de material (X): Acero')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tipo de material (Y): Madera')).toBeOnTheScreen();
});

test('a favourite can be renamed', async () => {
  const {listStoredNames} = await openFavourites();

  await favouritesPage.renameFavourite('RC frame', ' O\'Neil "50%" ');

  expect(favouritesPage.queryRow('O\'Neil "50%"')).toBeOnTheScreen();
  expect(await listStoredNames()).toEqual(['O\'Neil "50%"']);
});

test('a name of 61 characters is refused', async () => {
  const {listStoredNames} = await openFavourites();

  await favouritesPage.renameFavourite('RC frame', 'x'.repeat(61));

  expect(screen.getByText(/^Use at most 60 characters/)).toBeOnTheScreen();
  expect(await listStoredNames()).toEqual(['RC frame']);
});

test.each([
  ['Delete', []],
  ['Cancel', ['RC frame']],
])('answering "%s" to the deletion prompt leaves %j', async (answer, expectedNames) => {
  const {listStoredNames} = await openFavourites();

  await favouritesPage.requestDeletion('RC frame');
  await favouritesPage.answerDialog(answer);

  expect(await listStoredNames()).toEqual(expectedNames);
  expect(screen.queryAllByText('RC frame')).toHaveLength(expectedNames.length);
});

test('a failed deletion is shown and keeps the favourite', async () => {
  const {simulator, listStoredNames} = await openFavourites();
  simulator.setStorageFull(true);

  await favouritesPage.requestDeletion('RC frame');
  await favouritesPage.answerDialog('Delete');

  expect(await screen.findByText('Not enough storage space')).toBeOnTheScreen();
  expect(await listStoredNames()).toEqual(['RC frame']);
});
