import {unzipSync, type Zippable, zipSync} from 'fflate';
import {AppError} from '@/domain/errors/AppError';
import type {ExtractOptions, ZipArchive, ZipEntry, ZipOptions} from '@/platform/zipArchive';
import {getParentPath, type MemoryDisk} from './core/MemoryDisk';
import type {StandInStorage} from './core/NativeBridge';

function assertNotAborted({signal}: ZipOptions): void {
  if (signal?.aborted) {
    throw new AppError('cancelled', 'The zip operation was aborted by its signal');
  }
}

function processEntries<Entry>(
  entries: Entry[],
  options: ZipOptions,
  processEntry: (entry: Entry) => void,
): void {
  assertNotAborted(options);
  entries.forEach((entry, index) => {
    processEntry(entry);
    options.onProgress?.((index + 1) / entries.length);
    assertNotAborted(options);
  });
}

function listEntries(archive: Uint8Array): ZipEntry[] {
  const entries: ZipEntry[] = [];
  unzipSync(archive, {
    filter({name, originalSize, size}) {
      entries.push({
        path: name,
        isDirectory: name.endsWith('/'),
        byteLength: originalSize,
        compressedByteLength: size,
      });
      return false;
    },
  });
  return entries;
}

/** An entry is selected if `entryPaths` names it or one of its ancestors. */
function createEntryFilter(entryPaths: string[]): (entry: {name: string}) => boolean {
  const selectedPaths = new Set(entryPaths.map(path => path.replace(/\/$/, '')));
  return ({name}) =>
    name
      .split(/[/\\]/)
      .some((_, index, segments) => selectedPaths.has(segments.slice(0, index + 1).join('/')));
}

function extractArchive(
  disk: MemoryDisk,
  archivePath: string,
  outputDirectory: string,
  options: ExtractOptions,
): void {
  const filter = options.entryPaths && createEntryFilter(options.entryPaths);
  const entries = Object.entries(unzipSync(disk.readFile(archivePath), {filter}));
  disk.makeDirectory(outputDirectory);
  processEntries(entries, options, ([entryName, bytes]) => {
    // Both systems treat a backslash as a directory separator.
    const entryPath = entryName.replaceAll('\\', '/');
    // Android also rejects an entry that resolves to the output directory itself.
    if (entryPath.split('/').includes('..') || /^\.?\/$/.test(entryPath)) {
      throw new Error(`ERR_UNSAFE_PATH: entry ${entryPath} is not below ${outputDirectory}`);
    }
    const outputPath = `${outputDirectory}/${entryPath}`;
    if (entryPath.endsWith('/')) {
      disk.makeDirectory(outputPath);
    } else {
      disk.makeDirectory(getParentPath(outputPath));
      disk.writeFile(outputPath, bytes);
    }
  });
}

function readTree(disk: MemoryDisk, path: string): Zippable | Uint8Array {
  if (disk.getPathKind(path) === 'file') {
    return disk.readFile(path);
  }
  return Object.fromEntries(
    disk.listDirectory(path).map(({name}) => [name, readTree(disk, `${path}/${name}`)]),
  );
}

function createArchive(
  disk: MemoryDisk,
  inputDirectory: string,
  archivePath: string,
  options: ZipOptions,
): void {
  // Android appends to an existing archive.
  if (archivePath.startsWith(`${inputDirectory}/`) || disk.getPathKind(archivePath) !== 'missing') {
    throw new Error(`archivePath ${archivePath} must be a new file outside ${inputDirectory}`);
  }
  const tree: Zippable = {};
  processEntries(disk.listDirectory(inputDirectory), options, ({name}) => {
    tree[name] = readTree(disk, `${inputDirectory}/${name}`);
  });
  disk.writeFile(archivePath, zipSync(tree, {level: 1}));
}

export function createZipArchive({disk, bridge}: StandInStorage): ZipArchive {
  return {
    listEntries: archivePath => bridge.runCall(() => listEntries(disk.readFile(archivePath))),
    extractArchive: (archivePath, outputDirectory, options = {}) =>
      bridge.runCall(() => extractArchive(disk, archivePath, outputDirectory, options)),
    createArchive: (inputDirectory, archivePath, options = {}) =>
      bridge.runCall(() => createArchive(disk, inputDirectory, archivePath, options)),
  };
}
