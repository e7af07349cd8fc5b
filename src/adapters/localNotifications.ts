export type LocalNotifications = object;

export const localNotifications: LocalNotifications = {};
