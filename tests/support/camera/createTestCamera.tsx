import {useEffect, useImperativeHandle} from 'react';
import {View} from 'react-native';
import {act} from '@testing-library/react-native';
import type {CameraViewProps} from '@/platform/camera';
import type {SimulatedDevice} from '../../../dev/standIns/createHeadlessPlatform';

export function createTestCamera({platform, simulator}: SimulatedDevice) {
  let mountedProps: CameraViewProps | null = null;

  async function capturePhoto() {
    if (!mountedProps?.isActive || platform.cameraPermission.getStatus() !== 'granted') {
      throw new Error('capturePhoto needs an active camera and a granted permission');
    }
    return simulator.writeTemporaryPhoto();
  }

  function CameraView(props: CameraViewProps) {
    useImperativeHandle(props.ref, () => ({capturePhoto}), []);
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    });
    return <View />;
  }

  return {
    CameraView,
    camera: {
      isActive: () => mountedProps?.isActive ?? false,
      reportError: (error: Error) => act(async () => mountedProps?.onError(error)),
    },
  };
}
