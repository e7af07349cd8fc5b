import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';

import type { Product, ProductPage } from './generated';
import {
  createProductMutation,
  deleteProductMutation,
  getOwnProductOptions,
  getProductOptions,
  listCatalogCategoriesOptions,
  listCatalogInfiniteOptions,
  listOwnProductsInfiniteOptions,
  updateProductMutation,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

export type ProductCategory = Product['category'];

/** One row of the two-column catalogue. */
interface CatalogRow {
  id: string;
  products: Product[];
}

const COLUMN_COUNT = 2;
const invalidates = ['products', 'providers', 'business'];

function groupIntoRows(data: InfiniteData<ProductPage>) {
  const pages = data.pages.map(({ items }) => ({
    items: items.flatMap<CatalogRow>(({ id }, index) =>
      index % COLUMN_COUNT === 0 ? { id, products: items.slice(index, index + COLUMN_COUNT) } : [],
    ),
  }));
  return { ...data, pages };
}

export function useCatalog(providerId: string, category: ProductCategory | null) {
  return useInfiniteQuery({
    ...listCatalogInfiniteOptions({
      path: { id: providerId },
      query: { category: category ?? undefined },
    }),
    ...PAGING_OPTIONS,
    select: groupIntoRows,
    placeholderData: keepPreviousData,
  });
}

export function useCatalogCategories(providerId: string) {
  return useQuery(listCatalogCategoriesOptions({ path: { id: providerId } }));
}

export function useProduct(id: string) {
  return useQuery(getProductOptions({ path: { id } }));
}

export function useOwnProducts() {
  return useInfiniteQuery({ ...listOwnProductsInfiniteOptions(), ...PAGING_OPTIONS });
}

/** Not cached, so that the editor opens with the current stock. */
export function useOwnProduct(id: string) {
  return useQuery({
    ...getOwnProductOptions({ path: { id } }),
    gcTime: 0,
    refetchOnMount: 'always',
  });
}

export function useCreateProduct() {
  return useMutation({ ...createProductMutation(), meta: { invalidates, handlesError: true } });
}

export function useUpdateProduct() {
  return useMutation({ ...updateProductMutation(), meta: { invalidates, handlesError: true } });
}

export function useDeleteProduct() {
  return useMutation({ ...deleteProductMutation(), meta: { invalidates } });
}
