import { View } from 'react-native';

import type { Product } from '@/api/generated';
import { useOwnProducts } from '@/api/products';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { formatPrice } from '@/format/money';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { ProductPicture } from './components/ProductPicture';
import { LOW_STOCK_THRESHOLD, StockPill } from './components/StockPill';

export function ManageProductsScreen({ navigation }: ScreenProps<'ManageProducts'>) {
  const productsQuery = useOwnProducts();
  const hasProducts = Boolean(productsQuery.data?.pages[0]?.items.length);
  const addAction = {
    label: t('shop.editor.add'),
    onPress: () => navigation.navigate('AddProduct'),
  };
  return (
    <Screen
      title={t('shop.products')}
      headerAction={
        <IconButton
          icon="receipt-outline"
          variant="header"
          label={t('orders.title')}
          onPress={() => navigation.navigate('Orders')}
        />
      }
      footer={hasProducts && <Button icon="add" {...addAction} />}
    >
      <PagedList
        query={productsQuery}
        renderItem={(product) => (
          <OwnProductCard
            product={product}
            onPress={() => navigation.navigate('EditProduct', { id: product.id })}
          />
        )}
        empty={
          <EmptyState
            illustration="store"
            accent="cannedFood"
            title={t('shop.editor.emptyTitle')}
            message={t('shop.editor.emptyMessage')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

function OwnProductCard({ product, onPress }: { product: Product; onPress: () => void }) {
  const { stock } = product;
  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <ProductPicture product={product} size={64} />
      <View className="flex-1 gap-1.5">
        <Text isStrong>{product.title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text isStrong color="link">
            {formatPrice(product.priceMinor)}
          </Text>
          {stock <= LOW_STOCK_THRESHOLD ? (
            <StockPill stock={stock} />
          ) : (
            <Pill tone="neutral" label={t('shop.editor.stockCount', { count: stock })} />
          )}
          {!product.isActive && (
            <Pill tone="neutral" icon="eye-off-outline" label={t('shop.editor.hidden')} />
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  );
}
