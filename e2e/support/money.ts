import { t } from '@/i18n';

import { callApi, callControl, createProvider, createUser } from './api';
import { createBooking } from './bookings';
import { fillField, tapButton } from './test';

const TYPED_IBAN = 'sa03 8000 0000 6080 1016 7519';

/** Creates an owner, a provider, and their visit that was completed a few hours ago. */
export async function createCompletedVisit() {
  const [owner, provider] = await Promise.all([createUser({ name: 'Reem' }), createProvider()]);
  const booking = await createBooking(owner, provider, { status: 'completed', startInHours: -3 });
  return { owner, provider, booking };
}

export async function createDeliveredOrder() {
  const [owner, courier] = await Promise.all([
    createUser(),
    createUser({ role: 'courier', name: 'Yousef' }),
  ]);
  const order = await callControl('/orders', {
    ownerId: owner.userId,
    courierId: courier.userId,
    stage: 'delivered',
  });
  return { owner, courier, ...order };
}

export async function getSeededProviderId(providerUser) {
  const { business } = await callApi(providerUser, 'GET', '/business');
  return business.listing.id;
}

export function pickStars(page, question, count) {
  return page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: t('common.stars', { count }), exact: true })
    .click();
}

export async function submitWithdrawal(page, amount, iban = TYPED_IBAN) {
  await fillField(page, t('wallet.amount'), amount);
  await fillField(page, t('wallet.iban'), iban);
  await fillField(page, t('wallet.holderName'), 'Sara Al Dosari');
  await tapButton(page, t('wallet.requestWithdrawal'));
}

/** Fills in the closure form and opens its confirmation. */
export async function submitClosure(page) {
  await fillField(page, t('wallet.iban'), TYPED_IBAN);
  await fillField(page, t('wallet.holderName'), 'Sara Al Dosari');
  await tapButton(page, t('wallet.closure.submit'));
}

export async function submitProblemReport(page) {
  await page.getByRole('radio', { name: t('disputes.categories.not_as_described') }).click();
  await fillField(page, t('disputes.text'), 'The visit took five minutes.');
  await tapButton(page, t('disputes.send'));
}
