import { t } from '@/i18n';

import { callApi, createUser } from './support/api';
import { createCompletedVisit, pickStars } from './support/money';
import { expect, fillField, findText, tapButton, test } from './support/test';

test('AC-10 an edited rating updates the average and is marked', async ({ openApp }) => {
  const { owner, provider, booking } = await createCompletedVisit();
  const getAverage = async () =>
    (await callApi(owner, 'GET', `/providers/${provider.providerId}/rating`)).average;
  const page = await openApp(owner, `/booking?id=${booking.id}`);

  await pickStars(page, 'How did it go?', 3);
  await fillField(page, 'Your review', 'Gentle with my cat.');
  await tapButton(page, 'Send rating');
  await expect.poll(getAverage).toBe(3);

  await tapButton(page, 'Edit rating');
  await pickStars(page, 'How did it go?', 5);
  await tapButton(page, 'Send rating');
  await expect(findText(page, 'Edited')).toBeVisible();

  await page.goto(`/provider?id=${provider.providerId}`);
  await expect(findText(page, '5.0')).toBeVisible();
  await expect(findText(page, 'Gentle with my cat.')).toBeVisible();
  await expect(findText(page, 'Edited')).toBeVisible();
});

test('a reader reports a review', async ({ openApp }) => {
  const { owner, provider, booking } = await createCompletedVisit();
  await callApi(owner, 'PUT', `/bookings/${booking.id}/rating`, {
    stars: 1,
    text: 'Buy followers',
  });
  const page = await openApp(await createUser(), `/reviews?providerId=${provider.providerId}`);

  await tapButton(page, 'Report the review by Reem');
  await page.getByRole('radio', { name: t('reports.reasons.spam') }).click();
  await tapButton(page, t('reports.send'));

  await expect(findText(page, t('reports.sent'))).toBeVisible();
});

test('the provider reads the rating on the booking', async ({ openApp }) => {
  const { owner, provider, booking } = await createCompletedVisit();
  await callApi(owner, 'PUT', `/bookings/${booking.id}/rating`, { stars: 4, text: 'On time.' });

  const page = await openApp(provider, `/booking?id=${booking.id}`);

  await expect(findText(page, 'Customer’s rating')).toBeVisible();
  await expect(findText(page, 'On time.')).toBeVisible();
});
