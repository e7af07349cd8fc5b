import { View } from 'react-native';

import type { Product } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { MAX_QUANTITY, setCartQuantity } from '@/stores/cart';

interface QuantityStepperProps {
  product: Product;
  quantity: number;
}

/** Changes the quantity of a product that is in the cart. Below 1 it removes the product. */
export function QuantityStepper({ product, quantity }: QuantityStepperProps) {
  const { id, title, stock } = product;
  const isLast = quantity === 1;

  function increaseQuantity() {
    if (quantity >= stock) showToast(t('shop.cart.noMoreStock'), 'error');
    else if (quantity >= MAX_QUANTITY)
      showToast(t('shop.cart.maxQuantity', { limit: MAX_QUANTITY }), 'error');
    else setCartQuantity(id, quantity + 1);
  }

  return (
    <View className="flex-row items-center justify-between rounded-xl bg-selected">
      <IconButton
        icon={isLast ? 'trash-outline' : 'remove'}
        color="link"
        label={t(isLast ? 'shop.cart.removeNamed' : 'shop.cart.decrease', { title })}
        onPress={() => setCartQuantity(id, quantity - 1)}
      />
      <Text variant="cardTitle" color="link" align="center" aria-live="polite" className="min-w-5">
        {quantity}
      </Text>
      <IconButton
        icon="add"
        color="link"
        label={t('shop.cart.increase', { title })}
        onPress={increaseQuantity}
      />
    </View>
  );
}
