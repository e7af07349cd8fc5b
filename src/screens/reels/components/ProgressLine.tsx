import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '@/theme/useColors';

/** The played fraction of a reel. Like other media controls, it does not mirror in Arabic. */
export function ProgressLine({
  progress,
  bottom,
}: {
  progress: SharedValue<number>;
  bottom: number;
}) {
  const { accent } = useColors();
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return (
    <Animated.View style={[styles.line, { bottom, backgroundColor: accent }, animatedStyle]} />
  );
}

const styles = StyleSheet.create({
  line: { position: 'absolute', width: '100%', height: 3, transformOrigin: 'left' },
});
