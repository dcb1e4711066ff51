import type {HeadlessPlatform} from '@/platform/Platform';
import type {ZipEntry} from '@/platform/zipArchive';
import type {LongOperation} from '@/types/progress';
import {
  hasParentSegment,
  hasUnderstatedSize,
  isContentFile,
  normalizeEntryPath,
} from '../files/archiveEntries';
import {getLocalFile, type LocalFile} from '../files/readFile';
import {assertWithinLimit, createDamagedFileError, throwAsDamagedFile} from './importErrors';

export function sumByteLengths(files: readonly {byteLength: number}[]): number {
  return files.reduce((total, file) => total + file.byteLength, 0);
}

/** A zip that the user picked. Its entries are extracted beside it, in its temporary directory. */
export class LayerArchive {
  /** The files, without directories and macOS metadata. */
  readonly files: readonly ZipEntry[];
  /** The declared size of all entries. */
  readonly expandedByteLength: number;
  private readonly platform: HeadlessPlatform;
  private readonly archivePath: string;
  private readonly outputDirectory: string;

  private constructor(platform: HeadlessPlatform, archivePath: string, entries: ZipEntry[]) {
    this.platform = platform;
    this.archivePath = archivePath;
    this.outputDirectory = `${archivePath}.extracted`;
    this.expandedByteLength = sumByteLengths(entries);
    this.files = entries.filter(isContentFile);
  }

  static async open(platform: HeadlessPlatform, archivePath: string): Promise<LayerArchive> {
    const listedEntries = await platform.zipArchive
      .listEntries(archivePath)
      .catch(error => throwAsDamagedFile('ZIP', error));
    assertWithinLimit('entryCount', listedEntries.length);
    const entries = listedEntries.map(normalizeEntryPath);
    const unsafeEntry = entries.find(hasParentSegment);
    if (unsafeEntry) {
      throw createDamagedFileError('ZIP', `entry ${unsafeEntry.path} has a ".." segment`);
    }
    const understatedEntry = entries.find(hasUnderstatedSize);
    if (understatedEntry) {
      throw createDamagedFileError(
        'ZIP',
        `entry ${understatedEntry.path} exceeds its declared size`,
      );
    }
    return new LayerArchive(platform, archivePath, entries);
  }

  listFiles(pathPattern: RegExp): ZipEntry[] {
    return this.files.filter(file => pathPattern.test(file.path));
  }

  getExtractedPath({path}: ZipEntry): string {
    return `${this.outputDirectory}/${path}`;
  }

  async extractPaths(entryPaths: string[], operation: LongOperation): Promise<void> {
    await this.platform.zipArchive
      .extractArchive(this.archivePath, this.outputDirectory, {...operation, entryPaths})
      .catch(error => throwAsDamagedFile('ZIP', error));
  }

  /** Extracts files that will be loaded into memory, so their total size is limited. */
  async extractFiles(entries: readonly ZipEntry[], operation: LongOperation): Promise<LocalFile[]> {
    assertWithinLimit('fileByteLength', sumByteLengths(entries));
    await this.extractPaths(
      entries.map(entry => entry.path),
      operation,
    );
    const files: LocalFile[] = [];
    for (const entry of entries) {
      files.push(
        await getLocalFile(this.platform.fileSystem, this.getExtractedPath(entry)).catch(error =>
          throwAsDamagedFile('ZIP', error),
        ),
      );
    }
    // The sizes that an archive declares may be false.
    assertWithinLimit('fileByteLength', sumByteLengths(files));
    return files;
  }
}
