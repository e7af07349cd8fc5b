import { act, fireEvent, screen } from '@testing-library/react-native';

import { listMessagesQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { endSession, useSession } from '@/stores/session';
import { useUnreadCounts } from '@/stores/unreadCounts';
import {
  advanceTime,
  receiveEvent,
  renderConversation,
  resetConversation,
  setOnline,
} from '@/testing/conversation';
import { fakeServer } from '@/testing/fakeSocket';
import { buildMessage, buildVoiceMessage, CONVERSATION_ID, PEER_ID } from '@/testing/messages';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/fakeSocket'));

beforeEach(resetConversation);

const storeIncoming = (body) => fakeServer.store({ clientId: body, body, senderId: PEER_ID });

function createLocalNotifications(permission = 'granted') {
  return {
    getPermission: async () => permission,
    requestPermission: jest.fn(async () => permission),
    show: jest.fn(),
    clear: jest.fn(),
    listenForTaps: () => () => {},
  };
}

test('reconnection fetches the missed messages', async () => {
  await renderConversation();
  await setOnline(false);
  storeIncoming('missed');

  await setOnline(true);

  expect(screen.getByText('missed')).toBeOnTheScreen();
});

test('a gap in the sequence numbers fetches the skipped message', async () => {
  await renderConversation();
  storeIncoming('skipped');

  await receiveEvent('message.created', storeIncoming('latest'));

  expect(screen.getByText('skipped')).toBeOnTheScreen();
});

test('more missed messages than one page leave no gap in the history', async () => {
  fakeServer.messages = [buildMessage(1)];
  const { queryClient } = await renderConversation({ pageSize: 30 });
  await setOnline(false);
  fakeServer.messages = Array.from({ length: 100 }, (_, index) => buildMessage(index + 1));

  await setOnline(true);

  const { items } = queryClient.getQueryData(
    listMessagesQueryKey({ path: { id: CONVERSATION_ID } }),
  );
  expect(items.map(({ sequence }) => sequence)).toEqual(items.map((_, index) => 100 - index));
});

test('an older message whose URL has expired is fetched again', async () => {
  const signMessage = (lifetimeSeconds) => {
    const message = buildVoiceMessage(1);
    const url = `voice.m4a?expires=${Math.floor(Date.now() / 1000) + lifetimeSeconds}`;
    return { ...message, media: { ...message.media, url } };
  };
  fakeServer.messages = [signMessage(-60), buildMessage(2)];
  const { queryClient } = await renderConversation({ pageSize: 2 });
  await setOnline(false);
  fakeServer.messages = [signMessage(3600), buildMessage(2), buildMessage(3)];

  await setOnline(true);
  screen.queryAllByText('Show earlier messages').forEach((button) => fireEvent.press(button));
  await advanceTime();

  const { items } = queryClient.getQueryData(
    listMessagesQueryKey({ path: { id: CONVERSATION_ID } }),
  );
  expect(items.at(-1).media.url).toBe(fakeServer.messages[0].media.url);
});

test('resource.changed invalidates only the queries with its tags', async () => {
  const { queryClient } = await renderConversation();
  const queryKeys = [[{ tags: ['wallet'] }], [{ tags: ['pets'] }]];
  queryKeys.forEach((queryKey) => queryClient.setQueryData(queryKey, {}));

  await receiveEvent('resource.changed', { tags: ['wallet'] });

  expect(queryKeys.map((key) => queryClient.getQueryState(key).isInvalidated)).toEqual([
    true,
    false,
  ]);
});

test('unread.changed updates its badge', async () => {
  await renderConversation();

  await receiveEvent('unread.changed', { kind: 'chats', count: 3 });

  expect(useUnreadCounts.getState()).toEqual({ chats: 3, notifications: 0 });
});

test('a socket closed for a revoked session signs the user out', async () => {
  await renderConversation({ adapters: { localNotifications: createLocalNotifications() } });
  fakeServer.refusal = { code: 'invalid_token' };

  act(() => fakeServer.socket.disconnect('io server disconnect'));
  await advanceTime();

  expect(useSession.getState().session).toBeNull();
});

test('a handshake refused during an outage is tried again', async () => {
  fakeServer.refusal = { code: 'service_unavailable' };
  await renderConversation();
  expect(screen.getByText('Connecting…')).toBeOnTheScreen();

  fakeServer.refusal = null;
  await advanceTime(10_000);

  expect(screen.queryByText('Connecting…')).toBeNull();
});

test('a local notification shows for everything but the open conversation', async () => {
  const localNotifications = createLocalNotifications();
  await renderConversation({ adapters: { localNotifications } });

  await receiveEvent('notification.created', { targetId: CONVERSATION_ID });
  await receiveEvent('notification.created', { targetId: 'booking' });

  expect(localNotifications.show.mock.calls).toEqual([[{ targetId: 'booking' }]]);
});

test('a refused notification permission is not requested again', async () => {
  const localNotifications = createLocalNotifications('denied');
  await renderConversation({ adapters: { localNotifications } });

  await receiveEvent('notification.created', { targetId: 'first' });
  await receiveEvent('notification.created', { targetId: 'second' });

  expect(localNotifications.requestPermission).toHaveBeenCalledTimes(1);
  expect(localNotifications.show).not.toHaveBeenCalled();
});

test('sign-out clears the notification tray', async () => {
  const localNotifications = createLocalNotifications();
  await renderConversation({ adapters: { localNotifications } });

  await act(endSession);

  expect(localNotifications.clear).toHaveBeenCalled();
});
