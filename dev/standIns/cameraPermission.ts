import type {CameraPermission} from '@/platform/camera';

type PermissionStatus = ReturnType<CameraPermission['getStatus']>;
type PromptResult = 'granted' | 'denied';

export interface CameraPermissionControls {
  /** `promptResult` is the user's answer if `status` is 'undetermined'. The default grants. */
  setCameraPermission(status: PermissionStatus, promptResult?: PromptResult): void;
}

export function createCameraPermission(): [CameraPermission, CameraPermissionControls] {
  let currentStatus: PermissionStatus = 'undetermined';
  let nextPromptResult: PromptResult = 'granted';
  return [
    {
      getStatus: () => currentStatus,
      async requestPermission() {
        if (currentStatus === 'undetermined') {
          currentStatus = nextPromptResult;
        }
        return currentStatus === 'granted';
      },
    },
    {
      setCameraPermission(status, promptResult = 'granted') {
        currentStatus = status;
        nextPromptResult = promptResult;
      },
    },
  ];
}
