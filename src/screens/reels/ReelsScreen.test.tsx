import { act, fireEvent, screen } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';
import { useVideoPlayer } from 'expo-video';
import { useEffect, useState } from 'react';
import { AppState, FlatList } from 'react-native';

import { mockApi } from '@/testing/api';
import { buildReel } from '@/testing/reels';
import { PROFILE, renderScreen } from '@/testing/render';

import { useIsMuted } from './playbackState';
import { ReelsScreen } from './ReelsScreen';

const PAGE_HEIGHT = 800;
const livePlayers = new Set();
const appStateListeners = new Set();

function useFakePlayer({ uri }) {
  const [player] = useState(() => ({
    reelId: uri.split('/').at(-1),
    status: 'readyToPlay',
    playing: false,
    play() {
      this.playing = true;
    },
    pause() {
      this.playing = false;
    },
    addListener: () => ({ remove: () => {} }),
  }));
  useEffect(() => {
    livePlayers.add(player);
    return () => void livePlayers.delete(player);
  }, [player]);
  return player;
}

function listReelIds(predicate = (_player) => true) {
  return [...livePlayers].filter(predicate).map((player) => player.reelId);
}

const listPlayingReelIds = () => listReelIds((player) => player.playing);

function setAppState(state) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach((listener) => listener(state)));
}

async function openFeed() {
  const items = ['0', '1', '2', '3', '4'].map((id) => buildReel(id));
  const requests = mockApi({
    'GET /reels': ({ query }) => [
      200,
      query.cursor
        ? { items: [buildReel('5')], nextCursor: null }
        : { items: [...items], nextCursor: 'next' },
    ],
  });
  const { queryClient } = renderScreen(ReelsScreen);
  const layout = { width: 390, height: PAGE_HEIGHT };
  fireEvent(await screen.findByTestId('reel-feed', {}, { timeout: 10_000 }), 'layout', {
    nativeEvent: { layout },
  });
  const insertReel = async (reel) => {
    items.unshift(reel);
    await act(() => queryClient.invalidateQueries({ queryKey: [{ _id: 'listReels' }] }));
    // react-query notifies its observers from a timer.
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  };
  return { requests, insertReel };
}

async function scrollToReel(index) {
  const list = screen.getByLabelText('Reels');
  fireEvent(list, 'contentSizeChange', 390, 5 * PAGE_HEIGHT);
  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: index * PAGE_HEIGHT },
      contentSize: { width: 390, height: 5 * PAGE_HEIGHT },
      layoutMeasurement: { width: 390, height: PAGE_HEIGHT },
    },
  });
  await screen.findByText(`Caption ${index + 1}`, {}, { timeout: 10_000 });
}

beforeEach(() => {
  jest.mocked(useVideoPlayer).mockImplementation(useFakePlayer);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  AppState.currentState = 'active';
  useIsMuted.setState(false);
});

test('the first reel plays and the next one is preloaded', async () => {
  await openFeed();

  expect(listReelIds()).toEqual(['0', '1']);
  expect(listPlayingReelIds()).toEqual(['0']);
});

test('after scrolling, three players are alive and only the visible one plays', async () => {
  await openFeed();

  await scrollToReel(2);

  expect(listReelIds().sort()).toEqual(['1', '2', '3']);
  expect(listPlayingReelIds()).toEqual(['2']);
});

test('the next page is requested before the last reel', async () => {
  const { requests } = await openFeed();

  await scrollToReel(2);

  expect(requests.at(-1).query.cursor).toBe('next');
});

test.each([
  ['another user’s new reel keeps the current one on screen', buildReel('new').author, 2],
  ['the user’s own new reel restarts the feed', PROFILE, 0],
])('%s', async (_title, author, expectedIndex) => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  const { insertReel } = await openFeed();
  await scrollToReel(1);

  await insertReel(buildReel('new', { author }));

  expect(scrollToOffset.mock.lastCall[0].offset).toBe(expectedIndex * PAGE_HEIGHT);
});

test('a tap pauses the reel', async () => {
  await openFeed();

  fireEvent.press(screen.getAllByRole('button', { name: 'Pause' })[0]);

  expect(listPlayingReelIds()).toEqual([]);
});

test('playback stops in the background and resumes in the foreground', async () => {
  await openFeed();

  setAppState('background');
  expect(listPlayingReelIds()).toEqual([]);

  setAppState('active');
  expect(listPlayingReelIds()).toEqual(['0']);
});

test('mute applies to the preloaded reel too', async () => {
  await openFeed();

  fireEvent.press(screen.getByRole('button', { name: 'Mute' }));

  expect(listReelIds((player) => player.muted)).toEqual(['0', '1']);
});

test('opening the feed after a voice recording restores the playback audio mode', async () => {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });

  await openFeed();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    allowsRecording: false,
    playsInSilentMode: true,
  });
});
