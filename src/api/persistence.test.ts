import { dehydrate, QueryClient } from '@tanstack/react-query';

import { serializeCache, shouldSaveQuery } from './persistence';

let queryClient;

beforeEach(() => {
  queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
});

const buildKey = (tag) => [{ tags: [tag] }];

function saveCache() {
  return serializeCache({
    clientState: dehydrate(queryClient, { shouldDehydrateQuery: shouldSaveQuery }),
  });
}

function listSavedTags() {
  return JSON.parse(saveCache()).clientState.queries.map(({ queryKey }) => queryKey[0].tags[0]);
}

test('a moderator’s data is not saved', () => {
  queryClient.setQueryData(buildKey('moderation'), { iban: 'SA03' });

  expect(listSavedTags()).toEqual([]);
});

test('a list keeps only its first page', () => {
  queryClient.setQueryData(buildKey('providers'), { pages: [1, 2], pageParams: [{}, 'cursor'] });

  expect(JSON.parse(saveCache()).clientState.queries[0].state.data.pages).toEqual([1]);
});

test('a full cache drops its oldest queries but not the profile', () => {
  const text = 'x'.repeat(500_000);
  queryClient.setQueryData(buildKey('profile'), {}, { updatedAt: 1 });
  queryClient.setQueryData(buildKey('pets'), { text }, { updatedAt: 2 });
  queryClient.setQueryData(buildKey('bookings'), { text }, { updatedAt: 3 });

  expect(listSavedTags()).toEqual(['profile', 'bookings']);
});

test('a failed refetch saves the data without the error', async () => {
  queryClient.setQueryData(buildKey('pets'), { name: 'Loza' });
  const queryFn = () => Promise.reject({ token: 'secret-token' });
  await queryClient.prefetchQuery({ queryKey: buildKey('pets'), queryFn });

  expect(saveCache()).toContain('Loza');
  expect(saveCache()).not.toContain('secret-token');
});
