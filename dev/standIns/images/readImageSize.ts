import {imageDimensionsFromData} from 'image-dimensions';
import type {ImageSize} from '@/platform/imageProcessor';

/** Returns null if `bytes` has no image header. */
export function readImageSize(bytes: Uint8Array): ImageSize | null {
  const header = imageDimensionsFromData(bytes);
  return header ? {width: header.width, height: header.height} : null;
}
