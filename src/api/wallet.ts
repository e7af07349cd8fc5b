import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  getBalanceOptions,
  getWalletOverviewOptions,
  listWalletTransactionsInfiniteOptions,
  requestWithdrawalMutation,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

// A pending earning becomes available without an event, so a cached balance is always stale.
const BALANCE_OPTIONS = { staleTime: 0 };

export function useBalance() {
  return useQuery({ ...getBalanceOptions(), ...BALANCE_OPTIONS });
}

export function useWalletOverview() {
  return useQuery({ ...getWalletOverviewOptions(), ...BALANCE_OPTIONS });
}

export function useWalletTransactions() {
  return useInfiniteQuery({
    ...listWalletTransactionsInfiniteOptions(),
    ...PAGING_OPTIONS,
    ...BALANCE_OPTIONS,
  });
}

export function useRequestWithdrawal() {
  return useMutation({
    ...requestWithdrawalMutation(),
    meta: { invalidates: ['deletion', 'wallet'], handlesError: true },
  });
}
