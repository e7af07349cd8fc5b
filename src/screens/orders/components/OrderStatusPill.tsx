import type { OrderCard } from '@/api/generated';
import { Pill } from '@/components/Pill';
import type { Tone } from '@/components/tones';
import { t } from '@/i18n';

import { getOrderStage, type OrderStage } from '../orderStage';

const STAGE_TONES: Record<OrderStage, Tone> = {
  awaiting_payment: 'warning',
  under_review: 'warning',
  placed: 'info',
  preparing: 'success',
  out_for_delivery: 'success',
  delivery_failed: 'warning',
  delivered: 'neutral',
  cancelled: 'danger',
};

export function OrderStatusPill({ order }: { order: OrderCard }) {
  const stage = getOrderStage(order);
  return <Pill tone={STAGE_TONES[stage]} label={t(`orders.stages.${stage}`)} />;
}
