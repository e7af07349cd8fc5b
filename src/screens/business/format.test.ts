import { formatTimeOff } from './format';

test.each([
  ['2027-01-12T00:00', '2027-01-13T00:00', 'Tue 12 Jan'],
  ['2027-01-12T00:00', '2027-01-15T00:00', 'Tue 12 Jan – Thu 14 Jan'],
  ['2027-01-12T12:00', '2027-01-12T13:00', 'Tue 12 Jan, 12:00\u00a0PM – 1:00\u00a0PM'],
  ['2027-01-12T14:00', '2027-01-13T12:00', 'Tue 12 Jan, 2:00\u00a0PM – Wed 13 Jan, 12:00\u00a0PM'],
])('time off from %s to %s reads %s', (start, end, expectedText) => {
  expect(formatTimeOff({ startAt: `${start}:00+03:00`, endAt: `${end}:00+03:00` })).toBe(
    expectedText,
  );
});
