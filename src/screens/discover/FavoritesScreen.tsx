import { useFavorites } from '@/api/providers';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { computeDistanceKm } from '@/format/geography';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useLocation } from '@/stores/location';

import { ProviderListCard, ProviderListSkeleton } from './components/ProviderListCard';
import { useOpenProvider } from './useOpenProvider';

export function FavoritesScreen({ navigation }: ScreenProps<'Favorites'>) {
  const favoritesQuery = useFavorites();
  const place = useLocation((state) => state.place);
  const openProvider = useOpenProvider();
  return (
    <Screen title={t('discover.favorites')}>
      <PagedList
        query={favoritesQuery}
        skeleton={<ProviderListSkeleton />}
        renderItem={(provider) => (
          <ProviderListCard
            provider={provider}
            distanceKm={place ? computeDistanceKm(place, provider) : undefined}
            onOpen={openProvider}
          />
        )}
        empty={
          <EmptyState
            illustration="catFace"
            accent="heart"
            title={t('discover.noFavoritesTitle')}
            message={t('discover.noFavoritesMessage')}
            action={{
              label: t('discover.findCare'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}
