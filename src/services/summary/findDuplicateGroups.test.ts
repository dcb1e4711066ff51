import {createTestContext} from '../../../tests/support/createTestContext';
import {getHouseCenter, offsetCoordinate, ORIGIN} from '../../../tests/support/map/mapFixtures';
import {seedMapProject} from '../../../tests/support/map/seedMapProject';
import {collectQueryPlans} from '../../../tests/support/records/collectQueryPlans';
import {createRecordsFixture} from '../../../tests/support/records/createRecordsFixture';
import {SEED_TIME} from '../../../tests/support/records/seedRecords';
import {findDuplicateGroups} from './findDuplicateGroups';

describe.each(['android', 'ios'])('on %s', operatingSystem => {
  test('footprints decide where both records have one, and distance decides otherwise', async () => {
    const {context, simulator} = await createTestContext({operatingSystem});
    const project = await seedMapProject(context, simulator, {
      houseCount: 2,
      buildings: [
        offsetCoordinate(getHouseCenter(0), {eastM: -1.8}),
        offsetCoordinate(getHouseCenter(0), {eastM: 1.8}),
        offsetCoordinate(getHouseCenter(1), {eastM: -1.8}),
        ...[0, 2.9, 5.8, 8.9].map(eastM => offsetCoordinate(ORIGIN, {eastM})),
      ],
    });

    const groups = await findDuplicateGroups(context, project.id);

    expect(groups.map(({records}) => records.map(record => record.sequenceNumber))).toEqual([
      [1, 2],
      [4, 5, 6],
    ]);
    expect(groups.map(group => group.isOnOneFootprint)).toEqual([true, false]);
  });

  test('a deleted record is no duplicate', async () => {
    const samples = [ORIGIN, {...ORIGIN, deletedAt: SEED_TIME}];
    const {context, project} = await createRecordsFixture(samples, operatingSystem);

    expect(await findDuplicateGroups(context, project.id)).toEqual([]);
  });
});

test('2,500 records on one point are one group, read by three statements that sort nothing', async () => {
  const {context, project} = await createRecordsFixture(Array(2500).fill(ORIGIN));
  let groups;

  const plans = await collectQueryPlans(context.database, async database => {
    groups = await findDuplicateGroups({...context, database}, project.id);
  });

  expect(groups.map(group => group.records.length)).toEqual([2500]);
  expect(plans).toHaveLength(3);
  expect(plans.join()).not.toContain('TEMP B-TREE');
});

test('an aborted signal cancels the search', async () => {
  const {context, project} = await createRecordsFixture([ORIGIN, ORIGIN]);

  await expect(
    findDuplicateGroups(context, project.id, {signal: AbortSignal.abort()}),
  ).rejects.toMatchObject({code: 'cancelled'});
});
