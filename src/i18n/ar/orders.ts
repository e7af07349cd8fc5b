import type { orders as english } from '../en/orders';
import type { Arabic } from '../types';

export const orders: Arabic<typeof english> = {};
