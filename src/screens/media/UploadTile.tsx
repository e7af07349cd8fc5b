import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import type { QueuedUpload } from './useUploadQueue';

/** A square preview of a file, under its progress bar or its Retry button. */
export function UploadTile({ upload, onRetry }: { upload: QueuedUpload; onRetry: () => void }) {
  const { file, progress, error } = upload;
  return (
    <View className="aspect-square overflow-hidden rounded-xl bg-black">
      {file.kind === 'photo' && (
        <Image source={{ uri: file.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      <View className="flex-1 bg-scrim">
        {error ? (
          <Touchable
            label={t('common.retry')}
            onPress={onRetry}
            className="flex-1 items-center justify-center"
          >
            <Icon name="refresh" size={22} color="white" />
            <Text isStrong color="white">
              {t('common.retry')}
            </Text>
          </Touchable>
        ) : (
          <UploadProgress progress={progress} />
        )}
      </View>
    </View>
  );
}

function UploadProgress({ progress }: { progress: number }) {
  const percent = Math.floor(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('media.uploading')}
      aria-valuenow={percent}
      aria-valuemin={0}
      aria-valuemax={100}
      className="flex-1 justify-end gap-1 p-2"
    >
      <Text variant="caption" color="white" isStrong numberOfLines={1}>
        {progress < 1 ? `${percent}%` : t('media.converting')}
      </Text>
      <View className="h-1.5 overflow-hidden rounded-full bg-header-control">
        <View className="h-full rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
    </View>
  );
}
