import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useSharedValue } from 'react-native-reanimated';

import * as dates from '@/format/dates';
import { mockApi } from '@/testing/api';
import { buildComment, buildReel, buildThread } from '@/testing/reels';
import { renderScreen } from '@/testing/render';

import { CommentsSheet } from './CommentsSheet';
import { EMPTY_DRAFT, updateDraft } from './drafts';

jest.mock('expo-haptics');
// The package's "react-native" entry, which Metro uses. In its CommonJS build, worklets capture
// the whole react-native module, whose getters load native modules that Jest lacks.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));

const COMMENT = buildComment('1');

function TestScreen() {
  return (
    <CommentsSheet reel={buildReel('reel')} sheetTop={useSharedValue(0)} onClose={jest.fn()} />
  );
}

async function openSheet(threads, handlers = {}) {
  const page = { items: threads, nextCursor: null, commentCount: threads.length };
  const requests = mockApi({ 'GET /reels/reel/comments': () => [200, page], ...handlers });
  const { queryClient } = renderScreen(TestScreen);
  await screen.findByText(threads[0].comment.body, {}, { timeout: 10_000 });
  const waitForRequests = async () => {
    await waitFor(() => expect(queryClient.isMutating() + queryClient.isFetching()).toBe(0));
    // react-query notifies its observers from a timer.
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  };
  await waitForRequests();
  return { requests, waitForRequests };
}

function respondToVote({ body: { value } }) {
  const counts = { likeCount: Number(value === 'like'), dislikeCount: Number(value === 'dislike') };
  return [200, { ...COMMENT, vote: value, ...counts }];
}

function tapVote(name) {
  fireEvent.press(screen.getByRole('switch', { name: new RegExp(`^${name},`) }));
}

beforeEach(() => updateDraft('reel', EMPTY_DRAFT));
afterEach(() => jest.restoreAllMocks());

test('5,000 comments mount a bounded number of rows', async () => {
  await openSheet(
    Array.from({ length: 5000 }, (_, index) => buildThread(buildComment(`${index}`))),
  );

  expect(screen.getAllByText(/^Comment \d+$/).length).toBeLessThan(30);
});

test('typing re-renders no row', async () => {
  // Each render of a row formats its time once.
  const formatElapsedTime = jest.spyOn(dates, 'formatElapsedTime');
  await openSheet([buildThread(COMMENT), buildThread(buildComment('2'))]);
  expect(formatElapsedTime).toHaveBeenCalled();
  formatElapsedTime.mockClear();

  for (const text of ['N', 'Ni', 'Nice']) {
    fireEvent.changeText(screen.getByLabelText('Add a comment'), text);
  }

  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Nice');
  expect(formatElapsedTime).not.toHaveBeenCalled();
});

test('a vote shows, with a haptic, before the server responds', async () => {
  await openSheet([buildThread(COMMENT)], { 'PUT /comments/1/vote': () => new Promise(() => {}) });

  tapVote('Like');

  expect(await screen.findByRole('switch', { name: 'Like, 1' })).toBeChecked();
  expect(Haptics.selectionAsync).toHaveBeenCalled();
});

test.each([
  [['Like', 'Like'], null, 'Like, 0', 'Dislike, 0'],
  [['Like', 'Dislike'], 'dislike', 'Like, 0', 'Dislike, 1'],
  [['Like', 'Dislike', 'Dislike', 'Like', 'Like', 'Like'], 'like', 'Like, 1', 'Dislike, 0'],
])('rapid taps %j end on the last one', async (taps, expectedVote, likeName, dislikeName) => {
  const { requests, waitForRequests } = await openSheet([buildThread(COMMENT)], {
    'PUT /comments/1/vote': respondToVote,
  });

  taps.forEach(tapVote);
  await waitForRequests();

  expect(requests.at(-1).body).toEqual({ value: expectedVote });
  expect(screen.getByRole('switch', { name: likeName })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: dislikeName })).toBeOnTheScreen();
});

test('a failed vote is rolled back', async () => {
  const { waitForRequests } = await openSheet([buildThread(COMMENT)], {
    'PUT /comments/1/vote': () => [500, {}],
  });

  tapVote('Like');
  await waitForRequests();

  expect(screen.getByRole('switch', { name: 'Like, 0' })).not.toBeChecked();
});

test('a comment that fails to send keeps its text', async () => {
  const { requests, waitForRequests } = await openSheet([buildThread(COMMENT)], {
    'POST /reels/reel/comments': () => [500, {}],
  });

  fireEvent.changeText(screen.getByLabelText('Add a comment'), 'Nice');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitForRequests();

  expect(requests.map(({ key }) => key)).toContain('POST /reels/reel/comments');
  expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Nice');
});

test('replies load page by page without repeating the preview', async () => {
  const [first, second, third] = ['a', 'b', 'c'].map((id) => buildComment(id, { parentId: '1' }));
  await openSheet([buildThread(COMMENT, { replyCount: 3, previewReplies: [first] })], {
    'GET /comments/1/replies': ({ query }) => [
      200,
      query.cursor
        ? { items: [third], nextCursor: null }
        : { items: [first, second], nextCursor: 'next' },
    ],
  });

  fireEvent.press(screen.getByText('View 2 more replies'));
  fireEvent.press(await screen.findByText('View 1 more reply'));

  await screen.findByText('Comment c');
  expect(screen.getAllByText(/^Comment [abc]$/)).toHaveLength(3);
});
