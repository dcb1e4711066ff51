import {describeEachSystem} from '../../../tests/support/nativeModules/describeEachSystem';
import {
  createNativeError,
  disk,
  DOCUMENT_DIRECTORY,
  fileSystemModule,
} from '../../../tests/support/nativeModules/fakeFileSystemModule';
import {fileSystem} from './fileSystem';

const SOURCE_PATH = `${DOCUMENT_DIRECTORY}/source`;
const TARGET_PATH = `${DOCUMENT_DIRECTORY}/target`;

const readText = path => disk.entries.get(path).toString();

describeEachSystem(() => {
  test.each(['movePath', 'copyFile'])('%s replaces an existing file', async method => {
    await fileSystem.writeText(SOURCE_PATH, 'new');
    await fileSystem.writeText(TARGET_PATH, 'old');

    await fileSystem[method](SOURCE_PATH, TARGET_PATH);

    expect(readText(TARGET_PATH)).toBe('new');
  });

  test('movePath replaces an existing directory', async () => {
    await fileSystem.makeDirectory(SOURCE_PATH);
    await fileSystem.writeText(`${SOURCE_PATH}/new.txt`, 'new');
    await fileSystem.makeDirectory(TARGET_PATH);
    await fileSystem.writeText(`${TARGET_PATH}/old.txt`, 'old');

    await fileSystem.movePath(SOURCE_PATH, TARGET_PATH);

    expect(await fileSystem.listDirectory(TARGET_PATH)).toEqual([
      {name: 'new.txt', isDirectory: false, byteLength: 3},
    ]);
  });

  test.each(['movePath', 'copyFile'])(
    '%s keeps the target if the source is missing',
    async method => {
      await fileSystem.writeText(TARGET_PATH, 'old');

      await expect(fileSystem[method](SOURCE_PATH, TARGET_PATH)).rejects.toThrow();

      expect(readText(TARGET_PATH)).toBe('old');
    },
  );

  test('removePath accepts a missing path', async () => {
    await expect(fileSystem.removePath(TARGET_PATH)).resolves.toBeUndefined();
  });

  test.each(['writeText', 'writeBase64', 'appendText'])('%s reports storageFull', async method => {
    await fileSystem.writeText(TARGET_PATH, '');
    disk.freeSpace = 0;

    await expect(fileSystem[method](TARGET_PATH, 'AAAA')).rejects.toMatchObject({
      code: 'storageFull',
    });
  });
});

test('recognizes the iOS out-of-space code whatever the language of the message', async () => {
  fileSystemModule.mkdir.mockRejectedValueOnce(
    createNativeError('NSCocoaErrorDomain:640', 'No hay espacio'),
  );

  await expect(fileSystem.makeDirectory(TARGET_PATH)).rejects.toMatchObject({code: 'storageFull'});
});

test('passes on a write error that has another cause', async () => {
  const error = createNativeError('RNFS', 'Directory could not be created');
  fileSystemModule.mkdir.mockRejectedValueOnce(error);

  await expect(fileSystem.makeDirectory(TARGET_PATH)).rejects.toBe(error);
});

test('excludes a directory from iOS backups on request', async () => {
  await fileSystem.makeDirectory(TARGET_PATH, {excludeFromBackup: true});

  expect(fileSystemModule.mkdir).toHaveBeenCalledWith(TARGET_PATH, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('reads a byte range of UTF-8 text', async () => {
  await fileSystem.writeText(TARGET_PATH, 'La ');
  await fileSystem.appendText(TARGET_PATH, 'Peña 4');

  const base64 = await fileSystem.readBase64(TARGET_PATH, {position: 3, length: 5});

  expect(Buffer.from(base64, 'base64').toString()).toBe('Peña');
});

test('percent-encodes a file URI', () => {
  expect(fileSystem.getFileUri('/app/Peña #4/50%.jpg')).toBe(
    'file:///app/Pe%C3%B1a%20%234/50%25.jpg',
  );
});
