import { type PropsWithChildren, useState } from 'react';
import { View } from 'react-native';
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
// Without a limit, two quick swipes count as a double tap.
const DOUBLE_TAP_MAX_DISTANCE = 40;
const SWIPE_DISTANCE = 60;
const DISMISS_DISTANCE = 120;

interface ZoomableViewProps extends PropsWithChildren {
  /** Of the content, which is centred and fitted within the view. */
  aspectRatio: number;
  /** Receives 1 for a swipe to the next item, and -1 for the previous one. */
  onSwipe: (step: number) => void;
  onDismiss: () => void;
}

/** Pinch or double-tap zooms. A drag pans zoomed content; otherwise it swipes or dismisses. */
export function ZoomableView({ aspectRatio, onSwipe, onDismiss, children }: ZoomableViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const contentWidth = Math.min(width, height * aspectRatio);
  const nextDirection = isRightToLeft() ? 1 : -1;

  /** Animates to the nearest offset at which the content leaves no avoidable gap at an edge. */
  const animateWithinBounds = (x: number, y: number, targetScale: number) => {
    'worklet';
    const maxX = Math.max(0, contentWidth * targetScale - width) / 2;
    const maxY = Math.max(0, (contentWidth / aspectRatio) * targetScale - height) / 2;
    offsetX.set(withTiming(clamp(x, -maxX, maxX)));
    offsetY.set(withTiming(clamp(y, -maxY, maxY)));
  };

  /** Returns the offset at `targetScale` that keeps the content at (`focalX`, `focalY`) in place. */
  const computeZoomOffset = (focalX: number, focalY: number, targetScale: number) => {
    'worklet';
    const growth = targetScale / scale.get() - 1;
    return {
      x: offsetX.get() - (focalX - width / 2 - offsetX.get()) * growth,
      y: offsetY.get() - (focalY - height / 2 - offsetY.get()) * growth,
    };
  };

  const pinch = Gesture.Pinch()
    .onChange(({ focalX, focalY, scaleChange }) => {
      const targetScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const { x, y } = computeZoomOffset(focalX, focalY, targetScale);
      offsetX.set(x);
      offsetY.set(y);
      scale.set(targetScale);
    })
    .onEnd(() => animateWithinBounds(offsetX.get(), offsetY.get(), scale.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      animateWithinBounds(offsetX.get(), offsetY.get(), scale.get());
      if (!isSuccessful || scale.get() > 1) return;
      if (translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else if (Math.abs(translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, Math.sign(translationX) * nextDirection);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onEnd((tap) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = computeZoomOffset(tap.x, tap.y, targetScale);
      scale.set(withTiming(targetScale));
      animateWithinBounds(x, y, targetScale);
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
      <View
        collapsable={false}
        style={{ flex: 1, overflow: 'hidden' }}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View testID="zoomable" style={[{ flex: 1, pointerEvents: 'none' }, style]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
