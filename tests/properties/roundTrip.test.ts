import fc from 'fast-check';
import {validateContent} from '@/domain/record/validation';
import {editedFormArbitrary} from '../support/editor/formArbitraries';
import {openExport} from '../support/export/openExport';
import {editArchivedDatabase} from '../support/import/editDatabase';
import {listGemViolations} from '../support/import/listGemViolations';
import {readDeviceState} from '../support/import/readProjectState';
import {createSurvey, restoreSurvey} from '../support/import/testSurvey';

const PARAMETERS = {seed: 20_270_107, numRuns: 6, endOnFailure: true};

const degreesArbitrary = (limit: number) =>
  fc.integer({min: -limit * 1e7, max: limit * 1e7}).map(value => value / 1e7);

const sampleArbitrary = fc
  .record({
    form: editedFormArbitrary,
    coordinate: fc.record({lat: degreesArbitrary(90), lon: degreesArbitrary(180)}),
    photoCaptions: fc.array(
      fc.oneof(fc.string(), fc.constantFrom('no comment entered', '=1+1', `<b>"Ñ" 🏠</b>`)),
      {maxLength: 2},
    ),
    isDeleted: fc.nat(5).map(value => value === 0),
  })
  .map(({form, ...sample}) => ({...form.content, ...sample}));

/** Runs `assertSurvey` on generated projects, whose records any sequence of form edits has made. */
function checkSurveys(assertSurvey) {
  const samplesArbitrary = fc.array(sampleArbitrary, {minLength: 15, maxLength: 25});
  return fc.assert(
    fc.asyncProperty(
      samplesArbitrary,
      fc.constantFrom('android', 'ios'),
      async (samples, operatingSystem) => {
        const survey = await createSurvey(samples, {operatingSystem});
        for (const recordId of survey.recordIds.filter((_, index) => samples[index].isDeleted)) {
          await survey.deleteRecord(recordId);
        }
        await assertSurvey(survey, await survey.exportArchive(), {operatingSystem});
      },
    ),
    PARAMETERS,
  );
}

test('export then import gives an equal project, and reports nothing', () =>
  checkSurveys(async (survey, archive, deviceOptions) => {
    const restored = await restoreSurvey(archive, 'Lead', deviceOptions);

    expect(await restored.readState()).toEqual(await survey.readState());
    expect(restored.source.notices).toEqual([]);
  }));

test('a second import changes no row and no file', () =>
  checkSurveys(async (survey, archive, deviceOptions) => {
    for (const device of [survey, await restoreSurvey(archive, 'Lead', deviceOptions)]) {
      const expectedState = await readDeviceState(device);

      const plan = await device.mergeArchive(archive);

      expect(plan).toMatchObject({counts: {new: 0, updated: 0, older: 0}, deletions: []});
      expect(await readDeviceState(device)).toEqual(expectedState);
    }
  }));

test("the export of any valid record satisfies GEM's foreign keys and rules", () =>
  checkSurveys(async (_survey, archive) => {
    expect(await listGemViolations(archive)).toEqual([]);
  }));

test("GEM's columns alone give valid records that export to the same columns", () =>
  checkSurveys(async (_survey, archive) => {
    const restored = await restoreSurvey(
      await editArchivedDatabase(archive, 'DELETE FROM LINTEL_RECORD'),
    );

    expect((await restored.listRecords()).flatMap(record => [...validateContent(record)])).toEqual(
      [],
    );
    const [original, repeated] = [
      await openExport(archive),
      await openExport(await restored.exportArchive()),
    ];
    for (const table of ['GEM_OBJECT', 'GED', 'CONSEQUENCES']) {
      const sql = `SELECT * FROM ${table} ORDER BY 1`;
      expect(repeated.selectRows(sql)).toEqual(original.selectRows(sql));
    }
  }));
