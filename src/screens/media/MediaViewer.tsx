import { useState } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Media } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useCloseOnBlur } from '@/components/useCloseOnBlur';
import { t } from '@/i18n';
import { ThemeScope } from '@/theme/ThemeScope';

import { getMediaLabel } from './MediaTile';
import { VideoPlayback } from './VideoPlayback';
import { ZoomableView } from './ZoomableView';

interface MediaViewerProps {
  items: Media[];
  initialIndex?: number;
  onClose: () => void;
}

/** Shows photos and videos full screen while it is mounted. */
export function MediaViewer({ items, initialIndex = 0, onClose }: MediaViewerProps) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  useCloseOnBlur(onClose);
  const media = items[index];
  if (!media) return null;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={getMediaLabel(media, index)}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <ThemeScope>
          <View
            className="flex-1 gap-3 bg-black"
            style={{ paddingTop: insets.top + 12, paddingBottom: insets.bottom + 12 }}
          >
            <View className="flex-row items-center px-4">
              <IconButton
                icon="close"
                variant="header"
                label={t('common.close')}
                onPress={onClose}
              />
              <Text isStrong color="white" align="center" className="me-11 flex-1">
                {items.length > 1 &&
                  t('media.position', { number: index + 1, total: items.length })}
              </Text>
            </View>
            {media.kind === 'video' ? (
              <VideoPlayback key={media.id} media={media} />
            ) : (
              <ZoomableView
                key={media.id}
                aspectRatio={(media.width ?? 1) / (media.height ?? 1)}
                onSwipe={(step) => items[index + step] && setIndex(index + step)}
                onDismiss={onClose}
              >
                {/* The thumbnail is usually cached, and shows until the larger file loads. */}
                <MediaImage media={media} contentFit="contain" />
                <MediaImage media={media} size="display" contentFit="contain" />
              </ZoomableView>
            )}
            {items.length > 1 && <Filmstrip items={items} index={index} onSelect={setIndex} />}
          </View>
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface FilmstripProps {
  items: Media[];
  index: number;
  onSelect: (index: number) => void;
}

/** It wraps, so that the selected thumbnail is never scrolled out of view. */
function Filmstrip({ items, index: selectedIndex, onSelect }: FilmstripProps) {
  return (
    <View className="flex-row flex-wrap justify-center px-4">
      {items.map((media, index) => (
        <Touchable
          key={media.id}
          label={getMediaLabel(media, index)}
          onPress={() => onSelect(index)}
          className={`h-[54px] w-[54px] rounded-2xl border-2 p-0.5 ${index === selectedIndex ? 'border-accent' : 'border-transparent'}`}
        >
          <View className="flex-1 items-center justify-center overflow-hidden rounded-xl bg-header-control">
            <MediaImage media={media} />
            {media.kind === 'video' && (
              <View className="rounded-full bg-scrim p-1.5">
                <Icon name="play" size={12} color="white" />
              </View>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
