import { useState } from 'react';
import { View } from 'react-native';

import type { Product } from '@/api/generated';
import { useProduct } from '@/api/products';
import { useProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { PendingScreen } from '@/components/PendingScreen';
import { ProviderCover } from '@/components/ProviderCover';
import { Row } from '@/components/Row';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatPrice } from '@/format/money';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';
import { useCartQuantity } from '@/stores/cart';

import { PhotoFrame } from '../discover/components/PhotoFrame';
import { PhotoPager } from '../discover/components/PhotoPager';
import { GALLERY_HEIGHT } from '../discover/components/ProviderGallery';
import { MediaViewer } from '../media/MediaViewer';
import { addToCart } from './cartActions';
import { CartButton, ViewCartButton } from './CartButton';
import { ProductPicture } from './components/ProductPicture';
import { QuantityStepper } from './components/QuantityStepper';
import { StockPill } from './components/StockPill';

export function ProductScreen({ route, navigation }: ScreenProps<'Product'>) {
  const productQuery = useProduct(route.params.id);
  const canOrder = useProfile().role === 'owner';
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const detail = productQuery.data;
  if (!detail)
    return (
      <PendingScreen
        title={t('shop.product')}
        query={productQuery}
        skeleton={<ProductSkeleton />}
      />
    );

  const { product, provider, gallery } = detail;
  return (
    <PhotoFrame
      title={product.title}
      gallery={
        gallery.length > 0 ? (
          <PhotoPager photos={gallery} height={GALLERY_HEIGHT} onOpenPhoto={setPhotoIndex} />
        ) : (
          <ProductPicture product={product} size={GALLERY_HEIGHT} shape="banner" />
        )
      }
      actions={<CartButton variant="surface" />}
      footer={canOrder && <CartControls product={product} />}
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          {product.title}
        </Text>
        <Text color="secondaryText">
          {joinFacts([
            t(`shop.categories.${product.category}`),
            product.species && t(`common.species.${product.species}`),
          ])}
        </Text>
        <View className="flex-row items-center justify-between gap-2">
          <Text variant="title" color="link">
            {formatPrice(product.priceMinor)}
          </Text>
          <StockPill stock={product.stock} />
        </View>
      </View>
      {detail.description && <Text color="secondaryText">{detail.description}</Text>}
      <RowCard>
        <Row
          leading={<ProviderCover provider={provider} size={40} />}
          title={provider.name}
          subtitle={t('shop.soldBy')}
          onPress={() => navigation.navigate('Provider', { id: provider.id }, { pop: true })}
        />
        <Row
          icon="bicycle-outline"
          title={t('shop.deliveryFor', { amount: formatPrice(detail.deliveryFeeMinor) })}
          subtitle={t('shop.deliveryRadius', { radius: detail.deliveryRadiusKm })}
        />
        <Row
          icon="shield-checkmark-outline"
          title={t('shop.freeCancellation')}
          subtitle={t('shop.freeCancellationDetail')}
        />
      </RowCard>
      {photoIndex !== null && (
        <MediaViewer
          items={gallery}
          initialIndex={photoIndex}
          onClose={() => setPhotoIndex(null)}
        />
      )}
    </PhotoFrame>
  );
}

function ProductSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock className="h-48" />
      <SkeletonBlock className="h-7 w-3/4" />
      <SkeletonBlock className="h-7 w-1/3" />
      <SkeletonBlock className="h-3 w-full" />
      <SkeletonBlock className="h-3 w-4/5" />
      <SkeletonBlock className="h-40" />
    </Skeleton>
  );
}

function CartControls({ product }: { product: Product }) {
  const quantity = useCartQuantity(product.id);
  if (quantity === 0) {
    return (
      <Button
        icon="cart-outline"
        label={t('shop.addToCart')}
        disabledReason={product.stock === 0 && t('shop.cart.soldOut')}
        onPress={() => void addToCart(product)}
      />
    );
  }
  return (
    <View className="flex-row gap-2">
      <QuantityStepper product={product} quantity={quantity} />
      <ViewCartButton providerId={product.providerId} className="flex-1" />
    </View>
  );
}
