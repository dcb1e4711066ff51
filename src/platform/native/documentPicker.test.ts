import {NativeModules} from 'react-native';
import {describeEachSystem} from '../../../tests/support/nativeModules/describeEachSystem';
import {
  CACHE_DIRECTORY,
  createNativeError,
  disk,
  DOCUMENT_DIRECTORY,
} from '../../../tests/support/nativeModules/fakeFileSystemModule';

const COPY_DIRECTORY = `${CACHE_DIRECTORY}/0b0e6a52-6f0c-4a5e-9d39-0c1f6f1f2a10`;
const TARGET_PATH = `${DOCUMENT_DIRECTORY}/import`;
const EXPORT_PATH = `${CACHE_DIRECTORY}/Ward 4.zip`;
const CANCELLATION = createNativeError('OPERATION_CANCELED', 'user canceled the document picker');

const pickerModule = {
  pick: jest.fn(async () => [
    {uri: 'content://documents/1', name: '../Peña.kml', size: 5, type: 'text/xml'},
  ]),
  keepLocalCopy: jest.fn(),
  saveDocument: jest.fn(async () => ({uri: 'content://documents/2'})),
  writeDocuments: jest.fn(async () => [{uri: 'content://documents/2', error: null}]),
};
NativeModules.RNDocumentPicker = pickerModule;
const {createDocumentPicker} = require('./documentPicker');

async function copyPickedDocument(nativeResult) {
  pickerModule.keepLocalCopy.mockImplementationOnce(async ({files: [{fileName}]}) => {
    disk.entries.set(COPY_DIRECTORY, null);
    disk.entries.set(`${COPY_DIRECTORY}/${fileName}`, Buffer.from('<kml>'));
    return [{localUri: `file://${COPY_DIRECTORY}/${fileName}`, ...nativeResult}];
  });
  const document = await createDocumentPicker().pickDocument();
  await document.copyTo(TARGET_PATH);
}

describeEachSystem(system => {
  const saveDialog = system === 'android' ? pickerModule.saveDocument : pickerModule.writeDocuments;

  test('returns the name and size without copying the document', async () => {
    expect(await createDocumentPicker().pickDocument()).toMatchObject({
      name: '../Peña.kml',
      byteLength: 5,
    });
    expect(pickerModule.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('resolves to null if the user cancels the picker', async () => {
    pickerModule.pick.mockRejectedValueOnce(CANCELLATION);

    expect(await createDocumentPicker().pickDocument()).toBeNull();
  });

  test('saves a copy under the name of the source file', async () => {
    expect(await createDocumentPicker().saveDocument(EXPORT_PATH, 'application/zip')).toBe(true);

    expect(saveDialog).toHaveBeenCalledWith({
      sourceUris: [`file://${CACHE_DIRECTORY}/Ward%204.zip`],
      fileName: 'Ward 4.zip',
      mimeType: 'application/zip',
      copy: true,
    });
  });

  test('resolves to false if the user cancels saving', async () => {
    saveDialog.mockRejectedValueOnce(CANCELLATION);

    expect(await createDocumentPicker().saveDocument(EXPORT_PATH, 'application/zip')).toBe(false);
  });

  test('rejects a save that resolves with an error', async () => {
    pickerModule.writeDocuments.mockResolvedValueOnce([{error: 'No output stream found'}]);

    await expect(
      createDocumentPicker().saveDocument(EXPORT_PATH, 'application/zip'),
    ).rejects.toThrow('No output stream found');
  });
});

test('copies the document and removes the directory of the local copy', async () => {
  await copyPickedDocument({status: 'success'});

  expect(disk.entries.get(TARGET_PATH).toString()).toBe('<kml>');
  expect(disk.entries.has(COPY_DIRECTORY)).toBe(false);
});

test('copies an empty document, which Android reports as an error', async () => {
  await copyPickedDocument({
    status: 'error',
    copyError: 'No data was copied to the destination file',
  });

  expect(disk.entries.get(TARGET_PATH)).toHaveLength(0);
});

test('reports storageFull and removes the partial copy', async () => {
  await expect(
    copyPickedDocument({status: 'error', copyError: 'write failed: ENOSPC'}),
  ).rejects.toMatchObject({code: 'storageFull'});

  expect(disk.entries.has(COPY_DIRECTORY)).toBe(false);
});

test('removes only the copy that a killed process left in the cache', async () => {
  disk.entries.set(COPY_DIRECTORY, null);
  disk.entries.set(`${CACHE_DIRECTORY}/tiles`, null);

  await createDocumentPicker().pickDocument();

  expect(disk.entries.has(COPY_DIRECTORY)).toBe(false);
  expect(disk.entries.has(`${CACHE_DIRECTORY}/tiles`)).toBe(true);
});
