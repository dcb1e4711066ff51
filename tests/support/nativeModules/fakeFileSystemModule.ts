/** The native module of react-native-fs. Import this file before any adapter. */
import path from 'node:path/posix';
import {NativeModules, Platform} from 'react-native';

export const DOCUMENT_DIRECTORY = '/app/Documents';
export const LIBRARY_DIRECTORY = '/app/Library';
export const CACHE_DIRECTORY = '/app/Library/Caches';
export const TEMPORARY_DIRECTORY = '/app/tmp';

export const disk = {
  /** The value of a directory is null. */
  entries: new Map<string, Buffer | null>(),
  freeSpace: 0,
};

export const downloadBeginListeners = new Set<(event: object) => void>();

export function createNativeError(code: string, message: string) {
  return Object.assign(new Error(message), {code});
}

function getEntry(entryPath) {
  if (!disk.entries.has(entryPath)) {
    throw createNativeError(Platform.OS === 'ios' ? 'ENOENT' : 'RNFS', 'File does not exist');
  }
  return disk.entries.get(entryPath);
}

function describeEntry(entryPath) {
  const bytes = getEntry(entryPath);
  return {name: path.basename(entryPath), size: bytes?.length ?? 64, type: bytes ? '0' : '1'};
}

function listTree(root) {
  getEntry(root);
  return [...disk.entries.keys()].filter(key => key === root || key.startsWith(`${root}/`));
}

function assertReplaceable(targetPath) {
  if (disk.entries.has(targetPath) && (Platform.OS === 'ios' || getEntry(targetPath) === null)) {
    throw new Error(`"${targetPath}" already exists`);
  }
}

function writeBytes(filePath, bytes) {
  if (bytes.length > disk.freeSpace) {
    throw Platform.OS === 'ios'
      ? createNativeError('ENOENT', 'ENOENT: no such file or directory')
      : createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)');
  }
  disk.entries.set(filePath, bytes);
}

export const fileSystemModule = {
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENT_DIRECTORY,
    LibraryDirectoryPath: LIBRARY_DIRECTORY,
    CachesDirectoryPath: CACHE_DIRECTORY,
    TemporaryDirectoryPath: `${TEMPORARY_DIRECTORY}/`,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  getFSInfo: async () => ({freeSpace: disk.freeSpace}),
  exists: async entryPath => disk.entries.has(entryPath),
  stat: async entryPath => describeEntry(entryPath),
  readDir: async directory =>
    listTree(directory)
      .filter(key => path.dirname(key) === directory)
      .map(describeEntry),
  readFile: async filePath => getEntry(filePath).toString('base64'),
  read: async (filePath, length, position) =>
    getEntry(filePath).toString('base64', position, position + length),
  write: async (filePath, base64, position) => getEntry(filePath).write(base64, position, 'base64'),
  writeFile: async (filePath, base64) => writeBytes(filePath, Buffer.from(base64, 'base64')),
  appendFile: async (filePath, base64) =>
    writeBytes(filePath, Buffer.concat([getEntry(filePath), Buffer.from(base64, 'base64')])),
  unlink: async root => listTree(root).forEach(key => disk.entries.delete(key)),
  async copyFile(sourcePath, targetPath) {
    assertReplaceable(targetPath);
    writeBytes(targetPath, getEntry(sourcePath));
  },
  async moveFile(sourcePath, targetPath) {
    assertReplaceable(targetPath);
    for (const key of listTree(sourcePath)) {
      disk.entries.set(targetPath + key.slice(sourcePath.length), getEntry(key));
      disk.entries.delete(key);
    }
  },
  mkdir: jest.fn(async directory => {
    disk.entries.set(directory, null);
  }),
  downloadFile: jest.fn(),
  stopDownload: jest.fn(),
  onDownloadBegin(listener) {
    downloadBeginListeners.add(listener);
    return {remove: () => downloadBeginListeners.delete(listener)};
  },
};

NativeModules.ReactNativeFs = fileSystemModule;

beforeEach(() => {
  jest.clearAllMocks();
  disk.freeSpace = 1e9;
  disk.entries = new Map(
    [DOCUMENT_DIRECTORY, CACHE_DIRECTORY, TEMPORARY_DIRECTORY].map(key => [key, null]),
  );
});
