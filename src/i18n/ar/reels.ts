import type { reels as english } from '../en/reels';
import type { Arabic } from '../types';

export const reels: Arabic<typeof english> = {};
