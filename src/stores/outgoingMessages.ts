import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { LocalFile } from '@/screens/media/uploadMedia';

import { createUserStore } from './userStorage';

export interface OutgoingMessage {
  clientId: string;
  conversationId: string;
  body: string | null;
  file?: LocalFile;
  /** Set once `file` is uploaded. */
  mediaId?: string;
  createdAt: string;
  /** The translated reason why the message waits for Retry. */
  failure?: string;
  /** True when `file` is the cause of `failure`, so that Retry would fail again. */
  isFileRejected?: boolean;
}

/** The messages that the server has not yet acknowledged, oldest first. */
export const useOutgoingMessages = createUserStore<{ messages: OutgoingMessage[] }>(
  'outgoingMessages',
  { messages: [] },
);

/** The uploaded fraction of each outgoing file, by client id. */
export const useUploadProgress = create<Record<string, number>>(() => ({}));

export function queueMessage(conversationId: string, body: string, file?: LocalFile): void {
  const message = {
    clientId: randomUUID(),
    conversationId,
    body: body.trim() || null,
    file,
    createdAt: new Date().toISOString(),
  };
  useOutgoingMessages.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function updateOutgoingMessage(clientId: string, changes: Partial<OutgoingMessage>): void {
  useOutgoingMessages.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    ),
  }));
}

export function retryOutgoingMessage(clientId: string): void {
  updateOutgoingMessage(clientId, { failure: undefined });
}

export function removeOutgoingMessage(clientId: string): void {
  useOutgoingMessages.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));
}
