import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getCourierRatingOptions,
  getProviderRatingOptions,
  getTripRatingOptions,
  getTripRatingQueryKey,
  getVisitRatingOptions,
  getVisitRatingQueryKey,
  listReviewsInfiniteOptions,
  rateTripMutation,
  rateVisitMutation,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

const RATING_MUTATION_META = { invalidates: ['providers', 'ratings'], handlesError: true };

export function useReviews(providerId: string, stars?: number) {
  return useInfiniteQuery({
    ...listReviewsInfiniteOptions({ path: { id: providerId }, query: { stars } }),
    ...PAGING_OPTIONS,
  });
}

export function useProviderRating(providerId: string) {
  return useQuery(getProviderRatingOptions({ path: { id: providerId } }));
}

export function useCourierRating() {
  return useQuery(getCourierRatingOptions());
}

export function useVisitRating(bookingId: string) {
  return useQuery(getVisitRatingOptions({ path: { id: bookingId } }));
}

export function useRateVisit() {
  const queryClient = useQueryClient();
  return useMutation({
    ...rateVisitMutation(),
    meta: RATING_MUTATION_META,
    onSuccess: (data, { path }) => queryClient.setQueryData(getVisitRatingQueryKey({ path }), data),
  });
}

export function useTripRating(tripId: string) {
  return useQuery(getTripRatingOptions({ path: { id: tripId } }));
}

export function useRateTrip() {
  const queryClient = useQueryClient();
  return useMutation({
    ...rateTripMutation(),
    meta: RATING_MUTATION_META,
    onSuccess: (data, { path }) => queryClient.setQueryData(getTripRatingQueryKey({ path }), data),
  });
}
