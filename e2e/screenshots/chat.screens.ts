import { t } from '@/i18n';

import { API_URL } from '../support/addresses';
import { callApi, createUser, getSeededUser } from '../support/api';
import { createBooking } from '../support/bookings';
import { createConversation, createMessages, holdRecordButton, sendText } from '../support/chat';
import { chooseFile, createMedia } from '../support/media';
import { test } from '../support/screenshots';
import { expect, findText, setOffline, tapButton } from '../support/test';

test('chat list', async ({ captureStates, openApp, capture }) => {
  await captureStates(await getSeededUser('owner'), '/chats', 'list', '/conversations');

  const page = await openApp(await createUser(), '/chats');
  await expect(findText(page, t('chat.emptyTitle'))).toBeVisible();
  await capture(page, 'list-empty');
});

test('thread', async ({ captureStates }) => {
  // The boarding house has read this conversation, so opening it changes nothing.
  const user = await getSeededUser('boarding');
  const [{ id }] = (await callApi(user, 'GET', '/conversations')).items;

  await captureStates(user, `/conversation?id=${id}`, 'thread', `/conversations/${id}/messages`);
});

test('composing', async ({ openApp, capture }) => {
  const { owner, path } = await createConversation();
  const page = await openApp(owner, path);
  await expect(findText(page, t('chat.threadEmptyTitle'))).toBeVisible();
  await holdRecordButton(page);
  await capture(page, 'recording-held');
  await page.mouse.move(190, 400, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('timer')).toBeHidden();

  await page.route(`${API_URL}/media`, (route) => route.abort());
  await chooseFile(page, 'photo', () => tapButton(page, t('chat.attachPhoto')));
  await capture(page, 'uploading');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await setOffline(page, true);
  await sendText(page, t('chat.threadEmptyOwner'));
  await tapButton(page, t('chat.voice.record'));
  await capture(page, 'failed-queued-recording');
});

test('menus', async ({ openApp, capture }) => {
  const { owner, provider, id, path } = await createConversation();
  await createBooking(owner, provider);
  await createMessages(provider, id, [
    { mediaId: (await createMedia(provider, 'video')).id },
    { mediaId: (await createMedia(provider, 'voice')).id },
    { body: 'هذه رسالة طويلة بالعربية للتأكد من أن الأسطر تلتف في الاتجاه الصحيح.' },
    { body: 'See you on Tuesday.' },
  ]);
  const page = await openApp(owner, path);
  await expect(findText(page, 'See you on Tuesday.')).toBeVisible();
  await capture(page, 'incoming');

  await findText(page, 'See you on Tuesday.').click({ delay: 900 });
  await expect(findText(page, t('chat.report'))).toBeVisible();
  await capture(page, 'message-menu');
  await page.keyboard.press('Escape');
  await tapButton(page, t('chat.more'));
  await capture(page, 'menu');
});
