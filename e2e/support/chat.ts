import { t } from '@/i18n';

import { API_URL } from './addresses';
import { callApi, callControl, createProvider, createUser } from './api';
import { expect, fillField, findText, tapButton } from './test';

/** Creates an owner, a provider and their empty conversation. */
export async function createConversation({ providerAttributes = {} } = {}) {
  const owner = await createUser({ name: 'Noura' });
  const provider = await createProvider({ provider: providerAttributes });
  const { conversation } = await callApi(owner, 'POST', '/conversations', {
    providerId: provider.providerId,
  });
  return { owner, provider, id: conversation.id, path: `/conversation?id=${conversation.id}` };
}

/** Sends each of `messages`, a `{body?, mediaId?}`, as `sender`. */
export function createMessages(sender, conversationId, messages) {
  return callControl('/messages', { senderId: sender.userId, conversationId, messages });
}

export async function sendText(page, text) {
  await fillField(page, t('chat.message'), text);
  await tapButton(page, t('chat.send'));
  await expect(findText(page, text)).toBeVisible();
}

export function findStatus(page, status) {
  return page.getByRole('img', { name: t(`chat.status.${status}`), exact: true });
}

/** Returns each bubble's first line, from the top. Recycled rows are not in document order. */
export function listBubbleTexts(page) {
  return page
    .getByTestId('message')
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.innerText.split('\n')[0]),
    );
}

/** Presses the record button, and leaves the pointer down. */
export async function holdRecordButton(page) {
  await page.getByRole('button', { name: t('chat.voice.record') }).hover();
  await page.mouse.down();
  await expect(findText(page, t('chat.voice.slideToCancel'))).toBeVisible();
}

/**
 * Routes the page's API requests and sockets through a switch. Call it before the page loads.
 * The preview's own files still load while it is cut, as a phone's bundle does.
 */
export async function createApiSwitch(page) {
  let isCut = false;
  const sockets = [];
  await page.route(`${API_URL}/**`, (route) => (isCut ? route.abort() : route.continue()));
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isCut) return socket.close();
    sockets.push(socket, socket.connectToServer());
  });
  return {
    cut: async () => {
      isCut = true;
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    },
    restore: () => (isCut = false),
  };
}

/** Reports the message with `sequence` as its recipient. */
export async function reportMessage(recipient, conversationId, sequence) {
  const { items } = await callApi(recipient, 'GET', `/conversations/${conversationId}/messages`);
  const { id } = items.find((message) => message.sequence === sequence);
  await callApi(recipient, 'POST', '/reports', { target: 'message', targetId: id, reason: 'spam' });
}

/** Hides the reported message of `sender`, as a moderator. */
export async function hideReportedMessage(sender) {
  const moderator = await createUser({ role: 'moderator' });
  const { items } = await callApi(moderator, 'GET', '/reports?target=message&limit=50');
  const { id } = items.find(({ author }) => author.id === sender.userId);
  await callApi(moderator, 'POST', `/reports/${id}/hide`, {});
}
