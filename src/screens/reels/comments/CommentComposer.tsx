import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCreateComment } from '@/api/comments';
import { useIsOnline } from '@/api/useIsOnline';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Input, type InputProps } from '@/components/Input';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { getAuthorName } from '../components/Author';
import { removeSentText, updateDraft, useDraft } from './drafts';

const MAX_BODY_LENGTH = 1000;

interface CommentComposerProps {
  reelId: string;
  inputRef: InputProps['ref'];
  onThreadCreated: () => void;
}

export function CommentComposer({ reelId, inputRef, onThreadCreated }: CommentComposerProps) {
  const { body, parent } = useDraft(reelId);
  const createComment = useCreateComment();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const label = t(parent ? 'reels.addReply' : 'reels.addComment');

  // The promise settles even if the sheet closes first. A failure is a toast, and keeps the draft.
  const sendComment = () =>
    createComment.mutateAsync({ path: { id: reelId }, body: { body, parentId: parent?.id } }).then(
      () => {
        removeSentText(reelId, body);
        if (!parent) onThreadCreated();
      },
      () => undefined,
    );

  return (
    <View
      className="border-t border-border bg-surface px-4"
      style={{ paddingBottom: (isKeyboardVisible ? 0 : insets.bottom) + 10 }}
    >
      {!isOnline && (
        <View className="pt-2.5">
          <Notice icon="cloud-offline-outline" message={t('reels.commentOffline')} />
        </View>
      )}
      {parent && (
        <View className="-mb-2.5 -me-2 flex-row items-center gap-2">
          <Icon name="arrow-undo" size={14} color="link" />
          <Text variant="caption" color="secondaryText" numberOfLines={1} className="flex-1">
            {t('reels.replyingTo', { name: getAuthorName(parent) })}
          </Text>
          <IconButton
            icon="close-circle"
            label={t('reels.cancelReply')}
            onPress={() => updateDraft(reelId, { parent: null })}
          />
        </View>
      )}
      <View className="flex-row items-end gap-2 pt-2.5">
        <View className="min-h-11 flex-1 flex-row items-center rounded-3xl border border-border bg-input px-4">
          <Input
            ref={inputRef}
            label={label}
            placeholder={label}
            value={body}
            onChangeText={(text) => updateDraft(reelId, { body: text })}
            maxLength={MAX_BODY_LENGTH}
            multiline
            className="max-h-28"
          />
        </View>
        {body.trim() !== '' && (
          <IconButton
            icon="send"
            variant="primary"
            label={t('reels.send')}
            aria-busy={createComment.isPending}
            disabled={createComment.isPending || !isOnline}
            onPress={sendComment}
          />
        )}
      </View>
    </View>
  );
}
