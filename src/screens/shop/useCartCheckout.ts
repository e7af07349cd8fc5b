import { useAddresses } from '@/api/addresses';
import { getErrorBody } from '@/api/errors';
import type { OrderQuote } from '@/api/generated';
import { useCreateOrder, useOrderQuote } from '@/api/orders';
import { showErrorToast } from '@/components/Toast';
import { t } from '@/i18n';
import { useCart } from '@/stores/cart';

import { useCheckout } from '../payments/useCheckout';

function describeCheckoutError(quote: OrderQuote, hasAddress: boolean): string | null {
  if (!quote.isShopAvailable) return t('shop.errors.shop_unavailable');
  if (quote.lines.some((line) => line.availability !== 'available')) return t('shop.cart.fixItems');
  if (!hasAddress) return t('shop.cart.needsAddress');
  return quote.isOutsideRadius ? t('shop.cart.needsNearerAddress') : null;
}

/** The quote of the cart for the chosen address, and its Pay button. */
export function useCartCheckout(providerId: string, onOrdered: (orderId: string) => void) {
  const cart = useCart();
  const addressesQuery = useAddresses();
  const addresses = addressesQuery.data?.items ?? [];
  const addressId = (addresses.find(({ id }) => id === cart.addressId) ?? addresses[0])?.id ?? null;
  const items = cart.lines.map(({ productId, quantity }) => ({ productId, quantity }));
  const quoteQuery = useOrderQuote(
    { providerId, items, addressId },
    { enabled: !addressesQuery.isLoading },
  );
  const quote = quoteQuery.data;
  const checkout = useCheckout(quote?.totalMinor);
  const { mutateAsync: createOrder } = useCreateOrder();

  async function placeOrder(): Promise<void> {
    if (!addressId) return;
    try {
      const order = await checkout.pay(
        { providerId, items, addressId },
        async (body) => (await createOrder({ body })).order,
      );
      if (order) onOrdered(order.id);
    } catch (error) {
      showErrorToast(error);
      // After a processor failure the unpaid order holds the stock, so it is paid from its screen.
      const unpaidOrderId = getErrorBody(error).details?.purchaseId;
      if (typeof unpaidOrderId === 'string') onOrdered(unpaidOrderId);
    }
  }

  const { label, isLoading, disabledReason } = checkout.buttonProps;
  const isQuoteOutdated = quoteQuery.isPlaceholderData && !quoteQuery.isPaused;
  return {
    addressId,
    quoteQuery,
    checkout,
    payButtonProps: {
      label,
      isLoading: isLoading || isQuoteOutdated,
      // While paying, the quote counts this order's own reservation as missing stock.
      disabledReason:
        !checkout.isPaying &&
        (disabledReason ?? (quote && describeCheckoutError(quote, addressId !== null))),
      onPress: () => void placeOrder(),
    },
  };
}
