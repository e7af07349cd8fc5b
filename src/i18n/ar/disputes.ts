import type { disputes as english } from '../en/disputes';
import type { Arabic } from '../types';

export const disputes: Arabic<typeof english> = {};
