import {buildAttributes} from '../../../../tests/support/buildAttributes';
import {addFootprints} from '../../../../tests/support/import/createPackagedSurvey';
import {editArchivedDatabase} from '../../../../tests/support/import/editDatabase';
import {mergeOnDesktop} from '../../../../tests/support/import/gemDatabases';
import {
  createSurvey,
  createTeamAndLead,
  restoreSurvey,
} from '../../../../tests/support/import/testSurvey';
import {getHouseCenter} from '../../../../tests/support/map/mapFixtures';

/** GEM's columns can hold none of these values exactly. */
const EXACT_SAMPLE = {
  attributes: buildAttributes({
    lateral_system_x: 'LWAL',
    storeys_above_ground: {code: 'HEX', num1: 1},
    ground_floor_height: {code: 'HFEX', num1: 0.3048},
    occupancy_type: 'RES',
    occupancy_detail: 'RES6',
    plan_shape: 'PLFP',
    building_position: 'BP99',
  }),
  exposure: {currency: 'VES'},
  damage: {damageLevel: 'unknown'},
};

/** Sets DATE_CHNG as the desktop tool would at `date`, in place of the trigger's current time. */
const buildDatedUpdate = (table: string, assignments: string, date: string) =>
  `DROP TRIGGER ${table}_UPDATE; UPDATE ${table} SET ${assignments}, DATE_CHNG = '${date}';`;

async function mergeDesktopEdit(sample, sql: string) {
  const {lead, firstArchive, recordId} = await createTeamAndLead([sample]);
  const [original] = await lead.listRecords();
  const plan = await lead.mergeArchive(await editArchivedDatabase(firstArchive, sql));
  const [record] = await lead.listRecords();
  return {original, record, plan, photos: await lead.getPhotos(recordId)};
}

test('an edit survives, and each exact value that still maps to its column stands', async () => {
  const {original, record, plan} = await mergeDesktopEdit(
    EXACT_SAMPLE,
    'UPDATE GEM_OBJECT SET STORY_AG_1 = 4',
  );

  expect(plan.counts.updated).toBe(1);
  expect(record).toMatchObject({
    exposure: original.exposure,
    damage: original.damage,
    createdAt: original.createdAt,
  });
  expect(record.attributes).toEqual({
    ...original.attributes,
    storeys_above_ground: {code: 'HEX', num1: 4},
  });
});

test("GEM's value replaces an exact value that no longer maps to it", async () => {
  const {record} = await mergeDesktopEdit(
    EXACT_SAMPLE,
    "UPDATE GEM_OBJECT SET OCCUPCY_DT = 'RES1', PLAN_SHAPE = NULL; UPDATE GED SET CURRENCY = 'USD'; UPDATE CONSEQUENCES SET DAMAGE = 'DG2'",
  );

  expect(record).toMatchObject({
    attributes: {occupancy_detail: {code: 'RES1'}},
    exposure: {currency: 'USD'},
    damage: {damageLevel: 'moderate'},
  });
  expect(record.attributes).not.toHaveProperty('plan_shape');
});

test('a new grade replaces "no damage" without leaving its note', async () => {
  const {record} = await mergeDesktopEdit(
    {damage: {damageLevel: 'none', notes: 'Checked'}},
    "UPDATE CONSEQUENCES SET DAMAGE = 'DG1'",
  );

  expect(record.damage).toMatchObject({damageLevel: 'slight', notes: 'Checked'});
});

test("an edit is dated by the latest DATE_CHNG among the record's rows", async () => {
  const {record} = await mergeDesktopEdit(
    {},
    buildDatedUpdate('GEM_OBJECT', "COMMENTS = 'Edited'", '2100-01-01 08:00:00') +
      buildDatedUpdate('GED', 'DAY_OCC = 3', '2100-02-01 08:00:00'),
  );

  expect(record.updatedAt).toBe(Date.parse('2100-02-01T08:00'));
});

test('an edit wins although the clock of the desktop is behind', async () => {
  const {record} = await mergeDesktopEdit(
    {},
    buildDatedUpdate('GED', 'DAY_OCC = 3', '2001-01-01 00:00:00'),
  );

  expect(record.exposure.dayOccupants).toBe(3);
});

test('an export from another time zone is not taken for an edit', async () => {
  const date = '2100-01-01 08:00:00';
  const updates = ['GEM_OBJECT', 'GED', 'CONSEQUENCES'].map(table =>
    buildDatedUpdate(table, `DATE_MADE = '${date}'`, date),
  );

  const {original, record} = await mergeDesktopEdit(
    {},
    `${updates.join('')} UPDATE LINTEL_RECORD SET GEM_DATE = '${date}'`,
  );

  expect(record).toEqual(original);
});

test('a moved point loses the area and the properties of its footprint', async () => {
  const team = await createSurvey([{coordinate: getHouseCenter(0)}]);
  await addFootprints(team);

  const lead = await restoreSurvey(
    await editArchivedDatabase(await team.exportArchive(), 'UPDATE GEM_OBJECT SET X = 10'),
  );

  expect(await lead.listRecords()).toMatchObject([
    {lon: 10, locationSource: 'moved', footprintProperties: null, exposure: {planAreaM2: null}},
  ]);
});

