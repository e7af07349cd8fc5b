import * as SecureStore from 'expo-secure-store';

export interface SessionStorage {
  read: () => Promise<string | null>;
  write: (value: string) => Promise<void>;
  erase: () => Promise<void>;
}

const KEY = 'session';
// A token belongs to one device, so an iOS backup must not restore it to another.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const sessionStorage: SessionStorage = {
  read: () => SecureStore.getItemAsync(KEY),
  write: (value) => SecureStore.setItemAsync(KEY, value, OPTIONS),
  erase: () => SecureStore.deleteItemAsync(KEY),
};
