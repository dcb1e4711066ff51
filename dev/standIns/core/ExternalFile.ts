import type {MemoryDisk} from './MemoryDisk';

/** A file outside the app's storage, such as one that the user picks. */
export interface ExternalFile {
  name: string;
  bytes: Uint8Array;
}

/** A copy of a file that the app shared or saved. */
export interface ExportedFile extends ExternalFile {
  path: string;
  mimeType: string;
}

export function readExportedFile(disk: MemoryDisk, path: string, mimeType: string): ExportedFile {
  return {name: path.slice(path.lastIndexOf('/') + 1), bytes: disk.readFile(path), path, mimeType};
}
