import { useCallback, useMemo, useState } from 'react';

import { type ReplyPageKey, type ReplyPageResult, useReplyPages } from '@/api/comments';
import type { Comment, CommentThread } from '@/api/generated';

export interface RepliesRow {
  type: 'replies';
  id: string;
  threadId: string;
  /** The number of replies that are not shown. */
  remainingCount: number;
  /** The last requested page. Undefined while the thread is collapsed. */
  lastPage: ReplyPageResult | undefined;
}

export type CommentListRow =
  | { type: 'comment'; id: string; comment: Comment }
  | { type: 'removed'; id: string; isDeleted: boolean }
  | RepliesRow;

/** Flattens `threads` and their expanded replies into the rows of one virtualised list. */
export function useCommentRows(threads: CommentThread[]) {
  const [pageKeys, setPageKeys] = useState<ReplyPageKey[]>([]);
  const pages = useReplyPages(pageKeys);

  const rows = useMemo(
    () =>
      removeDuplicates(
        threads.flatMap((thread) =>
          buildThreadRows(
            thread,
            pages.filter((_, index) => pageKeys[index]?.threadId === thread.id),
          ),
        ),
      ),
    [threads, pages, pageKeys],
  );

  const expandReplies = useCallback(({ threadId, lastPage }: RepliesRow) => {
    if (lastPage && !lastPage.data?.nextCursor) return void lastPage.refetch();
    const cursor = lastPage?.data?.nextCursor ?? undefined;
    setPageKeys((keys) => [...keys, { threadId, cursor }]);
  }, []);
  const collapseReplies = useCallback(
    ({ threadId }: RepliesRow) =>
      setPageKeys((keys) => keys.filter((key) => key.threadId !== threadId)),
    [],
  );
  return { rows, expandReplies, collapseReplies };
}

function buildThreadRows(thread: CommentThread, pages: ReplyPageResult[]): CommentListRow[] {
  const loadedReplies = pages.flatMap((page) => page.data?.items ?? []);
  const replies = removeDuplicates([...loadedReplies, ...thread.previewReplies]);
  const rows: CommentListRow[] = [
    thread.comment
      ? buildCommentRow(thread.comment)
      : { type: 'removed', id: thread.id, isDeleted: thread.isDeleted },
    ...replies.map(buildCommentRow),
  ];
  if (thread.replyCount > thread.previewReplies.length) {
    rows.push({
      type: 'replies',
      id: `${thread.id}:replies`,
      threadId: thread.id,
      remainingCount: Math.max(thread.replyCount - replies.length, 0),
      lastPage: pages.at(-1),
    });
  }
  return rows;
}

function buildCommentRow(comment: Comment): CommentListRow {
  return { type: 'comment', id: comment.id, comment };
}

/** Pages overlap when a comment is pinned, unpinned or deleted between their requests. */
function removeDuplicates<Item extends { id: string }>(items: Item[]): Item[] {
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
