import type { Booking } from '@/api/generated';
import { Card, Divider } from '@/components/Card';
import { ValueRow } from '@/components/ValueRow';
import { formatMoney, formatSignedMoney } from '@/format/money';
import { t } from '@/i18n';

import { PaymentStatusCard } from '../../payments/PaymentStatusCard';
import { isActive } from '../bookingStatus';
import { CancellationTerms } from './CancellationTerms';
import { BasePriceRows, PriceRows } from './PriceRows';

/** The owner's price, with the cancellation deadline, or with the refund or failure. */
export function PaidPriceCard({ booking }: { booking: Booking }) {
  const { payment } = booking;
  if (payment.failureReason || payment.refundStatus !== 'none') {
    return (
      <PaymentStatusCard payment={payment}>
        <PriceRows price={booking} />
      </PaymentStatusCard>
    );
  }
  return (
    <Card className="gap-2 p-4">
      <PriceRows price={booking} totalLabel={t(`bookings.price.totals.${payment.method}`)} />
      {isActive(booking) && (
        <CancellationTerms terms={booking} isAccepted={booking.status === 'confirmed'} />
      )}
    </Card>
  );
}

/** What the provider earns from the booking. */
export function EarningCard({ booking }: { booking: Booking }) {
  return (
    <Card className="gap-2 p-4">
      <BasePriceRows price={booking} />
      {booking.courierFeeMinor > 0 && (
        <ValueRow
          label={t('bookings.price.courierFee')}
          value={formatSignedMoney(-booking.courierFeeMinor)}
        />
      )}
      <Divider />
      <ValueRow
        isTotal
        label={t('bookings.price.earning')}
        value={formatMoney(booking.earningMinor)}
        valueColor="link"
      />
    </Card>
  );
}
