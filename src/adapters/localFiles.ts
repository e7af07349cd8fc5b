import { File, FileMode } from 'expo-file-system';

export interface LocalFiles {
  getSize: (uri: string) => Promise<number>;
  /** Reads `length` bytes at `offset`, without loading the rest of the file. */
  readChunk: (uri: string, offset: number, length: number) => Promise<ArrayBuffer>;
}

export const localFiles: LocalFiles = {
  getSize: async (uri) => new File(uri).size,
  readChunk: async (uri, offset, length) => {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      // The array may be a view of a larger buffer, and `slice` copies only the view.
      return handle.readBytes(length).slice().buffer;
    } finally {
      handle.close();
    }
  },
};
