// Every route. Each area lists its own in src/screens/<area>/routes.ts.
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type { SentCode } from '@/api/generated';
import * as bookings from '@/screens/bookings/routes';
import * as business from '@/screens/business/routes';
import * as chat from '@/screens/chat/routes';
import * as discover from '@/screens/discover/routes';
import * as moderation from '@/screens/moderation/routes';
import * as notifications from '@/screens/notifications/routes';
import * as orders from '@/screens/orders/routes';
import * as pets from '@/screens/pets/routes';
import * as premium from '@/screens/premium/routes';
import * as profile from '@/screens/profile/routes';
import * as ratings from '@/screens/ratings/routes';
import * as reels from '@/screens/reels/routes';
import * as reports from '@/screens/reports/routes';
import * as shop from '@/screens/shop/routes';
import * as trips from '@/screens/trips/routes';
import * as wallet from '@/screens/wallet/routes';

import type { TabName } from './tabs';

export type TabParams = Record<TabName, undefined>;

export type StackParams = {
  Welcome: undefined;
  Code: SentCode;
  SignUp: undefined;
  Legal: { document: 'terms' | 'privacy' };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & bookings.Params &
  business.Params &
  chat.Params &
  discover.Params &
  moderation.Params &
  notifications.Params &
  orders.Params &
  pets.Params &
  premium.Params &
  profile.Params &
  ratings.Params &
  reels.Params &
  reports.Params &
  shop.Params &
  trips.Params &
  wallet.Params;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's
    interface RootParamList extends StackParams {}
  }
}

export const STACK_SCREENS = {
  ...bookings.stackScreens,
  ...business.stackScreens,
  ...chat.stackScreens,
  ...discover.stackScreens,
  ...moderation.stackScreens,
  ...notifications.stackScreens,
  ...orders.stackScreens,
  ...pets.stackScreens,
  ...premium.stackScreens,
  ...profile.stackScreens,
  ...ratings.stackScreens,
  ...reels.stackScreens,
  ...reports.stackScreens,
  ...shop.stackScreens,
  ...trips.stackScreens,
  ...wallet.stackScreens,
};

export const TAB_SCREENS: Record<TabName, ComponentType> = {
  ...bookings.tabScreens,
  ...business.tabScreens,
  ...chat.tabScreens,
  ...discover.tabScreens,
  ...moderation.tabScreens,
  ...profile.tabScreens,
  ...reels.tabScreens,
  ...reports.tabScreens,
  ...trips.tabScreens,
  ...wallet.tabScreens,
};
