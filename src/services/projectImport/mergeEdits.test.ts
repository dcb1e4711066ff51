import {writeRecords} from '@/database/recordRepository';
import {addFootprints} from '../../../tests/support/import/createPackagedSurvey';
import {editArchivedDatabase} from '../../../tests/support/import/editDatabase';
import {
  createSurvey,
  createTeamAndLead,
  restoreSurvey,
} from '../../../tests/support/import/testSurvey';
import {getHouseCenter, ORIGIN} from '../../../tests/support/map/mapFixtures';

const listComments = async survey => (await survey.listRecords()).map(record => record.comment);
const listCaptions = async (survey, recordId) =>
  (await survey.getPhotos(recordId)).map(photo => photo.caption).sort();

async function overwriteFirstRecord(survey, changes) {
  const [record] = await survey.listRecords();
  await writeRecords(survey.context.database, [{...record, ...changes}]);
}

test('the plan counts new, updated, unchanged and older records, and the later edit wins', async () => {
  const {team, lead} = await createTeamAndLead([{}, {}, {}]);
  await team.editRecord(team.recordIds[0], {comment: 'Team edit'});
  await lead.editRecord(team.recordIds[1], {comment: 'Lead edit'});
  await team.addRecord({comment: 'Added'});

  const plan = await lead.mergeArchive(await team.exportArchive());

  expect(plan.counts).toEqual({new: 1, updated: 1, unchanged: 1, older: 1});
  expect(await listComments(lead)).toEqual(['Team edit', 'Lead edit', '', 'Added']);
});

test('a difference has the values of both sides', async () => {
  const {team, lead, recordId} = await createTeamAndLead([{coordinate: ORIGIN, comment: 'Old'}]);
  const coordinate = getHouseCenter(0);
  await team.editRecord(recordId, {
    coordinate,
    comment: 'New',
    attributes: {occupancy_type: {code: 'RES'}},
  });

  const {differences} = await lead.mergeArchive(await team.exportArchive());

  expect(differences).toMatchObject([{record: {sequenceNumber: 1}, defaultChoice: 'incoming'}]);
  expect(differences[0].differences).toEqual([
    {kind: 'location', key: 'location', local: ORIGIN, incoming: coordinate},
    {kind: 'attribute', key: 'occupancy_type', local: undefined, incoming: {code: 'RES'}},
    {kind: 'detail', key: 'comment', local: 'Old', incoming: 'New'},
  ]);
});

test('both devices break a tie in the same way', async () => {
  const {team, lead} = await createTeamAndLead();
  await overwriteFirstRecord(team, {comment: 'Team edit'});
  await overwriteFirstRecord(lead, {comment: 'Lead edit'});
  const leadArchive = await lead.exportArchive();

  await lead.mergeArchive(await team.exportArchive());
  await team.mergeArchive(leadArchive);

  expect(await listComments(lead)).toEqual(await listComments(team));
});

test.each([
  ['local', 'team', 'Original'],
  ['incoming', 'lead', 'Original'],
])(
  'choosing the %s version against a later %s edit survives a re-import and reaches the team',
  async (differences, editor, expectedComment) => {
    const devices = await createTeamAndLead([{comment: 'Original'}]);
    const {team, lead} = devices;
    await overwriteFirstRecord(devices[editor], {comment: 'Later', updatedAt: Date.UTC(2100, 0)});
    const archives = [await team.exportArchive(), await lead.exportArchive()];

    await lead.mergeArchive(archives[0], {differences});
    for (const archive of archives) {
      await lead.mergeArchive(archive);
    }
    await team.mergeArchive(await lead.exportArchive());

    expect(await listComments(lead)).toEqual([expectedComment]);
    expect(await team.readState()).toEqual(await lead.readState());
  },
);

test('a record that was created here stays local when a merge updates it', async () => {
  const {team, lead, recordId} = await createTeamAndLead();
  await lead.editRecord(recordId, {comment: 'Lead edit'});
  await lead.addRecord();

  await team.mergeArchive(await lead.exportArchive());

  expect(await team.listRecords()).toMatchObject([
    {comment: 'Lead edit', isLocal: true},
    {isLocal: false},
  ]);
});

test('only the records that a merge adds, changes or deletes count as not exported', async () => {
  const {team, lead} = await createTeamAndLead([{}, {}, {}]);
  await team.editRecord(team.recordIds[0], {comment: 'Edited'});
  await team.deleteRecord(team.recordIds[1]);
  await team.addRecord();
  const archive = await team.exportArchive();

  await lead.mergeArchive(archive);
  expect(await lead.getProject()).toMatchObject({unexportedCount: 3});

  await lead.markExported();
  await lead.mergeArchive(archive);
  expect(await lead.getProject()).toMatchObject({unexportedCount: 0});
});

test('a year from a device whose clock is ahead does not block a correction', async () => {
  const {team, lead, recordId} = await createTeamAndLead();
  const buildYear = num1 => ({construction_year: {code: 'YEX', num1}});
  await overwriteFirstRecord(team, {attributes: buildYear(2099), updatedAt: Date.UTC(2100, 0)});
  await lead.mergeArchive(await team.exportArchive());

  await lead.editRecord(recordId, {comment: 'Corrected'});

  expect(await listComments(lead)).toEqual(['Corrected']);
  await expect(lead.editRecord(recordId, {attributes: buildYear(2100)})).rejects.toMatchObject({
    code: 'invalidRecord',
  });
});

