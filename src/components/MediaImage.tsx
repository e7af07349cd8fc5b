import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import type { Media } from '@/api/generated';

interface MediaImageProps {
  media: Media;
  size?: 'thumbnail' | 'display';
}

/** A photo, or a video's poster, that fills its parent. */
export function MediaImage({ media }: MediaImageProps) {
  return <Image recyclingKey={media.id} accessibilityLabel="" style={StyleSheet.absoluteFill} />;
}
