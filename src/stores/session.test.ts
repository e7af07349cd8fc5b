import AsyncStorage from '@react-native-async-storage/async-storage';
import { CanceledError } from 'axios';

import { configureApiClient } from '@/api/client';
import { listPets } from '@/api/generated';
import { installTestAdapters } from '@/testing/adapters';
import { mockApi } from '@/testing/api';

import { setPlace, useLocation } from './location';
import { endSession, startSession, useSession } from './session';
import { createUserStorage } from './userStorage';

const NOURA = { token: 'first-token', userId: 'noura' };
const FAISAL = { token: 'second-token', userId: 'faisal' };
const RIYADH = { latitude: 24.7, longitude: 46.7, nameEn: 'Riyadh', nameAr: 'الرياض' };
const INVALID_TOKEN = [401, { code: 'invalid_token' }];

let adapters;

beforeAll(() => configureApiClient('http://127.0.0.1'));
beforeEach(async () => {
  adapters = installTestAdapters();
  await startSession(NOURA);
});
afterEach(endSession);

test('the crash reporter gets only the user id', () => {
  expect(adapters.crashReporter.setUserId.mock.calls).toEqual([['noura']]);
});

test('sign-out erases the user’s stored data', async () => {
  setPlace(RIYADH);

  await endSession();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(useLocation.getState().place).toBeNull();
});

test('a cache write that arrives after sign-out is dropped', async () => {
  const storage = createUserStorage(NOURA.userId);
  await endSession();

  await storage.setItem('cache', 'pets');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a rejected token ends the session', async () => {
  mockApi({ 'GET /pets': () => INVALID_TOKEN });

  await expect(listPets()).rejects.toThrow();

  expect(useSession.getState().session).toBeNull();
});

test('a late rejection of the previous token keeps the next session', async () => {
  mockApi({
    'GET /pets': async () => {
      await endSession();
      await startSession(FAISAL);
      return INVALID_TOKEN;
    },
  });

  await expect(listPets()).rejects.toThrow();

  expect(useSession.getState().session).toEqual(FAISAL);
});

test('a late response to the previous user is cancelled', async () => {
  mockApi({
    'GET /pets': async () => {
      await endSession();
      await startSession(FAISAL);
      return [200, { items: [] }];
    },
  });

  await expect(listPets()).rejects.toBeInstanceOf(CanceledError);
});
