import { useNavigation } from '@react-navigation/native';

import { useProviderSearch } from '@/api/providers';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';
import { type Place, useLocation } from '@/stores/location';

import { ProviderListCard, ProviderListSkeleton } from './components/ProviderListCard';
import { MAX_RADIUS_KM } from './filters';
import { LocationPrompt } from './LocationPrompt';
import { useOpenProvider } from './useOpenProvider';

/** Where a vaccination reminder leads. */
export function NearbyClinicsScreen() {
  const place = useLocation((state) => state.place);
  return place ? <ClinicList place={place} /> : <LocationPrompt />;
}

function ClinicList({ place: { latitude, longitude } }: { place: Place }) {
  const navigation = useNavigation();
  const openProvider = useOpenProvider();
  const clinicsQuery = useProviderSearch({
    latitude,
    longitude,
    category: 'clinic',
    radiusKm: MAX_RADIUS_KM,
  });
  return (
    <Screen title={t('discover.nearbyClinics')}>
      <PagedList
        query={clinicsQuery}
        skeleton={<ProviderListSkeleton />}
        renderItem={(provider) => (
          <ProviderListCard
            provider={provider}
            distanceKm={provider.distanceKm}
            onOpen={openProvider}
          />
        )}
        empty={
          <EmptyState
            illustration="stethoscope"
            title={t('discover.emptyTitle', { radiusKm: MAX_RADIUS_KM })}
            message={t('discover.noClinicsMessage')}
            action={{ label: t('location.title'), onPress: () => navigation.navigate('Location') }}
          />
        }
      />
    </Screen>
  );
}
