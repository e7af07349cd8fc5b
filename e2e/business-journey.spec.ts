import { randomUUID } from 'node:crypto';

import { createPet, createRemotePoint, createUser, readLatestCode } from './support/api';
import { backdateBooking, openTab } from './support/business';
import { chooseFile } from './support/media';
import { expect, fillField, findText, tapButton, test } from './support/test';

const findSlots = (page) => page.getByRole('radiogroup', { name: 'Time' }).getByRole('radio');

async function signUpAsProvider(page) {
  const email = `${randomUUID()}@example.com`;
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await fillField(page, 'E-mail address', email);
  await tapButton(page, 'Send code');
  await expect(findText(page, 'Enter your code')).toBeVisible();
  await fillField(page, 'Six-digit code', await readLatestCode(email));
  await fillField(page, 'Your name', 'Dr. Sara');
  await page.getByRole('radio', { name: /I offer pet services/ }).click();
  await tapButton(page, 'Continue');
}

async function publishListing(page, name) {
  await expect(findText(page, 'Step 1 of 5')).toBeVisible();
  await fillField(page, 'Business name in English', name);
  await fillField(page, 'Business name in Arabic', 'عيادة الواحة');
  await tapButton(page, 'Continue');

  await tapButton(page, 'My position');
  await fillField(page, 'Address in English', 'Palm Street');
  await expect(findText(page, /^[\w ]+ Time$/)).toBeVisible();
  await tapButton(page, 'Continue');

  await chooseFile(page, 'photo', () => tapButton(page, 'Add a photo'));
  await expect(findText(page, /^Cover$/)).toBeVisible({ timeout: 30_000 });
  await tapButton(page, 'Continue');

  await expect(findText(page, 'When are you open?')).toBeVisible();
  await tapButton(page, 'Continue');

  await fillField(page, 'Service name in English', 'Check-up');
  await fillField(page, 'Price', '150');
  await expect(findText(page, 'SAR 150.00')).toBeVisible();
  await tapButton(page, 'Publish');
  await expect(findText(page, 'You’re live!')).toBeVisible();
  await tapButton(page, 'Done');
}

/** Selects a slot of a later day, which is before the cancellation deadline. Returns its time. */
async function chooseSlot(page, slotIndex) {
  const days = page
    .getByRole('radiogroup', { name: 'Day' })
    .getByRole('radio', { disabled: false });
  await days.nth(3).click();
  await findSlots(page).nth(slotIndex).click();
  return findSlots(page).nth(slotIndex).innerText();
}

test('a new provider publishes a listing, then accepts and completes a rescheduled booking', async ({
  openApp,
}) => {
  test.slow();
  const name = `Oasis Clinic ${randomUUID().slice(0, 4)}`;
  const point = createRemotePoint();
  const providerPage = await openApp(null, '/', {
    permissions: ['geolocation'],
    geolocation: point,
  });
  await signUpAsProvider(providerPage);
  await publishListing(providerPage, name);

  const owner = await createUser({ walletMinor: 50_000 });
  await createPet(owner);
  const ownerPage = await openApp(owner, '/', { point });
  await findText(ownerPage, name).click();
  await tapButton(ownerPage, 'Book Check-up');
  await chooseSlot(ownerPage, 0);
  await tapButton(ownerPage, 'Pay SAR 155.00');
  await expect(findText(ownerPage, 'Request sent')).toBeVisible();
  const bookingId = new URL(ownerPage.url()).searchParams.get('id');
  await tapButton(ownerPage, 'Reschedule');
  const newTime = await chooseSlot(ownerPage, 2);
  await tapButton(ownerPage, 'Request new time');

  await expect(
    findText(providerPage, new RegExp(`^\\w{3} \\d+ \\w{3}, ${newTime}$`)),
  ).toBeVisible();
  await tapButton(providerPage, 'Accept');
  await expect(findText(ownerPage, 'You’re all set')).toBeVisible();

  await backdateBooking(bookingId);
  await providerPage.reload();
  await openTab(providerPage, 'Calendar');
  await providerPage.getByRole('button', { name: /Mishmish.*Check-up.*Confirmed/ }).click();
  await tapButton(providerPage, 'Complete');
  await tapButton(providerPage, 'Mark completed');

  await expect(findText(ownerPage, 'All done.')).toBeVisible();
});
