import { t } from '@/i18n';

import { callApi, callControl, createPet, createProvider, createUser } from './api';
import { tapButton } from './test';

/**
 * Creates a card-paid booking of `provider`'s service. Returns {id, paymentId, petId}.
 * Options: status, startInHours (from the current hour; negative is past), petId, nightCount, note.
 * A completed booking's earning dates from its end.
 */
export function createBooking(owner, provider, options = {}) {
  return callControl('/bookings', {
    ownerId: owner.userId,
    serviceId: provider.serviceId,
    status: 'confirmed',
    startInHours: 48,
    ...options,
  });
}

/** Creates an owner with one pet. `options` are those of `createUser`. */
export async function createOwnerWithPet(options = {}) {
  const owner = await createUser(options);
  await createPet(owner);
  return owner;
}

/** Creates a one-room boarding house whose stay costs 80.00 a night. */
export function createBoardingHouse() {
  return createProvider({
    provider: {
      name: { en: 'Whiskers Lodge', ar: 'نُزل الشوارب' },
      category: 'boarding',
      room_count: 1,
    },
    service: { kind: 'stay', title: { en: 'Standard stay', ar: 'إقامة عادية' }, price_minor: 8000 },
  });
}

/** Creates a transport provider whose ride costs 60.00. */
export function createTransportProvider() {
  return createProvider({
    provider: { name: { en: 'Paw Cab', ar: 'تاكسي الأليف' }, category: 'transport' },
    service: {
      kind: 'transport',
      title: { en: 'City ride', ar: 'مشوار داخل المدينة' },
      price_minor: 6000,
    },
  });
}

export function getFormPath({ providerId }) {
  return `/booking-form?providerId=${providerId}`;
}

export async function listBookings(owner, tab = 'upcoming') {
  const { items } = await callApi(owner, 'GET', `/activity?tab=${tab}`);
  return items.map((item) => item.booking);
}

/** Returns the whole first upcoming booking; the list holds only its card. */
export async function getUpcomingBooking(owner) {
  const [{ id }] = await listBookings(owner);
  return (await callApi(owner, 'GET', `/bookings/${id}`)).booking;
}

export function performBookingAction(user, bookingId, action) {
  return callApi(user, 'POST', `/bookings/${bookingId}/actions`, { action });
}

export function findSlots(page) {
  return page
    .getByRole('radiogroup', { name: t('bookings.slots.time'), exact: true })
    .getByRole('radio');
}

/** Chooses the first slot shown for the day at `dayIndex` of the strip. Returns its label. */
export async function chooseSlot(page, dayIndex = 0) {
  const days = page.getByRole('radiogroup', { name: t('bookings.slots.day'), exact: true });
  await days.getByRole('radio').nth(dayIndex).click();
  await findSlots(page).first().click();
  return findSlots(page).first().innerText();
}

export async function chooseEarliestSlot(page) {
  await findSlots(page).first().waitFor();
  const earlyPeriod = page.getByRole('radio', { name: t('bookings.slots.periods.early') });
  if (await earlyPeriod.isVisible()) await earlyPeriod.click();
  await findSlots(page).first().click();
}

/** Chooses a stay in the next month, whose days are all bookable. */
export async function chooseStay(page, checkInDay, checkOutDay) {
  await tapButton(page, t('bookings.stay.nextMonth'));
  for (const day of [checkInDay, checkOutDay]) {
    await page.getByRole('checkbox', { name: new RegExp(`^${day} `) }).click();
  }
}

/** Gives `owner` two addresses near `point`, in Al Malaz and Al Olaya. */
export async function createRouteAddresses(owner, point) {
  for (const address of [{ label: 'home' }, { label: 'work', district: 'Al Olaya' }]) {
    await callControl('/addresses', { ownerId: owner.userId, address: { ...point, ...address } });
  }
}

export async function chooseRoute(page) {
  for (const district of ['Al Malaz', 'Al Olaya']) {
    await page
      .getByRole('button', { name: t('shop.addresses.choose') })
      .first()
      .click();
    await page.getByRole('dialog').getByRole('button', { name: district }).click();
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
}

/** Finds the button that reads "Pay …" or "Try again · …". */
export function findPayButton(page) {
  const prefixes = ['payments.payAmount', 'payments.tryAgain'].map((key) => t(key, { amount: '' }));
  return page.getByRole('button', { name: new RegExp(`^(${prefixes.join('|')})`) });
}

/** Taps `button`, then the processor page's captured, pending or declined button. */
export async function payByCard(page, chargeStatus = 'captured', button = findPayButton(page)) {
  const popupOpened = page.waitForEvent('popup');
  await button.click();
  const popup = await popupOpened;
  await popup.locator(`button[value="${chargeStatus}"]`).click({ noWaitAfter: true });
}
