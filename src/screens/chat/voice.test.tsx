import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAudioPlayer, setAudioModeAsync, useAudioRecorder } from 'expo-audio';
import { AppState } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { setLanguage } from '@/i18n';
import { uploadMedia } from '@/screens/media/uploadMedia';
import { advanceTime, renderConversation, resetConversation } from '@/testing/conversation';
import { fakeServer } from '@/testing/fakeSocket';
import { buildVoiceMessage, CONVERSATION_ID } from '@/testing/messages';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/fakeSocket'));
jest.mock('@/screens/media/uploadMedia');
jest.mock('expo-audio', () => ({
  RecordingPresets: { HIGH_QUALITY: {} },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
  ...jest.requireActual('expo-audio/src/utils/useAudioRecorderState'),
}));

function createRecorder() {
  let startTime = null;
  return {
    uri: 'file:///recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(() => (startTime = Date.now())),
    stop: jest.fn(() => (startTime = null)),
    getStatus: () => ({
      isRecording: startTime !== null,
      durationMillis: startTime === null ? 0 : Date.now() - startTime,
    }),
  };
}

function createPlayer() {
  const methods = [
    'play',
    'pause',
    'seekTo',
    'remove',
    'release',
    'addListener',
    'removeAllListeners',
  ];
  return Object.fromEntries(methods.map((name) => [name, jest.fn()]));
}

let recorder;

beforeEach(async () => {
  jest.clearAllMocks();
  recorder = createRecorder();
  useAudioRecorder.mockReturnValue(recorder);
  createAudioPlayer.mockImplementation(createPlayer);
  uploadMedia.mockResolvedValue({ id: 'voice' });
  await resetConversation();
});

afterEach(() => setLanguage('en'));

async function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advanceTime();
}

async function holdRecordButton({ milliseconds, translationX = 0 }) {
  const getHandlers = () => getByGestureTestId('record').handlers;
  await act(async () => void getHandlers().onStart());
  await advanceTime(milliseconds);
  await act(async () => void getHandlers().onUpdate({ translationX }));
  await act(async () => void getHandlers().onEnd({}, true));
  await advanceTime();
}

const listSentMediaIds = () => fakeServer.listReceived('message.send').map((item) => item.mediaId);

test('releasing the held button sends the recording', async () => {
  await renderConversation();

  await holdRecordButton({ milliseconds: 2000 });

  expect(listSentMediaIds()).toEqual(['voice']);
});

test('sliding away discards the recording', async () => {
  await renderConversation();

  await holdRecordButton({ milliseconds: 2000, translationX: -120 });

  expect(recorder.stop).toHaveBeenCalledTimes(1);
  expect(listSentMediaIds()).toEqual([]);
});

test.each([
  [120, []],
  [-120, ['voice']],
])('in Arabic, a slide by %d px sends %j', async (translationX, expectedMediaIds) => {
  setLanguage('ar');
  await renderConversation();

  await holdRecordButton({ milliseconds: 2000, translationX });

  expect(listSentMediaIds()).toEqual(expectedMediaIds);
});

test('a recording of a fraction of a second is not sent', async () => {
  await renderConversation();

  await holdRecordButton({ milliseconds: 300 });

  expect(listSentMediaIds()).toEqual([]);
});

test('a tap records hands-free until Send', async () => {
  await renderConversation();

  await pressButton('Record a voice message');
  await advanceTime(2000);
  await pressButton('Send');

  expect(listSentMediaIds()).toEqual(['voice']);
});

test('a recording is sent when it reaches two minutes', async () => {
  await renderConversation();
  await pressButton('Record a voice message');

  await advanceTime(119_000);
  expect(recorder.stop).not.toHaveBeenCalled();
  await advanceTime(1000);

  expect(listSentMediaIds()).toEqual(['voice']);
});

