import { callApi, createProvider, createUser } from './support/api';
import {
  createApiSwitch,
  createConversation,
  createMessages,
  findStatus,
  holdRecordButton,
  listBubbleTexts,
  sendText,
} from './support/chat';
import { chooseFile } from './support/media';
import { expect, fillField, findText, tapButton, test } from './support/test';

test('AC-07 a 10-second voice message plays for the recipient, and is read once played', async ({
  openApp,
}) => {
  const { owner, provider, path } = await createConversation();
  const recipientPage = await openApp(provider, path);
  const senderPage = await openApp(owner, path);

  await holdRecordButton(senderPage);
  await senderPage.waitForFunction(
    () => document.querySelector('[role=timer]')?.textContent === '0:10',
  );
  await senderPage.mouse.up();

  await expect(findText(recipientPage, '0:10')).toBeVisible({ timeout: 30_000 });
  await expect(findStatus(senderPage, 'delivered')).toBeVisible();
  await tapButton(recipientPage, 'Play voice message');
  await expect(findText(recipientPage, /^0:0[2-9]$/)).toBeVisible();
  await expect(findStatus(senderPage, 'read')).toBeVisible();
});

test('three messages written offline survive a reload and arrive once, in order', async ({
  openApp,
}) => {
  const { owner, provider, path } = await createConversation();
  const recipientPage = await openApp(provider, path);
  let apiSwitch;
  const senderPage = await openApp(owner, path, {
    beforeLoad: async (page) => (apiSwitch = await createApiSwitch(page)),
  });
  await expect(findText(senderPage, 'Say hello')).toBeVisible();
  await senderPage.waitForFunction(() =>
    Object.values(localStorage).join().includes('listMessages'),
  );

  await apiSwitch.cut();
  for (const text of ['First', 'Second', 'Third']) await sendText(senderPage, text);
  await senderPage.reload();
  await expect(findStatus(senderPage, 'sending')).toHaveCount(3);
  await expect(recipientPage.getByTestId('message')).toHaveCount(0);
  apiSwitch.restore();

  await expect(findStatus(senderPage, 'read')).toHaveCount(3, { timeout: 40_000 });
  expect(await listBubbleTexts(recipientPage)).toEqual(['First', 'Second', 'Third']);
});

test('an owner messages a provider from its page, and the provider answers', async ({
  openApp,
}) => {
  const provider = await createProvider();
  const providerPage = await openApp(provider, '/chats');
  const owner = await createUser({ name: 'Noura' });
  const ownerPage = await openApp(owner, `/provider?id=${provider.providerId}`);

  await tapButton(ownerPage, 'Message');
  await sendText(ownerPage, 'Are you open on Friday?');
  await expect(providerPage.getByRole('img', { name: '1 unread message' })).toBeVisible();
  await findText(providerPage, 'Are you open on Friday?').click();
  await expect(findStatus(ownerPage, 'read')).toBeVisible();
  await fillField(providerPage, 'Message', 'Yes');
  await expect(findText(ownerPage, 'typing…')).toBeVisible();
  await tapButton(providerPage, 'Send');

  await expect(findText(ownerPage, /^Yes$/)).toBeVisible();
});

test('a photo and a video are uploaded and sent', async ({ openApp }) => {
  const { owner, path } = await createConversation();
  const page = await openApp(owner, path);

  await chooseFile(page, 'photo', () => tapButton(page, 'Send a photo'));
  await expect(page.getByRole('button', { name: 'Open photo' })).toBeVisible({ timeout: 30_000 });
  await chooseFile(page, 'video', () => tapButton(page, 'Send a video'));

  await expect(page.getByRole('button', { name: 'Play video' })).toBeVisible({ timeout: 30_000 });
});

test('sliding away from the record button sends nothing', async ({ openApp }) => {
  const { owner, path } = await createConversation();
  const page = await openApp(owner, path);
  await holdRecordButton(page);
  await expect(page.getByRole('timer')).not.toHaveText('0:00');

  await page.mouse.move(150, 810, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('timer')).toBeHidden();
  await expect(findText(page, 'Say hello')).toBeVisible();
});

test('a long thread opens at its end, and loads older messages on scroll', async ({ openApp }) => {
  const { owner, provider, id, path } = await createConversation();
  const messages = Array.from({ length: 70 }, (_, index) => ({ body: `Line ${index + 1}.` }));
  await createMessages(provider, id, messages);
  const page = await openApp(owner, path);
  await expect(findText(page, 'Line 70.')).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(findText(page, 'Line 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await tapButton(page, 'Go to the latest message');

  await expect(findText(page, 'Line 70.')).toBeInViewport();
});

test('a long press copies a message', async ({ openApp }) => {
  const { owner, provider, id, path } = await createConversation();
  await createMessages(provider, id, [{ body: 'Gate 3, Olaya Street' }]);
  const page = await openApp(owner, path, { permissions: ['clipboard-read', 'clipboard-write'] });

  await findText(page, 'Gate 3, Olaya Street').click({ delay: 900 });
  await findText(page, 'Copy text').click();

  await expect(findText(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Gate 3, Olaya Street');
});

test('a long press reports a message', async ({ openApp }) => {
  const { owner, provider, id, path } = await createConversation();
  await createMessages(provider, id, [{ body: 'Pay me outside the app' }]);
  const page = await openApp(owner, path);

  await findText(page, 'Pay me outside the app').click({ delay: 900 });
  await findText(page, 'Report message').click();
  await findText(page, 'Spam or scam').click();
  await tapButton(page, 'Send report');

  await expect(findText(page, 'Thank you. We’ll take a look.')).toBeVisible();
});

test('a block closes the composer on both sides', async ({ openApp }) => {
  const { owner, provider, path } = await createConversation();
  const providerPage = await openApp(provider, path);
  const ownerPage = await openApp(owner, path);

  await tapButton(ownerPage, 'More options');
  await ownerPage.getByRole('button', { name: /^Block/ }).click();
  await tapButton(ownerPage, 'Block');

  await expect(findText(ownerPage, 'You blocked this account.')).toBeVisible();
  await expect(findText(providerPage, 'You can’t send messages in this chat.')).toBeVisible();
});

test('revoking the session signs the open app out', async ({ openApp }) => {
  const { owner, path } = await createConversation();
  const page = await openApp(owner, path);
  await sendText(page, 'Hello');
  await expect(findStatus(page, 'sent')).toBeVisible();

  await callApi(owner, 'POST', '/auth/sign-out');

  await expect.poll(() => page.evaluate(() => localStorage.getItem('session'))).toBeNull();
});
