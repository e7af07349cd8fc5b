import { computeGrid, listFreeCells } from './grid';

const buildRange = ([startMinute, endMinute]) => ({ startMinute, endMinute });

function buildColumn({ working = [], bookings = [], timeOff = [] }) {
  return {
    workingMinutes: working.map(buildRange),
    bookings: bookings.map((range) => ({ minutes: buildRange(range) })),
    timeOff: timeOff.map((range) => ({ minutes: buildRange(range) })),
  };
}

function listCellStarts(column, elapsedMinutes = 0) {
  const cells = listFreeCells(computeGrid([column]), column, elapsedMinutes);
  return cells.map((cell) => cell.startMinute);
}

test('a day without shifts or bookings has no grid', () => {
  expect(computeGrid([buildColumn({ timeOff: [[0, 1440]] })])).toBeNull();
});

test('the grid covers a booking outside the shifts', () => {
  const column = buildColumn({ working: [[570, 720]], bookings: [[1200, 1230]] });

  expect(computeGrid([column])).toEqual({ startMinute: 540, endMinute: 1260, rowMinutes: 30 });
});

test('a short booking halves the rows', () => {
  expect(computeGrid([buildColumn({ bookings: [[600, 615]] })]).rowMinutes).toBe(15);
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
