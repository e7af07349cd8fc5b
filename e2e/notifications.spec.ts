import { callApi, createProvider, createUser, enqueueJob } from './support/api';
import { createBooking } from './support/bookings';
import { expect, findText, tapButton, test } from './support/test';

async function createRequest() {
  const owner = await createUser();
  const provider = await createProvider();
  const booking = await createBooking(owner, provider, { status: 'pending', startInHours: 72 });
  const performAction = (body) =>
    callApi(provider, 'POST', `/bookings/${booking.id}/actions`, body);
  return { owner, booking, performAction };
}

test('an open booking updates when the provider accepts it', async ({ openApp }) => {
  const { owner, booking, performAction } = await createRequest();
  const page = await openApp(owner, `/booking?id=${booking.id}`);
  await expect(findText(page, 'Test Clinic')).toBeVisible();
  await expect(findText(page, /^Confirmed$/)).toBeHidden();

  await performAction({ action: 'accept' });

  await expect(findText(page, /^Confirmed$/)).toBeVisible();
});

test('a notification raises the badge, opens its booking and becomes read', async ({ openApp }) => {
  const { owner, booking, performAction } = await createRequest();
  const page = await openApp(owner, '/chats');

  await performAction({ action: 'accept' });
  await tapButton(page, 'Notifications, 1 unread');
  await findText(page, 'Booking confirmed').click();

  await expect(page).toHaveURL(`/booking?id=${booking.id}`);
  await tapButton(page, 'Back');
  await expect(findText(page, 'Booking confirmed')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toBeHidden();
});

test('a reminder from the worker appears in the open inbox', async ({ openApp }) => {
  const owner = await createUser();
  const page = await openApp(owner, '/notifications');
  await expect(findText(page, 'You’re all caught up')).toBeVisible();

  await createBooking(owner, await createProvider(), { startInHours: 2 });
  await enqueueJob('send_booking_reminders');

  await expect(findText(page, 'Mishmish’s booking is coming up')).toBeVisible();
});

test('a declined request is e-mailed to the owner', async () => {
  const { owner, performAction } = await createRequest();

  await performAction({ action: 'decline', reason: 'Closed that day' });

  const outboxPath = `/dev/outbox?recipient=${owner.identifier}`;
  await expect
    .poll(async () => (await callApi(null, 'GET', outboxPath)).items[0]?.body)
    .toContain('full refund');
});
