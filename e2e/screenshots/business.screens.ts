import { formatWeekday } from '@/format/dates';
import { t } from '@/i18n';

import { callApi, createProvider, createUser, getSeededUser, RIYADH } from '../support/api';
import { createBooking } from '../support/bookings';
import {
  buildHours,
  chooseTime,
  createResource,
  openTab,
  updateListing,
} from '../support/business';
import { test } from '../support/screenshots';
import { expect, fillField, findText, tapButton } from '../support/test';

const tapRow = (page, title) => page.getByRole('button', { name: title }).last().click();
const fillEnglishText = (page, labelKey, text) =>
  fillField(page, t('common.inLanguage.en', { label: t(labelKey) }), text);

test('today', async ({ captureStates, capture }) => {
  const page = await captureStates(
    await getSeededUser('clinic'),
    '/today',
    'today',
    '/business/today',
  );
  await findText(page, t('today.upcoming')).evaluate((title) => title.scrollIntoView());
  await capture(page, 'today-upcoming');
});

test('today of a shop', async ({ openApp, capture }) => {
  const page = await openApp(await getSeededUser('shop'), '/today');
  await expect(findText(page, t('today.orders'))).toBeVisible();
  await capture(page, 'today-shop');
});

test('calendar by staff', async ({ captureStates, capture }) => {
  const clinic = await getSeededUser('clinic');
  const page = await captureStates(clinic, '/calendar', 'calendar', '/business/calendar');
  await page
    .getByRole('button', { name: t('bookings.statuses.confirmed') })
    .first()
    .click();
  await expect(findText(page, t('calendar.openBooking'))).toBeVisible();
  await capture(page, 'calendar-booking');
});

test('calendar with shifts', async ({ openApp, capture }) => {
  const provider = await createProvider();
  await updateListing(provider, { hours: [...buildHours(9, 12), ...buildHours(13, 22)] });
  const name = { en: 'Dr. Omar', ar: 'د. عمر' };
  await createResource(provider, { kind: 'staff', name, hours: buildHours(11, 18) });
  const page = await openApp(provider, '/calendar');
  await tapButton(page, t('calendar.nextWeek'));
  await capture(page, 'calendar-shifts');
  await page.getByRole('button', { name: /10:00/ }).first().click();
  await capture(page, 'calendar-block');
  await tapButton(page, t('calendar.block.confirm'));
  await expect(findText(page, t('calendar.block.done'))).toBeVisible();
  await capture(page, 'calendar-blocked');
});

test('calendar by room', async ({ openApp, capture }) => {
  const page = await openApp(await getSeededUser('boarding'), '/calendar');
  await expect(findText(page, t('team.room.title'))).toBeVisible();
  await capture(page, 'calendar-rooms');
  await openTab(page, 'Today');
  await capture(page, 'today-boarding');
});

test('business tab', async ({ captureStates, capture }) => {
  const page = await captureStates(await getSeededUser('clinic'), '/business', 'tab', '/business');
  for (const editor of ['listing.hours', 'listing.settings', 'team', 'timeOff'] as const) {
    await tapRow(page, t(`${editor}.title`));
    await capture(page, editor.replace('listing.', ''));
    await tapButton(page, t('common.back'));
  }
});

test('other editors', async ({ openApp, capture }) => {
  const page = await openApp(await getSeededUser('clinic'), '/business');
  for (const editor of ['details', 'location', 'gallery'] as const) {
    await tapRow(page, new RegExp(`^${t(`listing.${editor}.title`)}`));
    await capture(page, `editor-${editor}`);
    await tapButton(page, t('common.back'));
  }
  await tapRow(page, t('team.title'));
  await tapRow(page, t('team.followsOpeningHours'));
  await capture(page, 'editor-staff');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('team.room.add'));
  await capture(page, 'editor-new-room');
  await page.goto('/add-service');
  await expect(findText(page, t('services.kind'))).toBeVisible();
  await capture(page, 'editor-new-service');
});

test('services', async ({ captureStates, capture }) => {
  const clinic = await getSeededUser('clinic');
  const page = await captureStates(clinic, '/services', 'services', '/business/services');
  await tapRow(page, t('services.premiumTag'));
  await expect(findText(page, t('services.earning.perBooking'))).toBeVisible();
  await capture(page, 'service-editor');
  await findText(page, t('services.delete')).scrollIntoViewIfNeeded();
  await capture(page, 'service-editor-end');
});

test('set-up', async ({ openApp, capture }) => {
  test.slow();
  const page = await openApp(await createUser({ role: 'provider' }), '/', {
    permissions: ['geolocation'],
    geolocation: { ...RIYADH, latitude: 20 },
  });
  await fillEnglishText(page, 'listing.details.name', 'Oasis Clinic');
  await capture(page, 'setup-1-details');
  await tapButton(page, t('common.continue'));
  await tapButton(page, t('location.myPosition'));
  await fillEnglishText(page, 'listing.location.address', 'Palm Street');
  await capture(page, 'setup-2-location');
  await tapButton(page, t('common.continue'));
  await expect(findText(page, t('setup.steps.photos'))).toBeVisible();
  await capture(page, 'setup-3-photos');
  await tapButton(page, t('common.continue'));
  await chooseTime(page, t('listing.hours.closeMinute', { day: formatWeekday(6) }), '01:00');
  await capture(page, 'setup-4-hours');
  await tapButton(page, t('common.continue'));
  await fillEnglishText(page, 'services.name', 'Check-up');
  await fillField(page, t('services.price'), '150');
  await capture(page, 'setup-5-service');
  await tapButton(page, t('setup.publish'));
  await expect(findText(page, t('setup.liveTitle'))).toBeVisible();
  await capture(page, 'setup-6-live');
  await tapButton(page, t('common.done'));
  await capture(page, 'today-empty');
});

test('before publishing', async ({ openApp, capture }) => {
  const provider = await createUser({ role: 'provider' });
  const page = await openApp(provider, '/calendar');
  await expect(findText(page, t('setup.start'))).toBeVisible();
  await capture(page, 'no-listing');
  const name = { en: 'Oasis Clinic', ar: 'عيادة الواحة' };
  await callApi(provider, 'POST', '/business/listing', { name, category: 'clinic' });
  await updateListing(provider, { point: RIYADH });
  const draftPage = await openApp(provider, '/business');
  await expect(findText(draftPage, t('setup.checklist.hours'))).toBeVisible();
  await capture(draftPage, 'checklist');
  await openTab(draftPage, 'Calendar');
  await capture(draftPage, 'calendar-closed');
});

test('suspended listing', async ({ openApp, capture }) => {
  const provider = await createProvider({ provider: { suspended_at: new Date().toISOString() } });
  const page = await openApp(provider, '/business');
  await expect(findText(page, t('business.status.suspended'))).toBeVisible();
  await capture(page, 'suspended');
});

test('time off over a booking', async ({ openApp, capture }) => {
  const provider = await createProvider({ provider: { room_count: 2 }, service: { kind: 'stay' } });
  await createBooking(await createUser(), provider, { startInHours: -24, nightCount: 5 });
  const page = await openApp(provider, '/add-time-off');
  await expect(findText(page, t('timeOff.wholeDays'))).toBeVisible();
  await capture(page, 'time-off-form');
  await tapButton(page, t('common.save'));
  await expect(findText(page, t('business.affected.title'))).toBeVisible();
  await capture(page, 'affected-bookings');
});
