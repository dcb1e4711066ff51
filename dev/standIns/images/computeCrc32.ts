import {gzipSync} from 'fflate';

const GZIP_TRAILER_LENGTH = 8;

/** fflate does not export its CRC-32, but writes it into the trailer of a gzip stream. */
export function computeCrc32(bytes: Uint8Array): number {
  const gzip = gzipSync(bytes, {level: 0});
  return new DataView(gzip.slice(-GZIP_TRAILER_LENGTH).buffer).getUint32(0, true);
}
