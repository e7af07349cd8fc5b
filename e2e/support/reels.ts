import { t } from '@/i18n';

import { API_URL } from './addresses';
import { callApi } from './api';
import { createMedia } from './media';

export async function createReel(author, caption = 'Bath time') {
  const media = await createMedia(author, 'video');
  return callApi(author, 'POST', '/reels', { mediaId: media.id, caption });
}

export function createComment(author, reel, body, parent?) {
  return callApi(author, 'POST', `/reels/${reel.id}/comments`, { body, parentId: parent?.id });
}

export function findComments(page) {
  return page.getByRole('dialog', { name: t('reels.comments') }).getByRole('article');
}

export function findComment(page, body) {
  return findComments(page).filter({ hasText: body });
}

export function findVote(comment, value: 'like' | 'dislike', count) {
  return comment.getByRole('switch', {
    name: t(`reels.votes.${value}`, { number: count }),
    exact: true,
  });
}

/** Opens the menu of the comment by `name`, and taps the option `label`. */
export async function chooseCommentOption(page, name, label) {
  await page.getByRole('button', { name: t('reels.commentMenu', { name }) }).click();
  await page.getByRole('dialog', { name }).getByRole('button', { name: label }).click();
}

/** Answers the page's requests for the list at `apiPath` with no items. */
export function stubEmptyList(page, apiPath) {
  return page.route(
    (url) => url.origin === API_URL && url.pathname === apiPath,
    (route) =>
      route.fulfill({
        json: { items: [], nextCursor: null },
        headers: { 'Access-Control-Allow-Origin': '*' },
      }),
  );
}
