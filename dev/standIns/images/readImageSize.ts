import type {ImageSize} from '@/platform/imageProcessor';

const PNG_SIGNATURE = 0x89504e47;
const PNG_HEADER_LENGTH = 24;
const JPEG_SIGNATURE = 0xffd8;
const JPEG_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const JPEG_FRAME_HEADER_LENGTH = 9;

function readJpegSize(view: DataView): ImageSize | null {
  let offset = 2;
  while (offset + JPEG_FRAME_HEADER_LENGTH <= view.byteLength) {
    if (JPEG_FRAME_MARKERS.includes(view.getUint16(offset))) {
      return {width: view.getUint16(offset + 7), height: view.getUint16(offset + 5)};
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return null;
}

/** Returns null if `bytes` has neither a PNG nor a JPEG header. */
export function readImageSize(bytes: Uint8Array): ImageSize | null {
  if (bytes.length < PNG_HEADER_LENGTH) {
    return null;
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (view.getUint32(0) === PNG_SIGNATURE) {
    return {width: view.getUint32(16), height: view.getUint32(20)};
  }
  return view.getUint16(0) === JPEG_SIGNATURE ? readJpegSize(view) : null;
}
