import { getErrorMessage } from '@/api/errors';
import { installTestAdapters } from '@/testing/adapters';
import { mockApi } from '@/testing/api';

import { CHUNK_BYTES, isFileRejected, uploadMedia } from './uploadMedia';

const SIZE_BYTES = 2.5 * CHUNK_BYTES;
const MEDIA = { id: 'media-1', kind: 'photo' };

/** `shouldFail(offset)` makes a chunk request fail with a 503. */
function mockUploadServer({ shouldFail = () => false, outcome = { media: MEDIA } } = {}) {
  const upload = { id: MEDIA.id, sizeBytes: SIZE_BYTES, receivedBytes: 0 };
  const requests = mockApi({
    'POST /media': () => [201, upload],
    'PATCH /media/media-1': ({ query, body }) =>
      shouldFail(Number(query.offset))
        ? [503, {}]
        : [200, { ...upload, receivedBytes: Number(query.offset) + body.byteLength }],
    'GET /media/media-1': () => [200, { ...upload, receivedBytes: SIZE_BYTES, ...outcome }],
  });
  const listChunkIndexes = () =>
    requests.filter(({ query }) => query.offset).map(({ query }) => query.offset / CHUNK_BYTES);
  return { requests, listChunkIndexes };
}

/** Runs the upload to its end, and returns the media or the error. */
async function runUpload(options = {}) {
  const file = { uri: `file:///${expect.getState().currentTestName}`, kind: 'photo' };
  const result = uploadMedia(file, options).catch((error) => error);
  await jest.runAllTimersAsync();
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  installTestAdapters().localFiles.getSize = async () => SIZE_BYTES;
});

test('a file is sent in chunks, with progress, and resolves to its media', async () => {
  mockUploadServer();
  const onProgress = jest.fn();

  expect(await runUpload({ onProgress })).toEqual(MEDIA);
  expect(onProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8, 1]);
});

test('each chunk has three retries of its own', async () => {
  let requestCount = 0;
  const server = mockUploadServer({ shouldFail: () => ++requestCount % 4 !== 0 });

  expect(await runUpload()).toEqual(MEDIA);
  expect(server.listChunkIndexes()).toEqual([0, 0, 0, 0, 1, 1, 1, 1, 2, 2, 2, 2]);
});

test('the upload fails after the third retry', async () => {
  const server = mockUploadServer({ shouldFail: (offset) => offset > 0 });

  expect(await runUpload()).toMatchObject({ response: { status: 503 } });
  expect(server.listChunkIndexes()).toEqual([0, 1, 1, 1, 1]);
});

test('a second call resumes at the failed chunk', async () => {
  mockUploadServer({ shouldFail: (offset) => offset > 0 });
  await runUpload();
  const server = mockUploadServer();

  expect(await runUpload()).toEqual(MEDIA);
  expect(server.listChunkIndexes()).toEqual([1, 2]);
});

test('an oversized file is not retried, and the message names the limit', async () => {
  const requests = mockApi({
    'POST /media': () => [413, { code: 'file_too_large', details: { megabytes: 10 } }],
  });

  expect(getErrorMessage(await runUpload())).toBe('This file is over 10 MB. Choose a smaller one.');
  expect(requests).toHaveLength(1);
});

test('a failed conversion names its cause', async () => {
  mockUploadServer({ outcome: { failure: 'video_too_long' } });

  expect(getErrorMessage(await runUpload())).toMatch('over 60 seconds');
});

test.each([
  ['corrupt_file', true],
  ['conversion_failed', false],
])('after %s, isFileRejected is %s', async (failure, expected) => {
  mockUploadServer({ outcome: { failure } });

  expect(isFileRejected(await runUpload())).toBe(expected);
});

test('a conversion that never ends times out', async () => {
  mockUploadServer({ outcome: {} });

  expect(getErrorMessage(await runUpload())).toMatch('We couldn’t prepare this file');
});

test('aborting sends no further chunk', async () => {
  const server = mockUploadServer();
  const controller = new AbortController();

  await runUpload({
    signal: controller.signal,
    onProgress: (fraction) => fraction > 0 && controller.abort(),
  });

  expect(server.listChunkIndexes()).toEqual([0]);
});
