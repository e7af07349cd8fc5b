import type { media as english } from '../en/media';
import type { Arabic } from '../types';

export const media: Arabic<typeof english> = {};
