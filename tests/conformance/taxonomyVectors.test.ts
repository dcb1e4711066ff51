import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {openExport} from '../support/export/openExport';
import {getConformancePath} from './getConformancePath';
import {runCli} from './runCli';
import {runExportChecker} from './runExportChecker';

const VECTORS_PATH = getConformancePath('taxonomy', 'string-vectors.json');
const vectors = JSON.parse(readFileSync(VECTORS_PATH, 'utf8'));

test('every test vector gives its short and full string', () => {
  expect(runCli('build-taxonomy-strings', VECTORS_PATH)).toEqual(
    vectors.map(({short, full}) => ({short, full})),
  );
});

describe('the export of the test vectors', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'lintel-'));
  const archivePath = path.join(outputDirectory, 'vectors.zip');

  beforeAll(() => void runCli('export-project', VECTORS_PATH, archivePath, '--photos', '2'));
  afterAll(() => rmSync(outputDirectory, {recursive: true}));

  test('passes the checker without a warning', () => {
    expect(runExportChecker(archivePath)).toBe(
      `PASS vectors.zip: records=${vectors.length} photos=2 warnings=0`,
    );
  });

  test.each([
    ['geojson', []],
    ['csv', ['-oo', 'X_POSSIBLE_NAMES=lon', '-oo', 'Y_POSSIBLE_NAMES=lat']],
  ])(
    'has a %s file that GDAL reads with the count and extent of the database',
    async (extension, openOptions) => {
      const {packageName, selectRows} = await openExport(new Uint8Array(readFileSync(archivePath)));
      const [{expectedExtent}] = selectRows(
        `SELECT printf('(%.6f, %.6f) - (%.6f, %.6f)', MIN(X), MIN(Y), MAX(X), MAX(Y)) AS expectedExtent
       FROM GEM_OBJECT`,
      );

      const filePath = `/vsizip/${archivePath}/${packageName}.${extension}`;
      const report = execFileSync('ogrinfo', ['-ro', '-so', '-al', ...openOptions, filePath], {
        encoding: 'utf8',
      });

      expect(report).toContain(`Feature Count: ${vectors.length}\nExtent: ${expectedExtent}`);
    },
  );
});
