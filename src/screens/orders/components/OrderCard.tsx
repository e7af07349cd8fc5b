import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { OrderCard as OrderCardData } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatRelativeDateTime } from '@/format/dates';
import { formatPrice } from '@/format/money';
import { getPersonName, joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { ProductPicture } from '../../shop/components/ProductPicture';
import { OrderStatusPill } from './OrderStatusPill';

/** An order in a list, as its owner or its shop sees it. `children` follow the tappable part. */
export function OrderCard({ order, children }: PropsWithChildren<{ order: OrderCardData }>) {
  const navigation = useNavigation();
  const isShop = useProfile().role === 'provider';
  const [firstItem] = order.items;
  const itemCount = t('orders.itemCount', { count: order.itemCount });
  return (
    <Card className="gap-3 p-3">
      <Touchable
        className="flex-row gap-3"
        onPress={() => navigation.navigate('Order', { id: order.id })}
      >
        {firstItem && <ProductPicture product={firstItem.product} size={72} />}
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="cardTitle" numberOfLines={2} className="shrink">
              {isShop ? t('orders.named', { number: order.number }) : order.provider.name}
            </Text>
            <Text isStrong color="link">
              {formatPrice(isShop ? order.subtotalMinor : order.totalMinor)}
            </Text>
          </View>
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {isShop
              ? joinFacts([getPersonName(order.owner), order.district])
              : joinFacts([itemCount, ...order.items.map(({ title }) => title)])}
          </Text>
          <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
            <OrderStatusPill order={order} />
            <Text variant="caption" color="secondaryText">
              {formatRelativeDateTime(order.deliveredAt ?? order.createdAt)}
            </Text>
          </View>
        </View>
      </Touchable>
      {children}
    </Card>
  );
}
