import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import type { ProductAppearance } from '@/api/generated';
import { Illustration } from '@/components/Illustration';
import { MediaImage } from '@/components/MediaImage';
import { SPECIES_ILLUSTRATIONS } from '@/theme/illustrations';
import { applyOpacity, useColors } from '@/theme/useColors';

import { PRODUCT_CATEGORY_STYLES } from '../productCategories';

interface ProductPictureProps {
  product: ProductAppearance;
  size: number;
  /** A tile and a banner have the parent's width, and `size` as their height. */
  shape?: 'square' | 'tile' | 'banner';
}

/** A product's photo, or its category's illustration beside the animal that it is for. */
export function ProductPicture({ product, size, shape = 'square' }: ProductPictureProps) {
  const { illustration, tint } = PRODUCT_CATEGORY_STYLES[product.category];
  const tintColor = useColors()[tint];
  const isWide = shape !== 'square';
  const isBanner = shape === 'banner';
  // A banner starts at the full tint, so that the light status bar stays legible.
  const [startOpacity, endOpacity] = isBanner ? [1, 0.2] : [0.1, 0.3];
  const subjectSize = size * (isWide ? 0.52 : 0.6);
  const animalOffset = product.species ? subjectSize * 0.4 : 0;
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-surface ${isWide ? '' : 'rounded-xl'}`}
      style={{ width: isWide ? '100%' : size, height: size }}
    >
      <LinearGradient
        colors={[applyOpacity(tintColor, startOpacity), applyOpacity(tintColor, endOpacity)]}
        start={{ x: 0, y: 0 }}
        end={{ x: isBanner ? 0 : 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {product.cover ? (
        <MediaImage media={product.cover} />
      ) : (
        <View style={{ paddingEnd: animalOffset, paddingBottom: animalOffset / 4 }}>
          <Illustration name={illustration} size={subjectSize} />
          {product.species && (
            <View className="absolute bottom-0 end-0">
              <Illustration
                name={SPECIES_ILLUSTRATIONS[product.species]}
                size={subjectSize * 0.68}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}
