import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { Point } from '@/format/geography';
import type { Place } from '@/stores/location';

import { getNearestCity } from './generated';
import { searchCitiesOptions } from './generated/@tanstack/react-query.gen';
import { SEARCH_GC_TIME_MS } from './queryClient';

export function useCitySearch(query: string) {
  return useQuery({
    ...searchCitiesOptions({ query: { query } }),
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
}

/** Returns the point with the name of its nearest city. */
export async function fetchPlace({ latitude, longitude }: Point): Promise<Place> {
  const { data: city } = await getNearestCity({ query: { latitude, longitude } });
  return { latitude, longitude, nameEn: city.nameEn, nameAr: city.nameAr };
}
