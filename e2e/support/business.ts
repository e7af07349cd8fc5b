import { expect } from '@playwright/test';

import { t } from '@/i18n';
import { shiftDate } from '@/screens/business/format';

import { callApi, callControl } from './api';
import { tapButton } from './test';

/** Moves a booking so that it ended a minute ago. */
export function backdateBooking(bookingId) {
  return callControl(`/bookings/${bookingId}/backdate`);
}

export function buildHours(openHour, closeHour, weekdays = [0, 1, 2, 3, 4, 5, 6]) {
  return weekdays.map((weekday) => ({
    weekday,
    openMinute: openHour * 60,
    closeMinute: closeHour * 60,
  }));
}

export function updateListing(provider, changes) {
  return callApi(provider, 'PATCH', '/business/listing', changes);
}

export function createResource(provider, resource) {
  return callApi(provider, 'POST', '/business/resources', resource);
}

export async function getBusiness(provider) {
  return (await callApi(provider, 'GET', '/business')).business;
}

/** Blocks the date that is `dayCount` days after the provider's today. */
export async function createTimeOff(provider, dayCount, options = {}) {
  const date = shiftDate((await getBusiness(provider)).today, dayCount);
  const request = { startDate: date, endDate: date, ...options };
  return callApi(provider, 'POST', '/business/time-off', request);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click();
}

/** Taps the time whose label starts with `label`, and enters `time`, such as "13:00". */
export async function chooseTime(page, label, time, index = 0) {
  await page
    .getByRole('button', { name: `${label}:` })
    .nth(index)
    .click();
  await page.locator('input[type=time]').fill(time);
  await tapButton(page, t('common.done'));
  await expect(page.locator('input[type=time]')).toBeHidden();
}

export async function chooseDayOption(page, day, option) {
  await tapButton(page, t('listing.hours.dayOptions', { day }));
  await page.getByRole('button', { name: option }).click();
}
