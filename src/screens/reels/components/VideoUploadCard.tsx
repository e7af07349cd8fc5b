import { useVideoPlayer, VideoView } from 'expo-video';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Media } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { formatClockDuration } from '../../media/duration';
import { MediaViewer } from '../../media/MediaViewer';
import { isFileRejected } from '../../media/uploadMedia';
import type { QueuedUpload } from '../../media/useUploadQueue';

const PREVIEW_CLASSES =
  'h-52 w-[117px] items-center justify-center overflow-hidden rounded-xl bg-black';

export function VideoPrompt({ onPress }: { onPress: () => void }) {
  return (
    <Touchable
      label={t('reels.chooseVideo')}
      onPress={onPress}
      className="items-center gap-1 rounded-2xl border-[1.5px] border-dashed border-link bg-surface px-6 py-8"
    >
      <View className="mb-3 h-28 w-28 items-center justify-center rounded-full bg-selected">
        <Illustration name="clapper" size={72} />
      </View>
      <Text variant="cardTitle" color="link" align="center">
        {t('reels.chooseVideo')}
      </Text>
      <Text color="secondaryText" align="center">
        {t('reels.videoHint')}
      </Text>
    </Touchable>
  );
}

interface VideoUploadCardProps {
  /** Set once the upload has finished. */
  media: Media | undefined;
  /** Set until then. */
  upload: QueuedUpload | undefined;
  onRetry: (uploadKey: string) => void;
  onChange: () => void;
}

export function VideoUploadCard({ media, upload, onRetry, onChange }: VideoUploadCardProps) {
  return (
    <Card className="flex-row items-center gap-4 p-3">
      {media ? <UploadedPreview media={media} /> : upload && <LocalPreview uri={upload.file.uri} />}
      <View className="flex-1 gap-4">
        {media && (
          <View className="items-start gap-1">
            <Icon name="checkmark-circle" size={28} color="link" />
            <Text variant="cardTitle">{t('reels.uploaded')}</Text>
            <Text color="secondaryText">{formatClockDuration(media.durationSeconds ?? 0)}</Text>
          </View>
        )}
        {upload && <UploadStatus upload={upload} onRetry={() => onRetry(upload.key)} />}
        <Button variant="outline" size="small" label={t('reels.changeVideo')} onPress={onChange} />
      </View>
    </Card>
  );
}

/** The first frame of a file on the phone. */
function LocalPreview({ uri }: { uri: string }) {
  const player = useVideoPlayer(uri);
  return (
    <View className={PREVIEW_CLASSES}>
      <VideoView
        player={player}
        contentFit="cover"
        nativeControls={false}
        surfaceType="textureView"
        style={styles.video}
      />
    </View>
  );
}

function UploadedPreview({ media }: { media: Media }) {
  const [isViewing, setIsViewing] = useState(false);
  return (
    <>
      <Touchable
        label={t('reels.play')}
        onPress={() => setIsViewing(true)}
        className={PREVIEW_CLASSES}
      >
        <MediaImage media={media} />
        <View className="h-11 w-11 items-center justify-center rounded-full bg-scrim">
          <Icon name="play" color="white" />
        </View>
      </Touchable>
      {isViewing && <MediaViewer items={[media]} onClose={() => setIsViewing(false)} />}
    </>
  );
}

function UploadStatus({ upload, onRetry }: { upload: QueuedUpload; onRetry: () => void }) {
  if (upload.error) {
    return (
      <>
        <Text role="alert" color="danger">
          {getErrorMessage(upload.error)}
        </Text>
        {!isFileRejected(upload.error) && (
          <Button size="small" label={t('common.retry')} onPress={onRetry} />
        )}
      </>
    );
  }
  const percent = Math.floor(upload.progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuenow={percent}
      className="gap-2"
    >
      <Text variant="cardTitle">{t(percent < 100 ? 'media.uploading' : 'media.converting')}</Text>
      <View className="h-2 overflow-hidden rounded-full bg-track">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text color="secondaryText">{`${percent}%`}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
