import {FIELDS} from './fields';
import {getOptions} from './options';
import {TERMS, TERMS_BY_FIELD} from './terms';

const listCodes = (attributes, key) => getOptions(attributes, key).map(term => term.code);

test('the taxonomy has 340 distinct codes in 32 fields', () => {
  expect(new Set(TERMS.map(term => term.code)).size).toBe(340);
  expect(new Set(FIELDS.map(field => field.name)).size).toBe(32);
});

test('every code is offered under some parent, apart from the direction markers', () => {
  const offeredCodes = FIELDS.flatMap(({key, parent, parentKey}) =>
    parent
      ? TERMS_BY_FIELD[parent].flatMap(({code}) => listCodes({[parentKey]: {code}}, key))
      : listCodes({}, key),
  );

  const otherCodes = TERMS.map(term => term.code).filter(code => !offeredCodes.includes(code));

  expect(otherCodes).toEqual(['DX', 'DY', 'OF']);
});

test('earth allows only five lateral systems', () => {
  expect(listCodes({material_type_x: {code: 'EU'}}, 'lateral_system_x')).toEqual([
    'L99',
    'LN',
    'LWAL',
    'LH',
    'LO',
  ]);
});

test('the material of one axis does not limit the other axis', () => {
  expect(listCodes({material_type_x: {code: 'EU'}}, 'lateral_system_y')).toHaveLength(12);
});

test('ductility does not apply to a building without a lateral system', () => {
  expect(listCodes({lateral_system_x: {code: 'LN'}}, 'ductility_x')).toEqual([]);
});
