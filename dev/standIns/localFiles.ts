import type { LocalFiles } from '@/adapters/localFiles';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const localFiles: LocalFiles = {
  getSize: async (uri) => (await readBlob(uri)).size,
  readChunk: async (uri, offset, length) =>
    (await readBlob(uri)).slice(offset, offset + length).arrayBuffer(),
};
