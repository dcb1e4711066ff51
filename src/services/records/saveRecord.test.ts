import {findRecord, writeRecords} from '@/database/recordRepository';
import {listTombstones} from '@/database/tombstoneRepository';
import {saveSampleRecord} from '../../../dev/sampleData/saveSampleRecord';
import {createExportFixture} from '../../../tests/support/export/createExportFixture';
import {saveRecord} from './saveRecord';
import {setRecordsDeleted} from './setRecordsDeleted';

function toRecordInput(record, changes = {}) {
  const {
    projectId,
    id,
    lat,
    lon,
    locationSource,
    deviceAccuracyM,
    attributes,
    exposure,
    damage,
    comment,
    photos,
  } = {...record, ...changes};
  return {
    projectId,
    recordId: id,
    location: {lat, lon, locationSource, deviceAccuracyM},
    content: {attributes, exposure, damage, comment},
    photos,
  };
}

test('the number of a deleted record is not reused', async () => {
  const fixture = await createExportFixture([{}, {}]);
  const projectId = fixture.project.id;
  await setRecordsDeleted(fixture.context, {
    projectId,
    recordIds: [fixture.records[1].id],
    isDeleted: true,
  });

  expect((await saveSampleRecord(fixture, projectId)).sequenceNumber).toBe(3);
});

test('an edit is dated after a version from a clock that is ahead', async () => {
  const {context, records} = await createExportFixture([{}]);
  const futureTime = Date.now() + 3_600_000;
  await writeRecords(context.database, [{...records[0], updatedAt: futureTime}]);

  const saved = await saveRecord(context, toRecordInput(records[0]));

  expect(saved.updatedAt).toBe(futureTime + 1000);
});

test('an invalid edit leaves the stored record unchanged', async () => {
  const {context, project, records} = await createExportFixture([{}]);
  const attributes = {storeys_above_ground: {code: 'HBET', num1: 5, num2: 3}};

  await expect(saveRecord(context, toRecordInput(records[0], {attributes}))).rejects.toMatchObject({
    code: 'invalidRecord',
  });

  expect((await findRecord(context.database, project.id, records[0].id)).attributes).toEqual({});
});

test('a removed photo leaves a tombstone and no file', async () => {
  const {context, simulator, project, records} = await createExportFixture([{photoCaptions: ['']}]);

  await saveRecord(context, toRecordInput(records[0], {photos: []}));

  expect(await listTombstones(context.database, project.id)).toMatchObject([
    {kind: 'photo', id: records[0].photos[0].id},
  ]);
  expect(simulator.disk.listFilesRecursively('/app/documents/projects')).toEqual([]);
});
