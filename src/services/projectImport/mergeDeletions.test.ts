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

test('restoring a record takes its content from the file', async () => {
  const {team, lead, recordId} = await createTeamAndLead();
  await team.editRecord(recordId, {comment: 'Team edit'});
  await lead.editRecord(recordId, {comment: 'Lead edit'});
  await lead.deleteRecord(recordId);

  await lead.mergeArchive(await team.exportArchive(), {deletions: 'keep'});

  expect(await lead.listRecords()).toMatchObject([{comment: 'Team edit'}]);
});

test('the file of a photo that a merge deletes is removed', async () => {
  const {team, lead, recordId} = await createTeamAndLead(WITH_PHOTO);
  await team.editRecord(recordId, {photos: []});

  await lead.mergeArchive(await team.exportArchive());

  expect(listFiles(lead)).toEqual([]);
});
