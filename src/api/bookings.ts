import { useInfiniteQuery } from '@tanstack/react-query';

import { listPetVisitsInfiniteOptions } from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

export function usePetVisits(petId: string) {
  return useInfiniteQuery({
    ...listPetVisitsInfiniteOptions({ path: { id: petId } }),
    ...PAGING_OPTIONS,
  });
}
