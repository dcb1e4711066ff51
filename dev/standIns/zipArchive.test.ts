import {strToU8, zipSync} from 'fflate';
import {createHeadlessPlatform} from './createHeadlessPlatform';

const ARCHIVE_PATH = '/app/cache/input.zip';
const OUTPUT_DIRECTORY = '/app/documents/output';

function createFixture(entryPaths: string[]) {
  const {platform, simulator} = createHeadlessPlatform();
  const entries = Object.fromEntries(entryPaths.map(path => [path, strToU8('abc')]));
  simulator.disk.writeFile(ARCHIVE_PATH, zipSync(entries));
  return {zipArchive: platform.zipArchive, disk: simulator.disk};
}

test('extracts only the selected files and directories', async () => {
  const {zipArchive, disk} = createFixture(['1/a.png', '10/a.png', 'b.txt', 'c.txt']);
  await zipArchive.extractArchive(ARCHIVE_PATH, OUTPUT_DIRECTORY, {entryPaths: ['1', 'b.txt']});
  expect(disk.listFilesRecursively(OUTPUT_DIRECTORY)).toEqual([
    `${OUTPUT_DIRECTORY}/1/a.png`,
    `${OUTPUT_DIRECTORY}/b.txt`,
  ]);
});

test('rejects path traversal', async () => {
  const {zipArchive, disk} = createFixture(['../outside.txt']);
  await expect(zipArchive.extractArchive(ARCHIVE_PATH, OUTPUT_DIRECTORY)).rejects.toThrow(
    'ERR_UNSAFE_PATH',
  );
  expect(disk.listFilesRecursively('/app/documents')).toEqual([]);
});

test('an aborted extraction leaves partial output', async () => {
  const {zipArchive, disk} = createFixture(['a.txt', 'b.txt']);
  const controller = new AbortController();
  const options = {signal: controller.signal, onProgress: () => controller.abort()};
  await expect(
    zipArchive.extractArchive(ARCHIVE_PATH, OUTPUT_DIRECTORY, options),
  ).rejects.toMatchObject({code: 'cancelled'});
  expect(disk.listFilesRecursively(OUTPUT_DIRECTORY)).toEqual([`${OUTPUT_DIRECTORY}/a.txt`]);
});

test('puts the contents of a directory at the root of a new archive', async () => {
  const {zipArchive} = createFixture(['media/a.jpg']);
  await zipArchive.extractArchive(ARCHIVE_PATH, OUTPUT_DIRECTORY);
  await zipArchive.createArchive(OUTPUT_DIRECTORY, '/app/cache/output.zip');
  expect(await zipArchive.listEntries('/app/cache/output.zip')).toEqual([
    {path: 'media/', isDirectory: true, byteLength: 0, compressedByteLength: expect.any(Number)},
    {
      path: 'media/a.jpg',
      isDirectory: false,
      byteLength: 3,
      compressedByteLength: expect.any(Number),
    },
  ]);
});

test('refuses to write to an existing archive', async () => {
  const {zipArchive} = createFixture([]);
  await expect(zipArchive.createArchive('/app/documents', ARCHIVE_PATH)).rejects.toThrow(
    'new file',
  );
});
