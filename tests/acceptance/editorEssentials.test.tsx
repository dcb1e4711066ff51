import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions} from 'react-native';
import {buildAttributes} from '../support/buildAttributes';
import {renderEditor} from '../support/editor/renderEditor';
import {editorPage} from '../support/pages/editorPage';
import {user} from '../support/user';

test('four choices and Save give a complete record with its occupancy', async () => {
  const app = await renderEditor();
  user.resetTapCount();

  await editorPage.fillEssentials();
  await editorPage.save();

  expect(user.getTapCount()).toBe(5);
  expect(editorPage.isOpen()).toBe(false);
  expect(await app.readFirstRecord()).toMatchObject({
    status: 'complete',
    taxonomyString: 'CR/LFINF/H:3/RES',
  });
});

test("the project's most used values come first, and a choice does not move them", async () => {
  const records = ['MR', 'EU', 'EU'].map(code => ({
    attributes: buildAttributes({material_type: code}),
  }));
  const expectedChoices = [
    'Earth, unreinforced',
    'Masonry, reinforced',
    'Concrete, reinforced',
    'Masonry, confined',
    'Masonry, unreinforced',
  ];
  await renderEditor({records});
  expect(editorPage.listEssentialChoices('Material type')).toEqual(expectedChoices);

  await editorPage.chooseThroughMore('Material type', 'Steel');

  expect(editorPage.listEssentialChoices('Material type')).toEqual(expectedChoices);
});

test('a material replaces only the systems that it disallows', async () => {
  await renderEditor();
  await editorPage.chooseEssential('Infilled frame');

  await editorPage.chooseEssential('Masonry, confined');

  expect(editorPage.listEssentialChoices('Lateral system')).toEqual([
    'Post and beam',
    'Moment frame',
    'Wall',
  ]);
  expect(editorPage.getTaxonomyString()).toBe('MCF');
});

test('a value chosen through "More" is shown selected, here and on its own tab', async () => {
  await renderEditor();

  await editorPage.chooseThroughMore('Occupancy type', 'Government');

  expect(
    screen.getByRole('button', {name: 'Occupancy type: more', selected: true}),
  ).toHaveTextContent('Government');
  await editorPage.openTab('Occupancy');
  expect(editorPage.queryDropdown('Occupancy type')).toHaveTextContent(/Government/);
});

test('"More" takes a storey count that is not offered', async () => {
  await renderEditor();

  await editorPage.openMore('Storeys above ground');
  await user.type(editorPage.getInput('Storeys above ground'), '12');
  await editorPage.pressButton('Done');

  expect(
    screen.getByRole('button', {name: 'Storeys above ground: more', selected: true}),
  ).toHaveTextContent('12');
  expect(editorPage.getTaxonomyString()).toBe('H:12');
});

test('a short window offers one row of choices, and names a value outside it', async () => {
  await renderEditor();
  await editorPage.chooseEssential('Wood');

  act(() => Dimensions.set({window: {...Dimensions.get('window'), height: 640}}));

  expect(editorPage.listEssentialChoices('Material type')).toHaveLength(3);
  expect(screen.getByRole('button', {name: 'Material type: more'})).toBeSelected();
  expect(screen.getByText('Wood')).toBeOnTheScreen();
});

test('Save says when the record is still a draft', async () => {
  await renderEditor();
  await editorPage.chooseEssential('Wood');

  await editorPage.save();

  expect(screen.getByText('Building 1 saved as a draft')).toBeOnTheScreen();
});

test('on a short window, the tabs are hidden while the keyboard is open', async () => {
  await renderEditor();
  act(() => Dimensions.set({window: {...Dimensions.get('window'), height: 640}}));

  act(() => DeviceEventEmitter.emit('keyboardWillShow', {endCoordinates: {height: 280}}));
  expect(screen.queryAllByRole('tab')).toHaveLength(0);

  act(() => DeviceEventEmitter.emit('keyboardWillHide'));
  expect(editorPage.getActiveTab()).toBe('Essentials');
});
