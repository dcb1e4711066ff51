import {screen} from '@testing-library/react-native';
import {buildAttributes} from '../support/buildAttributes';
import {renderEditor} from '../support/editor/renderEditor';
import {editorPage} from '../support/pages/editorPage';
import {glossaryPage} from '../support/pages/glossaryPage';
import {mapPage} from '../support/pages/mapPage';
import {projectsPage} from '../support/pages/projectsPage';
import {settingsPage} from '../support/pages/settingsPage';
import {user} from '../support/user';

const CONCRETE_FRAME = buildAttributes({
  material_type: 'CR',
  material_technology: 'CIP',
  lateral_system: 'LFM',
  storeys_above_ground: {code: 'HEX', num1: 3},
});

test('acceptance check 5: a record is a hollow draft until it has a height', async () => {
  const app = await renderEditor();
  await editorPage.openTab('Material');
  await editorPage.chooseOption('Material type', 'Concrete, reinforced');
  await editorPage.openTab('Lateral system and ductility');
  await editorPage.chooseOption('Lateral system', 'Moment frame');
  await editorPage.save();
  expect((await app.readFirstRecord()).status).toBe('draft');
  expect(mapPage.isRecordHollow(1)).toBe(true);

  await mapPage.openRecord(1);
  await editorPage.openTab('Height and age');
  await editorPage.typeInto('Storeys above ground', '3');
  expect(editorPage.getStatus()).toBe('Complete');
  await editorPage.save();

  expect(await app.readFirstRecord()).toMatchObject({
    status: 'complete',
    taxonomyString: 'CR/LFM/H:3',
  });
  expect(mapPage.isRecordHollow(1)).toBe(false);
});

test('acceptance check 11: the form and its glossary entries change to Spanish, and the values stay', async () => {
  await renderEditor({records: [{attributes: CONCRETE_FRAME}]});
  await editorPage.goBack();
  await user.pressBack();
  await projectsPage.openSettings();
  await settingsPage.chooseOption('Español');
  await settingsPage.goBack();

  await mapPage.openProject('Ward 4');
  await mapPage.openRecord(1);
  await editorPage.openTab('Sistema lateral y ductilidad');

  expect(editorPage.getTitle()).toBe('Edificio 1');
  expect(editorPage.getTaxonomyString()).toBe('CR+CIP/LFM/H:3');
  expect(editorPage.queryDropdown('Sistema lateral')).toHaveTextContent(
    /Pórticos resistentes a momento/,
  );
  await editorPage.openTab('Material');
  await editorPage.openDropdown('Tipo de material');
  await editorPage.openGlossaryEntry('Concreto / Hormigón, reforzado o armado');
  expect(await screen.findByText(/^Concreto con barras o mallas de acero/)).toBeOnTheScreen();
});

test('Essentials precedes the thirteen other tabs', async () => {
  await renderEditor();

  expect(editorPage.listTabs()).toEqual([
    'Essentials',
    'Material',
    'Lateral system and ductility',
    'Height and age',
    'Occupancy',
    'Position and site',
    'Irregularity',
    'Exterior walls',
    'Roof',
    'Floor',
    'Exposure',
    'Damage',
    'Comments',
    'Photos',
  ]);
});

test('ductility appears only under a system that has one', async () => {
  await renderEditor();
  await editorPage.openTab('Lateral system and ductility');
  expect(editorPage.queryDropdown('Ductility')).toBeNull();

  await editorPage.chooseOption('Lateral system', 'Wall');
  await editorPage.chooseOption('Ductility', 'Non-ductile');

  expect(editorPage.getTaxonomyString()).toBe('LWAL+DNO');
});

test('a new material clears its children and keeps a system that it allows', async () => {
  await renderEditor({records: [{attributes: CONCRETE_FRAME}]});

  await editorPage.chooseEssential('Wood');

  expect(editorPage.getTaxonomyString()).toBe('W/LFM/H:3');
});

test('a drop-down finds a value by its code', async () => {
  await renderEditor();
  await editorPage.openTab('Material');
  await editorPage.openDropdown('Material type');

  await user.replaceText(screen.getByRole('searchbox'), 'mcf');

  expect(screen.getByRole('button', {name: 'Masonry, confined'})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Steel'})).toBeNull();
});

test('a drop-down clears its value', async () => {
  await renderEditor({records: [{attributes: CONCRETE_FRAME}]});
  await editorPage.openTab('Material');
  await editorPage.openDropdown('Material technology');

  await editorPage.pressButton('Clear value');

  expect(editorPage.getTaxonomyString()).toBe('CR/LFM/H:3');
});

test("a field's glossary entry opens without disturbing the edit", async () => {
  await renderEditor();
  await editorPage.chooseEssential('Wood');

  await editorPage.openGlossaryEntry('Material type');
  expect(await glossaryPage.findEntry('Material type')).toBeOnTheScreen();
  await glossaryPage.closeEntry();

  expect(editorPage.getTaxonomyString()).toBe('W');
});

test('damage and comments are saved', async () => {
  const app = await renderEditor();
  await editorPage.openTab('Damage');
  await user.press(screen.getByRole('radio', {name: 'Moderate'}));
  await editorPage.typeInto('Injured', '2');
  await editorPage.typeInto('Damage notes', 'Shear cracks');
  await editorPage.openTab('Comments');
  await editorPage.typeInto('Comments', '="O\'Neil" 100% 🏠');

  await editorPage.save();

  expect(await app.readFirstRecord()).toMatchObject({
    damage: {damageLevel: 'moderate', injured: 2, notes: 'Shear cracks'},
    comment: '="O\'Neil" 100% 🏠',
  });
});

describe('directions', () => {
  const SEPARATE = buildAttributes({material_type_x: 'CR', material_type_y: 'S'});

  test('each axis takes its own value, and Y follows the direction of X', async () => {
    await renderEditor();
    await editorPage.chooseEssential('Wood');
    await editorPage.openTab('Material');

    await editorPage.toggleDirections();
    await editorPage.chooseOption('Material type (Y)', 'Steel');
    await editorPage.chooseOption('Direction of the X axis', 'Parallel to street');

    expect(editorPage.getTaxonomyString()).toBe('DX+PF/W/DY+PO/S');
    expect(screen.getByText('Direction Y, perpendicular to the street')).toBeOnTheScreen();
  });

  test.each([
    ['Cancel', 'DX/CR/DY/S'],
    ['Use X for both', 'CR'],
  ])('joining them names the Y values, and "%s" gives %s', async (answer, expectedString) => {
    await renderEditor({records: [{attributes: SEPARATE}]});
    await editorPage.openTab('Material');

    await editorPage.toggleDirections();
    expect(
      screen.getByText('• Material type (Y): “Steel” becomes “Concrete, reinforced”'),
    ).toBeOnTheScreen();
    await editorPage.pressButton(answer);

    expect(editorPage.getTaxonomyString()).toBe(expectedString);
  });
});
