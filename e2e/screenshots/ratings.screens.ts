import { t } from '@/i18n';

import { createProvider, getSeededUser } from '../support/api';
import {
  createCompletedVisit,
  createDeliveredOrder,
  getSeededProviderId,
  pickStars,
} from '../support/money';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

test('reviews', async ({ captureStates, openApp, capture }) => {
  const owner = await getSeededUser('owner');
  const id = await getSeededProviderId(await getSeededUser('clinic'));
  const path = `/reviews?providerId=${id}`;
  const listPage = await captureStates(owner, path, 'reviews', `/providers/${id}/reviews`);
  await listPage.getByRole('radio', { name: t('common.stars', { count: 4 }) }).click();
  await capture(listPage, 'reviews-filtered');

  await listPage.goto(`/provider?id=${id}`);
  await findText(listPage, t('ratings.reviews')).evaluate((element) => element.scrollIntoView());
  await capture(listPage, 'provider');

  const page = await openApp(owner, `/reviews?providerId=${(await createProvider()).providerId}`);
  await expect(findText(page, t('ratings.emptyTitle'))).toBeVisible();
  await capture(page, 'reviews-empty');
});

test('visit rating', async ({ openApp, capture }) => {
  const { owner, booking } = await createCompletedVisit();
  const page = await openApp(owner, `/booking?id=${booking.id}`);
  await pickStars(page, t('ratings.visitQuestion'), 4);
  await capture(page, 'visit-form');

  await tapButton(page, t('ratings.send'));
  await findText(page, t('ratings.edit')).scrollIntoViewIfNeeded();
  await capture(page, 'visit-rated');
});

test('trip rating', async ({ openApp, capture }) => {
  const { owner, orderId } = await createDeliveredOrder();
  const page = await openApp(owner, `/order?id=${orderId}`);
  await pickStars(page, t('ratings.orderQuestion'), 4);
  await capture(page, 'trip-form');

  await pickStars(page, t('ratings.courierQuestion'), 5);
  await tapButton(page, t('ratings.send'));
  await expect(findText(page, t('ratings.courierQuestion'))).toBeHidden();
  await capture(page, 'trip-rated');
});

test('failed cards', async ({ openApp, capture }) => {
  const { owner, booking } = await createCompletedVisit();
  const page = await openApp(owner, `/booking?id=${booking.id}`, {
    beforeLoad: (newPage) => newPage.route(/\/(rating|dispute)$/, (route) => route.abort()),
  });
  await expect(findText(page, t('ratings.loadFailed'))).toBeVisible();
  await capture(page, 'visit-error');
});
