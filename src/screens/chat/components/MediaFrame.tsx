import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

export const MEDIA_WIDTH = 232;
const MIN_ASPECT_RATIO = 7 / 8;
const MAX_ASPECT_RATIO = 16 / 9;

interface MediaFrameProps extends PropsWithChildren {
  size: { width?: number | null; height?: number | null };
}

/** Reserves a picture's height before it loads, so that the thread does not jump. */
export function MediaFrame({ size: { width, height }, children }: MediaFrameProps) {
  const aspectRatio = width && height ? width / height : 4 / 3;
  return (
    <View
      className="items-center justify-center overflow-hidden rounded-xl bg-track"
      style={{
        width: MEDIA_WIDTH,
        height: Math.round(
          MEDIA_WIDTH / Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO),
        ),
      }}
    >
      {children}
    </View>
  );
}
