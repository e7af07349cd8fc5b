import type { Category } from '@/theme/illustrations';

export interface Filters {
  category?: Category;
  radiusKm: number;
  openNow?: true;
  minRating?: number;
  maxPriceMinor?: number;
}

export const MAX_RADIUS_KM = 50;
export const RADIUS_OPTIONS_KM = [2, 5, 10, 25, MAX_RADIUS_KM];
export const DEFAULT_FILTERS: Filters = { radiusKm: 10 };

/** Counts the filters of the filter sheet that are set. */
export function countActiveFilters({ openNow, minRating, maxPriceMinor }: Filters): number {
  return [openNow, minRating, maxPriceMinor].filter((value) => value !== undefined).length;
}
