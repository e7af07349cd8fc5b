import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import type { Media } from '@/api/generated';

import { claimPlayback } from './playback';
import { PlaybackFailure } from './PlaybackFailure';

/** Plays a video as soon as it loads, with the platform's controls. */
export function VideoPlayback({ media }: { media: Media }) {
  // A refetch can renew the URL's signature, which must not restart the video.
  const [attempt, setAttempt] = useState({ index: 0, url: media.url });
  return (
    <Player
      key={attempt.index}
      url={attempt.url}
      onRetry={() => setAttempt({ index: attempt.index + 1, url: media.url })}
    />
  );
}

function Player({ url, onRetry }: { url: string; onRetry: () => void }) {
  const player = useVideoPlayer(url);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && status === 'readyToPlay') setHasLoaded(true);

  useEffect(() => claimPlayback(() => player.pause()), [player]);
  useEffect(() => {
    if (hasLoaded) player.play();
  }, [player, hasLoaded]);

  return (
    <View className="flex-1">
      <VideoView
        player={player}
        nativeControls={status !== 'error'}
        style={{ width: '100%', height: '100%' }}
      />
      {status === 'error' && <PlaybackFailure onRetry={onRetry} />}
    </View>
  );
}
