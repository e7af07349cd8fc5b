import type { QueryClient } from '@tanstack/react-query';

import type { Message } from '@/api/generated';
import { storeMessage, storeReceipt } from '@/api/messages';
import { invalidateTags } from '@/api/queryClient';
import type { AppSocket } from '@/api/socket';
import { hidePeerTyping, showPeerTyping } from '@/stores/chatActivity';
import { removeOutgoingMessage } from '@/stores/outgoingMessages';

import { startSending, startUploading } from './outgoingQueue';

/** Applies chat events to the cache, and runs the outgoing queue until the result is called. */
export function startChat(socket: AppSocket, queryClient: QueryClient, userId: string): () => void {
  const refetchConversations = () => void invalidateTags(queryClient, ['conversations']);

  const handleMessage = (message: Message) => {
    const { conversationId, sequence } = message;
    storeMessage(queryClient, message);
    if (message.senderId === userId) {
      removeOutgoingMessage(message.clientId);
    } else {
      hidePeerTyping(conversationId);
      socket.emit('message.delivered', { conversationId, sequence });
    }
  };

  socket.on('message.created', (message) => {
    handleMessage(message);
    refetchConversations();
  });
  socket.on('message.delivered', (receipt) => {
    storeReceipt(queryClient, 'deliveredAt', receipt);
    refetchConversations();
  });
  socket.on('message.read', (receipt) => {
    storeReceipt(queryClient, 'readAt', receipt);
    refetchConversations();
  });
  socket.on('typing', ({ conversationId }) => showPeerTyping(conversationId));

  const stopSending = startSending(socket, handleMessage);
  const stopUploading = startUploading(socket);
  return () => {
    stopSending();
    stopUploading();
  };
}
