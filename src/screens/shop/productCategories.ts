import type { ProductCategory } from '@/api/products';
import type { IllustrationName } from '@/theme/illustrations';
import type { ColorName } from '@/theme/useColors';

export const PRODUCT_CATEGORY_STYLES = {
  food: { illustration: 'cannedFood', tint: 'boarding' },
  treats: { illustration: 'bone', tint: 'star' },
  toys: { illustration: 'yarn', tint: 'grooming' },
  grooming: { illustration: 'bubbles', tint: 'transport' },
  health: { illustration: 'stethoscope', tint: 'clinic' },
  litter: { illustration: 'sparkles', tint: 'shop' },
  accessories: { illustration: 'bags', tint: 'clinic' },
  housing: { illustration: 'house', tint: 'training' },
  other: { illustration: 'package', tint: 'shop' },
} as const satisfies Record<ProductCategory, { illustration: IllustrationName; tint: ColorName }>;

export const PRODUCT_CATEGORIES = Object.keys(PRODUCT_CATEGORY_STYLES) as ProductCategory[];
