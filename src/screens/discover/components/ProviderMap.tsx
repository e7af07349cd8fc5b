import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { NearbyProvider } from '@/api/generated';
import { type PagedQuery, usePagedItems } from '@/components/PagedList';
import type { Point } from '@/format/geography';
import { useColors } from '@/theme/useColors';

import { ProviderListCard } from './ProviderListCard';

const MAX_PIN_COUNT = 100;

interface ProviderMapProps {
  query: PagedQuery<NearbyProvider>;
  center: Point;
  radiusKm: number;
  onOpen: (id: string) => void;
}

/** The nearest providers as pins, with the card of the tapped one. A tap on the map closes it. */
export function ProviderMap({ query, center, radiusKm, onOpen }: ProviderMapProps) {
  const { map } = getAdapters();
  const colors = useColors();
  const providers = usePagedItems(query.data);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedProvider = providers.find(({ id }) => id === selectedId);

  const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const needsNextPage =
    hasNextPage && !isFetching && !isFetchNextPageError && providers.length < MAX_PIN_COUNT;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [needsNextPage, fetchNextPage]);

  const pins = providers.map(({ id, name, category, latitude, longitude }) => ({
    id,
    label: name,
    latitude,
    longitude,
    color: id === selectedId ? colors.badge : colors[category],
  }));
  return (
    <View className="flex-1">
      <map.View
        center={center}
        radiusKm={radiusKm}
        pins={pins}
        onPinPress={setSelectedId}
        onPress={() => setSelectedId(undefined)}
      />
      {selectedProvider && (
        <View className="absolute inset-x-4 bottom-3">
          <ProviderListCard
            provider={selectedProvider}
            distanceKm={selectedProvider.distanceKm}
            nameLineCount={1}
            onOpen={onOpen}
          />
        </View>
      )}
    </View>
  );
}
