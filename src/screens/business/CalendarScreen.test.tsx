import { act, fireEvent, screen } from '@testing-library/react-native';

import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { CalendarScreen } from './CalendarScreen';

const WORKING_MINUTES = { startMinute: 540, endMinute: 600 };

function buildColumn(name, timeOff = []) {
  return {
    resource: { id: name, kind: 'staff', name },
    workingMinutes: [WORKING_MINUTES],
    bookings: [],
    timeOff,
    nights: [],
  };
}

/** Opens the calendar on 10 January. Returns the business, which the mock reads on each request. */
async function openCalendar(columns) {
  const business = { today: '2027-01-10', listing: { category: 'clinic' } };
  mockApi({
    'GET /business': () => [200, { business: { ...business } }],
    'GET /business/calendar': ({ query }) => [
      200,
      { date: query.date, elapsedMinutes: 0, week: [], columns },
    ],
  });
  renderScreen(CalendarScreen);
  await screen.findByText(columns[0].resource.name);
  return business;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a staff member stays in focus on another day', async () => {
  await openCalendar([buildColumn('Sara'), buildColumn('Omar')]);
  fireEvent.press(screen.getByText('Omar'));

  fireEvent.press(screen.getByRole('button', { name: 'Next week' }));

  expect(await screen.findByRole('checkbox', { name: /Omar/ })).toBeChecked();
});

test('a staff member whose whole shift is blocked has a day off', async () => {
  const timeOff = { timeOff: { id: 'leave', reason: null }, minutes: WORKING_MINUTES };

  await openCalendar([buildColumn('Sara', [timeOff])]);

  expect(screen.getByText('Day off')).toBeOnTheScreen();
});

test('an open calendar moves to the next day after midnight', async () => {
  const business = await openCalendar([buildColumn('Sara')]);

  business.today = '2027-01-11';
  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(screen.getByRole('radio', { name: /11 Jan/ })).toBeChecked();
});
