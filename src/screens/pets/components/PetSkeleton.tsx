import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function PetSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-32" />
      <SkeletonBlock className="h-7 w-1/2" />
      <SkeletonBlock className="h-4 w-1/3" />
      <View className="flex-row gap-2">
        {[0, 1, 2].map((index) => (
          <SkeletonBlock key={index} className="h-16 flex-1" />
        ))}
      </View>
      <SkeletonBlock className="mt-3 h-5 w-2/5" />
      <SkeletonBlock className="h-36" />
    </Skeleton>
  );
}
