import { computeRowHeight, computeRows, getFrame, getInitialMinute, listFreeCells } from './grid';

const buildRange = ([startMinute, endMinute]) => ({ startMinute, endMinute });

function buildColumn({ working = [], bookings = [], timeOff = [] }) {
  return {
    workingMinutes: working.map(buildRange),
    bookings: bookings.map((range) => ({ minutes: buildRange(range) })),
    timeOff: timeOff.map((range) => ({ minutes: buildRange(range) })),
  };
}

function listCellStarts(column, elapsedMinutes = 0) {
  const cells = listFreeCells(computeRows([column]), column, elapsedMinutes);
  return cells.map((cell) => cell.startMinute);
}

test('a day without shifts or bookings has no rows', () => {
  expect(computeRows([buildColumn({ timeOff: [[0, 1440]] })])).toEqual([]);
});

test('the rows cover whole hours, and a booking outside the shifts', () => {
  const rows = computeRows([buildColumn({ working: [[570, 720]], bookings: [[1200, 1230]] })]);

  expect([rows[0].startMinute, rows.at(-1).endMinute]).toEqual([540, 1260]);
});

test('a short booking splits only its own half hour', () => {
  const rows = computeRows([buildColumn({ bookings: [[630, 645]] })]);

  expect(rows.map((row) => row.startMinute)).toEqual([600, 630, 645]);
});

test.each([10, 15, 30])('a booking of %i minutes is a full row tall', (minutes) => {
  const booking = [630, 630 + minutes];
  const grid = { rows: computeRows([buildColumn({ bookings: [booking] })]), rowHeight: 48 };

  expect(getFrame(grid, buildRange(booking))).toEqual({ top: 48, height: 48 });
});

test.each([
  [16, 48],
  [26, 64],
])('lines of %i px make a row %i px tall', (lineHeight, expectedHeight) => {
  expect(computeRowHeight(lineHeight)).toBe(expectedHeight);
});

test.each([
  ['today opens at the current time', [[600, 630]], 900, 900],
  ['a future day opens at its first booking', [[600, 630]], 0, 600],
  ['a future day without bookings opens in the morning', [], 0, 540],
])('%s', (_, bookings, elapsedMinutes, expectedMinute) => {
  const columns = [buildColumn({ working: [[0, 1440]], bookings })];

  expect(getInitialMinute(computeRows(columns), columns, elapsedMinutes)).toBe(expectedMinute);
});

test('free cells exclude bookings and time off', () => {
  const column = buildColumn({
    working: [[540, 660]],
    bookings: [[540, 585]],
    timeOff: [[600, 630]],
  });

  expect(listCellStarts(column)).toEqual([585, 630]);
});

test('the current row is free, and earlier rows are not', () => {
  expect(listCellStarts(buildColumn({ working: [[540, 660]] }), 610)).toEqual([600, 630]);
});
