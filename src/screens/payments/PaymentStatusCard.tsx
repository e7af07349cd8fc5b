import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Payment } from '@/api/generated';
import { Card, Divider } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Pill } from '@/components/Pill';
import { IconTile } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { formatTime } from '@/format/dates';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

const PAYMENT_TONES: Record<Payment['status'], Tone> = {
  initiated: 'warning',
  under_review: 'warning',
  succeeded: 'success',
  failed: 'danger',
  refunded: 'neutral',
};
const REFUND_TONES = {
  requested: 'info',
  processing: 'info',
  refunded: 'success',
  rejected: 'danger',
} as const satisfies Record<string, Tone>;

/** A payment's status and its refund. `children`, such as price rows, come first in the card. */
export function PaymentStatusCard({ payment, children }: PropsWithChildren<{ payment: Payment }>) {
  // The refund has its own line, so this one keeps showing that the charge was made.
  const status = payment.refundDestination ? 'succeeded' : payment.status;
  return (
    <Card>
      {children ? (
        <>
          {children}
          <Divider />
        </>
      ) : null}
      <StatusLine
        icon={`${payment.method}-outline`}
        amountMinor={payment.amountMinor}
        caption={t(`payments.sources.${payment.method}`)}
        status={t(`payments.statuses.${status}`)}
        tone={PAYMENT_TONES[status]}
        note={describePayment(payment)}
      />
      <RefundLine payment={payment} />
    </Card>
  );
}

function describePayment({ status, expiresAt, failureReason, refundDestination }: Payment) {
  if (failureReason) {
    return refundDestination ? t('payments.lateCapture') : t(`payments.failures.${failureReason}`);
  }
  if (!expiresAt) return null;
  const key = status === 'under_review' ? 'payments.reviewNote' : 'payments.initiatedNote';
  return t(key, { time: formatTime(expiresAt) });
}

function RefundLine({ payment }: { payment: Payment }) {
  const { refundStatus, refundDestination } = payment;
  if (refundStatus === 'none') return null;
  const cardNote = refundStatus === 'refunded' ? 'payments.refundSent' : 'payments.refundUnderWay';
  return (
    <>
      <Divider />
      <StatusLine
        icon="arrow-undo-outline"
        amountMinor={payment.amountMinor}
        caption={t(
          refundDestination ? `payments.destinations.${refundDestination}` : 'payments.afterReport',
        )}
        status={t(`payments.refundStatuses.${refundStatus}`)}
        tone={REFUND_TONES[refundStatus]}
        note={refundDestination === 'card' ? t(cardNote) : null}
      />
    </>
  );
}

interface StatusLineProps {
  icon: IconName;
  amountMinor: number;
  caption: string;
  status: string;
  tone: Tone;
  note: string | null;
}

function StatusLine({ icon, amountMinor, caption, status, tone, note }: StatusLineProps) {
  return (
    <View accessible className="gap-2">
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <View className="shrink">
            <Text isStrong>{formatMoney(amountMinor)}</Text>
            <Text variant="caption" color="secondaryText">
              {caption}
            </Text>
          </View>
          <Pill label={status} tone={tone} />
        </View>
      </View>
      {note ? (
        <Text variant="caption" color="secondaryText">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
