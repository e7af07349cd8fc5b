import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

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

async function tapButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  // Each step lets React render, which starts the next upload in the queue.
  for (let step = 0; step < 10; step++) await act(() => jest.advanceTimersByTimeAsync(1000));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('picked files are added up to maxCount', async () => {
  mockUploadServer();
  mockLibrary(3);
  renderScreen(Gallery);

  await tapButton('Add a photo or video');
  await tapButton('Choose from library');

  expect(screen.getAllByRole('button', { name: /^Photo \d/ })).toHaveLength(2);
  expect(screen.queryByRole('button', { name: 'Add a photo or video' })).toBeNull();
});

test('a failed upload shows its cause, and Retry completes it', async () => {
  mockApi({});
  mockLibrary(1);
  renderScreen(Gallery);
  await tapButton('Add a photo or video');
  await tapButton('Choose from library');
  expect(screen.getByText(/can’t reach Rifqa/)).toBeOnTheScreen();

  mockUploadServer();
  await tapButton('Retry');

  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
});

test.each([
  ['camera', /Take a photo/],
  ['microphone', /Record a video/],
])('a refused %s is explained, with a link to the settings', async (refusedDevice, option) => {
  const capturePermissions = { request: async (device) => device !== refusedDevice };
  renderScreen(Gallery, { adapters: { capturePermissions } });
  await tapButton('Add a photo or video');

  await tapButton(option);
  expect(screen.getByText(`Allow the ${refusedDevice}`)).toBeOnTheScreen();
  await tapButton('Open settings');

  expect(getAdapters().systemSettings.open).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
