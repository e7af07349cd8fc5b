import { computeRows, getFrame, listFreeCells, ROW_HEIGHT } from './grid';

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

test('a short booking is a full row tall', () => {
  const rows = computeRows([buildColumn({ bookings: [[630, 645]] })]);

  expect(getFrame(rows, buildRange([630, 645]))).toEqual({ top: ROW_HEIGHT, height: ROW_HEIGHT });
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
