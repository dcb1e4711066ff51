import {VisionCamera} from 'react-native-vision-camera';
import {cameraPermission} from './cameraPermission';

jest.mock('react-native-vision-camera', () => ({VisionCamera: {}}));

test.each([
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
  ['not-determined', 'undetermined'],
])('reports the native status %s as %s', (nativeStatus, expectedStatus) => {
  VisionCamera.cameraPermissionStatus = nativeStatus;

  expect(cameraPermission.getStatus()).toBe(expectedStatus);
});
