import {isomorphicDecode} from '@exodus/bytes/encoding.js';
import {MAX_ARCHIVE_ENTRY_COUNT} from '@/constants/limits';
import {AppError} from '@/domain/errors/AppError';
import type {PickedDocument} from '@/platform/documentPicker';
import type {HeadlessPlatform} from '@/platform/Platform';
import type {ZipArchive, ZipEntry} from '@/platform/zipArchive';
import type {LongOperation} from '@/types/progress';
import {
  hasParentSegment,
  hasUnderstatedSize,
  isContentFile,
  normalizeEntryPath,
} from '../files/archiveEntries';
import {copyDocument} from '../files/copyDocument';
import {getLocalFile, readFileHeader} from '../files/readFile';
import {PACKAGE_LAYER_DIRECTORY} from '../gemFormat/packagePaths';
import {assertStorageAvailable} from '../layerImport/importErrors';
import {sumByteLengths} from '../layerImport/LayerArchive';
import {throwAsDamagedProject} from './throwAsDamagedProject';

const SQLITE_SIGNATURE = 'SQLite format 3\0';
const ZIP_SIGNATURE = 'PK';
/** A .gemdb file has the 2012 schema, which the reader refuses by name. */
const DATABASE_PATH = /\.(db3|gemdb)$/i;
/** GEM's Android app names it `gemmedia`; its desktop tool and Lintel, `NAME_gemmedia`. */
const MEDIA_DIRECTORY = /(^|[/_])gemmedia\/$/i;
const ABSOLUTE_PATH = /^(\/|[a-z]:\/)/i;

export interface UnpackedDocument {
  databasePath: string;
  mediaDirectories: string[];
}

/** Copies the document into `directory` and, if it is a zip, extracts what an import reads. */
export async function unpackDocument(
  platform: HeadlessPlatform,
  document: PickedDocument,
  directory: string,
  operation: LongOperation,
): Promise<UnpackedDocument> {
  const {fileSystem} = platform;
  // The picker fails to copy an empty file.
  if (document.byteLength === 0) {
    throw new AppError('projectFileDamaged', 'document byteLength is 0');
  }
  await assertStorageAvailable(fileSystem, document.byteLength ?? 0);
  const path = `${directory}/document`;
  await copyDocument(document, path);

  const file = await getLocalFile(fileSystem, path);
  const header = isomorphicDecode(await readFileHeader(fileSystem, file, SQLITE_SIGNATURE.length));
  if (header === SQLITE_SIGNATURE) {
    return {databasePath: path, mediaDirectories: []};
  }
  if (!header.startsWith(ZIP_SIGNATURE)) {
    throw new AppError(
      'projectFileUnknown',
      `header ${JSON.stringify(header)} is neither SQLite nor zip`,
    );
  }
  const unpacked = await extractSurvey(platform, path, `${directory}/extracted`, operation);
  await fileSystem.removePath(path);
  return unpacked;
}

/** Returns '' for a path at the root, and otherwise a path that ends with a slash. */
export function getDirectoryPrefix(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

async function listSafeEntries(zipArchive: ZipArchive, archivePath: string): Promise<ZipEntry[]> {
  const listedEntries = await zipArchive.listEntries(archivePath).catch(throwAsDamagedProject);
  if (listedEntries.length > MAX_ARCHIVE_ENTRY_COUNT) {
    throw new AppError(
      'projectTooManyEntries',
      `entryCount ${listedEntries.length} exceeds the limit ${MAX_ARCHIVE_ENTRY_COUNT}`,
      {parameters: {actual: listedEntries.length, limit: MAX_ARCHIVE_ENTRY_COUNT}},
    );
  }
  const entries = listedEntries.map(normalizeEntryPath);
  const unsafeEntry = entries.find(
    entry => hasParentSegment(entry) || ABSOLUTE_PATH.test(entry.path),
  );
  if (unsafeEntry) {
    throw new AppError(
      'projectArchiveUnsafe',
      `entry ${unsafeEntry.path} is outside the archive root`,
    );
  }
  const understatedEntry = entries.find(hasUnderstatedSize);
  if (understatedEntry) {
    throw new AppError(
      'projectFileDamaged',
      `entry ${understatedEntry.path} exceeds its declared size`,
    );
  }
  return entries;
}

function getDatabaseEntry(files: readonly ZipEntry[]): ZipEntry {
  const entries = files.filter(file => DATABASE_PATH.test(file.path));
  if (entries.length > 1) {
    throw new AppError(
      'projectArchiveAmbiguous',
      `databaseCount is ${entries.length}, expected 1`,
      {parameters: {actual: entries.length}},
    );
  }
  if (!entries[0]) {
    throw new AppError(
      'projectFileUnknown',
      `none of ${files.length} files matches ${DATABASE_PATH}`,
    );
  }
  return entries[0];
}

async function extractSurvey(
  {fileSystem, zipArchive}: HeadlessPlatform,
  archivePath: string,
  outputDirectory: string,
  operation: LongOperation,
): Promise<UnpackedDocument> {
  const entries = await listSafeEntries(zipArchive, archivePath);
  const files = entries.filter(isContentFile);
  const databaseEntry = getDatabaseEntry(files);
  await assertStorageAvailable(fileSystem, sumByteLengths(entries));

  const directories = [...new Set(files.map(file => getDirectoryPrefix(file.path)))];
  const selectDirectories = (isSelected: (prefix: string) => boolean): string[] =>
    directories.filter(isSelected).map(prefix => prefix.slice(0, -1));
  const layerPrefix = `${getDirectoryPrefix(databaseEntry.path)}${PACKAGE_LAYER_DIRECTORY}/`;
  const layerDirectories = selectDirectories(prefix => prefix === layerPrefix);
  const mediaDirectories = selectDirectories(prefix => MEDIA_DIRECTORY.test(prefix));
  const entryPaths = [databaseEntry.path, ...layerDirectories, ...mediaDirectories];
  await zipArchive
    .extractArchive(archivePath, outputDirectory, {...operation, entryPaths})
    .catch(throwAsDamagedProject);
  return {
    databasePath: `${outputDirectory}/${databaseEntry.path}`,
    mediaDirectories: mediaDirectories.map(path => `${outputDirectory}/${path}`),
  };
}
