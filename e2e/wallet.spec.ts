import { createProvider, createUser, callApi, callControl } from './support/api';
import { createBooking } from './support/bookings';
import { submitClosure, submitWithdrawal } from './support/money';
import { expect, findText, tapButton, test } from './support/test';

test('AC-11 only earnings older than 72 hours can be withdrawn', async ({ openApp }) => {
  const owner = await createUser();
  const provider = await createProvider({ service: { price_minor: 10_000 } });
  const { serviceId } = await callControl('/services', {
    providerId: provider.providerId,
    service: { price_minor: 5000 },
  });
  await createBooking(owner, provider, { status: 'completed', startInHours: -96 });
  await createBooking(owner, { serviceId }, { status: 'completed', startInHours: -24 });

  const page = await openApp(provider, '/wallet');
  await expect(findText(page, /Available to withdraw\s*SAR\s100\.00/)).toBeVisible();
  await expect(findText(page, /Pending\s*SAR\s50\.00/)).toBeVisible();

  await tapButton(page, 'Withdraw');
  await submitWithdrawal(page, '120');
  await expect(findText(page, 'That’s more than you have available.')).toBeVisible();
});

test('a courier withdraws from the Wallet tab', async ({ openApp }) => {
  const courier = await createUser({ role: 'courier', walletMinor: 10_000 });
  const page = await openApp(courier, '/wallet-tab');

  await tapButton(page, 'Withdraw');
  await submitWithdrawal(page, '60');
  await tapButton(page, 'Done');

  await expect(findText(page, /Available to withdraw\s*SAR\s40\.00/)).toBeVisible();
  await expect(findText(page, 'IBAN ending 7519')).toBeVisible();
});

test('an owner with a small balance withdraws it and is signed out', async ({ openApp }) => {
  const owner = await createUser({ walletMinor: 1200 });
  const page = await openApp(owner, '/delete-account');

  await tapButton(page, 'Enter bank details');
  await submitClosure(page);
  await tapButton(page, 'Delete');

  await expect(findText(page, 'Your account is closed.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  await expect(callApi(owner, 'GET', '/me')).rejects.toThrow('401');
});
