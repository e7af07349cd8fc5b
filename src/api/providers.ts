import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { addFavorite, removeFavorite, type SearchProvidersData } from './generated';
import {
  getProviderOptions,
  listFavoritesInfiniteOptions,
  searchProvidersInfiniteOptions,
} from './generated/@tanstack/react-query.gen';
import { invalidateTags, PAGING_OPTIONS, SEARCH_GC_TIME_MS } from './queryClient';
import { useIsOnline } from './useIsOnline';

export function useProviderSearch(query: SearchProvidersData['query']) {
  return useInfiniteQuery({
    ...searchProvidersInfiniteOptions({ query }),
    ...PAGING_OPTIONS,
    // Offline, the previous results would stay on screen under the new filters.
    placeholderData: useIsOnline() ? keepPreviousData : undefined,
    ...(query.query && { gcTime: SEARCH_GC_TIME_MS }),
  });
}

export function useProvider(id: string) {
  return useQuery(getProviderOptions({ path: { id } }));
}

export function useFavorites() {
  return useInfiniteQuery({ ...listFavoritesInfiniteOptions(), ...PAGING_OPTIONS });
}

/** Shows the last tap at once, until the refetched lists agree or the request fails. */
export function useFavorite(id: string, isStoredFavorite: boolean) {
  const queryClient = useQueryClient();
  const mutationKey = ['favorite', id];
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: `favorite:${id}` },
    mutationFn: (isFavorite: boolean) =>
      (isFavorite ? addFavorite : removeFavorite)({ path: { id } }),
    onSuccess: () => invalidateTags(queryClient, ['providers']),
  });
  const pendingValues = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as boolean,
  });
  const isFavorite = pendingValues.at(-1) ?? isStoredFavorite;
  return { isFavorite, toggleFavorite: () => mutate(!isFavorite) };
}
