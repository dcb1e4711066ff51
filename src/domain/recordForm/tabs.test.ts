import {buildForm} from '../../../tests/support/editor/buildForm';
import {FIELDS} from '../taxonomy/fields';
import {getDetails} from './detailEdits';
import {FORM_FIELDS, isFieldVisible, listSections} from './tabs';

test('every value of a record is on a tab', () => {
  const {isPlanAreaTyped, ...details} = getDetails(buildForm());
  const expectedKeys = [...FIELDS.map(field => field.key), ...Object.keys(details)];

  expect(new Set(FORM_FIELDS.map(field => field.key))).toEqual(new Set(expectedKeys));
});

test('separate directions give each axis its own section', () => {
  expect(listSections('lateralSystem', true)).toEqual([
    {keys: ['direction']},
    {axis: 'x', keys: ['lateral_system_x', 'ductility_x']},
    {axis: 'y', keys: ['lateral_system_y', 'ductility_y']},
  ]);
});

test('a field that does not apply is visible only while it holds a value', () => {
  expect(isFieldVisible({}, 'ductility_x')).toBe(false);
  expect(isFieldVisible({ductility_x: {code: 'DUC'}}, 'ductility_x')).toBe(true);
});
