import {describeAttributeValue} from './describeAttribute';
import {i18n} from './i18n';

test.each([
  ['material_type_x', {code: 'W'}, 'es', 'm', 'Madera'],
  ['storeys_above_ground', {code: 'HBET', num1: 3, num2: 5}, 'en', 'm', '3 to 5'],
  ['storeys_above_ground', {code: 'H99'}, 'en', 'm', 'Unknown'],
  ['construction_year', {code: 'YPRE', num1: 1939}, 'en', 'm', '1939 or earlier'],
  ['ground_floor_height', {code: 'HFAPP', num1: 0.9144}, 'en', 'ft', 'About 3 ft'],
  ['ground_slope', {code: 'HD', num1: 10}, 'en', 'ft', '10°'],
])('describes %s %j in %s and %s as "%s"', (key, value, language, units, expectedText) => {
  expect(describeAttributeValue(key, value, i18n.getFixedT(language), {language, units})).toBe(
    expectedText,
  );
});
