// A conversation's history is one cached page that grows at both ends, newest message first.
import {
  type QueryClient,
  replaceEqualDeep,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { listMessages, type Message, type MessagePage, type Receipt } from './generated';
import { listMessagesQueryKey } from './generated/@tanstack/react-query.gen';

/** How many messages stay cached after the thread closes. It equals the server's page size. */
const RETAINED_MESSAGE_COUNT = 50;
const MIN_URL_LIFETIME_MS = 15 * 60_000;

const getHistoryKey = (id: string) => listMessagesQueryKey({ path: { id } });

export function useMessageHistory(id: string) {
  const queryClient = useQueryClient();
  useEffect(() => () => updateHistory(queryClient, id, trimHistory), [queryClient, id]);
  return useQuery({
    queryKey: getHistoryKey(id),
    staleTime: 0,
    structuralSharing: (cached, next) =>
      keepNewerMessages(cached as MessagePage | undefined, next as MessagePage),
    queryFn: async ({ queryKey, signal }) => {
      const { data } = await listMessages({ path: { id }, signal, throwOnError: true });
      return mergeLatestPage(queryClient.getQueryData(queryKey), data);
    },
  });
}

export function useOlderMessages(id: string) {
  const queryClient = useQueryClient();
  return useMutation({
    meta: { handlesError: true },
    mutationFn: (cursor: string) =>
      listMessages({ path: { id }, query: { cursor: Number(cursor) }, throwOnError: true }),
    onSuccess: ({ data }, cursor) =>
      updateHistory(queryClient, id, (history) =>
        history.nextCursor === cursor
          ? { ...data, items: mergeMessages(history.items, data.items) }
          : history,
      ),
  });
}

/** Adds a message from the socket, and refetches when its sequence number reveals a gap. */
export function storeMessage(queryClient: QueryClient, message: Message): void {
  const queryKey = getHistoryKey(message.conversationId);
  const history = queryClient.getQueryData<MessagePage>(queryKey) ?? {
    items: [],
    nextCursor: message.sequence > 1 ? String(message.sequence) : null,
  };
  queryClient.setQueryData(queryKey, {
    ...history,
    items: mergeMessages(history.items, [message]),
  });
  if (message.sequence > (history.items[0]?.sequence ?? 0) + 1) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export function storeReceipt(
  queryClient: QueryClient,
  field: 'deliveredAt' | 'readAt',
  { conversationId, sequences, recordedAt }: Receipt,
): void {
  updateHistory(queryClient, conversationId, (history) => ({
    ...history,
    items: history.items.map((message) =>
      sequences.includes(message.sequence) ? { ...message, [field]: recordedAt } : message,
    ),
  }));
}

function updateHistory(
  queryClient: QueryClient,
  id: string,
  update: (history: MessagePage) => MessagePage,
): void {
  queryClient.setQueryData<MessagePage>(getHistoryKey(id), (history) => history && update(history));
}

/** Keeps the older cached messages only when they join `page` without a gap, and their URLs work. */
function mergeLatestPage(history: MessagePage | undefined, page: MessagePage): MessagePage {
  if (!history) return page;
  const oldestSequence = page.items.at(-1)?.sequence ?? 0;
  const merged = mergeMessages(history.items, page.items);
  const isContiguous = history.items.some(({ sequence }) => sequence === oldestSequence - 1);
  return page.nextCursor && isContiguous && !merged.some(hasExpiringUrl)
    ? { items: merged, nextCursor: history.nextCursor }
    : { ...page, items: merged.filter(({ sequence }) => sequence >= oldestSequence) };
}

/** A signed URL names its expiry, in seconds since the epoch. */
function hasExpiringUrl({ media }: Message): boolean {
  const expirySeconds = media?.url.match(/[?&]expires=(\d+)/)?.[1];
  return (
    expirySeconds !== undefined && Number(expirySeconds) * 1000 < Date.now() + MIN_URL_LIFETIME_MS
  );
}

/** A socket event can reach the cache between the end of a fetch and the write of its result. */
function keepNewerMessages(cached: MessagePage | undefined, next: MessagePage): MessagePage {
  const newestSequence = next.items[0]?.sequence ?? 0;
  const newerMessages = cached?.items.filter(({ sequence }) => sequence > newestSequence) ?? [];
  return newerMessages.length > 0 ? { ...next, items: [...newerMessages, ...next.items] } : next;
}

/** Merges by sequence number. A response that predates a receipt does not undo it. */
function mergeMessages(cachedMessages: Message[], newMessages: Message[]): Message[] {
  const bySequence = new Map(cachedMessages.map((message) => [message.sequence, message]));
  for (const message of newMessages) {
    const cached = bySequence.get(message.sequence);
    const merged = {
      ...message,
      deliveredAt: message.deliveredAt ?? cached?.deliveredAt ?? null,
      readAt: message.readAt ?? cached?.readAt ?? null,
    };
    // An unchanged message keeps its identity, so that its row does not render again.
    bySequence.set(message.sequence, replaceEqualDeep(cached, merged));
  }
  return [...bySequence.values()].sort((first, second) => second.sequence - first.sequence);
}

function trimHistory(history: MessagePage): MessagePage {
  if (history.items.length <= RETAINED_MESSAGE_COUNT) return history;
  const items = history.items.slice(0, RETAINED_MESSAGE_COUNT);
  return { items, nextCursor: String(items.at(-1)?.sequence) };
}
