import { formatWeekday } from '@/format/dates';
import { t } from '@/i18n';
import { shiftDate } from '@/screens/business/format';

import {
  callApi,
  createPet,
  createProvider,
  createUser,
  getSeededUser,
  RIYADH,
} from '../support/api';
import { createBoardingHouse, createBooking } from '../support/bookings';
import {
  buildHours,
  chooseDayOption,
  chooseTime,
  createResource,
  createTimeOff,
  getBusiness,
  openTab,
  updateListing,
} from '../support/business';
import { test } from '../support/screenshots';
import { expect, fillField, findText, tapButton } from '../support/test';

const tapRow = (page, title) => page.getByRole('button', { name: title }).last().click();
const fillEnglishText = (page, labelKey, text) =>
  fillField(page, t('common.inLanguage.en', { label: t(labelKey) }), text);

const LONG_BUSINESS_NAME = {
  en: 'International Specialist Veterinary Hospital of North Riyadh',
  ar: 'المستشفى البيطري التخصصي الدولي لرعاية الحيوانات شمال الرياض',
};
const LONG_SERVICE_TITLE = {
  en: 'Full dental cleaning under anaesthetic, with X-rays',
  ar: 'تنظيف كامل للأسنان تحت التخدير مع صور الأشعة',
};
const LONG_STAFF_NAMES = [
  { en: 'Dr. Abdulrahman Al Sulaiman', ar: 'د. عبدالرحمن السليمان' },
  { en: 'Dr. Sara', ar: 'د. سارة' },
  { en: 'Dr. Mohammed Al Qahtani', ar: 'د. محمد القحطاني' },
  { en: 'Dr. Omar', ar: 'د. عمر' },
  { en: 'Dr. Lina', ar: 'د. لينا' },
];
const LONG_NOTE = 'He hides when he sees the carrier, and has not eaten since Thursday evening.';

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
  await page.getByRole('button', { name: `${t('calendar.blocked')}:` }).click();
  await capture(page, 'calendar-unblock');
});

test('long names', async ({ openApp, capture }) => {
  const provider = await createProvider({
    provider: { name: LONG_BUSINESS_NAME, staff_count: 0, is_verified: true },
    service: { title: LONG_SERVICE_TITLE, price_minor: 1_250_050, duration_minutes: 60 },
  });
  const staff = [];
  for (const name of LONG_STAFF_NAMES) {
    staff.push(await createResource(provider, { kind: 'staff', name }));
  }
  await createTimeOff(provider, 0, { resourceId: staff[2].id, reason: LONG_SERVICE_TITLE.en });
  const owner = await createUser({ name: 'Abdulrahman bin Abdulaziz Al Sulaiman' });
  const { id: petId } = await createPet(owner, { name: 'Sir Whiskers Fluffington the Third' });
  await createBooking(owner, provider, { petId, startInHours: 0 });
  await createBooking(owner, provider, { startInHours: 0, status: 'completed' });
  await createBooking(owner, provider, { petId, status: 'pending', note: LONG_NOTE });
  const page = await openApp(provider, '/today');
  await expect(findText(page, LONG_NOTE)).toBeVisible();
  await capture(page, 'long-today');
  await openTab(page, 'Calendar');
  await capture(page, 'long-calendar');
  await page.getByRole('checkbox').first().click();
  await capture(page, 'long-calendar-focused');
  await tapButton(page, t('calendar.moreStaff'));
  await capture(page, 'long-calendar-page-2');
  await openTab(page, 'Business');
  await capture(page, 'long-tab');
  await tapRow(page, t('services.title'));
  await capture(page, 'long-services');
});

test('calendar by room', async ({ openApp, capture }) => {
  const page = await openApp(await getSeededUser('boarding'), '/calendar');
  await expect(findText(page, t('team.room.title'))).toBeVisible();
  await capture(page, 'calendar-rooms');
  await openTab(page, 'Today');
  await capture(page, 'today-boarding');
});

test('blocking a room', async ({ openApp, capture }) => {
  const page = await openApp(await createBoardingHouse(), '/calendar');
  await page.getByRole('button', { name: t('calendar.block.confirm') }).click();
  await page.getByRole('radio', { name: t('calendar.block.reasons.repair') }).click();
  await capture(page, 'calendar-block-room');
  await tapButton(page, t('calendar.block.confirm'));
  await expect(findText(page, t('calendar.nights.blocked'))).toBeVisible();
  await capture(page, 'calendar-blocked-room');
});

test('business tab', async ({ captureStates, capture }) => {
  const page = await captureStates(await getSeededUser('clinic'), '/business', 'tab', '/business');
  for (const editor of ['listing.hours', 'listing.settings'] as const) {
    await tapRow(page, t(`${editor}.title`));
    await capture(page, editor.replace('listing.', ''));
    await tapButton(page, t('common.back'));
  }
});

