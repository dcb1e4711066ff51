import {TemporaryDirectoryPath} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {Images} from 'react-native-nitro-image';
import type {Image, ImageFormat} from 'react-native-nitro-image';
import {AppError} from '@/domain/errors/AppError';
import type {ImageProcessor, ImageSize} from '../imageProcessor';
import {fileSystem} from './fileSystem';
import {readExifOrientation} from './readExifOrientation';
import {rethrowWriteError} from './storageErrors';

type ImageTransform = (image: Image) => Promise<Image>;

const JPEG_QUALITY = 85;
/** The camera and gallery libraries name their files by a prefix on Android and a UUID on iOS. */
const TEMPORARY_IMAGE_NAME = /^(VisionCamera_|rn_image_picker_lib_temp_|[0-9A-F-]{36}\.)/;

const mirrorImage: ImageTransform = image => image.mirrorHorizontallyAsync();

function createRotation(clockwiseDegrees: number): ImageTransform {
  return image => image.rotateAsync(clockwiseDegrees);
}

const TRANSFORMS_BY_EXIF_ORIENTATION: Record<number, ImageTransform[]> = {
  2: [mirrorImage],
  3: [createRotation(180)],
  4: [createRotation(180), mirrorImage],
  5: [createRotation(90), mirrorImage],
  6: [createRotation(90)],
  7: [createRotation(270), mirrorImage],
  8: [createRotation(270)],
};

async function getUprightTransforms(path: string): Promise<ImageTransform[]> {
  // iOS applies the orientation when it resizes. Android's BitmapFactory ignores it.
  if (Platform.OS === 'ios') {
    return [];
  }
  return TRANSFORMS_BY_EXIF_ORIENTATION[await readExifOrientation(path)] ?? [];
}

function shrinkImage(image: Image, maxEdge: number): Promise<Image> {
  const scale = Math.min(1, maxEdge / Math.max(image.width, image.height));
  const scaleEdge = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return image.resizeAsync(scaleEdge(image.width), scaleEdge(image.height));
}

function throwUnreadableImage(path: string, cause: unknown): never {
  throw new AppError('photoUnreadable', `Cannot decode image "${path}"`, {cause});
}

async function convertImage(
  sourcePath: string,
  transforms: ImageTransform[],
  targetPath: string,
  format: ImageFormat,
): Promise<ImageSize> {
  let image = await Images.loadFromFileAsync(sourcePath).catch(error =>
    throwUnreadableImage(sourcePath, error),
  );
  const allocatedImages = [image];
  try {
    for (const transform of transforms) {
      image = await transform(image);
      allocatedImages.push(image);
    }
    await image.saveToFileAsync(targetPath, format, JPEG_QUALITY).catch(rethrowWriteError);
    return {width: image.width, height: image.height};
  } finally {
    // Not sooner: on Android, a resize to the same size shares the bitmap of its source.
    allocatedImages.forEach(allocatedImage => allocatedImage.dispose());
  }
}

export const imageProcessor: ImageProcessor = {
  async writeJpeg(sourcePath, targetPath, maxEdge) {
    const uprightTransforms = await getUprightTransforms(sourcePath).catch(error =>
      throwUnreadableImage(sourcePath, error),
    );
    const transforms: ImageTransform[] = [
      image => shrinkImage(image, maxEdge),
      ...uprightTransforms,
    ];
    return convertImage(sourcePath, transforms, targetPath, 'jpg');
  },

  async writeEnlargedCrop(sourcePath, targetPath, {x, y, size}, outputSize) {
    const transforms: ImageTransform[] = [
      image => image.cropAsync(x, y, x + size, y + size),
      image => image.resizeAsync(outputSize, outputSize),
    ];
    await convertImage(sourcePath, transforms, targetPath, 'png');
  },

  async removeTemporaryImages() {
    // The path ends with a slash on iOS only.
    const directory = TemporaryDirectoryPath.replace(/\/$/, '');
    for (const {name, isDirectory} of await fileSystem.listDirectory(directory)) {
      if (!isDirectory && TEMPORARY_IMAGE_NAME.test(name)) {
        await fileSystem.removePath(`${directory}/${name}`);
      }
    }
  },
};
