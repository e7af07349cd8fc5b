import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { t } from '@/i18n';
import { useCartItemCount } from '@/stores/cart';

/** A header's shortcut to the cart. Renders nothing while the cart is empty. */
export function CartButton({ variant = 'header' }: { variant?: 'header' | 'surface' }) {
  const navigation = useNavigation();
  const count = useCartItemCount();
  if (count === 0) return null;
  return (
    <IconButton
      icon="cart-outline"
      variant={variant}
      label={t('shop.cart.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
    />
  );
}

interface ViewCartButtonProps {
  providerId: string;
  className?: string;
}

/** A footer's main button. Renders nothing unless the cart holds products of `providerId`. */
export function ViewCartButton({ providerId, className }: ViewCartButtonProps) {
  const navigation = useNavigation();
  const count = useCartItemCount(providerId);
  if (count === 0) return null;
  return (
    <Button
      icon="cart-outline"
      label={t('shop.cart.view', { count })}
      className={className}
      onPress={() => navigation.navigate('Cart', undefined, { pop: true })}
    />
  );
}
