import fc from 'fast-check';
import {createSurvey, restoreSurvey} from '../support/import/testSurvey';

const DEVICE_COUNT = 3;
const START_TIME = Date.UTC(2026, 0, 5);

const selectPhoto = async (survey, recordId, value) => {
  const photos = await survey.getPhotos(recordId);
  return {photos, selected: photos[value % photos.length]};
};

/** Each action takes the device, one of its records and a small number. */
const ACTIONS = {
  addRecord: survey => survey.addRecord(),
  editComment: (survey, recordId, value) =>
    survey.editRecord(recordId, {comment: `Comment ${value}`}),
  editStoreys: (survey, recordId, value) =>
    survey.editRecord(recordId, {
      attributes: {storeys_above_ground: {code: 'HEX', num1: 1 + 9 * value}},
    }),
  deleteRecord: (survey, recordId) => survey.deleteRecord(recordId),
  async deleteAndUndo(survey, recordId) {
    await survey.deleteRecord(recordId);
    await survey.undoDeletion(recordId);
  },
  addPhoto: (survey, recordId) => survey.addPhoto(recordId),
  async deletePhoto(survey, recordId, value) {
    const {photos, selected} = await selectPhoto(survey, recordId, value);
    await survey.editRecord(recordId, {photos: photos.filter(photo => photo !== selected)});
  },
  async editCaption(survey, recordId, value) {
    const {photos, selected} = await selectPhoto(survey, recordId, value);
    await survey.editRecord(recordId, {
      photos: photos.map(photo =>
        photo === selected ? {...photo, caption: `${photo.caption}${value}`} : photo,
      ),
    });
  },
};

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  action: fc.constantFrom(...Object.keys(ACTIONS), 'editCaption', 'mergeAndOverride'),
  recordIndex: fc.nat(1),
  value: fc.nat(2),
  // Few distinct times, in any order, give both ties and clocks that are behind.
  clockMinutes: fc.nat(3),
  includesPhotos: fc.boolean(),
});

afterEach(() => jest.restoreAllMocks());

/** Returns an export of the shared survey, then one of the acting device after each step. */
async function runSteps(steps) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(START_TIME);
  const origin = await createSurvey([{photoCaptions: ['Front']}, {}]);
  const archives = [await origin.exportArchive()];
  const devices = [];
  for (let index = 0; index < DEVICE_COUNT; index += 1) {
    devices.push(await restoreSurvey(archives[0], `Team ${index}`));
  }
  for (const {
    deviceIndex,
    action,
    recordIndex,
    value,
    clockMinutes,
    includesPhotos = true,
  } of steps) {
    clock.mockReturnValue(START_TIME + clockMinutes * 60_000);
    const survey = devices[deviceIndex];
    const records = (await survey.listRecords()).filter(({id}) => origin.recordIds.includes(id));
    if (action === 'mergeAndOverride') {
      await survey.mergeArchive(archives.at(-1), {
        differences: value === 0 ? 'local' : 'incoming',
        deletions: value === 2 ? 'delete' : 'keep',
      });
    } else if (records.length > 0) {
      await ACTIONS[action](survey, records[recordIndex % records.length].id, value);
    }
    archives.push(await survey.exportArchive({includesPhotos}));
  }
  return archives;
}

async function mergeInOrder([firstArchive, ...otherArchives]) {
  const lead = await restoreSurvey(firstArchive);
  for (const archive of otherArchives) {
    await lead.mergeArchive(archive);
  }
  return lead.readState();
}

test('the order of merging does not change the result', () => {
  const stepCount = 10;
  const indexes = Array.from({length: stepCount + 1}, (_, index) => index);
  return fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: stepCount, maxLength: stepCount}),
      fc.shuffledSubarray(indexes, {minLength: indexes.length}),
      async (steps, order) => {
        const archives = await runSteps(steps);

        expect(await mergeInOrder(order.map(index => archives[index]))).toEqual(
          await mergeInOrder(archives),
        );
      },
    ),
    {seed: 7, numRuns: 8, endOnFailure: true, unbiased: true},
  );
});

test('a corrected caption survives a later edit by a device that never had the photo', async () => {
  const [shared, withPhoto, withCaption, withLaterEdit] = await runSteps([
    {deviceIndex: 0, action: 'addPhoto', recordIndex: 1, value: 0, clockMinutes: 1},
    {deviceIndex: 0, action: 'editCaption', recordIndex: 1, value: 0, clockMinutes: 2},
    {deviceIndex: 1, action: 'editComment', recordIndex: 1, value: 0, clockMinutes: 3},
  ]);

  expect(await mergeInOrder([shared, withPhoto, withLaterEdit, withCaption])).toEqual(
    await mergeInOrder([shared, withPhoto, withCaption, withLaterEdit]),
  );
});
