import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorBody, InputError } from '@/api/errors';
import type { OwnProduct, ProductRequest } from '@/api/generated';
import { useDeleteProduct, useOwnProduct, useUpdateProduct } from '@/api/products';
import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { PendingScreen } from '@/components/PendingScreen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { ProductForm } from './components/ProductForm';

export function EditProductScreen({ route }: ScreenProps<'EditProduct'>) {
  const productQuery = useOwnProduct(route.params.id);
  if (!productQuery.data)
    return <PendingScreen title={t('shop.editor.edit')} query={productQuery} />;
  return <ProductEditor loadedProduct={productQuery.data} />;
}

function ProductEditor({ loadedProduct }: { loadedProduct: OwnProduct }) {
  const navigation = useNavigation();
  const updateProduct = useUpdateProduct();
  const deleteProduct = useDeleteProduct();
  // A sale refetches the product. The form keeps the values that it opened with.
  const [initialProduct] = useState(loadedProduct);
  const [expectedStock, setExpectedStock] = useState(initialProduct.product.stock);
  const path = { id: initialProduct.product.id };

  async function saveProduct(request: ProductRequest): Promise<void> {
    try {
      await updateProduct.mutateAsync({ path, body: { ...request, expectedStock } });
    } catch (error) {
      const { code, details } = getErrorBody(error);
      if (code !== 'stock_changed') throw error;
      const currentStock = Number(details?.stock);
      setExpectedStock(currentStock);
      throw new InputError('stock', code, currentStock);
    }
    navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('shop.editor.deleteTitle'),
      message: t('shop.editor.deleteMessage', { title: initialProduct.product.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteProduct.mutate({ path }, { onSuccess: () => navigation.goBack() });
  }

  return (
    <ProductForm
      title={t('shop.editor.edit')}
      ownProduct={initialProduct}
      isDeleted={deleteProduct.isPending || deleteProduct.isSuccess}
      onSave={saveProduct}
    >
      <Button
        variant="dangerText"
        label={t('shop.editor.delete')}
        isLoading={deleteProduct.isPending}
        onPress={confirmDeletion}
      />
    </ProductForm>
  );
}
