import {normalizeEncoding} from '@exodus/bytes/encoding.js';
import {AppError} from '@/domain/errors/AppError';
import type {FileSystem} from '@/platform/fileSystem';
import {DecodingError, readFileText, type LocalFile} from '@/services/files/readFile';
import type {LongOperation} from '@/types/progress';
import {assertWithinLimit} from '../importErrors';

/** Returns the WHATWG name of the encoding that a file declares. */
export function parseEncodingLabel(label: string): string {
  const encoding = normalizeEncoding(label);
  if (encoding === null || encoding === 'replacement') {
    throw new AppError('layerEncodingUnknown', `encoding label ${label} is not supported`, {
      parameters: {encoding: label},
    });
  }
  return encoding;
}

export async function readVectorText(
  fileSystem: FileSystem,
  file: LocalFile,
  encoding: string,
  operation: LongOperation,
): Promise<string> {
  assertWithinLimit('fileByteLength', file.byteLength);
  try {
    return await readFileText(fileSystem, file, encoding, operation);
  } catch (error) {
    throw error instanceof DecodingError
      ? new AppError('layerNotUtf8', error.message, {cause: error})
      : error;
  }
}
