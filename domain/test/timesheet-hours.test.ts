import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildTimeline } from '../src/attendance/timeline';
import { listWorkDays } from '../src/attendance/work-days';
import { addDays, listDates } from '../src/time/dates';
import { getAdjacentPeriod, listHoursBuckets } from '../src/timesheets/periods';
import { listTimesheetDays } from '../src/timesheets/timesheet-days';
import { getDayHours, sumHours } from '../src/timesheets/totals';

const date = '2026-11-02';
const timezone = 'UTC';
const toInstant = (time) => `${date}T${time}:00Z`;

/** The hours of a day with a shift from 09:00 to 17:00. `clockTimes` alternate between in and out. */
function getShiftDayHours({ now, clockTimes = [], hasLeave }) {
  const shifts = [{ date, timezone, start: '09:00', end: '17:00', breakMinutes: 0 }];
  const clocks = clockTimes.map((time, index) => ({
    id: time,
    type: index % 2 === 0 ? 'in' : 'out',
    at: toInstant(time),
    timezone,
    voidedAt: null,
  }));
  const facts = {
    workDays: listWorkDays(buildTimeline(clocks, shifts), { from: date, to: date }),
    leave: hasLeave ? [{ type: 'absence', status: 'approved', costingDates: [date] }] : [],
    inconsistencies: [],
    payments: [],
  };
  return getDayHours(listTimesheetDays(facts, Date.parse(toInstant(now)))[0]);
}

test.each([
  ['a shift that has not started', { now: '08:00' }, { upcoming: 8 }],
  ['a lunch break', { now: '13:30', clockTimes: ['09:00', '13:00'] }, { upcoming: 4 }],
  ['an in that is open after the shift', { now: '18:00', clockTimes: ['09:00'] }, { upcoming: 8 }],
  ['a no-show', { now: '18:00' }, { difference: -8 }],
  ['overtime', { now: '20:00', clockTimes: ['09:00', '19:00'] }, { difference: 2 }],
  ['leave that has not begun', { now: '08:00', hasLeave: true }, { leave: 8 }],
  [
    'leave after some work',
    { now: '18:00', hasLeave: true, clockTimes: ['09:00', '12:00'] },
    { leave: 5 },
  ],
])('the hours of %s', (_name, scenario, { difference = 0, leave = 0, upcoming = 0 }) => {
  expect(getShiftDayHours(scenario)).toMatchObject({
    differenceSeconds: difference * 3600,
    leaveSeconds: leave * 3600,
    upcomingSeconds: upcoming * 3600,
  });
});

test.each([
  ['month', { from: '2026-03-01', to: '2026-03-31' }, { from: '2026-02-01', to: '2026-02-28' }],
  ['fortnight', { from: '2026-03-02', to: '2026-03-15' }, { from: '2026-02-16', to: '2026-03-01' }],
])('the period before a %s is of the same kind', (_name, period, expected) => {
  expect(getAdjacentPeriod(period, -1)).toEqual(expected);
});

test('buckets cover any period once and keep its total', () => {
  fc.assert(
    fc.property(fc.nat(365), fc.nat(365), (startOffset, endOffset) => {
      const from = addDays(date, startOffset);
      const period = { from, to: addDays(from, endOffset) };
      const days = listDates(period).map((date) => ({ ...sumHours([]), date, workedSeconds: 1 }));

      const buckets = listHoursBuckets(days, period);

      expect(buckets.flatMap(listDates)).toEqual(listDates(period));
      expect(sumHours(buckets)).toEqual(sumHours(days));
    }),
    { seed: 6 },
  );
});
