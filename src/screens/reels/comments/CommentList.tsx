import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';

import { useCommentThreads } from '@/api/comments';
import { applyPendingVotes, useCommentVotes } from '@/api/commentVotes';
import { getErrorMessage } from '@/api/errors';
import type { Comment } from '@/api/generated';
import { Button } from '@/components/Button';
import { Illustration } from '@/components/Illustration';
import { NextPageStatus, usePagedItems } from '@/components/PagedList';
import type { QueryState } from '@/components/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { CommentRow } from './CommentRow';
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
          {query.data ? <NoComments /> : <PendingComments query={query} />}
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

function NoComments() {
  return (
    <View className="items-center gap-1 pt-8">
      <View className="mb-3 h-28 w-28 items-center justify-center rounded-full bg-selected">
        <Illustration name="speech" size={72} />
      </View>
      <Text variant="cardTitle" align="center">
        {t('reels.noCommentsTitle')}
      </Text>
      <Text color="secondaryText" align="center">
        {t('reels.noCommentsMessage')}
      </Text>
    </View>
  );
}

/** The full-size error card would push Retry out of the sheet on a small phone. */
function PendingComments({ query }: { query: QueryState }) {
  if (!query.error && !query.isPaused) return <RowSkeleton />;
  return (
    <View className="items-center gap-1 pt-6">
      <Illustration name="plug" size={64} />
      <Text variant="cardTitle" align="center" className="mt-2">
        {t('common.loadFailed')}
      </Text>
      <Text color="secondaryText" align="center">
        {query.error ? getErrorMessage(query.error) : t('common.errors.network')}
      </Text>
      <Button
        variant="outline"
        size="small"
        label={t('common.retry')}
        isLoading={query.isFetching}
        onPress={query.refetch}
        className="mt-3"
      />
    </View>
  );
}

function RowSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} className="flex-row gap-3 pb-3">
          <View className="h-9 w-9 rounded-full bg-track" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-3.5 w-1/3" />
            <SkeletonBlock className="h-3 w-5/6" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}
