import { randomUUID } from 'node:crypto';

import { API_URL } from './support/addresses';
import { callApi, createUser, readLatestCode } from './support/api';
import { chooseFile } from './support/media';
import { expect, fillField, findText, tapButton, test } from './support/test';

async function changeEmail(page, address) {
  await page.getByRole('button', { name: /E-mail address/ }).click();
  await fillField(page, 'E-mail address', address);
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
  await fillField(page, 'Six-digit code', await readLatestCode(address));
}

function findSignInButton(page) {
  return page.getByRole('button', { name: 'Send code' });
}

async function signOut(page) {
  await tapButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

async function signIn(page, address) {
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await fillField(page, 'E-mail address', address);
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
  await fillField(page, 'Six-digit code', await readLatestCode(address));
}

/** Lets the server answer the request, and withholds its response until `release`. */
async function holdResponse(page, method, path) {
  let resolveHeld;
  const isHeld = new Promise((resolve) => (resolveHeld = resolve));
  await page.route(API_URL + path, async (route) => {
    if (route.request().method() === method) resolveHeld({ route, response: await route.fetch() });
    else await route.continue();
  });
  async function release() {
    const { route, response } = await isHeld;
    await route.fulfill({ response });
    await (await route.request().response()).finished();
  }
  return { isHeld, release };
}

test('a new name and photo show on the profile', async ({ openApp }) => {
  const page = await openApp(await createUser({ role: 'courier' }), '/profile');
  await tapButton(page, 'Edit profile');

  await fillField(page, 'Your name', 'Yousef');
  await chooseFile(page, 'photo', () => tapButton(page, 'Add a photo'));
  await expect(findText(page, 'Remove photo')).toBeVisible();
  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', { name: 'Yousef' })).toBeVisible();
  await expect(page.locator('img[src*="thumbnail.jpg"]')).toBeVisible();
});

test('the e-mail address changes after its code is entered', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/settings');
  const address = `${randomUUID()}@example.com`;

  await changeEmail(page, address);

  await expect(page.getByRole('button', { name: address })).toBeVisible();
});

test('another account’s address is refused, and the user keeps their own', async ({ openApp }) => {
  const [user, otherUser] = await Promise.all([createUser(), createUser()]);
  const page = await openApp(user, '/settings');

  await changeEmail(page, otherUser.identifier);

  await expect(findText(page, 'Another Rifqa account already uses this.')).toBeVisible();
  expect((await callApi(user, 'GET', '/me')).email).toBe(user.identifier);
});

test('choosing Arabic saves it to the account and mirrors the app', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');

  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect((await callApi(user, 'GET', '/me')).language).toBe('ar');
});

test('the chosen theme survives a restart', async ({ openApp }) => {
  const page = await openApp(await createUser(), '/settings');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.reload();

  await expect(findText(page, 'Preferences')).toHaveCSS('color', 'rgb(249, 250, 251)');
});

test('signing out revokes the token', async ({ openApp }) => {
  const user = await createUser();
  const page = await openApp(user, '/settings');

  await signOut(page);

  await expect(findSignInButton(page)).toBeVisible();
  await expect(callApi(user, 'GET', '/me')).rejects.toThrow('401');
});

test('a response that arrives after sign-out does not reach the next user', async ({ openApp }) => {
  const [user, nextUser] = await Promise.all([createUser(), createUser({ name: 'Faisal' })]);
  const page = await openApp(user, '/settings');
  const slowResponse = await holdResponse(page, 'PATCH', '/me');
  await page.getByRole('button', { name: /Name and photo/ }).click();
  await fillField(page, 'Your name', 'Previous Owner');
  await tapButton(page, 'Save');
  await slowResponse.isHeld;
  await tapButton(page, 'Back');
  await signOut(page);
  await signIn(page, nextUser.identifier);
  await page.getByRole('tab', { name: 'Profile' }).click();

  await slowResponse.release();
  await tapButton(page, 'Edit profile');

  await expect(page.getByRole('textbox', { name: 'Your name' })).toHaveValue('Faisal');
  await expect(page.getByText('Previous Owner')).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Previous Owner');
});

test('deleting the account ends the token and another phone’s socket', async ({ openApp }) => {
  const user = await createUser();
  const otherPhone = await openApp(await createUser({ identifier: user.identifier }), '/profile');
  await expect(findText(otherPhone, 'No pets yet')).toBeVisible();
  const page = await openApp(user, '/settings');

  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete');

  await expect(findSignInButton(page)).toBeVisible();
  await expect(callApi(user, 'GET', '/me')).rejects.toThrow('401');
  // This phone is idle, so only the closing of its socket can sign it out.
  await expect(findSignInButton(otherPhone)).toBeVisible();
});
