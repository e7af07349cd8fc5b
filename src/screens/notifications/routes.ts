import { NotificationsScreen } from './NotificationsScreen';

export type Params = {
  Notifications: undefined;
};

export const stackScreens = { Notifications: NotificationsScreen };
