import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

import { useCommentThreads } from '@/api/comments';
import { applyPendingVotes, useCommentVotes } from '@/api/commentVotes';
import type { Comment } from '@/api/generated';
import { NextPageStatus, usePagedItems } from '@/components/PagedList';

import { CommentRow } from './CommentRow';
import { ListPlaceholder } from './ListPlaceholder';
import { RemovedCommentRow, RepliesToggleRow } from './ThreadRows';
import { type CommentListRow, useCommentRows } from './useCommentRows';

interface CommentListProps {
  listRef: Ref<FlashListRef<CommentListRow>>;
  reelId: string;
  reelAuthorId: string;
  onReply: (comment: Comment) => void;
  onOpenMenu: (comment: Comment) => void;
}

export function CommentList({
  listRef,
  reelId,
  reelAuthorId,
  onReply,
  onOpenMenu,
}: CommentListProps) {
  const query = useCommentThreads(reelId);
  const { rows, expandReplies, collapseReplies } = useCommentRows(usePagedItems(query.data));
  const { pendingVotes, toggleVote } = useCommentVotes();
  const SheetScrollView = useBottomSheetScrollableCreator();

  const renderRow = (row: CommentListRow) => {
    switch (row.type) {
      case 'comment':
        return (
          <CommentRow
            comment={applyPendingVotes(row.comment, pendingVotes)}
            isByReelAuthor={row.comment.author.id === reelAuthorId}
            onVote={toggleVote}
            onReply={onReply}
            onOpenMenu={onOpenMenu}
          />
        );
      case 'removed':
        return <RemovedCommentRow isDeleted={row.isDeleted} />;
      case 'replies':
        return <RepliesToggleRow row={row} onExpand={expandReplies} onCollapse={collapseReplies} />;
    }
  };

  return (
    <FlashList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      renderScrollComponent={SheetScrollView}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      // By default, a comment inserted at the top stays scrolled out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListEmptyComponent={
        <View className="px-4 pb-4 pt-2">
          <ListPlaceholder query={query} />
        </View>
      }
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReachedThreshold={1}
      onEndReached={() =>
        query.hasNextPage && !query.isFetchNextPageError && void query.fetchNextPage()
      }
    />
  );
}
