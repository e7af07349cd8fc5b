import { useState } from 'react';

import type { OrderActionRequest, OrderDetail } from '@/api/generated';
import { useOrderAction } from '@/api/orders';
import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { showErrorToast } from '@/components/Toast';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

import { RefundChoiceSheet } from '../bookings/components/RefundChoiceSheet';
import { ShopCancellationSheet } from './components/ShopCancellationSheet';

/** The owner's or the shop's Cancel. Renders nothing when neither is allowed. */
export function CancelOrderButton({
  order,
  allowedActions,
}: Pick<OrderDetail, 'order' | 'allowedActions'>) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { mutateAsync, isPending } = useOrderAction();
  const isShop = allowedActions.includes('cancel_by_provider');
  if (!isShop && !allowedActions.includes('cancel')) return null;

  const isPaid = order.payment.status === 'succeeded';
  const sendAction = (body: OrderActionRequest) => mutateAsync({ path: { id: order.id }, body });
  const closeSheet = () => setIsSheetOpen(false);

  async function startCancellation(): Promise<void> {
    if (isShop || (isPaid && order.payment.method === 'card')) return setIsSheetOpen(true);
    const isConfirmed = await askConfirmation({
      title: t('orders.cancelTitle'),
      message: isPaid
        ? t('orders.cancelPaidMessage', { amount: formatMoney(order.totalMinor) })
        : t('orders.cancelUnpaidMessage'),
      confirmLabel: t('orders.cancelConfirm'),
      cancelLabel: t('orders.keep'),
      isDestructive: true,
    });
    if (isConfirmed) await sendAction({ action: 'cancel' }).catch(showErrorToast);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('orders.cancel')}
        isLoading={isPending}
        onPress={startCancellation}
      />
      {isSheetOpen && isShop && (
        <ShopCancellationSheet
          action="cancel"
          onSubmit={(reason) => sendAction({ action: 'cancel_by_provider', reason })}
          onClose={closeSheet}
        />
      )}
      {isSheetOpen && !isShop && (
        <RefundChoiceSheet
          title={t('orders.cancelTitle')}
          confirmLabel={t('orders.cancelConfirm')}
          amountMinor={order.totalMinor}
          onSubmit={(refundToWallet) => sendAction({ action: 'cancel', refundToWallet })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
