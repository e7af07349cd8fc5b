import { useMutation, useQuery } from '@tanstack/react-query';

import { buyPremiumMutation, getMembershipOptions } from './generated/@tanstack/react-query.gen';

export function useMembership() {
  return useQuery({ ...getMembershipOptions(), staleTime: 0 });
}

export function useBuyPremium() {
  return useMutation({ ...buyPremiumMutation(), meta: { handlesError: true } });
}
