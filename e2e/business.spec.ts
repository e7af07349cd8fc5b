import { callApi, createProvider, createUser } from './support/api';
import { createBooking } from './support/bookings';
import {
  buildHours,
  chooseDayOption,
  chooseTime,
  createResource,
  createTimeOff,
  getBusiness,
  updateListing,
} from './support/business';
import { expect, fillField, findText, tapButton, test } from './support/test';

test('declining from Today refunds the owner in full', async ({ openApp }) => {
  const [owner, provider] = await Promise.all([createUser(), createProvider()]);
  const { id } = await createBooking(owner, provider, { status: 'pending' });
  const page = await openApp(provider, '/today');

  await tapButton(page, 'Decline');
  await tapButton(page, 'Decline request');

  await expect(findText(page, 'You’re all caught up')).toBeVisible();
  await expect
    .poll(async () => (await callApi(owner, 'GET', `/bookings/${id}`)).booking)
    .toMatchObject({
      status: 'declined',
      payment: { refundStatus: 'refunded', amountMinor: 20_500 },
    });
});

test('two taps block a time, and it is no longer offered', async ({ openApp }) => {
  const provider = await createProvider();
  const page = await openApp(provider, '/calendar');
  await tapButton(page, 'Next week');

  await tapButton(page, 'Block 10:00 AM for Staff 1');
  await tapButton(page, 'Block');

  await expect(page.getByRole('button', { name: 'Blocked: 10:00 AM – 10:30 AM' })).toBeVisible();
  const [{ startAt }] = (await callApi(provider, 'GET', '/business/time-off')).items;
  const path = `/services/${provider.serviceId}/availability?fromDate=${startAt.slice(0, 10)}`;
  const [{ startTimes }] = (await callApi(await createUser(), 'GET', path)).items;
  expect(startTimes).toHaveLength(47);
  expect(startTimes).not.toContain(startAt);
});

test('a blocked time is unblocked from the calendar', async ({ openApp }) => {
  const provider = await createProvider();
  await createTimeOff(provider, 7, { startMinute: 600, endMinute: 630, reason: 'Walk-in' });
  const page = await openApp(provider, '/calendar');
  await tapButton(page, 'Next week');

  await tapButton(page, 'Walk-in: 10:00 AM – 10:30 AM');
  await tapButton(page, 'Unblock');

  await expect(page.getByRole('button', { name: 'Block 10:00 AM for Staff 1' })).toBeVisible();
});

test('the time zone is taken from a chosen city', async ({ openApp }) => {
  const provider = await createProvider({ provider: { address: { en: 'Palm Street' } } });
  const page = await openApp(provider, '/edit-location');

  await page.getByRole('button', { name: 'Time zone' }).click();
  await page.getByRole('dialog').getByLabel('City or address').fill('Cairo');
  await page.getByRole('dialog').getByRole('button', { name: /Cairo/ }).first().click();
  await expect(findText(page, 'Egypt Time')).toBeVisible();
  await tapButton(page, 'Save');

  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await getBusiness(provider)).listing.timeZone).toBe('Africa/Cairo');
});

test('a no-show is marked from Today', async ({ openApp }) => {
  const provider = await createProvider();
  await createBooking(await createUser(), provider, { startInHours: -2 });
  const page = await openApp(provider, '/today');

  await tapButton(page, 'No-show');
  await tapButton(page, 'Mark no-show');

  await expect(page.getByText('How did it go?')).toBeHidden();
  await expect(findText(page, 'SAR 200')).toBeVisible();
});

test('a split shift is copied to the other open days', async ({ openApp }) => {
  const provider = await createProvider();
  await updateListing(provider, { hours: buildHours(9, 17, [6, 0]) });
  const page = await openApp(provider, '/edit-hours');

  await chooseTime(page, 'Sunday, until', '13:00');
  await chooseDayOption(page, 'Sunday', 'Add more hours');
  await chooseTime(page, 'Sunday, until', '01:00', 1);
  await chooseDayOption(page, 'Sunday', 'Copy to other days');
  await tapButton(page, 'Copy hours');
  await tapButton(page, 'Save');

  await expect(findText(page, 'Saved')).toBeVisible();
  expect((await getBusiness(provider)).listing.hours).toEqual(
    [6, 0].flatMap((weekday) => [...buildHours(9, 13, [weekday]), ...buildHours(14, 1, [weekday])]),
  );
});

