import { create } from 'zustand';

import { createUserStore } from './userStorage';

/** How often a typing user's app sends `typing`. */
export const TYPING_INTERVAL_MS = 3000;
const TYPING_TIMEOUT_MS = 5000;

/** The conversation that the user is looking at. */
export const useVisibleConversation = create<{ id: string | null }>(() => ({ id: null }));

/** Unsent text, by conversation id. */
export const useDrafts = createUserStore<Record<string, string>>('drafts', {});

const useTypingPeers = create<Record<string, boolean>>(() => ({}));
const typingTimers = new Map<string, ReturnType<typeof setTimeout>>();

export function useIsPeerTyping(conversationId: string): boolean {
  return useTypingPeers((peers) => peers[conversationId] ?? false);
}

export function showPeerTyping(conversationId: string): void {
  clearTimeout(typingTimers.get(conversationId));
  typingTimers.set(
    conversationId,
    setTimeout(() => hidePeerTyping(conversationId), TYPING_TIMEOUT_MS),
  );
  useTypingPeers.setState({ [conversationId]: true });
}

export function hidePeerTyping(conversationId: string): void {
  clearTimeout(typingTimers.get(conversationId));
  typingTimers.delete(conversationId);
  useTypingPeers.setState({ [conversationId]: false });
}
