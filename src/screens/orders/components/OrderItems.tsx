import { View } from 'react-native';

import type { OrderItem } from '@/api/generated';
import { RowCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

import { ProductPicture } from '../../shop/components/ProductPicture';

export function OrderItems({ items }: { items: OrderItem[] }) {
  return (
    <RowCard>
      {items.map(({ product, title, quantity, unitPriceMinor, totalMinor }) => (
        <View key={product.id} accessible className="flex-row items-center gap-3 py-3">
          <ProductPicture product={product} size={48} />
          <View className="flex-1 gap-0.5">
            <Text isStrong>{title}</Text>
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="caption" color="secondaryText">
                {t('orders.quantityOf', { quantity, item: formatMoney(unitPriceMinor) })}
              </Text>
              <Text isStrong>{formatMoney(totalMinor)}</Text>
            </View>
          </View>
        </View>
      ))}
    </RowCard>
  );
}
