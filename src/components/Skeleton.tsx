import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { t } from '@/i18n';

import { Card } from './Card';

/** Pulses its `SkeletonBlock` children. Reanimated skips the pulse under reduced motion. */
export function Skeleton({ children }: PropsWithChildren) {
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View style={style}>
      <View role="progressbar" aria-label={t('common.loading')} className="gap-3">
        {children}
      </View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }: { className: string }) {
  return <View className={`rounded-xl bg-track ${className}`} />;
}

/** Cards with a picture and lines of text. */
export function ListSkeleton({
  count = 4,
  pictureClassName = 'h-14 w-14',
}: {
  count?: number;
  pictureClassName?: string;
}) {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-3">
          <SkeletonBlock className={pictureClassName} />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-2/3" />
            <SkeletonBlock className="h-3 w-1/2" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

/** Cards with a heading and lines of text, for a detail page or a form. */
export function DetailSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index}>
          <SkeletonBlock className="h-5 w-1/2" />
          <SkeletonBlock className="h-3 w-full" />
          <SkeletonBlock className="h-3 w-4/5" />
          <SkeletonBlock className="h-3 w-3/5" />
        </Card>
      ))}
    </Skeleton>
  );
}
