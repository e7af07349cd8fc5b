import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

export function ThreadSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-14 w-3/5 self-end" />
      <SkeletonBlock className="h-20 w-2/3" />
      <SkeletonBlock className="h-14 w-2/5 self-end" />
      <SkeletonBlock className="h-44 w-3/5" />
      <SkeletonBlock className="h-14 w-1/2 self-end" />
    </Skeleton>
  );
}
