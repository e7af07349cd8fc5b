import type { chat as english } from '../en/chat';
import type { Arabic } from '../types';

export const chat: Arabic<typeof english> = {};
