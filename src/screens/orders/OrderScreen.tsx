import { useOrder } from '@/api/orders';
import { useProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { PendingScreen } from '@/components/PendingScreen';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Text } from '@/components/Text';
import { Timeline } from '@/components/Timeline';
import { ValueRow } from '@/components/ValueRow';
import { formatMoney } from '@/format/money';
import { joinLines } from '@/format/text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { ProblemReportCard } from '../disputes/ProblemReportCard';
import { ContinuePaymentButton } from '../payments/ContinuePaymentButton';
import { PaymentStatusCard } from '../payments/PaymentStatusCard';
import { TripRatingCard } from '../ratings/TripRatingCard';
import { fillCartFromOrder } from '../shop/cartActions';
import { TripCard } from '../trips/TripCard';
import { CancelOrderButton } from './CancelOrderButton';
import { OrderItems } from './components/OrderItems';
import { OrderSummary } from './components/OrderSummary';
import { OrderTotals } from './components/OrderTotals';
import { OrderContactRow } from './OrderContactRow';
import { OrderResponseButtons } from './OrderResponseButtons';
import { buildOrderTimeline } from './orderStage';

export function OrderScreen({ route, navigation }: ScreenProps<'Order'>) {
  const orderQuery = useOrder(route.params.id);
  const isShop = useProfile().role === 'provider';
  const detail = orderQuery.data;
  if (!detail) return <PendingScreen title={t('orders.order')} query={orderQuery} />;

  const { order, address, allowedActions } = detail;
  const { payment, trip } = order;
  const hasEnded = order.status === 'delivered' || order.status === 'cancelled';

  async function repeatOrder() {
    if (await fillCartFromOrder(order)) navigation.navigate('Cart');
  }

  function renderFooter() {
    if (allowedActions.includes('accept')) return <OrderResponseButtons orderId={order.id} />;
    if (payment.status === 'initiated') return <ContinuePaymentButton payment={payment} />;
    if (!hasEnded || isShop) return null;
    return (
      <Button
        variant="outline"
        icon="repeat"
        label={t('orders.orderAgain')}
        onPress={repeatOrder}
      />
    );
  }

  return (
    <Screen title={t('orders.order')} footer={renderFooter()}>
      <ScreenScroll className="gap-3 p-4" onRefresh={orderQuery.refetch}>
        <OrderSummary order={order} isShop={isShop} isNew={Boolean(route.params.isNew)}>
          <OrderContactRow detail={detail} isShop={isShop} />
        </OrderSummary>
        {trip?.status === 'delivered' && <TripRatingCard tripId={trip.id} />}
        {trip && trip.status !== 'cancelled' && <TripCard tripId={trip.id} />}
        {isShop && <OrderItems items={order.items} />}
        <Timeline steps={buildOrderTimeline(detail)} />
        {!isShop && <OrderItems items={order.items} />}
        {address && (
          <RowCard>
            <Row
              icon="location-outline"
              title={address.building}
              subtitle={joinLines([address.district, address.note])}
            />
          </RowCard>
        )}
        {isShop ? (
          <ShopEarning
            amountMinor={order.subtotalMinor}
            isRefunded={payment.refundDestination !== null}
          />
        ) : (
          <PaymentStatusCard payment={payment}>
            <OrderTotals totals={order} />
          </PaymentStatusCard>
        )}
        <ProblemReportCard paymentId={payment.id} />
        <CancelOrderButton order={order} allowedActions={allowedActions} />
      </ScreenScroll>
    </Screen>
  );
}

function ShopEarning({ amountMinor, isRefunded }: { amountMinor: number; isRefunded: boolean }) {
  return (
    <Card className="gap-1 p-4">
      <ValueRow
        isTotal
        label={t('orders.earning')}
        value={formatMoney(isRefunded ? 0 : amountMinor)}
      />
      <Text variant="caption" color="secondaryText">
        {t(isRefunded ? 'orders.earningRefunded' : 'orders.earningNote')}
      </Text>
    </Card>
  );
}
