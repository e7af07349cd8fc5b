import NetInfo from '@react-native-community/netinfo';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getLanguage } from '@/i18n';
import { createUserStorage } from '@/stores/userStorage';

import { serializeCache, shouldSaveQuery } from './persistence';
import { CACHE_MAX_AGE_MS, createQueryClient } from './queryClient';

// The default polls a Google server for `isInternetReachable`, which the app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function QueryProvider({ userId, children }: PropsWithChildren<{ userId?: string }>) {
  const [queryClient] = useState(createQueryClient);
  const [persister] = useState(() =>
    createAsyncStoragePersister({
      storage: userId ? createUserStorage(userId) : undefined,
      serialize: serializeCache,
    }),
  );

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    [],
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports no network change while the app is in the background.
      if (state === 'active') void NetInfo.refresh();
      focusManager.setFocused(state === 'active');
    });
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: CACHE_MAX_AGE_MS,
        // Responses hold texts in one language, and their shape may change with the version.
        buster: `${Constants.expoConfig?.version}:${getLanguage()}`,
        dehydrateOptions: { shouldDehydrateQuery: shouldSaveQuery },
      }}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
