import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Media } from '@/api/generated';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { claimPlayback } from './playback';

/** Plays a video at once, with the platform's controls. */
export function VideoPlayback({ media }: { media: Media }) {
  // A refetch can renew the URL's signature, which must not restart the video.
  const [initialUrl] = useState(media.url);
  const player = useVideoPlayer(initialUrl);
  const { status } = useEvent(player, 'statusChange', { status: player.status });

  useEffect(() => {
    const releasePlayback = claimPlayback(() => player.pause());
    player.play();
    return releasePlayback;
  }, [player]);

  return (
    <View className="flex-1">
      <VideoView player={player} nativeControls style={{ width: '100%', height: '100%' }} />
      {status === 'error' && (
        <View className="absolute inset-0 items-center justify-center gap-4 bg-black p-6">
          <Text color="white" align="center">
            {t('media.playbackFailed')}
          </Text>
          <Button
            variant="accent"
            size="small"
            label={t('common.retry')}
            onPress={() => void player.replaceAsync(media.url).then(() => player.play())}
          />
        </View>
      )}
    </View>
  );
}
