import { File } from 'expo-file-system';

import { localFiles } from './localFiles';

jest.mock('expo-file-system', () => ({ File: jest.fn(), FileMode: { ReadOnly: 'r' } }));

/** Like the native handle, `readBytes` may return a view of a larger buffer. */
function mockFile(bytes) {
  const handle = {
    offset: 0,
    readBytes: jest.fn((length) => bytes.subarray(handle.offset, handle.offset + length)),
    close: jest.fn(),
  };
  File.mockImplementation(() => ({ size: bytes.length, open: () => handle }));
  return handle;
}

test('a chunk holds only the requested range', async () => {
  mockFile(Uint8Array.of(10, 11, 12, 13, 14));

  const chunk = await localFiles.readChunk('file:///cat.jpg', 1, 3);

  expect([...new Uint8Array(chunk)]).toEqual([11, 12, 13]);
});

test('the handle is closed when the read fails', async () => {
  const handle = mockFile(Uint8Array.of(10));
  handle.readBytes.mockImplementation(() => {
    throw new Error('Read failed.');
  });

  await expect(localFiles.readChunk('file:///cat.jpg', 0, 1)).rejects.toThrow('Read failed.');
  expect(handle.close).toHaveBeenCalled();
});
