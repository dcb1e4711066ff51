import {launchImageLibrary} from 'react-native-image-picker';
import type {Asset} from 'react-native-image-picker';
import {MAX_PHOTO_EDGE_PX} from '@/constants/limits';
import {AppError} from '@/domain/errors/AppError';
import type {Gallery} from '../gallery';
import {decodeFileUri} from './fileUri';
import {assertFreeSpace} from './storageErrors';

/** iOS decodes all selected images at the same time, at full size. */
const MAX_SELECTION_COUNT = 10;

function getAssetPath({uri, fileSize}: Asset): string {
  if (!uri || !fileSize) {
    throw new AppError('photoUnreadable', `Picked image "${uri}" has fileSize ${fileSize}`);
  }
  return decodeFileUri(uri);
}

export const gallery: Gallery = {
  async pickImages() {
    await assertFreeSpace();
    const {
      assets = [],
      didCancel,
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: MAX_SELECTION_COUNT,
      // The library resizes only if both limits are set.
      maxWidth: MAX_PHOTO_EDGE_PX,
      maxHeight: MAX_PHOTO_EDGE_PX,
      // These two make both systems convert HEIC to JPEG.
      quality: 0.9,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return [];
    }
    // The library swallows write errors, so a full disk gives missing or truncated files.
    await assertFreeSpace();
    if (errorCode) {
      throw new AppError(
        'photoUnreadable',
        `Image picker errorCode "${errorCode}": ${errorMessage}`,
      );
    }
    return assets.map(getAssetPath);
  },
};
