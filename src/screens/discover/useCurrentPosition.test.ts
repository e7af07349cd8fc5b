import { focusManager } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { setPlace, useLocation } from '@/stores/location';

import { useCurrentPlaceRefresh } from './useCurrentPosition';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@/api/cities', () => ({ fetchPlace: async (point) => point }));

const RIYADH = { latitude: 24.7, longitude: 46.7 };
const JEDDAH = { latitude: 21.5, longitude: 39.2 };

test('the place follows the phone when the app resumes', async () => {
  setPlace({ ...RIYADH, isCurrentPosition: true });
  Location.getCurrentPositionAsync
    .mockResolvedValueOnce({ coords: RIYADH })
    .mockResolvedValueOnce({ coords: JEDDAH });
  renderHook(useCurrentPlaceRefresh);

  focusManager.setFocused(false);
  focusManager.setFocused(true);

  await waitFor(() => expect(useLocation.getState().place).toMatchObject(JEDDAH));
});
