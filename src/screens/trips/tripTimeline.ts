import type { Trip, TripDetail } from '@/api/generated';
import type { TimelineStep } from '@/components/Timeline';
import { formatRelativeDateTime } from '@/format/dates';
import { joinLines } from '@/format/text';
import { t } from '@/i18n';

const REMAINING_STEPS = {
  unassigned: ['take', 'pick_up', 'deliver'],
  assigned: ['pick_up', 'deliver'],
  picked_up: ['deliver'],
  failed: ['review'],
  delivered: [],
  cancelled: [],
} as const satisfies Record<Trip['status'], readonly string[]>;

/** Returns what has happened, followed by the steps that remain. */
export function buildTripTimeline({ trip, timeline }: TripDetail): TimelineStep[] {
  const events = [
    { action: 'create', reason: null, createdAt: trip.createdAt } as const,
    ...timeline,
  ];
  return [
    ...events.map<TimelineStep>(({ action, reason, createdAt }) => ({
      title: t(`trips.events.${action}`),
      detail: joinLines([formatRelativeDateTime(createdAt), reason]),
      state: action === 'fail' || action === 'cancel' ? 'failed' : 'done',
    })),
    ...REMAINING_STEPS[trip.status].map<TimelineStep>((step, index) => ({
      title: t(`trips.nextSteps.${step}`),
      state: index === 0 ? 'current' : 'upcoming',
    })),
  ];
}
