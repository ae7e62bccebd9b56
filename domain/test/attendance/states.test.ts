import { describe, expect, test } from 'vitest';
import { getClockState } from '../../src/attendance/clock-state';
import { getLatestClock, getMemberStatus } from '../../src/attendance/member-status';
import { buildTimeline } from '../../src/attendance/timeline';
import { buildClock, buildShift, parseInstant, parseTime, ZONE } from './builders';

const DAY = buildShift('06', '09:00', '18:00');
const NIGHT = buildShift('06', '22:00', '08:00');
const NEXT_NIGHT = buildShift('07', '22:00', '08:00');
const SPLIT = [buildShift('06', '08:00', '12:00'), buildShift('06', '17:00', '21:00')];
const LEAVE = [{ type: 'vacation', startDate: '2026-10-06', endDate: '2026-10-06' }];

describe('the clock state', () => {
  const nightIn = buildClock('in', '06 22:00');
  const getState = (clocks, now) =>
    getClockState(buildTimeline(clocks, [NIGHT, NEXT_NIGHT]), parseTime(now), ZONE);

  test('adds the open in to the total', () => {
    const clocks = [nightIn, buildClock('out', '07 02:00'), buildClock('in', '07 03:00')];

    expect(getState(clocks, '07 04:00')).toMatchObject({
      date: '2026-10-06',
      workedSeconds: 5 * 3600,
      openClock: clocks[2],
      firstIn: nightIn,
      lastOut: undefined,
      shift: NIGHT,
    });
  });

  test.each([
    ['07 08:05', '2026-10-06', 10 * 3600],
    ['07 21:00', '2026-10-07', 0],
  ])('after a night, at %s it shows the total of %s', (now, date, workedSeconds) => {
    expect(getState([nightIn, buildClock('out', '07 08:00')], now)).toMatchObject({
      date,
      workedSeconds,
      shift: NEXT_NIGHT,
    });
  });

  test.each([
    ['07 12:00', undefined],
    ['07 12:01', nightIn],
    ['07 22:00', nightIn],
    ['07 22:01', undefined],
  ])('reports a forgotten out only between the deadline and 24 h: %s', (now, expected) => {
    expect(getState([nightIn], now).expiredClock).toBe(expected);
  });
});

describe('the dashboard state', () => {
  function getStatus(facts, now, modules = ['clock', 'schedule']) {
    const defaults = { lastClock: null, shifts: [], leave: [], hasJoined: true };
    return getMemberStatus({ ...defaults, ...facts }, { timezone: ZONE, modules }, parseTime(now));
  }

  test.each([
    [
      'in, despite leave',
      { lastClock: buildClock('in', '06 09:00'), leave: LEAVE },
      '06 10:00',
      'in',
    ],
    [
      'absent, after going home ill',
      { lastClock: buildClock('out', '06 09:00'), leave: LEAVE },
      '06 10:00',
      'absent',
    ],
    [
      'absent, until an excused night ends',
      { shifts: [NIGHT], leave: LEAVE },
      '07 02:00',
      'absent',
    ],
    [
      'out, between split shifts',
      { lastClock: buildClock('out', '06 12:00'), shifts: SPLIT },
      '06 16:00',
      'out',
    ],
    [
      'out, on a break across midnight',
      { lastClock: buildClock('out', '06 23:50'), shifts: [NIGHT] },
      '07 00:10',
      'out',
    ],
    [
      "not yet clocked, after yesterday's out",
      { lastClock: buildClock('out', '05 18:00') },
      '06 08:00',
      'not_yet_clocked',
    ],
    [
      'not yet clocked, after a forgotten out',
      { lastClock: buildClock('in', '05 09:00') },
      '06 08:00',
      'not_yet_clocked',
    ],
  ])('is %s', (_description, facts, now, state) => {
    expect(getStatus(facts, now).state).toBe(state);
  });

  test.each([
    ['due', '06 08:00', '06 09:00', { shifts: [DAY] }],
    ['overdue', '06 09:25', '06 09:00', { shifts: [DAY] }],
    ['overdue', '06 20:00', '06 09:00', { shifts: [DAY] }],
    ['overdue', '07 01:00', '06 22:00', { shifts: [NIGHT, NEXT_NIGHT] }],
    ['due', '07 09:00', '07 22:00', { shifts: [NIGHT, NEXT_NIGHT] }],
    [
      'overdue',
      '06 17:10',
      '06 17:00',
      { shifts: SPLIT, lastClock: buildClock('out', '06 12:00') },
    ],
  ])('is subtitled %s at %s for the shift at %s', (shiftStatus, now, start, facts) => {
    expect(getStatus(facts, now)).toMatchObject({ shiftStatus, dueAt: parseInstant(start) });
  });

  test('is never overdue with the schedule module off', () => {
    expect(getStatus({ shifts: [DAY] }, '06 10:00', ['clock']).shiftStatus).toBeNull();
  });

  test('is never overdue before the member has joined', () => {
    expect(getStatus({ shifts: [DAY], hasJoined: false }, '06 10:00').shiftStatus).toBeNull();
  });

  test('keeps the newer clock, whichever arrives last', () => {
    const older = buildClock('out', '05 18:00');
    const newer = buildClock('in', '06 09:00');

    expect([getLatestClock(newer, older), getLatestClock(older, newer)]).toEqual([newer, newer]);
  });
});