test.each([
  ['sent', () => pressButton('Send')],
  ['deleted', () => pressButton('Delete recording')],
  ['left for another screen', () => act(async () => screen.unmount())],
])('the audio mode returns to playback when a recording is %s', async (_name, endRecording) => {
  await renderConversation();
  await pressButton('Record a voice message');
  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(true);

  await endRecording();

  expect(setAudioModeAsync.mock.lastCall[0].allowsRecording).toBe(false);
});

test('a refused microphone offers the settings and records nothing', async () => {
  await renderConversation({ adapters: { capturePermissions: { request: async () => false } } });

  await pressButton('Record a voice message');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(recorder.record).not.toHaveBeenCalled();
});

test('playing a second message releases the first player', async () => {
  fakeServer.messages = [buildVoiceMessage(1), buildVoiceMessage(2)];
  await renderConversation();

  await pressButton('Play voice message');
  await pressButton('Play voice message');

  const [firstPlayer, secondPlayer] = createAudioPlayer.mock.results.map(({ value }) => value);
  expect(firstPlayer.release).toHaveBeenCalled();
  expect(secondPlayer.play).toHaveBeenCalled();
});

test('a voice message is reported as played once its audio advances', async () => {
  fakeServer.messages = [buildVoiceMessage(1)];
  await renderConversation();
  const playedReceipt = { conversationId: CONVERSATION_ID, sequence: 1, isPlayed: true };
  await pressButton('Play voice message');
  expect(fakeServer.listReceived('message.read')).not.toContainEqual(playedReceipt);

  const [, reportStatus] = createAudioPlayer.mock.results[0].value.addListener.mock.lastCall;
  act(() => reportStatus({ currentTime: 0.1 }));

  expect(fakeServer.listReceived('message.read')).toContainEqual(playedReceipt);
});

test('a pause by the system shows Play again', async () => {
  fakeServer.messages = [buildVoiceMessage(1)];
  await renderConversation();
  await pressButton('Play voice message');
  const [, reportStatus] = createAudioPlayer.mock.results[0].value.addListener.mock.lastCall;
  act(() => reportStatus({ currentTime: 1, playing: true }));

  act(() => reportStatus({ currentTime: 1, playing: false }));

  expect(screen.getByRole('button', { name: 'Play voice message' })).toBeOnTheScreen();
});

test('a voice message cannot be played during a recording', async () => {
  fakeServer.messages = [buildVoiceMessage(1)];
  await renderConversation();

  await pressButton('Record a voice message');

  expect(screen.getByRole('button', { name: 'Play voice message' })).toBeDisabled();
});

test('the player leaves the audio session active for a recording that follows', async () => {
  fakeServer.messages = [buildVoiceMessage(1)];
  await renderConversation();

  await pressButton('Play voice message');

  expect(createAudioPlayer.mock.lastCall[1].keepAudioSessionActive).toBe(true);
});

test('a tap on the waveform plays from exactly that position', async () => {
  fakeServer.messages = [buildVoiceMessage(1)];
  await renderConversation();

  act(() => getByGestureTestId('seek').handlers.onStart({ x: 68 }));

  expect(createAudioPlayer.mock.results[0].value.seekTo).toHaveBeenCalledWith(5, 0, 0);
});

describe('a message that was playing when the app entered the background', () => {
  beforeEach(async () => {
    fakeServer.messages = [buildVoiceMessage(1)];
    await renderConversation();
    await pressButton('Play voice message');
    const [, reportStatus] = createAudioPlayer.mock.results[0].value.addListener.mock.lastCall;
    act(() => reportStatus({ currentTime: 4, playing: true }));
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
  });

  test('leaves no player that the system could resume', () => {
    expect(createAudioPlayer.mock.results[0].value.release).toHaveBeenCalled();
  });

  test('continues from its position on Play', async () => {
    await pressButton('Play voice message');

    expect(createAudioPlayer.mock.results[1].value.seekTo).toHaveBeenCalledWith(4, 0, 0);
  });
});
