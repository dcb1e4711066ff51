import {NativeModules} from 'react-native';
import {describeEachSystem} from '../../../tests/support/nativeModules/describeEachSystem';
import {
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
} from '../../../tests/support/nativeModules/fakeFileSystemModule';

const openShareSheet = jest.fn(async () => ({success: true}));
NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: openShareSheet,
};
const {shareSheet} = require('./shareSheet');

describeEachSystem(system => {
  test('shares a percent-encoded file URL with its type', async () => {
    await shareSheet.shareFile(`${CACHE_DIRECTORY}/Ward #4.zip`, 'application/zip');

    const url = `file://${CACHE_DIRECTORY}/Ward%20%234.zip`;
    expect(openShareSheet.mock.calls[0][0]).toMatchObject({
      type: 'application/zip',
      ...(system === 'ios' ? {urls: [url]} : {url}),
    });
  });

  test('resolves if the user dismisses the sheet', async () => {
    openShareSheet.mockResolvedValueOnce({success: false});

    await expect(
      shareSheet.shareFile(`${CACHE_DIRECTORY}/a.zip`, 'application/zip'),
    ).resolves.toBeUndefined();
  });

  test('rejects a file outside the cache directory', async () => {
    await expect(
      shareSheet.shareFile(`${DOCUMENT_DIRECTORY}/a.zip`, 'application/zip'),
    ).rejects.toThrow('is outside');
  });
});
