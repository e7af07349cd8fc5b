import { t } from '@/i18n';

import { callApi, createUser } from '../support/api';
import { findPayButton, payByCard } from '../support/bookings';
import { test } from '../support/screenshots';
import { expect, findText } from '../support/test';

test('card payment', async ({ captureStates, capture }) => {
  const page = await captureStates(await createUser(), '/premium', 'offer', '/premium');

  await payByCard(page, 'declined');
  await expect(findText(page, t('payments.failures.payment_declined'))).toBeVisible();
  await capture(page, 'declined');

  await payByCard(page, 'pending');
  await expect(findText(page, t('payments.statuses.under_review'))).toBeVisible();
  await capture(page, 'under-review');
});

test('granted discount', async ({ openApp, capture }) => {
  const [owner, moderator] = [await createUser(), await createUser({ role: 'moderator' })];
  await callApi(moderator, 'POST', `/moderation/accounts/${owner.userId}/premium`, {
    discountPercent: 25,
    dayCount: 90,
    reason: 'Goodwill',
  });
  const page = await openApp(owner, '/premium');
  await expect(findText(page, t('premium.grantedNote'))).toBeVisible();
  await capture(page, 'granted');
});

test('extension', async ({ openApp, capture }) => {
  const page = await openApp(
    await createUser({ isPremium: true, walletMinor: 24_000 }),
    '/premium',
  );
  await expect(findText(page, t('payments.methods.wallet'))).toBeVisible();
  await capture(page, 'member');

  await findPayButton(page).click();
  await expect(findText(page, t('premium.paidTitle'))).toBeVisible();
  await capture(page, 'paid');
});
