import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import {
  assignTrip,
  cancelTrip,
  decideDispute,
  decidePayment,
  type DisputeDecisionRequest,
  type ListingActionRequest,
  type PaymentDecisionRequest,
  performAccountAction,
  performListingAction,
  rejectWithdrawal,
  releaseWithdrawal,
  takeOverWithdrawal,
} from './generated';
import {
  claimWithdrawalMutation,
  countQueuesOptions,
  findRecordsOptions,
  getAccountOptions,
  getPurchaseOptions,
  grantPremiumMutation,
  inviteCourierMutation,
  listAuditEntriesInfiniteOptions,
  listCouriersInfiniteOptions,
  listFailedRefundsInfiniteOptions,
  listFailedTripsInfiniteOptions,
  listOpenDisputesInfiniteOptions,
  listPaymentsInReviewInfiniteOptions,
  listRequestedWithdrawalsInfiniteOptions,
  listUnassignedTripsInfiniteOptions,
  listUnverifiedListingsInfiniteOptions,
  payWithdrawalMutation,
} from './generated/@tanstack/react-query.gen';
import { useProfile } from './profile';
import { PAGING_OPTIONS } from './queryClient';

// No socket event announces a new item, or one that another moderator has decided.
const POLL_INTERVAL_MS = 30_000;
const QUEUE_OPTIONS = { ...PAGING_OPTIONS, refetchInterval: POLL_INTERVAL_MS, staleTime: 0 };
const ACTION_META = { invalidates: ['moderation', 'reports', 'providers'], handlesError: true };

/** An action that needs only a reason. `id` is that of the record which the action names. */
export type Decision =
  | {
      action:
        | PaymentDecisionRequest['action']
        | DisputeDecisionRequest['action']
        | ListingActionRequest['action']
        | 'reject_withdrawal'
        | 'release_withdrawal'
        | 'take_over_withdrawal'
        | 'cancel_trip'
        | 'suspend_account'
        | 'restore_account';
      id: string;
    }
  | { action: 'assign_trip'; id: string; courierId: string };

function sendDecision(decision: Decision, reason: string): Promise<unknown> {
  const path = { id: decision.id };
  switch (decision.action) {
    case 'confirm_payment':
    case 'fail_payment':
    case 'retry_refund':
    case 'refund_to_wallet':
      return decidePayment({ path, body: { action: decision.action, reason } });
    case 'refund_dispute':
    case 'reject_dispute':
      return decideDispute({ path, body: { action: decision.action, reason } });
    case 'verify_listing':
    case 'unverify_listing':
    case 'suspend_listing':
    case 'restore_listing':
      return performListingAction({ path, body: { action: decision.action, reason } });
    case 'suspend_account':
      return performAccountAction({ path, body: { action: 'suspend', reason } });
    case 'restore_account':
      return performAccountAction({ path, body: { action: 'restore', reason } });
    case 'reject_withdrawal':
      return rejectWithdrawal({ path, body: { reason } });
    case 'release_withdrawal':
      return releaseWithdrawal({ path, body: { reason } });
    case 'take_over_withdrawal':
      return takeOverWithdrawal({ path, body: { reason } });
    case 'cancel_trip':
      return cancelTrip({ path, body: { reason } });
    case 'assign_trip':
      return assignTrip({ path, body: { courierId: decision.courierId, reason } });
  }
}

export function useSendDecision(decision: Decision) {
  return useMutation({
    mutationFn: (reason: string) => sendDecision(decision, reason),
    meta: ACTION_META,
  });
}

/** Its result holds the whole IBAN, which no query returns and the phone never stores. */
export function useClaimWithdrawal() {
  return useMutation({ ...claimWithdrawalMutation(), meta: { invalidates: ['moderation'] } });
}

export function usePayWithdrawal() {
  return useMutation({ ...payWithdrawalMutation(), meta: ACTION_META });
}

export function useGrantPremium() {
  return useMutation({ ...grantPremiumMutation(), meta: ACTION_META });
}

export function useInviteCourier() {
  return useMutation({ ...inviteCourierMutation(), meta: ACTION_META });
}

export function useQueueCounts() {
  const enabled = useProfile().role === 'moderator';
  return useQuery({ ...countQueuesOptions(), enabled, refetchInterval: POLL_INTERVAL_MS }).data;
}

/** Returns each tab's number of urgent items. Other roles get zeros, without a request. */
export function useQueueBadges() {
  const counts = useQueueCounts();
  if (!counts) return { Payments: 0, Operations: 0 };
  return {
    Payments: counts.payments + counts.withdrawals + counts.refunds + counts.disputes,
    Operations: counts.failedTrips + counts.unassignedTrips,
  };
}

export function usePaymentsInReview() {
  return useInfiniteQuery({ ...listPaymentsInReviewInfiniteOptions(), ...QUEUE_OPTIONS });
}

export function useRequestedWithdrawals() {
  return useInfiniteQuery({ ...listRequestedWithdrawalsInfiniteOptions(), ...QUEUE_OPTIONS });
}

export function useFailedRefunds() {
  return useInfiniteQuery({ ...listFailedRefundsInfiniteOptions(), ...QUEUE_OPTIONS });
}

export function useOpenDisputes() {
  return useInfiniteQuery({ ...listOpenDisputesInfiniteOptions(), ...QUEUE_OPTIONS });
}

export function useFailedTrips() {
  return useInfiniteQuery({ ...listFailedTripsInfiniteOptions(), ...QUEUE_OPTIONS });
}

export function useUnassignedTrips() {
  return useInfiniteQuery({ ...listUnassignedTripsInfiniteOptions(), ...QUEUE_OPTIONS });
}

export function useUnverifiedListings() {
  return useInfiniteQuery({ ...listUnverifiedListingsInfiniteOptions(), ...QUEUE_OPTIONS });
}

export function useCouriers(query: string, isAssignable: boolean) {
  return useInfiniteQuery({
    ...listCouriersInfiniteOptions({ query: { query, isAssignable } }),
    ...PAGING_OPTIONS,
    placeholderData: keepPreviousData,
  });
}

export function useAuditEntries(userId?: string) {
  return useInfiniteQuery({
    ...listAuditEntriesInfiniteOptions({ query: { userId } }),
    ...PAGING_OPTIONS,
  });
}

export function useLookup(query: string) {
  return useQuery({ ...findRecordsOptions({ query: { query } }), gcTime: 0 });
}

export function useAccount(id: string) {
  return useQuery(getAccountOptions({ path: { id } }));
}

export function usePurchase(id: string) {
  return useQuery(getPurchaseOptions({ path: { id } }));
}
