import type {Gallery} from '@/platform/gallery';
import type {StandInStorage} from './core/NativeBridge';
import {generateJpeg} from './images/generateJpeg';
import {writeTemporaryImage} from './images/writeTemporaryImage';

const PHOTO_SIZE = {width: 1600, height: 1200};

export interface GalleryControls {
  /**
   * Sets the result of the next pick: file contents, or a count of generated photos.
   * Without one, the user cancels the picker.
   */
  setNextGalleryImages(images: Uint8Array[] | number): void;
  /** Writes a generated temporary photo, as the camera does, and returns its path. */
  writeTemporaryPhoto(): string;
}

export function createGallery({disk, bridge}: StandInStorage): [Gallery, GalleryControls] {
  let nextImages: Uint8Array[] = [];
  let photoCount = 0;

  function generatePhoto(): Uint8Array {
    photoCount += 1;
    return generateJpeg(PHOTO_SIZE, `photo ${photoCount}`);
  }

  return [
    {
      pickImages: () =>
        bridge.runCall(() => nextImages.splice(0).map(bytes => writeTemporaryImage(disk, bytes))),
    },
    {
      setNextGalleryImages(images) {
        nextImages =
          typeof images === 'number' ? Array.from({length: images}, generatePhoto) : [...images];
      },
      writeTemporaryPhoto: () => writeTemporaryImage(disk, generatePhoto()),
    },
  ];
}
