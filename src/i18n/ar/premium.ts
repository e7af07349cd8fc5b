import type { premium as english } from '../en/premium';
import type { Arabic } from '../types';

export const premium: Arabic<typeof english> = {};
