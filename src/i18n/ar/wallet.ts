import type { wallet as english } from '../en/wallet';
import type { Arabic } from '../types';

export const wallet: Arabic<typeof english> = {};
