import {AppError} from '@/domain/errors/AppError';
import type {ImageProcessor, ImageSize} from '@/platform/imageProcessor';
import {type MemoryDisk, TEMPORARY_IMAGE_DIRECTORY} from './core/MemoryDisk';
import type {StandInStorage} from './core/NativeBridge';
import {computeCrc32} from './images/computeCrc32';
import {generateJpeg} from './images/generateJpeg';
import {generatePng} from './images/generatePng';
import {readImageSize} from './images/readImageSize';

export function limitImageSize({width, height}: ImageSize, maxEdge: number): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

function getSourceSize(disk: MemoryDisk, sourcePath: string): ImageSize {
  const size = disk.getPathKind(sourcePath) === 'file' && readImageSize(disk.readFile(sourcePath));
  if (!size) {
    throw new AppError('photoUnreadable', `sourcePath ${sourcePath} is not an image file`);
  }
  return size;
}

/** Decodes no pixels: each output is a generated image with the correct dimensions. */
export function createImageProcessor({disk, bridge}: StandInStorage): ImageProcessor {
  return {
    writeJpeg: (sourcePath, targetPath, maxEdge) =>
      bridge.runCall(() => {
        const size = limitImageSize(getSourceSize(disk, sourcePath), maxEdge);
        const sourceChecksum = computeCrc32(disk.readFile(sourcePath));
        disk.writeFile(targetPath, generateJpeg(size, `source ${sourceChecksum}`));
        return size;
      }),
    writeEnlargedCrop: (sourcePath, targetPath, crop, outputSize) =>
      bridge.runCall(() => {
        const {width, height} = getSourceSize(disk, sourcePath);
        const {x, y, size} = crop;
        if (x < 0 || y < 0 || size < 1 || x + size > width || y + size > height) {
          throw new Error(`crop ${JSON.stringify(crop)} is outside the ${width}×${height} image`);
        }
        disk.writeFile(targetPath, generatePng({width: outputSize, height: outputSize}));
      }),
    removeTemporaryImages: () =>
      bridge.runCall(() =>
        disk.listFilesRecursively(TEMPORARY_IMAGE_DIRECTORY).forEach(path => disk.removePath(path)),
      ),
  };
}
