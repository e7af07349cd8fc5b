import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Order } from '@/api/generated';
import { Card, Divider } from '@/components/Card';
import { Illustration } from '@/components/Illustration';
import { Text } from '@/components/Text';
import { formatDateTime } from '@/format/dates';
import { formatReferenceNumber } from '@/format/text';
import { t } from '@/i18n';
import type { IllustrationName } from '@/theme/illustrations';

import { SuccessMark } from '../../payments/SuccessMark';
import { getOrderStage, type OrderStage } from '../orderStage';
import { OrderStatusPill } from './OrderStatusPill';

const STAGE_ILLUSTRATIONS: Record<OrderStage, IllustrationName> = {
  awaiting_payment: 'card',
  under_review: 'clock',
  placed: 'store',
  preparing: 'package',
  out_for_delivery: 'scooter',
  delivery_failed: 'worldMap',
  delivered: 'party',
  cancelled: 'cart',
};

interface OrderSummaryProps extends PropsWithChildren {
  order: Order;
  isShop: boolean;
  /** Shows the success mark while the order awaits the shop. */
  isNew: boolean;
}

/** Where the order stands and what happens next. `children` is the other party's row. */
export function OrderSummary({ order, isShop, isNew, children }: OrderSummaryProps) {
  const stage = getOrderStage(order);
  const time = order.responseDeadline && formatDateTime(order.responseDeadline);
  const isShopStage = isShop && (stage === 'placed' || stage === 'preparing');
  const textKey = isShopStage
    ? (`orders.shopSummaries.${stage}` as const)
    : (`orders.summaries.${stage}` as const);
  return (
    <Card className="gap-2 px-4 pt-4">
      <View className="flex-row items-center justify-between gap-2">
        <OrderStatusPill order={order} />
        <Text variant="caption" color="secondaryText">
          {formatReferenceNumber(order.number)}
        </Text>
      </View>
      <View className="flex-row items-center gap-3 pb-1">
        <View className="flex-1 gap-1">
          <Text role="heading" variant="title">
            {t(`${textKey}.title`)}
          </Text>
          <Text color="secondaryText">{t(`${textKey}.message`, { time })}</Text>
        </View>
        {isNew && stage === 'placed' ? (
          <SuccessMark size={64} />
        ) : (
          <Illustration name={STAGE_ILLUSTRATIONS[stage]} size={64} />
        )}
      </View>
      <View>
        <Divider />
        {children}
      </View>
    </Card>
  );
}
