import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {strToU8} from 'fflate';
import type {ByteRange, FileSystem} from '@/platform/fileSystem';
import {concatenateBytes} from './core/concatenateBytes';
import {CACHE_DIRECTORY, DOCUMENT_DIRECTORY} from './core/MemoryDisk';
import type {StandInStorage} from './core/NativeBridge';

function sliceRange(bytes: Uint8Array, {position, length}: ByteRange): Uint8Array {
  if (position < 0 || length <= 0 || position + length > bytes.length) {
    throw new Error(
      `Range with position ${position} and length ${length} is invalid for ${bytes.length} bytes`,
    );
  }
  return bytes.subarray(position, position + length);
}

export function createFileSystem({disk, bridge}: StandInStorage): FileSystem {
  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    pathExists: path => bridge.runCall(() => disk.getPathKind(path) !== 'missing'),
    getFileSize: path => bridge.runCall(() => disk.getFile(path).byteLength),
    getFreeSpace: () => bridge.runCall(() => disk.freeSpace),
    listDirectory: path => bridge.runCall(() => disk.listDirectory(path)),
    makeDirectory: path => bridge.runCall(() => disk.makeDirectory(path)),
    readBase64: (path, range) =>
      bridge.runCall(() => {
        const bytes = disk.readFile(path);
        return toBase64(range ? sliceRange(bytes, range) : bytes);
      }),
    writeBase64: (path, base64) =>
      bridge.runCall(() => disk.writeFile(path, fromBase64(base64.replace(/[\r\n]/g, '')))),
    writeText: (path, text) => bridge.runCall(() => disk.writeFile(path, strToU8(text))),
    appendText: (path, text) =>
      bridge.runCall(() =>
        disk.writeFile(path, concatenateBytes([disk.readFile(path), strToU8(text)])),
      ),
    copyFile: (sourcePath, targetPath) =>
      bridge.runCall(() => disk.writeFile(targetPath, disk.readFile(sourcePath))),
    movePath: (sourcePath, targetPath) =>
      bridge.runCall(() => disk.movePath(sourcePath, targetPath)),
    removePath: path => bridge.runCall(() => disk.removePath(path)),
    getFileUri: path => `file://${path}`,
  };
}
