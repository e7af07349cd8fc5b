import type { PropsWithChildren } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isRightToLeft } from '@/i18n';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;
const DISMISS_DISTANCE = 120;

interface ZoomableViewProps extends PropsWithChildren {
  /** Receives 1 for a swipe to the next item, and -1 for the previous one. */
  onSwipe: (step: number) => void;
  onDismiss: () => void;
}

/** Pinch or double-tap zooms. A drag pans zoomed content; otherwise it swipes or dismisses. */
export function ZoomableView({ onSwipe, onDismiss, children }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const nextDirection = isRightToLeft() ? 1 : -1;

  const constrainOffset = (targetScale: number) => {
    'worklet';
    const overflow = (targetScale - 1) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -overflow * width, overflow * width)));
    offsetY.set(withTiming(clamp(offsetY.get(), -overflow * height, overflow * height)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => constrainOffset(scale.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      constrainOffset(scale.get());
      if (!isSuccessful || scale.get() > 1) return;
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else if (Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, Math.sign(translationX) * nextDirection);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      constrainOffset(targetScale);
    });

  const style = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1, pointerEvents: 'none' }, style]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
