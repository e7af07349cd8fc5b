import { randomUUID } from 'node:crypto';

import { callApi, createProvider, createUser } from './support/api';
import { chooseFile } from './support/media';
import {
  chooseCommentOption,
  createComment,
  createReel,
  findComment,
  findComments,
  findVote,
} from './support/reels';
import { expect, fillField, findText, tapButton, test } from './support/test';

const createUniqueText = (prefix) => `${prefix} ${randomUUID().slice(0, 8)}`;

/** Opens the queue in a window that fits every case, because the newest one is last. */
async function openReportQueue(openApp) {
  const moderator = await createUser({ role: 'moderator' });
  return openApp(moderator, '/reports', { viewport: { width: 390, height: 6000 } });
}

test('AC-08 a pinned comment that is liked, then disliked, is first with 0 and 1', async ({
  openApp,
}) => {
  const creator = await createUser();
  const reel = await createReel(creator);
  await createComment(await createUser({ name: 'Lina' }), reel, 'So gentle');
  await createComment(await createUser({ name: 'Omar' }), reel, 'Large breeds too?');

  const creatorPage = await openApp(creator, `/reel?id=${reel.id}`);
  await findComment(creatorPage, 'So gentle').getByText('So gentle').click({ delay: 700 });
  await creatorPage.getByRole('button', { name: 'Pin to top' }).click();
  await expect(findComment(creatorPage, 'So gentle')).toContainText('Pinned');

  const page = await openApp(await createUser(), `/reel?id=${reel.id}`);
  const comment = findComment(page, 'So gentle');
  await findVote(comment, 'like', 0).click();
  await expect(findVote(comment, 'like', 1)).toBeChecked();
  const savedDislike = page.waitForResponse(
    (response) => response.request().postData()?.includes('dislike') ?? false,
  );
  await findVote(comment, 'dislike', 0).click();
  await savedDislike;
  await page.reload();

  await expect(findVote(comment, 'dislike', 1)).toBeChecked();
  await expect(findVote(comment, 'like', 0)).not.toBeChecked();
  const otherBox = await findComment(page, 'Large breeds too?').boundingBox();
  expect((await comment.boundingBox()).y).toBeLessThan(otherBox.y);
});

test('AC-09 three reports hide a comment and queue it for a moderator', async ({ openApp }) => {
  const body = createUniqueText('Win a free phone');
  const reel = await createReel(await createUser());
  await createComment(await createUser({ name: 'Spammer' }), reel, body);

  let page;
  for (let reportCount = 0; reportCount < 3; reportCount += 1) {
    await page?.close();
    page = await openApp(await createUser(), `/reel?id=${reel.id}`);
    await chooseCommentOption(page, 'Spammer', 'Report');
    await page.getByRole('radio', { name: 'Spam or scam' }).click();
    await tapButton(page, 'Send report');
    await expect(findText(page, 'Thank you. We’ll take a look.')).toBeVisible();
  }
  await expect(findText(page, 'No comments yet')).toBeVisible();

  const moderatorPage = await openReportQueue(openApp);
  const card = moderatorPage.getByRole('article').filter({ hasText: body });
  await expect(card).toContainText('3 reports');
  await expect(card).toContainText('Hidden automatically');
});

