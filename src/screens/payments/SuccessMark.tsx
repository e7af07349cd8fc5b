import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/Icon';

/** Springs in with a haptic when mounted. Reanimated skips the spring under reduced motion. */
export function SuccessMark({ size = 72 }: { size?: number }) {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 500, dampingRatio: 0.5 }));
    void notificationAsync(NotificationFeedbackType.Success);
  }, [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <Animated.View aria-hidden style={[{ alignSelf: 'center' }, style]}>
      <View
        className="rounded-full bg-selected"
        style={{ width: size, height: size, padding: size / 8 }}
      >
        <View className="flex-1 items-center justify-center rounded-full bg-button">
          <Icon name="checkmark" size={size / 2} color="onButton" />
        </View>
      </View>
    </Animated.View>
  );
}
