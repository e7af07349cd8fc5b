import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { Message } from '@/api/generated';
import { useConnectedSocket } from '@/api/socket';
import { useVisibleConversation } from '@/stores/chatActivity';

import { usePlayedMessages } from './voicePlayback';

/** Reports the incoming messages that the user has viewed or played. `messages` is newest first. */
export function useReadReceipts(conversationId: string, peerId: string, messages: Message[]): void {
  const socket = useConnectedSocket();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isVisible = useIsFocused() && isAppActive;
  const playedMessages = usePlayedMessages();

  const incomingMessages = messages.filter(({ senderId }) => senderId === peerId);
  const viewedSequence = incomingMessages[0]?.sequence;
  const playedSequence = incomingMessages.find(
    ({ id, readAt }) => !readAt && playedMessages[id],
  )?.sequence;

  useEffect(() => {
    if (!isVisible) return;
    useVisibleConversation.setState({ id: conversationId });
    return () => useVisibleConversation.setState({ id: null });
  }, [isVisible, conversationId]);

  useEffect(() => {
    if (!isVisible || !viewedSequence) return;
    socket?.emit('message.read', { conversationId, sequence: viewedSequence });
  }, [socket, isVisible, conversationId, viewedSequence]);

  useEffect(() => {
    if (!playedSequence) return;
    socket?.emit('message.read', { conversationId, sequence: playedSequence, isPlayed: true });
  }, [socket, conversationId, playedSequence]);
}
