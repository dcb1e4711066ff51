import {buildForm} from '../../../tests/support/editor/buildForm';
import {
  getDetails,
  movePoint,
  setFootprintArea,
  typeDetailNumber,
  typeDetailText,
} from './detailEdits';
import {getQuantity, toDisplayValue} from './numberText';

const typeArea = (form, text) => typeDetailNumber(form, 'planAreaM2', {text, units: 'm'});

test('a casualty count goes to the damage and an occupant count to the exposure', () => {
  const typed = {text: '2', units: 'm'};
  const {content} = typeDetailNumber(
    typeDetailNumber(buildForm(), 'injured', typed),
    'dayOccupants',
    typed,
  );

  expect(content).toMatchObject({damage: {injured: 2}, exposure: {dayOccupants: 2}});
});

test.each(['planAreaM2', 'replacementCost'])(
  '%s typed in feet is displayed again as typed',
  key => {
    const form = typeDetailNumber(buildForm(), key, {text: '123,45', units: 'ft'});

    expect(toDisplayValue(getDetails(form)[key], 'ft', getQuantity(key))).toBe(123.45);
  },
);

test('erasing a typed plan area restores that of the footprint', () => {
  const form = typeArea(typeArea(setFootprintArea(buildForm(), 80), '95'), '');

  expect(form.content.exposure).toMatchObject({planAreaM2: 80, isPlanAreaTyped: false});
});

test('a move updates a derived plan area but not a typed one', () => {
  const forms = [setFootprintArea(buildForm(), 80), typeArea(buildForm(), '95')];
  const movedForms = forms.map(form => movePoint(form, {lat: 1, lon: 2}, 120));

  expect(movedForms.map(form => form.content.exposure.planAreaM2)).toEqual([120, 95]);
});

test.each([
  ['usd ', 'USD'],
  [' ', null],
])('the currency "%s" is stored as %s', (text, expectedCurrency) => {
  expect(typeDetailText(buildForm(), 'currency', text).content.exposure.currency).toBe(
    expectedCurrency,
  );
});
