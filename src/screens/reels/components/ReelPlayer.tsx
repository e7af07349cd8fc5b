import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer, VideoView } from 'expo-video';
import { useEffect, useLayoutEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Easing, type SharedValue, withTiming } from 'react-native-reanimated';

import { t } from '@/i18n';
import { useColors } from '@/theme/useColors';

import { claimPlayback } from '../../media/playback';
import { PlaybackFailure } from '../../media/PlaybackFailure';
import { useIsMuted } from '../playbackState';

const PROGRESS_INTERVAL_MS = 250;

interface ReelPlayerProps {
  url: string;
  contentFit: 'cover' | 'contain';
  isActive: boolean;
  shouldPlay: boolean;
  /** Receives the played fraction, from 0 to 1. */
  progress: SharedValue<number>;
  onRetry: () => void;
}

/** A looping video that starts to buffer when it mounts. It is transparent until its first frame. */
export function ReelPlayer({
  url,
  contentFit,
  isActive,
  shouldPlay,
  progress,
  onRetry,
}: ReelPlayerProps) {
  const colors = useColors();
  const isMuted = useIsMuted();
  const player = useVideoPlayer({ uri: url, useCaching: true }, (newPlayer) => {
    newPlayer.loop = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const [hasLoaded, setHasLoaded] = useState(false);
  if (!hasLoaded && status === 'readyToPlay') setHasLoaded(true);

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  // The cleanup of a layout effect runs before useVideoPlayer releases the player.
  useLayoutEffect(() => {
    if (hasLoaded && shouldPlay) return startPlayback(player);
  }, [player, hasLoaded, shouldPlay]);
  useEffect(() => {
    if (hasLoaded && !isActive) rewindPlayer(player);
  }, [player, hasLoaded, isActive]);
  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    const fraction = currentTime / player.duration || 0;
    const timing = { duration: PROGRESS_INTERVAL_MS, easing: Easing.linear };
    progress.set(fraction < progress.get() ? fraction : withTiming(fraction, timing));
  });

  return (
    <>
      <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
        <VideoView
          player={player}
          contentFit={contentFit}
          nativeControls={false}
          playsInline
          allowsVideoFrameAnalysis={false}
          // Android's default surface ignores the transform and clipping of its parents.
          surfaceType="textureView"
          style={styles.video}
        />
        {shouldPlay && status === 'loading' && (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.white} />
        )}
      </View>
      {status === 'error' && <PlaybackFailure onRetry={onRetry} />}
    </>
  );
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

function rewindPlayer(player: VideoPlayer): void {
  player.currentTime = 0;
}

/** Starts `player`, and returns the function that pauses it. */
function startPlayback(player: VideoPlayer): () => void {
  const releasePlayback = claimPlayback(() => player.pause());
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_MS / 1000;
  player.play();
  return () => {
    releasePlayback();
    player.timeUpdateEventInterval = 0;
    player.pause();
  };
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
