import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function TripListSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((index) => (
        <Card key={index}>
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-12 w-12" />
            <SkeletonBlock className="h-4 w-1/2" />
          </View>
          <SkeletonBlock className="h-3 w-4/5" />
          <SkeletonBlock className="h-3 w-3/5" />
          <SkeletonBlock className="h-11" />
        </Card>
      ))}
    </Skeleton>
  );
}
