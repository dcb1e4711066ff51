import {type MemoryDisk, TEMPORARY_IMAGE_DIRECTORY} from '../core/MemoryDisk';

let imageCount = 0;

/** Stores an image from the camera or the gallery, and returns its unique path. */
export function writeTemporaryImage(disk: MemoryDisk, bytes: Uint8Array): string {
  imageCount += 1;
  const path = `${TEMPORARY_IMAGE_DIRECTORY}/image-${imageCount}.jpg`;
  disk.writeFile(path, bytes);
  return path;
}
