// The browser's own notifications in place of Notifee.
import type { LocalNotifications } from '@/adapters/localNotifications';
import type { NotificationEvent } from '@/api/generated';

let tapListener: ((notification: NotificationEvent) => void) | undefined;

const readPermission = (permission: string) => (permission === 'granted' ? 'granted' : 'denied');

export const localNotifications: LocalNotifications = {
  getPermission: async () => readPermission(Notification.permission),
  requestPermission: async () => readPermission(await Notification.requestPermission()),
  show: async (notification) => {
    const { id, title, body, targetId } = notification;
    new Notification(title, { body, tag: targetId ?? id }).onclick = () =>
      tapListener?.(notification);
  },
  listenForTaps: (listener) => {
    tapListener = listener;
    return () => (tapListener = undefined);
  },
};
