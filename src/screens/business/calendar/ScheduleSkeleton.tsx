import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

const BLOCK_CLASSES_BY_COLUMN = [
  ['h-12', 'h-24', 'h-12'],
  ['mt-14 h-24', 'h-12', 'h-24'],
  ['h-24', 'mt-14 h-12', 'h-12'],
];

export function ScheduleSkeleton() {
  return (
    <Skeleton>
      <View className="flex-row gap-2">
        <View className="mt-10 w-10 gap-9">
          {Array.from({ length: 6 }, (_, index) => (
            <SkeletonBlock key={index} className="h-3" />
          ))}
        </View>
        {BLOCK_CLASSES_BY_COLUMN.map((blockClasses, columnIndex) => (
          <View key={columnIndex} className="flex-1 gap-2">
            <SkeletonBlock className="mb-4 h-4 w-2/3 self-center" />
            {blockClasses.map((className, index) => (
              <SkeletonBlock key={index} className={className} />
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
