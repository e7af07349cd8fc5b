import type { FlashListRef } from '@shopify/flash-list';
import { type ComponentRef, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';

import type { Comment, Reel } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import type { Input } from '@/components/Input';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { ReportSheet } from '../../reports/ReportSheet';
import { CommentComposer } from './CommentComposer';
import { CommentList } from './CommentList';
import { CommentMenu } from './CommentMenu';
import { updateDraft } from './drafts';
import type { CommentListRow } from './useCommentRows';

/** The content of the comments sheet. */
export function CommentsPanel({ reel, onClose }: { reel: Reel; onClose: () => void }) {
  const listRef = useRef<FlashListRef<CommentListRow>>(null);
  const inputRef = useRef<ComponentRef<typeof Input>>(null);
  const [menuComment, setMenuComment] = useState<Comment>();
  const [reportedCommentId, setReportedCommentId] = useState<string>();

  const startReply = useCallback(
    (parent: Comment) => {
      updateDraft(reel.id, { parent });
      inputRef.current?.focus();
    },
    [reel.id],
  );
  const scrollToTop = () => listRef.current?.scrollToOffset({ offset: 0, animated: true });

  return (
    <View role="dialog" aria-label={t('reels.comments')} className="flex-1">
      <View className="flex-row items-center pe-2 ps-4">
        <Text role="heading" variant="cardTitle" className="flex-1">
          {reel.commentCount > 0
            ? t('reels.commentCount', { count: reel.commentCount })
            : t('reels.comments')}
        </Text>
        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
      </View>
      <CommentList
        listRef={listRef}
        reelId={reel.id}
        reelAuthorId={reel.author.id}
        onReply={startReply}
        onOpenMenu={setMenuComment}
      />
      <CommentComposer reelId={reel.id} inputRef={inputRef} onThreadCreated={scrollToTop} />
      <CommentMenu
        comment={menuComment}
        onReply={startReply}
        onReport={setReportedCommentId}
        onPinned={scrollToTop}
        onClose={() => setMenuComment(undefined)}
      />
      {reportedCommentId && (
        <ReportSheet
          target="comment"
          targetId={reportedCommentId}
          onClose={() => setReportedCommentId(undefined)}
        />
      )}
    </View>
  );
}
