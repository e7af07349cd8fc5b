import { useCreateProduct } from '@/api/products';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { ProductForm } from './components/ProductForm';

export function AddProductScreen({ navigation }: ScreenProps<'AddProduct'>) {
  const createProduct = useCreateProduct();
  return (
    <ProductForm
      title={t('shop.editor.add')}
      onSave={(body) => createProduct.mutateAsync({ body }).then(() => navigation.goBack())}
    />
  );
}
