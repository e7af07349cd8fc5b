import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { NotificationEvent, Profile } from '@/api/generated';
import { useReadNotification } from '@/api/notifications';
import { useProfile } from '@/api/profile';
import type { StackParams } from '@/navigation/routes';
import type { TabName } from '@/navigation/tabs';

const SCREENS = {
  booking: 'Booking',
  order: 'Order',
  trip: 'Trip',
  conversation: 'Conversation',
  reel: 'Reel',
  pet: 'Pet',
  provider: 'Provider',
  clinics: 'NearbyClinics',
  wallet: 'Wallet',
  premium: 'Premium',
} satisfies Partial<Record<NotificationEvent['target'], keyof StackParams>>;

function buildTabAction(screen: TabName) {
  return CommonActions.navigate('Tabs', { screen }, { pop: true });
}

function buildAction({ target, targetId }: NotificationEvent, role: Profile['role']) {
  if (target === 'business') return buildTabAction('Business');
  if (target === 'wallet' && role === 'courier') return buildTabAction('WalletTab');
  return CommonActions.navigate(SCREENS[target], targetId ? { id: targetId } : undefined);
}

/** Returns the function that marks a notification as read and opens its screen. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const { role } = useProfile();
  const { mutate: markRead } = useReadNotification();
  return useCallback(
    (notification: NotificationEvent) => {
      markRead({ path: { id: notification.id } });
      navigation.dispatch(buildAction(notification, role));
    },
    [markRead, navigation, role],
  );
}
