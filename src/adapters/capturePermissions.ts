import { Camera } from 'expo-camera';

export type CaptureDevice = 'camera' | 'microphone';

export interface CapturePermissions {
  /** Shows the system's prompt if it still may, and resolves to true when access is granted. */
  request: (device: CaptureDevice) => Promise<boolean>;
}

const PERMISSION_APIS = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  microphone: {
    get: Camera.getMicrophonePermissionsAsync,
    request: Camera.requestMicrophonePermissionsAsync,
  },
};

export const capturePermissions: CapturePermissions = {
  request: async (device) => {
    const { get, request } = PERMISSION_APIS[device];
    // On Android even a request for a granted permission can pause the activity and cancel a touch.
    return (await get()).granted || (await request()).granted;
  },
};
