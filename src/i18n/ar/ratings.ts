import type { ratings as english } from '../en/ratings';
import type { Arabic } from '../types';

export const ratings: Arabic<typeof english> = {};
