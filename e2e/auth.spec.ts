import { randomInt, randomUUID } from 'node:crypto';

import { readLatestCode } from './support/api';
import { expect, fillField, findText, tapButton, test } from './support/test';

async function requestEmailCode(page) {
  const email = `${randomUUID()}@example.com`;
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await fillField(page, 'E-mail address', email);
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
  return readLatestCode(email);
}

test('a new owner signs in by phone and chooses a name', async ({ openApp }) => {
  const number = `55${randomInt(1_000_000, 9_999_999)}`;
  const page = await openApp(null);

  await fillField(page, 'Mobile number', `0${number}`);
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
  await fillField(page, 'Six-digit code', await readLatestCode(`+966${number}`));
  await fillField(page, 'Your name', 'Noura');
  await tapButton(page, 'Continue');

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
});

test('a code from an e-mail signs in', async ({ openApp }) => {
  const page = await openApp(null);

  await fillField(page, 'Six-digit code', await requestEmailCode(page));

  await expect(findText(page, 'Welcome to Rifqa')).toBeVisible();
});

test('a wrong code shows an error', async ({ openApp }) => {
  const page = await openApp(null);
  const code = await requestEmailCode(page);

  await fillField(page, 'Six-digit code', code === '000000' ? '111111' : '000000');

  await expect(findText(page, 'That code is wrong or has expired.')).toBeVisible();
});

test('an invalid number shows its error and stays typed', async ({ openApp }) => {
  const page = await openApp(null);

  await fillField(page, 'Mobile number', '123');
  await tapButton(page, 'Send code');

  await expect(findText(page, 'Enter a valid phone number')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Mobile number' })).toHaveValue('123');
});

test('the language switch gives a right-to-left Arabic screen', async ({ openApp }) => {
  const page = await openApp(null);

  await tapButton(page, 'العربية');

  await expect(page.getByRole('button', { name: 'أرسل الرمز' })).toHaveCSS('direction', 'rtl');
});

test('the main button has the theme colour', async ({ openApp }) => {
  const page = await openApp(null);

  await expect(page.getByRole('button', { name: 'Send code' })).toHaveCSS(
    'background-color',
    'rgb(0, 127, 66)',
  );
});