test('team', async ({ captureStates }) => {
  await captureStates(await getSeededUser('clinic'), '/team', 'team', '/business/resources');
});

test('time off', async ({ captureStates }) => {
  const clinic = await getSeededUser('clinic');
  await captureStates(clinic, '/time-off', 'time-off', '/business/time-off');
});

test('editing hours', async ({ openApp, capture }) => {
  const provider = await createProvider();
  await updateListing(provider, { hours: buildHours(9, 17, [6, 1]) });
  const page = await openApp(provider, '/edit-hours');
  const day = formatWeekday(6);
  await tapButton(page, t('listing.hours.dayOptions', { day }));
  await capture(page, 'hours-menu');
  await tapRow(page, t('listing.hours.copy'));
  await capture(page, 'hours-copy');
  await tapButton(page, t('listing.hours.copyConfirm'));
  await chooseDayOption(page, day, t('listing.hours.addInterval'));
  await chooseTime(page, t('listing.hours.openMinute', { day }), '12:00', 1);
  await tapButton(page, t('common.save'));
  await expect(findText(page, t('listing.fieldErrors.overlapping_hours'))).toBeVisible();
  await capture(page, 'hours-overlap');
});

test('editing the location', async ({ openApp, capture }) => {
  const page = await openApp(await createProvider(), '/edit-location');
  await tapButton(page, t('location.myPosition'));
  await findText(page, t('location.refused')).scrollIntoViewIfNeeded();
  await capture(page, 'editor-location-refused');
  await tapRow(page, t('listing.location.timeZone'));
  await capture(page, 'editor-time-zone');
});

test('paused listing', async ({ openApp, capture }) => {
  const page = await openApp(await createProvider(), '/business');
  await page.getByRole('switch', { name: t('business.status.visible') }).click();
  await capture(page, 'pause-dialog');
  await tapButton(page, t('business.status.pause'));
  await expect(findText(page, t('business.status.pausedMessage'))).toBeVisible();
  await capture(page, 'paused');
  await tapButton(page, t('business.status.resume'));
  await expect(findText(page, t('business.status.pausedMessage'))).toBeHidden();
});

test('empty lists and deletions', async ({ openApp, capture }) => {
  const page = await openApp(await createProvider(), '/business');
  await tapRow(page, t('timeOff.title'));
  await capture(page, 'time-off-empty');
  await tapButton(page, t('common.back'));
  await tapRow(page, t('team.title'));
  await tapRow(page, t('team.followsOpeningHours'));
  await page.getByRole('switch', { name: t('team.ownShifts') }).click();
  await capture(page, 'editor-staff-shifts');
  await tapButton(page, t('team.staff.remove'));
  await capture(page, 'editor-staff-remove');
  await page.goto('/services');
  await tapRow(page, t('services.premiumTag'));
  await tapButton(page, t('services.delete'));
  await capture(page, 'service-delete');
  await tapButton(page, t('common.delete'));
  await expect(findText(page, t('services.emptyTitle'))).toBeVisible();
  await capture(page, 'services-empty');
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
  await page.getByRole('radio', { name: t('services.kinds.transport') }).click();
  await fillField(page, t('services.price'), '60');
  await findText(page, t('services.earning.courierShare')).scrollIntoViewIfNeeded();
  await tapButton(page, t('common.save'));
  await expect(findText(page, t('common.errors.invalid_input'))).toBeVisible();
  await capture(page, 'editor-new-service-invalid');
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
  await page.getByRole('switch', { name: t('timeOff.wholeDays') }).click();
  await tapRow(page, t('timeOff.lastDay'));
  await page.locator('input[type=date]').fill(shiftDate((await getBusiness(provider)).today, 2));
  await tapButton(page, t('common.done'));
  await findText(page, t('timeOff.reasonHint')).scrollIntoViewIfNeeded();
  await capture(page, 'time-off-form-times');
  await tapButton(page, t('common.save'));
  await expect(findText(page, t('business.affected.title'))).toBeVisible();
  await capture(page, 'affected-bookings');
  await tapRow(page, 'Mishmish');
  await tapButton(page, t('bookings.actions.cancel_by_provider'));
  await page.getByRole('dialog').getByText(t('bookings.confirm.reasons.fullyBooked')).click();
  await tapButton(page, t('bookings.confirm.cancelButton'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapButton(page, t('common.back'));
  await expect(page.getByRole('button', { name: t('bookings.statuses.cancelled') })).toBeVisible();
  await capture(page, 'affected-cancelled');
});
