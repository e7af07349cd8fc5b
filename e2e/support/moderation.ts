import { t } from '@/i18n';

import { callControl, createProvider, createUser } from './api';
import { expect, findText, tapButton } from './test';

export function createModerator() {
  return createUser({ role: 'moderator', name: 'Huda Al Salem' });
}

/** Returns a name that no other test uses, since all tests share the queues. */
export function createUniqueName() {
  return `Case ${Math.random().toString(36).slice(2, 8)}`;
}

/** Adds a booking by a new owner to `queue`: payments, refunds or disputes. */
export async function createCase(queue) {
  const name = createUniqueName();
  const owner = await createUser({ name });
  const { serviceId } = await createProvider();
  const ids = await callControl(`/moderation/${queue}`, { ownerId: owner.userId, serviceId });
  return { ...ids, owner, name };
}

export function selectQueue(page, queue) {
  return page.getByRole('radio', { name: t(`moderation.queues.${queue}.label`) }).click();
}

/** Scrolls the queue to the card that contains `text`, and taps its button. */
export async function tapCardButton(page, text, label) {
  const card = page
    .getByRole('button', { name: text })
    .locator('..')
    .filter({ has: page.getByRole('button', { name: label, exact: true }) });
  await expect(async () => {
    await page.mouse.move(180, 500);
    if (!(await card.isVisible())) await page.mouse.wheel(0, 500);
    await expect(card).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await card.getByRole('button', { name: label, exact: true }).click();
}

/** Submits the open decision sheet with its first suggested reason. */
export async function submitDecision(page, action) {
  await page.getByRole('radio', { name: t(`moderation.decisions.${action}.firstReason`) }).click();
  await tapButton(page, t(`moderation.decisions.${action}.submit`));
}

export async function completeDecision(page, action) {
  await submitDecision(page, action);
  await expect(findText(page, t(`moderation.actions.${action}`))).toBeVisible();
}
