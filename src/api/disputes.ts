import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getDisputeStateOptions,
  getDisputeStateQueryKey,
  openDisputeMutation,
} from './generated/@tanstack/react-query.gen';

export function useDisputeState(paymentId: string) {
  return useQuery(getDisputeStateOptions({ path: { id: paymentId } }));
}

export function useOpenDispute() {
  const queryClient = useQueryClient();
  return useMutation({
    ...openDisputeMutation(),
    meta: { invalidates: ['bookings', 'disputes', 'orders'], handlesError: true },
    onSuccess: (data, { path }) =>
      queryClient.setQueryData(getDisputeStateQueryKey({ path }), data),
  });
}
