import { isPast } from 'date-fns/isPast';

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
  const pastSteps = detail.timeline.map((event) => buildPastStep(event, isOwner));
  return [request, ...pastSteps, ...buildFutureSteps(detail, isOwner)];
}

function buildPastStep(
  { action, reason, createdAt }: BookingEvent,
  isOwner: boolean,
): TimelineStep {
  // A failed payment's reason is a code, which the payment card explains.
  const typedReason = action === 'fail_payment' ? null : reason;
  return {
    title: getEventTitle(action, isOwner),
    detail: joinLines([formatRelativeDateTime(createdAt), typedReason]),
    state: SUCCESSFUL_ACTIONS.includes(action) ? 'done' : 'failed',
  };
}

function getEventTitle(action: BookingEvent['action'], isOwner: boolean): string {
  if (action === (isOwner ? 'cancel' : 'cancel_by_provider')) {
    return t('bookings.timeline.youCancelled');
  }
  if (action === 'decline' && !isOwner) return t('bookings.timeline.youDeclined');
  return t(`bookings.timeline.events.${action}`);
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
    state: booking.status === 'confirmed' && isPast(booking.startAt) ? 'current' : 'upcoming',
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
