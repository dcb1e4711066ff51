import {randomBytes} from 'node:crypto';
import {STORAGE_RESERVE_BYTES} from '@/constants/limits';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import {i18n} from '@/i18n/i18n';
import {
  createLayerFixture,
  describeLayerStorage,
  EMPTY_STORAGE,
  importAndRead,
} from '../../../tests/support/layers/createLayerFixture';
import {buildMbtiles, buildSqliteFile} from '../../../tests/support/layers/rasterFiles';
import {
  buildFeature,
  buildGeoJson,
  buildKml,
  buildPlacemark,
  buildZip,
  setDeclaredSize,
} from '../../../tests/support/layers/vectorFiles';
import {importLayer} from './importLayer';

const POINT = {type: 'Point', coordinates: [1, 2]};

const nestGeometry = depth =>
  depth === 0 ? POINT : {type: 'GeometryCollection', geometries: [nestGeometry(depth - 1)]};
const translateError = error => getErrorMessage(error, i18n.getFixedT('en'));

/** Returns 200 kB whose central directory declares one entry of 120 MB. */
function buildExpandingZip(path) {
  return setDeclaredSize(buildZip({[path]: randomBytes(200_000)}), 120_000_000);
}

async function getRefusalMessage(fixture, content) {
  const message = await fixture.importFile(content).catch(translateError);
  expect(await describeLayerStorage(fixture)).toEqual(EMPTY_STORAGE);
  return message;
}

it.each([
  [
    'GeoJSON features',
    () => buildGeoJson(Array(50_001).fill(buildFeature(POINT))),
    '50,001 features. The limit is 50,000',
  ],
  [
    'KML placemarks',
    () => buildKml('<Placemark/>'.repeat(50_001)),
    '50,001 features. The limit is 50,000',
  ],
  [
    'vector file size',
    () => new Uint8Array(100_000_001).fill('{'.charCodeAt(0), 0, 1),
    '100.1 MB of data. The limit is 100 MB',
  ],
  ['expanded KMZ size', () => buildExpandingZip('doc.kml'), '120 MB of data. The limit is 100 MB'],
  [
    'expanded Shapefile size',
    () => buildExpandingZip('a.shp'),
    '120 MB of data. The limit is 100 MB',
  ],
  [
    'feature size in UTF-8',
    () => buildGeoJson([buildFeature(POINT), buildFeature(POINT, {note: 'ñ'.repeat(600_000)})]),
    'Feature 2 in this file takes 1.3 MB. The limit is 1 MB',
  ],
  [
    'placemark size',
    () => buildKml(buildPlacemark('a'.repeat(5_000_000))),
    'Feature 1 in this file takes 5.1 MB. The limit is 1 MB',
  ],
  ['collection depth', () => JSON.stringify(nestGeometry(11)), 'nested 11 deep. The limit is 8'],
  [
    'tile count',
    () =>
      buildSqliteFile(database =>
        database.run(`CREATE VIEW tiles AS
          WITH RECURSIVE numbers(n) AS (SELECT 0 UNION ALL SELECT n + 1 FROM numbers LIMIT 500001)
          SELECT 20 AS zoom_level, n AS tile_column, 0 AS tile_row, NULL AS tile_data FROM numbers`),
      ),
    '500,001 tiles. The limit is 500,000',
  ],
])('refuses a file past the limit on %s', async (_, buildContent, expectedText) => {
  expect(await getRefusalMessage(await createLayerFixture(), await buildContent())).toContain(
    expectedText,
  );
});

it('accepts 50,000 features and collections nested 8 deep', async () => {
  const {layer} = await importAndRead(
    buildGeoJson([buildFeature(nestGeometry(8)), ...Array(49_999).fill(buildFeature(null))]),
  );
  expect(layer).toMatchObject({featureCount: 1, skippedCount: 49_999});
});

it('refuses an archive with too many entries', async () => {
  const fixture = await createLayerFixture();
  fixture.platform.zipArchive.listEntries = async () =>
    Array(500_001).fill({path: '0/0/0.png', byteLength: 1});
  expect(await getRefusalMessage(fixture, buildZip({}))).toContain(
    '500,001 files and folders. The limit is 500,000',
  );
});

it.each([
  ['a tile archive', () => buildExpandingZip('0/0/0.png'), '120 MB'],
  [
    'an MBTiles file',
    () => buildMbtiles(Array.from({length: 1000}, (_, x) => ({z: 18, x, y: 0}))),
    '2.2 MB',
  ],
])(
  'refuses %s that would expand into the storage reserve',
  async (_, buildContent, expectedSize) => {
    const fixture = await createLayerFixture();
    const content = await buildContent();
    fixture.simulator.setFreeSpace(STORAGE_RESERVE_BYTES + content.length + 1_500_000);
    expect(await getRefusalMessage(fixture, content)).toContain(
      `needs ${expectedSize}, and 1.5 MB is available after keeping 200 MB free`,
    );
  },
);

it('refuses a document larger than the free storage before copying it', async () => {
  const {context, project} = await createLayerFixture();
  const document = {name: 'country.mbtiles', byteLength: 1e12, copyTo: jest.fn()};
  await expect(importLayer(context, project.id, document)).rejects.toMatchObject({
    code: 'layerExceedsStorage',
  });
  expect(document.copyTo).not.toHaveBeenCalled();
});

it('refuses an entry that understates its size before extracting it', async () => {
  const {importFile} = await createLayerFixture();

  await expect(
    importFile(setDeclaredSize(buildZip({'doc.kml': randomBytes(5000)}), 100)),
  ).rejects.toMatchObject({
    code: 'layerFileDamaged',
    message: expect.stringContaining('doc.kml exceeds its declared size'),
  });
});
