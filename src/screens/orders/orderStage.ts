import type { OrderCard, OrderDetail, OrderEvent } from '@/api/generated';
import type { TimelineStep } from '@/components/Timeline';
import { formatRelativeDateTime } from '@/format/dates';
import { joinLines } from '@/format/text';
import { t } from '@/i18n';

/** An order's status, refined by those of its payment and trip. */
export type OrderStage = OrderCard['status'] | 'under_review' | 'delivery_failed';

const SUCCESSFUL_ACTIONS = ['pay', 'accept', 'pick_up', 'deliver'] as const;

export function getOrderStage({ status, payment, trip }: OrderCard): OrderStage {
  if (status === 'awaiting_payment' && payment.status === 'under_review') return 'under_review';
  // A failed trip that is reassigned starts at the shop again, while the order keeps its status.
  const isAwaitingSecondPickup = status === 'out_for_delivery' && trip?.status !== 'picked_up';
  return trip?.status === 'failed' || isAwaitingSecondPickup ? 'delivery_failed' : status;
}

function describeEvent({ action, reason, createdAt }: OrderEvent): TimelineStep {
  // The reason of a failed payment is a code, which the payment card explains.
  const typedReason = action !== 'fail_payment' && reason;
  return {
    title: t(`orders.events.${action}`),
    detail: joinLines([formatRelativeDateTime(createdAt), typedReason]),
    state: SUCCESSFUL_ACTIONS.some((successful) => successful === action) ? 'done' : 'failed',
  };
}

/** Returns what has happened, followed by the steps that remain. */
export function buildOrderTimeline({ order, timeline }: OrderDetail): TimelineStep[] {
  const remainingActions =
    order.status === 'cancelled' ? [] : SUCCESSFUL_ACTIONS.slice(timeline.length);
  return [
    {
      title: t('orders.events.create'),
      detail: formatRelativeDateTime(order.createdAt),
      state: 'done',
    },
    ...timeline.map(describeEvent),
    ...remainingActions.map((action, index): TimelineStep => ({
      title: t(`orders.nextSteps.${action}`),
      state: index === 0 ? 'current' : 'upcoming',
    })),
  ];
}
