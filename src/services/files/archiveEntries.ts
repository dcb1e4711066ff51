import type {ZipEntry} from '@/platform/zipArchive';

const MACOS_METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;
const PARENT_SEGMENT = /(^|\/)\.\.(\/|$)/;

/** Windows PowerShell writes backslashes, which both systems extract as directory separators. */
export function normalizeEntryPath(entry: ZipEntry): ZipEntry {
  return entry.path.includes('\\') ? {...entry, path: entry.path.replaceAll('\\', '/')} : entry;
}

export function hasParentSegment({path}: ZipEntry): boolean {
  return PARENT_SEGMENT.test(path);
}

/** False for directories and macOS metadata. */
export function isContentFile({path, isDirectory}: ZipEntry): boolean {
  return !isDirectory && !MACOS_METADATA_PATH.test(path);
}
