import { t } from '@/i18n';

import { callApi, createProvider, createUser } from './support/api';
import {
  chooseSlot,
  createOwnerWithPet,
  findPayButton,
  findSlots,
  getFormPath,
  getUpcomingBooking,
  listBookings,
  payByCard,
} from './support/bookings';
import { expect, fillField, findText, setOffline, tapButton, test } from './support/test';

const FUNDED = { walletMinor: 50_000 };

test('AC-01 a new owner is asked for a pet, which the form then shows', async ({ openApp }) => {
  const page = await openApp(await createUser(), getFormPath(await createProvider()));
  await expect(findText(page, 'Add a pet to continue.')).toBeVisible();

  await tapButton(page, 'Add pet');
  await fillField(page, 'Name', 'Simsim');
  await tapButton(page, 'Save');

  await expect(page.getByRole('radio', { name: 'Simsim' })).toBeChecked();
});

test('AC-03 a premium owner sees a 20.00 discount and a 185.00 total', async ({ openApp }) => {
  const owner = await createOwnerWithPet({ isPremium: true });

  const page = await openApp(owner, getFormPath(await createProvider()));

  await expect(findText(page, 'Premium discount (10%)').locator('..')).toContainText('−SAR 20.00');
  await expect(findText(page, /^Total$/).locator('..')).toContainText('SAR 185.00');
});

test('Home to a paid booking takes 4 taps with the wallet', async ({ openApp }) => {
  const [owner, provider] = await Promise.all([createOwnerWithPet(FUNDED), createProvider()]);
  const page = await openApp(owner, '/', { point: provider.point });

  await findText(page, 'Test Clinic').click();
  await tapButton(page, 'Book');
  await findSlots(page).last().click();
  await findPayButton(page).click();

  await expect(findText(page, 'Request sent')).toBeVisible();
  const { payment } = await getUpcomingBooking(owner);
  expect(payment).toMatchObject({ method: 'wallet', status: 'succeeded' });
});

for (const language of ['en', 'ar']) {
  test.describe(language, () => {
    test.use({ language });

    test('an owner finds a clinic and pays by card, and the clinic accepts', async ({
      openApp,
    }) => {
      const [owner, provider] = await Promise.all([createUser(), createProvider()]);
      const page = await openApp(owner, '/', { point: provider.point });
      await findText(page, /Test Clinic|عيادة الاختبار/).click();
      await tapButton(page, t('common.book'));
      await tapButton(page, t('bookings.form.addPet'));
      await fillField(page, t('pets.name'), 'Mishmish');
      await tapButton(page, t('common.save'));
      await chooseSlot(page, 3);
      await tapButton(page, t('bookings.form.addNote'));
      await fillField(page, t('bookings.form.note'), 'Sneezing since Thursday');
      await payByCard(page);
      await expect(findText(page, t('bookings.detail.requestSent'))).toBeVisible();

      const providerPage = await openApp(provider, '/today');
      await tapButton(providerPage, t('bookings.actions.accept'));

      await expect(findText(page, t('bookings.timeline.events.accept'))).toBeVisible();
      await expect(findText(page, 'Sneezing since Thursday')).toBeVisible();
    });
  });
}

test('Back from a new booking leads to the Bookings tab', async ({ openApp }) => {
  const page = await openApp(await createOwnerWithPet(FUNDED), getFormPath(await createProvider()));
  await chooseSlot(page, 3);
  await findPayButton(page).click();
  await expect(findText(page, 'Request sent')).toBeVisible();

  await tapButton(page, 'Back');

  await expect(page.getByRole('radio', { name: 'Upcoming' })).toBeChecked();
  await expect(findText(page, 'General check-up')).toBeVisible();
});

test('a second pet comes back selected', async ({ openApp }) => {
  const page = await openApp(await createOwnerWithPet(), getFormPath(await createProvider()));

  await tapButton(page, 'Add pet');
  await fillField(page, 'Name', 'Simsim');
  await tapButton(page, 'Save');

  await expect(page.getByRole('radio', { name: 'Simsim' })).toBeChecked();
});

