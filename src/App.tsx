import '../global.css';

import { ReadexPro_400Regular } from '@expo-google-fonts/readex-pro/400Regular';
import { ReadexPro_600SemiBold } from '@expo-google-fonts/readex-pro/600SemiBold';
import { ReadexPro_700Bold } from '@expo-google-fonts/readex-pro/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ComponentType, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { type Adapters, setAdapters } from '@/adapters/registry';
import { configureApiClient } from '@/api/client';
import { QueryProvider } from '@/api/QueryProvider';
import { DialogHost } from '@/components/Dialog';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/Toast';
import { captureLaunchLink } from '@/navigation/pendingLink';
import { RootNavigator } from '@/navigation/RootNavigator';
import { restoreSession, useSession } from '@/stores/session';
import { restoreSettings } from '@/stores/settings';
import { ThemeScope } from '@/theme/ThemeScope';

const FONTS = { ReadexPro_400Regular, ReadexPro_600SemiBold, ReadexPro_700Bold, ...Ionicons.font };

export function createApp(apiUrl: string, adapters: Adapters): ComponentType {
  void SplashScreen.preventAutoHideAsync();
  setAdapters(adapters);
  configureApiClient(apiUrl);
  adapters.crashReporter.start();
  return App;
}

function App() {
  const [isReady, setIsReady] = useState(false);
  const userId = useSession((state) => state.session?.userId);

  useEffect(() => {
    const tasks = [loadAsync(FONTS), restoreSettings(), restoreSession(), captureLaunchLink()];
    void Promise.allSettled(tasks).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeScope>
            <StatusBar style="light" />
            <ErrorBoundary>
              {/* A new cache for each user, so a late response never reaches the next one. */}
              <QueryProvider key={userId} userId={userId}>
                <RootNavigator />
              </QueryProvider>
            </ErrorBoundary>
            <DialogHost key={userId} />
            <ToastHost />
          </ThemeScope>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
