import {DAMAGE_LEVELS} from '@/types/record';
import {createRecordsFixture} from '../../../tests/support/records/createRecordsFixture';
import {SEED_TIME} from '../../../tests/support/records/seedRecords';
import {getProjectSummary} from './getProjectSummary';

const HOUR_MS = 60 * 60 * 1000;
const STOREY_VALUES = [
  undefined,
  'H99',
  ...[1, 3, 4, 7, 12].map(num1 => ({code: 'HBET', num1, num2: num1 + 1})),
  ...[1, 3, 13, 200].map(num1 => ({code: 'HEX', num1})),
];

/** 59 records and a deleted one. */
const SAMPLES = Array.from({length: 60}, (_, index) => ({
  fields: {
    material_type: ['CR', 'W', 'W', 'MAT99', undefined][index % 5],
    lateral_system: 'LWAL',
    occupancy_type: ['RES', 'COM', undefined][index % 3],
    storeys_above_ground: STOREY_VALUES[index % STOREY_VALUES.length],
  },
  damage: {damageLevel: DAMAGE_LEVELS[index % 7] ?? null},
  surveyorLabel: ['Team A', 'team a', "O'Neil 50%", '007'][index % 4],
  createdAt: SEED_TIME + index * HOUR_MS,
  deletedAt: index === 0 ? SEED_TIME : null,
}));

describe.each(['android', 'ios'])('on %s', operatingSystem => {
  let fixture;
  let summary;
  beforeAll(async () => {
    fixture = await createRecordsFixture(SAMPLES, operatingSystem);
    summary = await getProjectSummary(fixture.context, fixture.project.id);
  });

  test.each(['material', 'storeys', 'occupancy', 'damage', 'surveyor', 'day'])(
    'the %s bars partition the records, and each selects as many as it counts',
    async kind => {
      const bars = summary.charts[kind];

      const selections = await Promise.all(
        bars.map(({subset}) => fixture.listNumbers({filter: {subset}})),
      );

      expect(selections.map(numbers => numbers.length)).toEqual(bars.map(bar => bar.recordCount));
      expect(selections.flat().sort()).toEqual((await fixture.listNumbers()).sort());
    },
  );

  test('each figure equals the length of its list', async () => {
    expect(summary.recordCount).toBe(59);
    expect(await fixture.listNumbers({filter: {isDraft: true}})).toHaveLength(summary.draftCount);
    expect(await fixture.listNumbers({filter: {isDamaged: true}})).toHaveLength(
      summary.damagedCount,
    );
  });

  test.each([
    ['material', ['W', null, 'MAT99', 'CR']],
    ['damage', [...DAMAGE_LEVELS, null]],
    ['day', ['2024-03-03', '2024-03-02', '2024-03-01']],
  ])('the %s bars are in the order %j', (kind, expectedValues) => {
    expect(summary.charts[kind].map(bar => bar.subset.value)).toEqual(expectedValues);
  });
});

test('an empty project has no bars', async () => {
  const {context, project} = await createRecordsFixture([]);

  const {charts, ...figures} = await getProjectSummary(context, project.id);

  expect(figures).toEqual({recordCount: 0, draftCount: 0, damagedCount: 0});
  expect(Object.values(charts).flat()).toEqual([]);
});
