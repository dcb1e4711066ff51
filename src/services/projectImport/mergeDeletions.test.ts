import {listFiles} from '../../../tests/support/import/readProjectState';
import {
  createSurvey,
  createTeamAndLead,
  restoreSurvey,
} from '../../../tests/support/import/testSurvey';

const WITH_PHOTO = [{photoCaptions: ['Front']}];
const EMPTY_DAY_RANGE = {firstDay: '2001-01-01', lastDay: '2001-01-01'};

describe.each([
  ['record', 'records', (survey, recordId) => survey.deleteRecord(recordId)],
  ['photo', 'photos', (survey, recordId) => survey.editRecord(recordId, {photos: []})],
])('a deleted %s', (_kind, stateKey, deleteTarget) => {
  const countTargets = async survey => (await survey.readState())[stateKey].length;

  test('is listed and deleted by default', async () => {
    const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
    await deleteTarget(team, recordId);

    const {deletions} = await lead.mergeArchive(await team.exportArchive());

    expect(deletions).toMatchObject([
      {deletedOn: 'incoming', defaultChoice: 'delete', record: {sequenceNumber: 1}},
    ]);
    expect(await countTargets(lead)).toBe(0);
  });

  test('is deleted by an export whose day range leaves out the record', async () => {
    const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
    await deleteTarget(team, recordId);

    await lead.mergeArchive(await team.exportArchive({dayRange: EMPTY_DAY_RANGE}));

    expect(await countTargets(lead)).toBe(0);
  });

  test('stays deleted here although the file has a later edit', async () => {
    const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
    await deleteTarget(lead, recordId);
    await team.editRecord(recordId, {comment: 'Later'});
    await team.editRecord(recordId, {comment: 'Latest'});

    const {deletions} = await lead.mergeArchive(await team.exportArchive());

    expect(deletions).toMatchObject([{deletedOn: 'local', defaultChoice: 'delete'}]);
    expect(await countTargets(lead)).toBe(0);
  });

  test('stays deleted if the deletion arrives before the content', async () => {
    const team = await createSurvey(WITH_PHOTO);
    const earlierArchive = await team.exportArchive();
    await deleteTarget(team, team.recordIds[0]);
    const lead = await restoreSurvey(await team.exportArchive());

    await lead.mergeArchive(earlierArchive);

    expect(await countTargets(lead)).toBe(0);
  });

  test('that the lead keeps survives a re-import and is restored on the device that deleted it', async () => {
    const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
    await deleteTarget(team, recordId);
    const archive = await team.exportArchive();

    await lead.mergeArchive(archive, {deletions: 'keep'});
    const secondPlan = await lead.mergeArchive(archive);
    const teamPlan = await team.mergeArchive(await lead.exportArchive());

    expect(secondPlan.deletions).toEqual([]);
    expect(teamPlan.deletions).toMatchObject([{deletedOn: 'local', defaultChoice: 'keep'}]);
    expect(await countTargets(team)).toBe(1);
    expect(await team.readState()).toEqual(await lead.readState());
  });

  test('that the lead restores is not deleted again by an earlier export of the deletion', async () => {
    const {lead, recordId, firstArchive} = await createTeamAndLead(WITH_PHOTO);
    await deleteTarget(lead, recordId);
    const archiveWithDeletion = await lead.exportArchive();

    await lead.mergeArchive(firstArchive, {deletions: 'keep'});
    await lead.mergeArchive(archiveWithDeletion);

    expect(await countTargets(lead)).toBe(1);
    expect((await lead.readState()).deletions).toEqual([]);
  });

  test('that the team leaves deleted against the choice of the lead is deleted for the lead too', async () => {
    const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
    await deleteTarget(team, recordId);
    await lead.mergeArchive(await team.exportArchive(), {deletions: 'keep'});
    const leadArchive = await lead.exportArchive();

    await team.mergeArchive(leadArchive, {deletions: 'delete'});
    await team.mergeArchive(leadArchive);
    await lead.mergeArchive(await team.exportArchive());

    expect([await countTargets(team), await countTargets(lead)]).toEqual([0, 0]);
  });

  test('can be deleted again after it was kept, even on a device whose clock is behind', async () => {
    const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2100, 0));
    await deleteTarget(team, recordId);
    clock.mockRestore();
    await lead.mergeArchive(await team.exportArchive(), {deletions: 'keep'});
    await team.mergeArchive(await lead.exportArchive());

    await deleteTarget(lead, recordId);
    await team.mergeArchive(await lead.exportArchive());

    expect(await countTargets(team)).toBe(0);
  });
});

