import { t } from '@/i18n';

import { createUser, getSeededUser } from '../support/api';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

test('pet list', async ({ captureStates }) => {
  await captureStates(await getSeededUser('owner'), '/pets', 'list', '/pets');
});

test('first pet', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/pets');
  await expect(findText(page, t('pets.emptyTitle'))).toBeVisible();
  await capture(page, 'list-empty');

  await tapButton(page, t('pets.add'));
  await tapButton(page, t('common.save'));
  await expect(findText(page, t('common.fieldErrors.required'))).toBeVisible();
  await capture(page, 'form-invalid');
});
