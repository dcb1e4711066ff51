import {createProject} from '@/services/projects';
import {RECORD_ORDERS} from '@/types/recordList';
import {saveSampleRecord} from '../../dev/sampleData/saveSampleRecord';
import {createTestContext} from '../../tests/support/createTestContext';
import {collectQueryPlans} from '../../tests/support/records/collectQueryPlans';
import {
  createRecordsFixture,
  DEFAULT_QUERY,
} from '../../tests/support/records/createRecordsFixture';
import {CONCRETE_FIELDS, SEED_TIME, seedRecords} from '../../tests/support/records/seedRecords';
import {countRecords, listRecordPage} from './recordListRepository';
import {writeRecords} from './recordRepository';

/** Every sort value is shared by more than a page of records, and every number by several. */
const TIED_SAMPLES = Array.from({length: 150}, (_, index) => ({
  fields: [{}, CONCRETE_FIELDS, {material_type: 'W'}][index % 3],
  sequenceNumber: (index % 7) + 8,
  createdAt: SEED_TIME + (index % 2),
  updatedAt: SEED_TIME - (index % 2),
}));

const ORDER_CLAUSES = {
  newest: 'created_at DESC, sequence_number DESC, rowid DESC',
  oldest: 'created_at, sequence_number, rowid',
  lastEdited: 'updated_at DESC, sequence_number DESC, rowid DESC',
  status: 'status DESC, sequence_number DESC, rowid DESC',
  taxonomy: 'taxonomy_string, sequence_number, rowid',
};

describe.each(['android', 'ios'])('on %s', operatingSystem => {
  test.each([
    ['newest', [3, 2, 1]],
    ['oldest', [1, 2, 3]],
    ['lastEdited', [1, 3, 2]],
    ['status', [2, 1, 3]],
    ['taxonomy', [2, 3, 1]],
  ])('the order %s gives %j', async (order, expectedNumbers) => {
    const {listNumbers} = await createRecordsFixture(
      [{fields: {material_type: 'W'}, updatedAt: SEED_TIME + 9000}, {}, {fields: CONCRETE_FIELDS}],
      operatingSystem,
    );

    expect(await listNumbers({order})).toEqual(expectedNumbers);
  });

  test.each(RECORD_ORDERS)('pages in the order %s skip and repeat no tied record', async order => {
    const {context, listRecords} = await createRecordsFixture(TIED_SAMPLES, operatingSystem);

    expect((await listRecords({order})).map(({id}) => ({id}))).toEqual(
      await context.database.execute(`SELECT id FROM records ORDER BY ${ORDER_CLAUSES[order]}`),
    );
  });

  test('the records of a searched number come first, and on no later page', async () => {
    const samples = [...Array(60).fill({comment: 'Lot 12'}), {sequenceNumber: 12, isLocal: false}];
    const {listNumbers} = await createRecordsFixture(samples, operatingSystem);

    const numbers = await listNumbers({searchText: '12'});

    expect(numbers.slice(0, 4)).toEqual([12, 12, 60, 59]);
    expect(numbers).toHaveLength(61);
  });

  test('deleted records and other projects are neither listed nor counted', async () => {
    const samples = [{}, {deletedAt: SEED_TIME}, {fields: CONCRETE_FIELDS}];
    const {context, project, listNumbers} = await createRecordsFixture(samples, operatingSystem);
    await seedRecords(context, samples);
    const criteria = {filter: {isDraft: true}, searchText: ''};

    expect(await listNumbers()).toEqual([3, 1]);
    expect(await countRecords(context.database, project.id, criteria)).toEqual({
      matchCount: 1,
      totalCount: 2,
    });
  });
});

test('a saved record keeps its index among records with the same sort value', async () => {
  const {context, records, listNumbers} = await createRecordsFixture([{}, {}, {}]);

  await writeRecords(context.database, [{...records[0], comment: 'Checked'}]);

  expect(await listNumbers({order: 'taxonomy'})).toEqual([1, 2, 3]);
});

test.each(RECORD_ORDERS)(
  'each page in the order %s seeks an index and sorts nothing',
  async order => {
    const {context, listRecords} = await createRecordsFixture(TIED_SAMPLES);

    const plans = await collectQueryPlans(context.database, executor =>
      listRecords({order}, executor),
    );

    const laterPagePlans = plans.filter(plan => plan.startsWith('SEARCH records')).slice(1);
    expect(plans.join()).not.toMatch(/SCAN|TEMP B-TREE/);
    expect(new Set(laterPagePlans.map(plan => /[<>]\?\)$/.test(plan)))).toEqual(new Set([true]));
  },
);

test('a record carries its first photo', async () => {
  const testContext = await createTestContext();
  const {context} = testContext;
  const project = await createProject(context, {name: 'Ward 4', surveyorLabel: 'Team A'});
  await saveSampleRecord(testContext, project.id, {photoCaptions: ['Front', 'Side']});
  await saveSampleRecord(testContext, project.id);

  const {records} = await listRecordPage(context.database, project.id, DEFAULT_QUERY, null);

  expect(records).toMatchObject([{firstPhoto: null}, {firstPhoto: {caption: 'Front'}}]);
});
