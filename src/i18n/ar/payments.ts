import type { payments as english } from '../en/payments';
import type { Arabic } from '../types';

export const payments: Arabic<typeof english> = {};
