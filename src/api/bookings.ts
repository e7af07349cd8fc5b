import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { BookingDetail, GetAvailabilityData, GetQuoteData } from './generated';
import {
  createBookingMutation,
  getAvailabilityOptions,
  getBookingOptions,
  getBookingQueryKey,
  getQuoteOptions,
  getRescheduleAvailabilityOptions,
  getRescheduleQuoteOptions,
  listPetVisitsInfiniteOptions,
  performBookingActionMutation,
  rescheduleBookingMutation,
} from './generated/@tanstack/react-query.gen';
import { invalidateTags, PAGING_OPTIONS } from './queryClient';

/** Whose free times to load: a service's, or those to which a booking can move. */
export interface AvailabilitySource {
  type: 'service' | 'booking';
  id: string;
  resourceId: string | null;
  /** With an unpaid booking: the service of the checkout that will replace it. */
  serviceId?: string;
}

const SCHEDULE_TAGS = ['availability', 'bookings', 'providers'];
// Free times and prices go out of date quickly, so they leave the offline cache early.
const VOLATILE_OPTIONS = { staleTime: 0, gcTime: 60_000 };

export function useAvailability(
  { type, id, ...filter }: AvailabilitySource,
  range: Omit<NonNullable<GetAvailabilityData['query']>, 'resourceId'>,
) {
  const getOptions = type === 'service' ? getAvailabilityOptions : getRescheduleAvailabilityOptions;
  return useQuery({
    ...getOptions({ path: { id }, query: { ...range, ...filter } }),
    ...VOLATILE_OPTIONS,
  });
}

export function useQuote(serviceId: string, query: GetQuoteData['query']) {
  return useQuery({
    ...getQuoteOptions({ path: { id: serviceId }, query }),
    ...VOLATILE_OPTIONS,
    placeholderData: keepPreviousData,
  });
}

export function useRescheduleQuote(bookingId: string, startAt: string | null) {
  return useQuery({
    ...getRescheduleQuoteOptions({ path: { id: bookingId }, query: { startAt } }),
    ...VOLATILE_OPTIONS,
    enabled: startAt !== null,
  });
}

export function useBooking(id: string) {
  // Each fetch makes the server query an open payment and recompute the allowed actions.
  return useQuery({ ...getBookingOptions({ path: { id } }), staleTime: 0 });
}

/** Returns a function that refetches the booking together with its trip, ratings and dispute. */
export function useRefetchBooking() {
  const queryClient = useQueryClient();
  return () => invalidateTags(queryClient, ['bookings', 'ratings', 'trips']);
}

export function usePetVisits(petId: string) {
  return useInfiniteQuery({
    ...listPetVisitsInfiniteOptions({ path: { id: petId } }),
    ...PAGING_OPTIONS,
  });
}

function useStoreBooking() {
  const queryClient = useQueryClient();
  return (detail: BookingDetail) =>
    queryClient.setQueryData(getBookingQueryKey({ path: { id: detail.booking.id } }), detail);
}

export function useCreateBooking() {
  return useMutation({
    ...createBookingMutation(),
    meta: { invalidates: SCHEDULE_TAGS, handlesError: true },
  });
}

export function usePerformBookingAction() {
  return useMutation({
    ...performBookingActionMutation(),
    meta: { invalidates: [...SCHEDULE_TAGS, 'ratings', 'trips', 'wallet'], handlesError: true },
    onSuccess: useStoreBooking(),
  });
}

export function useRescheduleBooking() {
  return useMutation({
    ...rescheduleBookingMutation(),
    meta: { invalidates: [...SCHEDULE_TAGS, 'trips'] },
    onSuccess: useStoreBooking(),
  });
}
