import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Media, Provider } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { ProviderCover } from '@/components/ProviderCover';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';
import { applyOpacity, useColors } from '@/theme/useColors';

export const GALLERY_HEIGHT = 272;

interface ProviderGalleryProps {
  provider: Provider;
  photos: Media[];
  onOpenPhoto: (index: number) => void;
}

export function ProviderGallery({ provider, photos, onOpenPhoto }: ProviderGalleryProps) {
  const { black } = useColors();
  const { width } = useWindowDimensions();
  if (photos.length === 0)
    return <ProviderCover provider={provider} size={GALLERY_HEIGHT} shape="banner" />;
  return (
    <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t('discover.photo', { number: index + 1, total: photos.length })}
          onPress={() => onOpenPhoto(index)}
          style={{ width, height: GALLERY_HEIGHT }}
        >
          <MediaImage media={photo} size="display" />
          {/* Keeps the light status bar legible over a pale photo. */}
          <LinearGradient
            colors={[applyOpacity(black, 0.4), applyOpacity(black, 0)]}
            style={{ height: GALLERY_HEIGHT / 3 }}
          />
          <View className="absolute bottom-9 end-4 rounded-full bg-scrim px-2.5 py-1">
            <Text variant="caption" color="white" isStrong>
              {isolateLeftToRight(`${index + 1} / ${photos.length}`)}
            </Text>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}
