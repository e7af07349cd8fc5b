import { useState } from 'react';

import type { OrderView } from '@/api/generated';
import { useOrderAction } from '@/api/orders';
import { Button } from '@/components/Button';
import { ChoiceCard } from '@/components/ChoiceCard';
import { ReasonSheet } from '@/components/ReasonSheet';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/Toast';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

/** The owner's or the shop's Cancel. Renders nothing when neither is allowed. */
export function CancelOrderButton({ order, allowedActions }: OrderView) {
  const [isOpen, setIsOpen] = useState(false);
  const [refundToWallet, setRefundToWallet] = useState(false);
  const { mutateAsync: performAction, isPending } = useOrderAction();
  const isShop = allowedActions.includes('cancel_by_provider');
  if (!isShop && !allowedActions.includes('cancel')) return null;

  const path = { id: order.id };
  const isPaid = order.payment.status === 'succeeded';
  const amount = formatMoney(order.totalMinor);
  const closeSheet = () => setIsOpen(false);
  const cancelAsOwner = () =>
    performAction({ path, body: { action: 'cancel', refundToWallet } }).catch(showErrorToast);

  return (
    <>
      <Button variant="danger" label={t('orders.cancel')} onPress={() => setIsOpen(true)} />
      {isOpen && isShop && (
        <ReasonSheet
          title={t('orders.cancelTitle')}
          message={t('orders.shopCancelMessage')}
          label={t('orders.reason')}
          confirmLabel={t('orders.cancelConfirm')}
          isDestructive
          onSubmit={(reason) =>
            performAction({ path, body: { action: 'cancel_by_provider', reason } })
          }
          onClose={closeSheet}
        />
      )}
      {isOpen && !isShop && (
        <Sheet title={t('orders.cancelTitle')} onClose={closeSheet}>
          <Text color="secondaryText">
            {isPaid ? t('orders.cancelPaidMessage', { amount }) : t('orders.cancelUnpaidMessage')}
          </Text>
          {isPaid &&
            order.payment.method === 'card' &&
            (['card', 'wallet'] as const).map((destination) => (
              <ChoiceCard
                key={destination}
                illustration={destination === 'card' ? 'card' : 'purse'}
                title={t(`payments.destinations.${destination}`)}
                description={t(`orders.refundTimes.${destination}`)}
                isSelected={refundToWallet === (destination === 'wallet')}
                onPress={() => setRefundToWallet(destination === 'wallet')}
              />
            ))}
          <Button
            variant="danger"
            label={t('orders.cancelConfirm')}
            isLoading={isPending}
            onPress={() => void cancelAsOwner()}
          />
        </Sheet>
      )}
    </>
  );
}
