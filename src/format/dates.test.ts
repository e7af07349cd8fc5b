import { setLanguage } from '@/i18n';

import { formatDateTime, formatDuration, formatRelativeDate, formatTime } from './dates';

beforeEach(() => setLanguage('en'));
afterEach(() => jest.useRealTimers());

test('a time is shown in its own offset, not in the phone’s zone', () => {
  expect(formatDateTime('2027-01-13T23:30:00-08:00')).toBe('Wed 13 Jan, 11:30\u00a0PM');
});

test('Arabic dates are Gregorian with Latin digits', () => {
  setLanguage('ar');

  expect(formatDateTime('2027-01-13T17:30:00+03:00')).toBe('الأربعاء 13 يناير، 5:30\u00a0م');
});

test('today is the day in the time’s own offset', () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T22:00:00Z') });

  expect(formatRelativeDate('2027-01-13T17:30:00+03:00')).toBe('Today');
});

test.each([
  [30, '30 min'],
  [60, '1 h'],
  [90, '1 h 30 min'],
])('%i minutes is %s', (minutes, expectedText) => {
  expect(formatDuration(minutes)).toBe(expectedText);
});

test('a time in the phone’s offset is formatted without Intl', () => {
  const createFormat = jest.spyOn(global.Intl, 'DateTimeFormat');

  expect(formatTime('2027-01-13T17:30:00+03:00')).toBe('5:30\u00a0PM');
  expect(createFormat).not.toHaveBeenCalled();
  createFormat.mockRestore();
});

test('a time in another offset keeps it when Intl rejects the offset, as on Hermes', () => {
  const createFormat = jest.spyOn(global.Intl, 'DateTimeFormat').mockImplementation(() => {
    throw new RangeError('Invalid timezone name!');
  });

  expect(formatTime('2027-01-13T17:30:00-03:30')).toBe('5:30\u00a0PM');
  createFormat.mockRestore();
});
