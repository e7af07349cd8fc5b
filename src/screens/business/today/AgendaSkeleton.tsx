import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

/** A section's title, and two cards in the shape of an `ActionCard`. */
export function AgendaSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="my-1.5 h-5 w-2/5" />
      {[0, 1].map((index) => (
        <Card key={index} className="gap-4 p-3">
          <View className="flex-row gap-3">
            <SkeletonBlock className="h-14 w-14" />
            <View className="flex-1 gap-2.5">
              <SkeletonBlock className="h-4 w-2/3" />
              <SkeletonBlock className="h-3 w-5/6" />
              <SkeletonBlock className="h-3 w-1/2" />
            </View>
          </View>
          <SkeletonBlock className="h-3 w-3/5" />
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-11 flex-1" />
            <SkeletonBlock className="h-11 flex-1" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
