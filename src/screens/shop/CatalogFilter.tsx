import { type ProductCategory, useCatalogCategories } from '@/api/products';
import { Chip, ChipRow } from '@/components/Chip';
import { Illustration } from '@/components/Illustration';
import { t } from '@/i18n';

import { PRODUCT_CATEGORY_STYLES } from './productCategories';

interface CatalogFilterProps {
  providerId: string;
  value: ProductCategory | null;
  onChange: (category: ProductCategory | null) => void;
}

/** The shop's categories as chips. Renders nothing when it has fewer than two. */
export function CatalogFilter({ providerId, value, onChange }: CatalogFilterProps) {
  const categories = useCatalogCategories(providerId).data?.items ?? [];
  if (categories.length < 2 && value === null) return null;
  return (
    <ChipRow>
      <Chip label={t('shop.all')} isSelected={value === null} onPress={() => onChange(null)} />
      {categories.map((category) => (
        <Chip
          key={category}
          label={t(`shop.categories.${category}`)}
          leading={<Illustration name={PRODUCT_CATEGORY_STYLES[category].illustration} size={20} />}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </ChipRow>
  );
}
