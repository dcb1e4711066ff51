import {
  BYTES_PER_MB,
  MAX_ARCHIVE_ENTRY_COUNT,
  MAX_FEATURE_BYTES,
  MAX_FEATURE_COUNT,
  MAX_GEOMETRY_DEPTH,
  MAX_VECTOR_FILE_BYTES,
  STORAGE_RESERVE_BYTES,
} from '@/constants/limits';
import {AppError, getTechnicalMessage, type ErrorParameters} from '@/domain/errors/AppError';
import type {FileSystem} from '@/platform/fileSystem';

/** Shown to the user. */
export type FormatName = 'GeoJSON' | 'KML' | 'MBTiles' | 'Shapefile' | 'ZIP';

/** Messages show tenths of a megabyte. Rounding up keeps a size from appearing equal to its limit. */
const BYTE_STEP = BYTES_PER_MB / 10;

const LIMITS = {
  fileByteLength: {limit: MAX_VECTOR_FILE_BYTES, code: 'layerFileTooLarge', step: BYTE_STEP},
  featureCount: {limit: MAX_FEATURE_COUNT, code: 'layerTooManyFeatures', step: 1},
  featureByteLength: {limit: MAX_FEATURE_BYTES, code: 'layerFeatureTooLarge', step: BYTE_STEP},
  geometryDepth: {limit: MAX_GEOMETRY_DEPTH, code: 'layerGeometryTooDeep', step: 1},
  tileCount: {limit: MAX_ARCHIVE_ENTRY_COUNT, code: 'layerTooManyTiles', step: 1},
  entryCount: {limit: MAX_ARCHIVE_ENTRY_COUNT, code: 'layerTooManyEntries', step: 1},
} as const;

export function assertWithinLimit(
  quantity: keyof typeof LIMITS,
  actual: number,
  parameters: ErrorParameters = {},
): void {
  const {limit, code, step} = LIMITS[quantity];
  if (actual > limit) {
    throw new AppError(code, `${quantity} ${actual} exceeds the limit ${limit}`, {
      parameters: {...parameters, actual: Math.ceil(actual / step) * step, limit},
    });
  }
}

export async function assertStorageAvailable(
  fileSystem: FileSystem,
  byteLength: number,
): Promise<void> {
  const limit = Math.max(0, (await fileSystem.getFreeSpace()) - STORAGE_RESERVE_BYTES);
  if (byteLength > limit) {
    throw new AppError(
      'layerExceedsStorage',
      `byteLength ${byteLength} exceeds ${limit}, the free space less STORAGE_RESERVE_BYTES`,
      {parameters: {actual: byteLength, limit, reserve: STORAGE_RESERVE_BYTES}},
    );
  }
}

export function createDamagedFileError(format: FormatName, cause: unknown): AppError {
  return new AppError('layerFileDamaged', `invalid ${format}: ${getTechnicalMessage(cause)}`, {
    parameters: {format},
    cause,
  });
}

/** Reports an error of the library that reads `format` as a damaged file. An AppError passes unchanged. */
export function throwAsDamagedFile(format: FormatName, error: unknown): never {
  throw error instanceof AppError ? error : createDamagedFileError(format, error);
}
