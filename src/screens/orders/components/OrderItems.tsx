import type { OrderItem } from '@/api/generated';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

import { ProductPicture } from '../../shop/components/ProductPicture';

export function OrderItems({ items }: { items: OrderItem[] }) {
  return (
    <RowCard>
      {items.map(({ product, title, quantity, unitPriceMinor, totalMinor }) => (
        <Row
          key={product.id}
          leading={<ProductPicture product={product} size={48} />}
          title={title}
          subtitle={t('orders.quantityOf', { quantity, item: formatMoney(unitPriceMinor) })}
          trailing={<Text isStrong>{formatMoney(totalMinor)}</Text>}
        />
      ))}
    </RowCard>
  );
}
