import {screen} from '@testing-library/react-native';
import {TextInput} from 'react-native';
import {buildAttributes} from '../support/buildAttributes';
import {renderEditor} from '../support/editor/renderEditor';
import {editorPage} from '../support/pages/editorPage';

test('acceptance check 6: a height between 5 and 3 blocks the save with a range error', async () => {
  const app = await renderEditor();
  await editorPage.openTab('Height and age');
  await editorPage.chooseQualifier('Storeys above ground', 'Between');
  await editorPage.typeInto('Storeys above ground: from', '5');
  await editorPage.typeInto('Storeys above ground: to', '3');

  await editorPage.save();

  expect(screen.getByRole('alert')).toHaveTextContent(
    'The first number of the range must be less than the second.',
  );
  expect((await app.readStoredState()).records).toEqual([]);
});

test('Save opens the tab of an invalid field and focuses its input', async () => {
  await renderEditor();
  await editorPage.openTab('Exposure');
  await editorPage.typeInto('Occupants at night', '1,500');
  await editorPage.openTab('Roof');

  await editorPage.save();

  expect(editorPage.getActiveTab()).toBe('Exposure');
  expect(screen.getByRole('alert')).toHaveTextContent(/without a thousands separator/);
  expect(jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1).props['aria-label']).toBe(
    'Occupants at night',
  );
});

test('a qualifier without its number is reported only at Save', async () => {
  await renderEditor();
  await editorPage.openTab('Height and age');
  await editorPage.chooseQualifier('Year of construction or retrofit', 'Built before');
  expect(screen.queryByRole('alert')).toBeNull();

  await editorPage.save();

  expect(screen.getByRole('alert')).toHaveTextContent(/A number is missing/);
});

test.each([
  ['Height and age', 'Storeys above ground', '201', 'Enter a number from 1 to 200.'],
  [
    'Height and age',
    'Year of construction or retrofit',
    '999',
    `Enter a number from 1000 to ${new Date().getFullYear()}.`,
  ],
  ['Exposure', 'Dwellings', '2.5', 'Enter a whole number.'],
  ['Exposure', 'Currency', 'us', 'Enter a three-letter code, such as USD.'],
])(
  'on %s, %s "%s" shows its error once the input is left',
  async (tab, label, text, expectedError) => {
    await renderEditor();
    await editorPage.openTab(tab);

    await editorPage.typeInto(label, text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  },
);

test('a decimal comma and a lower-case currency are accepted', async () => {
  const app = await renderEditor();
  await editorPage.openTab('Exposure');
  await editorPage.typeInto('Replacement cost per m² of floor area', '850,5');
  await editorPage.typeInto('Currency', 'dop');

  await editorPage.save();

  expect((await app.readFirstRecord()).exposure).toMatchObject({
    replacementCost: 850.5,
    currency: 'DOP',
  });
});

describe('in feet', () => {
  const record = {
    attributes: buildAttributes({
      storeys_above_ground: {code: 'HEX', num1: 2},
      ground_floor_height: {code: 'HFEX', num1: 0.75},
    }),
    exposure: {replacementCost: 850, planAreaM2: 214, isPlanAreaTyped: true},
  };

  test('values are displayed converted and stored unchanged', async () => {
    const app = await renderEditor({records: [record], units: 'ft'});
    await editorPage.openTab('Height and age');
    expect(editorPage.getInput('Ground floor level above the ground')).toHaveDisplayValue('2.46');
    await editorPage.openTab('Exposure');
    expect(editorPage.getInput('Plan area')).toHaveDisplayValue('2303.48');
    expect(editorPage.getInput('Replacement cost per ft² of floor area')).toHaveDisplayValue(
      '78.97',
    );

    await editorPage.typeInto('Dwellings', '4');
    await editorPage.save();

    expect(await app.readFirstRecord()).toMatchObject({
      ...record,
      exposure: {...record.exposure, dwellingCount: 4},
    });
  });

  test('typed values are stored in metres', async () => {
    const app = await renderEditor({records: [record], units: 'ft'});
    await editorPage.openTab('Height and age');
    await editorPage.typeInto('Ground floor level above the ground', '5');
    await editorPage.openTab('Exposure');
    await editorPage.typeInto('Plan area', '1000');

    await editorPage.save();

    expect(await app.readFirstRecord()).toMatchObject({
      taxonomyString: 'H:2+HFEX:1.524',
      exposure: {planAreaM2: 92.903},
    });
  });
});
