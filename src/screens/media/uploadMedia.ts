import { getAdapters } from '@/adapters/registry';
import { getErrorBody, InputError, isTransientError } from '@/api/errors';
import { getUpload, type Media, startUpload, type Upload, uploadChunk } from '@/api/generated';

export const CHUNK_BYTES = 512 * 1024;
const CHUNK_TIMEOUT_MS = 60_000;
const RETRY_DELAYS_MS = [1000, 2000, 4000];
const MIN_POLL_DELAY_MS = 250;
const MAX_POLL_DELAY_MS = 2000;
const CONVERSION_TIMEOUT_MS = 5 * 60_000;

export interface LocalFile {
  uri: string;
  kind: Media['kind'];
  width?: number;
  height?: number;
}

interface UploadOptions {
  /** Receives the sent fraction, from 0 to 1. At 1 the server is converting the file. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

const unfinishedUploadsByUri = new Map<string, Upload>();

/**
 * Uploads `file` in chunks, and resolves once the server has converted it. Each request is
 * retried three times. After a rejection, another call with the same `file.uri` resumes.
 */
export async function uploadMedia(
  file: LocalFile,
  { onProgress, signal }: UploadOptions = {},
): Promise<Media> {
  try {
    let upload = unfinishedUploadsByUri.get(file.uri) ?? (await createUpload(file, signal));
    while (upload.receivedBytes < upload.sizeBytes) {
      unfinishedUploadsByUri.set(file.uri, upload);
      onProgress?.(upload.receivedBytes / upload.sizeBytes);
      upload = await sendNextChunk(file, upload, signal);
    }
    onProgress?.(1);
    const media = await waitForConversion(upload.id, signal);
    unfinishedUploadsByUri.delete(file.uri);
    return media;
  } catch (error) {
    if (!isTransientError(error)) unfinishedUploadsByUri.delete(file.uri);
    throw error;
  }
}

/** Returns true when the file itself is at fault, so that a retry would fail again. */
export function isFileRejected(error: unknown): boolean {
  const { code, fields } = getErrorBody(error);
  if (code === 'invalid_input') return fields?.file?.code !== 'conversion_failed';
  return code === 'file_too_large';
}

async function createUpload(file: LocalFile, signal?: AbortSignal): Promise<Upload> {
  const body = { kind: file.kind, sizeBytes: await getAdapters().localFiles.getSize(file.uri) };
  return requestWithRetries(() => startUpload({ body, signal }), signal);
}

/** The server ignores a chunk that it already has, so a lost response is safe to retry. */
async function sendNextChunk(file: LocalFile, upload: Upload, signal?: AbortSignal) {
  const offset = upload.receivedBytes;
  const length = Math.min(CHUNK_BYTES, upload.sizeBytes - offset);
  const chunk = await getAdapters().localFiles.readChunk(file.uri, offset, length);
  return requestWithRetries(
    () =>
      uploadChunk({
        path: { id: upload.id },
        query: { offset },
        // React Native cannot build a Blob from bytes, and sends an ArrayBuffer as it is.
        body: chunk as unknown as Blob,
        timeout: CHUNK_TIMEOUT_MS,
        signal,
      }),
    signal,
  );
}

async function waitForConversion(id: string, signal?: AbortSignal): Promise<Media> {
  let elapsedMs = 0;
  while (elapsedMs < CONVERSION_TIMEOUT_MS) {
    const delayMs = Math.min(MIN_POLL_DELAY_MS + elapsedMs / 4, MAX_POLL_DELAY_MS);
    await sleep(delayMs);
    elapsedMs += delayMs;
    const upload = await requestWithRetries(() => getUpload({ path: { id }, signal }), signal);
    if (upload.media) return upload.media;
    if (upload.failure) throw new InputError('file', upload.failure);
  }
  throw new InputError('file', 'conversion_failed');
}

async function requestWithRetries(
  sendRequest: () => Promise<{ data: Upload }>,
  signal?: AbortSignal,
): Promise<Upload> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return (await sendRequest()).data;
    } catch (error) {
      if (signal?.aborted || !isTransientError(error)) throw error;
      await sleep(delayMs);
    }
  }
  return (await sendRequest()).data;
}

function sleep(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}
