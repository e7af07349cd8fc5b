import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { askConfirmation } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { ProviderCover } from '@/components/ProviderCover';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatNumber } from '@/format/numbers';
import { t } from '@/i18n';
import { clearCart, setCartAddress, useCart } from '@/stores/cart';

import { OrderTotals } from '../orders/components/OrderTotals';
import { PaymentMethodPicker } from '../payments/PaymentMethodPicker';
import { AddressPicker } from './AddressPicker';
import { CartLineRow } from './components/CartLineRow';
import { useCartCheckout } from './useCartCheckout';

export function CartScreen() {
  const navigation = useNavigation();
  const providerId = useCart((cart) => cart.providerId);
  if (providerId) return <FilledCart providerId={providerId} />;
  return (
    <Screen title={t('shop.cart.title')}>
      <ScreenScroll>
        <EmptyState
          illustration="cart"
          accent="bone"
          title={t('shop.cart.emptyTitle')}
          message={t('shop.cart.emptyMessage')}
          action={{
            label: t('shop.cart.findShop'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
          }}
        />
      </ScreenScroll>
    </Screen>
  );
}

async function confirmClearing(): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: t('shop.cart.clearTitle'),
    message: t('shop.cart.clearMessage'),
    confirmLabel: t('shop.cart.clear'),
    isDestructive: true,
  });
  if (isConfirmed) clearCart();
}

function FilledCart({ providerId }: { providerId: string }) {
  const navigation = useNavigation();
  const lines = useCart((cart) => cart.lines);
  const { addressId, quoteQuery, checkout, payButtonProps } = useCartCheckout(
    providerId,
    showOrder,
  );

  function showOrder(id: string) {
    navigation.reset({
      routes: [
        { name: 'Tabs', params: { screen: 'Bookings' } },
        { name: 'Order', params: { id, isNew: true } },
      ],
    });
    clearCart();
  }

  return (
    <Screen
      title={t('shop.cart.title')}
      offlineMessage={t('common.offlineAction')}
      headerAction={
        <IconButton
          icon="trash-outline"
          variant="header"
          label={t('shop.cart.clear')}
          onPress={confirmClearing}
        />
      }
      footer={
        quoteQuery.data && (
          <>
            {!payButtonProps.disabledReason && <PaymentMethodPicker checkout={checkout} />}
            <Button {...payButtonProps} />
          </>
        )
      }
    >
      <QueryView query={quoteQuery} skeleton={<ListSkeleton count={3} />}>
        {(quote) => (
          <ScreenScroll onRefresh={quoteQuery.refetch}>
            <AddressPicker
              label={t('shop.cart.deliverTo')}
              value={addressId}
              onChange={setCartAddress}
            />
            {quote.isOutsideRadius && quote.distanceKm !== null && (
              <Notice
                tone="danger"
                message={t('shop.cart.outsideRadius', {
                  distance: formatNumber(quote.distanceKm, 1),
                  radius: quote.deliveryRadiusKm,
                })}
              />
            )}
            <RowCard>
              <Row
                leading={<ProviderCover provider={quote.provider} size={40} />}
                title={quote.provider.name}
                subtitle={t('shop.cart.addMore')}
                onPress={() => navigation.navigate('Catalog', { providerId }, { pop: true })}
              />
              {lines.map((line) => {
                const quoteLine = quote.lines.find(({ product }) => product.id === line.productId);
                return (
                  quoteLine && (
                    <CartLineRow key={line.productId} line={line} quoteLine={quoteLine} />
                  )
                );
              })}
            </RowCard>
            <Card className="gap-2 p-4">
              <OrderTotals totals={quote} />
              <View className="flex-row items-center gap-1.5">
                <Icon name="shield-checkmark" size={14} color="link" />
                <Text variant="caption" color="link" isStrong className="flex-1">
                  {t('shop.cart.cancellationNote')}
                </Text>
              </View>
            </Card>
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
