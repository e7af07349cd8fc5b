import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';

import { showErrorToast } from '@/components/Toast';

import { getErrorCode, isTransientError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** OpenAPI tags whose queries are refetched once the mutation settles. */
      invalidates?: string[];
      /** Set when the caller shows the error itself, as a form does. Otherwise it is a toast. */
      handlesError?: boolean;
    };
  }
}

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** For results of typed text, which would otherwise fill the persisted cache. */
export const SEARCH_GC_TIME_MS = 60_000;

/** Pass to `useInfiniteQuery` after a generated `…InfiniteOptions()`. */
export const PAGING_OPTIONS = {
  initialPageParam: {} as never,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 15_000,
        gcTime: CACHE_MAX_AGE_MS,
        retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      },
      // The default pauses an offline mutation and sends it later, which is wrong for money.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      // A failed refetch keeps its data, which would leave a deleted record and its actions visible.
      onError: (error, query) => {
        if (getErrorCode(error) === 'not_found') query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.handlesError) showErrorToast(error);
      },
      onSettled: (_data, _error, _variables, _context, mutation) => {
        void invalidateTags(queryClient, mutation.meta?.invalidates ?? []);
      },
    }),
  });
  return queryClient;
}

/** Returns the OpenAPI tags that a generated query key carries. */
export function getQueryTags([key]: QueryKey): string[] {
  return (key as { tags?: string[] }).tags ?? [];
}

export function invalidateTags(queryClient: QueryClient, tags: string[]): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: ({ queryKey }) => getQueryTags(queryKey).some((tag) => tags.includes(tag)),
  });
}
