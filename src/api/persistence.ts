// Which part of the query cache is saved for offline use.
import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

import { getQueryTags } from './queryClient';

// The cache is one AsyncStorage value, and Android cannot read one above 2 MB.
const MAX_SAVED_LENGTH = 800_000;

type SavedQuery = PersistedClient['clientState']['queries'][number];

/**
 * The default drops a query whose last refetch failed, which is when its data is needed.
 * A moderator's queries hold other people's bank and contact details, so they stay off the disk.
 */
export function shouldSaveQuery({ state, queryKey }: Query): boolean {
  return state.data !== undefined && !getQueryTags(queryKey).includes('moderation');
}

/** A restored list refetches each of its pages, so only the first is kept. */
function trimQuery(query: SavedQuery): SavedQuery {
  const { pages, pageParams } = (query.state.data ?? {}) as Partial<InfiniteData<unknown>>;
  const data =
    pages && pageParams
      ? { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) }
      : query.state.data;
  // An axios error holds the request's token.
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** The app cannot start offline without the profile and the market. */
function getPriority({ queryKey, state }: SavedQuery): number {
  return getQueryTags(queryKey).includes('profile') ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

/** Serialises the most recently updated queries that fit in the limit. */
export function serializeCache(client: PersistedClient): string {
  let totalLength = 0;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => getPriority(second) - getPriority(first))
    .filter((query) => (totalLength += JSON.stringify(query).length) <= MAX_SAVED_LENGTH);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}
