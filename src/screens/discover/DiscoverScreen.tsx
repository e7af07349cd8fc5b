import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { useProviderSearch } from '@/api/providers';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { useDebouncedValue } from '@/forms/useDebouncedValue';
import { t } from '@/i18n';
import { NotificationBell } from '@/screens/notifications/components/NotificationBell';
import { CartButton } from '@/screens/shop/CartButton';
import { getPlaceName, type Place, useLocation } from '@/stores/location';

import { CategoryRow } from './components/CategoryRow';
import { DiscoverHeader } from './components/DiscoverHeader';
import { FilterSheet } from './components/FilterSheet';
import { NoResults } from './components/NoResults';
import { ProviderListCard, ProviderListSkeleton } from './components/ProviderListCard';
import { ProviderMap } from './components/ProviderMap';
import { QuickFilters } from './components/QuickFilters';
import { countActiveFilters, DEFAULT_FILTERS, type Filters } from './filters';
import { LocationPrompt } from './LocationPrompt';
import { useCurrentPlaceRefresh } from './useCurrentPosition';
import { useOpenProvider } from './useOpenProvider';

export function DiscoverScreen() {
  const place = useLocation((state) => state.place);
  useCurrentPlaceRefresh();
  return place ? <NearbyProviders place={place} /> : <LocationPrompt />;
}

function NearbyProviders({ place }: { place: Place }) {
  const navigation = useNavigation();
  const openProvider = useOpenProvider();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isMapShown, setIsMapShown] = useState(false);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const providersQuery = useProviderSearch({
    latitude: place.latitude,
    longitude: place.longitude,
    query,
    ...filters,
  });
  // Without results the list replaces the map, because it has the loading, error and empty states.
  const hasResults = Boolean(providersQuery.data?.pages[0]?.items.length);
  const activeFilterCount = countActiveFilters(filters);

  const changeFilters = (change: Partial<Filters>) =>
    setFilters((current) => ({ ...current, ...change }));
  const changePlace = () => navigation.navigate('Location');
  const openFilters = () => setIsFilterSheetOpen(true);
  const clearFilters = () => {
    setSearchText('');
    setFilters({ radiusKm: filters.radiusKm });
  };

  const controls = (
    <View className="-mb-1 gap-2">
      <CategoryRow value={filters.category} onChange={(category) => changeFilters({ category })} />
      <QuickFilters
        filters={filters}
        isMapShown={isMapShown}
        onChange={changeFilters}
        onOpenFilters={openFilters}
        onToggleMap={getAdapters().map.isAvailable ? () => setIsMapShown(!isMapShown) : undefined}
      />
    </View>
  );

  return (
    <Screen
      offlineMessage={t('discover.offline')}
      header={
        <DiscoverHeader
          placeName={getPlaceName(place)}
          searchText={searchText}
          activeFilterCount={activeFilterCount}
          actions={
            <>
              <CartButton />
              <NotificationBell />
            </>
          }
          onChangePlace={changePlace}
          onSearchTextChange={setSearchText}
          onOpenFilters={openFilters}
        />
      }
    >
      {isMapShown && hasResults ? (
        <>
          <View className="px-4 pb-3 pt-4">{controls}</View>
          <ProviderMap
            query={providersQuery}
            center={place}
            radiusKm={filters.radiusKm}
            onOpen={openProvider}
          />
        </>
      ) : (
        <PagedList
          // A new search starts at the top.
          key={`${query},${place.latitude},${place.longitude}`}
          query={providersQuery}
          header={controls}
          skeleton={<ProviderListSkeleton />}
          empty={
            <NoResults
              radiusKm={filters.radiusKm}
              isFiltered={Boolean(query) || Boolean(filters.category) || activeFilterCount > 0}
              onRadiusChange={(radiusKm) => changeFilters({ radiusKm })}
              onClearFilters={clearFilters}
              onChangePlace={changePlace}
            />
          }
          renderItem={(provider) => (
            <ProviderListCard
              provider={provider}
              distanceKm={provider.distanceKm}
              onOpen={openProvider}
            />
          )}
        />
      )}
      {isFilterSheetOpen && (
        <FilterSheet
          filters={filters}
          onChange={changeFilters}
          onReset={() => setFilters(DEFAULT_FILTERS)}
          onClose={() => setIsFilterSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
