import { useInfiniteQuery } from '@tanstack/react-query';

import type { ListActivityData } from './generated';
import { listActivityInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

export type ActivityTab = NonNullable<NonNullable<ListActivityData['query']>['tab']>;

export function useActivity(tab: ActivityTab) {
  return useInfiniteQuery({
    ...listActivityInfiniteOptions({ query: { tab } }),
    ...PAGING_OPTIONS,
  });
}
