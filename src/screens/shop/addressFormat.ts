import type { Address, AddressSnapshot } from '@/api/generated';
import type { IconName } from '@/components/Icon';
import { joinLines } from '@/format/text';

export const ADDRESS_ICONS: Record<Address['label'], IconName> = {
  home: 'home-outline',
  work: 'briefcase-outline',
  other: 'location-outline',
};

export function formatAddress({ building, district }: AddressSnapshot): string {
  return joinLines([building, district]);
}