describe('footprints', () => {
  test('a link, its properties and its area are no difference', async () => {
    const {team, lead} = await createTeamAndLead([{coordinate: getHouseCenter(0)}]);
    await addFootprints(team);

    const plan = await lead.mergeArchive(await team.exportArchive());

    expect(plan).toMatchObject({counts: {unchanged: 1}, differences: []});
  });

  test('a device without the layer receives the areas that the team derived later', async () => {
    const {team, lead} = await createTeamAndLead([{coordinate: getHouseCenter(0)}]);
    await addFootprints(team);

    await lead.mergeArchive(await team.exportArchive());

    expect(await lead.readState()).toEqual(await team.readState());
    expect(await lead.getProject()).toMatchObject({unexportedCount: 0});
  });

  test('new and moved records are linked to the footprints of this device', async () => {
    const {team, lead} = await createTeamAndLead([
      {coordinate: getHouseCenter(0)},
      {coordinate: getHouseCenter(0)},
    ]);
    await addFootprints(lead);
    await team.editRecord(team.recordIds[0], {coordinate: getHouseCenter(1)});
    await team.editRecord(team.recordIds[1], {coordinate: ORIGIN});
    await team.addRecord({coordinate: getHouseCenter(2)});

    await lead.mergeArchive(await team.exportArchive());

    expect(await lead.listRecords()).toMatchObject([
      {footprintProperties: {id: 101}, exposure: {planAreaM2: expect.closeTo(16, 0)}},
      {footprintId: null, footprintProperties: null, exposure: {planAreaM2: null}},
      {footprintProperties: {id: 102}},
    ]);
  });

  test('an updated record keeps the area of a footprint layer that was removed here', async () => {
    const {team, lead, recordId} = await createTeamAndLead();
    const [{exposure}] = await lead.listRecords();
    const footprintData = {footprintProperties: {id: 7}, exposure: {...exposure, planAreaM2: 80}};
    await overwriteFirstRecord(lead, footprintData);
    await team.editRecord(recordId, {comment: 'Edited'});

    await lead.mergeArchive(await team.exportArchive());

    expect(await lead.listRecords()).toMatchObject([{comment: 'Edited', ...footprintData}]);
  });
});

describe('photos', () => {
  test('are combined even if the record in the file is older', async () => {
    const {team, lead, recordId} = await createTeamAndLead();
    await team.addPhoto(recordId, 'Team photo');
    await lead.addPhoto(recordId, 'Lead photo');
    await lead.editRecord(recordId, {comment: 'Later'});

    const plan = await lead.mergeArchive(await team.exportArchive());

    expect(plan).toMatchObject({counts: {older: 1}, newPhotoCount: 1});
    expect(await listCaptions(lead, recordId)).toEqual(['Lead photo', 'Team photo']);
  });

  test('an export without photos removes none and carries their captions', async () => {
    const {team, lead, recordId} = await createTeamAndLead([{photoCaptions: ['Front', 'Side']}]);
    const photos = (await team.getPhotos(recordId)).map(photo => ({
      ...photo,
      caption: photo.caption.replace('Side', 'Rear'),
    }));
    await team.editRecord(recordId, {photos});

    const plan = await lead.mergeArchive(await team.exportArchive({includesPhotos: false}));

    expect(plan.deletions).toEqual([]);
    expect(plan.differences[0].differences).toMatchObject([
      {kind: 'caption', local: 'Side', incoming: 'Rear'},
    ]);
    expect(await listCaptions(lead, recordId)).toEqual(['Front', 'Rear']);
  });

  test('arrive later for records that came without them', async () => {
    const team = await createSurvey([{photoCaptions: ['Front']}]);
    const lead = await restoreSurvey(await team.exportArchive({includesPhotos: false}));

    const plan = await lead.mergeArchive(await team.exportArchive());

    expect(plan).toMatchObject({counts: {updated: 1}, differences: []});
    expect(await lead.readState()).toEqual(await team.readState());
  });

  test('take the later caption of an export that came first and without them', async () => {
    const team = await createSurvey([{photoCaptions: ['Front']}]);
    const [recordId] = team.recordIds;
    const archiveWithPhotos = await team.exportArchive();
    const [photo] = await team.getPhotos(recordId);
    await team.editRecord(recordId, {photos: [{...photo, caption: 'Rear'}]});
    const lead = await restoreSurvey(await team.exportArchive({includesPhotos: false}));

    await lead.mergeArchive(archiveWithPhotos);

    expect(await listCaptions(lead, recordId)).toEqual(['Rear']);
  });

  test('a file cannot take over the photo of another record', async () => {
    const {team, lead, firstArchive} = await createTeamAndLead([{photoCaptions: ['Front']}, {}]);
    const {photos} = await lead.readState();
    const otherId = team.recordIds[1];

    await lead.mergeArchive(
      await editArchivedDatabase(
        firstArchive,
        `UPDATE MEDIA_DETAIL SET GEMOBJ_UID = '${otherId}'; UPDATE LINTEL_PHOTO SET OBJ_UID = '${otherId}'`,
      ),
    );

    expect((await lead.readState()).photos).toEqual(photos);
  });
});
