import { View } from 'react-native';

import type { OrderQuoteLine } from '@/api/generated';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';
import { type CartLine, setCartQuantity } from '@/stores/cart';

import { ProductPicture } from './ProductPicture';
import { QuantityStepper } from './QuantityStepper';

interface CartLineRowProps {
  line: CartLine;
  quoteLine: OrderQuoteLine;
}

export function CartLineRow({ line, quoteLine }: CartLineRowProps) {
  const { product, availability } = quoteLine;
  const isForSale = availability === 'available' || availability === 'insufficient_stock';
  return (
    <View className="gap-2 py-3">
      <View className="flex-row gap-3">
        <ProductPicture product={product} size={72} />
        <View className="flex-1 justify-center gap-1">
          <Text isStrong>{product.title}</Text>
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text isStrong color="link">
              {formatMoney(quoteLine.totalMinor)}
            </Text>
            {isForSale && <QuantityStepper product={product} quantity={line.quantity} />}
          </View>
        </View>
      </View>
      <AvailabilityNotice {...quoteLine} />
      {isForSale && line.priceMinor !== product.priceMinor && (
        <Notice
          tone="info"
          icon="pricetag-outline"
          message={t('shop.cart.priceChanged', {
            oldPrice: formatMoney(line.priceMinor),
            newPrice: formatMoney(product.priceMinor),
          })}
        />
      )}
    </View>
  );
}

function AvailabilityNotice({ product, availability }: OrderQuoteLine) {
  if (availability === 'available') return null;
  const isPartial = availability === 'insufficient_stock';
  const unavailableKey =
    availability === 'sold_out' ? 'shop.cart.soldOut' : 'shop.cart.discontinued';
  return (
    <Notice
      tone={isPartial ? 'warning' : 'danger'}
      message={isPartial ? t('shop.left', { count: product.stock }) : t(unavailableKey)}
      action={
        <Button
          variant={isPartial ? 'text' : 'dangerText'}
          size="small"
          label={isPartial ? t('shop.cart.keep', { count: product.stock }) : t('common.remove')}
          onPress={() => setCartQuantity(product.id, isPartial ? product.stock : 0)}
        />
      }
    />
  );
}
