import {VisionCamera} from 'react-native-vision-camera';
import type {CameraPermission} from '../camera';

const STATUS_BY_NATIVE_STATUS = {
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
  // Android also reports this after one refusal, because it allows a second prompt.
  'not-determined': 'undetermined',
} as const;

export const cameraPermission: CameraPermission = {
  getStatus: () => STATUS_BY_NATIVE_STATUS[VisionCamera.cameraPermissionStatus],
  requestPermission: () => VisionCamera.requestCameraPermission(),
};
