import { t } from '@/i18n';

import { API_URL } from '../support/addresses';
import { callApi, callControl, createUser, getSeededUser, LOGINS } from '../support/api';
import { createModerator, selectQueue } from '../support/moderation';
import { test } from '../support/screenshots';
import { expect, fillField, findText, tapButton } from '../support/test';

function tapFirstButton(page, name) {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function closeSheet(page) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Keeps the items that match `isKept`, since all tests share the queues. */
function filterQueue(page, path, isKept) {
  return page.route(`${API_URL}/moderation/${path}`, async (route) => {
    const response = await route.fetch({ url: `${route.request().url()}?limit=50` });
    const items = (await response.json()).items.filter(isKept);
    await route.fulfill({ response, json: { items, nextCursor: null } });
  });
}

test('payments tab', async ({ captureStates, capture }) => {
  const moderator = await getSeededUser('moderator');
  const page = await captureStates(moderator, '/payments', 'review', '/moderation/payments');

  await selectQueue(page, 'refunds');
  await capture(page, 'refunds');
  await selectQueue(page, 'withdrawals');
  await capture(page, 'withdrawals');
  await selectQueue(page, 'disputes');
  await capture(page, 'disputes');
  await tapFirstButton(page, t('moderation.buttons.refund'));
  await capture(page, 'disputes-refund');
});

test('withdrawal claims', async ({ openApp, capture }) => {
  const [moderator, colleague] = [await createModerator(), await createModerator()];
  const createWithdrawal = async (name, claim) => {
    const { userId } = await createUser({ role: 'provider', name });
    return (await callControl('/moderation/withdrawals', { userId, ...claim })).id;
  };
  const createClaim = (name, claimAgeMinutes) =>
    createWithdrawal(name, { claimantId: colleague.userId, claimAgeMinutes });
  const closingOwner = await createUser({
    name: 'عبدالرحمن بن عبدالعزيز الشمري',
    walletMinor: 1_245_000,
  });
  const closure = await callApi(closingOwner, 'POST', '/me/closure', {
    amountMinor: 1_245_000,
    iban: 'SA0380000000608010167519',
    holderName: 'Abdulrahman Abdulaziz Al Shammari',
  });
  const ids = [closure.id, await createClaim('Rania Al Harbi', 45), await createClaim('Maha', 5)];
  const page = await openApp(moderator, '/payments', {
    beforeLoad: (newPage) => filterQueue(newPage, 'withdrawals', ({ id }) => ids.includes(id)),
  });

  await selectQueue(page, 'withdrawals');
  await tapButton(page, t('moderation.buttons.startTransfer'));
  await tapButton(page, t('moderation.withdrawal.submit'));
  await expect(findText(page, t('common.fieldErrors.required'))).toBeVisible();
  await capture(page, 'transfer');
  await closeSheet(page);
  await capture(page, 'transfer-own');
  await tapButton(page, t('moderation.buttons.release'));
  await capture(page, 'transfer-release');
  await closeSheet(page);
  await tapFirstButton(page, t('moderation.buttons.takeOver'));
  await capture(page, 'transfer-takeover');
  await closeSheet(page);
  await page.mouse.move(180, 500);
  await page.mouse.wheel(0, 2000);
  await capture(page, 'transfer-colleague');
});

test('empty queue', async ({ openApp, capture }) => {
  const page = await openApp(await getSeededUser('moderator'), '/payments', {
    beforeLoad: (newPage) => filterQueue(newPage, 'payments', () => false),
  });
  await expect(findText(page, t('moderation.queues.payments.emptyTitle'))).toBeVisible();
  await capture(page, 'review-empty');
});

test('operations tab', async ({ captureStates, capture }) => {
  const moderator = await getSeededUser('moderator');
  const page = await captureStates(moderator, '/operations', 'trips', '/moderation/trips/failed');

  await selectQueue(page, 'unassignedTrips');
  await capture(page, 'trips-unassigned');
  await selectQueue(page, 'listings');
  await capture(page, 'listings');
  await fillField(page, t('moderation.lookup.label'), '999');
  await expect(findText(page, t('moderation.lookup.emptyTitle'))).toBeVisible();
  await capture(page, 'lookup-empty');
  await fillField(page, t('moderation.lookup.label'), 'Pet');
  await expect(findText(page, t('moderation.lookup.emptyTitle'))).toBeHidden();
  await capture(page, 'lookup');
});

test('trip assignment', async ({ captureStates }) => {
  const moderator = await getSeededUser('moderator');
  const [{ id }] = (await callApi(moderator, 'GET', '/moderation/trips/failed')).items;
  await captureStates(moderator, `/assign-trip?id=${id}`, 'assign-trip', '/moderation/couriers');
});

test('purchase', async ({ captureStates }) => {
  const moderator = await getSeededUser('moderator');
  const { id } = (await callApi(moderator, 'GET', '/moderation/disputes')).items[0].purchase;
  await captureStates(
    moderator,
    `/moderation-purchase?id=${id}`,
    'purchase',
    `/moderation/payments/${id}`,
  );
});

test('accounts', async ({ captureStates, openApp, capture }) => {
  const moderator = await getSeededUser('moderator');
  const findAccountId = async (phone) =>
    (await callApi(moderator, 'GET', `/moderation/lookup?query=${encodeURIComponent(phone)}`))
      .accounts[0].id;

  const ownerId = await findAccountId(LOGINS.premiumOwner);
  const ownerPage = await captureStates(
    moderator,
    `/moderation-account?id=${ownerId}`,
    'account',
    `/moderation/accounts/${ownerId}`,
  );
  await findText(ownerPage, t('moderation.premium.title')).click();
  await capture(ownerPage, 'account-premium');

  const page = await openApp(
    moderator,
    `/moderation-account?id=${await findAccountId(LOGINS.clinic)}`,
  );
  await expect(findText(page, t('moderation.listing.bookings'))).toBeVisible();
  await capture(page, 'account-provider');
  await tapButton(page, t('moderation.decisions.suspend_listing.submit'));
  await capture(page, 'account-provider-suspend');
});

test('couriers', async ({ captureStates, capture }) => {
  const moderator = await getSeededUser('moderator');
  const page = await captureStates(moderator, '/couriers', 'couriers', '/moderation/couriers');
  await fillField(page, t('moderation.couriers.search'), 'Zzz');
  await expect(findText(page, t('moderation.couriers.noMatch'))).toBeVisible();
  await capture(page, 'couriers-empty');
  await tapButton(page, t('moderation.couriers.invite'));
  await capture(page, 'couriers-invite');
});

test('empty history', async ({ openApp, capture }) => {
  const { userId } = await createUser();
  const page = await openApp(await getSeededUser('moderator'), `/audit-log?userId=${userId}`);
  await expect(findText(page, t('moderation.audit.emptyTitle'))).toBeVisible();
  await capture(page, 'audit-empty');
});

test('audit log', async ({ captureStates }) => {
  await captureStates(await getSeededUser('moderator'), '/audit-log', 'audit', '/moderation/audit');
});
