import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import type { Reel, ReelPage } from './generated';
import {
  createReelMutation,
  deleteReelMutation,
  getReelOptions,
  getReelQueryKey,
  listReelsInfiniteOptions,
  listReelsInfiniteQueryKey,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

const FEED_PAGE_SIZE = 10;
// A refetch requests every loaded page, so a brief app switch causes none.
const FEED_STALE_TIME_MS = 30 * 60 * 1000;

export function useReels(providerId?: string) {
  return useInfiniteQuery({
    ...listReelsInfiniteOptions({ query: { providerId, limit: FEED_PAGE_SIZE } }),
    ...PAGING_OPTIONS,
    staleTime: FEED_STALE_TIME_MS,
    refetchOnMount: 'always',
  });
}

export function useReel(id: string) {
  return useQuery(getReelOptions({ path: { id } }));
}

export function useCreateReel() {
  return useMutation({
    ...createReelMutation(),
    meta: { invalidates: ['reels', 'providers'], handlesError: true },
  });
}

export function useDeleteReel() {
  return useMutation({ ...deleteReelMutation(), meta: { invalidates: ['reels', 'providers'] } });
}

export function setCachedCommentCount(queryClient: QueryClient, id: string, commentCount: number) {
  const updateReel = (reel: Reel) => (reel.id === id ? { ...reel, commentCount } : reel);
  queryClient.setQueryData<Reel>(
    getReelQueryKey({ path: { id } }),
    (reel) => reel && updateReel(reel),
  );
  queryClient.setQueriesData<InfiniteData<ReelPage>>(
    { queryKey: listReelsInfiniteQueryKey() },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateReel) })),
      },
  );
}
