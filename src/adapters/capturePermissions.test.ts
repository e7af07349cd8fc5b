import { capturePermissions } from './capturePermissions';

jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: async () => ({ granted: true }),
    requestMicrophonePermissionsAsync: async () => ({ granted: false }),
  },
}));

test.each([
  ['camera', true],
  ['microphone', false],
])('the %s has its own permission', async (device, expected) => {
  expect(await capturePermissions.request(device)).toBe(expected);
});
