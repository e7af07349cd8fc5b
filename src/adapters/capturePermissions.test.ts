import { Camera } from 'expo-camera';

import { capturePermissions } from './capturePermissions';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: async () => ({ granted: false }),
    getMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: false })),
  },
}));

beforeEach(jest.clearAllMocks);

test.each([
  ['camera', true],
  ['microphone', false],
])('the %s has its own permission', async (device, expected) => {
  expect(await capturePermissions.request(device)).toBe(expected);
});

test('a granted permission is not requested again', async () => {
  Camera.getMicrophonePermissionsAsync.mockResolvedValueOnce({ granted: true });

  expect(await capturePermissions.request('microphone')).toBe(true);
  expect(Camera.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});
