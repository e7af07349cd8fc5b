import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { QueueCounts } from '@/api/generated';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList, type PagedQuery } from '@/components/PagedList';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { t } from '@/i18n';
import type { IllustrationName } from '@/theme/illustrations';

const ILLUSTRATIONS: Record<keyof QueueCounts, IllustrationName> = {
  payments: 'card',
  withdrawals: 'purse',
  refunds: 'coin',
  disputes: 'speech',
  failedTrips: 'package',
  unassignedTrips: 'scooter',
  listings: 'store',
};

interface QueueListProps<Item> {
  queue: keyof QueueCounts;
  query: PagedQuery<Item>;
  header?: ReactNode;
  renderItem: (item: Item) => ReactElement;
}

/** A list of case cards, with the skeleton and the empty state of `queue`. */
export function QueueList<Item extends { id: string }>({ queue, ...props }: QueueListProps<Item>) {
  return (
    <PagedList
      {...props}
      skeleton={<CaseSkeleton />}
      empty={
        <EmptyState
          illustration={ILLUSTRATIONS[queue]}
          accent="sparkles"
          title={t(`moderation.queues.${queue}.emptyTitle`)}
          message={t(`moderation.queues.${queue}.emptyMessage`)}
        />
      }
    />
  );
}

function CaseSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <Card key={index} className="gap-3 p-3">
          <View className="flex-row items-center gap-3">
            <SkeletonBlock className="h-[52px] w-[52px]" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-2/3" />
              <SkeletonBlock className="h-3 w-1/2" />
            </View>
          </View>
          <View className="flex-row gap-2">
            <SkeletonBlock className="h-11 flex-1" />
            <SkeletonBlock className="h-11 flex-1" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
