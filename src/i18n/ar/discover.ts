import type { discover as english } from '../en/discover';
import type { Arabic } from '../types';

export const discover: Arabic<typeof english> = {};
