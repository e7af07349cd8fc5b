import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Media } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

import { formatClockDuration } from './duration';

interface MediaTileProps extends PropsWithChildren {
  media: Media;
  /** The zero-based position in its gallery, for the accessible name. */
  index: number;
  onPress: () => void;
}

export function getMediaLabel(media: Media, index: number): string {
  return t(media.kind === 'video' ? 'media.videoNumber' : 'media.photoNumber', {
    number: index + 1,
  });
}

/** A square thumbnail as wide as its parent. A video shows its duration. */
export function MediaTile({ media, index, onPress, children }: MediaTileProps) {
  return (
    <Touchable
      label={getMediaLabel(media, index)}
      onPress={onPress}
      className="aspect-square overflow-hidden rounded-xl bg-track"
    >
      <MediaImage media={media} />
      {media.durationSeconds !== null && (
        <View className="absolute bottom-1 end-1 flex-row items-center gap-1 rounded-full bg-scrim px-1.5">
          <Icon name="play" size={10} color="white" />
          <Text variant="caption" color="white" maxFontSizeMultiplier={1}>
            {formatClockDuration(media.durationSeconds)}
          </Text>
        </View>
      )}
      {children}
    </Touchable>
  );
}

/** Three columns of `MediaGridCell`. */
export function MediaGrid({ children }: PropsWithChildren) {
  return <View className="-m-1 flex-row flex-wrap">{children}</View>;
}

export function MediaGridCell({ children }: PropsWithChildren) {
  return <View className="w-1/3 p-1">{children}</View>;
}
