import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { Point } from '@/format/geography';

import {
  getCourierSummaryOptions,
  getTripOptions,
  getTripQueryKey,
  listAssignedTripsOptions,
  listAvailableTripsOptions,
  listPastTripsInfiniteOptions,
  performTripActionMutation,
} from './generated/@tanstack/react-query.gen';
import { invalidateTags, PAGING_OPTIONS, SEARCH_GC_TIME_MS } from './queryClient';

const ASSIGNED_LIMIT = 50;
// No socket event announces a new unassigned trip, or the time at which a pickup becomes due.
const POLL_INTERVAL_MS = 15_000;

export function useTrip(id: string, { isPolling = false } = {}) {
  return useQuery({
    ...getTripOptions({ path: { id } }),
    refetchOnMount: 'always',
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

export function useAvailableTrips({ latitude, longitude }: Point, isPolling: boolean) {
  return useQuery({
    ...listAvailableTripsOptions({ query: { latitude, longitude } }),
    gcTime: SEARCH_GC_TIME_MS,
    placeholderData: keepPreviousData,
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

/** The courier's oldest active trips, at most `ASSIGNED_LIMIT`. */
export function useAssignedTrips(isPolling: boolean) {
  return useQuery({
    ...listAssignedTripsOptions({ query: { limit: ASSIGNED_LIMIT } }),
    refetchInterval: isPolling && POLL_INTERVAL_MS,
  });
}

export function usePastTrips() {
  return useInfiniteQuery({ ...listPastTripsInfiniteOptions(), ...PAGING_OPTIONS });
}

export function useCourierSummary() {
  return useQuery(getCourierSummaryOptions());
}

export function useRefreshTrips(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, ['trips', 'ratings']);
}

/** Stays pending until the trips are refetched, so that a button never offers a stale action. */
export function useTripAction() {
  const queryClient = useQueryClient();
  const refreshTrips = useRefreshTrips();
  return useMutation({
    ...performTripActionMutation(),
    meta: { invalidates: ['wallet'], handlesError: true },
    onSuccess: (detail, { path }) => {
      // An unmounted query is not refetched, and would keep the addresses of an ended trip.
      queryClient.setQueryData(getTripQueryKey({ path }), detail);
      return refreshTrips();
    },
    onError: () => void refreshTrips(),
  });
}
