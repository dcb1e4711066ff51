import fc from 'fast-check';
import {buildAttributes} from '../../../tests/support/buildAttributes';
import {buildForm} from '../../../tests/support/editor/buildForm';
import {editedFormArbitrary} from '../../../tests/support/editor/formArbitraries';
import {hasSeparateDirections} from '../taxonomy/attributes';
import {buildTaxonomyString} from '../taxonomy/taxonomyString';
import {
  applyFavourite,
  chooseCode,
  setDirectionsSeparate,
  typeAttributeNumber,
} from './attributeEdits';
import {validateForm} from './validateForm';

const STOREYS = 'storeys_above_ground';

const getString = form => buildTaxonomyString(form.content.attributes);
const typeStoreys = (form, text, bound = 'num1') =>
  typeAttributeNumber(form, STOREYS, bound, {text, units: 'm'});

test('a choice applies to both axes until the directions are separated', () => {
  const form = chooseCode(buildForm(), 'material_type_x', 'CR');
  const separateForm = chooseCode(setDirectionsSeparate(form, true), 'material_type_x', 'S');

  expect([getString(form), getString(separateForm)]).toEqual(['CR', 'DX/S/DY/CR']);
});

test('joining the directions keeps the X values', () => {
  const form = buildForm({material_type_x: 'W', material_type_y: 'S', lateral_system_y: 'LFBR'});

  expect(getString(setDirectionsSeparate(form, false))).toBe('W');
});

test.each([{}, {[STOREYS]: 'H99'}])('a number typed over %j is exact', fields => {
  expect(getString(typeStoreys(buildForm(fields), '3'))).toBe('H:3');
});

test('erasing an exact number clears the field', () => {
  expect(typeStoreys(typeStoreys(buildForm(), '3'), '').content.attributes).toEqual({});
});

test('retyping the storeys keeps the storeys below ground', () => {
  const form = buildForm({
    [STOREYS]: {code: 'HEX', num1: 3},
    storeys_below_ground: {code: 'HBEX', num1: 1},
  });

  expect(getString(typeStoreys(typeStoreys(form, ''), '4'))).toBe('H:4+HBEX:1');
});

test.each([
  ['HAPP', {code: 'HAPP', num1: 3}],
  ['H99', {code: 'H99'}],
])('changing a range to %s keeps only the numbers that it takes', (code, expectedValue) => {
  const form = buildForm({[STOREYS]: {code: 'HBET', num1: 3, num2: 5}});

  expect(chooseCode(form, STOREYS, code).content.attributes[STOREYS]).toEqual(expectedValue);
});

test('typing one bound keeps the unparsed text of the other', () => {
  const form = typeStoreys(chooseCode(buildForm(), STOREYS, 'HBET'), 'x');

  expect(typeStoreys(form, '5', 'num2').typedTexts).toEqual({
    [`${STOREYS}.num1`]: 'x',
    [`${STOREYS}.num2`]: '5',
  });
});

test('a height typed in feet is stored in metres', () => {
  const form = typeAttributeNumber(typeStoreys(buildForm(), '1'), 'ground_floor_height', 'num1', {
    text: '3',
    units: 'ft',
  });

  expect(getString(form)).toBe('H:1+HFEX:0.9144');
});

test('a favourite replaces the typed text of a number that it overwrites', () => {
  const favourite = buildAttributes({[STOREYS]: {code: 'HEX', num1: 4}});

  expect(applyFavourite(typeStoreys(buildForm(), 'x'), favourite).typedTexts).toEqual({});
});

test('a favourite with different axes separates the directions', () => {
  const form = applyFavourite(buildForm(), buildAttributes({material_type_y: 'S'}));

  expect(form.areDirectionsSeparate).toBe(true);
});

test('any sequence of edits and favourites leaves a valid record with no hidden Y value', () => {
  fc.assert(
    fc.property(editedFormArbitrary, form => {
      expect([...validateForm(form)]).toEqual([]);
      expect(hasSeparateDirections(form.content.attributes) && !form.areDirectionsSeparate).toBe(
        false,
      );
    }),
    {seed: 1, numRuns: 300},
  );
});
