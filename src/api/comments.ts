import {
  useInfiniteQuery,
  useMutation,
  useQueries,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CommentPage } from './generated';
import {
  createCommentMutation,
  deleteCommentMutation,
  listCommentThreadsInfiniteOptions,
  listRepliesOptions,
  pinCommentMutation,
  unpinCommentMutation,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';
import { setCachedCommentCount } from './reels';

const REPLY_PAGE_SIZE = 10;
const COMMENT_META = { invalidates: ['comments'] };

export interface ReplyPageKey {
  threadId: string;
  cursor?: string;
}

export type ReplyPageResult = Pick<UseQueryResult<CommentPage>, 'data' | 'isFetching' | 'refetch'>;

/** Lists a reel's threads, and copies their total into the cached reel. */
export function useCommentThreads(reelId: string) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery({
    ...listCommentThreadsInfiniteOptions({ path: { id: reelId } }),
    ...PAGING_OPTIONS,
    refetchOnMount: 'always',
  });
  const commentCount = query.isFetchedAfterMount ? query.data?.pages[0]?.commentCount : undefined;
  useEffect(() => {
    if (commentCount !== undefined) setCachedCommentCount(queryClient, reelId, commentCount);
  }, [queryClient, reelId, commentCount]);
  return query;
}

/** Returns one result for each of `keys`. The array keeps its identity while nothing changes. */
export function useReplyPages(keys: ReplyPageKey[]): ReplyPageResult[] {
  return useQueries({
    queries: keys.map(({ threadId, cursor }) =>
      listRepliesOptions({ path: { id: threadId }, query: { cursor, limit: REPLY_PAGE_SIZE } }),
    ),
    combine: combineReplyPages,
  });
}

function combineReplyPages(results: ReplyPageResult[]): ReplyPageResult[] {
  return results.map(({ data, isFetching, refetch }) => ({ data, isFetching, refetch }));
}

export function useCreateComment() {
  return useMutation({ ...createCommentMutation(), meta: COMMENT_META });
}

export function useDeleteComment() {
  return useMutation({ ...deleteCommentMutation(), meta: COMMENT_META });
}

export function usePinComment() {
  return useMutation({ ...pinCommentMutation(), meta: COMMENT_META });
}

export function useUnpinComment() {
  return useMutation({ ...unpinCommentMutation(), meta: COMMENT_META });
}
