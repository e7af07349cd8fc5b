import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { InputError } from '@/api/errors';
import { uploadMedia } from '@/screens/media/uploadMedia';
import { queueMessage, useOutgoingMessages } from '@/stores/outgoingMessages';
import { loadUserData } from '@/stores/userStorage';
import {
  advanceTime,
  renderConversation,
  resetConversation,
  setOnline,
} from '@/testing/conversation';
import { fakeServer } from '@/testing/fakeSocket';
import { CONVERSATION_ID } from '@/testing/messages';
import { PROFILE } from '@/testing/render';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/fakeSocket'));
jest.mock('@/screens/media/uploadMedia', () => ({
  ...jest.requireActual('@/screens/media/uploadMedia'),
  uploadMedia: jest.fn(),
}));

const PHOTO = { uri: 'file:///cat.jpg', kind: 'photo' };

beforeEach(resetConversation);

async function sendText(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTime();
}

async function sendPhoto() {
  act(() => queueMessage(CONVERSATION_ID, '', PHOTO));
  await advanceTime();
}

const listStoredBodies = () => fakeServer.messages.map(({ body }) => body);

test('messages written offline are sent once and in order on reconnection', async () => {
  await renderConversation();
  await setOnline(false);
  for (const text of ['one', 'two', 'three']) await sendText(text);
  expect(screen.getAllByLabelText('Sending')).toHaveLength(3);

  await setOnline(true);

  expect(fakeServer.listReceived('message.send').map(({ body }) => body)).toEqual([
    'one',
    'two',
    'three',
  ]);
  expect(screen.getAllByLabelText('Sent')).toHaveLength(3);
});

test('a queued message survives a restart', async () => {
  queueMessage(CONVERSATION_ID, 'before the restart');
  const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  useOutgoingMessages.setState({ messages: [] });
  await AsyncStorage.multiSet(storedEntries);

  await loadUserData(PROFILE.id);
  await renderConversation();

  expect(listStoredBodies()).toEqual(['before the restart']);
});

test('a lost acknowledgement resends the same client id and shows one bubble', async () => {
  await renderConversation();
  fakeServer.reply.mockImplementationOnce((request) => void fakeServer.store(request));
  await sendText('only once');

  await setOnline(false);
  await setOnline(true);
  expect(screen.getAllByText('only once')).toHaveLength(1);
  await advanceTime(15_000);

  const [firstRequest, secondRequest] = fakeServer.listReceived('message.send');
  expect(secondRequest).toEqual(firstRequest);
  expect(screen.getAllByText('only once')).toHaveLength(1);
});

test('a rate-limited message is not overtaken by a later one', async () => {
  await renderConversation();
  fakeServer.reply.mockReturnValueOnce({ error: { code: 'too_many_requests' } });

  await sendText('first');
  await sendText('second');
  await advanceTime(5000);

  expect(listStoredBodies()).toEqual(['first', 'second']);
});

test('a refused message keeps its text until Retry sends it', async () => {
  await renderConversation();
  fakeServer.reply.mockReturnValueOnce({ error: { code: 'conversation_blocked' } });
  await sendText('hello');
  expect(screen.getByText('You can’t send messages in this chat.')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(listStoredBodies()).toEqual(['hello']);
});

test('a slow upload shows its progress and holds no text back', async () => {
  uploadMedia.mockImplementation((_file, { onProgress }) => new Promise(() => onProgress(0.62)));
  await renderConversation();

  await sendPhoto();
  await sendText('meanwhile');

  expect(screen.getByText('62% uploaded')).toBeOnTheScreen();
  expect(listStoredBodies()).toEqual(['meanwhile']);
});

test('Retry sends a photo whose upload failed', async () => {
  uploadMedia.mockRejectedValueOnce(new Error('Failed.')).mockResolvedValue({ id: 'photo' });
  await renderConversation();
  await sendPhoto();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await advanceTime();

  expect(fakeServer.listReceived('message.send')).toMatchObject([{ mediaId: 'photo' }]);
});

test('a rejected file offers no Retry', async () => {
  uploadMedia.mockRejectedValue(new InputError('file', 'corrupt_file'));
  await renderConversation();

  await sendPhoto();

  expect(screen.getByText(/This file is damaged/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('unsent text is kept when its deletion is not confirmed', async () => {
  await renderConversation();
  fakeServer.reply.mockReturnValueOnce({ error: { code: 'conversation_blocked' } });
  await sendText('hello');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
  await advanceTime();

  expect(screen.getByText('hello')).toBeOnTheScreen();
});

test('cancelling an upload aborts it', async () => {
  uploadMedia.mockReturnValue(new Promise(() => {}));
  await renderConversation();
  await sendPhoto();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel upload' }));

  expect(uploadMedia.mock.lastCall[1].signal.aborted).toBe(true);
});
