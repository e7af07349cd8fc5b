import { t } from '@/i18n';

import { createUser, getSeededUser } from '../support/api';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

test('inbox', async ({ captureStates }) => {
  await captureStates(await getSeededUser('owner'), '/notifications', 'inbox', '/notifications');
});

test('empty inbox', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/notifications');
  await expect(findText(page, t('notifications.emptyTitle'))).toBeVisible();
  await capture(page, 'inbox-empty');
  await tapButton(page, t('notifications.permission.action'));
  await expect(findText(page, t('notifications.permission.refusedTitle'))).toBeVisible();
  await capture(page, 'permission-refused');
});
