import type { Trip, TripView } from '@/api/generated';

/** Returns when the trip needs the courier. A picked-up trip precedes every other. */
function getDueTime({ status, scheduledAt, createdAt }: Trip): number {
  return status === 'picked_up' ? 0 : Date.parse(scheduledAt ?? createdAt);
}

export function sortByDueTime(views: TripView[]): TripView[] {
  return [...views].sort((first, second) => getDueTime(first.trip) - getDueTime(second.trip));
}
