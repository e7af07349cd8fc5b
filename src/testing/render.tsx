import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { cleanup, render } from '@testing-library/react-native';

import { getMarketQueryKey, getProfileQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { createQueryClient } from '@/api/queryClient';
import { DialogHost } from '@/components/Dialog';

import { installTestAdapters } from './adapters';

const Stack = createNativeStackNavigator();

const MARKET = {
  currencyLabel: 'SAR',
  currencyDecimals: 2,
  callingCode: '+966',
  isSmsAvailable: true,
  isCardAvailable: true,
  supportEmail: 'support@example.com',
};
export const PROFILE = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Noura',
  role: 'owner',
  avatar: null,
  language: 'en',
  isPremium: false,
  premiumDiscountPercent: 0,
};

const queryClients: QueryClient[] = [];

// A query with its own `gcTime` starts a timer at unmount, which would keep the worker alive.
afterEach(async () => {
  cleanup();
  for (const queryClient of queryClients.splice(0)) {
    await queryClient.cancelQueries();
    queryClient.clear();
  }
});

/** Renders `Component` as the only screen of a signed-in app. */
export function renderScreen(Component, { params = undefined, profile = {}, adapters = {} } = {}) {
  installTestAdapters(adapters);
  const queryClient = createQueryClient();
  queryClients.push(queryClient);
  queryClient.setDefaultOptions({
    queries: { retry: false, gcTime: Infinity, staleTime: Infinity },
    mutations: { gcTime: Infinity },
  });
  queryClient.setQueryData(getMarketQueryKey(), MARKET);
  queryClient.setQueryData(getProfileQueryKey(), { ...PROFILE, ...profile });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <BottomSheetModalProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Test" component={Component} initialParams={params} />
          </Stack.Navigator>
        </BottomSheetModalProvider>
      </NavigationContainer>
      <DialogHost />
    </QueryClientProvider>,
  );
  return { queryClient };
}
