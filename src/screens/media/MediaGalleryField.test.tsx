import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';
import Toast from 'react-native-toast-message';

import { getAdapters } from '@/adapters/registry';
import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { MediaGalleryField } from './MediaGalleryField';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const UPLOAD = { id: 'upload', sizeBytes: 100, receivedBytes: 0 };

function Gallery() {
  const [value, setValue] = useState([]);
  return (
    <MediaGalleryField
      label="Gallery"
      kinds={['photo', 'video']}
      maxCount={2}
      value={value}
      onChange={setValue}
    />
  );
}

function mockUploadServer() {
  let mediaCount = 0;
  return mockApi({
    'POST /media': () => [201, UPLOAD],
    'PATCH /media/upload': () => [200, { ...UPLOAD, receivedBytes: 100 }],
    'GET /media/upload': () => [
      200,
      { media: { id: `media-${++mediaCount}`, kind: 'photo', durationSeconds: null } },
    ],
  });
}

function mockLibrary(fileCount) {
  const assets = Array.from({ length: fileCount }, (_, index) => ({ uri: `file:///${index}.jpg` }));
  launchImageLibraryAsync.mockResolvedValue({ assets });
}

function findButton(name) {
  return screen.findByRole('button', { name }, { timeout: 10_000 });
}

async function tapButton(name) {
  fireEvent.press(await findButton(name));
}

test('picked files are added up to maxCount', async () => {
  mockUploadServer();
  mockLibrary(3);
  renderScreen(Gallery);

  await tapButton('Add a photo or video');
  await tapButton('Choose from library');

  await findButton('Photo 2');
  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByRole('button', { name: 'Add a photo or video' })).toBeNull();
});

test('a failed upload shows its cause, and Retry completes it', async () => {
  mockApi({ 'POST /media': () => [409, { code: 'upload_quota_exceeded' }] });
  mockLibrary(1);
  renderScreen(Gallery);
  await tapButton('Add a photo or video');
  await tapButton('Choose from library');
  expect(await screen.findByText(/today’s upload limit/)).toBeOnTheScreen();

  mockUploadServer();
  await tapButton('Retry');

  expect(await findButton('Photo 1')).toBeOnTheScreen();
});

test('a video over 60 seconds is refused before its upload', async () => {
  const requests = mockUploadServer();
  const showToast = jest.spyOn(Toast, 'show');
  const asset = { uri: 'file:///long.mov', type: 'video', duration: 62_000 };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  renderScreen(Gallery);

  await tapButton('Add a photo or video');
  await tapButton('Choose from library');

  await waitFor(() => expect(showToast.mock.lastCall?.[0].text1).toMatch('over 60 seconds'));
  expect(requests).toEqual([]);
});

test.each([
  ['camera', /Take a photo/],
  ['microphone', /Record a video/],
])('a refused %s is explained, with a link to the settings', async (refusedDevice, option) => {
  const capturePermissions = { request: async (device) => device !== refusedDevice };
  renderScreen(Gallery, { adapters: { capturePermissions } });
  await tapButton('Add a photo or video');

  await tapButton(option);
  expect(await screen.findByText(`Allow the ${refusedDevice}`)).toBeOnTheScreen();
  await tapButton('Open settings');

  await waitFor(() => expect(getAdapters().systemSettings.open).toHaveBeenCalled());
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
