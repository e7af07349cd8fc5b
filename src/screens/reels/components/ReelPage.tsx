import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import type { Reel } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { MediaImage } from '@/components/MediaImage';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { applyOpacity, useColors } from '@/theme/useColors';

import { getAuthorName } from './Author';
import { ProgressLine } from './ProgressLine';
import { ReelCaption } from './ReelCaption';
import { ReelControls } from './ReelControls';
import { ReelPlayer } from './ReelPlayer';
import { useFeedBottomInset } from './useFeedBottomInset';

/** The largest fraction of the page by which the comments sheet pushes the caption up. */
const MAX_LIFT_RATIO = 0.65;

interface ReelPageProps {
  reel: Reel;
  height: number;
  isActive: boolean;
  hasPlayer: boolean;
  isInForeground: boolean;
  isSheetOpen: boolean;
  /** The y coordinate of the comments sheet in the window. */
  sheetTop: SharedValue<number>;
  /** Opens the comments of `reelId`, or closes them when it is undefined. */
  onShowComments: (reelId: string | undefined) => void;
  onRefresh: () => Promise<unknown>;
}

export const ReelPage = memo(function ReelPage({
  reel,
  height,
  isActive,
  hasPlayer,
  isInForeground,
  isSheetOpen,
  sheetTop,
  onShowComments,
  onRefresh,
}: ReelPageProps) {
  const { black } = useColors();
  const bottomInset = useFeedBottomInset();
  const [isPaused, setIsPaused] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  if (isPaused && !isActive) setIsPaused(false);

  const progress = useSharedValue(0);
  const lift = useDerivedValue(() =>
    Math.min(Math.max(height - bottomInset - sheetTop.get(), 0), height * MAX_LIFT_RATIO),
  );
  const videoStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -lift.get() / 2 }] }));
  const captionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -lift.get() }] }));

  const { media } = reel;
  const contentFit = (media.height ?? 0) > (media.width ?? 0) ? 'cover' : 'contain';
  const playbackLabel = t(isPaused ? 'reels.play' : 'reels.pause');

  return (
    <View
      role="article"
      aria-label={getAuthorName(reel)}
      className="overflow-hidden bg-black"
      style={{ height }}
    >
      <Animated.View style={[StyleSheet.absoluteFill, videoStyle]}>
        <MediaImage media={media} contentFit={contentFit} />
      </Animated.View>
      <Touchable
        label={isSheetOpen ? t('reels.closeComments') : playbackLabel}
        onPress={() => (isSheetOpen ? onShowComments(undefined) : setIsPaused(!isPaused))}
        className="absolute inset-0"
      />
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, videoStyle]}>
        {hasPlayer && (
          <ReelPlayer
            key={`${media.url}:${retryCount}`}
            url={media.url}
            contentFit={contentFit}
            isActive={isActive}
            shouldPlay={isActive && isInForeground && !isPaused}
            progress={progress}
            onRetry={() => {
              setRetryCount(retryCount + 1);
              // The signed URL may have expired.
              void onRefresh();
            }}
          />
        )}
        {isPaused && <PausedMark />}
      </Animated.View>
      <LinearGradient
        pointerEvents="none"
        colors={[applyOpacity(black, 0.5), applyOpacity(black, 0)]}
        style={styles.topShade}
      />
      <Animated.View pointerEvents="box-none" style={[styles.bottom, captionStyle]}>
        <View pointerEvents="box-none" className="z-10 px-4 pb-4">
          {!isSheetOpen && <ReelControls reel={reel} onShowComments={onShowComments} />}
        </View>
        <View pointerEvents="box-none" className="px-4" style={{ paddingBottom: bottomInset + 16 }}>
          <CaptionShade />
          <ReelCaption reel={reel} />
        </View>
      </Animated.View>
      {isActive && <ProgressLine progress={progress} bottom={bottomInset} />}
    </View>
  );
});

/** Gives white text a contrast of 4.5:1 over a white video, at any height of the caption. */
function CaptionShade() {
  const { black } = useColors();
  return (
    <>
      <LinearGradient
        pointerEvents="none"
        colors={[applyOpacity(black, 0), applyOpacity(black, 0.2), applyOpacity(black, 0.55)]}
        style={styles.captionFade}
      />
      <LinearGradient
        pointerEvents="none"
        colors={[applyOpacity(black, 0.55), applyOpacity(black, 0.75)]}
        style={styles.captionShade}
      />
    </>
  );
}

function PausedMark() {
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <View className="h-20 w-20 items-center justify-center rounded-full bg-scrim">
        <Icon name="play" size={36} color="white" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  topShade: { position: 'absolute', top: 0, width: '100%', height: 150 },
  bottom: { position: 'absolute', bottom: 0, width: '100%' },
  captionFade: { position: 'absolute', top: -96, start: 0, end: 0, height: 96 },
  // It extends below the caption, behind the rounded corners of the comments sheet.
  captionShade: { position: 'absolute', top: 0, bottom: -24, start: 0, end: 0 },
});
