import type { Point } from '@/format/geography';
import { getLanguage } from '@/i18n';

import { createUserStore } from './userStorage';

export interface Place extends Point {
  nameEn: string;
  nameAr: string;
  /** True when the place follows the phone's position instead of a chosen city or pin. */
  isCurrentPosition?: boolean;
}

export const useLocation = createUserStore<{ place: Place | null }>('location', { place: null });

export function setPlace({ latitude, longitude, nameEn, nameAr, isCurrentPosition }: Place): void {
  void useLocation.setState({ place: { latitude, longitude, nameEn, nameAr, isCurrentPosition } });
}

export function getPlaceName(place: Pick<Place, 'nameEn' | 'nameAr'>): string {
  return getLanguage() === 'ar' ? place.nameAr : place.nameEn;
}
