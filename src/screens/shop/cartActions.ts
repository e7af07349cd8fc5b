import { selectionAsync } from 'expo-haptics';

import type { Order, Product } from '@/api/generated';
import { askConfirmation } from '@/components/Dialog';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { addCartLine, MAX_LINE_COUNT, replaceCart, useCart } from '@/stores/cart';

function confirmNewCart(message: string): Promise<boolean> {
  return askConfirmation({
    title: t('shop.cart.replaceTitle'),
    message,
    confirmLabel: t('shop.cart.replace'),
    isDestructive: true,
  });
}

/** Adds one of `product`, asking first when that replaces another shop's cart. */
export async function addToCart({ id, providerId, priceMinor }: Product): Promise<void> {
  const cart = useCart.getState();
  const isOtherShop = cart.providerId !== null && cart.providerId !== providerId;
  if (isOtherShop && !(await confirmNewCart(t('shop.cart.otherShopMessage')))) return;
  if (!isOtherShop && cart.lines.length >= MAX_LINE_COUNT) {
    showToast(t('shop.cart.full', { limit: MAX_LINE_COUNT }), 'error');
    return;
  }
  addCartLine(providerId, { productId: id, quantity: 1, priceMinor });
  void selectionAsync();
}

/** Replaces the cart with the items of `order`. Resolves to false when the user keeps theirs. */
export async function fillCartFromOrder({ provider, items }: Order): Promise<boolean> {
  const hasLines = useCart.getState().lines.length > 0;
  if (hasLines && !(await confirmNewCart(t('shop.cart.reorderMessage')))) return false;
  replaceCart(
    provider.id,
    items.map(({ product, quantity, unitPriceMinor }) => ({
      productId: product.id,
      quantity,
      priceMinor: unitPriceMinor,
    })),
  );
  return true;
}
