import { callApi, createUser } from './support/api';
import { findPayButton, payByCard } from './support/bookings';
import { expect, findText, test } from './support/test';

test('an owner buys Premium by card after a declined attempt', async ({ openApp }) => {
  const owner = await createUser();
  const page = await openApp(owner, '/premium');

  await payByCard(page, 'declined');
  await expect(findText(page, 'Your card was declined')).toBeVisible();
  await payByCard(page, 'captured');

  await expect(findText(page, 'Active until')).toBeVisible();
  expect((await callApi(owner, 'GET', '/me')).premiumDiscountPercent).toBe(10);
});

test('a member extends Premium from the wallet in one tap', async ({ openApp }) => {
  const owner = await createUser({ isPremium: true, walletMinor: 5000 });
  const { offer } = await callApi(owner, 'GET', '/premium');
  const page = await openApp(owner, '/premium');

  await findPayButton(page).click();

  await expect(findText(page, 'You’re all set')).toBeVisible();
  expect((await callApi(owner, 'GET', '/premium')).endsAt).toBe(offer.endsAt);
});
