import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeDay } from '../../src/attendance/findings';
import { getShiftInterval } from '../../src/attendance/shift-times';
import { buildTimeline } from '../../src/attendance/timeline';
import { expandRange, getCalendarRange, listWorkDays } from '../../src/attendance/work-days';
import { isDateInRange, listDates } from '../../src/time/dates';
import { HOUR_MS, toInstant } from '../../src/time/units';
import { ZONE } from './builders';

// Includes the night on which the clocks go back.
const ROSTERED_DATES = listDates({ from: '2026-10-22', to: '2026-10-28' });
const RANGE = { from: '2026-10-20', to: '2026-10-31' };
const MEMBER = { joinedAt: '2025-01-01T00:00:00.000Z', leftAt: null };
const OPTIONS = { seed: 1, numRuns: 300 };

const clockArbitrary = fc.record({
  type: fc.constantFrom('in', 'out'),
  at: fc.nat(7 * 24).map((hour) => toInstant(Date.parse(ROSTERED_DATES[0]) + hour * HOUR_MS)),
  timezone: fc.constant(ZONE),
});
const clocksArbitrary = fc.uniqueArray(clockArbitrary, {
  selector: ({ type, at }) => type + at,
  maxLength: 14,
});

function buildRoster(timesByDate) {
  const shifts = [];
  for (const [index, times] of timesByDate.entries()) {
    if (!times) continue;
    const [start, end] = times.split('-');
    const shift = { date: ROSTERED_DATES[index], start, end, breakMinutes: 0, timezone: ZONE };
    const previousEnd = shifts.length > 0 ? getShiftInterval(shifts.at(-1)).endTime : 0;
    if (previousEnd <= getShiftInterval(shift).startTime) shifts.push(shift);
  }
  return shifts;
}
const shiftsArbitrary = fc
  .array(fc.constantFrom(null, '09:00-18:00', '22:00-08:00', '00:00-08:00', '23:00-23:00'), {
    minLength: 7,
    maxLength: 7,
  })
  .map(buildRoster);

function summarizeDays(clocks, shifts) {
  const timeline = buildTimeline(clocks, shifts);
  const days = listWorkDays(timeline, RANGE);
  return listDates(RANGE).map((date) => ({
    date,
    workedSeconds: days.find((day) => day.date === date)?.workedSeconds ?? 0,
    kinds: judgeDay({ timeline, leave: [], member: MEMBER }, date).map(({ kind }) => kind),
  }));
}

test('the order of clocks and shifts changes neither hours nor findings', () => {
  fc.assert(
    fc.property(clocksArbitrary, shiftsArbitrary, (clocks, shifts) => {
      expect(summarizeDays(clocks.toReversed(), shifts.toReversed())).toEqual(
        summarizeDays(clocks, shifts),
      );
    }),
    OPTIONS,
  );
});

test("a day's hours are never negative", () => {
  fc.assert(
    fc.property(clocksArbitrary, shiftsArbitrary, (clocks, shifts) => {
      expect(summarizeDays(clocks, shifts).filter((day) => day.workedSeconds < 0)).toEqual([]);
    }),
    OPTIONS,
  );
});

test('every clock is on exactly one work day', () => {
  fc.assert(
    fc.property(clocksArbitrary, shiftsArbitrary, (clocks, shifts) => {
      const events = listWorkDays(buildTimeline(clocks, shifts), RANGE).flatMap(
        (day) => day.events,
      );
      expect([events.length, new Set(events).size]).toEqual([clocks.length, clocks.length]);
    }),
    OPTIONS,
  );
});

test('judging twice changes nothing', () => {
  fc.assert(
    fc.property(clocksArbitrary, shiftsArbitrary, (clocks, shifts) => {
      const facts = { timeline: buildTimeline(clocks, shifts), leave: [], member: MEMBER };
      const judgeDays = () => structuredClone(ROSTERED_DATES.map((date) => judgeDay(facts, date)));
      expect(judgeDays()).toEqual(judgeDays());
    }),
    OPTIONS,
  );
});

test('a voided clock changes neither hours nor findings', () => {
  fc.assert(
    fc.property(clocksArbitrary, shiftsArbitrary, clockArbitrary, (clocks, shifts, clock) => {
      expect(summarizeDays([...clocks, { ...clock, voidedAt: clock.at }], shifts)).toEqual(
        summarizeDays(clocks, shifts),
      );
    }),
    OPTIONS,
  );
});

test('a clock changes no day outside its expanded range', () => {
  fc.assert(
    fc.property(clocksArbitrary, shiftsArbitrary, clockArbitrary, (clocks, shifts, clock) => {
      const isOutside = ({ date }) => !isDateInRange(date, expandRange(getCalendarRange([clock])));
      expect(summarizeDays([...clocks, clock], shifts).filter(isOutside)).toEqual(
        summarizeDays(clocks, shifts).filter(isOutside),
      );
    }),
    OPTIONS,
  );
});

test('a shift changes no day outside its expanded range', () => {
  fc.assert(
    fc.property(
      clocksArbitrary,
      shiftsArbitrary,
      fc.constantFrom(...ROSTERED_DATES),
      (clocks, shifts, date) => {
        const isOutside = (day) => !isDateInRange(day.date, expandRange({ from: date, to: date }));
        const otherShifts = shifts.filter((shift) => shift.date !== date);
        expect(summarizeDays(clocks, otherShifts).filter(isOutside)).toEqual(
          summarizeDays(clocks, shifts).filter(isOutside),
        );
      },
    ),
    OPTIONS,
  );
});
