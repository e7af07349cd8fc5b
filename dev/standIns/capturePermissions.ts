import type { CapturePermissions } from '@/adapters/capturePermissions';

export const capturePermissions: CapturePermissions = {
  request: async (device) => {
    try {
      const constraints = device === 'camera' ? { video: true } : { audio: true };
      const stream = await navigator.mediaDevices.getUserMedia(constraints);
      stream.getTracks().forEach((track) => track.stop());
      return true;
    } catch {
      return false;
    }
  },
};
