import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';

/** Replaces the file library's 'utf8' encoding, whose Buffer polyfill converts byte by byte in JS. */
export function encodeText(text: string): string {
  return toBase64(utf8fromStringLoose(text));
}
