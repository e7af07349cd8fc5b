import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';
import type { LocalFile } from '@/screens/media/uploadMedia';
import {
  type OutgoingMessage,
  removeOutgoingMessage,
  retryOutgoingMessage,
  useUploadProgress,
} from '@/stores/outgoingMessages';

import { Bubble } from './Bubble';
import { MEDIA_WIDTH, MediaFrame } from './MediaFrame';

/** A message that is queued, uploading or failed. */
export function OutgoingRow({ message }: { message: OutgoingMessage }) {
  const { clientId, file, failure } = message;
  const percent = useUploadProgress((progress) => Math.round((progress[clientId] ?? 0) * 100));
  const progressLabel = percent > 0 && t('chat.uploaded', { percent });

  const discardMessage = async () => {
    const needsConfirmation = Boolean(message.body) || file?.kind === 'voice';
    if (!needsConfirmation || (await confirmDiscard())) removeOutgoingMessage(clientId);
  };

  return (
    <View className="items-end gap-1 ps-12">
      <Bubble
        isOwn
        body={message.body}
        time={message.createdAt}
        status={failure ? 'failed' : 'sending'}
      >
        {file && (
          <FilePreview
            file={file}
            percent={failure ? 0 : percent}
            onCancel={failure || message.mediaId ? undefined : discardMessage}
          />
        )}
      </Bubble>
      {failure ? (
        <View role="alert" className="items-end">
          <Text variant="caption" color="danger" align="end" isStrong>
            {joinFacts([t('chat.status.failed'), percent < 100 && progressLabel])}
          </Text>
          <Text variant="caption" color="secondaryText" align="end">
            {failure}
          </Text>
          <View className="flex-row gap-5">
            <Button
              size="small"
              variant="dangerText"
              label={t('common.delete')}
              onPress={discardMessage}
            />
            {!message.isFileRejected && (
              <Button
                size="small"
                variant="text"
                icon="refresh"
                label={t('common.retry')}
                onPress={() => retryOutgoingMessage(clientId)}
              />
            )}
          </View>
        </View>
      ) : (
        file && (
          <Text variant="caption" color="secondaryText">
            {percent === 100 ? t('chat.processing') : progressLabel || t('chat.waiting')}
          </Text>
        )
      )}
    </View>
  );
}

function confirmDiscard(): Promise<boolean> {
  return askConfirmation({
    title: t('chat.discardTitle'),
    message: t('chat.discardMessage'),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}

interface FilePreviewProps {
  file: LocalFile;
  percent: number;
  onCancel?: () => void;
}

function FilePreview({ file, percent, onCancel }: FilePreviewProps) {
  const cancelButton = onCancel && (
    <IconButton icon="close" variant="overlay" label={t('chat.cancelUpload')} onPress={onCancel} />
  );
  if (file.kind === 'voice') {
    return (
      <View className="min-h-11 flex-row items-center gap-2 ps-2.5" style={{ width: MEDIA_WIDTH }}>
        <Icon name="mic" color="onButton" />
        <Text color="onButton" className="flex-1">
          {t('chat.types.voice')}
        </Text>
        {cancelButton}
      </View>
    );
  }
  return (
    <MediaFrame size={file}>
      {file.kind === 'photo' && (
        <Image accessibilityLabel="" source={file.uri} style={StyleSheet.absoluteFill} />
      )}
      <View className="absolute inset-0 bg-scrim" />
      {cancelButton ?? (
        <Icon name={file.kind === 'video' ? 'videocam' : 'image'} size={32} color="white" />
      )}
      <View className="absolute bottom-0 start-0 h-1 bg-accent" style={{ width: `${percent}%` }} />
    </MediaFrame>
  );
}
