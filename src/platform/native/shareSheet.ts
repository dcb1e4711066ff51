import Share from 'react-native-share';
import type {ShareSheet} from '../shareSheet';
import {fileSystem} from './fileSystem';
import {encodeFileUri} from './fileUri';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    // For any other path, Android opens the share sheet without the file and reports no error.
    if (!path.startsWith(`${fileSystem.cacheDirectory}/`)) {
      throw new Error(`Shared path "${path}" is outside "${fileSystem.cacheDirectory}"`);
    }
    await Share.open({url: encodeFileUri(path), type: mimeType, failOnCancel: false});
  },
};
