import type { shop as english } from '../en/shop';
import type { Arabic } from '../types';

export const shop: Arabic<typeof english> = {};
