import type { UnreadCount } from '@/api/generated';

import { createUserStore } from './userStorage';

/** The badges. The server sends each count at connection and whenever it changes. */
export const useUnreadCounts = createUserStore<Record<UnreadCount['kind'], number>>(
  'unreadCounts',
  { chats: 0, notifications: 0 },
);

export function useUnreadChatCount(): number {
  return useUnreadCounts((counts) => counts.chats);
}
