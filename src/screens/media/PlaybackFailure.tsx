import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

/** A card with Retry, centred over a video that failed to play. */
export function PlaybackFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <View pointerEvents="box-none" className="absolute inset-0 items-center justify-center">
      <View role="alert" className="mx-12 gap-3 rounded-2xl bg-surface p-4">
        <Text align="center">{t('media.playbackFailed')}</Text>
        <Button size="small" label={t('common.retry')} onPress={onRetry} />
      </View>
    </View>
  );
}
