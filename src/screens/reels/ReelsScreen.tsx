import { useNavigation } from '@react-navigation/native';

import { useReels } from '@/api/reels';
import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { usePagedItems } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { PendingFeed } from './components/PendingFeed';
import { ReelFeed } from './components/ReelFeed';

export function ReelsScreen() {
  const navigation = useNavigation();
  return (
    <PagedFeed
      emptyProps={{
        message: t('reels.emptyMessage'),
        action: { label: t('reels.post'), onPress: () => navigation.navigate('PostReel') },
      }}
    />
  );
}

export function ProviderReelsScreen({ route, navigation }: ScreenProps<'ProviderReels'>) {
  return (
    <PagedFeed
      providerId={route.params.providerId}
      emptyProps={{
        message: t('reels.providerEmptyMessage'),
        action: {
          label: t('reels.watchAll'),
          variant: 'outline',
          onPress: () => navigation.popTo('Tabs', { screen: 'Reels' }),
        },
      }}
    />
  );
}

interface PagedFeedProps {
  providerId?: string;
  emptyProps: Pick<EmptyStateProps, 'message' | 'action'>;
}

function PagedFeed({ providerId, emptyProps }: PagedFeedProps) {
  const query = useReels(providerId);
  const reels = usePagedItems(query.data);
  if (!query.data) return <PendingFeed query={query} />;
  if (reels.length === 0) {
    return (
      <Screen title={t('reels.title')}>
        <ScreenScroll onRefresh={query.refetch}>
          <EmptyState
            illustration="clapper"
            accent="paws"
            title={t('reels.emptyTitle')}
            {...emptyProps}
          />
        </ScreenScroll>
      </Screen>
    );
  }
  return (
    <ReelFeed
      reels={reels}
      onRefresh={query.refetch}
      onEndApproached={() => query.hasNextPage && !query.isFetching && void query.fetchNextPage()}
    />
  );
}
