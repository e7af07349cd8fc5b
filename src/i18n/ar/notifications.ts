import type { notifications as english } from '../en/notifications';
import type { Arabic } from '../types';

export const notifications: Arabic<typeof english> = {};
