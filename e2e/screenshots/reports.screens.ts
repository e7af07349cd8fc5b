import { t } from '@/i18n';

import { callApi, createProvider, createUser, getSeededUser } from '../support/api';
import { createConversation, createMessages, reportMessage } from '../support/chat';
import { createMedia } from '../support/media';
import { stubEmptyList } from '../support/reels';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

test('queue', async ({ captureStates, capture }) => {
  const moderator = await getSeededUser('moderator');
  const page = await captureStates(moderator, '/reports', 'queue', '/reports');

  await page.getByRole('radio', { name: t('reports.filters.review') }).click();
  await capture(page, 'queue-reviews');
  await page.getByRole('radio', { name: t('reports.filters.reel') }).click();
  await capture(page, 'queue-reels');
  await tapButton(page, t('reports.hide.action'));
  await capture(page, 'hide');
  await tapButton(page, t('common.close'));

  await stubEmptyList(page, '/reports');
  await page.getByRole('radio', { name: t('reports.filters.comment') }).click();
  await expect(findText(page, t('reports.emptyTitle'))).toBeVisible();
  await capture(page, 'queue-empty');
});

test('reported messages', async ({ openApp, capture }) => {
  const { owner, provider, id } = await createConversation();
  await createMessages(owner, id, [
    { mediaId: (await createMedia(owner, 'voice')).id },
    { mediaId: (await createMedia(owner, 'photo')).id, body: 'Pay me outside the app' },
  ]);
  for (const sequence of [1, 2]) await reportMessage(provider, id, sequence);
  const page = await openApp(await getSeededUser('moderator'), '/reports');

  await page.getByRole('radio', { name: t('reports.filters.message') }).click();
  await capture(page, 'queue-messages');
  const card = page.getByRole('article').first();
  await card.getByRole('button', { name: t('reports.authorMenu', { name: 'Noura' }) }).click();
  await capture(page, 'author-menu');
  await tapButton(page, t('common.close'));
  await card.getByRole('button', { name: t('reports.dismiss.action') }).click();
  await capture(page, 'dismiss');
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
  const listPage = await captureStates(user, '/blocked-users', 'blocked', '/blocks');
  await tapButton(listPage, t('reports.unblockUser', { name: 'عبدالله الغامدي' }));
  await capture(listPage, 'unblock');
});
