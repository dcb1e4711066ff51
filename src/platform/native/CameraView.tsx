import {useImperativeHandle} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, CommonResolutions, usePhotoOutput} from 'react-native-vision-camera';
import type {CameraViewProps} from '../camera';
import {rethrowWriteError} from './storageErrors';

export function CameraView({ref, isActive, onError}: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({
    // The default format is HEIC on iOS.
    containerFormat: 'jpeg',
    // The smallest preset that covers the stored photo size.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const {filePath} = await photoOutput.capturePhotoToFile({}, {}).catch(rethrowWriteError);
        return filePath;
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      // With a position, a missing camera reaches `onError`. `useCameraDevice` cannot tell a
      // missing camera from a device list that is still loading.
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      onError={onError}
      resizeMode="contain"
      // The default on Android is a SurfaceView, which may not draw above an attached map.
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={StyleSheet.absoluteFill}
    />
  );
}
