import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { Point } from '@/format/geography';

import type { GetEarningQuoteData } from './generated';
import {
  createListingMutation,
  createResourceMutation,
  createServiceMutation,
  createTimeOffMutation,
  deleteServiceMutation,
  deleteTimeOffMutation,
  getBookingOptions,
  getBusinessOptions,
  getCalendarDayOptions,
  getEarningQuoteOptions,
  getNearestCityOptions,
  getTodayOptions,
  listOwnServicesOptions,
  listResourcesOptions,
  listTimeOffInfiniteOptions,
  removeResourceMutation,
  updateListingMutation,
  updateResourceMutation,
  updateServiceMutation,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS, SEARCH_GC_TIME_MS } from './queryClient';

// The date and a booking's allowed actions change with the time, which no socket event announces.
const AGENDA_REFETCH_INTERVAL_MS = 60_000;

const EDIT_META = { invalidates: ['business', 'providers'] };
const FORM_META = { ...EDIT_META, handlesError: true };

/** `data` is null until the provider creates a listing. */
export function useBusiness() {
  return useQuery({
    ...getBusinessOptions(),
    select: (response) => response.business,
    refetchInterval: AGENDA_REFETCH_INTERVAL_MS,
  });
}

export function useCreateListing() {
  return useMutation({ ...createListingMutation(), meta: FORM_META });
}

export function useUpdateListing() {
  return useMutation({ ...updateListingMutation(), meta: FORM_META });
}

export function useNearestCity(point: Point | null) {
  const { data: city } = useQuery({
    ...getNearestCityOptions({ query: point ?? { latitude: 0, longitude: 0 } }),
    enabled: point !== null,
    gcTime: SEARCH_GC_TIME_MS,
  });
  return city;
}

export function useOwnServices() {
  return useQuery(listOwnServicesOptions());
}

export function useCreateService() {
  return useMutation({ ...createServiceMutation(), meta: FORM_META });
}

export function useUpdateService() {
  return useMutation({ ...updateServiceMutation(), meta: FORM_META });
}

export function useDeleteService() {
  return useMutation({ ...deleteServiceMutation(), meta: EDIT_META });
}

export function useEarningQuote(query: GetEarningQuoteData['query']) {
  return useQuery({
    ...getEarningQuoteOptions({ query }),
    enabled: query.priceMinor > 0,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_GC_TIME_MS,
  });
}

export function useResources() {
  return useQuery(listResourcesOptions());
}

export function useCreateResource() {
  return useMutation({ ...createResourceMutation(), meta: FORM_META });
}

export function useUpdateResource() {
  return useMutation({ ...updateResourceMutation(), meta: FORM_META });
}

export function useRemoveResource() {
  return useMutation({ ...removeResourceMutation(), meta: EDIT_META });
}

export function useTimeOff() {
  return useInfiniteQuery({ ...listTimeOffInfiniteOptions(), ...PAGING_OPTIONS });
}

export function useCreateTimeOff() {
  return useMutation({ ...createTimeOffMutation(), meta: FORM_META });
}

export function useDeleteTimeOff() {
  return useMutation({ ...deleteTimeOffMutation(), meta: EDIT_META });
}

export function useToday(isFocused: boolean) {
  return useQuery({
    ...getTodayOptions(),
    refetchInterval: AGENDA_REFETCH_INTERVAL_MS,
    subscribed: isFocused,
  });
}

export function useCalendarDay(date: string, isFocused: boolean) {
  return useQuery({
    ...getCalendarDayOptions({ query: { date } }),
    placeholderData: keepPreviousData,
    refetchInterval: AGENDA_REFETCH_INTERVAL_MS,
    subscribed: isFocused,
  });
}

/** Returns the status that the booking's screen last loaded, without a request. */
export function useCachedBookingStatus(id: string) {
  return useQuery({ ...getBookingOptions({ path: { id } }), enabled: false }).data?.booking.status;
}
