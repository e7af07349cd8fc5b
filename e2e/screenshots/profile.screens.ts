import { randomInt } from 'node:crypto';

import { t } from '@/i18n';

import { createUser, getSeededUser } from '../support/api';
import { test } from '../support/screenshots';
import { expect, fillField, findText, tapButton } from '../support/test';

test('owner', async ({ captureStates }) => {
  await captureStates(await getSeededUser('owner'), '/profile', 'owner', '/pets');
});

test('new premium owner', async ({ openApp, capture }) => {
  const user = await createUser({ name: 'Faisal Al Otaibi', isPremium: true });
  const page = await openApp(user, '/profile');
  await expect(findText(page, t('pets.emptyTitle'))).toBeVisible();
  await capture(page, 'owner-empty');
  await tapButton(page, t('profile.settings'));
  await capture(page, 'settings');
  await tapButton(page, t('profile.deletion.title'));
  await expect(findText(page, t('profile.deletion.readyTitle'))).toBeVisible();
  await capture(page, 'deletion-ready');
});

test('courier', async ({ openApp, capture }) => {
  const page = await openApp(await getSeededUser('courier'), '/profile');
  await expect(findText(page, t('profile.account'))).toBeVisible();
  await capture(page, 'courier');
  await tapButton(page, t('profile.edit'));
  await capture(page, 'edit');
  await tapButton(page, t('common.back'));
  await page.getByRole('button', { name: t('profile.about.title') }).click();
  await capture(page, 'about');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('profile.signOut'));
  await capture(page, 'sign-out');
});

test('phone number in a restricted region', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/change-contact?method=phone');
  await fillField(page, t('auth.phoneLabel'), `+97150${randomInt(1_000_000, 9_999_999)}`);
  await tapButton(page, t('auth.sendCode'));
  await expect(findText(page, t('auth.fieldErrors.region_restricted'))).toBeVisible();
  await capture(page, 'contact-restricted');
});

test('contact change', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/change-contact?method=email');
  await fillField(page, t('auth.emailLabel'), `noura.${Date.now()}@example.com`);
  await capture(page, 'contact');
  await tapButton(page, t('auth.sendCode'));
  await expect(findText(page, t('auth.codeTitle'))).toBeVisible();
  await capture(page, 'contact-code');
});

test('blocked deletion', async ({ captureStates }) => {
  const owner = await getSeededUser('owner');
  await captureStates(owner, '/delete-account', 'deletion', '/me/obligations');
});
