import type {Ref} from 'react';

export interface CameraPermission {
  /** Returns the current state without a prompt. */
  getStatus(): 'granted' | 'denied' | 'undetermined';
  /** Prompts if the system still allows it. Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
}

export interface CameraHandle {
  /** Resolves to the path of a temporary image file. */
  capturePhoto(): Promise<string>;
}

/** The viewfinder of the back camera. It fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** False releases the camera hardware. */
  isActive: boolean;
  /** Called if the device has no camera or the camera session fails. */
  onError(error: Error): void;
}
