import type { BookingDetail, BookingEvent } from '@/api/generated';
import type { TimelineStep } from '@/components/Timeline';
import { formatDateTime, formatRelativeDateTime } from '@/format/dates';
import { joinLines } from '@/format/text';
import { t } from '@/i18n';

import { isActive } from './bookingStatus';

const SUCCESSFUL_ACTIONS: BookingEvent['action'][] = [
  'pay',
  'accept',
  'reschedule',
  'complete',
  'auto_complete',
  'deliver',
];

/** Returns what has happened to the booking, followed by what is still to come. */
export function buildTimelineSteps(detail: BookingDetail, isOwner: boolean): TimelineStep[] {
  const request: TimelineStep = {
    title: t('bookings.timeline.requested'),
    detail: formatRelativeDateTime(detail.booking.createdAt),
    state: 'done',
  };
  return [request, ...detail.timeline.map(buildPastStep), ...buildFutureSteps(detail, isOwner)];
}

function buildPastStep({ action, reason, createdAt }: BookingEvent): TimelineStep {
  // A failed payment's reason is a code, which the payment card explains.
  const typedReason = action === 'fail_payment' ? null : reason;
  return {
    title: t(`bookings.timeline.events.${action}`),
    detail: joinLines([formatRelativeDateTime(createdAt), typedReason]),
    state: SUCCESSFUL_ACTIONS.includes(action) ? 'done' : 'failed',
  };
}

function buildFutureSteps(detail: BookingDetail, isOwner: boolean): TimelineStep[] {
  const { booking, expectedResponseDeadline } = detail;
  if (!isActive(booking)) return [];
  const steps: TimelineStep[] = [];
  if (booking.payment.status === 'under_review') {
    steps.push({
      title: t('bookings.timeline.underReview'),
      detail: t('bookings.timeline.underReviewDetail'),
      state: 'current',
    });
  } else if (booking.status === 'awaiting_payment') {
    steps.push({ title: t('bookings.timeline.awaitingPayment'), state: 'current' });
  }
  if (booking.status !== 'confirmed') {
    steps.push({
      title: t(isOwner ? 'bookings.timeline.providerConfirms' : 'bookings.timeline.youConfirm'),
      detail: t('bookings.timeline.by', { time: formatDateTime(expectedResponseDeadline) }),
      state: booking.status === 'pending' ? 'current' : 'upcoming',
    });
  }
  steps.push({
    title: t(`bookings.timeline.kinds.${booking.kind}`),
    detail: formatRelativeDateTime(booking.startAt),
    state: 'upcoming',
  });
  if (booking.kind === 'stay') {
    steps.push({
      title: t('bookings.stay.checkOut'),
      detail: formatRelativeDateTime(booking.endAt),
      state: 'upcoming',
    });
  }
  return steps;
}
