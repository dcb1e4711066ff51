import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {AppError} from '@/domain/errors/AppError';
import {validateContent} from '@/domain/record/validation';
import {createTestContext} from '../support/createTestContext';
import {createPackagedSurvey} from '../support/import/createPackagedSurvey';
import {editArchivedDatabase, selectRows} from '../support/import/editDatabase';
import {buildAndroidArchive, createEmptyGemDatabase} from '../support/import/gemDatabases';
import {listGemViolations} from '../support/import/listGemViolations';
import {listTemporaryFiles, readDeviceState} from '../support/import/readProjectState';
import {bindSurvey, importBytes, restoreSurvey} from '../support/import/testSurvey';
import {COMPLETE_ATTRIBUTES} from '../support/map/mapFixtures';

const MUTATED_TABLES = [
  'GEM_OBJECT',
  'GEM_OBJECT',
  'GEM_OBJECT',
  'GED',
  'CONSEQUENCES',
  'MEDIA_DETAIL',
  'GEM_PROJECT',
  'SETTINGS',
  'LINTEL_RECORD',
  'LINTEL_PHOTO',
];
const CELL_VALUES = [
  null,
  '',
  ' ',
  0,
  -1,
  2.5,
  1985,
  1e300,
  'HBET',
  'CR',
  'IRN',
  'DG4',
  'constructor',
  '__proto__',
  '../../x',
  `'"; --`,
  '{}',
  '🏠'.repeat(1500),
  '9999-12-31 23:59:59',
  '4/5/2012 9:30',
  new Uint8Array([0, 255]),
];

const indexArbitrary = fc.nat(1_000_000);
const selectItem = (items, index: number) => items[index % items.length];

let archives;

beforeAll(async () => {
  const team = await createPackagedSurvey();
  await team.addRecord({attributes: COMPLETE_ATTRIBUTES, photoCaptions: ['Front']});
  archives = [
    await team.exportArchive({includesSetup: true}),
    await buildAndroidArchive(await createEmptyGemDatabase()),
  ];
});

function overwriteBytes(bytes: Uint8Array, mutations) {
  const result = bytes.slice();
  mutations.forEach(([index, value]) => (result[index % result.length] = value));
  return result;
}

/** An import that succeeds must give valid records, whose export GEM and Lintel both accept. */
async function assertRefusedOrValid(bytes: Uint8Array) {
  const device = await createTestContext();
  const emptyState = await readDeviceState(device);
  const [result] = await Promise.allSettled([importBytes(device, bytes)]);
  expect(listTemporaryFiles(device)).toEqual([]);
  if (result.status === 'rejected') {
    expect(result.reason).toBeInstanceOf(AppError);
    expect(await readDeviceState(device)).toEqual(emptyState);
    return;
  }
  const survey = bindSurvey(device, result.value.projectId);
  expect((await survey.listRecords()).flatMap(record => [...validateContent(record)])).toEqual([]);
  const archive = await survey.exportArchive({includesOpenQuake: true});
  expect(await listGemViolations(archive)).toEqual([]);
  const restored = await restoreSurvey(archive);
  expect(restored.source.notices).toEqual([]);
  expect(await restored.readState()).toEqual(await survey.readState());
}

function checkMutations(mutationArbitrary, mutateArchive, numRuns: number) {
  return fc.assert(
    fc.asyncProperty(fc.nat(1), mutationArbitrary, async (archiveIndex, mutation) =>
      assertRefusedOrValid(await mutateArchive(archives[archiveIndex], mutation)),
    ),
    {seed: 8, numRuns, unbiased: true, endOnFailure: true},
  );
}

const byteMutationsArbitrary = fc.array(fc.tuple(indexArbitrary, fc.nat(255)), {
  minLength: 1,
  maxLength: 20,
});

describe('a typed refusal or a valid import results from', () => {
  test('a truncated zip', () =>
    checkMutations(
      indexArbitrary,
      (archive, length) => archive.slice(0, length % archive.length),
      20,
    ));

  test('changed bytes in the zip', () =>
    checkMutations(byteMutationsArbitrary, overwriteBytes, 30));

  test('changed or missing bytes in a file of the zip', () =>
    checkMutations(
      fc.tuple(indexArbitrary, byteMutationsArbitrary, fc.boolean()),
      (archive, [entryIndex, mutations, isTruncated]) => {
        const entries = unzipSync(archive);
        const path = selectItem(
          Object.keys(entries).filter(name => /\.(db3|jpg)$|^layers\/./.test(name)),
          entryIndex,
        );
        const bytes = overwriteBytes(entries[path], mutations);
        return zipSync(
          {
            ...entries,
            [path]: isTruncated ? bytes.slice(0, mutations[0][0] % bytes.length) : bytes,
          },
          {level: 0},
        );
      },
      40,
    ));

  test('arbitrary values in the cells of the database', () =>
    checkMutations(
      fc.array(
        fc.tuple(
          fc.constantFrom(...MUTATED_TABLES),
          indexArbitrary,
          fc.constantFrom(...CELL_VALUES),
        ),
        {minLength: 5, maxLength: 30},
      ),
      (archive, mutations) =>
        editArchivedDatabase(archive, database => {
          for (const [table, columnIndex, value] of mutations) {
            const column = selectItem(
              selectRows(database, `PRAGMA table_info(${table})`),
              columnIndex,
            );
            if (column) {
              database.run(`UPDATE OR IGNORE ${table} SET "${column.name}" = ?`, [value]);
            }
          }
        }),
      40,
    ));
});
