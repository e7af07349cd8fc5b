import { t } from '@/i18n';

import {
  callApi,
  callControl,
  createPet,
  createProvider,
  createUser,
  getSeededUser,
  RIYADH,
} from '../support/api';
import {
  chooseRoute,
  chooseSlot,
  chooseStay,
  createBoardingHouse,
  createBooking,
  createOwnerWithPet,
  createRouteAddresses,
  createTransportProvider,
  findPayButton,
  getFormPath,
  listBookings,
  payByCard,
  performBookingAction,
} from '../support/bookings';
import { test } from '../support/screenshots';
import { expect, fillField, findText, tapButton } from '../support/test';

const CLINIC = {
  name: { en: 'Al Waha Vet Clinic', ar: 'عيادة الواحة البيطرية' },
  address: { en: 'King Fahd Rd, Al Olaya, Riyadh', ar: 'طريق الملك فهد، حي العليا، الرياض' },
  phone: '+966500000098',
  staff_count: 3,
};

const LONG_NAMES = {
  provider: {
    name: {
      en: 'Prince Abdulrahman International Veterinary Hospital',
      ar: 'مستشفى الأمير عبدالرحمن الدولي للطب البيطري والجراحة',
    },
  },
  service: {
    title: {
      en: 'Dental cleaning and polishing under anaesthesia',
      ar: 'تنظيف الأسنان وتلميعها تحت التخدير الكامل',
    },
    price_minor: 1_245_000,
    species: ['cat'],
  },
};

async function arrangeBooking(options = {}) {
  const [owner, provider] = await Promise.all([
    createUser({ name: 'Noura Al Harbi', isPremium: true }),
    createProvider({ provider: CLINIC }),
  ]);
  const pet = await createPet(owner, { weightKg: 4.2, notes: 'Allergic to chicken.' });
  await callApi(owner, 'POST', `/pets/${pet.id}/vaccinations`, {
    name: 'Rabies',
    givenOn: '2025-03-01',
  });
  const booking = await createBooking(owner, provider, { petId: pet.id, ...options });
  return { owner, provider, booking, path: `/booking?id=${booking.id}` };
}

test('list', async ({ captureStates, capture, openApp }) => {
  const page = await captureStates(await getSeededUser('owner'), '/bookings', 'list', '/activity');
  for (const tab of ['past', 'cancelled'] as const) {
    await page.getByRole('radio', { name: t(`bookings.list.tabs.${tab}`) }).click();
    await capture(page, `list-${tab}`);
  }

  const emptyPage = await openApp(await createUser(), '/bookings');
  await expect(findText(emptyPage, t('bookings.list.findCare'))).toBeVisible();
  await capture(emptyPage, 'list-empty');
});

test('visit form', async ({ captureStates, capture }) => {
  const owner = await createOwnerWithPet({ isPremium: true, walletMinor: 24_000 });
  await createPet(owner, { name: 'Loza', species: 'dog' });
  const query = new URLSearchParams({ ...RIYADH, query: 'Al Nakheel Vet' });
  const [{ id }] = (await callApi(owner, 'GET', `/providers?${query}`)).items;
  const page = await captureStates(
    owner,
    getFormPath({ providerId: id }),
    'form',
    `/providers/${id}`,
  );

  await page.getByRole('radio', { name: 'Mishmish' }).click();
  await chooseSlot(page, 3);
  await expect(findPayButton(page)).toBeEnabled();
  await capture(page, 'form-ready');
  await page.getByRole('radiogroup', { name: t('payments.method') }).scrollIntoViewIfNeeded();
  await capture(page, 'form-price');
  await tapButton(page, t('bookings.form.changeService'));
  await capture(page, 'form-service');
});

test('first pet and declined card', async ({ openApp, capture }) => {
  const path = getFormPath(await createProvider({ provider: CLINIC }));
  const newOwnerPage = await openApp(await createUser(), path);
  await expect(findText(newOwnerPage, t('bookings.form.firstPetTitle'))).toBeVisible();
  await capture(newOwnerPage, 'form-no-pet');

  const owner = await createOwnerWithPet();
  const page = await openApp(owner, path);
  await chooseSlot(page);
  await payByCard(page, 'declined');
  await expect(findText(page, t('payments.failures.payment_declined'))).toBeVisible();
  await capture(page, 'form-declined');
  await page.goto(`/booking?id=${(await listBookings(owner, 'cancelled'))[0].id}`);
  await expect(findText(page, t('payments.statuses.failed'))).toBeVisible();
  await capture(page, 'detail-payment-failed');
});

test('form with failed sections', async ({ openApp, capture }) => {
  const page = await openApp(await createOwnerWithPet(), getFormPath(await createProvider()), {
    beforeLoad: (newPage) => newPage.route(/\/(availability|quote)\b/, (route) => route.abort()),
  });
  await expect(page.getByRole('button', { name: t('common.retry') })).toHaveCount(2);
  await capture(page, 'form-sections-error');
});

test('long names and an unpaid booking', async ({ openApp, capture }) => {
  const [owner, provider] = await Promise.all([createUser(), createProvider(LONG_NAMES)]);
  await createPet(owner, { name: 'Sir Mishmish Abu Shawarib the Third' });
  await createPet(owner, { name: 'Loza', species: 'dog' });
  const page = await openApp(owner, getFormPath(provider));
  await chooseSlot(page, 3);
  await capture(page, 'long-form');

  const popupOpened = page.waitForEvent('popup');
  await findPayButton(page).click();
  await (await popupOpened).close();
  await expect(findText(page, t('payments.continuePayment'))).toBeVisible();
  await capture(page, 'long-unpaid');
  await tapButton(page, t('bookings.actions.cancel'));
  await capture(page, 'long-unpaid-cancel');
  await tapButton(page, t('bookings.confirm.keep'));
  await tapButton(page, t('common.back'));
  await capture(page, 'long-list');
});

