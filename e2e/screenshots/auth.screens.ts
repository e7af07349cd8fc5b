import { randomInt } from 'node:crypto';

import { t } from '@/i18n';

import { API_URL } from '../support/addresses';
import { readLatestCode } from '../support/api';
import { test } from '../support/screenshots';
import { expect, fillField, findText, tapButton } from '../support/test';

test('sign-in', async ({ openApp, capture }) => {
  const number = `55${randomInt(1_000_000, 9_999_999)}`;
  const page = await openApp(null);
  await fillField(page, t('auth.phoneLabel'), number);
  await capture(page, 'welcome');

  await page.getByRole('button', { name: t('auth.callingCode') }).click();
  await capture(page, 'calling-codes');
  await page.getByRole('button', { name: t('auth.countries.SA') }).click();

  await tapButton(page, t('legal.privacy.title'));
  await capture(page, 'privacy');
  await tapButton(page, t('common.back'));

  await tapButton(page, t('auth.sendCode'));
  await fillField(page, t('auth.codeLabel'), '482');
  await tapButton(page, t('auth.verify'));
  await capture(page, 'code');

  await fillField(page, t('auth.codeLabel'), await readLatestCode(`+966${number}`));
  await expect(findText(page, t('auth.signUpTitle'))).toBeVisible();
  await capture(page, 'sign-up');
});

test('sign-in from a restricted region', async ({ openApp, capture }) => {
  const page = await openApp(null);
  await fillField(page, t('auth.phoneLabel'), `+97150${randomInt(1_000_000, 9_999_999)}`);
  await tapButton(page, t('auth.sendCode'));
  await expect(findText(page, t('auth.restrictedRegion.title'))).toBeVisible();
  await capture(page, 'restricted');

  await tapButton(page, t('auth.restrictedRegion.enterCode'));
  await capture(page, 'restricted-code');

  await tapButton(page, t('common.back'));
  await tapButton(page, t('auth.sendCode'));
  await tapButton(page, t('auth.restrictedRegion.useEmail'));
  await fillField(page, t('auth.emailLabel'), 'noura@');
  await tapButton(page, t('auth.sendCode'));
  await expect(findText(page, t('common.fieldErrors.invalid_email'))).toBeVisible();
  await capture(page, 'welcome-invalid');
});

test('launch without the server', async ({ openApp, capture }) => {
  const page = await openApp(null, '/', {
    beforeLoad: (newPage) => newPage.route(`${API_URL}/market`, (route) => route.abort()),
  });
  await expect(findText(page, t('common.loadFailed'))).toBeVisible();
  await capture(page, 'launch-error');
});