test('overlapping hours are refused and stay entered', async ({ openApp }) => {
  const provider = await createProvider();
  await updateListing(provider, { hours: buildHours(9, 17, [6]) });
  const page = await openApp(provider, '/edit-hours');

  await chooseDayOption(page, 'Sunday', 'Add more hours');
  await chooseTime(page, 'Sunday, from', '16:00', 1);
  await tapButton(page, 'Save');

  await expect(findText(page, 'These hours start before the previous ones end.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sunday, from: 4:00 PM' })).toBeVisible();
});

test('time off over a stay lists it and cancels nothing', async ({ openApp }) => {
  const provider = await createProvider({ provider: { room_count: 1 }, service: { kind: 'stay' } });
  await createBooking(await createUser(), provider, { startInHours: -24, nightCount: 5 });
  const page = await openApp(provider, '/add-time-off');

  await tapButton(page, 'Save');

  await expect(findText(page, '1 booking clashes with this change')).toBeVisible();
  await page.getByRole('button', { name: /Mishmish/ }).click();
  await expect(findText(page, 'You accepted this booking.')).toBeVisible();
});

test('each new room is named by its number', async ({ openApp }) => {
  const page = await openApp(await createProvider({ provider: { room_count: 4 } }), '/team');

  await tapButton(page, 'Add a room');
  await expect(page.getByRole('textbox', { name: 'Name in Arabic' })).toHaveValue('غرفة 5');
  await tapButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Room 5' })).toBeVisible();
});

test('a staff member is added with their own shifts', async ({ openApp }) => {
  const page = await openApp(await createProvider(), '/team');

  await tapButton(page, 'Add a staff member');
  await fillField(page, 'Name in English', 'Dr. Omar');
  await page.getByRole('switch', { name: 'Works their own shifts' }).click();
  await page.getByRole('switch', { name: 'Friday' }).click();
  await tapButton(page, 'Save');

  await expect(findText(page, 'Own shifts, 6 days a week')).toBeVisible();
});

test('removing a staff member lists their bookings', async ({ openApp }) => {
  const provider = await createProvider();
  await createBooking(await createUser(), provider);
  await createResource(provider, { kind: 'staff', name: { en: 'Dr. Omar' } });
  const page = await openApp(provider, '/team');

  await page.getByRole('button', { name: /Staff 1/ }).click();
  await tapButton(page, 'Remove from the team');
  await tapButton(page, 'Remove');

  await expect(findText(page, '1 booking clashes with this change')).toBeVisible();
});

test('a free room is blocked for two nights', async ({ openApp }) => {
  const provider = await createProvider({
    provider: { category: 'boarding', room_count: 1 },
    service: { kind: 'stay' },
  });
  const page = await openApp(provider, '/calendar');

  await tapButton(page, 'Block Room 1');
  await page.getByRole('radio', { name: '2 nights' }).click();
  await page.getByRole('radio', { name: 'Repairs' }).click();
  await tapButton(page, 'Block');

  await expect(page.getByRole('button', { name: /Repairs.*2:00 PM.*12:00 PM/ })).toBeVisible();
});

test('a provider previews a paused listing', async ({ openApp }) => {
  const page = await openApp(await createProvider({ provider: { is_active: false } }), '/business');

  await tapButton(page, 'Preview');

  await expect(findText(page, 'General check-up')).toBeVisible();
});

test('pausing takes the listing out of search', async ({ openApp }) => {
  const provider = await createProvider();
  const page = await openApp(provider, '/business');

  await page.getByRole('switch', { name: 'Show in search' }).click();
  await tapButton(page, 'Pause');

  await expect(findText(page, 'Your listing is paused')).toBeVisible();
  expect((await getBusiness(provider)).listing.isListed).toBe(false);
});

test('deleting an edited service does not ask about the edits', async ({ openApp }) => {
  const page = await openApp(await createProvider(), '/services');
  await page.getByRole('button', { name: /General check-up/ }).click();
  await fillField(page, 'Price', '90');

  await tapButton(page, 'Delete service');
  await tapButton(page, 'Delete');

  await expect(findText(page, 'No services yet')).toBeVisible();
});

test('deleting the only service brings back the checklist', async ({ openApp }) => {
  const page = await openApp(await createProvider(), '/services');

  await page.getByRole('button', { name: /General check-up/ }).click();
  await tapButton(page, 'Delete service');
  await tapButton(page, 'Delete');
  await expect(findText(page, 'No services yet')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(findText(page, 'One step left to appear in search')).toBeVisible();
});
