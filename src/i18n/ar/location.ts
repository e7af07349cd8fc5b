import type { location as english } from '../en/location';
import type { Arabic } from '../types';

export const location: Arabic<typeof english> = {};
