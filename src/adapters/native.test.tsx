import Bugsnag from '@bugsnag/expo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { BackHandler, I18nManager, Linking } from 'react-native';
import NativeMapView from 'react-native-maps';

import { backButton } from './backButton';
import { crashReporter } from './crashReporter';
import { layoutDirection } from './layoutDirection';
import { map } from './map';
import { paymentBrowser } from './paymentBrowser';
import { sessionStorage } from './sessionStorage';
import { systemSettings } from './systemSettings';

jest.mock('@bugsnag/expo', () => ({ start: jest.fn() }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('expo-secure-store');
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

beforeEach(jest.clearAllMocks);

describe('crashReporter', () => {
  test('does not start without a key', () => {
    Constants.expoConfig.extra.bugsnag = {};

    crashReporter.start();

    expect(Bugsnag.start).not.toHaveBeenCalled();
  });

  test('records no console or network breadcrumbs', () => {
    Constants.expoConfig.extra.bugsnag = { apiKey: 'key' };

    crashReporter.start();

    expect(Bugsnag.start.mock.lastCall[0].enabledBreadcrumbTypes).toEqual([
      'error',
      'navigation',
      'state',
    ]);
  });
});

describe('map', () => {
  const point = { latitude: 24.7, longitude: 46.7 };

  test('is unavailable without a key', () => {
    expect(map.isAvailable).toBe(false);
  });

  test.each([
    [undefined, [[point]]],
    ['marker-press', []],
  ])('a press with action %s reports %j', (action, expectedCalls) => {
    const onPress = jest.fn();
    render(<map.View center={point} radiusKm={1} pins={[]} onPress={onPress} />);

    fireEvent.press(screen.UNSAFE_getByType(NativeMapView), {
      nativeEvent: { action, coordinate: point },
    });

    expect(onPress.mock.calls).toEqual(expectedCalls);
  });
});

test('layoutDirection forces the direction before it reloads', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await layoutDirection.reloadWithDirection(true);

  expect(forceRTL).toHaveBeenCalledWith(true);
  expect(forceRTL.mock.invocationCallOrder[0]).toBeLessThan(
    reloadAppAsync.mock.invocationCallOrder[0],
  );
});

test('paymentBrowser waits for the return link', async () => {
  await paymentBrowser.open('https://pay.example.com/1');

  expect(openAuthSessionAsync.mock.lastCall.slice(0, 2)).toEqual([
    'https://pay.example.com/1',
    'rifqa://payment-return',
  ]);
});

test('paymentBrowser keeps the page while the user is in another app', async () => {
  await paymentBrowser.open('https://pay.example.com/1');

  expect(openAuthSessionAsync.mock.lastCall[2].showInRecents).toBe(true);
});

test('sessionStorage writes to the secure store of this device only', async () => {
  await sessionStorage.write('token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
});

test('backButton consumes the press that it intercepts', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const handler = jest.fn();
  backButton.intercept(handler);

  const isConsumed = addEventListener.mock.lastCall[1]();

  expect([isConsumed, handler.mock.calls.length]).toEqual([true, 1]);
});

test('systemSettings opens the app’s settings', async () => {
  await systemSettings.open();

  expect(Linking.openSettings).toHaveBeenCalled();
});
