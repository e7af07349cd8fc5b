import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationEvent } from '@/api/generated';
import { t } from '@/i18n';

export type NotificationPermission = 'granted' | 'denied';
type TapListener = (notification: NotificationEvent) => void;

export interface LocalNotifications {
  getPermission: () => Promise<NotificationPermission>;
  /** Shows the system's prompt, unless the user has refused it for good. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Replaces an earlier notification about the same record. */
  show: (notification: NotificationEvent) => Promise<void>;
  /** Removes the app's notifications from the system tray. */
  clear: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that stops listening. */
  listenForTaps: (listener: TapListener) => () => void;
}

let tapListener: TapListener | undefined;
// A tap that arrives before the signed-in screens have mounted.
let pendingTap: NotificationEvent | undefined;

function reportTap(notification: Notification | undefined): void {
  const payload = notification?.data?.payload;
  if (typeof payload !== 'string') return;
  const event = JSON.parse(payload) as NotificationEvent;
  if (tapListener) tapListener(event);
  else pendingTap = event;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(detail.notification);
}

function readPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

// Notifee requires its handlers outside React, as early as possible.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
// iOS reports the launching tap as an event.
if (Platform.OS === 'android') {
  void notifee.getInitialNotification().then((initial) => reportTap(initial?.notification));
}

export const localNotifications: LocalNotifications = {
  getPermission: async () => readPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => readPermission(await notifee.requestPermission()),

  show: async (notification) => {
    const channelId = await notifee.createChannel({
      id: 'updates',
      name: t('notifications.channel'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    // Android parses both texts as HTML.
    const escapeText = (text: string) =>
      Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
    await notifee.displayNotification({
      id: notification.targetId ?? notification.id,
      title: escapeText(notification.title),
      body: escapeText(notification.body),
      data: { payload: JSON.stringify(notification) },
      // Android draws only the icon's alpha channel. Prebuild generates this one from app.config.ts.
      android: { channelId, smallIcon: 'ic_launcher_monochrome', pressAction: { id: 'default' } },
      ios: { sound: 'default' },
    });
  },

  clear: () => notifee.cancelDisplayedNotifications(),

  listenForTaps: (listener) => {
    tapListener = listener;
    if (pendingTap) listener(pendingTap);
    pendingTap = undefined;
    return () => (tapListener = undefined);
  },
};
