// Boots the production entry with the native adapters and the compiled styles.
import notifee, { EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SecureStore from 'expo-secure-store';
import { AppState, Linking } from 'react-native';

import { confirmDiscard } from '@/components/Dialog';
import { t } from '@/i18n';
import { TABS_BY_ROLE } from '@/navigation/tabs';
import { endSession, startSession, useSession } from '@/stores/session';
import { mockApi } from '@/testing/api';
import { compileNativeStyles, installNativeStyles } from '@/testing/nativeStyles';
import { MARKET, PROFILE } from '@/testing/render';
import colors from '@/theme/colors.json';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-secure-store');
jest.mock('@bugsnag/expo', () => ({ isStarted: () => false }));
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('@/testing/fakeDateTimePicker'),
);
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));
jest.mock('socket.io-client', () => jest.requireActual('@/testing/fakeSocket'));

process.env.EXPO_PUBLIC_API_URL = 'http://127.0.0.1';
jest.requireActual('../index');
const [App] = registerRootComponent.mock.lastCall;

let css;

beforeAll(async () => {
  css = await compileNativeStyles();
});

beforeEach(async () => {
  jest.useFakeTimers();
  installNativeStyles(css);
  AppState.addEventListener.mockClear();
  useSession.setState({ session: null });
  await AsyncStorage.clear();
});

async function flushUpdates() {
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(500));
}

/** Only the market and the profile load, so each screen shows its error state. */
async function launchApp({ role = null, url = null }) {
  const session = role && JSON.stringify({ token: 'token', userId: PROFILE.id });
  SecureStore.getItemAsync.mockResolvedValue(session);
  Linking.getInitialURL.mockResolvedValue(url);
  const requests = mockApi({
    'GET /market': () => [200, MARKET],
    'GET /me': () => [200, { ...PROFILE, role }],
  });
  render(<App />);
  await flushUpdates();
  return requests;
}

test.each(Object.entries(TABS_BY_ROLE))('every tab of the %s opens', async (role, tabNames) => {
  await launchApp({ role });

  for (const tabName of tabNames) {
    const name = t(`common.tabs.${tabName}`);
    fireEvent.press(screen.getByRole('tab', { name }));
    await flushUpdates();

    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});

test('a colour class resolves to its token', async () => {
  await launchApp({ role: 'owner' });

  const [tabBar] = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.role === 'tablist',
  );

  expect(tabBar).toHaveStyle({ backgroundColor: colors.light.surface });
});

test('a link that launches the app opens its screen', async () => {
  await launchApp({ role: 'owner', url: 'rifqa://notifications' });

  expect(screen.getByRole('heading', { name: t('notifications.title') })).toBeOnTheScreen();
});

test('a link without its id opens the first tab', async () => {
  await launchApp({ role: 'owner', url: 'rifqa://booking' });

  expect(screen.getByRole('tab', { name: t('common.tabs.Discover') })).toBeSelected();
});

test('a link opens the sign-in screen when there is no session', async () => {
  await launchApp({ url: 'rifqa://notifications' });

  expect(screen.getByRole('button', { name: t('auth.sendCode') })).toBeOnTheScreen();
});

async function signIn() {
  mockApi({ 'GET /market': () => [200, MARKET], 'GET /me': () => [200, PROFILE] });
  await act(() => startSession({ token: 'token', userId: PROFILE.id }));
  await flushUpdates();
}

test('a link that arrives without a session opens after sign-in', async () => {
  await launchApp({});
  const [, handleLink] = Linking.addEventListener.mock.lastCall;
  handleLink({ url: 'rifqa://notifications' });

  await signIn();

  expect(screen.getByRole('heading', { name: t('notifications.title') })).toBeOnTheScreen();
});

test('the launch link does not reopen at the next sign-in', async () => {
  await launchApp({ role: 'owner', url: 'rifqa://notifications' });
  await act(endSession);

  await signIn();

  expect(screen.getByRole('tab', { name: t('common.tabs.Discover') })).toBeSelected();
});

test('the payment page’s return link opens Bookings when it launches the app', async () => {
  await launchApp({ role: 'owner', url: 'rifqa://payment-return' });

  expect(screen.getByRole('tab', { name: t('common.tabs.Bookings') })).toBeSelected();
});

test('the end of a session cancels its open dialog', async () => {
  await launchApp({ role: 'owner' });
  let answer;
  act(() => void (answer = confirmDiscard()));

  await act(endSession);

  expect(await answer).toBe(false);
});

test('a notification that launches the app opens its screen', async () => {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  const payload = JSON.stringify({ id: 'entry', target: 'premium', targetId: null });
  await handleEvent({ type: EventType.PRESS, detail: { notification: { data: { payload } } } });

  await launchApp({ role: 'owner' });

  expect(screen.getByRole('heading', { name: t('premium.title') })).toBeOnTheScreen();
});

function emitAppState(state) {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

test('returning from the background reads the network state again', async () => {
  await launchApp({ role: 'owner' });
  NetInfo.refresh.mockClear();

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});

test('returning from the background refetches stale data', async () => {
  const requests = await launchApp({ role: 'owner' });
  emitAppState('background');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  requests.length = 0;

  emitAppState('active');
  await flushUpdates();

  expect(requests.map(({ key }) => key)).toContain('GET /me');
});
