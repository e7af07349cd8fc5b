import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, Footer, OfflineBanner } from '@/components/Screen';
import { Text } from '@/components/Text';

import { GALLERY_HEIGHT } from './ProviderGallery';

const BAR_HEIGHT = 64;
const FADE_DISTANCE = 48;

interface PhotoFrameProps extends PropsWithChildren {
  title: string;
  gallery: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
}

/** A screen frame with photos in place of the band, which fades in as they scroll away. */
export function PhotoFrame({ title, gallery, actions, footer, children }: PhotoFrameProps) {
  const insets = useSafeAreaInsets();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useScrollOffset(scrollRef);
  const barHeight = insets.top + BAR_HEIGHT;
  const fadeEnd = GALLERY_HEIGHT - barHeight - 24;
  const bandStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [fadeEnd - FADE_DISTANCE, fadeEnd], [0, 1], 'clamp'),
  }));

  return (
    <View className="flex-1 bg-screen">
      <Animated.ScrollView
        ref={scrollRef}
        bounces={false}
        contentContainerStyle={{ paddingBottom: footer ? 0 : insets.bottom }}
      >
        {gallery}
        <View className="-mt-6 overflow-hidden rounded-t-3xl bg-screen">
          <OfflineBanner />
          <View className="gap-5 p-4">{children}</View>
        </View>
      </Animated.ScrollView>
      {footer ? <Footer bottomInset={insets.bottom}>{footer}</Footer> : null}
      <Animated.View
        aria-hidden
        style={[{ position: 'absolute', width: '100%', pointerEvents: 'none' }, bandStyle]}
      >
        <View
          className="justify-center bg-header pe-28 ps-[72px]"
          style={{ height: barHeight, paddingTop: insets.top }}
        >
          <Text variant="cardTitle" color="onHeader" numberOfLines={1}>
            {title}
          </Text>
        </View>
      </Animated.View>
      <View className="absolute start-4" style={{ top: insets.top + 10 }}>
        <BackButton variant="surface" />
      </View>
      <View className="absolute end-4 flex-row gap-2" style={{ top: insets.top + 10 }}>
        {actions}
      </View>
    </View>
  );
}
