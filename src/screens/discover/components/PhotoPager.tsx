import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Media } from '@/api/generated';
import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';

import { StatusBarScrim } from './StatusBarScrim';

interface PhotoPagerProps {
  photos: Media[];
  height: number;
  onOpenPhoto: (index: number) => void;
}

/** Photos as wide as the screen, each with its number. */
export function PhotoPager({ photos, height, onOpenPhoto }: PhotoPagerProps) {
  const { width } = useWindowDimensions();
  return (
    <ScrollView horizontal pagingEnabled showsHorizontalScrollIndicator={false}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.id}
          label={t('discover.photo', { number: index + 1, total: photos.length })}
          onPress={() => onOpenPhoto(index)}
          style={{ width, height }}
        >
          <MediaImage media={photo} size="display" />
          <StatusBarScrim />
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
