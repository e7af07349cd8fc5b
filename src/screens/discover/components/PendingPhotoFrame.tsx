import { View } from 'react-native';

import { PendingScreen } from '@/components/PendingScreen';
import type { QueryState } from '@/components/QueryView';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

import { PhotoFrame } from './PhotoFrame';
import { GALLERY_HEIGHT } from './ProviderGallery';

/** The loading and error states of a screen that uses `PhotoFrame`. */
export function PendingPhotoFrame({ query }: { query: QueryState }) {
  if (query.error || query.isPaused) return <PendingScreen title="" query={query} />;
  return (
    <PhotoFrame
      title=""
      gallery={<View className="bg-header" style={{ height: GALLERY_HEIGHT }} />}
    >
      <Skeleton>
        <SkeletonBlock className="h-7 w-2/3" />
        <SkeletonBlock className="h-4 w-1/2" />
        <View className="flex-row gap-2">
          {[0, 1, 2].map((index) => (
            <SkeletonBlock key={index} className="h-16 flex-1" />
          ))}
        </View>
        <SkeletonBlock className="mt-3 h-5 w-2/5" />
        <SkeletonBlock className="h-36" />
      </Skeleton>
    </PhotoFrame>
  );
}
