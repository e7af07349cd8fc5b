import { t } from '@/i18n';

import { callApi, createProvider, createUser, getSeededUser } from '../support/api';
import { chooseFile } from '../support/media';
import { chooseCommentOption, createReel, findComment } from '../support/reels';
import { test } from '../support/screenshots';
import { expect, fillField, findText, setOffline, tapButton } from '../support/test';

async function findSeededReel(user, captionStart) {
  const { items } = await callApi(user, 'GET', '/reels?limit=50');
  return items.find(({ caption }) => caption?.startsWith(captionStart));
}

test('feed', async ({ captureStates, capture }) => {
  const page = await captureStates(await getSeededUser('owner'), '/reels', 'feed', '/reels');
  await page
    .getByRole('button', { name: t('reels.pause') })
    .first()
    .click();
  await capture(page, 'feed-paused');
});

test('comments', async ({ captureStates, capture }) => {
  const owner = await getSeededUser('owner');
  const { id } = await findSeededReel(owner, 'First bath');
  const page = await captureStates(owner, `/reel?id=${id}`, 'comments', `/reels/${id}/comments`);

  await tapButton(page, t('reels.moreReplies', { count: 2 }));
  await findComment(page, 'oat shampoo')
    .getByRole('button', { name: t('reels.reply'), exact: true })
    .click();
  await fillField(page, t('reels.addReply'), 'شكرًا لكم');
  await capture(page, 'comments-reply');

  await page
    .getByRole('button', { name: t('reels.commentMenu', { name: 'سارة الدوسري' }) })
    .click();
  await capture(page, 'comments-menu');
  await tapButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toHaveCount(1);
  await chooseCommentOption(page, 'سارة الدوسري', t('reports.report'));
  await page.getByRole('radio').first().click();
  await capture(page, 'report');
});

test('deleted and missing comments', async ({ openApp, capture }) => {
  const owner = await getSeededUser('owner');
  const page = await openApp(owner, `/reel?id=${(await findSeededReel(owner, 'مشمش')).id}`);
  await expect(findText(page, t('reels.commentDeleted'))).toBeVisible();
  await capture(page, 'comments-deleted');

  await page.goto(`/reel?id=${(await findSeededReel(owner, 'الأسبوع')).id}`);
  await expect(findText(page, t('reels.noCommentsTitle'))).toBeVisible();
  await capture(page, 'comments-empty');
});

test('provider feed', async ({ openApp, capture }) => {
  const provider = await createProvider();
  const page = await openApp(
    await createUser(),
    `/provider-reels?providerId=${provider.providerId}`,
  );
  await expect(findText(page, t('reels.emptyTitle'))).toBeVisible();
  await capture(page, 'provider-empty');

  const reel = await createReel(provider);
  await page.route(reel.media.url, (route) => route.abort());
  await page.reload();
  await expect(findText(page, t('media.playbackFailed'))).toBeVisible();
  await capture(page, 'provider-playback-failed');
  await callApi(provider, 'DELETE', `/reels/${reel.id}`);
});

test('posting', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/post-reel');
  await expect(findText(page, t('reels.chooseVideo'))).toBeVisible();
  await capture(page, 'post-empty');

  await chooseFile(page, 'video', () => tapButton(page, t('reels.chooseVideo')));
  await capture(page, 'post-uploading');
  await expect(findText(page, t('reels.uploaded'))).toBeVisible({ timeout: 45_000 });
  await capture(page, 'post-ready');
  await setOffline(page, true);
  await capture(page, 'post-offline');
});
