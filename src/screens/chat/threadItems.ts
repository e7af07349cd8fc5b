import { isSameDay } from 'date-fns/isSameDay';

import type { Message } from '@/api/generated';
import type { OutgoingMessage } from '@/stores/outgoingMessages';

type ThreadEntry = { key: string; time: string; type: Message['type'] } & (
  { isOutgoing: false; message: Message } | { isOutgoing: true; message: OutgoingMessage }
);

/** `dayStart` is the time of an item that is the first of its day. */
export type ThreadItem = ThreadEntry & { dayStart: string | null };

/** Returns the rows from the top: stored messages in the server's order, then unsent ones. */
export function buildThreadItems(
  newestFirst: Message[],
  outgoingMessages: OutgoingMessage[],
  userId: string,
): ThreadItem[] {
  const storedEntries: ThreadEntry[] = [...newestFirst].reverse().map((message) => ({
    key: `${message.senderId}:${message.clientId}`,
    time: message.sentAt,
    type: message.type,
    isOutgoing: false,
    message,
  }));
  const outgoingEntries: ThreadEntry[] = outgoingMessages.map((message) => ({
    key: `${userId}:${message.clientId}`,
    time: message.createdAt,
    type: message.file?.kind ?? 'text',
    isOutgoing: true,
    message,
  }));
  // A message whose acknowledgement was lost is both stored and still queued.
  const storedKeys = new Set(storedEntries.map(({ key }) => key));
  const entries = [...storedEntries, ...outgoingEntries.filter(({ key }) => !storedKeys.has(key))];

  return entries.map((entry, index) => {
    const previous = entries[index - 1];
    const startsDay = !previous || !isSameDay(previous.time, entry.time);
    return { ...entry, dayStart: startsDay ? entry.time : null };
  });
}
