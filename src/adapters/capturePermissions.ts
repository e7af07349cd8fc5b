import { Camera } from 'expo-camera';

export type CaptureDevice = 'camera' | 'microphone';

export interface CapturePermissions {
  /** Shows the system's prompt if it still may, and resolves to true when access is granted. */
  request: (device: CaptureDevice) => Promise<boolean>;
}

export const capturePermissions: CapturePermissions = {
  request: async (device) => {
    const { granted } = await (device === 'camera'
      ? Camera.requestCameraPermissionsAsync()
      : Camera.requestMicrophonePermissionsAsync());
    return granted;
  },
};
