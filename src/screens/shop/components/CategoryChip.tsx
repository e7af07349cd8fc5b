import type { ProductCategory } from '@/api/products';
import { Chip } from '@/components/Chip';
import { Illustration } from '@/components/Illustration';
import { t } from '@/i18n';

import { PRODUCT_CATEGORY_STYLES } from '../productCategories';

interface CategoryChipProps {
  category: ProductCategory;
  isSelected: boolean;
  onPress: () => void;
}

export function CategoryChip({ category, ...chipProps }: CategoryChipProps) {
  return (
    <Chip
      label={t(`shop.categories.${category}`)}
      leading={<Illustration name={PRODUCT_CATEGORY_STYLES[category].illustration} size={20} />}
      {...chipProps}
    />
  );
}
