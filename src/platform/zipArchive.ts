export interface ZipEntry {
  path: string;
  isDirectory: boolean;
  /** The uncompressed size that the archive declares. */
  byteLength: number;
  compressedByteLength: number;
}

export interface ZipOptions {
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the call with the AppError `cancelled`, after it has stopped writing. */
  signal?: AbortSignal;
}

export interface ExtractOptions extends ZipOptions {
  /** Paths of the files and directories to extract. The default is the whole archive. */
  entryPaths?: string[];
}

/** A failed call may leave partial output. A full disk gives the AppError `storageFull`. */
export interface ZipArchive {
  listEntries(archivePath: string): Promise<ZipEntry[]>;
  extractArchive(
    archivePath: string,
    outputDirectory: string,
    options?: ExtractOptions,
  ): Promise<void>;
  /** Puts the contents of `inputDirectory` at the root of a new archive outside that directory. */
  createArchive(inputDirectory: string, archivePath: string, options?: ZipOptions): Promise<void>;
}
