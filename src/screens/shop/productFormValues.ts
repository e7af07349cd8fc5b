import { InputError } from '@/api/errors';
import type { OwnProduct, ProductRequest } from '@/api/generated';
import { convertToBilingualText } from '@/components/BilingualField';
import { formatAmountInput, parseAmount } from '@/format/money';
import { parseNumber } from '@/format/numbers';

export function buildFormValues(ownProduct?: OwnProduct) {
  const product = ownProduct?.product;
  return {
    mediaIds: ownProduct?.gallery ?? [],
    title: convertToBilingualText(ownProduct?.title),
    description: convertToBilingualText(ownProduct?.description),
    category: product?.category ?? 'food',
    species: product?.species ?? null,
    priceMinor: product ? formatAmountInput(product.priceMinor) : '',
    stock: String(product?.stock ?? ''),
    isActive: product?.isActive ?? true,
  };
}

/** Throws an InputError when the typed price or stock is not a usable number. */
export function buildProductRequest(values: ReturnType<typeof buildFormValues>): ProductRequest {
  const priceMinor = parseAmount(values.priceMinor, 'priceMinor');
  if (priceMinor === 0) throw new InputError('priceMinor', 'zero_price');
  const stock = parseNumber(values.stock, 'stock');
  if (stock === null || !Number.isInteger(stock)) throw new InputError('stock', 'invalid_stock');
  return { ...values, priceMinor, stock, mediaIds: values.mediaIds.map(({ id }) => id) };
}
