import { t } from '@/i18n';

import { callApi, callControl, createProvider, createUser } from './support/api';
import {
  completeDecision,
  createCase,
  createModerator,
  createUniqueName,
  selectQueue,
  submitDecision,
  tapCardButton,
} from './support/moderation';
import { expect, fillField, findText, tapButton, test } from './support/test';

async function getPayment({ owner, paymentId }) {
  return callApi(owner, 'GET', `/payments/${paymentId}`);
}

test('Confirm reports a pending charge, and succeeds once it is captured', async ({ openApp }) => {
  const { name, paymentId } = await createCase('payments');
  const page = await openApp(await createModerator(), '/payments');

  await tapCardButton(page, name, 'Confirm');
  await submitDecision(page, 'confirm_payment');
  await expect(findText(page, t('moderation.chargeStatuses.pending'))).toBeVisible();

  await tapCardButton(page, name, 'Confirm');
  await callControl(`/charges/${paymentId}`, { status: 'captured' });
  await completeDecision(page, 'confirm_payment');
  await expect(findText(page, name)).toBeHidden();
});

test('a withdrawal is claimed, and then paid with the bank reference', async ({ openApp }) => {
  const name = createUniqueName();
  const provider = await createUser({ role: 'provider', name });
  await callControl('/moderation/withdrawals', { userId: provider.userId });
  const page = await openApp(await createModerator(), '/payments');

  await selectQueue(page, 'withdrawals');
  await tapCardButton(page, name, 'Start transfer');
  await fillField(page, 'Bank reference', 'FT27010');
  await tapButton(page, 'Record transfer');

  await expect(findText(page, 'Withdrawal paid')).toBeVisible();
  expect((await callApi(provider, 'GET', '/wallet')).totalMinor).toBe(0);
});

test('an absent colleague’s transfer is taken over and released', async ({ openApp }) => {
  const name = createUniqueName();
  const [provider, colleague] = [
    await createUser({ role: 'provider', name }),
    await createModerator(),
  ];
  const { id } = await callControl('/moderation/withdrawals', {
    userId: provider.userId,
    claimantId: colleague.userId,
    claimAgeMinutes: 31,
  });
  const page = await openApp(await createModerator(), '/payments');

  await selectQueue(page, 'withdrawals');
  await tapCardButton(page, name, 'Take over');
  await completeDecision(page, 'take_over_withdrawal');
  await tapCardButton(page, name, 'Release to the team');
  await completeDecision(page, 'release_withdrawal');

  expect(await callApi(colleague, 'POST', `/moderation/withdrawals/${id}/claim`)).toMatchObject({
    id,
  });
});

test('a failed refund is retried and reaches the card', async ({ openApp }) => {
  const refund = await createCase('refunds');
  const page = await openApp(await createModerator(), '/payments');

  await selectQueue(page, 'refunds');
  await tapCardButton(page, refund.name, 'Retry card');
  await completeDecision(page, 'retry_refund');

  await expect.poll(() => getPayment(refund)).toMatchObject({ refundStatus: 'refunded' });
});

test('a dispute is refunded in full', async ({ openApp }) => {
  const dispute = await createCase('disputes');
  const page = await openApp(await createModerator(), '/payments');

  await selectQueue(page, 'disputes');
  await tapCardButton(page, dispute.name, 'Refund in full');
  await completeDecision(page, 'refund_dispute');

  await expect.poll(() => getPayment(dispute)).toMatchObject({ refundStatus: 'refunded' });
});

test('an unassigned trip is given to a courier', async ({ openApp }) => {
  const [name, courierName] = [createUniqueName(), createUniqueName()];
  const owner = await createUser({ name });
  const courier = await createUser({ role: 'courier', name: courierName });
  const { tripId } = await callControl('/orders', { ownerId: owner.userId, stage: 'unassigned' });
  const page = await openApp(await createModerator(), '/operations');

  await selectQueue(page, 'unassignedTrips');
  await tapCardButton(page, name, 'Assign courier');
  await fillField(page, 'Search by name', courierName);
  await expect(findText(page, 'Yousef Al Amri')).toBeHidden();
  await findText(page, courierName).click();
  await completeDecision(page, 'assign_trip');

  expect((await callApi(courier, 'GET', `/trips/${tripId}`)).trip.status).toBe('assigned');
});

test('a failed trip is cancelled with a full refund', async ({ openApp }) => {
  const name = createUniqueName();
  const owner = await createUser({ name });
  const { paymentId } = await callControl('/orders', { ownerId: owner.userId, stage: 'failed' });
  const page = await openApp(await createModerator(), '/operations');

  await tapCardButton(page, name, 'Cancel trip');
  await completeDecision(page, 'cancel_trip');

  expect(await getPayment({ owner, paymentId })).toMatchObject({ refundStatus: 'refunded' });
});

test('a listing is found by name and verified, and the audit log says why', async ({ openApp }) => {
  const name = createUniqueName();
  await createProvider({ provider: { name: { en: name } } });
  const page = await openApp(await createModerator(), '/operations');

  await fillField(page, 'Look up', name);
  await findText(page, name).click();
  await tapButton(page, 'Verify listing');
  await completeDecision(page, 'verify_listing');
  await tapButton(page, 'Moderation history');

  await expect(findText(page, 'Commercial registration checked')).toBeVisible();
  await expect(findText(page, 'Huda Al Salem')).toBeVisible();
});

test('an owner is found by e-mail and granted premium', async ({ openApp }) => {
  const name = createUniqueName();
  const owner = await createUser({ name });
  const page = await openApp(await createModerator(), '/operations');

  await fillField(page, 'Look up', owner.identifier.toUpperCase());
  await findText(page, name).click();
  await findText(page, 'Grant Premium').click();
  await fillField(page, 'Discount (%)', '٢٥');
  await fillField(page, 'Reason', 'Apology');
  await tapButton(page, 'Grant');

  await expect(findText(page, '25% off until')).toBeVisible();
});

test('an invited courier is listed', async ({ openApp }) => {
  const email = `courier-${Date.now()}@example.com`;
  const page = await openApp(await createModerator(), '/couriers');

  await tapButton(page, 'Invite a courier');
  await fillField(page, 'Phone or e-mail', email);
  await fillField(page, 'Reason', 'Licence checked');
  await tapButton(page, 'Send invitation');

  await expect(page.getByRole('button', { name: email })).toContainText('Invited');
});

test('a moderator’s view of a listing offers no Reels', async ({ openApp }) => {
  const { providerId } = await createProvider();

  const page = await openApp(await createModerator(), `/provider?id=${providerId}`);

  await expect(findText(page, 'Directions')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Reels' })).toHaveCount(0);
});
