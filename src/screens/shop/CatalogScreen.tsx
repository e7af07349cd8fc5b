import { useState } from 'react';

import { type ProductCategory, useCatalog } from '@/api/products';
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

export function CatalogScreen({ route }: ScreenProps<'Catalog'>) {
  const { providerId } = route.params;
  const [category, setCategory] = useState<ProductCategory | null>(null);
  const catalogQuery = useCatalog(providerId, category);
  const shopName = useProvider(providerId).data?.provider.name;
  const hasCart = useCartItemCount(providerId) > 0;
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
          />
        }
      />
    </Screen>
  );
}
