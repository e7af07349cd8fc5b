import type { AddressSnapshot, Trip, TripCard, TripContacts, TripView } from '@/api/generated';
import type { Point } from '@/format/geography';
import { joinLines } from '@/format/text';

export interface Stop {
  kind: 'pickup' | 'dropoff';
  isDone: boolean;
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
  const isDelivered = trip.status === 'delivered';
  return [
    { kind: 'pickup', isDone: isDelivered || trip.status === 'picked_up', ...pickup },
    { kind: 'dropoff', isDone: isDelivered, ...dropoff },
  ];
}

/** Returns the stop that the courier of an active trip is heading to. */
export function getNextStop({ trip, contacts }: TripView): Stop {
  const [pickup, dropoff] = listStops(trip, contacts);
  return pickup.isDone ? dropoff : pickup;
}
