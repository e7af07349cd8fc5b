// The dialogs and notices that every area shares.
import { t } from '@/i18n';

import { createPet, createProvider, createUser } from '../support/api';
import { createBooking } from '../support/bookings';
import { test } from '../support/screenshots';
import { expect, findText, setOffline, tapButton } from '../support/test';

test('a sheet with typed text', async ({ openApp, capture }) => {
  const [owner, provider] = await Promise.all([createUser(), createProvider()]);
  const pet = await createPet(owner);
  const booking = await createBooking(owner, provider, { petId: pet.id, status: 'pending' });
  const page = await openApp(provider, `/booking?id=${booking.id}`);
  const reason = 'Sorry, our vet is away (until Monday)!';
  await tapButton(page, t('bookings.actions.decline'));
  const sheet = page.getByRole('dialog').first();
  await sheet.getByRole('textbox').fill(reason);
  await capture(page, 'sheet-typed');

  await page.mouse.click(180, 20);
  await expect(findText(page, t('common.discard.title'))).toBeVisible();
  await capture(page, 'sheet-discard');
  await tapButton(page, t('common.discard.keep'));
  await expect(sheet.getByRole('textbox')).toHaveValue(reason);
});

test('a form without a connection', async ({ openApp, capture }) => {
  const page = await openApp(await createUser(), '/add-pet');
  await page.getByRole('textbox', { name: t('pets.name') }).fill('Mishmish');
  await setOffline(page, true);

  await tapButton(page, t('common.save'));
  await expect(findText(page, t('common.errors.network'))).toBeVisible();
  await capture(page, 'toast');

  await findText(page, t('common.errors.network')).click();
  await tapButton(page, t('common.back'));
  await capture(page, 'form-discard');
});
