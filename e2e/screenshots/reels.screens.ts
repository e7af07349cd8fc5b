import { t } from '@/i18n';

import { API_URL } from '../support/addresses';
import { callApi, createProvider, createUser, getSeededUser } from '../support/api';
import { chooseFile } from '../support/media';
import {
  chooseCommentOption,
  createComment,
  createReel,
  findComment,
  stubEmptyList,
} from '../support/reels';
import { test } from '../support/screenshots';
import { expect, fillField, findText, setOffline, tapButton } from '../support/test';

// In parallel, a reel that one test posts would appear in the feed that another captures.
test.describe.configure({ mode: 'default' });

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
  await page
    .getByRole('button', { name: t('reels.reelMenu') })
    .first()
    .click();
  await capture(page, 'feed-menu');
});

test('empty feed', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/reels', {
    beforeLoad: (newPage) => stubEmptyList(newPage, '/reels'),
  });
  await expect(findText(page, t('reels.emptyTitle'))).toBeVisible();
  await capture(page, 'feed-empty');
});

test('own reel with long texts', async ({ openApp, capture }) => {
  const name = 'Abdulrahman bin Abdulaziz Al-Muhaidib';
  const author = await createUser({ name });
  const caption = `${t('reels.publicNote')} `.repeat(4);
  const reel = await createReel(author, caption);
  await createComment(author, reel, t('reels.publicNote'));
  const page = await openApp(author, `/reel?id=${reel.id}`);
  await expect(findText(page, t('reels.creator'))).toBeVisible();
  await capture(page, 'own-comments');

  await page.getByRole('button', { name: t('reels.commentMenu', { name }) }).click();
  await capture(page, 'own-comment-menu');
  await tapButton(page, t('common.delete'));
  await capture(page, 'own-comment-delete');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('common.close'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await findText(page, caption).click();
  await capture(page, 'own-caption');

  await tapButton(page, t('reels.reelMenu'));
  await tapButton(page, t('reels.delete'));
  await capture(page, 'own-delete');
  await tapButton(page, t('common.delete'));
  await expect(findText(page, t('common.notFoundTitle'))).toBeVisible();
  await capture(page, 'own-deleted');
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
  await findText(page, t('reels.commentDeleted')).scrollIntoViewIfNeeded();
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

  await page.route(`${API_URL}/media`, (route) => route.abort());
  await chooseFile(page, 'video', () => tapButton(page, t('reels.chooseVideo')));
  await capture(page, 'post-uploading');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'post-failed');
  await page.unroute(`${API_URL}/media`);
  await tapButton(page, t('common.retry'));
  await expect(findText(page, t('reels.uploaded'))).toBeVisible({ timeout: 45_000 });
  await capture(page, 'post-ready');
  await setOffline(page, true);
  await capture(page, 'post-offline');
});
