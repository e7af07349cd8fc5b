import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { NearbyProvider } from '@/api/generated';
import { type PagedQuery, usePagedItems } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { ListSkeleton } from '@/components/Skeleton';
import type { Point } from '@/format/geography';
import { useColors } from '@/theme/useColors';

import { ProviderListCard } from './ProviderListCard';

const MAX_PIN_COUNT = 100;

interface ProviderMapProps {
  query: PagedQuery<NearbyProvider>;
  center: Point;
  radiusKm: number;
  empty: ReactNode;
  onOpen: (id: string) => void;
}

/** The nearest providers as pins, with the card of the selected one. */
export function ProviderMap({ query, center, radiusKm, empty, onOpen }: ProviderMapProps) {
  const { map } = getAdapters();
  const colors = useColors();
  const providers = usePagedItems(query.data);
  const [selectedId, setSelectedId] = useState<string>();
  const selectedProvider = providers.find(({ id }) => id === selectedId) ?? providers[0];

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
    color: id === selectedProvider?.id ? colors.badge : colors[category],
  }));
  return (
    <View className="flex-1">
      <map.View center={center} radiusKm={radiusKm} pins={pins} onPinPress={setSelectedId} />
      <View className="absolute inset-x-4 bottom-4">
        {!query.data && <QueryFallback query={query} skeleton={<ListSkeleton count={1} />} />}
        {query.data &&
          (selectedProvider ? (
            <ProviderListCard provider={selectedProvider} onOpen={onOpen} />
          ) : (
            empty
          ))}
      </View>
    </View>
  );
}
