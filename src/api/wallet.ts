import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { endSession } from '@/stores/session';

import {
  getBalanceOptions,
  getWalletOverviewOptions,
  listWalletTransactionsInfiniteOptions,
  requestClosureMutation,
  requestWithdrawalMutation,
} from './generated/@tanstack/react-query.gen';
import { invalidateTags, PAGING_OPTIONS } from './queryClient';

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

export function useRequestClosure() {
  const queryClient = useQueryClient();
  return useMutation({
    ...requestClosureMutation(),
    meta: { handlesError: true },
    onSuccess: () => {
      showToast(t('wallet.closure.done'));
      return endSession();
    },
    onError: () => void invalidateTags(queryClient, ['wallet']),
  });
}
