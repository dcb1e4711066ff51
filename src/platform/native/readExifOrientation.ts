import {fromBase64} from '@exodus/bytes/base64.js';
import {createReader, errors} from 'exifreader/core';
import {jpeg, png, webp} from 'exifreader/formats';
import {Orientation} from 'exifreader/tags/exif';
import {fileSystem} from './fileSystem';

const UPRIGHT_ORIENTATION = 1;

/** The bytes FF D8 FF. */
const JPEG_SIGNATURE_BASE64 = '/9j/';
/** A JPEG's EXIF segment is at most 64 KiB long and lies near the start of the file. */
const JPEG_HEADER_BYTES = 128 * 1024;

const exifReader = createReader({formats: [jpeg, png, webp], tags: [Orientation]});

async function readMetadataBytes(path: string): Promise<Uint8Array> {
  const length = Math.min(JPEG_HEADER_BYTES, await fileSystem.getFileSize(path));
  const header = await fileSystem.readBase64(path, {position: 0, length});
  // PNG and WebP may store EXIF after the pixels.
  const isJpeg = header.startsWith(JPEG_SIGNATURE_BASE64);
  return fromBase64(isJpeg ? header : await fileSystem.readBase64(path));
}

/** Returns the EXIF orientation of an image file, from 1 to 8. */
export async function readExifOrientation(path: string): Promise<number> {
  try {
    const tags = await exifReader.load(await readMetadataBytes(path));
    return Number(tags.exif?.Orientation?.value ?? UPRIGHT_ORIENTATION);
  } catch (error) {
    if (error instanceof errors.UnsupportedFormatError) {
      return UPRIGHT_ORIENTATION;
    }
    throw error;
  }
}
