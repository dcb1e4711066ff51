import {Images} from 'react-native-nitro-image';
import {generateJpeg} from '../../../dev/standIns/images/generateJpeg';
import {generatePng} from '../../../dev/standIns/images/generatePng';
import {
  describeEachSystem,
  describeSystem,
} from '../../../tests/support/nativeModules/describeEachSystem';
import {disk, TEMPORARY_DIRECTORY} from '../../../tests/support/nativeModules/fakeFileSystemModule';
import {imageProcessor} from './imageProcessor';

jest.mock('react-native-nitro-image', () => ({Images: {loadFromFileAsync: jest.fn()}}));

const UPRIGHT_ROWS = ['abc', 'def'];
const PLAIN_JPEG = Buffer.from(generateJpeg({width: 3, height: 2}));

const saveImage = jest.fn();
const undisposedImages = new Set();

const mirrorRows = rows => rows.map(row => [...row].reverse().join(''));
const transposeRows = rows => [...rows[0]].map((_pixel, x) => rows.map(row => row[x]).join(''));
const rotateRows = (rows, degrees) =>
  degrees === 0 ? rows : rotateRows(mirrorRows(transposeRows(rows)), degrees - 90);
const resampleItems = (items, length) =>
  Array.from({length}, (_item, index) => items[Math.floor((index * items.length) / length)]);

/** A native image whose pixels are the characters of `rows`. */
function createImage(rows) {
  const image = {
    width: rows[0].length,
    height: rows.length,
    resizeAsync: async (width, height) =>
      createImage(resampleItems(rows, height).map(row => resampleItems(row, width).join(''))),
    cropAsync: async (startX, startY, endX, endY) =>
      createImage(rows.slice(startY, endY).map(row => row.slice(startX, endX))),
    rotateAsync: async degrees => createImage(rotateRows(rows, degrees)),
    mirrorHorizontallyAsync: async () => createImage(mirrorRows(rows)),
    saveToFileAsync: async (path, format) => saveImage(path, format, rows),
    dispose: () => undisposedImages.delete(image),
  };
  undisposedImages.add(image);
  return image;
}

/** Returns a big-endian TIFF structure with the one tag 0x0112, Orientation. */
function createExif(orientation) {
  return Buffer.from(`4d4d002a0000000800010112000300000001000${orientation}000000000000`, 'hex');
}

function createJpeg(orientation) {
  const segment = Buffer.concat([Buffer.from('Exif\0\0'), createExif(orientation)]);
  const header = Buffer.from([0xff, 0xd8, 0xff, 0xe1, 0, segment.length + 2]);
  const largeJpeg = Buffer.concat([
    PLAIN_JPEG.subarray(2, -2),
    Buffer.alloc(200_000),
    PLAIN_JPEG.subarray(-2),
  ]);
  return Buffer.concat([header, segment, largeJpeg]);
}

function createRiffChunk(type, ...parts) {
  const chunk = Buffer.concat([Buffer.from(type), Buffer.alloc(4), ...parts]);
  chunk.writeUInt32LE(chunk.length - 8, 4);
  return chunk;
}

function addSource(rows, bytes = PLAIN_JPEG) {
  disk.entries.set('/source', Buffer.from(bytes));
  Images.loadFromFileAsync.mockImplementation(async () => createImage(rows));
}

describeSystem('android', () => {
  test.each([
    [1, ['abc', 'def']],
    [2, ['cba', 'fed']],
    [3, ['fed', 'cba']],
    [4, ['def', 'abc']],
    [5, ['ad', 'be', 'cf']],
    [6, ['cf', 'be', 'ad']],
    [7, ['fc', 'eb', 'da']],
    [8, ['da', 'eb', 'fc']],
  ])('makes a JPEG with EXIF orientation %i upright', async (orientation, storedRows) => {
    addSource(storedRows, createJpeg(orientation));

    expect(await imageProcessor.writeJpeg('/source', '/target', 100)).toEqual({
      width: 3,
      height: 2,
    });
    expect(saveImage).toHaveBeenCalledWith('/target', 'jpg', UPRIGHT_ROWS);
  });

  test('finds the orientation of a WebP after its pixels', async () => {
    const chunks = [
      createRiffChunk('VP8 ', Buffer.alloc(200_000)),
      createRiffChunk('EXIF', createExif(3)),
    ];
    addSource(['fed', 'cba'], createRiffChunk('RIFF', Buffer.from('WEBP'), ...chunks));

    await imageProcessor.writeJpeg('/source', '/target', 100);

    expect(saveImage).toHaveBeenCalledWith('/target', 'jpg', UPRIGHT_ROWS);
  });

  test.each([
    ['PNG', generatePng({width: 3, height: 2})],
    ['GIF', 'GIF89a'],
  ])('converts a %s without EXIF', async (_format, bytes) => {
    addSource(UPRIGHT_ROWS, bytes);

    await imageProcessor.writeJpeg('/source', '/target', 100);

    expect(saveImage).toHaveBeenCalledWith('/target', 'jpg', UPRIGHT_ROWS);
  });
});

describeSystem('ios', () => {
  test('does not repeat the rotation that UIImage applies', async () => {
    addSource(UPRIGHT_ROWS, createJpeg(6));

    await imageProcessor.writeJpeg('/source', '/target', 100);

    expect(saveImage).toHaveBeenCalledWith('/target', 'jpg', UPRIGHT_ROWS);
  });
});

describeEachSystem(() => {
  test('limits the long edge and keeps the aspect ratio', async () => {
    addSource(Array(40).fill('x'.repeat(30)));

    expect(await imageProcessor.writeJpeg('/source', '/target', 20)).toEqual({
      width: 15,
      height: 20,
    });
  });

  test('reports an undecodable source as photoUnreadable', async () => {
    addSource(UPRIGHT_ROWS, 'not an image');
    Images.loadFromFileAsync.mockRejectedValue(new Error('Failed to load Image from file!'));

    await expect(imageProcessor.writeJpeg('/source', '/target', 100)).rejects.toMatchObject({
      code: 'photoUnreadable',
    });
  });

  test('reports storageFull and disposes of every image', async () => {
    addSource(UPRIGHT_ROWS, createJpeg(5));
    disk.freeSpace = 0;
    saveImage.mockRejectedValueOnce(new Error('Failed to compress 3x2 Image to file'));

    await expect(imageProcessor.writeJpeg('/source', '/target', 100)).rejects.toMatchObject({
      code: 'storageFull',
    });
    expect(undisposedImages.size).toBe(0);
  });
});

test('enlarges a square of a tile', async () => {
  addSource(['abcd', 'efgh', 'ijkl', 'mnop']);

  await imageProcessor.writeEnlargedCrop('/source', '/target', {x: 2, y: 0, size: 2}, 4);

  expect(saveImage).toHaveBeenCalledWith('/target', 'png', ['ccdd', 'ccdd', 'gghh', 'gghh']);
});

test.each([
  ['VisionCamera_123.jpg', false],
  ['rn_image_picker_lib_temp_1.heic', false],
  ['0B0E6A52-6F0C-4A5E-9D39-0C1F6F1F2A10.jpeg', false],
  ['CFNetworkDownload_a1.tmp', true],
])('after removeTemporaryImages, %s exists: %s', async (name, expectedToExist) => {
  disk.entries.set(`${TEMPORARY_DIRECTORY}/${name}`, PLAIN_JPEG);

  await imageProcessor.removeTemporaryImages();

  expect(disk.entries.has(`${TEMPORARY_DIRECTORY}/${name}`)).toBe(expectedToExist);
});
