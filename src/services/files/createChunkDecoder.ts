import {fromBase64} from '@exodus/bytes/base64.js';
import {TextDecoder} from '@exodus/bytes/encoding.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

/** Hermes implements it, but React Native's types omit it. */
declare function atob(base64: string): string;

/** Returns the text of a file's next chunk. Throws if its bytes are invalid. */
type ChunkDecoder = (base64: string) => string;

const UTF8_BYTE_ORDER_MARK = '\xef\xbb\xbf';
const INCOMPLETE_SEQUENCE = /(?:[\xc0-\xff]|[\xe0-\xff][\x80-\xbf]|[\xf0-\xff][\x80-\xbf]{2})$/;
const MAX_INCOMPLETE_LENGTH = 3;

/** `bytes` has one character for each byte. */
function decodeUtf8(bytes: string): string {
  const isAscii = utf8fromStringLoose(bytes).length === bytes.length;
  return isAscii ? bytes : decodeURIComponent(escape(bytes));
}

/**
 * Holds bytes in strings, so that only native functions iterate over them. Without a JIT, filling
 * and reading a byte array would take a quarter of a GeoJSON import.
 */
function createUtf8Decoder(): ChunkDecoder {
  let isFirstChunk = true;
  let pendingBytes = '';
  return base64 => {
    const bytes = pendingBytes + atob(base64);
    const start =
      isFirstChunk && bytes.startsWith(UTF8_BYTE_ORDER_MARK) ? UTF8_BYTE_ORDER_MARK.length : 0;
    isFirstChunk = false;
    pendingBytes = INCOMPLETE_SEQUENCE.exec(bytes.slice(-MAX_INCOMPLETE_LENGTH))?.[0] ?? '';
    return decodeUtf8(bytes.slice(start, bytes.length - pendingBytes.length));
  };
}

/** The decoder removes a byte order mark, and joins a character that spans two chunks. */
export function createChunkDecoder(encoding: string): ChunkDecoder {
  if (encoding === 'utf-8') {
    return createUtf8Decoder();
  }
  const decoder = new TextDecoder(encoding, {fatal: true});
  return base64 => decoder.decode(fromBase64(base64), {stream: true});
}
