import type { Payment } from '@/api/generated';
import { useContinuePayment } from '@/api/payments';
import { useIsOnline } from '@/api/useIsOnline';
import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';

/** Reopens the processor's page. Renders nothing unless `payment` awaits a card. */
export function ContinuePaymentButton({ payment }: { payment: Payment }) {
  const isOnline = useIsOnline();
  const { mutate, isPending } = useContinuePayment();
  if (payment.status !== 'initiated') return null;

  const reportMissingPage = ({ checkoutUrl }: Payment) => {
    if (!checkoutUrl) showToast(t('payments.errors.processor_unavailable'), 'error');
  };
  return (
    <Button
      label={t('payments.continuePayment')}
      icon="card-outline"
      isLoading={isPending}
      disabledReason={!isOnline && t('payments.offline')}
      onPress={() => mutate(payment.id, { onSuccess: reportMissingPage })}
    />
  );
}
