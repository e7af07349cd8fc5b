import { t } from '@/i18n';

import { API_URL } from '../support/addresses';
import { callApi, createProvider, createUser, getSeededUser } from '../support/api';
import { createBooking } from '../support/bookings';
import {
  createConversation,
  createMessages,
  hideReportedMessage,
  holdRecordButton,
  reportMessage,
  sendText,
} from '../support/chat';
import { chooseFile, createMedia } from '../support/media';
import { test } from '../support/screenshots';
import { expect, fillField, findText, setOffline, tapButton } from '../support/test';

const LONG_NAME = {
  en: 'Al Nakheel International Veterinary Hospital and Hotel',
  ar: 'مستشفى النخيل الدولي للطب البيطري وفندقة الحيوانات',
};

test('chat list', async ({ captureStates, openApp, capture }) => {
  await captureStates(await getSeededUser('owner'), '/chats', 'list', '/conversations');

  const page = await openApp(await createUser(), '/chats');
  await expect(findText(page, t('chat.emptyTitle'))).toBeVisible();
  await capture(page, 'list-empty');

  const providerPage = await openApp(await createProvider(), '/chats');
  await expect(findText(providerPage, t('chat.emptyTitle'))).toBeVisible();
  await capture(providerPage, 'list-empty-provider');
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
  await capture(page, 'thread-empty');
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

test('refused input', async ({ openApp, capture }) => {
  const { owner, path } = await createConversation();
  const page = await openApp(owner, path);
  await fillField(page, t('chat.message'), t('chat.threadEmptyOwner'));
  await chooseFile(
    page,
    'photo',
    () => tapButton(page, t('chat.attachPhoto')),
    Buffer.from('text'),
  );
  await expect(findText(page, t('media.fieldErrors.unsupported_photo'))).toBeVisible();
  await capture(page, 'rejected');
  await tapButton(page, t('common.delete'));
  await capture(page, 'discard-dialog');
  await tapButton(page, t('common.delete'));

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Permission denied.'));
  });
  await tapButton(page, t('chat.voice.record'));
  await expect(findText(page, t('media.refused.microphone.title'))).toBeVisible();
  await capture(page, 'refused-microphone');
  await tapButton(page, t('common.cancel'));
  await tapButton(page, t('chat.attachVideo'));
  await capture(page, 'picker');
  await findText(page, t('media.capture.video')).click();
  await expect(findText(page, t('media.refused.camera.title'))).toBeVisible();
  await capture(page, 'refused-camera');
});

test('block', async ({ openApp, capture }) => {
  const { owner, provider, id, path } = await createConversation({
    providerAttributes: { name: LONG_NAME },
  });
  await createMessages(provider, id, [
    { body: 'Pay me outside the app' },
    { body: `https://example.com/${'offer'.repeat(12)}` },
  ]);
  await reportMessage(owner, id, 1);
  await hideReportedMessage(provider);
  const page = await openApp(owner, '/chats');
  await expect(findText(page, 'example.com')).toBeVisible();
  await capture(page, 'list-long-name');

  await page.goto(path);
  await tapButton(page, t('chat.more'));
  await findText(page, t('chat.blockHint')).click();
  await capture(page, 'block-dialog');
  await tapButton(page, t('reports.block'));
  await expect(findText(page, t('chat.youBlocked'))).toBeVisible();
  await capture(page, 'blocked');
});

test('video viewer', async ({ openApp, capture }) => {
  const { owner, provider, id, path } = await createConversation();
  const video = await createMedia(provider, 'video');
  await createMessages(provider, id, [{ mediaId: video.id }]);
  const page = await openApp(owner, path);
  await page.route('**/video.mp4?*', (route) => route.abort());

  await tapButton(page, t('chat.playVideo'));
  await expect(findText(page, t('media.playbackFailed'))).toBeVisible();
  await capture(page, 'viewer-error');
  await page.unroute('**/video.mp4?*');
  await tapButton(page, t('common.retry'));
  await expect(findText(page, t('media.playbackFailed'))).toBeHidden();
  await capture(page, 'viewer-video');
});

test('menus', async ({ openApp, capture }) => {
  const { owner, provider, id, path } = await createConversation({
    providerAttributes: { name: LONG_NAME },
  });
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
