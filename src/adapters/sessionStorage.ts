import * as SecureStore from 'expo-secure-store';

export interface SessionStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  erase: () => Promise<void>;
}

const KEY = 'session';

export const sessionStorage: SessionStorage = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (value) => SecureStore.setItemAsync(KEY, value),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
