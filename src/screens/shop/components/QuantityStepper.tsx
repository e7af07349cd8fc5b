import { View } from 'react-native';

import type { Product } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { MAX_QUANTITY, setCartQuantity } from '@/stores/cart';

interface QuantityStepperProps {
  product: Product;
  quantity: number;
  className?: string;
}

/** Changes the quantity of a product that is in the cart. Below 1 it removes the product. */
export function QuantityStepper({ product, quantity, className = '' }: QuantityStepperProps) {
  const { id, title, stock } = product;
  const isLast = quantity === 1;
  return (
    <View className={`flex-row items-center justify-between rounded-xl bg-selected ${className}`}>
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
        disabled={quantity >= Math.min(stock, MAX_QUANTITY)}
        onPress={() => setCartQuantity(id, quantity + 1)}
      />
    </View>
  );
}
