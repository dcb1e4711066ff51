import {AppError} from '@/domain/errors/AppError';
import type {CropSquare, ImageProcessor, ImageSize} from '@/platform/imageProcessor';
import type {MemoryDisk} from '../standIns/core/MemoryDisk';
import type {StandInStorage} from '../standIns/core/NativeBridge';
import {createImageProcessor, limitImageSize} from '../standIns/imageProcessor';
import {createBlob, readBlob} from './blobs';

const JPEG_QUALITY = 0.85;

async function decodeImage(
  disk: MemoryDisk,
  path: string,
  crop?: CropSquare,
): Promise<ImageBitmap> {
  try {
    const blob = createBlob(disk.readFile(path));
    return await (crop
      ? createImageBitmap(blob, crop.x, crop.y, crop.size, crop.size)
      : createImageBitmap(blob));
  } catch (cause) {
    throw new AppError('photoUnreadable', `Cannot decode the image at ${path}`, {cause});
  }
}

async function encodeImage(image: ImageBitmap, size: ImageSize, type: string): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  image.close();
  return readBlob(await canvas.convertToBlob({type, quality: JPEG_QUALITY}));
}

export function createCanvasImageProcessor(storage: StandInStorage): ImageProcessor {
  const {disk, bridge} = storage;
  return {
    ...createImageProcessor(storage),
    writeJpeg: (sourcePath, targetPath, maxEdge) =>
      bridge.runCall(async () => {
        const image = await decodeImage(disk, sourcePath);
        const size = limitImageSize(image, maxEdge);
        disk.writeFile(targetPath, await encodeImage(image, size, 'image/jpeg'));
        return size;
      }),
    writeEnlargedCrop: (sourcePath, targetPath, crop, outputSize) =>
      bridge.runCall(async () => {
        const image = await decodeImage(disk, sourcePath, crop);
        const size = {width: outputSize, height: outputSize};
        disk.writeFile(targetPath, await encodeImage(image, size, 'image/png'));
      }),
  };
}
