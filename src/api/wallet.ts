import { useQuery } from '@tanstack/react-query';

import { getBalanceOptions } from './generated/@tanstack/react-query.gen';

export function useBalance() {
  return useQuery({ ...getBalanceOptions(), staleTime: 0 });
}