test('an edited caption survives', async () => {
  const {photos} = await mergeDesktopEdit(
    {photoCaptions: ['Front']},
    "UPDATE MEDIA_DETAIL SET COMMENTS = 'North side'",
  );

  expect(photos).toMatchObject([{caption: 'North side'}]);
});

test('a deleted building is offered as a deletion', async () => {
  const {record, plan} = await mergeDesktopEdit(
    {},
    'PRAGMA foreign_keys = ON; DELETE FROM GEM_OBJECT',
  );

  expect(plan.deletions).toMatchObject([{deletedOn: 'incoming', photo: null}]);
  expect(record).toBeUndefined();
});

test('a deleted photo is offered as a deletion', async () => {
  const {photos, plan} = await mergeDesktopEdit(
    {photoCaptions: ['Front']},
    'DELETE FROM MEDIA_DETAIL',
  );

  expect(plan.deletions).toMatchObject([{deletedOn: 'incoming', description: 'Front'}]);
  expect(photos).toEqual([]);
});

test.each([
  ["'{'"],
  ["json_set(CONTENT, '$.attributes.plan_shape.code', 'NONSENSE')"],
  [`json_set(CONTENT, '$.retainedGemValues', json('{"SAMPLE_GRP":"GRP9"}'))`],
])("a record whose extra content is %s is read from GEM's columns and reported", async content => {
  const team = await createSurvey([{comment: 'Corner shop'}]);

  const lead = await restoreSurvey(
    await editArchivedDatabase(
      await team.exportArchive(),
      `UPDATE LINTEL_RECORD SET CONTENT = ${content}`,
    ),
  );

  expect(await lead.listRecords()).toMatchObject([
    {id: team.recordIds[0], comment: 'Corner shop', retainedGemValues: null},
  ]);
  expect(lead.source.notices).toMatchObject([{reason: 'extraDataInvalid'}]);
});

describe('a desktop merge of two exports', () => {
  let team;
  let lead;
  let mergedArchive;

  beforeAll(async () => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-03-02T09:00:00.250'));
    ({team, lead} = await createTeamAndLead([{comment: 'Original'}]));
    clock.mockReturnValue(Date.parse('2026-03-03T09:00:00.250'));
    await team.editRecord(team.recordIds[0], {
      comment: 'Corrected',
      attributes: EXACT_SAMPLE.attributes,
    });
    await addFootprints(team);
    await team.addRecord({
      ...EXACT_SAMPLE,
      coordinate: getHouseCenter(0),
      damage: {damageLevel: 'none', injured: 1, missing: 1},
      photoCaptions: ['Front'],
    });
    // Android adds this table to every database that it opens for writing.
    const leadArchive = await editArchivedDatabase(
      await lead.exportArchive(),
      'CREATE TABLE android_metadata (locale)',
    );
    mergedArchive = await mergeOnDesktop(leadArchive, await team.exportArchive());
    clock.mockRestore();
  });

  test("is restored from GEM's rows where the extra rows are stale or absent", async () => {
    const survey = await restoreSurvey(mergedArchive);

    const records = await survey.listRecords();
    expect(records).toMatchObject([
      {sequenceNumber: 1, comment: 'Corrected'},
      {
        sequenceNumber: 2,
        surveyorLabel: 'Team A',
        attributes: {occupancy_detail: {code: 'RES99'}},
        damage: {damageLevel: 'none', missing: 1, notes: ''},
      },
    ]);
    expect(records[1].attributes).not.toHaveProperty('lateral_system_y');
    expect(await survey.getPhotos(records[1].id)).toMatchObject([{caption: 'Front'}]);
  });

  test('changes nothing in a project that has the exact records', async () => {
    const expectedState = await team.readState();

    const plan = await team.mergeArchive(mergedArchive);

    expect(plan.counts).toMatchObject({unchanged: 2});
    expect(await team.readState()).toEqual(expectedState);
  });

  test('is replaced by the exact records when their export arrives later', async () => {
    const survey = await restoreSurvey(mergedArchive);

    await survey.mergeArchive(await team.exportArchive());

    expect((await survey.readState()).records).toEqual((await team.readState()).records);
  });

  test('brings a later edit without losing the exact values of the project', async () => {
    const survey = await restoreSurvey(await team.exportArchive());
    const originals = await survey.listRecords();

    await survey.mergeArchive(
      await editArchivedDatabase(
        mergedArchive,
        buildDatedUpdate('GEM_OBJECT', "COMMENTS = 'Checked'", '2100-01-01 00:00:00'),
      ),
    );

    expect(await survey.listRecords()).toEqual(
      originals.map(record => ({
        ...record,
        comment: 'Checked',
        updatedAt: Date.parse('2100-01-01T00:00'),
        exportState: 'changed',
      })),
    );
  });
});
