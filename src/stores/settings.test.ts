import AsyncStorage from '@react-native-async-storage/async-storage';

import { getLanguage } from '@/i18n';
import { installTestAdapters } from '@/testing/adapters';

import { restoreSettings, switchLanguage, useSettings } from './settings';

beforeEach(async () => {
  await useSettings.setState(useSettings.getInitialState());
  await AsyncStorage.clear();
});

test('switching to Arabic reloads right to left', async () => {
  const { layoutDirection } = installTestAdapters();

  await switchLanguage('ar');

  expect(layoutDirection.reloadWithDirection.mock.calls).toEqual([[true]]);
});

test('a direction that is still wrong after the reload causes no second reload', async () => {
  const { layoutDirection } = installTestAdapters();
  await switchLanguage('ar');

  await restoreSettings();

  expect(layoutDirection.reloadWithDirection).toHaveBeenCalledTimes(1);
  expect(getLanguage()).toBe('ar');
});

test('a first launch in Arabic with the wrong direction reloads once', async () => {
  const { layoutDirection } = installTestAdapters();
  await useSettings.setState({ language: 'ar' });

  await restoreSettings();

  expect(layoutDirection.reloadWithDirection.mock.calls).toEqual([[true]]);
});
