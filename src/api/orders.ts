import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { type ListOrdersData, type OrderQuoteRequest, quoteOrder } from './generated';
import {
  createOrderMutation,
  getOrderOptions,
  listOrdersInfiniteOptions,
  listOrdersOptions,
  performOrderActionMutation,
} from './generated/@tanstack/react-query.gen';
import { invalidateTags, PAGING_OPTIONS } from './queryClient';

export type OrderTab = NonNullable<NonNullable<ListOrdersData['query']>['tab']>;

const QUEUE_LIMIT = 50;

export function useOrderQuote(body: OrderQuoteRequest, { enabled }: { enabled: boolean }) {
  return useQuery({
    queryKey: [{ _id: 'quoteOrder', tags: ['orders'], body }],
    queryFn: async ({ signal }) => (await quoteOrder({ body, signal })).data,
    enabled,
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
}

export function useCreateOrder() {
  return useMutation({
    ...createOrderMutation(),
    meta: { invalidates: ['products'], handlesError: true },
  });
}

export function useOrder(id: string) {
  return useQuery({ ...getOrderOptions({ path: { id } }), refetchOnMount: 'always' });
}

export function useOrders(tab: OrderTab) {
  return useInfiniteQuery({
    ...listOrdersInfiniteOptions({ query: { tab } }),
    ...PAGING_OPTIONS,
    select: (data) => ({
      ...data,
      pages: data.pages.map(({ items }) => ({
        items: items.map((view) => ({ ...view, id: view.order.id })),
      })),
    }),
  });
}

/** The shop's newest active orders, at most `QUEUE_LIMIT`. */
export function useOrderQueue() {
  return useQuery(listOrdersOptions({ query: { tab: 'upcoming', limit: QUEUE_LIMIT } }));
}

/** Stays pending until the order is refetched, so that a button never offers a stale action. */
export function useOrderAction() {
  const queryClient = useQueryClient();
  return useMutation({
    ...performOrderActionMutation(),
    meta: {
      invalidates: ['activity', 'business', 'products', 'trips', 'wallet'],
      handlesError: true,
    },
    onSuccess: () => invalidateTags(queryClient, ['orders']),
    onError: () => void invalidateTags(queryClient, ['orders']),
  });
}
