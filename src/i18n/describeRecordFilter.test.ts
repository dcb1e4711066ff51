import {createFormatters} from './createFormatters';
import {describeEditDays, describeSubset} from './describeRecordFilter';
import {i18n} from './i18n';

const ENGLISH = {t: i18n.getFixedT('en'), language: 'en', ...createFormatters('en', 'm')};

test.each([
  [{kind: 'occupancy', value: 'RES'}, 'Occupancy: Residential'],
  [{kind: 'currency', value: 'USD'}, 'Currency: USD'],
  [{kind: 'storeys', value: {min: 13, max: null}}, 'Storeys: 13 or more'],
  [{kind: 'damage', value: null}, 'Damage: Not entered'],
  [{kind: 'day', value: '2024-03-01'}, 'Day surveyed: 1 Mar 2024'],
  [{kind: 'missing', value: 'planAreaM2'}, 'Plan area is missing'],
])('the subset %j reads "%s"', (subset, expectedLabel) => {
  expect(describeSubset(subset, ENGLISH)).toBe(expectedLabel);
});

test.each([
  ['2024-03-01', '2024-03-05', 'Last edited from 1 Mar 2024 to 5 Mar 2024'],
  ['2024-03-01', '2024-03-01', 'Last edited on 1 Mar 2024'],
  ['2024-03-01', null, 'Last edited on or after 1 Mar 2024'],
  [null, '2024-03-05', 'Last edited on or before 5 Mar 2024'],
  [null, null, null],
])('the edit days from %s to %s read "%s"', (firstDay, lastDay, expectedLabel) => {
  expect(describeEditDays({firstDay, lastDay}, ENGLISH)).toBe(expectedLabel);
});
