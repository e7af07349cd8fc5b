import { formatDateTime } from '@/format/dates';
import { t } from '@/i18n';

import {
  callApi,
  callControl,
  createPet,
  createProvider,
  createUser,
  enqueueJob,
} from './support/api';
import {
  chooseSlot,
  createBooking,
  createOwnerWithPet,
  findPayButton,
  getFormPath,
  getUpcomingBooking,
  listBookings,
  payByCard,
} from './support/bookings';
import { expect, fillField, findText, tapButton, test } from './support/test';

async function arrangeBooking(options = {}) {
  const [owner, provider] = await Promise.all([createUser(), createProvider()]);
  const pet = await createPet(owner, { notes: 'Allergic to chicken.' });
  const booking = await createBooking(owner, provider, { petId: pet.id, ...options });
  return { owner, provider, booking, path: `/booking?id=${booking.id}` };
}

test('AC-04 a booking 48 h away is cancelled and refunded', async ({ openApp }) => {
  const { owner, booking, path } = await arrangeBooking({ startInHours: 48 });
  await callControl(`/refunds/${booking.paymentId}/pause`);
  const page = await openApp(owner, path);

  await tapButton(page, 'Cancel booking');
  await tapButton(page, 'Yes, cancel it');

  await expect(findText(page, /^Cancelled$/)).toBeVisible();
  await expect(findText(page, 'Refund requested')).toBeVisible();
  await callControl(`/refunds/${booking.paymentId}/resume`);
  await expect(findText(page, /^Refunded$/)).toBeVisible();
});

test('AC-05 a booking 10 h away shows its deadline and no cancel button', async ({ openApp }) => {
  const { owner, path } = await arrangeBooking({ startInHours: 10 });
  const { cancelDeadline } = await getUpcomingBooking(owner);

  const page = await openApp(owner, path);

  await expect(
    findText(page, `Free cancellation ended ${formatDateTime(cancelDeadline)}`),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel booking' })).toHaveCount(0);
});

test('AC-06 the job confirms a payment under review', async ({ openApp }) => {
  const owner = await createOwnerWithPet();
  const checkoutPage = await openApp(owner, getFormPath(await createProvider()));
  await chooseSlot(checkoutPage, 3);
  await payByCard(checkoutPage, 'pending');
  await expect(findText(checkoutPage, /^Under review$/)).toBeVisible();
  const { id, payment } = await getUpcomingBooking(owner);
  // Opening a booking also queries the processor, whereas the list does not.
  await checkoutPage.close();

  await callControl(`/charges/${payment.id}`, { status: 'captured' });
  await enqueueJob('review_payments');

  await expect
    .poll(() => listBookings(owner))
    .toMatchObject([{ status: 'pending', payment: { status: 'succeeded' } }]);
  const page = await openApp(owner, `/booking?id=${id}`);
  await expect(findText(page, /^Pending$/)).toBeVisible();
});

test('an abandoned card payment continues from the booking', async ({ openApp }) => {
  const page = await openApp(await createOwnerWithPet(), getFormPath(await createProvider()));
  await chooseSlot(page, 3);
  const popupOpened = page.waitForEvent('popup');
  await findPayButton(page).click();
  await (await popupOpened).close();

  await payByCard(page, 'captured', page.getByRole('button', { name: 'Continue payment' }));

  await expect(findText(page, /^Pending$/)).toBeVisible();
});

test('a cancellation can credit the wallet at once', async ({ openApp }) => {
  const { owner, path } = await arrangeBooking();
  const page = await openApp(owner, path);

  await tapButton(page, 'Cancel booking');
  await page.getByRole('radio', { name: 'Wallet credit' }).click();
  await tapButton(page, 'Yes, cancel it');

  await expect(findText(page, 'Back to your wallet')).toBeVisible();
  expect((await callApi(owner, 'GET', '/wallet')).withdrawableMinor).toBe(20_500);
});

test('a rescheduled booking waits for the provider again', async ({ openApp }) => {
  const { owner, provider, path } = await arrangeBooking();
  const page = await openApp(owner, path);

  await tapButton(page, 'Reschedule');
  const slotLabel = await chooseSlot(page, 5);
  await tapButton(page, 'Request new time');
  await expect(findText(page, /^Pending$/)).toBeVisible();
  await tapButton(await openApp(provider, path), 'Accept');

  await expect(findText(page, /^Confirmed$/)).toBeVisible();
  await expect(page.getByRole('heading', { name: slotLabel })).toBeVisible();
});

test('a decline gives its reason to the owner and hides the medical notes', async ({ openApp }) => {
  const { owner, provider, path } = await arrangeBooking({ status: 'pending' });
  const page = await openApp(provider, path);
  await expect(findText(page, 'Allergic to chicken.')).toBeVisible();

  await tapButton(page, 'Decline');
  await fillField(page, t('bookings.confirm.reason'), 'The X-ray is being serviced');
  await tapButton(page, 'Decline request');

  await expect(findText(page, 'Allergic to chicken.')).toBeHidden();
  await expect(findText(await openApp(owner, path), 'The X-ray is being serviced')).toBeVisible();
});

for (const [action, confirmation, status] of [
  ['Complete', 'Mark completed', 'completed'],
  ['No-show', 'Mark no-show', 'no_show'],
]) {
  test(`the provider marks a started visit as ${status}`, async ({ openApp }) => {
    const { owner, provider, path } = await arrangeBooking({ startInHours: -1 });
    const page = await openApp(provider, path);

    await tapButton(page, action);
    await tapButton(page, confirmation);

    await expect(findText(page, 'Your earning is in your wallet')).toBeVisible();
    expect(await listBookings(owner, 'past')).toMatchObject([{ status }]);
  });
}

test('Book again opens the form with the same pet', async ({ openApp }) => {
  const { owner } = await arrangeBooking({ status: 'completed', startInHours: -48 });
  await createPet(owner, { name: 'Loza' });
  const page = await openApp(owner, '/bookings');

  await page.getByRole('radio', { name: 'Past' }).click();
  await findText(page, 'General check-up').click();
  await tapButton(page, 'Book again');

  await expect(page.getByRole('radio', { name: 'Mishmish' })).toBeChecked();
});
