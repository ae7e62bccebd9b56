import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { listCostingDates } from '../src/leave/leave-days';
import { computeVacationTotals } from '../src/leave/vacation-balance';
import { addDays } from '../src/time/dates';

const toJuneDate = (day) => addDays('2026-05-31', day);

function listCostingDays(firstDay, lastDay, shiftDays, workingWeekdays = [1, 2, 3, 4, 5]) {
  const range = { from: toJuneDate(firstDay), to: toJuneDate(lastDay) };
  const calendar = {
    shiftDates: new Set(shiftDays.map(toJuneDate)),
    workingWeekdays,
    holidayDates: new Set(['2026-06-10']),
  };
  return listCostingDates(range, calendar).map((date) => Number(date.slice(8)));
}

describe('the cost of leave in June 2026, with a holiday on Wednesday the 10th', () => {
  test('an unrostered week costs its working weekdays, less the holiday', () => {
    expect(listCostingDays(8, 14, [], [2, 3, 4, 5, 6])).toEqual([9, 11, 12, 13]);
  });

  test('a rostered week costs its shift dates, even a holiday or a Sunday', () => {
    expect(listCostingDays(8, 14, [10, 14])).toEqual([10, 14]);
  });

  test('each week follows its own rule', () => {
    expect(listCostingDays(12, 16, [13])).toEqual([13, 15, 16]);
  });

  test('splitting a range anywhere leaves its cost unchanged', () => {
    const dayArbitrary = fc.integer({ min: 1, max: 29 });
    const property = fc.property(dayArbitrary, fc.array(dayArbitrary), (splitDay, shiftDays) => {
      expect([
        ...listCostingDays(1, splitDay, shiftDays),
        ...listCostingDays(splitDay + 1, 30, shiftDays),
      ]).toEqual(listCostingDays(1, 30, shiftDays));
    });
    fc.assert(property, { seed: 1 });
  });
});

test('a date that several vacations cover is deducted once', () => {
  const leave = [
    { type: 'vacation', status: 'approved', costingDates: [8].map(toJuneDate) },
    { type: 'vacation', status: 'pending', costingDates: [8, 9].map(toJuneDate) },
    { type: 'vacation', status: 'pending', costingDates: [9, 11].map(toJuneDate) },
  ];
  const totals = computeVacationTotals(
    { allowanceDays: 22, adjustmentDays: 0, leave },
    '2026-06-01',
  );
  expect(totals).toMatchObject({ bookedDays: 1, pendingDays: 2, leftDays: 19 });
});
