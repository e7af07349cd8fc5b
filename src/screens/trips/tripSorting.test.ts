import { sortByDueTime } from './tripSorting';

const SCHEDULED = {
  status: 'assigned',
  createdAt: '2030-01-01T08:00:00Z',
  scheduledAt: '2030-01-13T15:30:00+03:00',
};
const IMMEDIATE = { status: 'assigned', createdAt: '2030-01-10T08:00:00Z', scheduledAt: null };
const PICKED_UP = { status: 'picked_up', createdAt: '2030-01-10T09:00:00Z', scheduledAt: null };

function sortTrips(trips) {
  return sortByDueTime(trips.map((trip) => ({ trip }))).map(({ trip }) => trip);
}

test('a picked-up trip precedes an older assigned one', () => {
  expect(sortTrips([IMMEDIATE, PICKED_UP])).toEqual([PICKED_UP, IMMEDIATE]);
});

test('an immediate pickup precedes an older trip scheduled for later', () => {
  expect(sortTrips([SCHEDULED, IMMEDIATE])).toEqual([IMMEDIATE, SCHEDULED]);
});
