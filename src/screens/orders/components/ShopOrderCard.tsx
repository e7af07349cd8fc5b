import { View } from 'react-native';

import type { OrderView } from '@/api/generated';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/format/dates';
import { t } from '@/i18n';

import { OrderResponseButtons } from '../OrderResponseButtons';
import { OrderCard } from './OrderCard';

/** An order in the shop's lists. It lists its items until pickup; a new one has Decline and Accept. */
export function ShopOrderCard({ order, allowedActions }: OrderView) {
  const isAtShop = order.status === 'placed' || order.status === 'preparing';
  return (
    <OrderCard order={order}>
      {isAtShop && (
        <View className="gap-1 rounded-xl bg-screen px-3 py-2">
          {order.items.map(({ product, quantity, title }) => (
            <Text key={product.id} color="secondaryText">
              {t('orders.quantityOf', { quantity, item: title })}
            </Text>
          ))}
        </View>
      )}
      {order.responseDeadline && allowedActions.includes('accept') && (
        <>
          <Text variant="caption" color="warning" isStrong>
            {t('orders.answerBy', { time: formatDateTime(order.responseDeadline) })}
          </Text>
          <OrderResponseButtons key={order.id} orderId={order.id} size="small" />
        </>
      )}
    </OrderCard>
  );
}
