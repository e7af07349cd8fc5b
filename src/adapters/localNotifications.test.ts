import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { localNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: { HIGH: 4 },
  AuthorizationStatus: { AUTHORIZED: 1 },
  EventType: { DISMISSED: 0, PRESS: 1 },
  default: {
    onForegroundEvent: jest.fn(),
    onBackgroundEvent: jest.fn(),
    getInitialNotification: async () => null,
    createChannel: async ({ id }) => id,
    displayNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
  },
}));

const EVENT = { id: 'entry', title: 'Noura', body: 'Hi', target: 'conversation', targetId: 'chat' };

async function showAndRespond(type) {
  await localNotifications.show(EVENT);
  const [notification] = notifee.displayNotification.mock.lastCall;
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({ type, detail: { notification } });
}

test('a tap before the screens have mounted is reported once they listen', async () => {
  const listener = jest.fn();
  await showAndRespond(EventType.PRESS);

  localNotifications.listenForTaps(listener)();

  expect(listener.mock.calls).toEqual([[EVENT]]);
});

test('a text is escaped only on Android, which parses it as HTML', async () => {
  await localNotifications.show({ ...EVENT, body: '<3 & more' });

  const expectedBody = Platform.select({ android: '&lt;3 &amp; more', ios: '<3 & more' });
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expectedBody);
});

test.each([
  [-1, 'denied'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorisation status %i is %s', async (authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });

  expect(await localNotifications.getPermission()).toBe(expected);
});

test('a dismissal is not a tap', async () => {
  const listener = jest.fn();
  const stopListening = localNotifications.listenForTaps(listener);

  await showAndRespond(EventType.DISMISSED);

  stopListening();
  expect(listener).not.toHaveBeenCalled();
});
