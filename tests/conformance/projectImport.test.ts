import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readTestVectors} from '../../dev/cli/readTestVectors';
import {openExport} from '../support/export/openExport';
import {createPackagedSurvey} from '../support/import/createPackagedSurvey';
import {editArchivedDatabase} from '../support/import/editDatabase';
import {
  buildAndroidArchive,
  buildDesktopArchive,
  mergeOnDesktop,
} from '../support/import/gemDatabases';
import {createTeamAndLead, restoreSurvey} from '../support/import/testSurvey';
import {getConformancePath} from './getConformancePath';
import {runCli} from './runCli';
import {runExportChecker} from './runExportChecker';

const TEAM_COUNT = 6;

const directory = mkdtempSync(path.join(tmpdir(), 'lintel-'));
const referenceDatabase = new Uint8Array(
  readFileSync(getConformancePath('gem', 'reference', 'gem.db3')),
);

afterAll(() => rmSync(directory, {recursive: true}));

async function mergeWithCli(archives: Uint8Array[]) {
  const inputPaths = archives.map((bytes, index) => {
    const inputPath = path.join(directory, `input-${index}.zip`);
    writeFileSync(inputPath, bytes);
    return inputPath;
  });
  const outputPath = path.join(directory, 'merged.zip');
  const totals = runCli('merge-projects', outputPath, ...inputPaths);
  const {selectRows} = await openExport(new Uint8Array(readFileSync(outputPath)));
  const selectValues = (sql: string) => selectRows(sql).flatMap(Object.values);
  return {totals, report: runExportChecker(outputPath), selectValues};
}

test('six exports merge into one whose export passes the checker', async () => {
  const cases = readTestVectors(getConformancePath('taxonomy', 'string-vectors.json'));
  const packageArchive = await (await createPackagedSurvey()).exportArchive({includesSetup: true});
  const archives = [];
  for (let teamIndex = 0; teamIndex < TEAM_COUNT; teamIndex += 1) {
    const team = await restoreSurvey(packageArchive, `Team ${teamIndex + 1}`);
    for (const attributes of cases.filter((_, index) => index % TEAM_COUNT === teamIndex)) {
      await team.addRecord({attributes});
    }
    await team.addPhoto((await team.listRecords())[0].id);
    archives.push(await team.exportArchive());
  }

  const {totals, report, selectValues} = await mergeWithCli(archives);

  expect(totals).toEqual({recordCount: cases.length, photoCount: TEAM_COUNT});
  expect(report).toBe(`PASS merged.zip: records=${cases.length} photos=${TEAM_COUNT} warnings=0`);
  expect(selectValues('SELECT DISTINCT USER_MADE FROM GEM_OBJECT')).toHaveLength(TEAM_COUNT);
});

test.each([
  [
    'Android app',
    buildAndroidArchive,
    'records=2 photos=1',
    ['CR/LFINF/H:3/YAPP:1985', 'YBET:1970,1990'],
  ],
  ['desktop tool', buildDesktopArchive, 'records=1 photos=2', ['MUR+ADO/LWAL/HBET:1,2/YPRE:1940']],
])(
  "the reference database, filled as by GEM's %s, imports and exports again",
  async (_tool, buildArchive, expectedCounts, expectedStrings) => {
    const {report, selectValues} = await mergeWithCli([await buildArchive(referenceDatabase)]);

    expect(report).toBe(`PASS merged.zip: ${expectedCounts} warnings=0`);
    expect(selectValues('SELECT TAXONOMY FROM LINTEL_RECORD ORDER BY OBJ_UID')).toEqual(
      expectedStrings,
    );
  },
);

test('a desktop merge of two exports, edited afterwards, keeps every correction and photo', async () => {
  // GEM's dates resolve only seconds, so the fieldwork must precede the desktop edit by more.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.UTC(2026, 2, 2));
  const {team, lead, recordId} = await createTeamAndLead([
    {comment: 'Original', photoCaptions: ['Front']},
  ]);
  await lead.addRecord({comment: 'Added by the lead'});
  await team.editRecord(recordId, {comment: 'Corrected by the team'});
  await team.addRecord({comment: 'Draft', photoCaptions: ['Side']});
  clock.mockRestore();
  const merged = await mergeOnDesktop(await lead.exportArchive(), await team.exportArchive());
  const edited = await editArchivedDatabase(
    merged,
    "UPDATE GEM_OBJECT SET COMMENTS = 'Edited on the desktop' WHERE COMMENTS = 'Draft'",
  );

  const {report, selectValues} = await mergeWithCli([edited, await team.exportArchive()]);

  expect(report).toBe('PASS merged.zip: records=3 photos=2 warnings=0');
  expect(selectValues('SELECT COMMENTS FROM GEM_OBJECT ORDER BY COMMENTS')).toEqual([
    'Added by the lead',
    'Corrected by the team',
    'Edited on the desktop',
  ]);
});
