import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getShiftInterval } from '../src/attendance/shift-times';
import { countPatternShifts, expandPattern } from '../src/roster/patterns';
import { planShifts } from '../src/roster/shift-plan';
import { addDays } from '../src/time/dates';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };
const TEMPLATE = { start: '09:00', end: '17:00', breakMinutes: 0 };
const SHIFT = { memberId: 'eva', date: '2026-10-12', ...TEMPLATE };
const LISBON = 'Europe/Lisbon';

const toStored = (shift) => ({ id: 'stored', timezone: LISBON, ...shift });

function planAgainst(existingShifts, proposedShifts, timezone = LISBON) {
  return planShifts(proposedShifts, {
    timezone,
    existingShifts: existingShifts.map(toStored),
    leavingTimeByMemberId: new Map(),
  });
}

describe('planShifts', () => {
  test.each([
    [{}, 'unchanged'],
    [{ breakMinutes: 30 }, 'break_changed'],
    [{ end: '18:00' }, 'clash'],
    [{ start: '17:00', end: '22:00' }, 'added'],
    [{ date: '2026-10-11', start: '09:01', end: '09:01' }, 'clash'],
    [{ memberId: 'caio' }, 'added'],
  ])('a shift that differs from an existing one by %o is %s', (changes, expectedStatus) => {
    expect(planAgainst([SHIFT], [{ ...SHIFT, ...changes }])[0].status).toBe(expectedStatus);
  });

  test('a clash between proposed shifts names the earlier one', () => {
    const proposedShifts = [2, 3].map((line) => ({ ...SHIFT, line }));
    expect(planAgainst([], proposedShifts)).toMatchObject([
      { status: 'added' },
      { status: 'clash', clashingShift: { line: 2 } },
    ]);
  });

  test('shifts dated three days apart can clash across the date line', () => {
    const existing = { ...SHIFT, start: '23:45', end: '23:45', timezone: 'Pacific/Pago_Pago' };
    const proposed = { ...SHIFT, date: '2026-10-15', start: '00:00' };
    expect(planAgainst([existing], [proposed], 'Pacific/Kiritimati')[0].status).toBe('clash');
  });

  test.each([
    [{ start: '00:00', end: '03:00', breakMinutes: 120 }, 'shift_break_too_long'],
    [{ start: '01:30', end: '02:00' }, 'shift_in_skipped_hour'],
  ])('on the day the clocks go forward, %o is invalid', (changes, code) => {
    const outcomes = planAgainst([], [{ ...SHIFT, date: '2026-03-29', ...changes }]);
    expect(outcomes).toMatchObject([{ status: 'invalid', code }]);
  });
});

describe('planShifts, for any shifts around a daylight-saving change', () => {
  const timeArbitrary = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
  const shiftsArbitrary = fc.array(
    fc.record({
      memberId: fc.constantFrom('eva', 'caio'),
      date: fc.nat(6).map((offset) => addDays('2026-10-22', offset)),
      start: timeArbitrary,
      end: timeArbitrary,
      breakMinutes: fc.constant(0),
    }),
    { maxLength: 20, size: 'max' },
  );
  const listAdded = (outcomes) =>
    outcomes.filter(({ status }) => status === 'added').map(({ shift }) => shift);

  function isClash(first, second) {
    const intervals = [first, second].map(toStored).map(getShiftInterval);
    const latestStart = Math.max(...intervals.map(({ startTime }) => startTime));
    return (
      first.memberId === second.memberId && intervals.every(({ endTime }) => latestStart < endTime)
    );
  }

  test('adds what a pairwise comparison adds', () => {
    const property = fc.property(shiftsArbitrary, (shifts) => {
      const expected = [];
      for (const shift of shifts) {
        if (!expected.some((other) => isClash(other, shift))) expected.push(shift);
      }
      expect(listAdded(planAgainst([], shifts))).toEqual(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('adds nothing the second time', () => {
    const property = fc.property(shiftsArbitrary, (shifts) => {
      const savedShifts = listAdded(planAgainst([], shifts));
      expect(listAdded(planAgainst(savedShifts, shifts))).toEqual([]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('a rotation of four on, four off', () => {
  const ROTATION = {
    kind: 'rotation',
    memberIds: ['eva', 'caio'],
    from: '2026-10-01',
    to: '2026-10-10',
    days: [...Array(4).fill([TEMPLATE]), ...Array(4).fill([])],
    staggerDays: 0,
  };

  test.each([
    [{}, [1, 2, 3, 4, 9, 10]],
    [{ staggerDays: 4 }, [5, 6, 7, 8]],
    [{ staggerDays: 6 }, [1, 2, 7, 8, 9, 10]],
    [{ cycleStartDate: '2026-09-29' }, [1, 2, 7, 8, 9, 10]],
    [{ memberIds: ['caio', 'caio'], staggerDays: 4 }, [1, 2, 3, 4, 9, 10]],
  ])('with %o gives the last member the days %j', (changes, expectedDays) => {
    const shifts = expandPattern({ ...ROTATION, ...changes }).filter(
      ({ memberId }) => memberId === 'caio',
    );
    expect(shifts.map(({ date }) => Number(date.slice(8)))).toEqual(expectedDays);
  });

  test('is counted without being expanded', () => {
    expect(countPatternShifts({ ...ROTATION, staggerDays: 4 })).toBe(10);
  });
});
