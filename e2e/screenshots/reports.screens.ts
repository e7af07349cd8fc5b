import { t } from '@/i18n';

import { callApi, createProvider, createUser, getSeededUser } from '../support/api';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

test('queue', async ({ captureStates, capture }) => {
  const moderator = await getSeededUser('moderator');
  const page = await captureStates(moderator, '/reports', 'queue', '/reports');

  await page.getByRole('radio', { name: t('reports.filters.message') }).click();
  await expect(findText(page, t('reports.emptyTitle'))).toBeVisible();
  await capture(page, 'queue-empty');

  await page.getByRole('radio', { name: t('reports.filters.reel') }).click();
  await capture(page, 'queue-reels');
  await tapButton(page, t('reports.hide.action'));
  await capture(page, 'hide');
});

test('blocked accounts', async ({ openApp, captureStates, capture }) => {
  const user = await createUser();
  const page = await openApp(user, '/blocked-users');
  await expect(findText(page, t('reports.noBlocksTitle'))).toBeVisible();
  await capture(page, 'blocked-empty');

  for (const { userId } of [
    await createUser({ name: 'عبدالله الغامدي' }),
    await createProvider(),
  ]) {
    await callApi(user, 'PUT', `/blocks/${userId}`);
  }
  await captureStates(user, '/blocked-users', 'blocked', '/blocks');
});
