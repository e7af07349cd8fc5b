import { useState } from 'react';
import { View } from 'react-native';

import { useOrderAction } from '@/api/orders';
import { Button } from '@/components/Button';
import { showErrorToast, showToast } from '@/components/Toast';
import { t } from '@/i18n';

import { ShopCancellationSheet } from './components/ShopCancellationSheet';

interface OrderResponseButtonsProps {
  orderId: string;
  size?: 'large' | 'small';
}

/** The shop's Decline and Accept for a new order. */
export function OrderResponseButtons({ orderId, size }: OrderResponseButtonsProps) {
  const [isDeclining, setIsDeclining] = useState(false);
  const { mutateAsync: performAction, isPending } = useOrderAction();
  const path = { id: orderId };

  function acceptOrder() {
    performAction({ path, body: { action: 'accept' } }).then(
      () => showToast(t('orders.accepted')),
      showErrorToast,
    );
  }

  return (
    <View className="flex-row gap-2">
      <Button
        variant="danger"
        size={size}
        className="flex-1"
        label={t('orders.decline')}
        onPress={() => setIsDeclining(true)}
      />
      <Button
        size={size}
        className="flex-1"
        label={t('orders.accept')}
        isLoading={isPending && !isDeclining}
        onPress={acceptOrder}
      />
      {isDeclining && (
        <ShopCancellationSheet
          action="decline"
          onSubmit={(reason) => performAction({ path, body: { action: 'decline', reason } })}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </View>
  );
}
