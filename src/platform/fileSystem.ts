export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  byteLength: number;
}

/** Must lie within the file and have a `length` above 0. */
export interface ByteRange {
  position: number;
  length: number;
}

/**
 * Paths are absolute and have no URL scheme. Binary data crosses the native boundary as base64.
 * A write needs an existing parent directory, replaces an existing file, and rejects with the
 * AppError `storageFull` when the disk is full.
 */
export interface FileSystem {
  /** Persistent storage. Its path changes between iOS app updates, so never store it. */
  documentDirectory: string;
  cacheDirectory: string;
  pathExists(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  getFreeSpace(): Promise<number>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Creates missing parent directories too, and accepts an existing directory. */
  makeDirectory(path: string, options?: {excludeFromBackup: boolean}): Promise<void>;
  readBase64(path: string, range?: ByteRange): Promise<string>;
  /** `base64` may contain line breaks. */
  writeBase64(path: string, base64: string): Promise<void>;
  /** Writes UTF-8. */
  writeText(path: string, text: string): Promise<void>;
  /** Appends UTF-8 to an existing file. */
  appendText(path: string, text: string): Promise<void>;
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Moves a file or a directory, replacing whatever is at `targetPath`. */
  movePath(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file or a directory tree, and accepts a missing path. */
  removePath(path: string): Promise<void>;
  /** Returns the URI from which an `Image` component loads the file. */
  getFileUri(path: string): string;
}
