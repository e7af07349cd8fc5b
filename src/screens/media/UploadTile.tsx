import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { isFileRejected } from './uploadMedia';
import type { QueuedUpload } from './useUploadQueue';

/** A square preview of a file, under its progress bar or its Retry button. */
export function UploadTile({ upload, onRetry }: { upload: QueuedUpload; onRetry: () => void }) {
  const { file, progress, error } = upload;
  return (
    <View className="aspect-square overflow-hidden rounded-xl bg-track">
      {file.kind === 'photo' && !isFileRejected(error) && (
        <Image source={{ uri: file.uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {error ? (
        <UploadFailure error={error} onRetry={onRetry} />
      ) : (
        <UploadProgress progress={progress} />
      )}
    </View>
  );
}

function UploadFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (isFileRejected(error)) {
    return (
      <View className="flex-1 items-center justify-center bg-danger-fill">
        <Icon name="alert-circle-outline" size={28} color="danger" />
      </View>
    );
  }
  return (
    <Touchable
      label={t('common.retry')}
      onPress={onRetry}
      className="flex-1 items-center justify-center bg-scrim"
    >
      <Icon name="refresh" size={22} color="white" />
      <Text isStrong color="white" align="center">
        {t('common.retry')}
      </Text>
    </Touchable>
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
      className="flex-1 justify-end gap-1 bg-scrim p-2"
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
