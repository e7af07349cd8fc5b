import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Media, Provider } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { ProviderCover } from '@/components/ProviderCover';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';

export const GALLERY_HEIGHT = 272;

interface ProviderGalleryProps {
  provider: Provider;
  photos: Media[];
  onOpenPhoto: (index: number) => void;
}

export function ProviderGallery({ provider, photos, onOpenPhoto }: ProviderGalleryProps) {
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
