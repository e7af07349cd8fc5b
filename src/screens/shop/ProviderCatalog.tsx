import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { type ProductCategory, useCatalog } from '@/api/products';
import { Button } from '@/components/Button';
import { usePagedItems } from '@/components/PagedList';
import { QueryFallback } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { t } from '@/i18n';

import { CatalogFilter } from './CatalogFilter';
import { ProductGridRow, ProductGridSkeleton } from './components/ProductGrid';

const PREVIEW_ROW_COUNT = 3;

/** The first products of a provider, as a section of its page. */
export function ProviderCatalog({ providerId }: { providerId: string }) {
  const navigation = useNavigation();
  const [category, setCategory] = useState<ProductCategory | null>(null);
  const catalogQuery = useCatalog(providerId, category);
  const rows = usePagedItems(catalogQuery.data);
  if (catalogQuery.data && rows.length === 0 && category === null) return null;

  return (
    <Section title={t('shop.products')}>
      <CatalogFilter providerId={providerId} value={category} onChange={setCategory} />
      {!catalogQuery.data && (
        <QueryFallback query={catalogQuery} skeleton={<ProductGridSkeleton />} isInline />
      )}
      {rows.slice(0, PREVIEW_ROW_COUNT).map((row) => (
        <ProductGridRow key={row.id} products={row.products} />
      ))}
      {rows.length > PREVIEW_ROW_COUNT && (
        <Button
          variant="outline"
          size="small"
          label={t('shop.seeAllProducts')}
          onPress={() => navigation.navigate('Catalog', { providerId })}
        />
      )}
    </Section>
  );
}