test('a moderator suspends an author and hides their reel', async ({ openApp }) => {
  const name = createUniqueText('Author');
  const reel = await createReel(await createUser({ name }));
  const report = { target: 'reel', targetId: reel.id, reason: 'animal_abuse' };
  await callApi(await createUser(), 'POST', '/reports', report);
  const page = await openReportQueue(openApp);
  const card = page.getByRole('article', { name });

  await tapButton(page, `Actions for ${name}`);
  await page.getByRole('button', { name: 'Suspend account' }).click();
  const suspensionSheet = page.getByRole('dialog', { name: /Suspend/ });
  await suspensionSheet.getByRole('textbox').fill('Cruelty');
  await suspensionSheet.getByRole('button', { name: /Suspend/ }).click();
  await expect(card).toContainText('Account suspended');
  await card.getByRole('button', { name: 'Hide' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Hide' }).click();

  await expect(card).toBeHidden();
});

test('a user posts a reel, then deletes it', async ({ openApp }) => {
  const caption = createUniqueText('First swim');
  const page = await openApp(await createUser(), '/post-reel');

  await chooseFile(page, 'video', () => tapButton(page, 'Record or choose a video'));
  await fillField(page, 'Caption', caption);
  await expect(findText(page, 'Ready to post')).toBeVisible({ timeout: 45_000 });
  await tapButton(page, 'Post');
  const reel = page.getByRole('article').filter({ hasText: caption });
  await reel.getByRole('button', { name: 'Reel options' }).click();
  await page.getByRole('button', { name: 'Delete reel' }).click();
  await tapButton(page, 'Delete');

  await expect(reel).toBeHidden();
});

test('a reply stays under "Comment deleted"', async ({ openApp }) => {
  const user = await createUser({ name: 'Lina' });
  const reel = await createReel(await createUser());
  const page = await openApp(user, `/reel?id=${reel.id}`);

  await fillField(page, 'Add a comment', 'Open on Fridays?');
  await tapButton(page, 'Send');
  await findComment(page, 'Open on Fridays?').getByRole('button', { name: 'Reply' }).click();
  await fillField(page, 'Add a reply', 'Found it, they are');
  await tapButton(page, 'Send');
  await expect(findText(page, '2 comments')).toBeVisible();
  await findComment(page, 'Open on Fridays?').getByRole('button', { name: 'Options' }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await tapButton(page, 'Delete');

  await expect(findText(page, 'Comment deleted')).toBeVisible();
  await expect(findComments(page)).toHaveText([/Found it, they are/]);
});

test('a blocked user’s comment is hidden until they are unblocked', async ({ openApp }) => {
  const reel = await createReel(await createUser());
  await createComment(await createUser({ name: 'Omar' }), reel, 'Rude remark');
  const page = await openApp(await createUser(), `/reel?id=${reel.id}`);

  await chooseCommentOption(page, 'Omar', 'Block');
  await tapButton(page, 'Block');
  await expect(findText(page, 'No comments yet')).toBeVisible();

  await page.goto('/blocked-users');
  await tapButton(page, 'Unblock Omar');
  await tapButton(page, 'Unblock');
  await expect(findText(page, 'You haven’t blocked anyone')).toBeVisible();
  await page.goto(`/reel?id=${reel.id}`);
  await expect(findComment(page, 'Rude remark')).toBeVisible();
});

test('a provider’s feed plays only the visible reel, and Book stops it', async ({ openApp }) => {
  const provider = await createProvider();
  for (const caption of ['Fourth', 'Third', 'Second', 'First']) await createReel(provider, caption);
  const page = await openApp(
    await createUser(),
    `/provider-reels?providerId=${provider.providerId}`,
  );
  const findReel = (caption) => page.getByRole('article').filter({ hasText: caption });
  const listPlayingReels = () =>
    page
      .locator('video')
      .evaluateAll((videos) =>
        videos.filter((video) => !video.paused).map((video) => video.closest('article').innerText),
      );
  await expect.poll(listPlayingReels).toEqual([expect.stringContaining('First')]);

  await page.mouse.move(195, 400);
  await page.mouse.wheel(0, 600);
  await expect.poll(listPlayingReels).toEqual([expect.stringContaining('Second')]);
  await expect(findReel('Second')).toBeInViewport({ ratio: 0.99 });
  await expect(page.locator('video')).toHaveCount(3);

  await findReel('Second').getByRole('button', { name: 'Book' }).click();
  await expect(page).toHaveURL(new RegExp(`booking-form\\?providerId=${provider.providerId}`));
  await expect(page.locator('video')).toHaveCount(0);
});

test('Back closes the comments, and keeps the reel and the draft', async ({ openApp }) => {
  const reel = await createReel(await createUser());
  const page = await openApp(await createUser(), `/reel?id=${reel.id}`);
  await fillField(page, 'Add a comment', 'Unfinished');

  await page.getByRole('textbox', { name: 'Add a comment' }).blur();
  // The preview's stand-in for Android's Back.
  await page.keyboard.press('Escape');
  await tapButton(page, '0 comments');

  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('Unfinished');
});
