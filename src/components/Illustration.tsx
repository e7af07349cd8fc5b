import { Image } from 'expo-image';

import { ILLUSTRATIONS, type IllustrationName } from '@/theme/illustrations';

export function Illustration({ name, size }: { name: IllustrationName; size: number }) {
  return (
    <Image
      source={ILLUSTRATIONS[name]}
      accessibilityLabel=""
      accessible={false}
      style={{ width: size, height: size }}
    />
  );
}