test('under review', async ({ openApp, capture }) => {
  const owner = await createOwnerWithPet({ isPremium: true });
  const page = await openApp(owner, getFormPath(await createProvider({ provider: CLINIC })));
  await chooseSlot(page, 3);
  await payByCard(page, 'pending');
  await expect(findText(page, t('bookings.timeline.underReview'))).toBeVisible();
  await capture(page, 'detail-under-review');
});

test('stay', async ({ openApp, capture }) => {
  const [owner, house] = await Promise.all([createOwnerWithPet(), createBoardingHouse()]);
  await createBooking(await createUser(), house, { startInHours: 72, nightCount: 3 });
  const page = await openApp(owner, getFormPath(house));
  await expect(findText(page, t('bookings.stay.checkIn'))).toBeVisible();
  await capture(page, 'stay-form');
  await chooseStay(page, 11, 16);
  await capture(page, 'stay-dates');
  await fillField(page, t('bookings.stay.feeding'), 'Half a cup, twice a day');
  await fillField(page, t('bookings.stay.contactPhone'), '0500000099');
  await findText(page, t('bookings.price.fee')).scrollIntoViewIfNeeded();
  await capture(page, 'stay-price');
  await payByCard(page);
  await expect(findText(page, t('bookings.detail.requestSent'))).toBeVisible();
  await capture(page, 'stay-requested');
  await tapButton(page, t('bookings.actions.reschedule'));
  await expect(findText(page, t('bookings.reschedule.submit'))).toBeVisible();
  await capture(page, 'stay-reschedule');

  const housePage = await openApp(house, `/booking?id=${(await listBookings(owner))[0].id}`);
  await findText(housePage, t('bookings.stay.emergencyContact')).scrollIntoViewIfNeeded();
  await capture(housePage, 'stay-request');
});

test('ride', async ({ openApp, capture }) => {
  const [owner, provider] = await Promise.all([
    createOwnerWithPet({ walletMinor: 6500 }),
    createTransportProvider(),
  ]);
  await createRouteAddresses(owner, provider.point);
  const page = await openApp(owner, getFormPath(provider));
  await chooseSlot(page, 3);
  await chooseRoute(page);
  await capture(page, 'ride-form');
  await findPayButton(page).click();
  await expect(findText(page, t('bookings.detail.requestSent'))).toBeVisible();
  await performBookingAction(provider, (await listBookings(owner))[0].id, 'accept');
  await expect(findText(page, t('trips.statuses.unassigned'))).toBeVisible();
  await capture(page, 'ride-confirmed');
});

test('owner detail', async ({ captureStates, capture }) => {
  const { owner, booking, path } = await arrangeBooking({ startInHours: 72 });
  await callControl(`/refunds/${booking.paymentId}/pause`);
  const page = await captureStates(owner, path, 'detail', `/bookings/${booking.id}`);

  await tapButton(page, t('bookings.actions.reschedule'));
  await chooseSlot(page, 4);
  await capture(page, 'reschedule');
  await tapButton(page, t('common.back'));
  await tapButton(page, t('bookings.actions.cancel'));
  await capture(page, 'detail-cancel');
  await tapButton(page, t('bookings.confirm.cancelButton'));
  await findText(page, t('payments.refundStatuses.requested')).scrollIntoViewIfNeeded();
  await capture(page, 'detail-refund');
});

test('rescheduling', async ({ captureStates }) => {
  const { owner, booking } = await arrangeBooking({ startInHours: 72 });
  const path = `/reschedule?id=${booking.id}`;
  await captureStates(owner, path, 'reschedule-form', `/bookings/${booking.id}`);
});

test('completed visit', async ({ openApp, capture }) => {
  const { owner, path } = await arrangeBooking({ status: 'completed', startInHours: -5 });
  const page = await openApp(owner, path);
  await expect(findText(page, t('bookings.detail.bookAgain'))).toBeVisible();
  await capture(page, 'detail-completed');
});

test('provider detail', async ({ openApp, capture }) => {
  const { owner, provider, path } = await arrangeBooking({
    status: 'pending',
    note: 'She is sneezing.',
  });
  const page = await openApp(provider, path);
  await expect(findText(page, t('bookings.detail.medicalNotes'))).toBeVisible();
  await capture(page, 'request');
  await findText(page, t('bookings.price.earning')).scrollIntoViewIfNeeded();
  await capture(page, 'request-earning');
  await tapButton(page, t('bookings.actions.decline'));
  await capture(page, 'request-decline');

  await fillField(page, t('bookings.confirm.reason'), 'Sorry, the X-ray is being serviced!');
  await tapButton(page, t('bookings.confirm.declineButton'));
  await expect(findText(page, t('bookings.detail.provider.declined'))).toBeVisible();
  const ownerPage = await openApp(owner, path);
  await findText(ownerPage, t('bookings.timeline.events.decline')).scrollIntoViewIfNeeded();
  await capture(ownerPage, 'request-declined');
});

test('started visit', async ({ openApp, capture }) => {
  const { provider, path } = await arrangeBooking({ startInHours: -1 });
  const page = await openApp(provider, path);
  await expect(findText(page, t('bookings.detail.provider.confirmed'))).toBeVisible();
  await capture(page, 'started');
  await tapButton(page, t('bookings.actions.no_show'));
  await capture(page, 'started-no-show');
});
