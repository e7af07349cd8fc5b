import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { useLocation } from '@/stores/location';
import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { LocationPrompt } from './LocationPrompt';

jest.mock('expo-location', () => ({
  Accuracy: {},
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const RIYADH = { id: 1, nameEn: 'Riyadh', nameAr: 'الرياض', latitude: 24.7, longitude: 46.7 };

jest.useFakeTimers();

beforeEach(() => {
  useLocation.setState({ place: null });
  mockApi({
    'GET /cities': () => [200, { items: [] }],
    'GET /cities/nearest': () => [200, RIYADH],
  });
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: RIYADH });
});

async function pressUseMyLocation() {
  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('a permission granted after a refusal can be used', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  renderScreen(LocationPrompt);
  await pressUseMyLocation();

  await pressUseMyLocation();

  expect(useLocation.getState().place).toMatchObject({ nameEn: 'Riyadh' });
});

test('a position that arrives after the screen has closed is ignored', async () => {
  Location.getCurrentPositionAsync.mockImplementation(
    () => new Promise((resolve) => setTimeout(() => resolve({ coords: RIYADH }), 5000)),
  );
  renderScreen(LocationPrompt);
  await pressUseMyLocation();

  screen.unmount();
  await jest.advanceTimersByTimeAsync(6000);

  expect(useLocation.getState().place).toBeNull();
});
