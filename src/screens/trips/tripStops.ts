import type { AddressSnapshot, Trip, TripCard, TripContacts } from '@/api/generated';
import type { Point } from '@/format/geography';
import { joinLines } from '@/format/text';

export interface Stop {
  kind: 'pickup' | 'dropoff';
  title: string;
  detail: string | null;
  note: string | null;
  /** The point and the phone are null while the user may not see them. */
  point: Point | null;
  phone: string | null;
}

function describeOwnerStop(
  district: string,
  address?: AddressSnapshot | null,
  name?: string | null,
) {
  return {
    title: district,
    detail: address ? joinLines([address.building, name]) : null,
    note: address?.note ?? null,
    point: address ?? null,
    phone: address?.phone ?? null,
  };
}

function describeProviderStop({ provider }: Trip | TripCard) {
  const contact = 'phone' in provider ? provider : null;
  return {
    title: provider.name,
    detail: provider.address,
    note: null,
    point: contact,
    phone: contact?.phone ?? null,
  };
}

export function listStops(trip: Trip | TripCard, contacts: TripContacts | null): [Stop, Stop] {
  const pickup =
    trip.pickupDistrict === null
      ? describeProviderStop(trip)
      : describeOwnerStop(trip.pickupDistrict, contacts?.pickup, contacts?.ownerName);
  const dropoff = describeOwnerStop(trip.dropoffDistrict, contacts?.dropoff, contacts?.ownerName);
  return [
    { kind: 'pickup', ...pickup },
    { kind: 'dropoff', ...dropoff },
  ];
}
