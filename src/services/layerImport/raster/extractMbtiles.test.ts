import {gzipSync} from 'fflate';
import {isInBounds} from '@/domain/map/bounds';
import {generateJpeg} from '../../../../dev/standIns/images/generateJpeg';
import {generatePng} from '../../../../dev/standIns/images/generatePng';
import {importAndRead} from '../../../../tests/support/layers/createLayerFixture';
import {
  buildMbtiles,
  PNG_TILE,
  SITE_TILE,
  WEBP_TILE,
} from '../../../../tests/support/layers/rasterFiles';
import {SITE} from '../../../../tests/support/layers/vectorFiles';

const JPEG_TILE = generateJpeg({width: 256, height: 256});
const NEXT_TILE = {...SITE_TILE, x: SITE_TILE.x + 1};

it.each([
  ['a tiles table', {metadata: {format: 'png'}}],
  ['a tiles view and no metadata', {isView: true}],
  ['invalid bounds', {metadata: {bounds: 'unknown'}}],
  ['declared XYZ rows', {scheme: 'xyz', metadata: {scheme: 'xyz'}}],
  ['XYZ rows that only its bounds reveal', {scheme: 'xyz', metadata: {bounds: '-70,18,-69,19'}}],
])('extracts a file with %s', async (_, options) => {
  const {layer, tiles} = await importAndRead(
    await buildMbtiles([{z: 1, x: 0, y: 0}, SITE_TILE], options),
  );
  expect(tiles).toEqual({'1/0/0.png': PNG_TILE, '18/80179/117383.png': PNG_TILE});
  expect(layer).toMatchObject({tileCount: 2, skippedCount: 0, minZoom: 1, maxZoom: 18});
  expect(isInBounds(SITE, layer.bbox)).toBe(true);
});

it.each([
  ['.jpg', 256, JPEG_TILE],
  ['.webp', 256, WEBP_TILE],
  ['.png', 512, generatePng({width: 512, height: 512})],
])('detects %s tiles of %i pixels', async (fileSuffix, tileSize, bytes) => {
  const {layer} = await importAndRead(
    await buildMbtiles([{...SITE_TILE, bytes}], {metadata: {format: 'png'}}),
  );
  expect(layer).toMatchObject({fileSuffix, tileSize});
});

it('gives mixed PNG and JPEG tiles one suffix', async () => {
  const {tiles} = await importAndRead(
    await buildMbtiles([SITE_TILE, {...NEXT_TILE, bytes: JPEG_TILE}]),
  );
  expect(tiles).toEqual({'18/80179/117383.png': PNG_TILE, '18/80180/117383.png': JPEG_TILE});
});

it('extracts a level that spans several pages', async () => {
  const grid = Array.from({length: 169}, (_, index) => ({
    z: 4,
    x: index % 13,
    y: Math.floor(index / 13),
  }));
  const {tiles} = await importAndRead(await buildMbtiles(grid, {isView: true}));
  expect(Object.keys(tiles).sort()).toEqual(grid.map(({x, y}) => `4/${x}/${y}.png`).sort());
});

it.each([
  ['is not an image', Buffer.from('<html>Not found</html>')],
  ['is too large for Android to read', Buffer.concat([PNG_TILE, Buffer.alloc(2_200_000)])],
])('skips and counts a tile that %s', async (_, bytes) => {
  const {layer} = await importAndRead(await buildMbtiles([{...SITE_TILE, bytes}, NEXT_TILE]));
  expect(layer).toMatchObject({tileCount: 1, skippedCount: 1});
});

it.each([
  [
    'declared vector tiles',
    [{...SITE_TILE, bytes: Uint8Array.of(0x1a)}],
    {format: 'pbf'},
    'layerHasVectorTiles',
  ],
  [
    'undeclared vector tiles',
    [{...SITE_TILE, bytes: gzipSync(Uint8Array.of(0x1a))}],
    {},
    'layerHasVectorTiles',
  ],
  ['no tiles', [], {}, 'layerHasNoTiles'],
  [
    'no image among its tiles',
    [{...SITE_TILE, bytes: Buffer.from('GIF89a')}],
    {},
    'layerHasNoTiles',
  ],
  ['a geodetic grid', [SITE_TILE], {profile: 'geodetic'}, 'layerTileGridUnsupported'],
  [
    'oblong tiles',
    [{...SITE_TILE, bytes: generatePng({width: 256, height: 128})}],
    {},
    'layerTileGridUnsupported',
  ],
])('refuses a file with %s', async (_, tiles, metadata, code) => {
  await expect(importAndRead(await buildMbtiles(tiles, {metadata}))).rejects.toMatchObject({code});
});

it('refuses a truncated file', async () => {
  const bytes = await buildMbtiles([SITE_TILE]);
  await expect(importAndRead(bytes.subarray(0, 5000))).rejects.toMatchObject({
    code: 'layerFileDamaged',
    parameters: {format: 'MBTiles'},
  });
});
