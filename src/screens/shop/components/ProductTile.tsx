import { View } from 'react-native';

import type { Product } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatPrice } from '@/format/money';
import { t } from '@/i18n';
import { useCartQuantity } from '@/stores/cart';

import { addToCart } from '../cartActions';
import { ProductPicture } from './ProductPicture';
import { QuantityStepper } from './QuantityStepper';
import { LOW_STOCK_THRESHOLD, StockPill } from './StockPill';

interface ProductTileProps {
  product: Product;
  canOrder: boolean;
  onPress: () => void;
}

export function ProductTile({ product, canOrder, onPress }: ProductTileProps) {
  return (
    <Card className="flex-1 overflow-hidden">
      <Touchable className="grow" onPress={onPress}>
        <ProductPicture product={product} size={124} shape="tile" />
        <View className="grow justify-between gap-1 p-3">
          <Text isStrong numberOfLines={3}>
            {product.title}
          </Text>
          <Text variant="cardTitle" color="link">
            {formatPrice(product.priceMinor)}
          </Text>
        </View>
        {product.stock <= LOW_STOCK_THRESHOLD && (
          <View className="absolute start-2 top-2 rounded-full bg-surface">
            <StockPill stock={product.stock} />
          </View>
        )}
      </Touchable>
      {canOrder && (
        <View className="px-3 pb-3">
          <CartControl product={product} />
        </View>
      )}
    </Card>
  );
}

function CartControl({ product }: { product: Product }) {
  const quantity = useCartQuantity(product.id);
  if (quantity > 0) return <QuantityStepper product={product} quantity={quantity} />;
  if (product.stock === 0) {
    return (
      <View className="min-h-11 justify-center rounded-xl bg-neutral-fill">
        <Text color="secondaryText" align="center">
          {t('shop.unavailable')}
        </Text>
      </View>
    );
  }
  return (
    <Button
      variant="outline"
      size="small"
      icon="add"
      label={t('shop.add')}
      accessibilityLabel={t('shop.addNamed', { title: product.title })}
      onPress={() => void addToCart(product)}
    />
  );
}
