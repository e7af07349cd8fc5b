import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';

import {
  advanceTime,
  receiveEvent,
  renderConversation,
  resetConversation,
} from '@/testing/conversation';
import { fakeServer } from '@/testing/fakeSocket';
import { buildMessage, CONVERSATION_ID, PEER_ID } from '@/testing/messages';

import * as bubbleModule from './components/Bubble';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/fakeSocket'));

beforeEach(resetConversation);
afterEach(() => act(() => focusManager.setFocused(undefined)));

const buildHistory = (count) =>
  Array.from({ length: count }, (_, index) => buildMessage(index + 1));

test('5,000 messages mount fewer than 40 rows, including the newest', async () => {
  fakeServer.messages = buildHistory(5000);

  await renderConversation({ pageSize: 5000 });

  expect(screen.getByText('Message 5000')).toBeOnTheScreen();
  expect(screen.getAllByTestId('message').length).toBeLessThan(40);
});

test('typing on either side re-renders no row', async () => {
  const renderBubble = jest.spyOn(bubbleModule, 'Bubble');
  fakeServer.messages = buildHistory(5);
  await renderConversation();
  expect(renderBubble).toHaveBeenCalled();
  renderBubble.mockClear();

  for (const text of ['H', 'He', 'Hey'])
    fireEvent.changeText(screen.getByLabelText('Message'), text);
  await receiveEvent('typing', { conversationId: CONVERSATION_ID });

  expect(renderBubble).not.toHaveBeenCalled();
});

test('the thread shortens by the height of the keyboard', async () => {
  const closedKeyboard = useReanimatedKeyboardAnimation();
  useReanimatedKeyboardAnimation.mockReturnValue({
    height: { value: -300 },
    progress: { value: 1 },
  });

  await renderConversation();

  expect(screen.getByTestId('keyboard-spacer')).toHaveAnimatedStyle({ height: 300 });
  useReanimatedKeyboardAnimation.mockReturnValue(closedKeyboard);
});

test('several keystrokes send one typing event', async () => {
  await renderConversation();

  for (const text of ['H', 'He', 'Hey'])
    fireEvent.changeText(screen.getByLabelText('Message'), text);

  expect(fakeServer.listReceived('typing')).toHaveLength(1);
});

test('the typing indicator expires', async () => {
  await renderConversation();
  await receiveEvent('typing', { conversationId: CONVERSATION_ID });
  expect(screen.getByText('typing…')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.queryByText('typing…')).toBeNull();
});

test('each day has one separator', async () => {
  fakeServer.messages = ['03', '03', '04'].map((day, index) =>
    buildMessage(index + 1, { sentAt: `2026-03-${day}T12:00:00Z` }),
  );

  await renderConversation();

  expect(screen.getAllByText('Tue 3 Mar')).toHaveLength(1);
  expect(screen.getAllByText('Wed 4 Mar')).toHaveLength(1);
});

test('receipts change the ticks of the messages that they name', async () => {
  fakeServer.messages = buildHistory(3);
  await renderConversation();
  const receipt = { conversationId: CONVERSATION_ID, recordedAt: '2027-01-10T09:01:00Z' };

  await receiveEvent('message.delivered', { ...receipt, sequences: [1, 2] });
  await receiveEvent('message.read', { ...receipt, sequences: [1] });

  for (const label of ['Read', 'Delivered', 'Sent']) {
    expect(screen.getAllByLabelText(label)).toHaveLength(1);
  }
});

test('a message that arrives in the background is read only once the app is active', async () => {
  await renderConversation();
  act(() => focusManager.setFocused(false));
  const receipt = { conversationId: CONVERSATION_ID, sequence: 1 };

  await receiveEvent('message.created', fakeServer.store({ clientId: 'a', senderId: PEER_ID }));
  expect(fakeServer.received).toEqual([{ event: 'message.delivered', payload: receipt }]);
  act(() => focusManager.setFocused(true));
  await advanceTime();

  expect(fakeServer.listReceived('message.read')).toEqual([receipt]);
});

test('a draft is kept when the thread is reopened', async () => {
  await renderConversation();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Unfinished');

  screen.unmount();
  await renderConversation();

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Unfinished');
});

test('a block replaces the composer with Unblock', async () => {
  await renderConversation({
    detail: { restriction: 'conversation_blocked', isPeerBlocked: true },
  });

  expect(screen.getByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
