import { View } from 'react-native';

import { Card, Divider } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function BookingFormSkeleton() {
  return (
    <Skeleton>
      <Card className="gap-2 p-4">
        <SkeletonBlock className="h-4 w-1/2" />
        <SkeletonBlock className="h-3 w-3/4" />
      </Card>
      <BlockRow count={3} heightClass="h-9" />
      <SlotBlocks />
      <PriceBlocks />
    </Skeleton>
  );
}

export function BookingDetailSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock className="h-6 w-24" />
        <SkeletonBlock className="h-7 w-3/4" />
        <SkeletonBlock className="h-3 w-full" />
        <Divider />
        <PictureRow pictureClass="h-12 w-12" />
      </Card>
      <Card className="gap-5 p-4">
        {[0, 1, 2, 3].map((index) => (
          <PictureRow key={index} pictureClass="h-6 w-6" />
        ))}
      </Card>
      <PriceBlocks />
    </Skeleton>
  );
}

export function SlotSkeleton() {
  return (
    <Skeleton>
      <SlotBlocks />
    </Skeleton>
  );
}

export function PriceSkeleton() {
  return (
    <Skeleton>
      <PriceBlocks />
    </Skeleton>
  );
}

function SlotBlocks() {
  return (
    <>
      <SkeletonBlock className="my-1.5 h-5 w-24" />
      <BlockRow count={6} heightClass="h-16" />
      <BlockRow count={4} heightClass="h-11" />
      <BlockRow count={4} heightClass="h-11" />
    </>
  );
}

function PriceBlocks() {
  return (
    <Card>
      {['w-1/3', 'w-2/5', 'w-1/4'].map((widthClass) => (
        <View key={widthClass} className="flex-row justify-between">
          <SkeletonBlock className={`h-4 ${widthClass}`} />
          <SkeletonBlock className="h-4 w-20" />
        </View>
      ))}
    </Card>
  );
}

function BlockRow({ count, heightClass }: { count: number; heightClass: string }) {
  return (
    <View className="flex-row gap-2">
      {Array.from({ length: count }, (_, index) => (
        <SkeletonBlock key={index} className={`flex-1 ${heightClass}`} />
      ))}
    </View>
  );
}

function PictureRow({ pictureClass }: { pictureClass: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <SkeletonBlock className={pictureClass} />
      <View className="flex-1 gap-2">
        <SkeletonBlock className="h-3.5 w-1/2" />
        <SkeletonBlock className="h-3 w-1/3" />
      </View>
    </View>
  );
}
