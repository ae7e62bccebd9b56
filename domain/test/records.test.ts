import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '../src/collections';
import { getAllocationPeak, getAllocationStatus } from '../src/records/allocations';
import { getExpiry } from '../src/records/expiry';
import { addDays, listDates } from '../src/time/dates';

const OCTOBER = { from: '2026-10-01', to: '2026-10-31' };

test.each([
  ['2026-11-06', 'valid', 31],
  ['2026-11-05', 'expiring', 30],
  ['2026-10-06', 'expiring', 0],
  ['2026-10-05', 'expired', -1],
])('an item that expires on %s is %s on 2026-10-06', (expiresOn, status, daysLeft) => {
  expect(getExpiry(expiresOn, '2026-10-06', 30)).toEqual({ status, daysLeft });
});

test.each([
  ['2026-09-30', 'upcoming'],
  ['2026-10-01', 'current'],
  ['2026-10-31', 'current'],
  ['2026-11-01', 'ended'],
])('on %s an October allocation is %s', (date, expected) => {
  expect(getAllocationStatus(OCTOBER, date)).toBe(expected);
});

describe('getAllocationPeak', () => {
  const getOctoberPeak = (other) =>
    getAllocationPeak([{ ...OCTOBER, percent: 60 }, other], OCTOBER);

  test('exactly 100% is not overallocated', () => {
    expect(getOctoberPeak({ ...OCTOBER, percent: 40 }).isOverallocated).toBe(false);
  });

  test('one shared day is enough to overallocate', () => {
    expect(getOctoberPeak({ from: '2026-10-31', to: null, percent: 41 })).toEqual({
      percent: 101,
      date: '2026-10-31',
      isOverallocated: true,
    });
  });

  test('consecutive allocations do not add up', () => {
    expect(getOctoberPeak({ from: '2026-11-01', to: null, percent: 80 }).percent).toBe(60);
  });

  test('equals the first maximum of a day-by-day sum', () => {
    const allocationArbitrary = fc
      .tuple(fc.nat(20), fc.option(fc.nat(10)), fc.integer({ min: 1, max: 100 }))
      .map(([startOffset, dayCount, percent]) => {
        const from = addDays(OCTOBER.from, startOffset);
        return { from, to: dayCount === null ? null : addDays(from, dayCount), percent };
      });
    const property = fc.property(
      fc.array(allocationArbitrary),
      allocationArbitrary,
      (allocations, period) => {
        const dates = listDates({ from: period.from, to: period.to ?? OCTOBER.to });
        const totals = dates.map((date) =>
          sumBy(allocations, (allocation) =>
            getAllocationStatus(allocation, date) === 'current' ? allocation.percent : 0,
          ),
        );
        const percent = Math.max(...totals);

        expect(getAllocationPeak(allocations, period)).toEqual({
          percent,
          date: dates[totals.indexOf(percent)],
          isOverallocated: percent > 100,
        });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
