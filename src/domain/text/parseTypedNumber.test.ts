import {parseTypedNumber} from './parseTypedNumber';

test.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['3.', 3],
  ['0,750', 0.75],
  ['1500', 1500],
  ['1 500', 1500],
  ['1,500,000', 1_500_000],
  ['1.500,25', 1500.25],
  ['1,500.25', 1500.25],
  ['-2', -2],
])('reads "%s" as %d', (text, expectedValue) => {
  expect(parseTypedNumber(text)).toEqual({kind: 'number', value: expectedValue});
});

test.each(['1,500', '1.500', '250.000'])('reports "%s" as ambiguous', text => {
  expect(parseTypedNumber(text).kind).toBe('ambiguous');
});

test.each(['abc', '1e3', '1.2.3', '1,50,0', '0x10', '-', '3 4'])('rejects "%s"', text => {
  expect(parseTypedNumber(text).kind).toBe('invalid');
});

test('reports blank text as empty', () => {
  expect(parseTypedNumber('  ').kind).toBe('empty');
});
