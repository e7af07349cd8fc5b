import { t } from '@/i18n';

import { createUser, getSeededUser } from '../support/api';
import { submitClosure, submitWithdrawal } from '../support/money';
import { test } from '../support/screenshots';
import { expect, findText, setOffline, tapButton } from '../support/test';

test('provider wallet', async ({ captureStates }) => {
  await captureStates(await getSeededUser('clinic'), '/wallet', 'provider', '/wallet/overview');
});

test('other wallets', async ({ openApp, capture }) => {
  const wallets = [
    ['withdrawals', await getSeededUser('boarding'), '/wallet'],
    ['courier', await getSeededUser('courier'), '/wallet-tab'],
    ['courier-empty', await createUser({ role: 'courier' }), '/wallet-tab'],
    ['owner', await getSeededUser('owner'), '/wallet'],
    ['owner-empty', await createUser(), '/wallet'],
  ];
  for (const [name, user, path] of wallets) {
    const page = await openApp(user, path);
    await expect(findText(page, /\d\.\d\d/)).toBeVisible();
    await capture(page, name);
  }
});

test('withdrawal', async ({ openApp, capture }) => {
  const page = await openApp(
    await createUser({ role: 'courier', walletMinor: 314_000 }),
    '/wallet',
  );
  await tapButton(page, t('wallet.withdraw'));
  await capture(page, 'withdraw');
  await setOffline(page, true);
  await capture(page, 'withdraw-offline');
  await setOffline(page, false);

  await submitWithdrawal(page, '2000', 'SA03 8000 0000 6080 1016 7591');
  await expect(findText(page, t('wallet.fieldErrors.invalid_iban'))).toBeVisible();
  await capture(page, 'withdraw-invalid');

  await submitWithdrawal(page, '2000');
  await expect(findText(page, t('wallet.requestedTitle'))).toBeVisible();
  await capture(page, 'withdraw-requested');
});

test('account closure', async ({ openApp, capture }) => {
  const page = await openApp(await createUser({ walletMinor: 1200 }), '/delete-account');
  await expect(findText(page, t('profile.deletion.balanceMessage'))).toBeVisible();
  await capture(page, 'closure-start');

  await tapButton(page, t('profile.deletion.enterBankDetails'));
  await capture(page, 'closure');
  await submitClosure(page);
  await capture(page, 'closure-confirmation');
});
