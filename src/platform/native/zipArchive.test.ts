import {DeviceEventEmitter, NativeModules} from 'react-native';
import {createNativeError, disk} from '../../../tests/support/nativeModules/fakeFileSystemModule';
import {zipArchive} from './zipArchive';

const zipModule = {
  listContents: jest.fn(async () => [{path: '16/', isDirectory: true, size: 0, compressedSize: 2}]),
  unzip: jest.fn(),
  zipFolder: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = zipModule;

const flushPromises = () => new Promise(setImmediate);

/** Starts an extraction that runs until `stopNativeThread` is called. */
async function startExtraction() {
  let rejectNativeCall;
  zipModule.unzip.mockReturnValueOnce(
    new Promise((_resolve, reject) => (rejectNativeCall = reject)),
  );
  const controller = new AbortController();
  const onRejected = jest.fn();
  zipArchive.extractArchive('/a.zip', '/output', {signal: controller.signal}).catch(onRejected);
  await flushPromises();
  async function stopNativeThread() {
    rejectNativeCall(createNativeError('ERR_CANCELLED', 'Operation cancelled'));
    await flushPromises();
  }
  return {controller, onRejected, stopNativeThread};
}

test('lists entries with their sizes', async () => {
  expect(await zipArchive.listEntries('/a.zip')).toEqual([
    {path: '16/', isDirectory: true, byteLength: 0, compressedByteLength: 2},
  ]);
});

test('extracts the selected entries', async () => {
  await zipArchive.extractArchive('/a.zip', '/output', {entryPaths: ['16/']});

  expect(zipModule.unzip).toHaveBeenCalledWith('/a.zip', '/output', 'UTF-8', ['16/']);
});

test('extracts nothing for an empty selection', async () => {
  await zipArchive.extractArchive('/a.zip', '/output', {entryPaths: []});

  expect(zipModule.unzip).not.toHaveBeenCalled();
});

test('removes an existing archive, to which Android would append', async () => {
  disk.entries.set('/a.zip', Buffer.from('old'));

  await zipArchive.createArchive('/input', '/a.zip');

  expect(disk.entries.has('/a.zip')).toBe(false);
  expect(zipModule.zipFolder).toHaveBeenCalledWith('/input', '/a.zip', 1);
});

test('reports progress at most once per percent', async () => {
  zipModule.unzip.mockImplementationOnce(async () => {
    for (let entryCount = 0; entryCount <= 5000; entryCount++) {
      DeviceEventEmitter.emit('zipArchiveProgressEvent', {progress: entryCount / 5000});
    }
  });
  const onProgress = jest.fn();

  await zipArchive.extractArchive('/a.zip', '/output', {onProgress});

  expect(onProgress.mock.calls.length).toBeLessThanOrEqual(100);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test('rejects a cancelled call only after the native thread has stopped', async () => {
  const {controller, onRejected, stopNativeThread} = await startExtraction();

  controller.abort();
  await flushPromises();
  expect(zipModule.cancel).toHaveBeenCalledTimes(1);
  expect(onRejected).not.toHaveBeenCalled();

  await stopNativeThread();
  expect(onRejected).toHaveBeenCalledWith(expect.objectContaining({code: 'cancelled'}));
});

test('delays a second call, which would clear the native cancel flag', async () => {
  const {stopNativeThread} = await startExtraction();

  const entries = zipArchive.listEntries('/b.zip');
  await flushPromises();
  expect(zipModule.listContents).not.toHaveBeenCalled();

  await stopNativeThread();
  expect(await entries).toHaveLength(1);
});

test('does not start with an aborted signal', async () => {
  const options = {signal: AbortSignal.abort()};

  await expect(zipArchive.createArchive('/input', '/a.zip', options)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(zipModule.zipFolder).not.toHaveBeenCalled();
});

test('reports storageFull although iOS names no cause', async () => {
  disk.freeSpace = 0;
  zipModule.zipFolder.mockRejectedValueOnce(createNativeError('ERR_ZIP', 'unable to zip'));

  await expect(zipArchive.createArchive('/input', '/a.zip')).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test('reports storageFull if an extraction resolves on a full disk', async () => {
  disk.freeSpace = 0;

  await expect(zipArchive.extractArchive('/a.zip', '/output')).rejects.toMatchObject({
    code: 'storageFull',
  });
});
