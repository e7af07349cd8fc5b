import { addInterval, copyDay, endsNextDay, setAllDay } from './weeklyHours';

const MORNING = { openMinute: 9 * 60, closeMinute: 13 * 60 };
const EVENING = { openMinute: 16 * 60, closeMinute: 22 * 60 };

test('a further interval starts an hour after the last one closes', () => {
  const [, addedInterval] = addInterval([{ weekday: 0, ...MORNING }], 0);

  expect(addedInterval).toEqual({ weekday: 0, openMinute: 14 * 60, closeMinute: 18 * 60 });
});

test('copying replaces the target days and keeps the others', () => {
  const hours = [
    { weekday: 0, ...MORNING },
    { weekday: 1, ...EVENING },
    { weekday: 2, ...EVENING },
  ];

  expect(copyDay(hours, 0, [1, 4])).toEqual([
    { weekday: 0, ...MORNING },
    { weekday: 2, ...EVENING },
    { weekday: 1, ...MORNING },
    { weekday: 4, ...MORNING },
  ]);
});

test('24 hours replaces every interval of the day', () => {
  const hours = [MORNING, EVENING].map((times) => ({ weekday: 3, ...times }));

  expect(setAllDay(hours, 3)).toEqual([{ weekday: 3, openMinute: 0, closeMinute: 0 }]);
});

test.each([
  [22 * 60, 2 * 60, true],
  [8 * 60, 8 * 60, true],
  [16 * 60, 0, false],
  [9 * 60, 17 * 60, false],
])('from minute %i to minute %i ends on the next day: %s', (openMinute, closeMinute, expected) => {
  expect(endsNextDay({ weekday: 0, openMinute, closeMinute })).toBe(expected);
});
