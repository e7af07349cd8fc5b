import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { Media } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { MediaTile } from '../../media/MediaTile';
import { MediaViewer } from '../../media/MediaViewer';
import { UploadTile } from '../../media/UploadTile';
import type { QueuedUpload } from '../../media/useUploadQueue';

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
  const [isViewing, setIsViewing] = useState(false);
  return (
    <Card className="gap-3 p-4 pb-2">
      <View className="w-52 self-center">
        {upload && <UploadTile upload={upload} onRetry={() => onRetry(upload.key)} />}
        {media && <MediaTile media={media} index={0} onPress={() => setIsViewing(true)} />}
      </View>
      {upload?.error ? <Notice tone="danger" message={getErrorMessage(upload.error)} /> : null}
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {media && <Pill icon="checkmark-circle" label={t('reels.uploaded')} />}
        {upload && !upload.error && (
          <Pill tone="info" icon="cloud-upload" label={t('media.uploading')} />
        )}
        <Button
          variant="text"
          size="small"
          label={t('reels.changeVideo')}
          onPress={onChange}
          className="ms-auto"
        />
      </View>
      {media && isViewing && <MediaViewer items={[media]} onClose={() => setIsViewing(false)} />}
    </Card>
  );
}
