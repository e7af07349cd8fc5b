import { View } from 'react-native';

import { PendingScreen } from '@/components/PendingScreen';
import type { QueryState } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { t } from '@/i18n';

import { FeedHeader } from './FeedHeader';
import { useFeedBottomInset } from './useFeedBottomInset';

/** A feed without data: a dark skeleton, or the reason and Retry. */
export function PendingFeed({ query }: { query: QueryState }) {
  const bottomInset = useFeedBottomInset();
  if (query.error || query.isPaused) {
    return <PendingScreen title={t('reels.title')} query={query} />;
  }
  return (
    <View className="flex-1 justify-end bg-black p-4" style={{ paddingBottom: bottomInset + 16 }}>
      <Skeleton>
        <View className="h-11 w-11 self-end rounded-full bg-header-control" />
        <View className="mb-4 h-11 w-11 self-end rounded-full bg-header-control" />
        <View className="flex-row items-center gap-3">
          <View className="h-11 w-11 rounded-full bg-header-control" />
          <View className="flex-1 gap-2">
            <View className="h-4 w-1/2 rounded-xl bg-header-control" />
            <View className="h-3 w-3/4 rounded-xl bg-header-control" />
          </View>
        </View>
      </Skeleton>
      <FeedHeader />
    </View>
  );
}
