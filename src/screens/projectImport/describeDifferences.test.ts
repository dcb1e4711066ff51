import {i18n} from '@/i18n/i18n';
import {describeDifferences} from './describeDifferences';

const buildDifference = (kind, key, local, incoming) => ({kind, key, local, incoming});

function describeAsRows(differences, units = 'm') {
  const texts = describeDifferences(differences, i18n.getFixedT('en'), {language: 'en', units});
  return texts.map(({label, local, incoming}) => [label, local, incoming]);
}

test('a change to both directions is listed once, and a change to one names its axis', () => {
  expect(
    describeAsRows([
      buildDifference('attribute', 'material_type_x', undefined, {code: 'W'}),
      buildDifference('attribute', 'material_type_y', undefined, {code: 'W'}),
      buildDifference('attribute', 'lateral_system_y', {code: 'LWAL'}, undefined),
    ]),
  ).toEqual([
    ['Material type', 'Not set', 'Wood'],
    ['Lateral system (Y)', 'Wall', 'Not set'],
  ]);
});

test('details are given in words and in the chosen units', () => {
  expect(
    describeAsRows(
      [
        buildDifference('detail', 'planAreaM2', 0, 9.290304),
        buildDifference('detail', 'damageLevel', 'none', 'slight'),
      ],
      'ft',
    ),
  ).toEqual([
    ['Plan area', '0 ft²', '100 ft²'],
    ['Damage level', 'No damage', 'Slight'],
  ]);
});

test('a moved point is given with its distance', () => {
  expect(
    describeAsRows([
      buildDifference('location', 'location', {lat: 0, lon: 0}, {lat: 0.0001, lon: 0}),
    ]),
  ).toEqual([['Location (11.1 m apart)', '0.000000, 0.000000', '0.000100, 0.000000']]);
});
