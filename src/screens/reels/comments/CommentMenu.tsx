import { useDeleteComment, usePinComment, useUnpinComment } from '@/api/comments';
import type { Comment } from '@/api/generated';
import { askConfirmation } from '@/components/Dialog';
import { MenuSheet } from '@/components/MenuSheet';
import { t } from '@/i18n';

import { useBlockUser } from '../../reports/useBlockUser';
import { getAuthorName } from '../components/Author';

interface CommentMenuProps {
  /** The menu is open while this is set. The component stays mounted, to finish its requests. */
  comment: Comment | undefined;
  onReply: (comment: Comment) => void;
  onReport: (commentId: string) => void;
  onPinned: () => void;
  onClose: () => void;
}

export function CommentMenu({ comment, onReply, onReport, onPinned, onClose }: CommentMenuProps) {
  const pinComment = usePinComment();
  const unpinComment = useUnpinComment();
  const deleteComment = useDeleteComment();
  const blockUser = useBlockUser();
  if (!comment) return null;

  const { id, allowedActions } = comment;
  const name = getAuthorName(comment);

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('reels.deleteCommentTitle'),
      message: t('reels.deleteCommentMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteComment.mutate({ path: { id } });
  };

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      options={[
        { label: t('reels.reply'), icon: 'arrow-undo-outline', onPress: () => onReply(comment) },
        allowedActions.includes('pin') && {
          label: t('reels.pin'),
          icon: 'pin-outline',
          onPress: () => pinComment.mutate({ path: { id } }, { onSuccess: onPinned }),
        },
        allowedActions.includes('unpin') && {
          label: t('reels.unpin'),
          icon: 'pin',
          onPress: () => unpinComment.mutate({ path: { id } }),
        },
        allowedActions.includes('report') && {
          label: t('reports.report'),
          icon: 'flag-outline',
          onPress: () => onReport(id),
        },
        allowedActions.includes('block') && {
          label: t('reports.block'),
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => blockUser({ id: comment.author.id, name }),
        },
        allowedActions.includes('delete') && {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
