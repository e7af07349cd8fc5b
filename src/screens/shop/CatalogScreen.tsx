import { useState } from 'react';

import { type ProductCategory, useCatalog } from '@/api/products';
import { useProfile } from '@/api/profile';
import { useProvider } from '@/api/providers';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useCartItemCount } from '@/stores/cart';

import { ViewCartButton } from './CartButton';
import { CatalogFilter } from './CatalogFilter';
import { ProductGridRow, ProductGridSkeleton } from './components/ProductGrid';

export function CatalogScreen({ route, navigation }: ScreenProps<'Catalog'>) {
  const { providerId } = route.params;
  const [category, setCategory] = useState<ProductCategory | null>(null);
  const catalogQuery = useCatalog(providerId, category);
  const shopName = useProvider(providerId).data?.provider.name;
  const isOwner = useProfile().role === 'owner';
  const hasCart = useCartItemCount(providerId) > 0;
  const emptyAction = category
    ? { label: t('shop.seeAllProducts'), onPress: () => setCategory(null) }
    : {
        label: t('shop.cart.findShop'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      };
  return (
    <Screen
      title={shopName ?? t('shop.products')}
      footer={hasCart && <ViewCartButton providerId={providerId} />}
    >
      <PagedList
        query={catalogQuery}
        header={<CatalogFilter providerId={providerId} value={category} onChange={setCategory} />}
        skeleton={<ProductGridSkeleton />}
        renderItem={(row) => <ProductGridRow products={row.products} />}
        empty={
          <EmptyState
            illustration="store"
            title={t('shop.emptyCatalogTitle')}
            message={t('shop.emptyCatalogMessage')}
            action={isOwner ? emptyAction : undefined}
          />
        }
      />
    </Screen>
  );
}
