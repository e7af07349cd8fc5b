import type { moderation as english } from '../en/moderation';
import type { Arabic } from '../types';

export const moderation: Arabic<typeof english> = {};
