import type {ZipEntry} from '@/platform/zipArchive';

const MACOS_METADATA_PATH = /(^|\/)(__MACOSX\/|\._)/;
const PARENT_SEGMENT = /(^|\/)\.\.(\/|$)/;
/** Deflate enlarges incompressible data by an eighth at most, plus its block headers. */
const MAX_DEFLATE_GROWTH_RATIO = 1.25;
const MAX_DEFLATE_HEADER_BYTES = 256;

/** Windows PowerShell writes backslashes, which both systems extract as directory separators. */
export function normalizeEntryPath(entry: ZipEntry): ZipEntry {
  return entry.path.includes('\\') ? {...entry, path: entry.path.replaceAll('\\', '/')} : entry;
}

export function hasParentSegment({path}: ZipEntry): boolean {
  return PARENT_SEGMENT.test(path);
}

/** The zip libraries write an entry to its real end, whatever size the archive declares. */
export function hasUnderstatedSize({byteLength, compressedByteLength}: ZipEntry): boolean {
  return compressedByteLength > byteLength * MAX_DEFLATE_GROWTH_RATIO + MAX_DEFLATE_HEADER_BYTES;
}

/** False for directories and macOS metadata. */
export function isContentFile({path, isDirectory}: ZipEntry): boolean {
  return !isDirectory && !MACOS_METADATA_PATH.test(path);
}
