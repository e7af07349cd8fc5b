import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Product } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';

import { ProductTile } from './ProductTile';

/** One or two products, each half the row wide. */
export function ProductGridRow({ products }: { products: Product[] }) {
  const navigation = useNavigation();
  const canOrder = useProfile().role === 'owner';
  return (
    <View className="flex-row gap-3">
      {products.map((product) => (
        <ProductTile
          key={product.id}
          product={product}
          canOrder={canOrder}
          onPress={() => navigation.navigate('Product', { id: product.id })}
        />
      ))}
      {products.length === 1 && <View className="flex-1" />}
    </View>
  );
}

export function ProductGridSkeleton() {
  return (
    <Skeleton>
      {[0, 1].map((row) => (
        <View key={row} className="flex-row gap-3">
          {[0, 1].map((column) => (
            <Card key={column} className="flex-1 gap-3 p-3">
              <SkeletonBlock className="h-28" />
              <SkeletonBlock className="h-4 w-4/5" />
              <SkeletonBlock className="h-4 w-1/2" />
            </Card>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
