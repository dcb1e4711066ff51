import {createTestContext} from '../../tests/support/createTestContext';
import {listLatestAttributes} from './recordRepository';

test('the latest attributes are read in index order, without sorting the project', async () => {
  const {database} = (await createTestContext()).context;
  const planSteps = [];
  const planExecutor = {
    async execute(sql, parameters) {
      planSteps.push(...(await database.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
      return [];
    },
  };

  await listLatestAttributes(planExecutor, 'project', 300);

  expect(planSteps.map(step => step.detail)).toEqual([
    expect.stringMatching(/^SEARCH records USING INDEX/),
  ]);
});
