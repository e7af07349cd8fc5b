import * as Haptics from 'expo-haptics';
import { memo } from 'react';
import { View } from 'react-native';

import type { VoteValue } from '@/api/commentVotes';
import type { Comment } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatElapsedTime } from '@/format/dates';
import { formatNumber } from '@/format/numbers';
import { t } from '@/i18n';

import { AuthorAvatar, getAuthorName } from '../components/Author';

const VOTE_ICONS = { like: 'thumbs-up', dislike: 'thumbs-down' } as const;

interface CommentRowProps {
  comment: Comment;
  isByReelAuthor: boolean;
  onVote: (comment: Comment, value: VoteValue) => void;
  onReply: (comment: Comment) => void;
  onOpenMenu: (comment: Comment) => void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  isByReelAuthor,
  onVote,
  onReply,
  onOpenMenu,
}: CommentRowProps) {
  const name = getAuthorName(comment);
  const isReply = comment.parentId !== null;
  return (
    <Touchable
      role="article"
      // Screen readers and the keyboard reach the menu through its button.
      accessible={false}
      tabIndex={-1}
      onLongPress={() => {
        void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
        onOpenMenu(comment);
      }}
      className={`flex-row gap-3 pe-4 pt-2 ${isReply ? 'ps-16' : 'ps-4'}`}
    >
      <AuthorAvatar post={comment} size={isReply ? 28 : 36} />
      <View className="flex-1">
        {comment.isPinned && (
          <View className="flex-row items-center gap-0.5">
            <Icon name="pin" size={13} color="link" />
            <Text variant="caption" isStrong color="link">
              {t('reels.pinned')}
            </Text>
          </View>
        )}
        <View className="flex-row flex-wrap items-center gap-x-1.5 pe-9">
          <Text isStrong numberOfLines={1} className="max-w-full">
            {name}
          </Text>
          <View className="flex-row items-center gap-1.5">
            {isByReelAuthor && (
              <View className="rounded-full bg-selected px-1.5">
                <Text variant="caption" color="link">
                  {t('reels.creator')}
                </Text>
              </View>
            )}
            <Text variant="caption" color="secondaryText">
              {formatElapsedTime(comment.createdAt)}
            </Text>
          </View>
        </View>
        <Text>{comment.body}</Text>
        <View className="-mt-1.5 flex-row gap-1">
          <VoteButton comment={comment} value="like" onVote={onVote} />
          <VoteButton comment={comment} value="dislike" onVote={onVote} />
          <Touchable onPress={() => onReply(comment)} className="min-h-11 min-w-11 justify-center">
            <Text variant="caption" isStrong color="secondaryText">
              {t('reels.reply')}
            </Text>
          </Touchable>
        </View>
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('reels.commentMenu', { name })}
        onPress={() => onOpenMenu(comment)}
        className="absolute -top-1 end-2"
      />
    </Touchable>
  );
});

function VoteButton({
  comment,
  value,
  onVote,
}: Pick<CommentRowProps, 'comment' | 'onVote'> & { value: VoteValue }) {
  const isSelected = comment.vote === value;
  const count = formatNumber(value === 'like' ? comment.likeCount : comment.dislikeCount);
  const color = isSelected ? 'link' : 'secondaryText';
  return (
    <Touchable
      role="switch"
      aria-checked={isSelected}
      label={t(`reels.votes.${value}`, { number: count })}
      onPress={() => {
        void Haptics.selectionAsync();
        onVote(comment, value);
      }}
      className="min-h-11 min-w-12 flex-row items-center gap-1 pe-2"
    >
      <Icon
        name={isSelected ? VOTE_ICONS[value] : `${VOTE_ICONS[value]}-outline`}
        size={16}
        color={color}
      />
      <Text variant="caption" isStrong={isSelected} color={color}>
        {count}
      </Text>
    </Touchable>
  );
}
