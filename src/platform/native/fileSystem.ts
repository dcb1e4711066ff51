import * as fs from '@dr.pogodin/react-native-fs';
import type {FileSystem} from '../fileSystem';
import {encodeText} from './encodeText';
import {encodeFileUri} from './fileUri';
import {rethrowWriteError} from './storageErrors';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;

function writeData(write: typeof fs.appendFile, path: string, base64: string): Promise<void> {
  const byteLength = base64.length * BYTES_PER_BASE64_CHARACTER;
  return write(path, base64, 'base64').catch(error => rethrowWriteError(error, byteLength));
}

async function removePath(path: string): Promise<void> {
  try {
    await fs.unlink(path);
  } catch (error) {
    // `unlink` rejects a missing path, and Android gives that failure no code of its own.
    if (await fs.exists(path)) {
      throw error;
    }
  }
}

async function replacePath(sourcePath: string, targetPath: string): Promise<void> {
  try {
    await fs.moveFile(sourcePath, targetPath);
  } catch (error) {
    // Android replaces a file atomically but not a directory. iOS replaces neither.
    const isTargetOccupied = (await fs.exists(targetPath)) && (await fs.exists(sourcePath));
    if (!isTargetOccupied) {
      throw error;
    }
    await fs.unlink(targetPath);
    await fs.moveFile(sourcePath, targetPath);
  }
}

async function getFileSize(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

export const fileSystem: FileSystem = {
  documentDirectory: fs.DocumentDirectoryPath,
  cacheDirectory: fs.CachesDirectoryPath,
  pathExists: fs.exists,
  getFileSize,
  getFileUri: encodeFileUri,
  removePath,

  async getFreeSpace() {
    return (await fs.getFSInfo()).freeSpace;
  },

  async listDirectory(path) {
    const items = await fs.readDir(path);
    return items.map(item => ({
      name: item.name,
      isDirectory: item.isDirectory(),
      byteLength: item.isDirectory() ? 0 : item.size,
    }));
  },

  makeDirectory(path, options) {
    // An explicit false would clear the attribute of an existing directory.
    const attributes = options?.excludeFromBackup ? {NSURLIsExcludedFromBackupKey: true} : {};
    return fs.mkdir(path, attributes).catch(rethrowWriteError);
  },

  readBase64(path, range) {
    return range
      ? fs.read(path, range.length, range.position, 'base64')
      : fs.readFile(path, 'base64');
  },

  writeBase64: (path, base64) => writeData(fs.writeFile, path, base64),
  writeText: (path, text) => writeData(fs.writeFile, path, encodeText(text)),
  appendText: (path, text) => writeData(fs.appendFile, path, encodeText(text)),

  async copyFile(sourcePath, targetPath) {
    const byteLength = await getFileSize(sourcePath);
    // iOS refuses to copy onto an existing file.
    await removePath(targetPath);
    await fs.copyFile(sourcePath, targetPath).catch(error => rethrowWriteError(error, byteLength));
  },

  movePath(sourcePath, targetPath) {
    return replacePath(sourcePath, targetPath).catch(rethrowWriteError);
  },
};
