import {buildForm} from '../../../tests/support/editor/buildForm';
import {typeAttributeNumber} from './attributeEdits';
import {typeDetailNumber} from './detailEdits';
import {validateForm} from './validateForm';

test.each([
  ['1,500', 'ambiguous'],
  ['abc', 'invalid'],
  ['-1', 'outOfRange'],
  ['1,5', undefined],
])('a cost of "%s" gives the error %s', (text, expectedReason) => {
  const form = typeDetailNumber(buildForm(), 'replacementCost', {text, units: 'm'});

  expect(validateForm(form).get('replacementCost')?.reason).toBe(expectedReason);
});

test('unparsed text in a numeric attribute is reported under its field', () => {
  const form = typeAttributeNumber(buildForm(), 'construction_year', 'num1', {
    text: '1.985',
    units: 'm',
  });

  expect([...validateForm(form)]).toEqual([['construction_year', {reason: 'ambiguous'}]]);
});
