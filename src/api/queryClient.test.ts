import { mockApi } from '@/testing/api';

import { getPetOptions } from './generated/@tanstack/react-query.gen';
import { createQueryClient } from './queryClient';

const PET = { id: 'pet', name: 'Mishmish' };

async function refetchPet(response) {
  const queryClient = createQueryClient();
  const options = { ...getPetOptions({ path: { id: PET.id } }), staleTime: 0, gcTime: Infinity };
  mockApi({ 'GET /pets/pet': () => [200, PET] });
  await queryClient.prefetchQuery(options);
  mockApi({ 'GET /pets/pet': () => response });
  await queryClient.prefetchQuery({ ...options, retry: false });
  return queryClient.getQueryData(options.queryKey);
}

test('a record that no longer exists leaves the cache', async () => {
  expect(await refetchPet([404, { code: 'not_found' }])).toBeUndefined();
});

test('a record stays cached when its refetch fails for another reason', async () => {
  expect(await refetchPet([500, {}])).toEqual(PET);
});
