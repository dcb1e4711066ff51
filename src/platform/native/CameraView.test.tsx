import {render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {usePhotoOutput} from 'react-native-vision-camera';
import {disk} from '../../../tests/support/nativeModules/fakeFileSystemModule';
import {CameraView} from './CameraView';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(),
}));

const capturePhotoToFile = jest.fn(async () => ({filePath: '/tmp/photo.jpg'}));

function renderCamera(props = {}) {
  const ref = createRef();
  usePhotoOutput.mockReturnValue({capturePhotoToFile});
  render(<CameraView ref={ref} isActive onError={jest.fn()} {...props} />);
  return ref.current;
}

test('captures a JPEG and returns its path', async () => {
  expect(await renderCamera().capturePhoto()).toBe('/tmp/photo.jpg');
  expect(usePhotoOutput).toHaveBeenCalledWith(expect.objectContaining({containerFormat: 'jpeg'}));
});

test('reports a failed capture on a full disk as storageFull', async () => {
  disk.freeSpace = 0;
  capturePhotoToFile.mockRejectedValueOnce(new Error('Failed to write temp file'));

  await expect(renderCamera().capturePhoto()).rejects.toMatchObject({code: 'storageFull'});
});

test('passes isActive and onError to the back camera', () => {
  const onError = jest.fn();

  renderCamera({isActive: false, onError});

  expect(screen.root.props).toMatchObject({device: 'back', isActive: false, onError});
});
