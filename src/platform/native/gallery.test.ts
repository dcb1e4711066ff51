import {NativeModules} from 'react-native';
import {disk} from '../../../tests/support/nativeModules/fakeFileSystemModule';

const launchImageLibrary = jest.fn();
NativeModules.ImagePicker = {launchImageLibrary};
const {gallery} = require('./gallery');

function pickImages(response, freeSpaceAfterwards = disk.freeSpace) {
  launchImageLibrary.mockImplementationOnce((_options, callback) => {
    disk.freeSpace = freeSpaceAfterwards;
    callback(response);
  });
  return gallery.pickImages();
}

test('returns the decoded paths of the picked images', async () => {
  expect(await pickImages({assets: [{uri: 'file:///tmp/a%20b.jpg', fileSize: 9}]})).toEqual([
    '/tmp/a b.jpg',
  ]);
});

test('asks for resized images in a compatible format, without a permission prompt', async () => {
  await pickImages({didCancel: true});

  expect(launchImageLibrary.mock.calls[0][0]).toMatchObject({
    maxWidth: 2560,
    maxHeight: 2560,
    quality: 0.9,
    assetRepresentationMode: 'compatible',
    includeExtra: false,
  });
});

test('returns no paths if the user cancels', async () => {
  expect(await pickImages({didCancel: true})).toEqual([]);
});

test.each([
  ['an error code', {errorCode: 'others'}],
  ['an empty file', {assets: [{uri: 'file:///tmp/a.jpg', fileSize: 0}]}],
])('reports %s as photoUnreadable', async (_description, response) => {
  await expect(pickImages(response)).rejects.toMatchObject({code: 'photoUnreadable'});
});

test('does not open the gallery on a full disk', async () => {
  disk.freeSpace = 0;

  await expect(gallery.pickImages()).rejects.toMatchObject({code: 'storageFull'});
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('reports storageFull if the disk filled while the library copied', async () => {
  await expect(
    pickImages({assets: [{uri: 'file:///tmp/a.jpg', fileSize: 4096}]}, 0),
  ).rejects.toMatchObject({code: 'storageFull'});
});
