import { Image, type ImageContentPosition } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Media, Thumbnail } from '@/api/generated';

interface MediaImageProps {
  /** A card's cover has only its thumbnail. */
  media: Media | Thumbnail;
  size?: 'thumbnail' | 'display';
  contentFit?: 'cover' | 'contain';
  contentPosition?: ImageContentPosition;
}

/** A photo, or a video's poster, that fills its parent. */
export function MediaImage({
  media,
  size = 'thumbnail',
  contentFit = 'cover',
  contentPosition,
}: MediaImageProps) {
  const isDisplaySize = size === 'display' && 'kind' in media && media.kind === 'photo';
  const uri = isDisplaySize ? media.url : media.thumbnailUrl;
  return (
    <Image
      // The query holds a signature that changes every hour, so the path alone keys the cache.
      source={uri ? { uri, cacheKey: uri.split('?')[0] } : null}
      placeholder={contentFit === 'cover' ? media.placeholder : null}
      placeholderContentFit="cover"
      contentFit={contentFit}
      contentPosition={contentPosition}
      cachePolicy="memory-disk"
      recyclingKey={media.id}
      transition={150}
      accessible={false}
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
    />
  );
}
