import type { Profile } from '@/api/generated';
import type { IconName } from '@/components/Icon';

export type Role = NonNullable<Profile['role']>;

/** Each tab's filled icon. An unselected tab shows the "-outline" form. */
export const TAB_ICONS = {
  Discover: 'compass',
  Bookings: 'calendar',
  Reels: 'play-circle',
  Chats: 'chatbubbles',
  Profile: 'person',
  Today: 'today',
  Calendar: 'calendar',
  Business: 'storefront',
  Trips: 'car',
  WalletTab: 'wallet',
  Reports: 'flag',
  Payments: 'card',
  Operations: 'construct',
} as const satisfies Record<string, IconName>;

export type TabName = keyof typeof TAB_ICONS;

export const TABS_BY_ROLE: Record<Role, TabName[]> = {
  owner: ['Discover', 'Bookings', 'Reels', 'Chats', 'Profile'],
  provider: ['Today', 'Calendar', 'Reels', 'Chats', 'Business'],
  courier: ['Trips', 'WalletTab', 'Profile'],
  moderator: ['Reports', 'Payments', 'Operations', 'Profile'],
};
