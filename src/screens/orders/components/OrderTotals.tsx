import type { Order } from '@/api/generated';
import { Divider } from '@/components/Card';
import { ValueRow } from '@/components/ValueRow';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

type Totals = Pick<Order, 'subtotalMinor' | 'deliveryFeeMinor' | 'totalMinor'>;

export function OrderTotals({ totals }: { totals: Totals }) {
  return (
    <>
      <ValueRow label={t('orders.subtotal')} value={formatMoney(totals.subtotalMinor)} />
      <ValueRow label={t('orders.deliveryFee')} value={formatMoney(totals.deliveryFeeMinor)} />
      <Divider />
      <ValueRow isTotal label={t('orders.total')} value={formatMoney(totals.totalMinor)} />
    </>
  );
}