test('a restored record has the later content of the two sides', async () => {
  const {lead, recordId, firstArchive} = await createTeamAndLead();
  await lead.editRecord(recordId, {comment: 'Lead edit'});
  await lead.deleteRecord(recordId);

  await lead.mergeArchive(firstArchive, {deletions: 'keep'});

  expect(await lead.listRecords()).toMatchObject([{comment: 'Lead edit'}]);
});

test("a deletion and its Undo do not outrank the lead's correction", async () => {
  const {team, lead, recordId} = await createTeamAndLead();
  await lead.editRecord(recordId, {comment: 'Lead edit'});
  await team.deleteRecord(recordId);
  await team.undoDeletion(recordId);

  await lead.mergeArchive(await team.exportArchive());

  expect(await lead.listRecords()).toMatchObject([{comment: 'Lead edit'}]);
});

test('keeping a photo does not outrank an edit that is merged afterwards', async () => {
  const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
  await team.editRecord(recordId, {photos: []});
  const archiveWithDeletion = await team.exportArchive();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2100, 0));
  await team.editRecord(recordId, {comment: 'Later'});
  clock.mockReturnValue(Date.UTC(2100, 1));
  await lead.mergeArchive(archiveWithDeletion, {deletions: 'keep'});
  clock.mockRestore();

  await lead.mergeArchive(await team.exportArchive());

  expect(await lead.listRecords()).toMatchObject([{comment: 'Later'}]);
  expect(await lead.getPhotos(recordId)).toHaveLength(1);
});

describe('an edit that follows a deletion', () => {
  const LATER_EDIT = {laterEditAt: expect.any(Number)};

  async function deleteAndEdit(deletingDevice, editingDevice, recordId) {
    await deletingDevice.deleteRecord(recordId);
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2100, 0));
    await editingDevice.editRecord(recordId, {comment: 'Later'});
    clock.mockRestore();
  }

  test.each([
    ['team', 'lead'],
    ['lead', 'team'],
  ])(
    'on the device of the %s is reported before the other deletions',
    async (deletingName, editingName) => {
      const devices = await createTeamAndLead([{}, {}]);
      const {team, lead} = devices;
      await devices[deletingName].deleteRecord(team.recordIds[0]);
      await deleteAndEdit(devices[deletingName], devices[editingName], team.recordIds[1]);

      const {deletions} = await lead.mergeArchive(await team.exportArchive());

      expect(deletions).toMatchObject([
        {...LATER_EDIT, record: {sequenceNumber: 2}},
        {laterEditAt: null},
      ]);
    },
  );

  test('is not reported again once the lead has confirmed the deletion', async () => {
    const {team, lead, recordId} = await createTeamAndLead();
    await deleteAndEdit(lead, team, recordId);
    await lead.mergeArchive(await team.exportArchive(), {deletions: 'delete'});

    const {deletions} = await lead.mergeArchive(await team.exportArchive());

    expect(deletions).toMatchObject([{laterEditAt: null}]);
  });

  test('includes the Undo of an exported deletion', async () => {
    const {team, lead, recordId} = await createTeamAndLead();
    await team.deleteRecord(recordId);
    await lead.mergeArchive(await team.exportArchive());
    await team.markExported();
    await team.undoDeletion(recordId);

    const {deletions} = await lead.mergeArchive(await team.exportArchive());

    expect(deletions).toMatchObject([LATER_EDIT]);
  });
});

test('the deletion of a record that was exported without its photos counts as not exported', async () => {
  const team = await createSurvey(WITH_PHOTO);
  await team.markExported({includesPhotos: false});

  await team.deleteRecord(team.recordIds[0]);

  expect(await team.getProject()).toMatchObject({unexportedCount: 1});
});

test('the file of a photo that a merge deletes is removed', async () => {
  const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
  await team.editRecord(recordId, {photos: []});

  await lead.mergeArchive(await team.exportArchive());

  expect(listFiles(lead)).toEqual([]);
});
