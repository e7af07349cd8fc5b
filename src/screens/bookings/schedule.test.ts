import { getLocalDate, groupByPeriod, listWeeks, selectStayDate } from './schedule';

const CHECK_IN = '2027-01-11T14:00:00+03:00';
const STARTED_STAY = { startAt: CHECK_IN, nightCount: null };
const NO_STAY = { startAt: null, nightCount: null };
// The nights of the 11th and 12th are free, those of the 13th and 14th are full.
const DAYS = new Map(
  [2, 1, 0, 0, 60].map((maxNightCount, index) => {
    const date = `2027-01-${11 + index}`;
    const startTimes = maxNightCount > 0 ? [`${date}T14:00:00+03:00`] : [];
    return [date, { date, startTimes, maxNightCount }];
  }),
);

test('a start time keeps the date of its own offset', () => {
  expect(getLocalDate('2027-01-13T00:30:00+14:00')).toBe('2027-01-13');
});

test('start times are grouped by the provider’s clock', () => {
  const times = ['05:30', '11:30', '17:00'].map((time) => `2027-01-13T${time}:00-08:00`);

  expect(groupByPeriod(times).map(({ period }) => period)).toEqual(['early', 'morning', 'evening']);
});

test('a month is padded to whole weeks from Sunday', () => {
  const [firstWeek] = listWeeks(new Date(2027, 0, 1));

  expect(firstWeek).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
});

test('a free night starts a stay', () => {
  expect(selectStayDate(DAYS, NO_STAY, '2027-01-11', null)).toEqual(STARTED_STAY);
});

test('a full night cannot start a stay', () => {
  expect(selectStayDate(DAYS, NO_STAY, '2027-01-13', null)).toBeNull();
});

test('the first full night can be the check-out date', () => {
  expect(selectStayDate(DAYS, STARTED_STAY, '2027-01-13', null)?.nightCount).toBe(2);
});

test('a free night beyond full ones starts a new stay', () => {
  expect(selectStayDate(DAYS, STARTED_STAY, '2027-01-15', null)).toEqual({
    startAt: '2027-01-15T14:00:00+03:00',
    nightCount: null,
  });
});

test('a rescheduled stay cannot start where its nights do not fit', () => {
  expect(selectStayDate(DAYS, NO_STAY, '2027-01-12', 2)).toBeNull();
});
