// Storage that belongs to the signed-in user, and is erased at sign-out.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface UserStore {
  load: (userId: string) => Promise<void>;
  reset: () => void;
}

const userStores: UserStore[] = [];
let currentUserId: string | undefined;

const getKeyPrefix = (userId: string) => `user:${userId}:`;

export function createUserStorage(userId: string) {
  const prefix = getKeyPrefix(userId);
  return {
    getItem: (key: string) => AsyncStorage.getItem(prefix + key),
    removeItem: (key: string) => AsyncStorage.removeItem(prefix + key),
    // A throttled write can arrive after sign-out.
    setItem: async (key: string, value: string) => {
      if (userId === currentUserId) await AsyncStorage.setItem(prefix + key, value);
    },
  };
}

/** Creates a zustand store of JSON data that persists for the signed-in user. */
export function createUserStore<State extends object>(name: string, initialState: State) {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => createUserStorage('')),
      skipHydration: true,
    }),
  );
  userStores.push({
    load: async (userId) => {
      store.persist.setOptions({ storage: createJSONStorage(() => createUserStorage(userId)) });
      await store.persist.rehydrate();
    },
    reset: () => store.setState(initialState, true),
  });
  return store;
}

export async function loadUserData(userId: string): Promise<void> {
  currentUserId = userId;
  await Promise.all(userStores.map((store) => store.load(userId)));
}

export async function eraseUserData(userId: string): Promise<void> {
  currentUserId = undefined;
  userStores.forEach((store) => store.reset());
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
