import type { business as english } from '../en/business';
import type { Arabic } from '../types';

export const business: Arabic<typeof english> = {};
