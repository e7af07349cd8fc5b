import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, Fragment, type ReactElement } from 'react';

import { useMarketQuery, useProfileQuery } from '@/api/profile';
import { setCurrency } from '@/format/money';
import { isRightToLeft, t } from '@/i18n';
import { CodeScreen } from '@/screens/auth/CodeScreen';
import { LaunchScreen } from '@/screens/auth/LaunchScreen';
import { LegalScreen } from '@/screens/auth/LegalScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { RealtimeConnection } from '@/screens/chat/RealtimeConnection';
import { useSession } from '@/stores/session';
import { useColors, useScheme } from '@/theme/useColors';

import { createLinking } from './linking';
import { RoleTabs } from './RoleTabs';
import { STACK_SCREENS, type StackParams } from './routes';
import { targetCallingScreen } from './stackRouter';

const Stack = createNativeStackNavigator<StackParams>();

/** A link or notification can give the open screen another id, which must not inherit its state. */
function RecordLayout({ route, children }: { route: { params?: object }; children: ReactElement }) {
  const { id } = (route.params ?? {}) as { id?: string };
  return <Fragment key={id}>{children}</Fragment>;
}

export function RootNavigator() {
  const isSignedIn = useSession((state) => state.session !== null);
  const marketQuery = useMarketQuery();
  const profileQuery = useProfileQuery({ enabled: isSignedIn });
  const colors = useColors();
  const baseTheme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;

  if (!marketQuery.data) return <LaunchScreen query={marketQuery} />;
  if (isSignedIn && !profileQuery.data) return <LaunchScreen query={profileQuery} />;
  setCurrency(marketQuery.data.currencyLabel, marketQuery.data.currencyDecimals);
  const hasSignedUp = Boolean(profileQuery.data?.role && profileQuery.data.name);

  return (
    <NavigationContainer
      linking={createLinking(profileQuery.data?.role)}
      direction={isRightToLeft() ? 'rtl' : 'ltr'}
      documentTitle={{ formatter: () => t('common.appName') }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.screen } }}
    >
      <BottomSheetModalProvider>
        <Stack.Navigator
          screenOptions={{ headerShown: false, animationDuration: 250 }}
          screenLayout={RecordLayout}
          UNSTABLE_router={targetCallingScreen}
        >
          {!isSignedIn && (
            <>
              <Stack.Screen name="Welcome" component={WelcomeScreen} />
              <Stack.Screen name="Code" component={CodeScreen} />
            </>
          )}
          {isSignedIn && !hasSignedUp && <Stack.Screen name="SignUp" component={SignUpScreen} />}
          {hasSignedUp && (
            <>
              <Stack.Screen name="Tabs" component={RoleTabs} />
              {Object.entries(STACK_SCREENS).map(([name, component]) => (
                <Stack.Screen
                  key={name}
                  name={name as keyof StackParams}
                  component={component as ComponentType}
                />
              ))}
            </>
          )}
          <Stack.Screen name="Legal" component={LegalScreen} />
        </Stack.Navigator>
      </BottomSheetModalProvider>
      {/* Effects run in order, and the tap that launched the app needs a mounted navigator. */}
      {hasSignedUp && <RealtimeConnection />}
    </NavigationContainer>
  );
}
