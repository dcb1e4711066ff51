import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type {DocumentPickerResponse} from '@react-native-documents/picker';
import type {DocumentPicker, PickedDocument} from '../documentPicker';
import {fileSystem} from './fileSystem';
import {decodeFileUri, encodeFileUri} from './fileUri';
import {rethrowWriteError} from './storageErrors';

const LOCAL_COPY_NAME = 'document';
const LOCAL_COPY_DIRECTORY_NAME = /^[0-9a-f-]{36}$/i;
const ANDROID_EMPTY_FILE_ERROR = 'No data was copied to the destination file';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

/** `keepLocalCopy` creates a directory named by a UUID, and does not report it after a failure. */
async function removeLocalCopies(): Promise<void> {
  for (const {name, isDirectory} of await fileSystem.listDirectory(fileSystem.cacheDirectory)) {
    if (isDirectory && LOCAL_COPY_DIRECTORY_NAME.test(name)) {
      await fileSystem.removePath(`${fileSystem.cacheDirectory}/${name}`);
    }
  }
}

/** Android picks a content:// URI, which only the picker library has permission to read. */
async function copyDocument(
  {uri, size}: DocumentPickerResponse,
  targetPath: string,
): Promise<void> {
  try {
    const [copy] = await keepLocalCopy({
      files: [{uri, fileName: LOCAL_COPY_NAME}],
      destination: 'cachesDirectory',
    }).catch(rethrowWriteError);

    if (copy.status === 'success') {
      await fileSystem.movePath(decodeFileUri(copy.localUri), targetPath);
    } else if (copy.copyError === ANDROID_EMPTY_FILE_ERROR) {
      await fileSystem.writeText(targetPath, '');
    } else {
      await rethrowWriteError(new Error(`Cannot copy "${uri}": ${copy.copyError}`), size ?? 0);
    }
  } finally {
    await removeLocalCopies();
  }
}

async function pickDocument(): Promise<PickedDocument | null> {
  try {
    // MBTiles, GeoJSON and KML have no dependable MIME type or iOS type identifier.
    const [document] = await pick({type: types.allFiles});
    return {
      name: document.name ?? LOCAL_COPY_NAME,
      byteLength: document.size,
      copyTo: targetPath => copyDocument(document, targetPath),
    };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

async function saveDocument(sourcePath: string, mimeType: string): Promise<boolean> {
  try {
    const [{error}] = await saveDocuments({
      sourceUris: [encodeFileUri(sourcePath)],
      fileName: sourcePath.slice(sourcePath.lastIndexOf('/') + 1),
      mimeType,
      // By default iOS moves the source file.
      copy: true,
    });
    // Android resolves with `error` set if it could not write the document.
    if (error) {
      throw new Error(`Cannot save "${sourcePath}": ${error}`);
    }
    return true;
  } catch (error) {
    return isCancellation(error) ? false : rethrowWriteError(error);
  }
}

export function createDocumentPicker(): DocumentPicker {
  // Removes the partial copy of a killed process. If this fails, the next copy repeats it.
  const launchCleanup = Promise.allSettled([removeLocalCopies()]);
  return {pickDocument: () => launchCleanup.then(pickDocument), saveDocument};
}
