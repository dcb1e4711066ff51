import {EMPTY_CONTENT} from './emptyContent';
import {validateContent} from './validation';

const NEXT_YEAR = new Date().getFullYear() + 1;

function listReasons(content) {
  return [...validateContent({...EMPTY_CONTENT, ...content}).values()].map(error => error.reason);
}

test.each([
  [{storeys_above_ground: {code: 'HEX', num1: 200}}, []],
  [{storeys_above_ground: {code: 'HEX', num1: 201}}, ['outOfRange']],
  [{storeys_above_ground: {code: 'HEX', num1: 0}}, ['outOfRange']],
  [{storeys_above_ground: {code: 'HEX', num1: 2.5}}, ['notInteger']],
  [{storeys_above_ground: {code: 'HBET', num1: 3}}, ['numberRequired']],
  [{storeys_above_ground: {code: 'HBET', num1: 3, num2: 3}}, ['rangeOrder']],
  [{construction_year: {code: 'YEX', num1: 999}}, ['outOfRange']],
  [{construction_year: {code: 'YEX', num1: NEXT_YEAR}}, ['outOfRange']],
  [{occupancy_detail: {code: 'RES1'}}, ['notAllowed']],
])('the attributes %j give the errors %j', (attributes, expectedReasons) => {
  expect(listReasons({attributes})).toEqual(expectedReasons);
});

test('a negative occupant count is out of range', () => {
  expect(listReasons({exposure: {...EMPTY_CONTENT.exposure, dayOccupants: -1}})).toEqual([
    'outOfRange',
  ]);
});

test('a comment of 2,001 characters is too long', () => {
  expect(listReasons({comment: 'x'.repeat(2001)})).toEqual(['tooLong']);
});
