import type { trips as english } from '../en/trips';
import type { Arabic } from '../types';

export const trips: Arabic<typeof english> = {};
