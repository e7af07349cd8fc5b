// The browser's own notifications in place of Notifee.
import type { LocalNotifications } from '@/adapters/localNotifications';
import type { NotificationEvent } from '@/api/generated';

const shownNotifications: Notification[] = [];
let tapListener: ((notification: NotificationEvent) => void) | undefined;

const readPermission = (permission: string) => (permission === 'granted' ? 'granted' : 'denied');

export const localNotifications: LocalNotifications = {
  getPermission: async () => readPermission(Notification.permission),
  requestPermission: async () => readPermission(await Notification.requestPermission()),
  show: async (notification) => {
    const { id, title, body, targetId } = notification;
    const shown = new Notification(title, { body, tag: targetId ?? id });
    shown.onclick = () => tapListener?.(notification);
    shownNotifications.push(shown);
  },
  clear: async () => shownNotifications.splice(0).forEach((shown) => shown.close()),
  listenForTaps: (listener) => {
    tapListener = listener;
    return () => (tapListener = undefined);
  },
};
