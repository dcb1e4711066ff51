import {fromBase64} from '@exodus/bytes/base64.js';
import {TextDecoder} from '@exodus/bytes/encoding.js';
import type {FileSystem} from '@/platform/fileSystem';
import type {LongOperation} from '@/types/progress';
import {reportProgress} from '../progress';

/** Keeps the base64 text and the time to decode it small. */
const CHUNK_BYTES = 1_000_000;

export interface LocalFile {
  path: string;
  byteLength: number;
}

export async function getLocalFile(fileSystem: FileSystem, path: string): Promise<LocalFile> {
  return {path, byteLength: await fileSystem.getFileSize(path)};
}

/** Returns the first `maxLength` bytes, or all of a shorter file. */
export async function readFileHeader(
  fileSystem: FileSystem,
  {path, byteLength}: LocalFile,
  maxLength: number,
): Promise<Uint8Array> {
  const length = Math.min(byteLength, maxLength);
  return length > 0
    ? fromBase64(await fileSystem.readBase64(path, {position: 0, length}))
    : new Uint8Array();
}

async function readChunks(
  fileSystem: FileSystem,
  {path, byteLength}: LocalFile,
  operation: LongOperation,
  handleChunk: (base64: string, position: number) => void,
): Promise<void> {
  for (let position = 0; position < byteLength; position += CHUNK_BYTES) {
    const length = Math.min(CHUNK_BYTES, byteLength - position);
    handleChunk(await fileSystem.readBase64(path, {position, length}), position);
    await reportProgress(operation, (position + length) / byteLength);
  }
}

export async function readFileBytes(
  fileSystem: FileSystem,
  file: LocalFile,
  operation: LongOperation = {},
): Promise<Uint8Array> {
  const bytes = new Uint8Array(file.byteLength);
  await readChunks(fileSystem, file, operation, (base64, position) =>
    bytes.set(fromBase64(base64), position),
  );
  return bytes;
}

/** The file's bytes are not valid in the encoding. */
export class DecodingError extends Error {}

/** Removes a byte order mark. Rejects with a `DecodingError` rather than replace a character. */
export async function readFileText(
  fileSystem: FileSystem,
  file: LocalFile,
  encoding: string,
  operation: LongOperation = {},
): Promise<string> {
  const decoder = new TextDecoder(encoding, {fatal: true});
  const parts: string[] = [];
  await readChunks(fileSystem, file, operation, (base64, position) => {
    const hasMoreChunks = position + CHUNK_BYTES < file.byteLength;
    try {
      parts.push(decoder.decode(fromBase64(base64), {stream: hasMoreChunks}));
    } catch {
      throw new DecodingError(`${file.path} is not valid ${encoding} after byte ${position}`);
    }
  });
  return parts.join('');
}
