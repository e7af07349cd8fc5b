// Settings of this phone, which outlast a session.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getAdapters } from '@/adapters/registry';
import { type Language, setLanguage } from '@/i18n';

export type Theme = 'system' | 'light' | 'dark';

interface Settings {
  theme: Theme;
  language: Language;
  /** The language for which the app last reloaded. It prevents a reload loop. */
  reloadedFor: Language | null;
}

export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({
      theme: 'system',
      language: getLocales()[0].languageCode === 'ar' ? 'ar' : 'en',
      reloadedFor: null,
    }),
    { name: 'settings', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export async function restoreSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
  const { language, reloadedFor } = useSettings.getState();
  setLanguage(language);
  const isDirectionWrong = getAdapters().layoutDirection.isRightToLeft() !== (language === 'ar');
  if (isDirectionWrong && reloadedFor !== language) await switchLanguage(language);
}

/** Saves `language`, then reloads the app, which is how a new layout direction takes effect. */
export async function switchLanguage(language: Language): Promise<void> {
  await useSettings.setState({ language, reloadedFor: language });
  await getAdapters().layoutDirection.reloadWithDirection(language === 'ar');
}

export function setTheme(theme: Theme): void {
  void useSettings.setState({ theme });
}