test('the chosen staff member gets the booking', async ({ openApp }) => {
  const provider = await createProvider({ provider: { staff_count: 2 } });
  const page = await openApp(await createOwnerWithPet(FUNDED), getFormPath(provider));

  await tapButton(page, 'Change service');
  await page.getByRole('radio', { name: 'Staff 2' }).click();
  await tapButton(page, 'Done');
  await chooseSlot(page, 3);
  await findPayButton(page).click();

  await expect(findText(page, 'Request sent')).toBeVisible();
  await expect(findText(page, 'Staff 2')).toBeVisible();
});

test('the date picker reaches a day beyond the strip', async ({ openApp }) => {
  const owner = await createOwnerWithPet(FUNDED);
  const page = await openApp(owner, getFormPath(await createProvider()));
  const date = new Date(Date.now() + 40 * 86_400_000).toISOString().slice(0, 10);

  await tapButton(page, 'Pick a date');
  await page.locator('input[type=date]').fill(date);
  await tapButton(page, 'Done');
  await chooseSlot(page);
  await findPayButton(page).click();

  await expect(findText(page, 'Request sent')).toBeVisible();
  expect((await listBookings(owner))[0].startAt).toContain(date);
});

test('a declined card keeps the choices for another try', async ({ openApp }) => {
  const owner = await createOwnerWithPet();
  const page = await openApp(owner, getFormPath(await createProvider()));
  await chooseSlot(page, 3);

  await payByCard(page, 'declined');
  await expect(findText(page, t('payments.failures.payment_declined'))).toBeVisible();
  await payByCard(page, 'captured', page.getByRole('button', { name: /^Try again/ }));

  await expect(findText(page, 'Request sent')).toBeVisible();
  const [[paid], [declined]] = await Promise.all([
    listBookings(owner),
    listBookings(owner, 'cancelled'),
  ]);
  expect(paid.startAt).toBe(declined.startAt);
});

test('a slot that was just taken is reported and removed', async ({ openApp }) => {
  const [owner, provider] = await Promise.all([createOwnerWithPet(FUNDED), createProvider()]);
  const page = await openApp(owner, getFormPath(provider));
  const otherPage = await openApp(await createOwnerWithPet(FUNDED), getFormPath(provider));
  const slotLabel = await chooseSlot(page, 3);
  await chooseSlot(otherPage, 3);
  await findPayButton(otherPage).click();
  await expect(findText(otherPage, 'Request sent')).toBeVisible();

  await findPayButton(page).click();

  await expect(findText(page, 'Slot just taken')).toBeVisible();
  await expect(findSlots(page).first()).not.toHaveText(slotLabel);
  expect((await callApi(owner, 'GET', '/wallet')).totalMinor).toBe(FUNDED.walletMinor);
});

test('a changed price is shown before anything is charged', async ({ openApp }) => {
  const owner = await createOwnerWithPet(FUNDED);
  const page = await openApp(owner, getFormPath(await createProvider()));
  await chooseSlot(page, 3);
  await expect(findText(page, 'Free cancellation until')).toBeVisible();
  await createUser({ identifier: owner.identifier, isPremium: true });

  await tapButton(page, 'Pay SAR 205.00');

  await expect(findText(page, t('payments.errors.price_changed'))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay SAR 185.00' })).toBeEnabled();
  expect(await listBookings(owner)).toEqual([]);
});

test('a slot inside the cancellation window is called non-refundable', async ({ openApp }) => {
  const page = await openApp(await createOwnerWithPet(), getFormPath(await createProvider()));

  await chooseSlot(page);

  await expect(findText(page, 'Non-refundable once accepted')).toBeVisible();
});

test('Pay is disabled offline, with the reason', async ({ openApp }) => {
  const page = await openApp(await createOwnerWithPet(), getFormPath(await createProvider()));
  await chooseSlot(page, 3);
  await expect(findPayButton(page)).toBeEnabled();

  await setOffline(page, true);

  await expect(findPayButton(page)).toBeDisabled();
  await expect(findText(page, t('payments.offline'))).toBeVisible();
});
