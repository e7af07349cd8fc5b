import {
  type InfiniteData,
  type QueryClient,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  type Comment,
  type CommentPage,
  type CommentThreadPage,
  setCommentVote,
} from './generated';

export type VoteValue = NonNullable<Comment['vote']>;

interface PendingVote {
  commentId: string;
  value: VoteValue | null;
}

const VOTE_KEY = ['commentVote'];
const PENDING_VOTE_FILTERS = { mutationKey: VOTE_KEY, status: 'pending' } as const;
const THREAD_FILTERS = { queryKey: [{ _id: 'listCommentThreads' }] };
const REPLY_FILTERS = { queryKey: [{ _id: 'listReplies' }] };

/**
 * Votes are sent one at a time, in the order of the taps. `pendingVotes` holds those that the
 * server has not confirmed; a failed one leaves it, which restores the stored vote.
 */
export function useCommentVotes() {
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: VOTE_KEY,
    scope: { id: 'commentVotes' },
    mutationFn: ({ commentId, value }: PendingVote) =>
      setCommentVote({ path: { id: commentId }, body: { value } }),
    onSuccess: ({ data }) => replaceCachedComment(queryClient, data),
  });
  const pendingVotes = useMutationState({
    filters: PENDING_VOTE_FILTERS,
    select: (mutation) => mutation.state.variables as PendingVote,
  });

  const toggleVote = useCallback(
    (comment: Comment, value: VoteValue) => {
      // Reads the cache, because a second tap can precede the render of the first.
      const currentVotes = queryClient
        .getMutationCache()
        .findAll(PENDING_VOTE_FILTERS)
        .map((mutation) => mutation.state.variables as PendingVote);
      const { vote } = applyPendingVotes(comment, currentVotes);
      mutate({ commentId: comment.id, value: vote === value ? null : value });
    },
    [queryClient, mutate],
  );
  return { pendingVotes, toggleVote };
}

/** Returns `comment` as it will be after the last of its `pendingVotes`. */
export function applyPendingVotes(comment: Comment, pendingVotes: PendingVote[]): Comment {
  const lastVote = pendingVotes.filter(({ commentId }) => commentId === comment.id).at(-1);
  if (!lastVote) return comment;
  const getDifference = (value: VoteValue) =>
    Number(lastVote.value === value) - Number(comment.vote === value);
  return {
    ...comment,
    vote: lastVote.value,
    likeCount: comment.likeCount + getDifference('like'),
    dislikeCount: comment.dislikeCount + getDifference('dislike'),
  };
}

function replaceCachedComment(queryClient: QueryClient, updated: Comment): void {
  const replaceComment = (comment: Comment) => (comment.id === updated.id ? updated : comment);
  const replaceInThreads = (page: CommentThreadPage) => ({
    ...page,
    items: page.items.map((thread) => ({
      ...thread,
      comment: thread.comment && replaceComment(thread.comment),
      previewReplies: thread.previewReplies.map(replaceComment),
    })),
  });
  queryClient.setQueriesData<InfiniteData<CommentThreadPage>>(
    THREAD_FILTERS,
    (data) => data && { ...data, pages: data.pages.map(replaceInThreads) },
  );
  queryClient.setQueriesData<CommentPage>(
    REPLY_FILTERS,
    (page) => page && { ...page, items: page.items.map(replaceComment) },
  );
  // A request that started before the vote would restore the previous counts.
  for (const filters of [THREAD_FILTERS, REPLY_FILTERS]) {
    void queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' });
  }
}
