import type { LocalNotifications } from '@/adapters/localNotifications';

export const localNotifications: LocalNotifications = {};
