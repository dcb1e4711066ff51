import {createTestContext} from '../../tests/support/createTestContext';
import {collectQueryPlans} from '../../tests/support/records/collectQueryPlans';
import {listLatestAttributes} from './recordRepository';

test('the latest attributes are read in index order, without sorting the project', async () => {
  const {database} = (await createTestContext()).context;

  const plans = await collectQueryPlans(database, executor =>
    listLatestAttributes(executor, 'project', 300),
  );

  expect(plans).toEqual([expect.stringMatching(/^SEARCH records USING INDEX [^;]+$/)]);
});
