import {createHeadlessPlatform} from '../../../dev/standIns/createHeadlessPlatform';
import {generatePng} from '../../../dev/standIns/images/generatePng';
import {MAX_ENLARGED_TILE_COUNT, TileEnlarger} from './TileEnlarger';

const SOURCE_PATH = '/app/documents/raster/3/1/2.png';

function createEnlargerFixture(tileSize = 256) {
  const {
    platform,
    simulator: {disk},
  } = createHeadlessPlatform({operatingSystem: 'ios'});
  disk.makeDirectory('/app/documents/raster/3/1');
  disk.writeFile(SOURCE_PATH, generatePng({width: tileSize, height: tileSize}));
  const source = {
    key: 'raster',
    kind: 'raster',
    directory: '/app/documents/raster',
    fileSuffix: '.png',
    tileSize,
    maxNativeZoom: 3,
  };
  const enlarger = new TileEnlarger(platform);
  return {
    disk,
    enlarger,
    enlargeTiles: tiles => enlarger.enlargeTiles(source, tiles),
    writeEnlargedCrop: jest.spyOn(platform.imageProcessor, 'writeEnlargedCrop'),
  };
}

it.each([
  [256, {z: 3, x: 1, y: 2}, {x: 0, y: 0, size: 256}],
  [256, {z: 5, x: 7, y: 9}, {x: 192, y: 64, size: 64}],
  [512, {z: 4, x: 2, y: 5}, {x: 0, y: 256, size: 256}],
  [256, {z: 13, x: 2047, y: 2048}, {x: 255, y: 0, size: 1}],
])('crops a source of %i pixels for the tile %j', async (tileSize, tile, expectedCrop) => {
  const {enlargeTiles, writeEnlargedCrop} = createEnlargerFixture(tileSize);
  const {directory} = await enlargeTiles([tile]);
  expect(writeEnlargedCrop.mock.calls).toEqual([
    [SOURCE_PATH, `${directory}/${tile.z}/${tile.x}/${tile.y}.png`, expectedCrop, 256],
  ]);
});

it('changes the overlay key only when it writes a tile', async () => {
  const {enlargeTiles} = createEnlargerFixture();
  const {key} = await enlargeTiles([{z: 4, x: 2, y: 4}]);
  expect((await enlargeTiles([{z: 4, x: 2, y: 4}])).key).toBe(key);
  expect((await enlargeTiles([{z: 4, x: 3, y: 4}])).key).not.toBe(key);
});

it('skips a missing and an undecodable source tile', async () => {
  const {disk, enlargeTiles} = createEnlargerFixture();
  disk.writeFile('/app/documents/raster/3/1/1.png', Uint8Array.of(1));
  const {directory} = await enlargeTiles([0, 2, 4].map(y => ({z: 4, x: 2, y})));
  expect(disk.listFilesRecursively(directory)).toEqual([`${directory}/4/2/4.png`]);
});

it('keeps only the most recently viewed tiles', async () => {
  const {disk, enlargeTiles} = createEnlargerFixture();
  const tiles = Array.from({length: MAX_ENLARGED_TILE_COUNT + 1}, (_, index) => ({
    z: 13,
    x: 1024,
    y: 2048 + index,
  }));
  await enlargeTiles(tiles.slice(0, -1));
  const {directory} = await enlargeTiles([tiles[0], tiles.at(-1)]);
  expect(disk.listFilesRecursively(directory)).toEqual(
    tiles.toSpliced(1, 1).map(({y}) => `${directory}/13/1024/${y}.png`),
  );
});

it('removes its files', async () => {
  const {disk, enlarger, enlargeTiles} = createEnlargerFixture();
  await enlargeTiles([{z: 4, x: 2, y: 4}]);
  await enlarger.removeTiles();
  expect(disk.listFilesRecursively('/app/cache')).toEqual([]);
});
