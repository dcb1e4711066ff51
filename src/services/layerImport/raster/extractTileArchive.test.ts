import {generateJpeg} from '../../../../dev/standIns/images/generateJpeg';
import {
  createLayerFixture,
  importAndRead,
} from '../../../../tests/support/layers/createLayerFixture';
import {buildTileArchive, PNG_TILE, SITE_TILE} from '../../../../tests/support/layers/rasterFiles';
import {buildSquare, buildZip, SITE} from '../../../../tests/support/layers/vectorFiles';

const EXPECTED_TILES = {'18/80179/117383.png': PNG_TILE};
const TMS_DESCRIPTOR = {
  'tilemapresource.xml': '<TileMap version="1.0.0"><TileSets profile="mercator"/></TileMap>',
};

it.each([
  ['XYZ rows', {}],
  [
    'wrapper directories and macOS metadata',
    {
      root: '2026/base map/',
      otherFiles: {'__MACOSX/2026/base map/18/1/._2.png': 'x', '2026/base map/18/.DS_Store': 'x'},
    },
  ],
  ['TMS rows and a descriptor', {scheme: 'tms', otherFiles: TMS_DESCRIPTOR}],
  [
    'TMS rows and a Leaflet page',
    {scheme: 'tms', otherFiles: {'leaflet.html': 'L.tileLayer(url, {tms: true})'}},
  ],
  [
    'TMS rows and a TileJSON scheme',
    {scheme: 'tms', otherFiles: {'tiles.json': '{"scheme": "tms"}'}},
  ],
  [
    'TMS rows and TileJSON bounds',
    {scheme: 'tms', otherFiles: {'tiles.json': '{"bounds": [-70, 18, -69, 19]}'}},
  ],
  [
    'XYZ rows and bounds that contradict the scheme',
    {otherFiles: {'metadata.json': '{"scheme": "tms", "bounds": "-70,18,-69,19"}'}},
  ],
])('extracts an archive with %s', async (_, options) => {
  expect((await importAndRead(buildTileArchive([SITE_TILE], options))).tiles).toEqual(
    EXPECTED_TILES,
  );
});

it("takes the scheme from the project's footprints", async () => {
  const {importFile, readTiles} = await createLayerFixture();
  await importFile(JSON.stringify(buildSquare()));
  expect(readTiles(await importFile(buildTileArchive([SITE_TILE], {scheme: 'tms'})))).toEqual(
    EXPECTED_TILES,
  );
});

it('takes the scheme from a record in a nearby district', async () => {
  const {importFile, readTiles, saveRecord} = await createLayerFixture();
  await saveRecord({coordinate: {...SITE, lat: SITE.lat + 0.1}});
  expect(readTiles(await importFile(buildTileArchive([SITE_TILE], {scheme: 'tms'})))).toEqual(
    EXPECTED_TILES,
  );
});

it("prefers the project's records to a stale descriptor", async () => {
  const {importFile, readTiles, saveRecord} = await createLayerFixture();
  await saveRecord();
  expect(
    readTiles(await importFile(buildTileArchive([SITE_TILE], {otherFiles: TMS_DESCRIPTOR}))),
  ).toEqual(EXPECTED_TILES);
});

it('gives mixed PNG and JPEG tiles one suffix', async () => {
  const jpeg = generateJpeg({width: 256, height: 256});
  const {tiles} = await importAndRead(buildZip({'2/0/1.PNG': PNG_TILE, '2/1/1.jpeg': jpeg}));
  expect(tiles).toEqual({'2/0/1.png': PNG_TILE, '2/1/1.png': jpeg});
});

it('skips and counts empty files, error pages and tiles outside the grid', async () => {
  const {layer, tiles} = await importAndRead(
    buildZip({
      '2/0/0.png': '',
      '2/0/1.png': '<html>Not found</html>',
      '2/1/1.png': PNG_TILE,
      '2/4/1.png': PNG_TILE,
    }),
  );
  expect(Object.keys(tiles)).toEqual(['2/1/1.png']);
  expect(layer.skippedCount).toBe(3);
});

it.each([
  [
    'two tile directories',
    {'a/0/0/0.png': PNG_TILE, 'b/0/0/0.png': PNG_TILE},
    'layerArchiveAmbiguous',
  ],
  ['vector tiles', {'0/0/0.pbf': 'x'}, 'layerHasVectorTiles'],
  [
    'a geodetic grid',
    {'0/0/0.png': PNG_TILE, 'tilemapresource.xml': '<TileMap><TileSets profile="geodetic"/>'},
    'layerTileGridUnsupported',
  ],
  ['an entry outside its directory', {'../0/0/0.png': PNG_TILE}, 'layerFileDamaged'],
])('refuses an archive with %s', async (_, files, code) => {
  await expect(importAndRead(buildZip(files))).rejects.toMatchObject({code});
});
