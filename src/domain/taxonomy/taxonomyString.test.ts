import {buildAttributes} from '../../../tests/support/buildAttributes';
import {
  buildFullTaxonomyString,
  buildShortTaxonomyString,
  buildTaxonomyString,
} from './taxonomyString';

const FRAME = {material_type: 'CR', lateral_system: 'LFM'};
const THREE_STOREYS = {storeys_above_ground: {code: 'HEX', num1: 3}};

test.each([
  ['is empty for an empty record', {}, ''],
  ['writes equal directions once', FRAME, 'CR/LFM'],
  ['writes both directions if they differ', {...FRAME, material_type_y: 'S'}, 'DX/CR/LFM/DY/S/LFM'],
  ['starts with PF if X is along the street', {...FRAME, direction: 'PF'}, 'PF/CR/LFM'],
  ['omits a chosen unknown', {material_type: 'W', lateral_system: 'L99'}, 'W'],
  ['keeps a 99 code that carries information', {material_type: 'M99'}, 'M99'],
  [
    'joins the fields of an attribute with +',
    {material_type: 'S', steel_connection: 'BOL'},
    'S+BOL',
  ],
  [
    'writes a range in ascending order',
    {construction_year: {code: 'YBET', num1: 1950, num2: 1965}},
    'YBET:1950,1965',
  ],
  [
    'adds the secondary irregularity after a primary one',
    {structural_regularity: 'IRIR', vertical_irregularity_primary: 'IRVP:SHC'},
    'IRIR+IRVP:SHC+IRVS:IRN',
  ],
])('the short form %s', (_description, fields, expectedString) => {
  expect(buildShortTaxonomyString(buildAttributes(fields))).toBe(expectedString);
});

test('screens write an exact storey count as H', () => {
  expect(buildTaxonomyString(buildAttributes({...FRAME, ...THREE_STOREYS}))).toBe('CR/LFM/H:3');
});

test('the full form has 16 segments for an empty record', () => {
  expect(buildFullTaxonomyString({}).split('/').filter(Boolean)).toHaveLength(16);
});

test('the full form gives each applicable unset field its unknown code', () => {
  const segments = buildFullTaxonomyString(buildAttributes({material_type: 'MR'})).split('/');

  expect(segments[1]).toBe('MR+MUN99+MR99+MO99');
});
